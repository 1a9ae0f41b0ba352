import { MIN_TILE_ZOOM } from './mapStyle';

export const MIN_ZOOM = MIN_TILE_ZOOM;
export const MAX_ZOOM = 16;

/** The base map has too little detail to orient by beyond this zoom. */
const MAX_OVERVIEW_ZOOM = 12.9;
/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
/** Room on each side for half of the widest marker. */
const EDGE_PADDING = 52;
const SELECTION_OFFSET_RATIO = 0.18;
const KM_PER_LATITUDE_DEGREE = 111.2;

/** Returns how much longer a degree of latitude is drawn than a degree of longitude. */
const getMercatorScale = lat => 1 / Math.cos((lat * Math.PI) / 180);

const getRange = values => {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, span: max - min };
};

const getZoomForSpan = (spanDegrees, length) => {
  const availableLength = Math.max(length - 2 * EDGE_PADDING, EDGE_PADDING);
  return Math.log2((availableLength * 360) / (spanDegrees * WORLD_SIZE));
};

/** Returns the closest camera that shows every `{ lat, lng }` of `points` in a map of `size`. */
export const fitCamera = (points, size, maxZoom = MAX_ZOOM) => {
  const latitudes = getRange(points.map(point => point.lat));
  const longitudes = getRange(points.map(point => point.lng));
  const mercatorScale = getMercatorScale(latitudes.middle);
  const zoom = Math.min(
    getZoomForSpan(longitudes.span, size.width),
    getZoomForSpan(latitudes.span * mercatorScale, size.height),
    maxZoom,
  );
  return {
    center: [longitudes.middle, latitudes.middle],
    zoom: Math.max(zoom, MIN_ZOOM),
  };
};

const getRadiusCorners = ({ lat, lng }, radiusKm) => {
  const latOffset = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lngOffset = latOffset * getMercatorScale(lat);
  return [
    { lat: lat - latOffset, lng: lng - lngOffset },
    { lat: lat + latOffset, lng: lng + lngOffset },
  ];
};

/** Frames `merchants` and `origin`, or the search radius when there is no merchant. */
export const getOverviewCamera = ({ merchants, origin, radiusKm, size }) => {
  const points =
    merchants.length > 0
      ? [...merchants, origin].filter(Boolean)
      : getRadiusCorners(origin, radiusKm);
  return fitCamera(points, size, MAX_OVERVIEW_ZOOM);
};

/**
 * Frames the `members` of a cluster that splits at `expansionZoom`. Markers are
 * closest together at an integer zoom, so the camera goes at least half a level further.
 */
export const getClusterCamera = ({ members, expansionZoom, size }) => {
  const { center, zoom } = fitCamera(members, size);
  return {
    center,
    zoom: Math.min(Math.max(zoom, expansionZoom + 0.5), MAX_ZOOM),
  };
};

/** Puts `lngLat` above the middle of the map, clear of the card, and keeps the zoom. */
export const getSelectionCamera = ({ lngLat: [lng, lat], zoom, size }) => {
  const latDegreesPerPoint =
    360 / (WORLD_SIZE * 2 ** zoom * getMercatorScale(lat));
  const latOffset = size.height * SELECTION_OFFSET_RATIO * latDegreesPerPoint;
  return { center: [lng, lat - latOffset] };
};
