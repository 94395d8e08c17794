import {
  createMapCamera,
  createMapViewport,
  fitMapCamera,
  getMapLayerTransform,
  panMapCamera,
  zoomMapCamera,
} from '@barazda/core';
import { DEFAULT_MAP_BOUNDS, FIELD_ZOOM, MAP_OVERSCAN_PX } from '../../constants/map';
import { createStore } from '../../utils/createStore';

const DEFAULT_FIT_PADDING = { top: 20, right: 24, bottom: 34, left: 24 };
const MIN_REDRAW_INTERVAL_MS = 200;
const IDLE_REDRAW_DELAY_MS = 150;
const FLING_TIME_CONSTANT_MS = 220;
const MIN_FLING_SPEED_PX_PER_MS = 0.05;

/**
 * Holds a map's camera outside React. `camera` follows a gesture on every frame; `drawnViewport`,
 * for which tiles and overlays are rendered, catches up when the gesture pauses or ends, or when
 * the transformed layer stops covering the view.
 */
export function createCameraController(fitPadding = DEFAULT_FIT_PADDING) {
  const revision = createStore(0);
  let size = null;
  let camera = null;
  let drawnViewport = null;
  let initialBounds = DEFAULT_MAP_BOUNDS;
  let fittedBounds = initialBounds;
  let drawnAtMs = 0;
  let idleTimeout;
  let flingFrame;

  const notifyListeners = () => revision.setState(revision.getState() + 1);

  function redrawLayer() {
    clearTimeout(idleTimeout);
    if (!size) return;
    if (fittedBounds) camera = fitMapCamera(fittedBounds, size, fitPadding);
    if (camera === drawnViewport?.camera) return;
    drawnViewport = createMapViewport(camera, size);
    drawnAtMs = Date.now();
    notifyListeners();
  }

  function isLayerStale() {
    const { translateX, translateY, scale } = getMapLayerTransform(drawnViewport.camera, camera);
    const hasGap = (offsetPx, lengthPx) =>
      Math.abs(offsetPx) + lengthPx / 2 > (lengthPx / 2 + MAP_OVERSCAN_PX) * scale;
    return scale > 2 || hasGap(translateX, size.width) || hasGap(translateY, size.height);
  }

  /** Stops refitting: the camera then survives a resize and a change of the initial bounds. */
  function releaseBounds() {
    fittedBounds = null;
  }

  function moveCamera(getNextCamera) {
    if (!drawnViewport) return;
    releaseBounds();
    camera = getNextCamera(camera);
    if (Date.now() - drawnAtMs > MIN_REDRAW_INTERVAL_MS && isLayerStale()) {
      redrawLayer();
      return;
    }
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(redrawLayer, IDLE_REDRAW_DELAY_MS);
    notifyListeners();
  }

  const panBy = (offset) => moveCamera((current) => panMapCamera(current, offset));
  const stopFling = () => cancelAnimationFrame(flingFrame);

  /** Continues a pan with exponentially decaying speed. `velocity` is in pixels per millisecond. */
  function startFling(velocity) {
    const startMs = Date.now();
    flingFrame = requestAnimationFrame(() => {
      const decay = Math.exp((startMs - Date.now()) / FLING_TIME_CONSTANT_MS);
      panBy(velocity.map((speed) => speed * FLING_TIME_CONSTANT_MS * (1 - decay)));
      const nextVelocity = velocity.map((speed) => speed * decay);
      if (Math.hypot(...nextVelocity) > MIN_FLING_SPEED_PX_PER_MS) startFling(nextVelocity);
      else redrawLayer();
    });
  }

  function fitBounds(bounds) {
    stopFling();
    fittedBounds = bounds;
    redrawLayer();
  }

  return {
    fitBounds,
    followInitialBounds: () => fitBounds(initialBounds),
    panBy,
    redrawLayer,
    releaseBounds,
    startFling,
    stopFling,
    getCamera: () => camera,
    getDrawnViewport: () => drawnViewport,
    getViewport: () => size && createMapViewport(camera, size),
    subscribe: revision.subscribe,

    /** Restarts the redraw interval once a redraw is on screen, so a slow one cannot starve frames. */
    markDrawn() {
      drawnAtMs = Date.now();
    },

    setSize({ width, height }) {
      // A screen that is covered by another reports a size of zero on web.
      if (!width || !height || (width === size?.width && height === size?.height)) return;
      size = { width, height };
      drawnViewport = null;
      redrawLayer();
    },

    setInitialBounds(bounds) {
      const isFollowing = fittedBounds === initialBounds;
      initialBounds = bounds;
      if (isFollowing) fitBounds(bounds);
    },

    /** Zooms around `focus`, a pixel of the view, or around its centre. */
    zoomBy(zoomDelta, focus) {
      moveCamera((current) => {
        const offset = focus && [focus[0] - size.width / 2, focus[1] - size.height / 2];
        return zoomMapCamera(current, zoomDelta, offset);
      });
    },

    /** Keeps the zoom level, but zooms in to field scale from further out. */
    centerOn(position, zoom = Math.max(camera?.zoom ?? 0, FIELD_ZOOM)) {
      stopFling();
      releaseBounds();
      camera = createMapCamera(position, zoom);
      redrawLayer();
    },

    dispose() {
      stopFling();
      clearTimeout(idleTimeout);
    },
  };
}
