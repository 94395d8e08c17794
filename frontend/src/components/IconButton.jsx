import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, TOUCH_TARGET } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: COLORS.label,
  header: COLORS.lime,
  tinted: COLORS.primary,
  floating: COLORS.text,
};

/** `variant`: plain, header (on the dark bar), tinted, or floating (over a map). */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  tinted: { backgroundColor: COLORS.tint },
  floating: { backgroundColor: COLORS.card, ...SHADOWS.floating },
});
