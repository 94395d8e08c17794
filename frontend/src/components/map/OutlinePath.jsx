import { Path } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';

/** A light line with a dark casing, which shows on imagery and on the plain background. */
export default function OutlinePath({
  path,
  color = MAP_COLORS.drawing,
  fill = 'none',
  width = 2.5,
}) {
  const lineProps = { d: path, strokeLinejoin: 'round', strokeLinecap: 'round' };
  return (
    <>
      <Path
        {...lineProps}
        fill={fill}
        fillRule="evenodd"
        stroke={MAP_COLORS.casing}
        strokeWidth={width + 2}
      />
      <Path {...lineProps} fill="none" stroke={color} strokeWidth={width} />
    </>
  );
}
