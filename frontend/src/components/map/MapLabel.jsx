import { Platform } from 'react-native';
import { Text } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS, FONT_SIZES } from '../../constants/theme';

// SVG text defaults to the system font on phones, but to a serif in browsers.
const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif' });

/** SVG text with a halo, readable on imagery and on the plain background. */
export default function MapLabel({ x, y, text, anchor = 'middle', fontSize = FONT_SIZES.caption }) {
  const textProps = {
    x,
    y,
    fontSize,
    fontFamily: FONT_FAMILY,
    fontWeight: '600',
    textAnchor: anchor,
  };
  return (
    <>
      <Text {...textProps} stroke={MAP_COLORS.halo} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={COLORS.text}>
        {text}
      </Text>
    </>
  );
}
