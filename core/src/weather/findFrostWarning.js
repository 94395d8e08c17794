import { least } from 'd3-array';

import { HOUR_MS } from '../time/index.js';

/** Air temperatures at 2 m. On a clear, calm night the ground is a few degrees colder. */
export const FROST_LIMITS_C = { airFrost: 0, groundFrost: 3 };

/**
 * The most severe frost level from `nowMs` to the end of the forecast, as
 * `{ level, firstTimeMs, minTempC, minTimeMs }`, or null when no hour reaches a limit.
 */
export function findFrostWarning(hours, nowMs) {
  const remainingHours = hours.filter(
    (hour) => Number.isFinite(hour.tempC) && Date.parse(hour.time) > nowMs - HOUR_MS,
  );
  for (const [level, limitC] of Object.entries(FROST_LIMITS_C)) {
    const frostHours = remainingHours.filter((hour) => hour.tempC <= limitC);
    if (frostHours.length === 0) continue;
    const coldestHour = least(frostHours, (hour) => hour.tempC);
    return {
      level,
      firstTimeMs: Date.parse(frostHours[0].time),
      minTempC: coldestHour.tempC,
      minTimeMs: Date.parse(coldestHour.time),
    };
  }
  return null;
}
