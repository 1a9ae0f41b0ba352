import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { expandAndClip } from './geometry.js';

// The app's mapStyle.js declares the same range.
const ZOOM_LEVELS = [6, 7, 8];
const MAX_ZOOM = ZOOM_LEVELS.at(-1);
// The highest precision that MapLibre renders: about 15 m at zoom 8.
const EXTENT = 8192;
// In tile units at MAX_ZOOM: about 900 m.
const URBAN_MARGIN = 60;

const createTileIndex = (features, options) =>
  new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      // geojson-vt does not simplify at its maxZoom, so that is set above MAX_ZOOM.
      maxZoom: MAX_ZOOM + 1,
      extent: EXTENT,
      buffer: 128,
      ...options,
    },
  );

/** Lists the descendants of `tile` at `zoom` in which `index` has a feature. */
function listTileCoordinates(index, zoom, tile = { z: 0, x: 0, y: 0 }) {
  if (!index.getTile(tile.z, tile.x, tile.y)?.features.length) {
    return [];
  }
  if (tile.z === zoom) {
    return [tile];
  }
  return [0, 1, 2, 3].flatMap(quadrant =>
    listTileCoordinates(index, zoom, {
      z: tile.z + 1,
      x: tile.x * 2 + (quadrant % 2),
      y: tile.y * 2 + Math.floor(quadrant / 2),
    }),
  );
}

function encodeTile(indexes, { z, x, y }) {
  const layers = Object.fromEntries(
    indexes.map(([layerName, index]) => [
      layerName,
      { features: index.getTile(z, x, y)?.features ?? [] },
    ]),
  );
  // Urban areas are coarser than the coastline: they stop short of it, or cover water.
  layers.urban.features = expandAndClip({
    features: layers.urban.features,
    distance: URBAN_MARGIN / 2 ** (MAX_ZOOM - z),
    clipFeatures: layers.land.features,
  });
  const nonEmptyLayers = Object.entries(layers).filter(
    ([, layer]) => layer.features.length > 0,
  );
  return fromGeojsonVt(Object.fromEntries(nonEmptyLayers), {
    version: 2,
    extent: EXTENT,
  });
}

/** Returns the vector tiles as `{ filePath, contents }`. Open water has no tile. */
export function createTiles({ layers, coveredLand }) {
  // The buffer adds the tiles within half a tile of a border, which a 50 km radius reaches.
  const coverageIndex = createTileIndex(coveredLand, {
    buffer: EXTENT / 2,
    tolerance: 0,
  });
  return ZOOM_LEVELS.flatMap(zoom => {
    // Only MAX_ZOOM is magnified beyond its own level, so it alone needs full precision.
    const tolerance = zoom === MAX_ZOOM ? 1 : 10;
    const indexes = Object.entries(layers).map(([layerName, features]) => [
      layerName,
      createTileIndex(features, { tolerance }),
    ]);
    return listTileCoordinates(coverageIndex, zoom)
      .map(({ z, x, y }) => ({
        filePath: `tiles/${z}/${x}/${y}.pbf`,
        contents: encodeTile(indexes, { z, x, y }),
      }))
      .filter(tile => tile.contents.length > 0);
  });
}
