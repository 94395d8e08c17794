import { pairs, sum } from 'd3-array';
import { vec2 } from 'gl-matrix';
import polylabel from 'polylabel';
import { memoizeByObject } from '../memoizeByObject.js';
import { computeDistanceM, findNearestEdgePosition } from './distance.js';
import { createLocalFrame } from './localFrame.js';
import { computeAreaHa, computeCentroid, containsPosition } from './polygon.js';

// The centroid of a convex shape has at least 2/3 of the largest possible clearance.
const MIN_CENTROID_CLEARANCE_RATIO = 0.65;
const RELATIVE_PRECISION = 0.1;
// Bounds the search on a sliver, whose cost is its perimeter divided by the precision.
const MAX_PERIMETER_STEP_COUNT = 20_000;

// Maps ask for the same polygons on every frame.
const getInteriorPoint = memoizeByObject(findInteriorPoint);

function findInteriorPoint(polygon) {
  const centroid = computeCentroid(polygon);
  const areaM2 = computeAreaHa(polygon) * 10_000;
  if (!(areaM2 > 0)) return centroid;
  const frame = createLocalFrame(polygon.coordinates[0][0]);
  const rings = polygon.coordinates.map((ring) => ring.map(frame.toLocal));
  const perimeterM = sum(rings, (ring) => sum(pairs(ring, vec2.distance)));
  const precisionM = Math.max(
    (RELATIVE_PRECISION * areaM2) / perimeterM,
    perimeterM / MAX_PERIMETER_STEP_COUNT,
  );
  const pole = polylabel(rings, precisionM);
  const isCentroidClear =
    containsPosition(polygon, centroid) &&
    computeDistanceM(centroid, findNearestEdgePosition(polygon, centroid)) >=
      MIN_CENTROID_CLEARANCE_RATIO * pole.distance;
  return isCentroidClear ? centroid : frame.toPosition(pole);
}

/**
 * The position of a Point, or a position well inside a Polygon: its centroid if that is far from
 * every edge, as in any convex shape, and otherwise the position farthest from the edges.
 */
export function computeInteriorPoint(geometry) {
  return geometry.type === 'Point' ? geometry.coordinates : getInteriorPoint(geometry);
}
