import { getRingOrientation } from './rings.js';

/**
 * Rounded coordinates can push a vertex that touches an edge a few millimetres across it. Conflicts
 * of at most this total area are such artefacts.
 */
const TOLERANCE_M2 = 0.05;
const OUTER_RING_INDEX = 0;

/** Non-horizontal edges, ordered by `minY`. `winding` is +1 where a ring's interior begins. */
function createEdges(rings) {
  const edges = [];
  rings.forEach((ring, ringIndex) => {
    const orientation = getRingOrientation(ring);
    for (let index = 1; index < ring.length; index += 1) {
      const isDescending = ring[index][1] < ring[index - 1][1];
      const lower = ring[isDescending ? index : index - 1];
      const upper = ring[isDescending ? index - 1 : index];
      if (lower[1] === upper[1]) continue;
      edges.push({
        ringIndex,
        winding: isDescending ? orientation : -orientation,
        minY: lower[1],
        maxY: upper[1],
        startX: lower[0],
        slope: (upper[0] - lower[0]) / (upper[1] - lower[1]),
        bottomX: lower[0],
        topX: lower[0],
      });
    }
  });
  return edges.sort((first, second) => first.minY - second.minY);
}

function classifyCrossing(first, second) {
  if (first.ringIndex === second.ringIndex) return 'polygonSelfIntersects';
  const includesOuterRing = Math.min(first.ringIndex, second.ringIndex) === OUTER_RING_INDEX;
  return includesOuterRing ? 'holeOutsidePolygon' : 'holesOverlap';
}

/** Adds the invalid areas between `edges`, ordered from west to east, to `conflictAreas`. */
function measureSlab(edges, height, windings, conflictAreas) {
  let invalidRingCount = 0;
  let holeDepth = 0;
  for (let index = 0; index < edges.length; index += 1) {
    const edge = edges[index];
    const previousWinding = windings[edge.ringIndex];
    const winding = previousWinding + edge.winding;
    windings[edge.ringIndex] = winding;
    if (previousWinding < 0 || previousWinding > 1) invalidRingCount -= 1;
    if (winding < 0 || winding > 1) invalidRingCount += 1;
    if (edge.ringIndex !== OUTER_RING_INDEX) holeDepth += edge.winding;
    if (index === edges.length - 1) return;

    const next = edges[index + 1];
    const bottomGap = next.bottomX - edge.bottomX;
    const topGap = next.topX - edge.topX;
    const area = ((bottomGap + topGap) * height) / 2;
    if (invalidRingCount > 0) conflictAreas.polygonSelfIntersects += area;
    else if (holeDepth > 1) conflictAreas.holesOverlap += area;
    else if (holeDepth > windings[OUTER_RING_INDEX]) conflictAreas.holeOutsidePolygon += area;

    if (bottomGap * topGap < 0) {
      const overlap = Math.min(bottomGap, topGap);
      conflictAreas[classifyCrossing(edge, next)] +=
        (overlap * overlap * height) / (2 * Math.abs(bottomGap - topGap));
    }
  }
}

const compareMidpoints = (first, second) =>
  first.bottomX + first.topX - (second.bottomX + second.topX);

/**
 * Returns the reason why closed `rings` (outer ring first, in metres) are not a polygon, or null.
 *
 * A scanline checks that each ring winds at most once around every point, that holes are inside the
 * outer ring and that they are disjoint. Unlike a pairwise segment test such as Turf's `kinks`, this
 * is not quadratic on real boundaries, and it accepts repeated vertices and rings that only touch.
 */
export function findRingConflict(rings) {
  const edges = createEdges(rings);
  const levels = Float64Array.from(rings.flat(), (point) => point[1]).sort();
  const windings = new Int32Array(rings.length);
  const conflictAreas = { polygonSelfIntersects: 0, holeOutsidePolygon: 0, holesOverlap: 0 };
  const activeEdges = [];
  let nextEdgeIndex = 0;

  for (let levelIndex = 1; levelIndex < levels.length; levelIndex += 1) {
    const bottomY = levels[levelIndex - 1];
    const topY = levels[levelIndex];
    if (topY === bottomY) continue;
    while (nextEdgeIndex < edges.length && edges[nextEdgeIndex].minY <= bottomY) {
      activeEdges.push(edges[nextEdgeIndex]);
      nextEdgeIndex += 1;
    }
    let activeCount = 0;
    let isSorted = true;
    for (let index = 0; index < activeEdges.length; index += 1) {
      const edge = activeEdges[index];
      if (edge.maxY <= bottomY) continue;
      edge.bottomX = edge.topX;
      edge.topX = edge.startX + edge.slope * (topY - edge.minY);
      isSorted &&= activeCount === 0 || compareMidpoints(activeEdges[activeCount - 1], edge) <= 0;
      activeEdges[activeCount] = edge;
      activeCount += 1;
    }
    activeEdges.length = activeCount;
    if (!isSorted) activeEdges.sort(compareMidpoints);
    measureSlab(activeEdges, topY - bottomY, windings, conflictAreas);
    if (conflictAreas.polygonSelfIntersects > TOLERANCE_M2) break;
  }
  return Object.keys(conflictAreas).find((reason) => conflictAreas[reason] > TOLERANCE_M2) ?? null;
}
