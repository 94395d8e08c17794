import { sort } from 'd3-array';
import { listLayerMetrics, listPeriodChoices, resolveLayer } from '../layers/index.js';
import { containsDay } from '../time/index.js';

export const MAPPED_SOURCES = ['maps', 'machine', 'sensor'];

/**
 * The metrics that can vary over the field: imported ones, derived ones, then telemetry. An estimate
 * replaces its samples. A private metric is left out, since members can read zones made from it.
 */
export function listMappedMetrics(context) {
  const metrics = MAPPED_SOURCES.flatMap((source) => listLayerMetrics(context, source));
  const hasEstimate = ({ id }) =>
    metrics.some(({ isDefault, measuredMetric }) => isDefault && measuredMetric?.id === id);
  const catalogIds = (context.catalog ?? []).map(({ id }) => id);
  const getCatalogIndex = (metric) => catalogIds.indexOf((metric.measuredMetric ?? metric).id);
  return sort(
    metrics.filter(
      (metric) => metric.hasPositions !== false && !metric.isPrivate && !hasEstimate(metric),
    ),
    ({ isTelemetry }) => Boolean(isTelemetry),
    (metric) => getCatalogIndex(metric) < 0,
    getCatalogIndex,
  );
}

/** The choice of `selection` if it is mapped, or else of its estimate or of any mapped metric. */
export function resolveZoneInput(context, selection) {
  const choice = resolveLayer(context, selection);
  const metrics = listMappedMetrics(context);
  const metricId = choice?.metric.id ?? null;
  if (metrics.some(({ id }) => id === metricId)) return choice;
  const metric =
    metrics.find(({ measuredMetric }) => measuredMetric?.id === metricId) ?? metrics[0];
  return metric
    ? resolveLayer(context, {
        source: metric.source,
        metricKey: metric.key,
        dayKey: selection.dayKey,
      })
    : null;
}

/** The selection to add to `choices`: another measured metric, another period, or undefined. */
export function suggestZoneInput(context, choices) {
  const { metric, selection } = choices.at(-1);
  const isUnusedPeriod = ({ period }) =>
    !choices.some((choice) => containsDay(choice.period, period.lastDayKey));
  const otherPeriod = listPeriodChoices(metric).find(isUnusedPeriod);
  const metrics = listMappedMetrics(context).filter(({ id }) =>
    choices.every((choice) => choice.metric.id !== id),
  );
  const measuredMetric = metrics.find(({ isUndated, isTelemetry }) => !isUndated && !isTelemetry);
  if (otherPeriod && !measuredMetric) return { ...selection, ...otherPeriod.selection };
  const otherMetric = measuredMetric ?? metrics[0];
  return otherMetric && { source: otherMetric.source, metricKey: otherMetric.key };
}

/** The choice of a saved input, or null if its data is gone and `resolveLayer` would substitute. */
export function resolveSavedInput(context, { selection }) {
  const choice = resolveLayer(context, selection);
  if (!choice || choice.metric.key !== selection.metricKey) return null;
  return choice.metric.isUndated || choice.selection.dayKey === selection.dayKey ? choice : null;
}
