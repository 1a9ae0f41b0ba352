import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const PLATFORMS = ['android', 'ios'];

const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

/** Runs `react-native` and returns its standard output. Throws on a non-zero exit code. */
export const runReactNative = cliArguments =>
  execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });

/** The directory is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nearkind-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
