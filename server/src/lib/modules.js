import { existsSync, readdirSync } from 'node:fs';

const MODULES_DIRECTORY = new URL('../modules/', import.meta.url);

/** Imports `fileName` from every directory under modules/ that has it, in name order. */
export function importModuleFiles(fileName) {
  const fileUrls = readdirSync(MODULES_DIRECTORY)
    .sort()
    .map(domain => new URL(`${domain}/${fileName}`, MODULES_DIRECTORY))
    .filter(fileUrl => existsSync(fileUrl));
  return Promise.all(fileUrls.map(fileUrl => import(fileUrl)));
}
