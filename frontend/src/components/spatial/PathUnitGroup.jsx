import { PATH_UNITS_PER_PIXEL } from '@barazda/core';
import { G } from 'react-native-svg';

/** Holds paths from the projection pipeline, which are in path units rather than pixels. */
export default function PathUnitGroup({ children }) {
  return (
    <G
      transform={`scale(${1 / PATH_UNITS_PER_PIXEL})`}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {children}
    </G>
  );
}
