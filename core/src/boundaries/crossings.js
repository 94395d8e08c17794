import { sort } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { createLocalFrame, getOpenRings } from '../geometry/index.js';
import { findRingConflict } from './findRingConflict.js';
import { computeSignedArea, listRingEdges } from './rings.js';

// These bound the work on a scribble, which no repair would make a field.
const MAX_CROSSING_COUNT = 500;
const MAX_PASS_COUNT = 50;

/** A loop of this area is an artefact on a field of any size. */
const NEGLIGIBLE_LOOP_AREA_M2 = 100;
const MAX_LOOP_AREA_FRACTION = 0.05;

/** An edge includes its start but not its end, so a crossing at a vertex is found once. */
function intersectEdges({ start, end }, other) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const [otherX, otherY] = [other.end[0] - other.start[0], other.end[1] - other.start[1]];
  const [offsetX, offsetY] = [other.start[0] - start[0], other.start[1] - start[1]];
  const determinant = deltaX * otherY - deltaY * otherX;
  const fraction = (offsetX * otherY - offsetY * otherX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  const isCrossing = fraction >= 0 && fraction < 1 && otherFraction >= 0 && otherFraction < 1;
  return isCrossing ? [start[0] + fraction * deltaX, start[1] + fraction * deltaY] : null;
}

/** Sweeps open `rings` from west to east. Returns each `point` with its two edge indexes, ascending. */
function findCrossings(rings) {
  const edges = rings
    .flatMap(listRingEdges)
    .map(([start, end], index) => ({
      start,
      end,
      index,
      minX: Math.min(start[0], end[0]),
      maxX: Math.max(start[0], end[0]),
      minY: Math.min(start[1], end[1]),
      maxY: Math.max(start[1], end[1]),
    }))
    .sort((first, second) => first.minX - second.minX);
  const crossings = [];
  for (const [rank, edge] of edges.entries()) {
    for (let otherRank = rank + 1; edges[otherRank]?.minX <= edge.maxX; otherRank += 1) {
      const other = edges[otherRank];
      if (other.minY > edge.maxY || other.maxY < edge.minY) continue;
      if (other.start === edge.end || other.end === edge.start) continue;
      const point = intersectEdges(edge, other);
      if (point) crossings.push({ point, edgeIndexes: sort([edge.index, other.index]) });
      if (crossings.length === MAX_CROSSING_COUNT) return crossings;
    }
  }
  return crossings;
}

/** The positions where edges of `polygon` cross or touch. */
export function findPolygonCrossings(polygon) {
  const { toLocal, toPosition } = createLocalFrame(polygon.coordinates[0][0]);
  const rings = getOpenRings(polygon).map((ring) => ring.map(toLocal));
  return findCrossings(rings).map(({ point }) => toPosition(point));
}

/** Replaces disjoint loops of at most `maxAreaM2` by their crossing. Returns null if there is none. */
function cutLoops(ring, maxAreaM2) {
  const doubledRing = [...ring, ...ring];
  const replacements = new Map();
  for (const { point, edgeIndexes } of findCrossings([ring])) {
    const [first, second] = edgeIndexes.map((index) => index + 1);
    const measureLoop = (vertices) => Math.abs(computeSignedArea([point, ...vertices]));
    const sides = [ring.slice(first, second), doubledRing.slice(second, first + ring.length)];
    const [loop] = sort(sides, measureLoop);
    if (measureLoop(loop) > maxAreaM2 || loop.some((vertex) => replacements.has(vertex))) continue;
    loop.forEach((vertex, index) => replacements.set(vertex, index === 0 ? [point] : []));
  }
  if (replacements.size === 0) return null;
  return ring.flatMap((vertex) => replacements.get(vertex) ?? [vertex]);
}

/** A 2-opt move, which removes one crossing and keeps both sides. Returns null for a valid ring. */
function reverseLoop(ring) {
  const [crossing] = findRingConflict([[...ring, ring[0]]]) ? findCrossings([ring]) : [];
  if (!crossing) return null;
  const [first, second] = crossing.edgeIndexes.map((index) => index + 1);
  return [...ring.slice(0, first), ...ring.slice(first, second).reverse(), ...ring.slice(second)];
}

function repeatPass(ring, applyPass, remainingCount = MAX_PASS_COUNT) {
  const result = remainingCount > 0 && applyPass(ring);
  return result ? repeatPass(result, applyPass, remainingCount - 1) : ring;
}

/**
 * Removes the crossings of an open `ring`, in metres, that hardly affect its area: small loops, and
 * the sides of a narrow strip that drift across each other. A figure of eight keeps its crossing.
 */
export function repairRing(ring, maxLoopAreaM2 = NEGLIGIBLE_LOOP_AREA_M2) {
  const measureArea = (vertices) => Math.abs(computeSignedArea(vertices));
  const toleranceM2 = clampValue(
    MAX_LOOP_AREA_FRACTION * measureArea(ring),
    NEGLIGIBLE_LOOP_AREA_M2,
    maxLoopAreaM2,
  );
  const trimmed = repeatPass(ring, (vertices) => cutLoops(vertices, toleranceM2));
  const untangled = repeatPass(trimmed, reverseLoop);
  // Reversing a loop changes the signed area by twice the loop's.
  const isMinor = Math.abs(measureArea(untangled) - measureArea(trimmed)) <= 2 * toleranceM2;
  return isMinor ? untangled : trimmed;
}
