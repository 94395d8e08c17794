import { Platform } from 'react-native';
import { G, Line, Text } from 'react-native-svg';
import { CHART_COLORS } from '../../constants/chartColors';
import { FONT_SIZES } from '../../constants/theme';

export const LABEL_GAP = 6;

const TEXT_PROPS = {
  fill: CHART_COLORS.axisText,
  fontSize: FONT_SIZES.caption,
  // SVG text defaults to a serif font in browsers.
  fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, sans-serif' }),
};

export function estimateLabelWidth(label) {
  return label.length * FONT_SIZES.caption * 0.58;
}

/** Drops a label that would be clipped or would overlap the previous one. */
function selectVisibleTicks(ticks, scale, width) {
  let minimumX = 0;
  return ticks.filter(({ value, label }) => {
    const halfWidth = estimateLabelWidth(label) / 2;
    const isVisible = scale(value) - halfWidth >= minimumX && scale(value) + halfWidth <= width;
    if (isVisible) minimumX = scale(value) + halfWidth + LABEL_GAP;
    return isVisible;
  });
}

/** Each axis is `{ scale, ticks: [{ value, label }] }`. */
export default function ChartAxes({ xAxis, yAxis, secondaryYAxis, width }) {
  const [left, right] = xAxis.scale.range();
  const [bottom] = yAxis.scale.range();
  const renderYLabels = ({ scale, ticks }, x, textAnchor) =>
    ticks.map(({ value, label }) => (
      <Text key={value} x={x} y={scale(value) + 4} textAnchor={textAnchor} {...TEXT_PROPS}>
        {label}
      </Text>
    ));

  return (
    <G>
      {yAxis.ticks.map(({ value }) => (
        <Line
          key={value}
          x1={left}
          x2={right}
          y1={yAxis.scale(value)}
          y2={yAxis.scale(value)}
          stroke={CHART_COLORS.gridLine}
        />
      ))}
      {renderYLabels(yAxis, left - LABEL_GAP, 'end')}
      {secondaryYAxis ? renderYLabels(secondaryYAxis, right + LABEL_GAP, 'start') : null}
      {selectVisibleTicks(xAxis.ticks, xAxis.scale, width).map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={xAxis.scale(value)}
            x2={xAxis.scale(value)}
            y1={bottom}
            y2={bottom + 4}
            stroke={CHART_COLORS.axisText}
          />
          <Text x={xAxis.scale(value)} y={bottom + 18} textAnchor="middle" {...TEXT_PROPS}>
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}
