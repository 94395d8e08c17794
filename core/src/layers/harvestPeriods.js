/** The periods of the harvests that a monitor logged, oldest first. */
export function listHarvestPeriods(metrics) {
  const yieldMetric = metrics.find(({ source, key }) => source === 'machine' && key === 'yield');
  return yieldMetric?.periods.filter(({ isCleaned }) => isCleaned) ?? [];
}

/** The selection of a logged harvest's cleaned yield layer. */
export const getHarvestSelection = ({ id, lastDayKey }) => ({
  source: 'machine',
  metricKey: 'yield',
  dayKey: lastDayKey,
  span: 'whole',
  periodId: id,
});
