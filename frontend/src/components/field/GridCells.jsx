import {
  NO_DATA_CLASS,
  buildClassPaths,
  buildGridClipPath,
  buildGridLinePath,
  getGridPosition,
} from '@barazda/core';
import { memo, useId, useMemo } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

/** Below this cell width in pixels, lines would wash out the colours. */
const MIN_OUTLINED_CELL_PX = 7;

const ClassPaths = memo(function ClassPaths({ grid, layer, isOverlay }) {
  return buildClassPaths(grid, layer?.classIndexes)
    .filter(({ classIndex }) => !isOverlay || classIndex !== NO_DATA_CLASS)
    .map(({ classIndex, path }) => (
      <Path
        key={classIndex}
        testID={`grid-class-${classIndex}`}
        d={path}
        fill={layer?.scale.colors[classIndex] ?? COLORS.noData}
        shapeRendering="crispEdges"
      />
    ));
});

function GridLines({ grid, cellWidthPx, opacity }) {
  const path = useMemo(() => buildGridLinePath(grid), [grid]);
  return (
    <Path
      d={path}
      fill="none"
      stroke={COLORS.gridLine}
      strokeOpacity={0.4 * opacity}
      strokeWidth={0.75 / cellWidthPx}
    />
  );
}

/**
 * One path per colour class, in cell units, so that panning and zooming change one transform. With
 * `overlayOpacity` the cells lie on a picture, and those without data are clear.
 */
export default function GridCells({ grid, layer, viewport, overlayOpacity = null }) {
  const opacity = overlayOpacity ?? 1;
  const clipId = `field${useId().replace(/\W/g, '')}`;
  const clipPath = useMemo(() => buildGridClipPath(grid), [grid]);
  const [left, top] = viewport.project(grid.origin);
  const [right, bottom] = viewport.project(getGridPosition(grid, grid.rowCount, grid.columnCount));
  const cellWidthPx = (right - left) / grid.columnCount;
  const cellHeightPx = (bottom - top) / grid.rowCount;
  return (
    <G testID="grid-cells" transform={`matrix(${cellWidthPx} 0 0 ${cellHeightPx} ${left} ${top})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} fillOpacity={opacity}>
        <ClassPaths grid={grid} layer={layer} isOverlay={overlayOpacity !== null} />
        {cellWidthPx >= MIN_OUTLINED_CELL_PX ? (
          <GridLines grid={grid} cellWidthPx={cellWidthPx} opacity={opacity} />
        ) : null}
      </G>
    </G>
  );
}
