import { isDeepStrictEqual } from 'node:util';

import {
  FORECAST_DAY_COUNT,
  addDaysToKey,
  getDayKey,
  getDayRange,
  mergeWeatherDays,
  summarizeWeatherDays,
} from '@barazda/core';

/** Past days in every request. A request of up to two weeks counts as one Open-Meteo call. */
const RECENT_DAY_COUNT = 6;
const MAX_CACHED_HOUR_COUNT = 15 * 24;
/** Longer than a winter crop's season from sowing to harvest. */
const MAX_CACHED_DAY_COUNT = 400;

const getEarlierKey = (firstKey, secondKey) => (firstKey < secondKey ? firstKey : secondKey);
const getLaterKey = (firstKey, secondKey) => (firstKey > secondKey ? firstKey : secondKey);

/**
 * The first day to request and the first to write as an Event. A first fetch takes all the history
 * that the provider has, for season totals, but adds only the last week to the calendar. A later
 * one resumes from the day before the previous fetch.
 */
function planFirstDays({ field, previousCache, weatherProvider, todayKey }) {
  // Local midnight can fall on the previous UTC day, by which the provider counts.
  const earliestDayKey = addDaysToKey(todayKey, 1 - weatherProvider.maxPastDayCount);
  const recentDayKey = addDaysToKey(todayKey, -RECENT_DAY_COUNT);
  if (!previousCache) return { requestDayKey: earliestDayKey, eventDayKey: recentDayKey };

  const resumeDayKey = addDaysToKey(getDayKey(previousCache.fetchedAt, field.timeZone), -1);
  const eventDayKey = getLaterKey(resumeDayKey, earliestDayKey);
  return { requestDayKey: getEarlierKey(eventDayKey, recentDayKey), eventDayKey };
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
  const { requestDayKey, eventDayKey } = planFirstDays({
    field,
    previousCache,
    weatherProvider,
    todayKey,
  });

  const hours = await weatherProvider.fetchHourlyWeather({
    longitude: position[0],
    latitude: position[1],
    startTime: new Date(getDayRange(requestDayKey, field.timeZone).startMs).toISOString(),
    endTime: new Date(getDayRange(lastDayKey, field.timeZone).endMs).toISOString(),
  });
  if (!hours.some((hour) => Number.isFinite(hour.tempC) || Number.isFinite(hour.precipMm))) {
    throw new Error(`The provider returned ${hours.length} hours without any value`);
  }

  const storedDays = previousCache?.days ?? [];
  const elapsedHours = hours.filter((hour) => Date.parse(hour.time) <= nowMs);
  const fetchedDays = summarizeWeatherDays(elapsedHours, field.timeZone).filter(
    (day) => day.dayKey >= requestDayKey,
  );
  const days = mergeWeatherDays(storedDays, fetchedDays);
  const isRevised = (day) =>
    storedDays.some(
      (storedDay) => storedDay.dayKey === day.dayKey && !isDeepStrictEqual(storedDay, day),
    );

  return {
    cache: {
      fetchedAt: nowMs,
      position,
      hours: hours.slice(-MAX_CACHED_HOUR_COUNT),
      days: days.slice(-MAX_CACHED_DAY_COUNT),
      attribution: weatherProvider.attribution,
      attributionUrl: weatherProvider.attributionUrl,
    },
    eventDays: days.filter((day) => day.dayKey >= eventDayKey || isRevised(day)),
  };
}
