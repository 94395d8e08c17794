import { getMapLayerTransform } from '@barazda/core';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Moves `children`, which are drawn for `viewport`, to the live camera. Nothing else renders on a
 * gesture's frames. The transform is React state rather than an animated value, so that a redraw
 * and the transform's reset reach the screen in the same frame.
 */
export default function CameraTransform({ controller, viewport, children }) {
  const camera = useSyncExternalStore(controller.subscribe, controller.getCamera);
  useEffect(() => controller.markDrawn(), [controller, viewport]);
  const { translateX, translateY, scale } = getMapLayerTransform(viewport.camera, camera);
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { transform: [{ translateX }, { translateY }, { scale }] },
        camera !== viewport.camera && styles.moving,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  // Browsers otherwise rasterise the SVG again on every frame.
  moving: Platform.select({ web: { willChange: 'transform' }, default: {} }),
});
