import { NO_DATA_CLASS, PATH_UNITS_PER_PIXEL } from '@barazda/core';
import { G, Path } from 'react-native-svg';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';
import OutlinedPath from '../field/OutlinedPath';
import { getFillColor } from './getFillColor';

// The crop stays visible through the colours, and more so where there is nothing to show.
const DATA_OPACITY = 0.35;
// From a raised viewpoint the picture no longer matches the cells, so the colours take over.
const RAISED_DATA_OPACITY = 0.92;
const NO_DATA_OPACITY = 0.2;
const LINE_PROPS_BY_STRENGTH = [
  {},
  { stroke: COLORS.card, strokeOpacity: 0.35, strokeWidth: 0.5 * PATH_UNITS_PER_PIXEL },
  { stroke: COLORS.card, strokeOpacity: 0.9, strokeWidth: 1.25 * PATH_UNITS_PER_PIXEL },
];

/** Draws the result of `renderArFrame`, in path units. */
export default function ArGround({ frame, layer, isRaised }) {
  const dataOpacity = isRaised ? RAISED_DATA_OPACITY : DATA_OPACITY;
  return (
    <>
      <G testID="ar-cells">
        {frame.fills.map((fill) => (
          <Path
            key={fill.key}
            d={fill.path}
            fill={getFillColor(layer, fill)}
            fillOpacity={fill.classIndex === NO_DATA_CLASS ? NO_DATA_OPACITY : dataOpacity}
            {...LINE_PROPS_BY_STRENGTH[fill.lineStrength]}
          />
        ))}
      </G>
      {frame.zoneEdgePath ? (
        <OutlinedPath
          unitsPerPixel={PATH_UNITS_PER_PIXEL}
          testID="ar-zone-edges"
          path={frame.zoneEdgePath}
          color={COLORS.text}
          width={1.5}
        />
      ) : null}
      <OutlinedPath
        unitsPerPixel={PATH_UNITS_PER_PIXEL}
        testID="ar-boundary"
        path={frame.boundaryPath}
        color={COLORS.lime}
        casingColor={SPATIAL_COLORS.panel}
        width={1.75}
      />
    </>
  );
}
