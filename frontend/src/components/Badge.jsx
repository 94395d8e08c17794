import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, tone = 'success', style }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon ? <Icon name={icon} size={13} color={color} /> : null}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
