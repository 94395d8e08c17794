import { randomUUID } from 'node:crypto';

import {
  FORECAST_DAY_COUNT,
  addDaysToKey,
  getDayKey,
  getDayRange,
  summarizeWeatherDays,
} from '@barazda/core';

import { MAX_DAY_COUNT, mergeWeatherDays, mergeWeatherHours } from './mergeWeather.js';

/** Past days in every request. A request of up to two weeks counts as one Open-Meteo call. */
const RECENT_DAY_COUNT = 6;
/** The provider's history and forecast, so that a late entry finds its hour without a request. */
const MAX_AREA_HOUR_COUNT = 100 * 24;

/** The earliest day within the provider's history that is not stored complete, or a recent one. */
function findFirstRequestDay({ timeZone, previous, weatherProvider, todayKey }) {
  const recentDayKey = addDaysToKey(todayKey, -RECENT_DAY_COUNT);
  // Days that the provider cannot fill are requested once a day, since long requests cost more.
  if (previous && getDayKey(previous.fetchedAt, timeZone) === todayKey) return recentDayKey;

  const completeDayKeys = new Set(
    previous?.days.filter((day) => day.isComplete).map((day) => day.dayKey),
  );
  // Local midnight can fall on the previous UTC day, by which the provider counts.
  let dayKey = addDaysToKey(todayKey, 1 - weatherProvider.maxPastDayCount);
  while (dayKey < recentDayKey && completeDayKeys.has(dayKey)) dayKey = addDaysToKey(dayKey, 1);
  return dayKey;
}

/** Requests the weather at `position` and returns it merged into `previous`, which may be null. */
export async function fetchAreaWeather({ position, timeZone, previous, weatherProvider, nowMs }) {
  const todayKey = getDayKey(nowMs, timeZone);
  const lastDayKey = addDaysToKey(todayKey, FORECAST_DAY_COUNT - 1);
  const requestDayKey = findFirstRequestDay({ timeZone, previous, weatherProvider, todayKey });

  const fetchedHours = await weatherProvider.fetchHourlyWeather({
    longitude: position[0],
    latitude: position[1],
    startTime: new Date(getDayRange(requestDayKey, timeZone).startMs).toISOString(),
    endTime: new Date(getDayRange(lastDayKey, timeZone).endMs).toISOString(),
  });
  const hours = mergeWeatherHours(previous, fetchedHours, nowMs);
  const elapsedHours = hours.filter((hour) => Date.parse(hour.time) <= nowMs);
  const fetchedDays = summarizeWeatherDays(elapsedHours, timeZone).filter(
    (day) => day.dayKey >= requestDayKey,
  );

  return {
    fetchId: randomUUID(),
    fetchedAt: nowMs,
    position,
    hours: hours.slice(-MAX_AREA_HOUR_COUNT),
    days: mergeWeatherDays(previous?.days ?? [], fetchedDays).slice(-MAX_DAY_COUNT),
    attribution: weatherProvider.attribution,
    attributionUrl: weatherProvider.attributionUrl,
  };
}
