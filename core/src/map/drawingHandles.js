import simplify from 'simplify-js';

const HANDLE_SPACING_PX = 24;

const HIT_RADIUS_PX = 22;
const MIN_MIDPOINT_EDGE_PX = 72;
const CORNER_TOLERANCE_PX = 4;

/** Returns a function that reserves room for a handle and reports whether there was any. */
function createSpaceReserver({ width, height }) {
  const buckets = new Map();
  const getBucketKey = (column, row) => row * 4096 + column;

  return function reserveSpace(point) {
    const { x, y } = point;
    if (x < 0 || y < 0 || x > width || y > height) return false;
    const column = Math.floor(x / HANDLE_SPACING_PX);
    const row = Math.floor(y / HANDLE_SPACING_PX);
    const neighbors = buckets.get(getBucketKey(column, row));
    if (neighbors?.some((other) => Math.hypot(other.x - x, other.y - y) < HANDLE_SPACING_PX)) {
      return false;
    }
    // Registering in all nine buckets makes the far more frequent rejection a single lookup.
    for (let offset = 0; offset < 9; offset += 1) {
      const key = getBucketKey(column + (offset % 3) - 1, row + Math.floor(offset / 3) - 1);
      buckets.set(key, [...(buckets.get(key) ?? []), point]);
    }
    return true;
  };
}

function listMidpoints(vertices, viewport) {
  const edgeCount = vertices.length > 2 ? vertices.length : vertices.length - 1;
  const midpoints = [];
  for (let index = 0; index < edgeCount; index += 1) {
    const start = vertices[index];
    const end = vertices[(index + 1) % vertices.length];
    if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_MIDPOINT_EDGE_PX) continue;
    const x = (start.x + end.x) / 2;
    const y = (start.y + end.y) / 2;
    const position = viewport.unproject([x, y]);
    midpoints.push({ ...start, isMidpoint: true, vertexIndex: index + 1, position, x, y });
  }
  return midpoints;
}

/**
 * Lists the handles that are in view and do not overlap, as `{ isMidpoint, ringIndex, vertexIndex,
 * position, x, y }`. Priority: the selected vertex, corners, other vertices, midpoints. A
 * midpoint's `vertexIndex` is the index that a vertex inserted there gets.
 */
export function listDrawingHandles(rings, viewport, selectedVertex) {
  const vertexRings = rings.map((ring, ringIndex) =>
    ring.map((position, vertexIndex) => {
      const point = viewport.project(position);
      return { isMidpoint: false, ringIndex, vertexIndex, position, x: point[0], y: point[1] };
    }),
  );
  return [
    selectedVertex ? [vertexRings[selectedVertex.ringIndex][selectedVertex.vertexIndex]] : [],
    ...vertexRings.map((vertices) => simplify(vertices, CORNER_TOLERANCE_PX)),
    ...vertexRings,
    ...vertexRings.map((vertices) => listMidpoints(vertices, viewport)),
  ]
    .flat()
    .filter(createSpaceReserver(viewport));
}

/** Returns the nearest handle whose 44-pixel target contains the pixel, or null. */
export function findDrawingHandle(handles, { x, y }) {
  let nearestHandle = null;
  let nearestDistancePx = HIT_RADIUS_PX;
  for (const handle of handles) {
    const distancePx = Math.hypot(handle.x - x, handle.y - y);
    if (distancePx <= nearestDistancePx) {
      nearestHandle = handle;
      nearestDistancePx = distancePx;
    }
  }
  return nearestHandle;
}
