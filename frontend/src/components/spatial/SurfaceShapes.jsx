import { PATH_UNITS_PER_PIXEL, getCellOutline } from '@barazda/core';
import { COLORS } from '../../constants/theme';
import OutlinedPath from '../field/OutlinedPath';

/** Polygon markers and the selected cell. `buildPath(polygon)` projects one into path units. */
export default function SurfaceShapes({ grid, markers, selectedCellIndex, buildPath }) {
  const hasSelection =
    Number.isInteger(selectedCellIndex) &&
    selectedCellIndex >= 0 &&
    selectedCellIndex < grid.cellCount;
  return (
    <>
      {markers
        .filter(({ geometry }) => geometry.type === 'Polygon')
        .map(({ id, geometry }) => (
          <OutlinedPath
            unitsPerPixel={PATH_UNITS_PER_PIXEL}
            key={id}
            path={buildPath(geometry)}
            color={COLORS.marker}
          />
        ))}
      {hasSelection && (
        <OutlinedPath
          unitsPerPixel={PATH_UNITS_PER_PIXEL}
          testID="selected-cell"
          path={buildPath(getCellOutline(grid, selectedCellIndex))}
          color={COLORS.text}
        />
      )}
    </>
  );
}
