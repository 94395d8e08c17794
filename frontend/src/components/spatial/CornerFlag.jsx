import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const FLAG_PATH = 'M-1.2 0V-22H1.2L12-17.5 1.2-13V0z';

/** Marks a corner of the boundary, whose foot is at `x`, `y`. */
export default function CornerFlag({ x, y }) {
  return (
    <Path
      d={FLAG_PATH}
      transform={`translate(${x} ${y})`}
      fill={COLORS.lime}
      stroke={COLORS.header}
      strokeWidth={0.9}
      strokeLinejoin="round"
    />
  );
}
