/** A metric's latest data: a machine's whole operation, or a sensor's last day. */
export function createMetricSelection(metric) {
  return {
    source: metric.source,
    metricKey: metric.key,
    statistic: metric.role === 'rainfall' ? 'total' : 'mean',
    dayKey: metric.dayKeys.at(-1),
    isWholePeriod: metric.source === 'machine',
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
