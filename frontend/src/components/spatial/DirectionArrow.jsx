import { Path } from 'react-native-svg';

const ARROW_PATH = 'M0-11L8.5 9 0 4.5-8.5 9z';

/** An SVG arrow about the origin, 22 units long, turned clockwise from straight up. */
export default function DirectionArrow({ angleDegrees, ...pathProps }) {
  return (
    <Path
      d={ARROW_PATH}
      transform={`rotate(${angleDegrees})`}
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
