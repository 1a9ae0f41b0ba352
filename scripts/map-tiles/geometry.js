import ClipperLib from 'clipper-lib';

const { Clipper, ClipperOffset, ClipType, EndType, JoinType, JS } = ClipperLib;
const { PolyFillType, PolyTree, PolyType } = ClipperLib;

// About 400 m. Without a limit, the corner between two long edges would lose kilometers of land.
const MAX_CORNER_CUT_DEGREES = 0.004;
const TILE_POLYGON_TYPE = 3;

/** One pass of Chaikin's algorithm over a closed ring. */
function cutCorners(ring) {
  const points = ring.slice(1).flatMap((end, index) => {
    const start = ring[index];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    const cutRatio = Math.min(0.25, MAX_CORNER_CUT_DEGREES / length);
    return [cutRatio, 1 - cutRatio].map(ratio =>
      start.map((value, axis) => value + (end[axis] - value) * ratio),
    );
  });
  return [...points, points[0]];
}

export const smoothRing = ring => cutCorners(cutCorners(ring));

const convertToPaths = tileFeatures =>
  tileFeatures
    .flatMap(feature => feature.geometry)
    .map(ring => ring.map(([X, Y]) => ({ X, Y })));

function expandPaths(paths, distance) {
  const offset = new ClipperOffset();
  offset.ArcTolerance = 2;
  offset.AddPaths(paths, JoinType.jtRound, EndType.etClosedPolygon);
  const expandedPaths = [];
  offset.Execute(expandedPaths, distance);
  return expandedPaths;
}

/** Expands the polygons of `features` by `distance` tile units and clips them to `clipFeatures`. */
export function expandAndClip({ features, distance, clipFeatures }) {
  const clipper = new Clipper();
  const subjectPaths = expandPaths(convertToPaths(features), distance);
  clipper.AddPaths(subjectPaths, PolyType.ptSubject, true);
  clipper.AddPaths(convertToPaths(clipFeatures), PolyType.ptClip, true);
  const tree = new PolyTree();
  const fillType = PolyFillType.pftNonZero;
  clipper.Execute(ClipType.ctIntersection, tree, fillType, fillType);
  return JS.PolyTreeToExPolygons(tree).map(({ outer, holes }) => ({
    type: TILE_POLYGON_TYPE,
    tags: {},
    geometry: [outer, ...holes].map(ring => ring.map(({ X, Y }) => [X, Y])),
  }));
}
