import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../../constants/theme';

const ZOOM_LEVELS_PER_PRESS = 0.7;

const ZoomButtons = memo(function ZoomButtons({ onZoom }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        variant="floating"
        icon="add"
        label={t('spatial.terrain.zoomIn')}
        onPress={() => onZoom(ZOOM_LEVELS_PER_PRESS)}
      />
      <IconButton
        variant="floating"
        icon="remove"
        label={t('spatial.terrain.zoomOut')}
        onPress={() => onZoom(-ZOOM_LEVELS_PER_PRESS)}
      />
    </>
  );
});

export default function TerrainControls({ controller, headingDegrees, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <ZoomButtons onZoom={controller.animateZoom} />
      <Touchable
        aria-label={t('spatial.terrain.resetView')}
        onPress={controller.resetView}
        style={styles.compass}
      >
        <Svg width={TOUCH_TARGET} height={TOUCH_TARGET} viewBox="-22 -22 44 44">
          <G transform={`rotate(${-headingDegrees})`}>
            <Path d="M0-14L5.5 0H-5.5z" fill={COLORS.error} />
            <Path d="M0 14L5.5 0H-5.5z" fill={COLORS.secondary} />
          </G>
        </Svg>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: SPACING.small,
    right: SPACING.small,
    alignItems: 'flex-end',
    gap: SPACING.small,
    pointerEvents: 'box-none',
  },
  compass: { borderRadius: RADII.pill, backgroundColor: COLORS.card, ...SHADOWS.floating },
});
