import {
  buildGeometryPath,
  computeBounds,
  findFieldCellIndex,
  findPinAt,
  getCellOutline,
  layoutPins,
} from '@barazda/core';
import { useMemo } from 'react';
import { MAP_OVERSCAN_PX } from '../../constants/map';
import { COLORS } from '../../constants/theme';
import { useLayerOpacity } from '../../hooks/map/useLayerOpacity';
import { useOrthophoto } from '../../hooks/map/useOrthophoto';
import { useServices } from '../../hooks/useServices';
import OpacityControl from '../map/OpacityControl';
import GridCells from './GridCells';
import LayerOverlay from './LayerOverlay';
import MarkerPins from './MarkerPins';
import OutlinedPath from './OutlinedPath';

/**
 * A field's grid on the map. `onSelectCell` gets null for a tap outside the grid. If given,
 * `onSelectMarkers` gets the marker ids of a tapped pin instead.
 */
export default function GridMap({
  field,
  grid,
  layer,
  markers = [],
  selectedCellIndex = null,
  selectedMarkerIds,
  onSelectCell,
  onSelectMarkers,
  renderOverlay,
  ...mapProps
}) {
  const { MapView } = useServices();
  const orthophoto = useOrthophoto(field.id);
  const [opacity] = useLayerOpacity();
  const bounds = useMemo(() => computeBounds(field.boundary), [field.boundary]);
  const hasSelection =
    selectedCellIndex !== null && selectedCellIndex >= 0 && selectedCellIndex < grid.cellCount;

  // A layer's points replace the markers that they were sampled at.
  const pinMarkers = markers.filter(({ name }) => !layer?.overlay?.markerNames?.includes(name));
  const listPins = (viewport) => layoutPins(pinMarkers, viewport, MAP_OVERSCAN_PX);

  const handlePress = (position, { viewport, ...pixel }) => {
    const pin = onSelectMarkers && findPinAt(listPins(viewport), pixel);
    const cellIndex = findFieldCellIndex(grid, ...position);
    if (pin) onSelectMarkers(pin.markerIds);
    else onSelectCell?.(cellIndex >= 0 ? cellIndex : null);
  };

  const renderField = (viewport) => (
    <>
      <GridCells
        grid={grid}
        layer={layer}
        viewport={viewport}
        overlayOpacity={orthophoto && opacity}
      />
      <OutlinedPath
        path={buildGeometryPath(field.boundary, viewport.project)}
        color={COLORS.card}
        casingColor={COLORS.header}
        width={1.5}
      />
      {hasSelection ? (
        <OutlinedPath
          testID="selected-cell"
          path={buildGeometryPath(getCellOutline(grid, selectedCellIndex), viewport.project)}
          color={COLORS.text}
        />
      ) : null}
      {markers
        .filter(({ geometry }) => geometry.type === 'Polygon')
        .map(({ id, geometry }) => (
          <OutlinedPath
            key={id}
            path={buildGeometryPath(geometry, viewport.project)}
            color={COLORS.marker}
          />
        ))}
      {layer?.overlay ? <LayerOverlay overlay={layer.overlay} viewport={viewport} /> : null}
      <MarkerPins pins={listPins(viewport)} selectedMarkerIds={selectedMarkerIds} />
      {renderOverlay?.(viewport)}
    </>
  );

  return (
    <MapView
      initialBounds={bounds}
      orthophoto={orthophoto}
      controls={orthophoto && <OpacityControl />}
      onPress={handlePress}
      renderOverlay={renderField}
      {...mapProps}
    />
  );
}
