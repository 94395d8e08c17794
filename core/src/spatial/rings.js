/* eslint-disable es-x/no-set-prototype-difference -- polygonClipping is not a Set */
import polygonClipping from 'polygon-clipping';

// A ring is an open list of vertices [x, y, z, isOutline]. `isOutline` tells whether the edge that
// ends at the vertex belongs to the original polygon, rather than to a cut made by clipping.

const MIN_AREA_CELLS = 1e-4;
const SNAP_STEPS_PER_CELL = 2 ** 20;

/** Rounds to about 0.02 mm, so that vertices which separate cuts put in one place are identical. */
export const snapCoordinate = (value) =>
  Math.round(value * SNAP_STEPS_PER_CELL) / SNAP_STEPS_PER_CELL;

function interpolateVertex(start, end, fraction, isOutline) {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
    isOutline,
  ];
}

/** Keeps the part of `ring` where a·x + b·y + c·z + d ≥ 0 (Sutherland–Hodgman). */
export function clipRing(ring, { a, b, c, d }) {
  if (ring.length === 0) return ring;
  const clippedRing = [];
  let start = ring[ring.length - 1];
  let startDistance = a * start[0] + b * start[1] + c * start[2] + d;
  for (let index = 0; index < ring.length; index++) {
    const end = ring[index];
    const endDistance = a * end[0] + b * end[1] + c * end[2] + d;
    if (startDistance < 0 !== endDistance < 0) {
      const fraction = startDistance / (startDistance - endDistance);
      clippedRing.push(interpolateVertex(start, end, fraction, endDistance < 0 && end[3]));
    }
    if (endDistance >= 0) clippedRing.push(end);
    start = end;
    startDistance = endDistance;
  }
  return clippedRing;
}

/** Positive for a ring that runs clockwise when y points down. */
export function computeSignedArea(ring) {
  let doubleArea = 0;
  let start = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const end = ring[index];
    doubleArea += (start[0] - end[0]) * (start[1] + end[1]);
    start = end;
  }
  return doubleArea / 2;
}

/** Returns the rings cut to a square: none if it lies outside them, null if wholly inside. */
export function clipToSquare(rings, column, row, size) {
  const planes = [
    { a: 1, b: 0, c: 0, d: -column },
    { a: -1, b: 0, c: 0, d: column + size },
    { a: 0, b: 1, c: 0, d: -row },
    { a: 0, b: -1, c: 0, d: row + size },
  ];
  const clippedRings = rings
    .map((ring) => planes.reduce(clipRing, ring))
    .filter((ring) => ring.length > 2);
  const area = clippedRings.reduce((total, ring) => total + computeSignedArea(ring), 0);
  if (area < MIN_AREA_CELLS) return [];
  return clippedRings.some((ring) => ring.some((vertex) => vertex[3])) ? clippedRings : null;
}

/**
 * Where a hole or a bay crosses the square's side, the rings of `clipToSquare` run along that side
 * and back. This encloses no area but shows as a stroke, so such rings are rebuilt without it.
 */
export function removeOverlappingCuts(rings, column, row, size) {
  const cutCount = rings[0].filter(
    (vertex, index) => !vertex[3] && rings[0].at(index - 1)[3],
  ).length;
  if (rings.length === 1 && cutCount < 2) return rings;
  const polygons = rings.map((ring) => [
    ring.map((vertex) => vertex.slice(0, 2).map(snapCoordinate)),
  ]);
  // The grid's own west and north sides, at 0, touch the boundary and are never a cut.
  const isCut = (start, end) =>
    [column, row].some(
      (low, axis) =>
        start[axis] === end[axis] && end[axis] > 0 && [low, low + size].includes(end[axis]),
    );
  return polygonClipping
    .difference(...polygons)
    .flat()
    .map((ring) => ring.slice(1).map((end, index) => [...end, 0, !isCut(ring[index], end)]));
}

/** Calls `visitEdge(start, end)` for each edge of the original polygon. */
export function visitOutlineEdges(ring, visitEdge) {
  let start = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    if (ring[index][3]) visitEdge(start, ring[index]);
    start = ring[index];
  }
}

/** Drops outline vertices within `tolerance` of the previous one. The ends of cuts are kept. */
export function simplifyRing(ring, tolerance) {
  let previous = ring[ring.length - 1];
  return ring.filter((vertex, index) => {
    const isInterior = vertex[3] && ring[(index + 1) % ring.length][3];
    const distance = Math.hypot(vertex[0] - previous[0], vertex[1] - previous[1]);
    if (isInterior && distance < tolerance) return false;
    previous = vertex;
    return true;
  });
}

/** Splits edges longer than `maxLength`, so that the ring can follow a surface. */
export function subdivideRing(ring, maxLength) {
  return ring.flatMap((end, index) => {
    const start = ring[(index + ring.length - 1) % ring.length];
    const length = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / maxLength);
    return Array.from({ length }, (_, step) =>
      interpolateVertex(start, end, (step + 1) / length, end[3]),
    );
  });
}

/** Returns the fractional [column, row] of a position. */
export function convertToGridPoint(grid, [lon, lat]) {
  return [(lon - grid.origin[0]) / grid.lonStep, (grid.origin[1] - lat) / grid.latStep];
}

/** Converts a GeoJSON Polygon to rings in grid coordinates: exterior clockwise, holes reversed. */
export function convertToGridRings(grid, polygon) {
  return polygon.coordinates.map((positions, ringIndex) => {
    const ring = positions
      .slice(1)
      .map((position) => [...convertToGridPoint(grid, position), 0, true]);
    const isClockwise = computeSignedArea(ring) > 0;
    return isClockwise === (ringIndex === 0) ? ring : ring.reverse();
  });
}
