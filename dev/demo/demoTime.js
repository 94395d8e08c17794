import { addDaysToKey, getDayKey, getDayRange, HOUR_MS } from '@barazda/core';

const TIME_ZONE = 'Europe/Budapest';

/** Epoch milliseconds of `hour` o'clock on the demo farm, `daysAgo` days before today. */
export function getDemoTimeMs(daysAgo, hour) {
  const dayKey = addDaysToKey(getDayKey(Date.now(), TIME_ZONE), -daysAgo);
  return getDayRange(dayKey, TIME_ZONE).startMs + hour * HOUR_MS;
}
