import { Gesture } from 'react-native-gesture-handler';

export const TAP_SLOP_PX = 10;

export function createTapGesture(onTapRef) {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y }) => onTapRef.current({ x, y }));
}
