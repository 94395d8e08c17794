import { group, max, mean, min, sum } from 'd3-array';

import { HOUR_MS, getDayKey, getDayRange } from '../time/index.js';

function collectValues(hours, key) {
  return hours.map((hour) => hour[key]).filter(Number.isFinite);
}

function reduceValues(values, reduce) {
  return values.length === 0 ? null : Number(reduce(values).toFixed(2)) + 0;
}

function summarizeDay({ dayKey, timeZone, instantHours, intervalHours }) {
  const { startMs, endMs } = getDayRange(dayKey, timeZone);
  const expectedHourCount = Math.floor((endMs - startMs) / HOUR_MS);
  const temperatures = collectValues(instantHours, 'tempC');
  const precipitations = collectValues(intervalHours, 'precipMm');
  return {
    dayKey,
    minTempC: reduceValues(temperatures, min),
    maxTempC: reduceValues(temperatures, max),
    meanTempC: reduceValues(temperatures, mean),
    precipMm: reduceValues(precipitations, sum),
    meanWindMs: reduceValues(collectValues(instantHours, 'windMs'), mean),
    maxGustMs: reduceValues(collectValues(intervalHours, 'windGustMs'), max),
    meanHumidityPct: reduceValues(collectValues(instantHours, 'humidityPct'), mean),
    hourCount: temperatures.length,
    isComplete: Math.min(temperatures.length, precipitations.length) >= expectedHourCount,
  };
}

/**
 * One summary per calendar day in `timeZone`, ascending, with null for a value that has no hours.
 * Precipitation and gusts describe the hour before their timestamp, so those stamped at midnight
 * belong to the day that ends then.
 */
export function summarizeWeatherDays(hours, timeZone) {
  const groupByDay = (offsetMs) =>
    group(hours, (hour) => getDayKey(Date.parse(hour.time) + offsetMs, timeZone));
  const instantHoursByDay = groupByDay(0);
  const intervalHoursByDay = groupByDay(-1);

  return [...instantHoursByDay.keys()]
    .sort()
    .map((dayKey) =>
      summarizeDay({
        dayKey,
        timeZone,
        instantHours: instantHoursByDay.get(dayKey),
        intervalHours: intervalHoursByDay.get(dayKey) ?? [],
      }),
    )
    .filter((day) => day.hourCount > 0 || day.precipMm !== null);
}
