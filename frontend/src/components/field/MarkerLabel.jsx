import { Circle, G, Path, Text } from 'react-native-svg';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS } from '../../constants/theme';

const PIN_PATH = 'M0 0C-3-5-8-9-8-15a8 8 0 0 1 16 0C8-9 3-5 0 0z';
const TEXT_PROPS = {
  y: -29,
  textAnchor: 'middle',
  fontSize: 13,
  fontWeight: '700',
  fontFamily: SVG_FONT_FAMILY,
};

/** An SVG pin whose tip is at `x`, `y`, with `text` outlined to read on any colour. */
export default function MarkerLabel({ x, y, text, ...groupProps }) {
  return (
    <G transform={`translate(${x} ${y})`} {...groupProps}>
      <Path d={PIN_PATH} fill={COLORS.marker} stroke={COLORS.card} strokeWidth={1.5} />
      <Circle cy={-15} r={3} fill={COLORS.card} />
      {text ? (
        <>
          <Text
            {...TEXT_PROPS}
            aria-hidden
            stroke={COLORS.text}
            strokeWidth={4}
            strokeLinejoin="round"
          >
            {text}
          </Text>
          <Text {...TEXT_PROPS} fill={COLORS.card}>
            {text}
          </Text>
        </>
      ) : null}
    </G>
  );
}
