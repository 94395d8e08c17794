import { mat4, vec3, vec4 } from 'gl-matrix';
import { createLocalFrame } from '../geometry/index.js';
import { convertToGridRings } from './rings.js';
import { buildClippedPath, createView } from './view.js';

// A camera is { cameraPosition, cameraHeightM, rotation, viewport, focalLengthPx }, above level
// ground. gl-matrix reads the row-major `rotation` as its transpose: East/North/Up to device axes.

const MIN_DEPTH_M = 1e-6;

/** From metres east, north and up of the point beneath the camera, to homogeneous pixels. */
function createPerspectiveMatrix({ cameraHeightM, rotation, viewport, focalLengthPx }) {
  // prettier-ignore
  const matrix = [
    focalLengthPx, 0, 0, 0,
    0, -focalLengthPx, 0, 0,
    -viewport.width / 2, -viewport.height / 2, 0, -1,
    0, 0, 0, 0,
  ];
  // prettier-ignore
  mat4.multiply(matrix, matrix, [
    rotation[0], rotation[1], rotation[2], 0,
    rotation[3], rotation[4], rotation[5], 0,
    rotation[6], rotation[7], rotation[8], 0,
    0, 0, 0, 1,
  ]);
  return mat4.translate(matrix, matrix, [0, 0, -cameraHeightM]);
}

/** Returns the pixel `{ x, y }` that shows the ground at `point`, or null behind the camera. */
export function projectGroundPoint({ point, ...camera }) {
  const [eastM, northM] = createLocalFrame(camera.cameraPosition).toLocal(point);
  const [x, y, , depthM] = vec4.transformMat4(
    [],
    [eastM, northM, 0, 1],
    createPerspectiveMatrix(camera),
  );
  return depthM > MIN_DEPTH_M ? { x: x / depthM, y: y / depthM } : null;
}

/** Returns the position of the ground shown at a pixel, or null above the horizon. */
export function unprojectGroundPoint({ x, y }, camera) {
  const { cameraPosition, cameraHeightM, rotation, viewport, focalLengthPx } = camera;
  const deviceRay = [x - viewport.width / 2, viewport.height / 2 - y, -focalLengthPx];
  const [east, north, up] = [0, 3, 6].map((offset) => vec3.dot(rotation.slice(offset), deviceRay));
  if (up >= 0) return null;
  const scale = cameraHeightM / -up;
  return createLocalFrame(cameraPosition).toPosition([east * scale, north * scale]);
}

export function createArView(grid, camera) {
  const frame = createLocalFrame(camera.cameraPosition);
  const matrix = createPerspectiveMatrix(camera);
  mat4.translate(matrix, matrix, [...frame.toLocal(grid.origin), 0]);
  mat4.scale(matrix, matrix, [
    grid.lonStep * frame.metersPerDegreeLon,
    -grid.latStep * frame.metersPerDegreeLat,
    grid.cellSizeM,
  ]);
  return createView(matrix, camera.viewport);
}

/** The visible part of a GeoJSON Polygon on the ground, in path units. */
export function buildGroundPath(grid, view, polygon) {
  return buildClippedPath(view, convertToGridRings(grid, polygon));
}
