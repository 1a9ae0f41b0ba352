import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../server/dev/databases.js';
import { DATABASE_URL } from '../../server/dev/environment.js';
import { startMailInbox } from '../../server/dev/mail-inbox.js';
import { findFreePort } from '../../server/dev/ports.js';
import { startApiProcess } from './api-process.mjs';

const LOOPBACK_ADDRESS = '127.0.0.1';

const resolveFromRoot = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

async function startApi(cleanups) {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `nearkind_e2e_${process.pid}`,
  );
  process.env.E2E_DATABASE_URL = databaseUrl;
  await createDatabaseIfMissing(databaseUrl);
  cleanups.push(() => dropDatabase(databaseUrl));

  const mailInbox = await startMailInbox();
  process.env.SMTP_URL = mailInbox.smtpUrl;
  process.env.MAIL_INBOX_URL = mailInbox.webUrl;
  cleanups.push(mailInbox.stop);

  cleanups.push(await startApiProcess({ port: process.env.PORT, databaseUrl }));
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
  process.env.PORT = await findFreePort();
  process.env.PREVIEW_PORT = await findFreePort();
  process.env.PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${process.env.PREVIEW_PORT}`;

  const cleanups = [];
  const stopServers = async () => {
    for (const cleanUp of cleanups.toReversed()) {
      await cleanUp();
    }
  };
  const results = await Promise.allSettled([
    startApi(cleanups),
    startPreview(cleanups),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
