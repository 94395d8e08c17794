import { Circle, Ellipse, G, Line, Rect, Text } from 'react-native-svg';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS } from '../../constants/theme';

const TEXT_PROPS = { textAnchor: 'middle', fontWeight: '700', fontFamily: SVG_FONT_FAMILY };

// The text sits in a translated group, so that a new frame moves it without laying it out again.
function LabelBox({ box: { x, y, width, height }, fill, testID, children }) {
  return (
    <G transform={`translate(${x} ${y})`} testID={testID}>
      <Rect x={-width / 2} y={-height / 2} width={width} height={height} rx={9.5} fill={fill} />
      {children}
    </G>
  );
}

function PinStem({ pin: { anchor, box, color = COLORS.marker } }) {
  return (
    <>
      <Ellipse cx={anchor.x} cy={anchor.y} rx={12} ry={4.5} fill={color} fillOpacity={0.45} />
      {box && (
        <Line
          x1={anchor.x}
          y1={anchor.y}
          x2={anchor.x}
          y2={box.y}
          stroke={COLORS.card}
          strokeWidth={2}
        />
      )}
      <Circle
        testID="ar-pin-anchor"
        cx={anchor.x}
        cy={anchor.y}
        r={4.5}
        fill={color}
        stroke={COLORS.card}
        strokeWidth={1.5}
      />
    </>
  );
}

function PinLabel({ pin: { box, name, distanceText, color } }) {
  return (
    <LabelBox box={box} fill={color ?? COLORS.card} testID="ar-pin-label">
      <Text {...TEXT_PROPS} y={-2} fontSize={13} fill={color ? COLORS.card : COLORS.text}>
        {name}
      </Text>
      <Text {...TEXT_PROPS} y={12} fontSize={12} fill={color ? COLORS.card : COLORS.primary}>
        {distanceText}
      </Text>
    </LabelBox>
  );
}

/** Draws the result of `layoutArLabels`. */
export default function ArLabels({ pinLabels, valueLabels }) {
  return (
    <>
      {pinLabels.map((pin) => (
        <PinStem key={pin.id} pin={pin} />
      ))}
      {valueLabels.map(({ cellIndex, box, text }) => (
        <LabelBox key={cellIndex} box={box} fill={SPATIAL_COLORS.panel} testID="ar-value">
          <Text {...TEXT_PROPS} y={4.2} fontSize={12} fill={COLORS.card}>
            {text}
          </Text>
        </LabelBox>
      ))}
      {pinLabels.map((pin) => pin.box && <PinLabel key={pin.id} pin={pin} />)}
    </>
  );
}
