import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import DragPreview from '../drawing/DragPreview';

/** Draws a dragged vertex in an Svg of its own, so that the overlay is not redrawn on each frame. */
export default function DragLayer({ dragStore }) {
  const drag = useSyncExternalStore(dragStore.subscribe, dragStore.getState);
  if (!drag) return null;
  const { viewport, position, target } = drag;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={viewport.width} height={viewport.height}>
        <DragPreview viewport={viewport} position={position} neighbors={target.neighbors} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
