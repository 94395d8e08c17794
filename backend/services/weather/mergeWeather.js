import { isDeepStrictEqual } from 'node:util';

import { HOUR_MS, hasForecast } from '@barazda/core';

const MEASUREMENT_KEYS = ['tempC', 'precipMm', 'windMs', 'windGustMs', 'humidityPct'];
/** Spray and frost decisions rest on these hours, so old values must not pass for new ones there. */
const DECISION_HORIZON_MS = 48 * HOUR_MS;
const MIN_RENEWED_SHARE = 0.9;
const MAX_FIELD_HOUR_COUNT = 15 * 24;
/** Longer than a winter crop's season from sowing to harvest. */
export const MAX_DAY_COUNT = 400;

const fillMissingValues = (fetched, stored) => ({
  ...stored,
  ...Object.fromEntries(
    Object.entries(fetched).map(([key, value]) => [key, value ?? stored?.[key] ?? null]),
  ),
});

function assertForecastRenewed(storedHours, fetchedHours, nowMs) {
  if (!hasForecast(fetchedHours, nowMs)) {
    throw new Error(`The provider returned ${fetchedHours.length} hours without forecast values`);
  }
  for (const key of MEASUREMENT_KEYS) {
    const [storedCount, fetchedCount] = [storedHours, fetchedHours].map(
      (hours) =>
        hours.filter((hour) => {
          const leadMs = Date.parse(hour.time) - nowMs;
          return leadMs > 0 && leadMs <= DECISION_HORIZON_MS && Number.isFinite(hour[key]);
        }).length,
    );
    if (fetchedCount < MIN_RENEWED_SHARE * storedCount) {
      throw new Error(
        `The provider returned ${fetchedCount} forecast values of ${key}; ${storedCount} are stored`,
      );
    }
  }
}

/**
 * `fetchedHours`, ascending, with their missing hours and null values taken from `previousCache`.
 * Throws if they do not renew the forecast, so that the cache is kept with its own `fetchedAt`.
 */
export function mergeWeatherHours(previousCache, fetchedHours, nowMs) {
  // A forecast for an hour that has since passed is dropped, or it would become a record.
  const storedHours = (previousCache?.hours ?? []).filter(
    ({ time }) => Date.parse(time) <= previousCache.fetchedAt || Date.parse(time) > nowMs - HOUR_MS,
  );
  assertForecastRenewed(storedHours, fetchedHours, nowMs);

  const hoursByTime = new Map(storedHours.map((hour) => [Date.parse(hour.time), hour]));
  for (const hour of fetchedHours) {
    const timeMs = Date.parse(hour.time);
    hoursByTime.set(timeMs, fillMissingValues(hour, hoursByTime.get(timeMs)));
  }
  return [...hoursByTime]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .map(([, hour]) => hour);
}

/** Adds `fetchedDays` to `storedDays`. A day is never replaced by one that covers less of it. */
export function mergeWeatherDays(storedDays, fetchedDays) {
  const daysByKey = new Map(storedDays.map((day) => [day.dayKey, day]));
  for (const day of fetchedDays) {
    const storedDay = daysByKey.get(day.dayKey);
    if (!storedDay || (day.isComplete && !storedDay.isComplete)) {
      daysByKey.set(day.dayKey, day);
    } else if (day.isComplete === storedDay.isComplete && day.hourCount >= storedDay.hourCount) {
      daysByKey.set(day.dayKey, fillMissingValues(day, storedDay));
    }
  }
  return [...daysByKey.keys()].sort().map((dayKey) => daysByKey.get(dayKey));
}

/** A field's next `cache` from its area's weather, and the `eventDays` whose Events are outdated. */
export function mergeFieldWeather(previousCache, areaWeather) {
  const storedDays = previousCache?.days ?? [];
  const days = mergeWeatherDays(storedDays, areaWeather.days);
  const writtenDays = new Map(
    previousCache?.hasEventPerDay ? storedDays.map((day) => [day.dayKey, day]) : [],
  );
  const hours = areaWeather.hours.slice(-MAX_FIELD_HOUR_COUNT);
  return {
    cache: { ...areaWeather, hours, days: days.slice(-MAX_DAY_COUNT), hasEventPerDay: true },
    eventDays: days.filter((day) => !isDeepStrictEqual(day, writtenDays.get(day.dayKey))),
  };
}
