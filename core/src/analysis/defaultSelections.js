import { listMetricPeriods } from '../readings/index.js';

/** A machine that logs for longer, such as an irrigator, is not doing one operation. */
const MAX_OPERATION_DAY_COUNT = 31;

/** A metric's latest data: a machine's whole operation, or else the last day. */
export function createMetricSelection(metric) {
  const [{ firstDayKey }] = listMetricPeriods(metric);
  const dayCount = metric.dayKeys.length - metric.dayKeys.indexOf(firstDayKey);
  return {
    source: metric.source,
    metricKey: metric.key,
    statistic: metric.role === 'rainfall' ? 'total' : 'mean',
    dayKey: metric.dayKeys.at(-1),
    isWholePeriod: metric.source === 'machine' && dayCount <= MAX_OPERATION_DAY_COUNT,
  };
}

/** What to compare `selection` with: another metric that has positions, or else an earlier day. */
export function suggestComparison(catalog, selection) {
  const isSelected = ({ source, key }) =>
    source === selection.source && key === selection.metricKey;
  const otherMetric = catalog.find((metric) => metric.hasPositions && !isSelected(metric));
  if (otherMetric) return createMetricSelection(otherMetric);
  const dayKeys = catalog.find(isSelected)?.dayKeys ?? [];
  const dayKey = dayKeys.at(dayKeys.indexOf(selection.dayKey) - 1);
  return { ...selection, dayKey, isWholePeriod: false };
}
