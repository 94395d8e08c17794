import { Circle, G, Text } from 'react-native-svg';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS } from '../../constants/theme';
import OutlinedPath from './OutlinedPath';

const NUMBERED_RADIUS_PX = 10;
const DOT_RADIUS_PX = 3.5;

/** Map overlay: `stops` of `{ position, number? }`, joined in walking order. */
export default function RouteOverlay({ viewport, stops }) {
  const pixels = stops.map(({ position }) => viewport.project(position));
  return (
    <>
      <OutlinedPath
        path={pixels.length > 1 && `M${pixels.map(([x, y]) => `${x} ${y}`).join('L')}`}
        color={COLORS.header}
        width={1.25}
        strokeDasharray="4 3"
      />
      {pixels.map(([x, y], index) => {
        const { number } = stops[index];
        return (
          <G key={index} testID="route-stop" transform={`translate(${x} ${y})`}>
            <Circle
              r={number ? NUMBERED_RADIUS_PX : DOT_RADIUS_PX}
              fill={COLORS.header}
              stroke={COLORS.card}
            />
            {number ? (
              <Text
                y={4}
                textAnchor="middle"
                fontSize={11}
                fontWeight="700"
                fontFamily={SVG_FONT_FAMILY}
                fill={COLORS.card}
              >
                {number}
              </Text>
            ) : null}
          </G>
        );
      })}
    </>
  );
}
