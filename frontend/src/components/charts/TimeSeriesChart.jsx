import { DAY_MS, getDayKey } from '@barazda/core';
import { extent, max } from 'd3-array';
import { line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { CHART_COLORS } from '../../constants/chartColors';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import ChartFrame from './ChartFrame';
import ChartLegend from './ChartLegend';
import { computeTimeDomain, computeTimeTicks, splitAtGaps } from './timeSeries';

const TIME_TICK_COUNT = 4;
const MAX_POINTS_WITH_DOTS = 16;

function LineSeries({ points, color = CHART_COLORS.line, isDashed, maxGapMs, xScale, yScale }) {
  const segments = splitAtGaps(points, maxGapMs);
  const buildPath = line(
    (point) => xScale(point.timeMs),
    (point) => yScale(point.value),
  );
  const hasAllDots = !isDashed && points.length <= MAX_POINTS_WITH_DOTS;
  const dots = segments.filter((segment) => hasAllDots || segment.length === 1).flat();
  return (
    <G>
      <Path
        d={segments.map(buildPath).join('')}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 2 : 2.5}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '6 4' : undefined}
      />
      {dots.map(({ timeMs, value }, index) => (
        <Circle key={index} cx={xScale(timeMs)} cy={yScale(value)} r={3.5} fill={color} />
      ))}
    </G>
  );
}

function BarSeries({ points, color = CHART_COLORS.bar, xScale, yScale }) {
  return points
    .filter(({ value }) => value > 0)
    .map(({ startMs, endMs, value }) => (
      <Rect
        key={startMs}
        x={xScale(startMs)}
        y={yScale(value)}
        width={Math.max(1, xScale(endMs) - xScale(startMs) - 1)}
        height={yScale(0) - yScale(value)}
        rx={1.5}
        fill={color}
      />
    ));
}

function TimeMark({ x, yRange: [bottom, top], color }) {
  return (
    <G>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={color} strokeDasharray="3 3" />
      <Circle cx={x} cy={top} r={4} fill={color} />
    </G>
  );
}

/**
 * @param {object[]} props.lines `{ label, color?, isDashed?, points: [{ timeMs, value }] }` in
 *   `unit`, ascending by time; a null or NaN value, or a step over `maxGapMs`, breaks the line
 * @param {object} [props.bars] `{ label, unit, color?, minAxisValue?, points: [{ startMs, endMs,
 *   value }] }` on a second axis, which reaches at least `minAxisValue`
 * @param {object} [props.marks] `{ label, color?, timesMs }`, drawn as vertical lines
 * @param {number[]} [props.timeDomain] defaults to the extent of lines and bars
 */
export default function TimeSeriesChart({
  lines,
  unit,
  bars,
  marks,
  timeZone,
  timeDomain,
  maxGapMs,
  ...frameProps
}) {
  const { formatDay, formatShortDay, formatTime } = useFormatters();
  const linePoints = lines.flatMap(({ points }) => points);
  const barTimesMs = bars?.points.flatMap(({ startMs, endMs }) => [startMs, endMs]) ?? [];
  const xDomain =
    timeDomain ?? computeTimeDomain([...linePoints.map(({ timeMs }) => timeMs), ...barTimesMs]);
  const [startMs, endMs] = xDomain;
  const markColor = marks?.color ?? CHART_COLORS.markedTime;
  const markedTimesMs = [...new Set(marks?.timesMs)].filter(
    (timeMs) => timeMs >= startMs && timeMs <= endMs,
  );

  function formatTimeTick(timeMs) {
    const time = formatTime(timeMs, timeZone);
    if (time !== '00:00') return time;
    const dayKey = getDayKey(timeMs, timeZone);
    return endMs - startMs > 365 * DAY_MS ? formatDay(dayKey) : formatShortDay(dayKey);
  }

  const legendItems = [
    ...lines.map(({ label, color = CHART_COLORS.line, isDashed }) => ({
      label,
      color,
      shape: isDashed ? 'dashed' : 'line',
    })),
    bars && { label: bars.label, color: bars.color ?? CHART_COLORS.bar, shape: 'square' },
    markedTimesMs.length > 0 && { label: marks.label, color: markColor, shape: 'dot' },
  ].filter(Boolean);

  return (
    <View style={styles.container}>
      <ChartFrame
        xDomain={xDomain}
        xTicks={computeTimeTicks(xDomain, timeZone, TIME_TICK_COUNT)}
        formatXTick={formatTimeTick}
        yDomain={extent(linePoints, ({ value }) => value)}
        yTitle={unit}
        secondaryYDomain={
          bars && [0, max([bars.minAxisValue, ...bars.points.map(({ value }) => value)]) || 1]
        }
        secondaryYTitle={bars?.unit}
        {...frameProps}
      >
        {({ xScale, yScale, secondaryYScale }) => (
          <G>
            {bars ? <BarSeries {...bars} xScale={xScale} yScale={secondaryYScale} /> : null}
            {markedTimesMs.map((timeMs) => (
              <TimeMark key={timeMs} x={xScale(timeMs)} yRange={yScale.range()} color={markColor} />
            ))}
            {lines.map((series) => (
              <LineSeries
                key={series.label}
                {...series}
                maxGapMs={maxGapMs}
                xScale={xScale}
                yScale={yScale}
              />
            ))}
          </G>
        )}
      </ChartFrame>
      <ChartLegend items={legendItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
});
