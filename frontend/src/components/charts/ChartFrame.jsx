import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import AppText from '../AppText';
import ChartAxes, { LABEL_GAP, estimateLabelWidth } from './ChartAxes';
import { createChartAxis } from './createChartAxis';

const MARGINS = { top: 8, right: 14, bottom: 24 };
const X_TICK_SPACING = 70;
const Y_TICK_COUNT = 4;
const MAX_TICK_FRACTION_DIGITS = 8;

function measureAxisWidth({ ticks }) {
  return Math.max(0, ...ticks.map(({ label }) => estimateLabelWidth(label))) + LABEL_GAP + 2;
}

/**
 * Linear axes and grid lines as wide as the parent. `children` is a function from
 * `{ xScale, yScale, secondaryYScale }` to SVG elements. `label` describes the chart to screen
 * readers, and `onPress([x, y], scales)` receives a position in pixels.
 */
export default function ChartFrame({
  label,
  height = 190,
  xDomain,
  yDomain,
  secondaryYDomain,
  xTicks,
  yTicks,
  formatXTick,
  formatYTick,
  xTitle,
  yTitle,
  secondaryYTitle,
  onPress,
  children,
}) {
  const [{ width }, onLayout] = useLayoutSize();
  const { formatNumber } = useFormatters();
  const formatNumberTick = (value) => formatNumber(value, MAX_TICK_FRACTION_DIGITS);
  const createAxis = (domain, tickCount, tickValues, formatTick = formatNumberTick) =>
    createChartAxis({ domain, tickCount, tickValues, formatTick });

  const xAxis = createAxis(
    xDomain,
    Math.max(2, Math.floor(width / X_TICK_SPACING)),
    xTicks,
    formatXTick,
  );
  const yAxis = createAxis(yDomain, Y_TICK_COUNT, yTicks, formatYTick);
  const secondaryYAxis = secondaryYDomain && createAxis(secondaryYDomain, Y_TICK_COUNT);
  const rightMargin = secondaryYAxis ? measureAxisWidth(secondaryYAxis) : MARGINS.right;
  const yRange = [height - MARGINS.bottom, MARGINS.top];
  const scales = {
    xScale: xAxis.scale.range([measureAxisWidth(yAxis), width - rightMargin]),
    yScale: yAxis.scale.range(yRange),
    secondaryYScale: secondaryYAxis?.scale.range(yRange),
  };

  return (
    <View style={styles.container}>
      {yTitle || secondaryYTitle ? (
        <View style={styles.yTitles}>
          <AppText variant="caption" style={styles.yTitle}>
            {yTitle}
          </AppText>
          <AppText variant="caption">{secondaryYTitle}</AppText>
        </View>
      ) : null}
      <View accessible role="img" aria-label={label} style={{ height }} onLayout={onLayout}>
        {width > 0 ? (
          <Svg width={width} height={height} style={styles.plot}>
            <ChartAxes xAxis={xAxis} yAxis={yAxis} secondaryYAxis={secondaryYAxis} width={width} />
            {children(scales)}
          </Svg>
        ) : null}
        {onPress ? (
          // Pressable reports no location on web.
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onPress([nativeEvent.locationX, nativeEvent.locationY], scales)
            }
          />
        ) : null}
      </View>
      {xTitle ? (
        <AppText variant="caption" style={styles.xTitle}>
          {xTitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tiny },
  yTitles: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.small },
  yTitle: { flexShrink: 1 },
  plot: { position: 'absolute' },
  xTitle: { textAlign: 'center' },
});
