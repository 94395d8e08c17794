import { RADIANS_PER_DEGREE } from '../geometry/index.js';

export const TILE_SIZE_PX = 256;

const MAX_LATITUDE = 85.0511287798;

/** Projects `[lon, lat]` to Web Mercator world coordinates: 0 to 1, eastward and southward. */
export function projectToWorld(position) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, position[1]));
  return [
    position[0] / 360 + 0.5,
    0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  ];
}

/** Inverse of `projectToWorld`. */
export function unprojectFromWorld([x, y]) {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** Returns the width of the world in pixels at a fractional `zoom`. */
export function getWorldSizePx(zoom) {
  return TILE_SIZE_PX * 2 ** zoom;
}
