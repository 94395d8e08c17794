import { clipRing, visitOutlineEdges } from './rings.js';

/** Path data is in whole quarter pixels, because integers are short and quick to format. */
export const PATH_UNITS_PER_PIXEL = 4;

export const ALL_PLANES = 0b1111;

// Keeps the strokes of clipped edges outside the viewport.
const CLIP_MARGIN_PX = 8;

/**
 * A view is a gl-matrix mat4 from grid coordinates to homogeneous pixels (X, Y, W), with the four
 * planes through the sides of a screen rectangle. Opposite planes meet at the camera, so together
 * they also remove everything behind it.
 */
export function createView(
  matrix,
  { left = 0, top = 0, width, height },
  marginPx = CLIP_MARGIN_PX,
) {
  const screenPlanes = [
    { a: 1, b: 0, c: marginPx - left, d: 0 },
    { a: -1, b: 0, c: left + width + marginPx, d: 0 },
    { a: 0, b: 1, c: marginPx - top, d: 0 },
    { a: 0, b: -1, c: top + height + marginPx, d: 0 },
  ];
  const planes = screenPlanes.map((plane) => {
    const [a, b, c, d] = [0, 4, 8, 12].map(
      (offset) =>
        plane.a * matrix[offset] + plane.b * matrix[offset + 1] + plane.c * matrix[offset + 3],
    );
    return { a, b, c, d };
  });
  return { matrix, screenPlanes, planes };
}

/** Projects a ring from grid coordinates to path units, cut by the planes in `clipMask`. */
export function projectRing({ matrix, screenPlanes }, ring, clipMask = 0) {
  let screenRing = new Array(ring.length);
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    const x = vertex[0];
    const y = vertex[1];
    const z = vertex[2];
    screenRing[index] = [
      matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
      matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
      matrix[3] * x + matrix[7] * y + matrix[11] * z + matrix[15],
      vertex[3],
    ];
  }
  for (let index = 0; clipMask >> index !== 0; index++) {
    if (clipMask & (1 << index)) screenRing = clipRing(screenRing, screenPlanes[index]);
  }
  for (let index = 0; index < screenRing.length; index++) {
    const vertex = screenRing[index];
    const scale = PATH_UNITS_PER_PIXEL / vertex[2];
    vertex[0] = (vertex[0] * scale + 0.5) | 0;
    vertex[1] = (vertex[1] * scale + 0.5) | 0;
  }
  return screenRing;
}

// Short lines recur from cell to cell, and a look-up is several times faster than formatting one.
const MAX_CACHED_OFFSET = 127;
const lineCommands = new Array(256 * 256).fill('');

function formatLine(start, end) {
  const x = end[0] - start[0];
  const y = end[1] - start[1];
  if (((x + MAX_CACHED_OFFSET) | (y + MAX_CACHED_OFFSET)) >> 8 !== 0) return `l${x} ${y}`;
  return (lineCommands[((x + MAX_CACHED_OFFSET) << 8) + y + MAX_CACHED_OFFSET] ||= `l${x} ${y}`);
}

export function formatAreaPath(screenRing) {
  if (screenRing.length < 3) return '';
  let previous = screenRing[0];
  let path = 'M' + previous[0] + ' ' + previous[1];
  for (let index = 1; index < screenRing.length; index++) {
    const vertex = screenRing[index];
    path += formatLine(previous, vertex);
    previous = vertex;
  }
  return path + 'z';
}

/** The edges of the original polygon only, without the cuts. */
export function formatOutlinePath(screenRing) {
  let path = '';
  let previousEnd = null;
  visitOutlineEdges(screenRing, (start, end) => {
    if (start !== previousEnd) path += 'M' + start[0] + ' ' + start[1];
    path += formatLine(start, end);
    previousEnd = end;
  });
  return path;
}

export function buildClippedPath(view, rings) {
  return rings.map((ring) => formatAreaPath(projectRing(view, ring, ALL_PLANES))).join('');
}
