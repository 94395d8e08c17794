import { TILE_SIZE_PX, getWorldSizePx, projectToWorld } from './mercator.js';

// A map camera is `{ x, y, zoom }`: the view's centre in world coordinates and a fractional zoom.

export const MIN_MAP_ZOOM = 2;
export const MAX_MAP_ZOOM = 22;

const MAX_FIT_ZOOM = 19;

const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));
const clampZoom = (zoom) => clampValue(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM);

export function createMapCamera(center, zoom) {
  const [x, y] = projectToWorld(center);
  return { x, y, zoom: clampZoom(zoom) };
}

/** Returns the camera that shows `bounds` in a view of `size`, with `paddingPx` on every side. */
export function fitMapCamera([west, south, east, north], size, paddingPx) {
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  const getUsablePx = (lengthPx) => Math.max(lengthPx - 2 * paddingPx, lengthPx / 2);
  const worldSizePx = Math.min(
    getUsablePx(size.width) / (right - left),
    getUsablePx(size.height) / (bottom - top),
  );
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: clampValue(Math.log2(worldSizePx / TILE_SIZE_PX), MIN_MAP_ZOOM, MAX_FIT_ZOOM),
  };
}

/** Moves the map content by a pixel offset. */
export function panMapCamera(camera, [deltaX, deltaY]) {
  const worldSizePx = getWorldSizePx(camera.zoom);
  return {
    x: clampValue(camera.x - deltaX / worldSizePx, 0, 1),
    y: clampValue(camera.y - deltaY / worldSizePx, 0, 1),
    zoom: camera.zoom,
  };
}

/** Zooms by `zoomDelta` levels around the pixel at `[offsetX, offsetY]` from the view's centre. */
export function zoomMapCamera(camera, zoomDelta, [offsetX, offsetY] = [0, 0]) {
  const zoom = clampZoom(camera.zoom + zoomDelta);
  const shiftFactor = 1 - 2 ** (zoom - camera.zoom);
  return panMapCamera({ ...camera, zoom }, [offsetX * shiftFactor, offsetY * shiftFactor]);
}

/**
 * Returns the transform that makes a layer drawn for `drawnCamera` match `camera`: scale about the
 * view's centre, then translate.
 */
export function getMapLayerTransform(drawnCamera, camera) {
  const worldSizePx = getWorldSizePx(camera.zoom);
  return {
    translateX: (drawnCamera.x - camera.x) * worldSizePx,
    translateY: (drawnCamera.y - camera.y) * worldSizePx,
    scale: 2 ** (camera.zoom - drawnCamera.zoom),
  };
}
