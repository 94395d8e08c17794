import { Circle, G } from 'react-native-svg';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';

/** Marks the pixel that guidance leads to. */
export default function DestinationRing({ x, y }) {
  return (
    <G fill="none" testID="walk-target" transform={`translate(${x} ${y})`}>
      <Circle r={11} stroke={COLORS.card} strokeWidth={6} />
      <Circle r={11} stroke={SPATIAL_COLORS.position} strokeWidth={3} />
    </G>
  );
}
