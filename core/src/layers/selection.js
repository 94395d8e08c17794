import { bisectRight } from 'd3-array';
import { containsDay, createDayPeriod, hasSeveralDays } from '../time/index.js';

/** A selection has these optional strings, so that it fits into route parameters and a request. */
export const SELECTION_KEYS = ['source', 'metricKey', 'statistic', 'dayKey', 'span', 'periodId'];

/** A day without data resolves to the closest earlier day with data, or else to the default day. */
function resolveDayKey({ dayKeys, defaultDayKey = dayKeys.at(-1) }, dayKey = defaultDayKey) {
  return dayKeys[bisectRight(dayKeys, dayKey) - 1] ?? defaultDayKey;
}

/** Completes `selection` for `metric`, with its defaults for whatever is missing or not offered. */
export function resolveSelection(metric, selection, timeZone) {
  const dayKey = resolveDayKey(metric, selection.dayKey);
  const wholePeriods = metric.periods.filter((period) => containsDay(period, dayKey));
  const wholePeriod =
    wholePeriods.find(({ id }) => id === selection.periodId) ?? wholePeriods.at(-1);
  const defaultSpan = wholePeriod?.isDefault ? 'whole' : 'day';
  const isWhole =
    Boolean(wholePeriod) &&
    (!hasSeveralDays(wholePeriod) || (selection.span ?? defaultSpan) === 'whole');
  const period = isWhole ? wholePeriod : { firstDayKey: dayKey, lastDayKey: dayKey };
  const { statistics = metric.statistics } = period;
  const statistic = statistics.find(({ value }) => value === selection.statistic) ?? statistics[0];
  return {
    metric: period.statistics ? { ...metric, statistics } : metric,
    wholePeriod,
    period: { ...period, ...createDayPeriod(period.firstDayKey, period.lastDayKey, timeZone) },
    selection: {
      source: metric.source,
      metricKey: metric.key,
      statistic: statistic.value,
      dayKey,
      span: isWhole ? 'whole' : 'day',
      ...(isWhole && { periodId: wholePeriod.id }),
    },
  };
}

/** Every `{ period, selection }` that `metric` offers: whole periods, then days, newest first. */
export function listPeriodChoices({ dayKeys, periods }) {
  const isPartOfLongerPeriod = (dayKey) =>
    periods.some((period) => hasSeveralDays(period) && containsDay(period, dayKey));
  return [
    ...dayKeys
      .filter((dayKey) => periods.length === 0 || isPartOfLongerPeriod(dayKey))
      .map((dayKey) => ({
        period: { firstDayKey: dayKey, lastDayKey: dayKey },
        selection: { dayKey, span: 'day', periodId: undefined },
      })),
    ...periods.map((period) => ({
      period,
      selection: { dayKey: period.lastDayKey, span: 'whole', periodId: period.id },
    })),
  ].reverse();
}

/** The `periods` of a metric whose days all belong together. */
export function listAllTimePeriods(dayKeys, options) {
  const period = { id: 'all', firstDayKey: dayKeys[0], lastDayKey: dayKeys.at(-1), ...options };
  return dayKeys.length > 1 ? [period] : [];
}
