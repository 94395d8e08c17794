import { RADIANS_PER_DEGREE } from '@barazda/core';
import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createTapGesture, TAP_SLOP_PX } from './createTapGesture';

/** A tap, or a sideways drag that turns the overlay so that it stays under the finger. */
export function useArGesture({ tracker, viewport, focalLengthPx, onTap }) {
  const onTapRef = useRef(onTap);
  onTapRef.current = onTap;

  return useMemo(() => {
    const computeAngleDegrees = (x) =>
      Math.atan2(x - viewport.width / 2, focalLengthPx) / RADIANS_PER_DEGREE;
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-TAP_SLOP_PX, TAP_SLOP_PX])
      .onChange(({ x, changeX }) => {
        tracker.correctHeading(computeAngleDegrees(x - changeX) - computeAngleDegrees(x));
      });
    return Gesture.Race(drag, createTapGesture(onTapRef));
  }, [tracker, viewport, focalLengthPx]);
}
