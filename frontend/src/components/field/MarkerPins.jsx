import { Circle, G, Path, Text } from 'react-native-svg';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS } from '../../constants/theme';

const PIN_PATH = 'M0 0C-3-5-8-9-8-15a8 8 0 0 1 16 0C8-9 3-5 0 0z';
const CLUSTER_PATH = 'M0 0C-4-6-13-10-13-19a13 13 0 0 1 26 0C13-10 4-6 0 0z';
const TEXT_PROPS = {
  textAnchor: 'middle',
  fontSize: 13,
  fontWeight: '700',
  fontFamily: SVG_FONT_FAMILY,
};

function Pin({ pin: { x, y, markerIds, text, box }, isSelected }) {
  const markerCount = markerIds.length;
  const isCluster = markerCount > 1;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={isCluster ? CLUSTER_PATH : PIN_PATH}
        fill={isSelected ? COLORS.text : COLORS.marker}
        stroke={COLORS.card}
        strokeWidth={1.5}
      />
      <Circle cy={isCluster ? -19 : -15} r={isCluster ? 9.5 : 3} fill={COLORS.card} />
      {isCluster ? (
        <Text {...TEXT_PROPS} y={-15} fontSize={markerCount > 99 ? 9 : 12} fill={COLORS.text}>
          {markerCount}
        </Text>
      ) : null}
      {box ? (
        <G transform={`translate(0 ${box.y - y + 4})`}>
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
        </G>
      ) : null}
    </G>
  );
}

/** Draws the result of `layoutPins`. Labels are outlined to read on any colour. */
export default function MarkerPins({ pins, selectedMarkerIds = [] }) {
  return pins.map((pin) => (
    <Pin
      key={pin.markerIds[0]}
      pin={pin}
      isSelected={pin.markerIds.some((id) => selectedMarkerIds.includes(id))}
    />
  ));
}
