import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDesktopControls } from '../map/useDesktopControls';
import { createTapGesture, TAP_SLOP_PX } from './createTapGesture';

/** One finger or the arrow keys orbit and tilt; two fingers pan and zoom, as does the wheel. */
export function useOrbitGesture({ surfaceRef, controller, onTap }) {
  const onTapRef = useRef(onTap);
  onTapRef.current = onTap;
  const desktopController = useMemo(
    () => ({ zoomBy: controller.zoomBy, panBy: controller.rotateBy }),
    [controller],
  );
  useDesktopControls(surfaceRef, desktopController);

  return useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .minDistance(TAP_SLOP_PX)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) controller.panBy([changeX, changeY]);
        else controller.rotateBy([changeX, changeY]);
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => {
        if (scaleChange > 0) controller.zoomBy(Math.log2(scaleChange), [focalX, focalY]);
      });
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), createTapGesture(onTapRef));
  }, [controller]);
}
