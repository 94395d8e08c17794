import { range } from 'd3-array';

import { HOUR_MS } from '../time/index.js';
import { findWeatherHour } from './weatherCache.js';

const SPRAY_HORIZON_HOURS = 48;

/** General guidance for boom spraying. Wind is the forecast at 10 m, above that at boom height. */
export const SPRAY_LIMITS = {
  maxWindMs: 4,
  maxGustMs: 7,
  dryHoursAfter: 3,
  minTempC: 8,
  maxTempC: 25,
  minHumidityPct: 45,
};

function findUnsuitableReasons(getHour) {
  const readValues = (key, offsets) => offsets.map((offset) => getHour(offset)?.[key] ?? NaN);
  // Instant values must hold at both ends of the hour. Precipitation and gusts are stamped at its end.
  const temperatures = readValues('tempC', [0, 1]);
  const checks = [
    ['rain', readValues('precipMm', [1]), (value) => value > 0],
    [
      'rainAfter',
      readValues('precipMm', range(2, 2 + SPRAY_LIMITS.dryHoursAfter)),
      (value) => value > 0,
    ],
    ['wind', readValues('windMs', [0, 1]), (value) => value > SPRAY_LIMITS.maxWindMs],
    ['gusts', readValues('windGustMs', [1]), (value) => value > SPRAY_LIMITS.maxGustMs],
    ['cold', temperatures, (value) => value < SPRAY_LIMITS.minTempC],
    ['heat', temperatures, (value) => value > SPRAY_LIMITS.maxTempC],
    ['dryAir', readValues('humidityPct', [0, 1]), (value) => value < SPRAY_LIMITS.minHumidityPct],
  ];
  const reasons = checks
    .filter(([, values, isOutsideLimit]) => values.some(isOutsideLimit))
    .map(([reason]) => reason);
  const hasMissingValue = checks.some(([, values]) => values.some(Number.isNaN));
  return reasons.length === 0 && hasMissingValue ? ['noData'] : reasons;
}

/**
 * The next 48 hours, from the one in progress at `nowMs`, as `{ startMs, endMs, reasons }`.
 * An hour is suitable when `reasons` is empty, which a missing value never allows.
 */
export function assessSprayHours(hours, nowMs) {
  const hoursByTime = new Map(hours.map((hour) => [Date.parse(hour.time), hour]));
  const currentHour = findWeatherHour(hours, nowMs);
  const firstStartMs = currentHour ? Date.parse(currentHour.time) : nowMs - (nowMs % HOUR_MS);

  return range(SPRAY_HORIZON_HOURS).map((index) => {
    const startMs = firstStartMs + index * HOUR_MS;
    const reasons = findUnsuitableReasons((offset) => hoursByTime.get(startMs + offset * HOUR_MS));
    return { startMs, endMs: startMs + HOUR_MS, reasons };
  });
}

/** Runs of consecutive hours with equal reasons, as `{ startMs, endMs, hourCount, reasons }`. */
export function mergeSprayPeriods(sprayHours) {
  const periods = [];
  for (const hour of sprayHours) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.reasons.join() === hour.reasons.join()) {
      lastPeriod.endMs = hour.endMs;
      lastPeriod.hourCount += 1;
    } else {
      periods.push({ ...hour, hourCount: 1 });
    }
  }
  return periods;
}
