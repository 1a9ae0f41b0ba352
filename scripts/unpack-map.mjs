import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { extract } from 'tar';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../assets');
const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'bundled/map');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await extract({
  file: path.join(ASSETS_DIRECTORY, 'map.tar.gz'),
  cwd: OUTPUT_DIRECTORY,
  strict: true,
});
