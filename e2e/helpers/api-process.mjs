import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

const isHealthy = port =>
  fetch(`http://127.0.0.1:${port}/health`).then(
    response => response.ok,
    () => false,
  );

/** Starts the development server, and resolves with its stop function once it is healthy. */
export async function startApiProcess({ port, databaseUrl }) {
  const apiProcess = spawn(process.execPath, ['dev/server.js'], {
    cwd: new URL('../../server', import.meta.url),
    env: { ...process.env, PORT: port, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(apiProcess, 'exit');

  while (!(await isHealthy(port))) {
    const exitStatus = apiProcess.exitCode ?? apiProcess.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `The API on port ${port} exited with status ${exitStatus} during start-up`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
  return async () => {
    apiProcess.kill('SIGKILL');
    await exitEvent;
  };
}
