import Supercluster from 'supercluster';
import { MAX_ZOOM, MIN_ZOOM } from './camera';

/** In points: about the width of a rate marker. */
const CLUSTER_RADIUS = 56;
const WORLD_BOUNDS = [-180, -90, 180, 90];
/** A camera animation can end a rounding error below its integer zoom. */
const ZOOM_TOLERANCE = 0.01;

export const createClusterIndex = merchants =>
  new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS,
    map: merchant => ({ isDoubleToday: merchant.isDoubleToday }),
    reduce: (cluster, member) => {
      cluster.isDoubleToday ||= member.isDoubleToday;
    },
  }).load(
    merchants.map(merchant => ({
      type: 'Feature',
      properties: merchant,
      geometry: { type: 'Point', coordinates: [merchant.lng, merchant.lat] },
    })),
  );

/** Adds half of the viewport on each side, so that a pan reveals markers that are already drawn. */
const expandBounds = ([west, south, east, north]) => {
  const lngMargin = (east - west) / 2;
  const latMargin = (north - south) / 2;
  return [
    west - lngMargin,
    south - latMargin,
    east + lngMargin,
    north + latMargin,
  ];
};

/**
 * Lists what to draw in `viewport`, each as `{ key, lngLat }` with a `merchant` or a `cluster`.
 * The order is stable, because reordering detaches a native marker from the map.
 */
export const listMapItems = (clusterIndex, { zoom, bounds }) =>
  clusterIndex
    .getClusters(
      bounds ? expandBounds(bounds) : WORLD_BOUNDS,
      zoom + ZOOM_TOLERANCE,
    )
    .map(({ geometry, properties }) =>
      properties.cluster
        ? {
            key: `cluster-${properties.cluster_id}`,
            lngLat: geometry.coordinates,
            cluster: {
              id: properties.cluster_id,
              merchantCount: properties.point_count,
              isDoubleToday: properties.isDoubleToday,
            },
          }
        : {
            key: `merchant-${properties.id}`,
            lngLat: geometry.coordinates,
            merchant: properties,
          },
    )
    .sort((left, right) => (left.key < right.key ? -1 : 1));

export const listClusterMerchants = (clusterIndex, clusterId) =>
  clusterIndex.getLeaves(clusterId, Infinity).map(leaf => leaf.properties);
