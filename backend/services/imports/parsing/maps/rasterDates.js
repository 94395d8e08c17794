import { DAY_MS } from '@barazda/core';
import { getCalendarDayMs } from '../cells/dates.js';

const YEAR_FIRST_PATTERN =
  /(?<!\d)((?:19|20)\d\d)([-_.:]?)(\d\d)\2(\d\d)(?:[T_-]\d\d[_:]?\d\d(?:[_:]?\d\d)?)?(?!\d)/g;
const YEAR_LAST_PATTERN = /(?<![\da-z])(\d\d)([-_.])(\d\d)\2((?:19|20)\d\d)(?!\d)/gi;
/** NASA's products give the day of the year. */
const ORDINAL_PATTERN = /(?:doy|\.A?)(20\d\d)([0-3]\d\d)(?:T\d{6})?(?!\d)/g;
const YEAR_PATTERN = /((?<![\da-z])|(?<=[a-z]{4}))(19|20)\d\d(?!\d)/gi;
const DATE_KEY_PATTERN = /acqui|sensing|captur|start.?time|time.?start|^date(time)?$/i;

export const removeDates = (text) =>
  [YEAR_FIRST_PATTERN, YEAR_LAST_PATTERN, ORDINAL_PATTERN, YEAR_PATTERN].reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    text,
  );

/** The valid readings of the first date in `text`: two if its day and month can be swapped. */
function listDayKeys(text) {
  const readMatches = (pattern, listTimes) => Array.from(String(text).matchAll(pattern), listTimes);
  const readings = [
    ...readMatches(YEAR_FIRST_PATTERN, ([, year, , month, day]) => [
      getCalendarDayMs(+year, +month, +day),
    ]),
    ...readMatches(YEAR_LAST_PATTERN, ([, first, , second, year]) => [
      getCalendarDayMs(+year, +second, +first),
      getCalendarDayMs(+year, +first, +second),
    ]),
    ...readMatches(ORDINAL_PATTERN, ([, year, day]) => [
      getCalendarDayMs(+year, 1, 1) + (day - 1) * DAY_MS,
    ]),
  ];
  const times = readings
    .map((items) => items.filter((timeMs) => timeMs > 0))
    .find(({ length }) => length > 0);
  return Array.from(new Set(times), (timeMs) => new Date(timeMs).toISOString().slice(0, 10));
}

const findDayKey = (texts) => texts.map(listDayKeys).find(({ length }) => length === 1)?.[0];

const listDateTexts = (metadata) =>
  Object.entries(metadata)
    .filter(([key]) => DATE_KEY_PATTERN.test(key))
    .map(([, text]) => text);

/** Gives each of `bands` its `dayKey`, if they are a stack of several days. */
export function addBandDays(bands) {
  const dayKeys = bands.map(({ description, metadata }) =>
    findDayKey([description, ...listDateTexts(metadata)]),
  );
  const isStack = dayKeys.every(Boolean) && new Set(dayKeys).size > 1;
  return isStack ? bands.map((band, index) => ({ ...band, dayKey: dayKeys[index] })) : bands;
}

/**
 * The day on which a raster was taken, from its name, its metadata or its directories, as
 * `statedDayKey`. `likelyDayKey` is an ambiguous date or the middle of the year in its name, or the
 * day it was written.
 */
export function findRasterDates({ metadata, bands: [band], tags }, path) {
  const [fileName, ...directories] = path.split('/').reverse();
  const metadataTexts = [...listDateTexts({ ...metadata, ...band.metadata }), band.description];
  const year = path.match(YEAR_PATTERN)?.at(-1);
  return {
    statedDayKey: findDayKey([fileName, ...metadataTexts, ...directories]),
    likelyDayKey:
      listDayKeys(fileName)[0] ?? (year ? `${year}-07-01` : findDayKey([tags.DateTime])),
  };
}
