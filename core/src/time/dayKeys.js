import { DAY_MS, convertWallTimeToUtc, getZoneOffsetMs } from './timeZones.js';

const formatDayKey = (wallTimeMs) => new Date(wallTimeMs).toISOString().slice(0, 10);
const parseDayKey = (dayKey) => Date.parse(`${dayKey}T00:00:00Z`);

/** The calendar day, as YYYY-MM-DD, on which `timeMs` falls in `timeZone`. */
export function getDayKey(timeMs, timeZone) {
  return formatDayKey(timeMs + getZoneOffsetMs(timeMs, timeZone));
}

/** The half-open interval [startMs, endMs) of a calendar day, which lasts 23 to 25 hours. */
export function getDayRange(dayKey, timeZone) {
  const midnightMs = parseDayKey(dayKey);
  return {
    startMs: convertWallTimeToUtc(midnightMs, timeZone),
    endMs: convertWallTimeToUtc(midnightMs + DAY_MS, timeZone),
  };
}

/** The time of something that has only a date. It stays on its day if the time zone changes. */
export const getNoonMs = (dayKey, timeZone) => getDayRange(dayKey, timeZone).startMs + DAY_MS / 2;

export function addDaysToKey(dayKey, dayCount) {
  return formatDayKey(parseDayKey(dayKey) + dayCount * DAY_MS);
}
