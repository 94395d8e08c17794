import { buildGeometryPath, computeBounds, findCellIndex, getCell } from '@barazda/core';
import { useMemo } from 'react';
import { COLORS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import GridCells from './GridCells';
import MarkerOverlay from './MarkerOverlay';
import OutlinedPath from './OutlinedPath';

/** A field's grid on the map. `onSelectCell` gets null for a tap outside the grid. */
export default function GridMap({
  field,
  grid,
  layer,
  markers = [],
  selectedCellIndex = null,
  onSelectCell,
  renderOverlay,
  ...mapProps
}) {
  const { MapView } = useServices();
  const bounds = useMemo(() => computeBounds(field.boundary), [field.boundary]);
  const hasSelection =
    selectedCellIndex !== null && selectedCellIndex >= 0 && selectedCellIndex < grid.cellCount;

  const selectCellAt = (position) => {
    const cellIndex = findCellIndex(grid, ...position);
    onSelectCell?.(cellIndex >= 0 ? cellIndex : null);
  };

  const renderField = (viewport) => (
    <>
      <GridCells grid={grid} layer={layer} viewport={viewport} />
      <OutlinedPath
        path={buildGeometryPath(field.boundary, viewport.project)}
        color={COLORS.card}
        casingColor={COLORS.header}
        width={1.5}
      />
      {hasSelection ? (
        <OutlinedPath
          testID="selected-cell"
          path={buildGeometryPath(getCell(grid, selectedCellIndex).polygon, viewport.project)}
          color={COLORS.text}
        />
      ) : null}
      <MarkerOverlay markers={markers} viewport={viewport} />
      {renderOverlay?.(viewport)}
    </>
  );

  return (
    <MapView
      initialBounds={bounds}
      onPress={selectCellAt}
      renderOverlay={renderField}
      {...mapProps}
    />
  );
}
