import { extent, least } from 'd3-array';
import { Circle, G, Path } from 'react-native-svg';
import ChartFrame from '../../components/charts/ChartFrame';
import { COLORS } from '../../constants/theme';

const MAX_CELL_COUNT_WITH_LARGE_DOTS = 600;

/** One dot per cell of `cellIndexes`. Other props go to ChartFrame. */
export default function ScatterChart({
  xValues,
  yValues,
  cellIndexes,
  selectedCellIndex,
  onSelectCell,
  ...frameProps
}) {
  const dotSizePx = cellIndexes.length > MAX_CELL_COUNT_WITH_LARGE_DOTS ? 3 : 6;

  // One path of round-capped strokes, with coinciding dots drawn once.
  const buildDotPath = ({ xScale, yScale }) => {
    const commands = cellIndexes.map(
      (cellIndex) =>
        `M${Math.round(xScale(xValues[cellIndex]))} ${Math.round(yScale(yValues[cellIndex]))}h.1`,
    );
    return [...new Set(commands)].join('');
  };
  const selectNearestCell = ([x, y], { xScale, yScale }) =>
    onSelectCell(
      least(cellIndexes, (cellIndex) =>
        Math.hypot(xScale(xValues[cellIndex]) - x, yScale(yValues[cellIndex]) - y),
      ),
    );

  return (
    <ChartFrame
      height={230}
      xDomain={extent(cellIndexes, (cellIndex) => xValues[cellIndex])}
      yDomain={extent(cellIndexes, (cellIndex) => yValues[cellIndex])}
      onPress={selectNearestCell}
      {...frameProps}
    >
      {(scales) => (
        <G>
          <Path
            d={buildDotPath(scales)}
            fill="none"
            stroke={COLORS.primary}
            strokeOpacity={0.65}
            strokeWidth={dotSizePx}
            strokeLinecap="round"
          />
          {cellIndexes.includes(selectedCellIndex) ? (
            <Circle
              cx={scales.xScale(xValues[selectedCellIndex])}
              cy={scales.yScale(yValues[selectedCellIndex])}
              r={6}
              fill={COLORS.marker}
              stroke={COLORS.card}
              strokeWidth={2}
            />
          ) : null}
        </G>
      )}
    </ChartFrame>
  );
}
