import { clipRing, visitOutlineEdges } from './rings.js';

/** Path data is in whole quarter pixels, because integers are short and quick to format. */
export const PATH_UNITS_PER_PIXEL = 4;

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

/** Projects a ring from grid coordinates to path units. */
export function projectRing({ matrix, screenPlanes }, ring, needsClipping) {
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
  if (needsClipping) screenRing = screenPlanes.reduce(clipRing, screenRing);
  for (let index = 0; index < screenRing.length; index++) {
    const vertex = screenRing[index];
    const scale = PATH_UNITS_PER_PIXEL / vertex[2];
    vertex[0] = Math.round(vertex[0] * scale) | 0;
    vertex[1] = Math.round(vertex[1] * scale) | 0;
  }
  return screenRing;
}

export function formatAreaPath(screenRing) {
  if (screenRing.length < 3) return '';
  let previous = screenRing[0];
  let path = 'M' + previous[0] + ' ' + previous[1];
  for (let index = 1; index < screenRing.length; index++) {
    const vertex = screenRing[index];
    path += 'l' + (vertex[0] - previous[0]) + ' ' + (vertex[1] - previous[1]);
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
    path += 'l' + (end[0] - start[0]) + ' ' + (end[1] - start[1]);
    previousEnd = end;
  });
  return path;
}

export function buildClippedPath(view, rings) {
  return rings.map((ring) => formatAreaPath(projectRing(view, ring, true))).join('');
}
