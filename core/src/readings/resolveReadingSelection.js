import { bisectRight } from 'd3-array';
import { addDaysToKey, getDayRange } from '../time/index.js';

export const READING_STATISTICS = ['mean', 'total', 'minimum', 'maximum'];

/** Long enough for a harvest that rain interrupts, short enough to keep seasons apart. */
const MAX_OPERATION_GAP_DAYS = 14;

/** A sensor's days form one period; a machine's form one per operation. */
function listWholePeriods({ source, dayKeys }) {
  if (source !== 'machine') return [{ firstDayKey: dayKeys[0], lastDayKey: dayKeys.at(-1) }];
  const periods = [];
  for (const dayKey of dayKeys) {
    const period = periods.at(-1);
    if (period && dayKey <= addDaysToKey(period.lastDayKey, MAX_OPERATION_GAP_DAYS)) {
      period.lastDayKey = dayKey;
    } else periods.push({ firstDayKey: dayKey, lastDayKey: dayKey });
  }
  return periods;
}

/** Every `{ firstDayKey, lastDayKey }` that can be selected: whole periods, then days, newest first. */
export function listMetricPeriods(metric) {
  return [
    ...metric.dayKeys.map((dayKey) => ({ firstDayKey: dayKey, lastDayKey: dayKey })),
    ...listWholePeriods(metric).filter((period) => period.firstDayKey !== period.lastDayKey),
  ].reverse();
}

/** The calendar days from `firstDayKey` to `lastDayKey`, with their interval [startMs, endMs). */
export function createDayPeriod(firstDayKey, lastDayKey, timeZone) {
  const { startMs } = getDayRange(firstDayKey, timeZone);
  const { endMs } = getDayRange(lastDayKey, timeZone);
  return { firstDayKey, lastDayKey, startMs, endMs };
}

/**
 * Completes a layer selection from the metric catalogue. Returns `{ metric, period,
 * hasWholePeriod, selection }`, or null if `selection.source` has no metric. A day without data
 * resolves to the closest earlier day with data, or else to the latest.
 */
export function resolveReadingSelection(catalog, selection, timeZone) {
  const { source } = selection;
  const metrics = catalog.filter((metric) => metric.source === source);
  if (metrics.length === 0) return null;
  const metric = metrics.find(({ key }) => key === selection.metricKey) ?? metrics[0];
  const { dayKeys } = metric;
  const dayIndex = (bisectRight(dayKeys, selection.dayKey ?? '') || dayKeys.length) - 1;
  const dayKey = dayKeys[dayIndex];
  const { firstDayKey, lastDayKey } = listWholePeriods(metric).find(
    (period) => period.lastDayKey >= dayKey,
  );
  const hasWholePeriod = firstDayKey !== lastDayKey;
  const isWholePeriod = hasWholePeriod && Boolean(selection.isWholePeriod);
  const statistic = READING_STATISTICS.includes(selection.statistic) ? selection.statistic : 'mean';
  return {
    metric,
    hasWholePeriod,
    period: isWholePeriod
      ? createDayPeriod(firstDayKey, lastDayKey, timeZone)
      : createDayPeriod(dayKey, dayKey, timeZone),
    selection: { source, metricKey: metric.key, statistic, dayKey, isWholePeriod },
  };
}
