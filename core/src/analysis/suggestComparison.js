import {
  LAYER_SOURCES,
  listLayerMetrics,
  listPeriodChoices,
  resolveLayer,
} from '../layers/index.js';
import { listMappedMetrics } from '../zones/zoneInputs.js';

const selectMetric = ({ source, key }) => ({ source, metricKey: key });

/** The periods of the same metric that do not overlap the choice: earlier ones, then later ones. */
function listOtherPeriods({ metric, period, selection }) {
  const choices = listPeriodChoices(metric);
  return [
    ...choices.filter((choice) => choice.period.lastDayKey < period.firstDayKey),
    ...choices.filter((choice) => choice.period.firstDayKey > period.lastDayKey),
  ].map((choice) => ({ ...selection, ...choice.selection }));
}

/**
 * The selection to compare `choice` with, which is never the same layer, or undefined. That is
 * `requestedSelection`, or else another period or statistic of it. Without a request it is another
 * mapped agronomic metric, or else another period, or else any other metric.
 */
export function suggestComparison(context, choice, requestedSelection) {
  const { metric, selection } = choice;
  const selectOthers = (metrics) => metrics.filter(({ id }) => id !== metric.id).map(selectMetric);
  const otherPeriods = listOtherPeriods(choice);
  const otherStatistics = metric.statistics.map(({ value }) => ({
    ...selection,
    statistic: value,
  }));
  // An estimate or a zone map made from the layer would only repeat it.
  const isIndependent = (other) =>
    !other.isTelemetry && !other.isUndated && other.measuredMetric?.id !== metric.id;
  const isOtherLayer = (candidate) =>
    JSON.stringify(resolveLayer(context, candidate)?.selection) !== JSON.stringify(selection);
  return [
    ...(requestedSelection?.source
      ? [requestedSelection, ...otherPeriods, ...otherStatistics]
      : []),
    ...selectOthers(listMappedMetrics(context).filter(isIndependent)),
    ...otherPeriods,
    ...selectOthers(LAYER_SOURCES.flatMap((source) => listLayerMetrics(context, source))),
  ].find(isOtherLayer);
}
