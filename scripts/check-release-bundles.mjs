import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNative,
} from './react-native-cli.mjs';

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  '__tests__',
  'server',
  'node_modules/maplibre-gl',
  'node_modules/react-native-web',
].map(directory => path.join(ROOT_DIRECTORY, directory, path.sep));

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const formatFileSize = filePath =>
  `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

/** Bundles as the native release builds do, and returns the paths of the source files. */
function createBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function checkSources(platform, sourcePaths) {
  const entryPath = path.join(ROOT_DIRECTORY, 'index.js');
  assert.ok(
    sourcePaths.includes(entryPath),
    `The ${platform} source map must list ${entryPath}`,
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains development code: ${forbiddenPaths.join(', ')}`,
  );
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      ROOT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[HOST],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return bytecodePath;
}

const outputDirectory = createTemporaryDirectory();
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourcePaths = createBundle(platform, bundlePath);
  checkSources(platform, sourcePaths);
  const bytecodeSummary =
    HOST in HERMESC_PATHS
      ? `${formatFileSize(compileBytecode(bundlePath))} of Hermes bytecode`
      : `not compiled, because hermes-compiler has no binary for ${HOST}`;
  console.log(`${platform}: ${sourcePaths.length} modules, ${bytecodeSummary}`);
}
