import { groups, least } from 'd3-array';

import { HOUR_MS, getDayKey } from '../time/index.js';
import { hasForecast } from './weatherCache.js';

/** Air temperatures at 2 m. On a clear, calm night the ground is a few degrees colder. */
export const FROST_LIMITS_C = { airFrost: 0, groundFrost: 3 };

/**
 * Every night, noon to noon in `timeZone`, that reaches a frost limit from `nowMs` on, earliest
 * first, as `{ dayKey, level, firstTimeMs, lastTimeMs, minTempC, minTimeMs, isOpenEnded }`. `dayKey`
 * is its evening's, and `level` its most severe. `isOpenEnded` is true when the forecast ends at the
 * minimum, so it may get colder.
 */
export function listFrostNights(hours, nowMs, timeZone) {
  const coldHours = hours
    .map(({ time, tempC }) => ({ timeMs: Date.parse(time), tempC: tempC ?? NaN }))
    .filter(({ timeMs, tempC }) => timeMs > nowMs - HOUR_MS && tempC <= FROST_LIMITS_C.groundFrost);
  const nights = groups(coldHours, ({ timeMs }) => getDayKey(timeMs - 12 * HOUR_MS, timeZone));

  return nights.map(([dayKey, nightHours]) => {
    const coldestHour = least(nightHours, ({ tempC }) => tempC);
    const level = coldestHour.tempC <= FROST_LIMITS_C.airFrost ? 'airFrost' : 'groundFrost';
    return {
      dayKey,
      level,
      firstTimeMs: nightHours.find(({ tempC }) => tempC <= FROST_LIMITS_C[level]).timeMs,
      lastTimeMs: nightHours.at(-1).timeMs,
      minTempC: coldestHour.tempC,
      minTimeMs: coldestHour.timeMs,
      isOpenEnded: !hasForecast(hours, coldestHour.timeMs),
    };
  });
}
