import { StyleSheet } from 'react-native';
import { COLORS, RADII, TOUCH_TARGET } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `icon` is an Ionicon name or an element. Use `role="checkbox"` in a multiple choice. */
export default function Chip({
  label,
  icon,
  isSelected = false,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const color = isSelected ? COLORS.primaryDark : COLORS.label;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {typeof icon === 'string' ? <Icon name={icon} size={17} color={color} /> : icon}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.tint },
  label: { flexShrink: 1 },
});
