import { getDayRange } from './dayKeys.js';

/** The calendar days from `firstDayKey` to `lastDayKey`, with their interval [startMs, endMs). */
export function createDayPeriod(firstDayKey, lastDayKey, timeZone) {
  const { startMs } = getDayRange(firstDayKey, timeZone);
  const { endMs } = getDayRange(lastDayKey, timeZone);
  return { firstDayKey, lastDayKey, startMs, endMs };
}

export const containsDay = (period, dayKey) =>
  period.firstDayKey <= dayKey && dayKey <= period.lastDayKey;

export const hasSeveralDays = (period) => period.firstDayKey < period.lastDayKey;
