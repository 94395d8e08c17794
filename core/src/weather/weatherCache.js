import { computeDistanceM } from '../geometry/index.js';
import { HOUR_MS, addDaysToKey, getDayKey } from '../time/index.js';
import { summarizeWeatherDays } from './summarizeWeatherDays.js';

export const WEATHER_MAX_AGE_MS = HOUR_MS;

/** Days of forecast, today included. */
export const FORECAST_DAY_COUNT = 7;

/** About one cell of a regional weather model. */
const MAX_POSITION_SHIFT_M = 5000;

/** False once a boundary edit has moved the field away from where `cache` was fetched. */
export function isWeatherForPosition(cache, position) {
  return computeDistanceM(cache.position ?? position, position) <= MAX_POSITION_SHIFT_M;
}

/**
 * Every day of a weather cache, ascending, with its `period`: 'past', 'partlyForecast' or
 * 'forecast'. Periods are relative to the fetch, so an old forecast never passes for a record.
 */
export function listWeatherDays({ days, hours, fetchedAt }, timeZone) {
  const fetchDayKey = getDayKey(fetchedAt, timeZone);
  const lastDayKey = addDaysToKey(fetchDayKey, FORECAST_DAY_COUNT - 1);
  const pastDays = days
    .filter((day) => day.dayKey < fetchDayKey)
    .map((day) => ({ ...day, period: 'past' }));
  const forecastDays = summarizeWeatherDays(hours, timeZone)
    .filter((day) => day.dayKey >= fetchDayKey && day.dayKey <= lastDayKey)
    .map((day) => ({ ...day, period: day.dayKey === fetchDayKey ? 'partlyForecast' : 'forecast' }));
  return [...pastDays, ...forecastDays];
}

/** False when `hours` has no temperature after `nowMs`, as in a forecast that has expired. */
export function hasForecast(hours, nowMs) {
  return hours.some(({ time, tempC }) => Number.isFinite(tempC) && Date.parse(time) > nowMs);
}

/** The hour in progress at `timeMs`, or undefined when `hours` does not reach it. */
export function findWeatherHour(hours, timeMs) {
  return hours.find((hour) => {
    const elapsedMs = timeMs - Date.parse(hour.time);
    return elapsedMs >= 0 && elapsedMs < HOUR_MS;
  });
}
