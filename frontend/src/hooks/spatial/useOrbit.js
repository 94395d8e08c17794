import { DEFAULT_ORBIT, panOrbit, rotateOrbit, wrapDegrees, zoomOrbit } from '@barazda/core';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createStore } from '../../utils/createStore';

const DEGREES_PER_PIXEL = 0.4;
const REST_DELAY_MS = 180;
const ANIMATION_MS = 260;

function createOrbitController(sceneRef) {
  const store = createStore({ orbit: DEFAULT_ORBIT, isGestureActive: false });
  let orbit = DEFAULT_ORBIT;
  let animation = null;
  let frameId = null;
  let restTimeoutId = null;

  // Input events can outnumber display frames; one frame publishes them all.
  function publishOrbit() {
    frameId = null;
    if (animation) {
      const progress = Math.min(1, (performance.now() - animation.startMs) / ANIMATION_MS);
      orbit = animation.computeOrbit(1 - (1 - progress) ** 3);
      if (progress < 1) frameId = requestAnimationFrame(publishOrbit);
      else animation = null;
    }
    store.setState({ orbit, isGestureActive: true });
    clearTimeout(restTimeoutId);
    restTimeoutId = setTimeout(store.setState, REST_DELAY_MS, { orbit, isGestureActive: false });
  }

  function setOrbit(nextOrbit) {
    orbit = nextOrbit;
    animation = null;
    frameId ??= requestAnimationFrame(publishOrbit);
  }

  function animateOrbit(computeOrbit) {
    const startOrbit = orbit;
    animation = {
      startMs: performance.now(),
      computeOrbit: (progress) => computeOrbit(startOrbit, progress),
    };
    frameId ??= requestAnimationFrame(publishOrbit);
  }

  return {
    store,
    rotateBy: ([x, y]) =>
      setOrbit(rotateOrbit(orbit, x * DEGREES_PER_PIXEL, y * DEGREES_PER_PIXEL)),
    panBy: (offset) => setOrbit(panOrbit(orbit, offset, sceneRef.current)),
    zoomBy: (levels, focus) =>
      setOrbit(zoomOrbit(orbit, 2 ** levels, { ...sceneRef.current, focus })),
    animateZoom: (levels) =>
      animateOrbit((start, progress) =>
        zoomOrbit(start, 2 ** (levels * progress), sceneRef.current),
      ),
    /** Returns to the whole field, facing north. */
    resetView: () =>
      animateOrbit((start, progress) => ({
        headingDegrees: wrapDegrees(start.headingDegrees) * (1 - progress),
        tiltDegrees: start.tiltDegrees + (DEFAULT_ORBIT.tiltDegrees - start.tiltDegrees) * progress,
        zoom: start.zoom ** (1 - progress),
        offset: start.offset.map((value) => value * (1 - progress)),
      })),
    dispose() {
      cancelAnimationFrame(frameId);
      clearTimeout(restTimeoutId);
      frameId = null;
    },
  };
}

/** The 3D camera for `scene = { terrain, viewport }`: `{ orbit, isGestureActive, controller }`. */
export function useOrbit(scene) {
  const sceneRef = useRef(scene);
  sceneRef.current = scene;
  const [controller] = useState(() => createOrbitController(sceneRef));
  useEffect(() => controller.dispose, [controller]);
  return {
    ...useSyncExternalStore(controller.store.subscribe, controller.store.getState),
    controller,
  };
}
