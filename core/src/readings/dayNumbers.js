import { range } from 'd3-array';
import { DAY_MS, addDaysToKey, getZoneOffsetMs } from '../time/index.js';

/** Calendar days since 1970-01-01 in `timeZone`: cheaper than a day key for every reading. */
export function getDayNumber(timeMs, timeZone) {
  return Math.floor((timeMs + getZoneOffsetMs(timeMs, timeZone)) / DAY_MS);
}

export function convertDayNumberToKey(dayNumber) {
  return addDaysToKey('1970-01-01', dayNumber);
}

/** The days on which `times` fall, as ascending `[firstDayNumber, dayCount]` runs. */
export function computeDayRuns(times, timeZone) {
  const dayNumbers = new Set();
  for (const timeMs of times) dayNumbers.add(getDayNumber(Math.round(timeMs), timeZone));
  const dayRuns = [];
  for (const dayNumber of Int32Array.from(dayNumbers).sort()) {
    const lastRun = dayRuns.at(-1);
    if (lastRun && lastRun[0] + lastRun[1] === dayNumber) lastRun[1]++;
    else dayRuns.push([dayNumber, 1]);
  }
  return dayRuns;
}

export function expandDayRuns(dayRuns) {
  return dayRuns.flatMap(([firstDay, dayCount]) => range(firstDay, firstDay + dayCount));
}
