/** `asset://` is the app bundle on iOS and the assets directory on Android. */
const ASSETS_URL = 'asset://map';
const SOURCE_ID = 'base';

export const MIN_TILE_ZOOM = 6;
const MAX_TILE_ZOOM = 8;

/** `stops` alternates zoom levels and values. */
const interpolateByZoom = (...stops) => [
  'interpolate',
  ['exponential', 1.3],
  ['zoom'],
  ...stops,
];

const selectClass = (sourceLayer, className) => ({
  source: SOURCE_ID,
  'source-layer': sourceLayer,
  filter: ['==', ['get', 'class'], className],
});

const createFillLayer = (sourceLayer, color) => ({
  id: sourceLayer,
  type: 'fill',
  source: SOURCE_ID,
  'source-layer': sourceLayer,
  paint: { 'fill-color': color },
});

const createTerrainLayers = colors => [
  {
    id: 'water',
    type: 'background',
    paint: { 'background-color': colors.mapWater },
  },
  createFillLayer('land', colors.mapRural),
  createFillLayer('urban', colors.mapLand),
  createFillLayer('lakes', colors.mapWater),
  {
    id: 'rivers',
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'rivers',
    // River centerlines can be a kilometer off, which shows beyond this zoom.
    maxzoom: 11,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.mapWater,
      'line-width': interpolateByZoom(7, 1.2, 11, 5),
    },
  },
];

/** From bottom to top. */
const ROAD_WIDTHS = {
  minor: interpolateByZoom(7, 0.4, 11, 1.6, 16, 9),
  major: interpolateByZoom(7, 0.8, 11, 2.6, 16, 13),
  highway: interpolateByZoom(7, 1.2, 11, 3.8, 16, 18),
};

const createRoadLayers = colors => {
  const createLayer = (id, className, paint) => ({
    id,
    type: 'line',
    ...selectClass('roads', className),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  });
  return [
    createLayer('highway-casing', 'highway', {
      'line-color': colors.mapRoadCasing,
      'line-gap-width': ROAD_WIDTHS.highway,
      'line-width': interpolateByZoom(7, 0.5, 12, 1),
    }),
    ...Object.entries(ROAD_WIDTHS).map(([className, width]) =>
      createLayer(className, className, {
        'line-color': colors.mapRoad,
        'line-width': width,
      }),
    ),
  ];
};

/** Later layers take precedence where labels collide. */
const createLabelLayers = ({ colors, fonts }) => {
  const createLayer = ({ layout, ...layer }) => ({
    type: 'symbol',
    ...layer,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-max-width': 7,
      'text-padding': 10,
      ...layout,
    },
    paint: {
      'text-color': colors.onSurfaceVariant,
      'text-halo-color': colors.mapLand,
      'text-halo-width': 1.25,
    },
  });
  const createPlaceLayer = (className, { layout, ...layer }) =>
    createLayer({
      id: `${className}-names`,
      ...selectClass('places', className),
      ...layer,
      layout: { 'symbol-sort-key': ['-', 0, ['get', 'population']], ...layout },
    });
  return [
    createLayer({
      id: 'road-names',
      source: SOURCE_ID,
      'source-layer': 'roads',
      filter: ['has', 'name'],
      minzoom: 10,
      // Labels are placed across a whole tile, so their count doubles with each zoom level.
      maxzoom: 14,
      layout: { 'symbol-placement': 'line', 'text-size': 10 },
    }),
    createPlaceLayer('neighborhood', {
      minzoom: 10.5,
      layout: {
        'text-size': interpolateByZoom(11, 9, 15, 12),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
      },
    }),
    createPlaceLayer('town', {
      layout: {
        'text-size': interpolateByZoom(8, 11, 14, 14),
        'text-padding': 18,
      },
    }),
    createPlaceLayer('city', {
      layout: {
        'text-font': [fonts.bold],
        'text-size': interpolateByZoom(7, 12, 13, 16),
      },
    }),
  ];
};

/** Returns the MapLibre style of the bundled base map in the colors of `theme`. */
export const createMapStyle = theme => ({
  version: 8,
  glyphs: `${ASSETS_URL}/glyphs/{fontstack}/{range}.pbf`,
  sources: {
    [SOURCE_ID]: {
      type: 'vector',
      tiles: [`${ASSETS_URL}/tiles/{z}/{x}/{y}.pbf`],
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
    },
  },
  layers: [
    ...createTerrainLayers(theme.colors),
    ...createRoadLayers(theme.colors),
    ...createLabelLayers(theme),
  ],
});
