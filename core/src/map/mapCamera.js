import { clampValue } from '../clampValue.js';
import { TILE_SIZE_PX, getWorldSizePx, projectToWorld } from './mercator.js';

// A map camera is `{ x, y, zoom }`: the view's centre in world coordinates and a fractional zoom.

const MIN_MAP_ZOOM = 2;
const MAX_MAP_ZOOM = 22;

const MAX_FIT_ZOOM = 19;

const clampZoom = (zoom) => clampValue(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM);

export function createMapCamera(center, zoom) {
  const [x, y] = projectToWorld(center);
  return { x, y, zoom: clampZoom(zoom) };
}

/**
 * Returns the camera that shows `bounds` in a view of `size`. `padding` is in pixels: one number,
 * or `{ top, right, bottom, left }`.
 */
export function fitMapCamera([west, south, east, north], size, padding) {
  const { top = padding, right = padding, bottom = padding, left = padding } = padding;
  const [minX, minY] = projectToWorld([west, north]);
  const [maxX, maxY] = projectToWorld([east, south]);
  // In a small view the padding shrinks to at most half of each dimension.
  const scaleX = Math.min(1, size.width / 2 / (left + right));
  const scaleY = Math.min(1, size.height / 2 / (top + bottom));
  const worldSizePx = Math.min(
    (size.width - (left + right) * scaleX) / (maxX - minX),
    (size.height - (top + bottom) * scaleY) / (maxY - minY),
  );
  const zoom = clampValue(Math.log2(worldSizePx / TILE_SIZE_PX), MIN_MAP_ZOOM, MAX_FIT_ZOOM);
  const offset = [((left - right) * scaleX) / 2, ((top - bottom) * scaleY) / 2];
  return panMapCamera({ x: (minX + maxX) / 2, y: (minY + maxY) / 2, zoom }, offset);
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
