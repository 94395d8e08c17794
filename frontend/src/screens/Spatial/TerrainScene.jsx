import {
  buildTerrainPath,
  createOrbitView,
  findPinAt,
  findTerrainCellIndex,
  layoutPins,
  projectTerrainPosition,
  renderTerrainFrame,
} from '@barazda/core';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import MarkerPins from '../../components/field/MarkerPins';
import OpacityControl from '../../components/map/OpacityControl';
import PathUnitGroup from '../../components/spatial/PathUnitGroup';
import SurfaceShapes from '../../components/spatial/SurfaceShapes';
import TerrainGround from '../../components/spatial/TerrainGround';
import TerrainSurface from '../../components/spatial/TerrainSurface';
import { useOrbit } from '../../hooks/spatial/useOrbit';
import { useOrbitGesture } from '../../hooks/spatial/useOrbitGesture';
import CurrentPosition from './CurrentPosition';
import TerrainControls from './TerrainControls';

/** The part of the 3D view that is redrawn as the camera moves. */
export default function TerrainScene({
  field,
  layer,
  markers,
  selectedCellIndex,
  selectedMarkerIds,
  onSelectCell,
  onSelectMarkers,
  walkTarget,
  terrain,
  blockClasses,
  tiles,
  orthophotoTiles,
  overlayOpacity,
  viewport,
}) {
  const { t } = useTranslation();
  const surfaceRef = useRef(null);
  const { orbit, isGestureActive, controller } = useOrbit({ terrain, viewport });
  const view = useMemo(() => createOrbitView(terrain, orbit, viewport), [terrain, orbit, viewport]);
  const frame = useMemo(
    () => renderTerrainFrame({ terrain, blockClasses, view, isGestureActive }),
    [terrain, blockClasses, view, isGestureActive],
  );
  const mapViewport = {
    ...viewport,
    project: (position) => projectTerrainPosition(terrain, view, position),
    metersPerPixel: terrain.tree.grid.cellSizeM / Math.sqrt(view.cellAreaPx),
  };
  const pins = layoutPins(markers, mapViewport);

  function handleTap(pixel) {
    const pin = findPinAt(pins, pixel);
    const cellIndex = findTerrainCellIndex(terrain, view, pixel);
    if (pin) onSelectMarkers(pin.markerIds);
    else onSelectCell(cellIndex >= 0 ? cellIndex : null);
  }
  const gesture = useOrbitGesture({ surfaceRef, controller, onTap: handleTap });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          collapsable={false}
          accessible
          tabIndex={0}
          role="img"
          aria-label={t('spatial.terrain.scene')}
          style={StyleSheet.absoluteFill}
        >
          <Svg {...viewport} style={styles.drawing}>
            <TerrainGround
              terrain={terrain}
              view={view}
              boundary={field.boundary}
              tiles={tiles}
              orthophotoTiles={orthophotoTiles}
            />
            <PathUnitGroup>
              <TerrainSurface
                frame={frame}
                view={view}
                layer={layer}
                overlayOpacity={overlayOpacity}
              />
              <SurfaceShapes
                grid={terrain.tree.grid}
                markers={markers}
                selectedCellIndex={selectedCellIndex}
                buildPath={(polygon) => buildTerrainPath(terrain, view, polygon)}
              />
            </PathUnitGroup>
            <MarkerPins pins={pins} selectedMarkerIds={selectedMarkerIds} />
            <CurrentPosition viewport={mapViewport} walkTarget={walkTarget} />
          </Svg>
        </View>
      </GestureDetector>
      <TerrainControls controller={controller} headingDegrees={orbit.headingDegrees}>
        {overlayOpacity === null ? null : <OpacityControl />}
      </TerrainControls>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
