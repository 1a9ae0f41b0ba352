import {
  mkdir,
  mkdtemp,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { create as createArchive } from 'tar';
import { createGlyphs } from './glyphs.js';
import {
  listPlaces,
  readGeometries,
  readLakes,
  readLand,
  readRoads,
} from './sources.js';
import { createTiles } from './tiles.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const ARCHIVE_PATH = path.join(ROOT_DIRECTORY, 'assets/map.tar.gz');
const LICENSE_PATHS = [
  'scripts/map-tiles/NOTICE.txt',
  'src/assets/fonts/OFL.txt',
];

async function readSources(naturalEarthDirectory) {
  const { coveredLand, neighboringLand } = await readLand();
  const layers = {
    land: [...coveredLand, ...neighboringLand],
    urban: await readGeometries(
      naturalEarthDirectory,
      'cultural/ne_10m_urban_areas.shp',
    ),
    lakes: await readLakes(),
    rivers: await readGeometries(
      naturalEarthDirectory,
      'physical/ne_10m_rivers_lake_centerlines.shp',
    ),
    roads: await readRoads(naturalEarthDirectory),
    places: listPlaces(),
  };
  return { layers, coveredLand };
}

const readLicenses = () =>
  Promise.all(
    LICENSE_PATHS.map(async licensePath => ({
      filePath: path.basename(licensePath),
      contents: await readFile(path.join(ROOT_DIRECTORY, licensePath)),
    })),
  );

/** Entries are sorted and have no timestamps, so the same sources give the same archive. */
async function writeArchive(files) {
  const stagingDirectory = await mkdtemp(path.join(tmpdir(), 'nearkind-map-'));
  for (const { filePath, contents } of files) {
    const stagingPath = path.join(stagingDirectory, filePath);
    await mkdir(path.dirname(stagingPath), { recursive: true });
    await writeFile(stagingPath, contents);
  }
  await createArchive(
    {
      file: ARCHIVE_PATH,
      cwd: stagingDirectory,
      gzip: { level: 9 },
      portable: true,
      noMtime: true,
    },
    files.map(file => file.filePath).sort(),
  );
  await rm(stagingDirectory, { recursive: true });
}

const [naturalEarthDirectory] = process.argv.slice(2);
if (!naturalEarthDirectory) {
  console.error('Usage: npm run build -- <naturalEarthDirectory>');
  process.exit(1);
}

const tiles = createTiles(await readSources(naturalEarthDirectory));
await writeArchive([
  ...tiles,
  ...(await createGlyphs()),
  ...(await readLicenses()),
]);
const { size } = await stat(ARCHIVE_PATH);
console.log(`Wrote ${tiles.length} tiles to ${ARCHIVE_PATH} (${size} bytes)`);
