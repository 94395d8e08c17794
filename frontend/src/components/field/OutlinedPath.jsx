import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

/** A line with a contrasting casing, visible on imagery and on every colour class. */
export default function OutlinedPath({
  path,
  color,
  casingColor = COLORS.card,
  width = 2,
  unitsPerPixel = 1,
  ...pathProps
}) {
  if (!path) return null;
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={casingColor}
        strokeWidth={(width + 2) * unitsPerPixel}
        strokeLinejoin="round"
      />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={width * unitsPerPixel}
        strokeLinejoin="round"
        {...pathProps}
      />
    </>
  );
}
