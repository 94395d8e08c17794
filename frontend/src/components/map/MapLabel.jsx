import { Text } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS, FONT_SIZES } from '../../constants/theme';

/** SVG text with a halo, readable on imagery and on the plain background. */
export default function MapLabel({ x, y, text, anchor = 'middle', fontSize = FONT_SIZES.caption }) {
  const textProps = {
    x,
    y,
    fontSize,
    fontFamily: SVG_FONT_FAMILY,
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
