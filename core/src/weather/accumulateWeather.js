import { addDaysToKey } from '../time/index.js';

function appendDayToRanges(ranges, dayKey) {
  const lastRange = ranges.at(-1);
  if (lastRange && addDaysToKey(lastRange.lastDayKey, 1) === dayKey) lastRange.lastDayKey = dayKey;
  else ranges.push({ firstDayKey: dayKey, lastDayKey: dayKey });
}

/**
 * Precipitation from `startDayKey` to the elapsed hours of `todayKey`, and growing degree days
 * (the mean of minimum and maximum above `baseTempC`) over the complete days among them.
 * A total is null when no day contributes. `missingRanges` lists the days before today that are
 * absent or incomplete, which make both totals lower bounds.
 */
export function accumulateWeather(days, { startDayKey, todayKey, baseTempC }) {
  const daysByKey = new Map(days.map((day) => [day.dayKey, day]));
  const totals = { precipMm: null, degreeDaysC: null, missingDayCount: 0, missingRanges: [] };

  for (let dayKey = startDayKey; dayKey <= todayKey; dayKey = addDaysToKey(dayKey, 1)) {
    const day = daysByKey.get(dayKey);
    if (Number.isFinite(day?.precipMm)) totals.precipMm = (totals.precipMm ?? 0) + day.precipMm;
    if (day?.isComplete) {
      const degreeDaysC = Math.max(0, (day.minTempC + day.maxTempC) / 2 - baseTempC);
      totals.degreeDaysC = (totals.degreeDaysC ?? 0) + degreeDaysC;
    } else if (dayKey < todayKey) {
      totals.missingDayCount += 1;
      appendDayToRanges(totals.missingRanges, dayKey);
    }
  }
  return totals;
}
