import { readFile, writeFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { buildApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { systemClock } from '../src/lib/clock.js';
import { createPool } from '../src/lib/database.js';

const EXAMPLE_FILE = new URL('../.env.example', import.meta.url);
const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

// Building the app opens no connection, so the example values are enough.
const config = loadConfig(parseEnv(await readFile(EXAMPLE_FILE, 'utf8')));
const app = await buildApp({
  config,
  pool: createPool(config),
  clock: systemClock,
  paymentProvider: {},
  mailer: {},
});
await app.ready();
await writeFile(OUTPUT_FILE, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
