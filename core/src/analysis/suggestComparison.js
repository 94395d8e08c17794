import { LAYER_SOURCES, listLayerMetrics, listPeriodChoices } from '../layers/index.js';

const selectMetric = ({ source, key }) => ({ source, metricKey: key });

/**
 * The selection to compare a layer choice with: another agronomic metric that has positions, or
 * else a period of the same metric that does not overlap it, or else any other metric.
 */
export function suggestComparison(context, { metric, period, selection }) {
  const isOther = ({ id }) => id !== metric.id;
  const mappedMetric = context.catalog.find(
    (other) => isOther(other) && other.hasPositions && !other.isTelemetry,
  );
  if (mappedMetric) return selectMetric(mappedMetric);
  const choices = listPeriodChoices(metric);
  const otherChoice =
    choices.find((choice) => choice.period.lastDayKey < period.firstDayKey) ??
    choices.find((choice) => choice.period.firstDayKey > period.lastDayKey);
  if (otherChoice) return { ...selection, ...otherChoice.selection };
  const metrics = LAYER_SOURCES.flatMap((source) => listLayerMetrics(context, source));
  return selectMetric(metrics.find(isOther) ?? metric);
}
