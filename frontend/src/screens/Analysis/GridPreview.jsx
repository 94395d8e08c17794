import {
  buildGeometryPath,
  computeBounds,
  createMapViewport,
  findFieldCellIndex,
  fitMapCamera,
  getCellOutline,
} from '@barazda/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import GridCells from '../../components/field/GridCells';
import OutlinedPath from '../../components/field/OutlinedPath';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const MIN_HEIGHT = 130;
const MAX_HEIGHT = 290;

/** The whole grid without pan or zoom, so that it does not capture the page's scrolling. */
export default function GridPreview({
  field,
  grid,
  layer,
  label,
  paddingPx = SPACING.small,
  selectedCellIndex = null,
  onSelectCell,
  renderOverlay,
}) {
  const [{ width }, onLayout] = useLayoutSize();
  const fittedHeight = (width * grid.rowCount) / grid.columnCount;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, fittedHeight));
  const size = { width, height };
  const viewport =
    width > 0 &&
    createMapViewport(fitMapCamera(computeBounds(field.boundary), size, paddingPx), size);

  const selectCell = ({ nativeEvent }) => {
    const position = viewport.unproject([nativeEvent.locationX, nativeEvent.locationY]);
    const cellIndex = findFieldCellIndex(grid, ...position);
    onSelectCell(cellIndex >= 0 ? cellIndex : null);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height }]}
      onLayout={onLayout}
    >
      {viewport ? (
        <Svg {...size} style={styles.drawing}>
          <GridCells grid={grid} layer={layer} viewport={viewport} />
          <Path
            d={buildGeometryPath(field.boundary, viewport.project)}
            fill="none"
            stroke={COLORS.header}
          />
          {selectedCellIndex === null ? null : (
            <OutlinedPath
              testID="selected-cell"
              path={buildGeometryPath(getCellOutline(grid, selectedCellIndex), viewport.project)}
              color={COLORS.marker}
              width={2.5}
            />
          )}
          {renderOverlay?.(viewport)}
        </Svg>
      ) : null}
      {viewport && onSelectCell ? (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectCell}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.input, backgroundColor: COLORS.page },
  drawing: { position: 'absolute' },
});
