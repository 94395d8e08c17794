import {
  buildGeometryPath,
  computeBounds,
  createMapViewport,
  fitMapCamera,
  mergeBounds,
} from '@barazda/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII } from '../../constants/theme';
import GridCells from '../field/GridCells';

const PADDING_PX = 8;

// A separate SVG, so that a turn of the head redraws only the cone.
const FieldPicture = memo(function FieldPicture({ boundary, grid, layer, viewport }) {
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <GridCells grid={grid} layer={layer} viewport={viewport} />
      <Path
        d={buildGeometryPath(boundary, viewport.project)}
        fill="none"
        stroke={COLORS.lime}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The field, north up, with the user and the camera's field of view, given as tan(half its angle). */
export default function OverviewMap({
  boundary,
  grid,
  layer,
  position,
  headingDegrees,
  halfViewTangent,
  size,
  label,
}) {
  const [west, south, east, north] = useMemo(
    () => mergeBounds([computeBounds(boundary), [...position, ...position]]),
    [boundary, position],
  );
  const viewport = useMemo(() => {
    const square = { width: size, height: size };
    return createMapViewport(fitMapCamera([west, south, east, north], square, PADDING_PX), square);
  }, [west, south, east, north, size]);

  const [x, y] = viewport.project(position);
  const radius = size * 0.45;
  const coneY = radius / Math.hypot(1, halfViewTangent);
  const coneX = coneY * halfViewTangent;
  const conePath = `M0 0L${-coneX} ${-coneY}A${radius} ${radius} 0 0 1 ${coneX} ${-coneY}z`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.map, { width: size, height: size }]}
    >
      <FieldPicture boundary={boundary} grid={grid} layer={layer} viewport={viewport} />
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${x} ${y}) rotate(${headingDegrees})`} stroke={COLORS.card}>
          <Path d={conePath} fill={COLORS.card} fillOpacity={0.4} strokeLinejoin="round" />
          <Circle r={4} fill={SPATIAL_COLORS.position} strokeWidth={1.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: RADII.button, backgroundColor: SPATIAL_COLORS.panel },
});
