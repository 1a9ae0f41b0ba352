import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEFAULT_ENVIRONMENT } from '../../dev/environment.js';
import { findFreePort } from '../../dev/ports.js';
import { ADMIN } from './requests.js';
import { waitUntil } from './wait.js';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);

/** Runs Node with `args` until the test ends. `exit` resolves to `{ exitCode, output }`. */
export function startProcess(testContext, args, environment) {
  const child = spawn(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  const sendSignal = signal => {
    child.kill(signal);
    return exit;
  };
  testContext.after(() => sendSignal('SIGKILL'));
  return { exit, sendSignal };
}

/** Starts the production API on `databaseUrl` and waits until it is ready. */
export async function startApiProcess(testContext, databaseUrl) {
  const port = await findFreePort();
  const origin = `http://127.0.0.1:${port}`;
  const api = startProcess(testContext, ['src/server.js'], {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
  });
  await waitUntil(() => isHealthy(origin));
  return { ...api, origin };
}

export function startWorkerProcess(testContext, app, smtpUrl) {
  return startProcess(testContext, ['src/worker.js'], {
    DATABASE_URL: app.config.databaseUrl,
    SMTP_URL: smtpUrl,
  });
}

export function isHealthy(origin) {
  return fetch(`${origin}/health`).then(
    response => response.ok,
    () => false,
  );
}

export function postFeed({ origin }, merchant, transactions) {
  return fetch(`${origin}/feeds/${merchant.id}/transactions`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ADMIN.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ transactions }),
  });
}
