import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNative,
} from './react-native-cli.mjs';

const MAP_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/bundled/map');

function checkAutolinking({ project, dependencies }, platform) {
  assert.ok(
    project[platform],
    `react-native config found no ${platform} project`,
  );
  for (const [packageName, { platforms }] of Object.entries(dependencies)) {
    assert.ok(
      platforms[platform],
      `${packageName} is not autolinked for ${platform}`,
    );
  }
}

/** Returns the number of generated files. */
function runCodegen(platform) {
  const outputDirectory = createTemporaryDirectory();
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
}

assert.ok(
  existsSync(MAP_DIRECTORY),
  `${MAP_DIRECTORY} is missing: run npm run postinstall`,
);
const config = JSON.parse(runReactNative(['config']));
const libraryCount = Object.keys(config.dependencies).length;
for (const platform of PLATFORMS) {
  checkAutolinking(config, platform);
  const fileCount = runCodegen(platform);
  assert.ok(fileCount > 0, `Codegen wrote no file for ${platform}`);
  console.log(
    `${platform}: ${libraryCount} libraries autolinked, ${fileCount} files generated`,
  );
}
