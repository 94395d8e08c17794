import { useEffect } from 'react';

const WHEEL_PX_PER_LINE = 32;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;
// Browsers report a touchpad pinch as Ctrl+wheel with much smaller deltas.
const PINCH_PX_PER_ZOOM_LEVEL = 70;
const ARROW_KEY_OFFSETS = {
  ArrowLeft: [60, 0],
  ArrowRight: [-60, 0],
  ArrowUp: [0, 60],
  ArrowDown: [0, -60],
};

/** Zooms the map in `surfaceRef` with the wheel and pans it with the arrow keys. */
export function useDesktopControls(surfaceRef, controller) {
  useEffect(() => {
    const element = surfaceRef.current;

    function handleWheel(event) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const isInPixels = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL;
      const deltaPx = event.deltaY * (isInPixels ? 1 : WHEEL_PX_PER_LINE);
      const levels = -deltaPx / (event.ctrlKey ? PINCH_PX_PER_ZOOM_LEVEL : WHEEL_PX_PER_ZOOM_LEVEL);
      const focus = [event.clientX - left, event.clientY - top];
      controller.zoomBy(Math.max(-1, Math.min(1, levels)), focus);
    }

    function handleKeyDown(event) {
      if (!ARROW_KEY_OFFSETS[event.key]) return;
      event.preventDefault();
      controller.panBy(ARROW_KEY_OFFSETS[event.key]);
    }

    element.addEventListener('wheel', handleWheel, { passive: false });
    element.addEventListener('keydown', handleKeyDown);
    return () => {
      element.removeEventListener('wheel', handleWheel);
      element.removeEventListener('keydown', handleKeyDown);
    };
  }, [surfaceRef, controller]);
}
