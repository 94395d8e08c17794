import { NO_DATA_CLASS, PATH_UNITS_PER_PIXEL, SOIL_CLASS } from '@barazda/core';
import { Fragment } from 'react';
import { G, Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { getFillColor } from './getFillColor';

const MIN_OUTLINED_CELL_AREA_PX = 40;
const CELL_LINE_SHADE = -3;
const HILLSHADE_OPACITY_PER_SHADE = 0.12;
// Without a stroke, anti-aliasing would show the ground through the seams between paths.
const SEAM_WIDTH = 0.7 * PATH_UNITS_PER_PIXEL;
const BOUNDARY_WIDTH = 1.75 * PATH_UNITS_PER_PIXEL;

/**
 * Draws the result of `renderTerrainFrame`, in path units. With `overlayOpacity` the surface lies
 * on a picture, and cells without data show only their shading.
 */
export default function TerrainSurface({ frame, view, layer, overlayOpacity }) {
  const hasCellLines = frame.blockSize === 1 && view.cellAreaPx >= MIN_OUTLINED_CELL_AREA_PX;

  function renderFill(fill) {
    if (overlayOpacity !== null && fill.classIndex === NO_DATA_CLASS) {
      return (
        <Path
          key={fill.key}
          d={fill.path}
          fill={fill.shade > 0 ? COLORS.card : COLORS.text}
          fillOpacity={Math.abs(fill.shade) * HILLSHADE_OPACITY_PER_SHADE}
        />
      );
    }
    const color = getFillColor(layer, fill);
    const isSoil = fill.classIndex === SOIL_CLASS;
    const stroke =
      hasCellLines && !isSoil
        ? getFillColor(layer, { ...fill, shade: fill.shade + CELL_LINE_SHADE })
        : color;
    return (
      <Path
        key={fill.key}
        testID={isSoil ? undefined : 'terrain-cells'}
        d={fill.path}
        fill={color}
        stroke={stroke}
        strokeWidth={SEAM_WIDTH}
      />
    );
  }

  const bands = frame.bands.map(({ fills, boundaryPath }, bandIndex) => (
    <Fragment key={bandIndex}>
      {fills.map(renderFill)}
      {boundaryPath ? (
        <Path
          testID="terrain-boundary"
          d={boundaryPath}
          fill="none"
          stroke={COLORS.card}
          strokeWidth={BOUNDARY_WIDTH}
        />
      ) : null}
    </Fragment>
  ));
  return <G opacity={overlayOpacity ?? 1}>{bands}</G>;
}
