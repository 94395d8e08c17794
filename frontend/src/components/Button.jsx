import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: COLORS.onPrimary, backgroundColor: COLORS.primary },
  secondary: { color: COLORS.primaryDark, backgroundColor: COLORS.tint },
  lime: { color: COLORS.header, backgroundColor: COLORS.lime },
  danger: { color: COLORS.error, backgroundColor: COLORS.errorBackground },
  text: { color: COLORS.primary },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isLoading ? <Icon name={icon} color={color} /> : null}
      <AppText variant={isCompact ? 'label' : 'strong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.button,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: SPACING.medium },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
});
