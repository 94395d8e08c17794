import { useMemo, useRef } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';

const TAP_SLOP_PX = 8;
const MAX_TAP_DURATION_MS = 2000;
const MIN_FLING_SPEED_PX_PER_S = 300;

function createGestureCallbacks(controller, handlersRef) {
  let downPoint = null;
  let drag = null;

  // The target keeps its offset from the finger, so it does not jump under it.
  function getDragPosition({ x, y }) {
    const [startX, startY] = drag.viewport.project(drag.target.position);
    return drag.viewport.unproject([startX + x - downPoint.x, startY + y - downPoint.y]);
  }

  function endDrag() {
    drag?.target.onEnd?.();
    drag = null;
    handlersRef.current.onDragChange(null);
  }

  return {
    onPanBegin({ x, y }) {
      controller.stopFling();
      downPoint = { x, y };
    },

    onPanStart({ numberOfPointers }) {
      const viewport = controller.getViewport();
      const target =
        numberOfPointers === 1 && handlersRef.current.findDragTarget?.({ ...downPoint, viewport });
      drag = target ? { target, viewport } : null;
    },

    onPanChange(event) {
      if (drag && event.numberOfPointers > 1) endDrag();
      if (!drag) controller.panBy([event.changeX, event.changeY]);
      // A target with `onMove` draws itself, and needs no preview.
      else if (drag.target.onMove) drag.target.onMove(getDragPosition(event));
      else handlersRef.current.onDragChange({ ...drag, position: getDragPosition(event) });
    },

    onPanEnd(event, isCompleted) {
      const { velocityX, velocityY, pointerType } = event;
      const isFast = Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED_PX_PER_S;
      if (drag) {
        if (isCompleted) drag.target.onDrop(getDragPosition(event));
        endDrag();
      } else if (isFast && pointerType !== PointerType.MOUSE) {
        controller.startFling([velocityX / 1000, velocityY / 1000]);
      } else {
        controller.redrawLayer();
      }
    },

    onPinchStart: endDrag,

    onPinchChange({ scaleChange, focalX, focalY }) {
      if (scaleChange > 0) controller.zoomBy(Math.log2(scaleChange), [focalX, focalY]);
    },

    onTap({ x, y }) {
      const viewport = controller.getViewport();
      const { findDragTarget, onPress } = handlersRef.current;
      // A map that is being drawn on must not move when its initial bounds arrive late.
      if (findDragTarget) controller.releaseBounds();
      onPress?.(viewport.unproject([x, y]), { x, y, viewport });
    },
  };
}

// The callbacks are passed as properties: the worklets Babel plugin rewrites a function that is
// written inline here, even with runOnJS, and gives it copies of the variables that they share.
function createMapGesture(controller, handlersRef) {
  const callbacks = createGestureCallbacks(controller, handlersRef);
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP_PX)
    .onBegin(callbacks.onPanBegin)
    .onStart(callbacks.onPanStart)
    .onChange(callbacks.onPanChange)
    .onEnd(callbacks.onPanEnd);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(callbacks.onPinchStart)
    .onChange(callbacks.onPinchChange)
    .onEnd(controller.redrawLayer);
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PX)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(callbacks.onTap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Returns a map's pan, pinch, drag and tap gesture, which stays the same as `handlers` change. */
export function useMapGesture(controller, handlers) {
  const handlersRef = useRef(handlers);
  handlersRef.current = handlers;
  return useMemo(() => createMapGesture(controller, handlersRef), [controller]);
}
