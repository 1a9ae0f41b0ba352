import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { build, preview } from 'vite';
import {
  dropDatabase,
  replaceDatabaseName,
} from '../../server/dev/databases.js';
import { DATABASE_URL } from '../../server/dev/environment.js';
import { startMailInbox } from '../../server/dev/mail-inbox.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

const resolveFromRoot = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const isHealthy = port =>
  fetch(`http://${LOOPBACK_ADDRESS}:${port}/health`).then(
    response => response.ok,
    () => false,
  );

async function startApi(port, cleanups) {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `nearkind_e2e_${process.pid}`,
  );
  const mailInbox = await startMailInbox();
  process.env.MAIL_INBOX_URL = mailInbox.webUrl;
  const apiProcess = spawn(process.execPath, ['dev/server.js'], {
    cwd: resolveFromRoot('server'),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailInbox.smtpUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(apiProcess, 'exit');
  cleanups.push(async () => {
    apiProcess.kill('SIGKILL');
    await exitEvent;
    await Promise.all([dropDatabase(databaseUrl), mailInbox.stop()]);
  });

  while (!(await isHealthy(port))) {
    const exitStatus = apiProcess.exitCode ?? apiProcess.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `The API exited with status ${exitStatus} during start-up`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}

async function startPreview(cleanups) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'nearkind-preview-'));
  cleanups.push(() => rm(outputDirectory, { recursive: true }));
  const viteConfig = {
    configFile: resolveFromRoot('dev/preview/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
  };
  await build(viteConfig);
  const previewServer = await preview(viteConfig);
  cleanups.push(() => previewServer.close());
}

/**
 * Starts the API on a new database and a build of the preview, both on free
 * ports, and returns the teardown. With PREVIEW_URL set, uses that stack instead.
 */
export default async function startServers() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  process.env.PORT = await getPort({ host: LOOPBACK_ADDRESS });
  process.env.PREVIEW_PORT = await getPort({ host: LOOPBACK_ADDRESS });
  process.env.PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${process.env.PREVIEW_PORT}`;

  const cleanups = [];
  const stopServers = () => Promise.all(cleanups.map(cleanUp => cleanUp()));
  const results = await Promise.allSettled([
    startApi(process.env.PORT, cleanups),
    startPreview(cleanups),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
