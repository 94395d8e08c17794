import { clampValue } from '@barazda/core';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import { COLORS, SPACING } from '../../constants/theme';

const MAX_SCALE = 6;
const BUTTON_SCALE = 3;
const FITTED_VIEW = { scale: 1, x: 0, y: 0 };

const toggleZoom = ({ scale }) => ({ ...FITTED_VIEW, scale: scale > 1 ? 1 : BUTTON_SCALE });

/** A photo on the whole screen, with pinch, drag and double tap. */
export default function PhotoViewer({ imageProps, aspectRatio, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [{ scale, x, y }, setView] = useState(FITTED_VIEW);

  const gesture = useMemo(() => {
    const fittedWidth = Math.min(width, height * aspectRatio);
    function changeView({ scaleChange = 1, changeX = 0, changeY = 0 }) {
      setView((view) => {
        const newScale = clampValue(view.scale * scaleChange, 1, MAX_SCALE);
        const moveOffset = (offset, change, fittedSize, screenSize) => {
          const maxOffset = Math.max(0, (fittedSize * newScale - screenSize) / 2);
          return clampValue((offset * newScale) / view.scale + change, -maxOffset, maxOffset);
        };
        return {
          scale: newScale,
          x: moveOffset(view.x, changeX, fittedWidth, width),
          y: moveOffset(view.y, changeY, fittedWidth / aspectRatio, height),
        };
      });
    }
    return Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onChange(changeView),
      Gesture.Pan().runOnJS(true).averageTouches(true).onChange(changeView),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(SPACING.large)
        .onStart(() => setView(toggleZoom)),
    );
  }, [width, height, aspectRatio]);

  return (
    <GestureHandlerRootView style={styles.screen}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            style={[styles.photo, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
          >
            <Image {...imageProps} style={StyleSheet.absoluteFill} allowDownscaling={false} />
          </View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: insets.top + SPACING.page }]}>
        <IconButton
          variant="floating"
          icon={scale > 1 ? 'remove' : 'add'}
          label={t(scale > 1 ? 'records.photo.zoomOut' : 'records.photo.zoomIn')}
          onPress={() => setView(toggleZoom)}
        />
        <IconButton variant="floating" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.text },
  photo: { flex: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: SPACING.page, flexDirection: 'row', gap: SPACING.small },
});
