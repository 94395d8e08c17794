import { isDeepStrictEqual } from 'node:util';

import {
  FORECAST_DAY_COUNT,
  addDaysToKey,
  getDayKey,
  getDayRange,
  summarizeWeatherDays,
} from '@barazda/core';

import { mergeWeatherDays, mergeWeatherHours } from './mergeWeather.js';

/** Past days in every request. A request of up to two weeks counts as one Open-Meteo call. */
const RECENT_DAY_COUNT = 6;
const MAX_CACHED_HOUR_COUNT = 15 * 24;
/** Longer than a winter crop's season from sowing to harvest. */
const MAX_CACHED_DAY_COUNT = 400;

/** The earliest day within the provider's history that is not stored complete, or a recent one. */
function findFirstRequestDay({ field, previousCache, weatherProvider, todayKey }) {
  const recentDayKey = addDaysToKey(todayKey, -RECENT_DAY_COUNT);
  // Days that the provider cannot fill are requested once a day, since long requests cost more.
  if (previousCache && getDayKey(previousCache.fetchedAt, field.timeZone) === todayKey) {
    return recentDayKey;
  }

  const completeDayKeys = new Set(
    previousCache?.days.filter((day) => day.isComplete).map((day) => day.dayKey),
  );
  // Local midnight can fall on the previous UTC day, by which the provider counts.
  let dayKey = addDaysToKey(todayKey, 1 - weatherProvider.maxPastDayCount);
  while (dayKey < recentDayKey && completeDayKeys.has(dayKey)) dayKey = addDaysToKey(dayKey, 1);
  return dayKey;
}

/** Requests the weather at `position` and returns the next `cache` and its `eventDays`. */
export async function fetchFieldWeather({
  field,
  position,
  previousCache,
  weatherProvider,
  nowMs,
}) {
  const todayKey = getDayKey(nowMs, field.timeZone);
  const lastDayKey = addDaysToKey(todayKey, FORECAST_DAY_COUNT - 1);
  const requestDayKey = findFirstRequestDay({ field, previousCache, weatherProvider, todayKey });

  const fetchedHours = await weatherProvider.fetchHourlyWeather({
    longitude: position[0],
    latitude: position[1],
    startTime: new Date(getDayRange(requestDayKey, field.timeZone).startMs).toISOString(),
    endTime: new Date(getDayRange(lastDayKey, field.timeZone).endMs).toISOString(),
  });
  const hours = mergeWeatherHours(previousCache, fetchedHours, nowMs);

  const storedDays = previousCache?.days ?? [];
  const elapsedHours = hours.filter((hour) => Date.parse(hour.time) <= nowMs);
  const fetchedDays = summarizeWeatherDays(elapsedHours, field.timeZone).filter(
    (day) => day.dayKey >= requestDayKey,
  );
  const days = mergeWeatherDays(storedDays, fetchedDays);
  const writtenDays = new Map(
    previousCache?.hasEventPerDay ? storedDays.map((day) => [day.dayKey, day]) : [],
  );

  return {
    cache: {
      fetchedAt: nowMs,
      position,
      hours: hours.slice(-MAX_CACHED_HOUR_COUNT),
      days: days.slice(-MAX_CACHED_DAY_COUNT),
      hasEventPerDay: true,
      attribution: weatherProvider.attribution,
      attributionUrl: weatherProvider.attributionUrl,
    },
    eventDays: days.filter((day) => !isDeepStrictEqual(day, writtenDays.get(day.dayKey))),
  };
}
