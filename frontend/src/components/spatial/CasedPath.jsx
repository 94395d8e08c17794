import { PATH_UNITS_PER_PIXEL } from '@barazda/core';
import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

/** A line in path units, `widthPx` wide, with a casing that sets it off from any background. */
export default function CasedPath({ path, color, casingColor = COLORS.card, widthPx = 2, testID }) {
  if (!path) return null;
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={casingColor}
        strokeWidth={(widthPx + 2) * PATH_UNITS_PER_PIXEL}
      />
      <Path
        testID={testID}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={widthPx * PATH_UNITS_PER_PIXEL}
      />
    </>
  );
}
