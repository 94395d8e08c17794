import { createLocalFrame, createPolygon, getOpenRings } from '../geometry/index.js';

// A drawing is an immutable `{ kind, rings, activeRingIndex }`. Rings are open, the outer one
// first. New vertices are appended to the active ring; a finished outline has none. A vertex
// reference is `{ ringIndex, vertexIndex }`.

const MIN_RING_VERTEX_COUNT = 3;

export function createDrawing(kind, geometry) {
  if (!geometry) return { kind, rings: [[]], activeRingIndex: 0 };
  if (geometry.type === 'Point') {
    return { kind: 'point', rings: [[geometry.coordinates]], activeRingIndex: 0 };
  }
  return { kind: 'polygon', rings: getOpenRings(geometry), activeRingIndex: null };
}

/** Returns the GeoJSON geometry without unfinished holes, or null while there is none. */
export function getDrawingGeometry({ kind, rings }) {
  if (kind === 'point') return rings[0][0] ? { type: 'Point', coordinates: rings[0][0] } : null;
  if (rings[0].length < MIN_RING_VERTEX_COUNT) return null;
  return createPolygon(rings.filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT));
}

function spliceRing(drawing, { ringIndex, vertexIndex }, deleteCount, ...positions) {
  const rings = [...drawing.rings];
  rings[ringIndex] = [...rings[ringIndex]];
  rings[ringIndex].splice(vertexIndex, deleteCount, ...positions);
  return { ...drawing, rings };
}

export function insertVertex(drawing, vertex, position) {
  return spliceRing(drawing, vertex, 0, position);
}

export function moveVertex(drawing, vertex, position) {
  return spliceRing(drawing, vertex, 1, position);
}

/** Returns the insertion point that lengthens the outline least. */
function findInsertionVertex(rings, position) {
  const { toLocal } = createLocalFrame(position);
  let best = { detourM: Infinity };
  rings.forEach((ring, ringIndex) => {
    const points = ring.map(toLocal);
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      const edgeM = Math.hypot(end[0] - start[0], end[1] - start[1]);
      const detourM = Math.hypot(...start) + Math.hypot(...end) - edgeM;
      if (detourM < best.detourM) best = { detourM, ringIndex, vertexIndex: index + 1 };
    });
  });
  return best;
}

/** Places a point, extends the active ring, or inserts into the nearest part of the outline. */
export function addVertex(drawing, position) {
  const { kind, rings, activeRingIndex } = drawing;
  if (kind === 'point') return { ...drawing, rings: [[position]] };
  const vertex =
    activeRingIndex === null
      ? findInsertionVertex(rings, position)
      : { ringIndex: activeRingIndex, vertexIndex: rings[activeRingIndex].length };
  return insertVertex(drawing, vertex, position);
}

export function deleteHole(drawing, ringIndex) {
  const rings = drawing.rings.filter((_, index) => index !== ringIndex);
  const activeRingIndex = rings.indexOf(drawing.rings[drawing.activeRingIndex]);
  return { ...drawing, rings, activeRingIndex: activeRingIndex < 0 ? null : activeRingIndex };
}

/** With under three vertices left, a finished hole is removed and the outer ring is reopened. */
export function deleteVertex(drawing, vertex) {
  const { ringIndex } = vertex;
  const result = spliceRing(drawing, vertex, 1);
  if (result.rings[ringIndex].length >= MIN_RING_VERTEX_COUNT) return result;
  if (ringIndex === 0) return { ...finishHole(result), activeRingIndex: 0 };
  return ringIndex === drawing.activeRingIndex ? result : deleteHole(drawing, ringIndex);
}

export function startHole(drawing) {
  return { ...drawing, rings: [...drawing.rings, []], activeRingIndex: drawing.rings.length };
}

export function finishHole(drawing) {
  const rings = drawing.rings.filter(
    (ring, index) => index === 0 || ring.length >= MIN_RING_VERTEX_COUNT,
  );
  return { ...drawing, rings, activeRingIndex: null };
}
