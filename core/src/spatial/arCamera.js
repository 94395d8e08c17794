import { mat4, vec3, vec4 } from 'gl-matrix';
import { createLocalFrame } from '../geometry/index.js';
import { convertToGridPoint, convertToGridRings, subdivideRing } from './rings.js';
import { buildClippedPath, createView } from './view.js';

// A camera is { cameraPosition, cameraHeightM, rotation, viewport, focalLengthPx, terrain? }. Without
// a terrain the ground is level. gl-matrix reads the row-major `rotation` as its transpose:
// East/North/Up to device axes.

const MIN_DEPTH_M = 1e-6;
const MAX_RAY_LENGTH_M = 20_000;
const RAY_STEP_GROWTH = 1.02;

/** The height of the ground at `position`, above the terrain's base. */
function getGroundHeightM({ terrain }, position) {
  if (!terrain) return 0;
  const { grid } = terrain.tree;
  return grid.cellSizeM * terrain.getHeight(...convertToGridPoint(grid, position));
}

const getEyeHeightM = (camera) =>
  camera.cameraHeightM + getGroundHeightM(camera, camera.cameraPosition);

/** From metres east and north of the camera and above the terrain's base, to homogeneous pixels. */
function createPerspectiveMatrix(camera) {
  const { rotation, viewport, focalLengthPx } = camera;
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
  return mat4.translate(matrix, matrix, [0, 0, -getEyeHeightM(camera)]);
}

/** Returns the pixel `{ x, y }` that shows the ground at `point`, or null behind the camera. */
export function projectGroundPoint({ point, ...camera }) {
  const [eastM, northM] = createLocalFrame(camera.cameraPosition).toLocal(point);
  const [x, y, , depthM] = vec4.transformMat4(
    [],
    [eastM, northM, getGroundHeightM(camera, point), 1],
    createPerspectiveMatrix(camera),
  );
  return depthM > MIN_DEPTH_M ? { x: x / depthM, y: y / depthM } : null;
}

/** Returns the position of the ground shown at a pixel, or null above the horizon. */
export function unprojectGroundPoint({ x, y }, camera) {
  const { cameraPosition, rotation, viewport, focalLengthPx } = camera;
  const deviceRay = vec3.normalize(
    [],
    [x - viewport.width / 2, viewport.height / 2 - y, -focalLengthPx],
  );
  const [east, north, up] = [0, 3, 6].map((offset) => vec3.dot(rotation.slice(offset), deviceRay));
  const { toPosition } = createLocalFrame(cameraPosition);
  const getPosition = (lengthM) => toPosition([east * lengthM, north * lengthM]);
  const eyeHeightM = getEyeHeightM(camera);
  if (!camera.terrain) return up < 0 ? getPosition(eyeHeightM / -up) : null;

  let previous = { lengthM: 0, clearanceM: camera.cameraHeightM };
  for (let lengthM = 1; lengthM < MAX_RAY_LENGTH_M; lengthM *= RAY_STEP_GROWTH) {
    const clearanceM = eyeHeightM + up * lengthM - getGroundHeightM(camera, getPosition(lengthM));
    if (clearanceM <= 0) {
      const fraction = clearanceM / (clearanceM - previous.clearanceM);
      return getPosition(lengthM - fraction * (lengthM - previous.lengthM));
    }
    previous = { lengthM, clearanceM };
  }
  return null;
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
  return { ...createView(matrix, camera.viewport), terrain: camera.terrain };
}

/** The visible part of a GeoJSON Polygon on the ground, in path units. */
export function buildGroundPath(grid, view, polygon) {
  const rings = convertToGridRings(grid, polygon);
  const { terrain } = view;
  return buildClippedPath(
    view,
    terrain ? rings.map((ring) => terrain.drapeRing(subdivideRing(ring, 2))) : rings,
  );
}
