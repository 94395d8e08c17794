import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

/** A line with a contrasting casing, visible on imagery and on every colour class. */
export default function OutlinedPath({
  path,
  color,
  casingColor = COLORS.card,
  width = 2,
  ...pathProps
}) {
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={casingColor}
        strokeWidth={width + 2}
        strokeLinejoin="round"
      />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinejoin="round"
        {...pathProps}
      />
    </>
  );
}
