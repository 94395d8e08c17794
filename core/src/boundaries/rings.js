import { pairs, sum } from 'd3-array';
import simplify from 'simplify-js';

// Planar helpers. A point is `[x, y]`; a ring may or may not repeat its first point.

export const measureDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const listRingEdges = (ring) => pairs([...ring, ring[0]]);

/** Positive for a counter-clockwise ring. */
export function computeSignedArea(ring) {
  let doubleArea = 0;
  let previous = ring.at(-1);
  for (const point of ring) {
    doubleArea += (previous[0] - point[0]) * (previous[1] + point[1]);
    previous = point;
  }
  return doubleArea / 2;
}

/** 1 for a counter-clockwise ring, -1 for a clockwise one. */
export const getRingOrientation = (ring) => (computeSignedArea(ring) < 0 ? -1 : 1);

/** Returns `polygon` with a counter-clockwise outer ring and clockwise holes, as in RFC 7946. */
export function orientPolygon(polygon) {
  const coordinates = polygon.coordinates.map((ring, index) =>
    getRingOrientation(ring) === (index === 0 ? 1 : -1) ? ring : [...ring].reverse(),
  );
  return { type: 'Polygon', coordinates };
}

/**
 * Estimates the area that `rings` encircle exactly `windingCount` times in either direction, from
 * horizontal scanlines `spacing` apart, between `minY` and `maxY`. Unlike clipping, this cannot fail
 * on coincident edges.
 */
export function estimateWindingArea(
  rings,
  { windingCount, spacing, minY = -Infinity, maxY = Infinity },
) {
  const crossingsByLine = new Map();
  for (const [[startX, startY], [endX, endY]] of rings.flatMap(listRingEdges)) {
    const startLine = Math.ceil(Math.max(Math.min(startY, endY), minY) / spacing);
    const endLine = Math.ceil(Math.min(Math.max(startY, endY), maxY) / spacing);
    for (let line = startLine; line < endLine; line += 1) {
      const x = startX + ((line * spacing - startY) * (endX - startX)) / (endY - startY);
      if (!crossingsByLine.has(line)) crossingsByLine.set(line, []);
      crossingsByLine.get(line).push({ x, direction: Math.sign(endY - startY) });
    }
  }
  return sum(crossingsByLine.values(), (crossings) => {
    let winding = 0;
    return sum(pairs(crossings.sort((first, second) => first.x - second.x)), ([left, right]) => {
      winding += left.direction;
      return Math.abs(winding) === windingCount ? (right.x - left.x) * spacing : 0;
    });
  });
}

/** Douglas-Peucker simplification of a line. */
export function simplifyLine(points, tolerance) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return simplify(vertices, tolerance, true).map(({ x, y }) => [x, y]);
}
