import {
  buildGroundPath,
  computeHeadingDegrees,
  computeWalkGuidance,
  createArTerrain,
  createPolygon,
  findBoundaryCorners,
  findFieldCellIndex,
  findLabelAt,
  layoutArLabels,
  PATH_UNITS_PER_PIXEL,
  projectGroundPoint,
  renderArFrame,
  unprojectGroundPoint,
} from '@barazda/core';
import { pairs } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import OutlinedPath from '../../components/field/OutlinedPath';
import ArGround from '../../components/spatial/ArGround';
import ArLabels from '../../components/spatial/ArLabels';
import CornerFlag from '../../components/spatial/CornerFlag';
import DestinationRing from '../../components/spatial/DestinationRing';
import DirectionArrow from '../../components/spatial/DirectionArrow';
import PathUnitGroup from '../../components/spatial/PathUnitGroup';
import SurfaceShapes from '../../components/spatial/SurfaceShapes';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';
import { useElevation } from '../../hooks/layers/useElevation';
import { useLocation } from '../../hooks/location/useLocation';
import { useArGesture } from '../../hooks/spatial/useArGesture';
import { useArPins, useValueLabels } from '../../hooks/spatial/useArLabels';
import { useFieldBlocks } from '../../hooks/spatial/useFieldBlocks';
import { usePose } from '../../hooks/spatial/usePoseTracker';
import { getControlBoxes, getWalkArrowBox } from './arLayout';
import FieldPointer from './FieldPointer';

/** A sampling plan has up to 200 points, and each leg is laid on the terrain in every frame. */
const MAX_ROUTE_LEG_COUNT = 10;

/** Everything that moves with the sensors: it is drawn for every frame. */
export default function ArOverlay({
  field,
  grid,
  layer,
  markers,
  selectedCellIndex,
  onSelectCell,
  onSelectMarkers,
  walkTarget,
  tracker,
  viewport,
  focalLengthPx,
  freeArea,
}) {
  const { t } = useTranslation();
  const { position, rotation, heightM, raisedHeightM, fix } = usePose(tracker);
  const { tree, blockClasses } = useFieldBlocks({ field, grid, layer });
  const elevation = useElevation(field);
  // The height error between two probes would tilt the whole field.
  const heightsM = elevation.isContinuous ? elevation.heightsM : null;
  const terrain = useMemo(() => createArTerrain(tree, heightsM), [tree, heightsM]);
  const corners = useMemo(() => findBoundaryCorners(field.boundary), [field.boundary]);
  const isFixCurrent = useLocation().fix !== null;
  const pins = useArPins({ grid, layer, markers, walkTarget, fix, isFixCurrent });
  const getValueLabel = useValueLabels(layer);

  const camera = {
    cameraPosition: position,
    cameraHeightM: heightM,
    rotation,
    viewport,
    focalLengthPx,
    terrain,
  };
  const zoneIndexes = layer?.scaleType === 'categorical' ? layer.classIndexes : null;
  const frame = renderArFrame({ tree, blockClasses, camera, zoneIndexes });
  const headingDegrees = computeHeadingDegrees(rotation);
  const guidance = walkTarget && isFixCurrent ? computeWalkGuidance(fix, walkTarget) : null;
  const destination = guidance && !guidance.hasArrived ? guidance.destination : null;
  const destinationPixel = destination && projectGroundPoint({ point: destination, ...camera });
  const arrowBox = destination && getWalkArrowBox(freeArea);
  const { pinLabels, valueLabels } = layoutArLabels({
    grid,
    camera,
    pins,
    nearCells: frame.nearCells,
    getValueLabel,
    reservedBoxes: getControlBoxes(viewport, freeArea).concat(arrowBox ?? []),
  });

  const routePositions = (walkTarget ? [walkTarget, ...walkTarget.laterStops] : [])
    .slice(0, MAX_ROUTE_LEG_COUNT + 1)
    .map((stop) => stop.position);

  // Each leg is a ring without area, so that clipping adds no edge between two legs.
  const buildLinePath = (positions) =>
    pairs(positions, (from, to) =>
      buildGroundPath(grid, frame.view, createPolygon([[from, to, to]])),
    ).join('');

  // Near the horizon a label covers several cells, and a tap on it means the labelled one.
  function handleTap(pixel) {
    const pin = findLabelAt(pinLabels, pixel);
    const point = pin?.position ?? unprojectGroundPoint(pixel, camera);
    const cellIndex =
      findLabelAt(valueLabels, pixel)?.cellIndex ??
      (point ? findFieldCellIndex(grid, ...point) : -1);
    if (pin?.markerId) onSelectMarkers([pin.markerId]);
    else onSelectCell(cellIndex >= 0 ? cellIndex : null);
  }
  const gesture = useArGesture({ tracker, viewport, focalLengthPx, onTap: handleTap });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={t('spatial.ar.scene')}
          style={StyleSheet.absoluteFill}
        >
          <Svg {...viewport} style={styles.drawing}>
            <PathUnitGroup>
              <ArGround frame={frame} layer={layer} isRaised={raisedHeightM !== null} />
              <SurfaceShapes
                grid={grid}
                markers={markers}
                selectedCellIndex={selectedCellIndex}
                buildPath={(polygon) => buildGroundPath(grid, frame.view, polygon)}
              />
              <OutlinedPath
                testID="ar-route"
                unitsPerPixel={PATH_UNITS_PER_PIXEL}
                path={buildLinePath(routePositions)}
                color={COLORS.header}
                width={2.5}
              />
              {destination && (
                <OutlinedPath
                  unitsPerPixel={PATH_UNITS_PER_PIXEL}
                  path={buildLinePath([position, destination])}
                  color={SPATIAL_COLORS.position}
                />
              )}
            </PathUnitGroup>
            {destinationPixel && <DestinationRing {...destinationPixel} />}
            {corners.map((point, index) => {
              const pixel = projectGroundPoint({ point, ...camera });
              return pixel && <CornerFlag key={index} {...pixel} />;
            })}
            <ArLabels pinLabels={pinLabels} valueLabels={valueLabels} />
            {arrowBox && (
              <G
                testID="ar-walk-arrow"
                transform={`translate(${arrowBox.x} ${arrowBox.y}) scale(2.9 2)`}
              >
                <DirectionArrow
                  angleDegrees={guidance.bearingDegrees - headingDegrees}
                  fill={SPATIAL_COLORS.position}
                  stroke={COLORS.card}
                  strokeWidth={1.1}
                />
              </G>
            )}
          </Svg>
        </View>
      </GestureDetector>
      {frame.fills.length === 0 && !destination && (
        <FieldPointer boundary={field.boundary} camera={camera} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
