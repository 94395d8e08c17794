import { StyleSheet, View } from 'react-native';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII, TONES } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

const DEFAULT_TONE = { color: COLORS.card, backgroundColor: SPATIAL_COLORS.panel };

/** A short status line over the camera picture or the 3D model. */
export default function OverlayPill({ icon, text, isWarning = false, style, ...viewProps }) {
  const { color, backgroundColor } = isWarning ? TONES.warning : DEFAULT_TONE;
  return (
    <View style={[styles.pill, { backgroundColor }, style]} {...viewProps}>
      <Icon name={icon} size={14} color={isWarning ? color : COLORS.lime} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.button,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
