import { StyleSheet, Text } from 'react-native';
import { COLORS, FONT_SIZES } from '../constants/theme';

/** `variant` is caption, label, body, secondary, strong, title, heading or statistic. */
export default function AppText({ variant = 'body', color, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], color && { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  caption: { fontSize: FONT_SIZES.caption, lineHeight: 16, color: COLORS.secondary },
  label: { fontSize: FONT_SIZES.label, lineHeight: 19, fontWeight: '600', color: COLORS.label },
  body: { fontSize: FONT_SIZES.body, lineHeight: 21, color: COLORS.text },
  secondary: { fontSize: FONT_SIZES.label, lineHeight: 20, color: COLORS.secondary },
  strong: { fontSize: FONT_SIZES.body, lineHeight: 21, fontWeight: '700', color: COLORS.text },
  title: { fontSize: FONT_SIZES.title, lineHeight: 23, fontWeight: '700', color: COLORS.text },
  heading: { fontSize: FONT_SIZES.heading, lineHeight: 29, fontWeight: '800', color: COLORS.text },
  statistic: {
    fontSize: FONT_SIZES.statistic,
    lineHeight: 36,
    fontWeight: '800',
    color: COLORS.text,
  },
});
