import { parseDate } from '../cells/dates.js';

const DATE_PATTERN =
  /(?<!\d)((?:19|20)\d\d)([-_.:]?)(\d\d)\2(\d\d)(?:[T_-]\d\d[_:]?\d\d(?:[_:]?\d\d)?)?(?!\d)/g;
const YEAR_PATTERN = /(?<![\da-z])(19|20)\d\d(?!\d)/gi;
const DATE_KEY_PATTERN = /acqui|sensing|captur|start.?time|time.?start|^date(time)?$/i;

export const removeDates = (text) => text.replace(DATE_PATTERN, ' ').replace(YEAR_PATTERN, ' ');

const findDayKey = (texts) =>
  texts
    .flatMap((text) => Array.from(String(text).matchAll(DATE_PATTERN)))
    .map(([, year, , month, day]) => `${year}-${month}-${day}`)
    .find((dayKey) => parseDate(dayKey, null) > 0);

/**
 * The day on which a raster was taken, from its name, its metadata or its directories, as
 * `statedDayKey`. `likelyDayKey` is the middle of the year in its name, or the day it was written.
 */
export function findRasterDates({ metadata, bands, tags }, path) {
  const [fileName, ...directories] = path.split('/').reverse();
  const metadataTexts = Object.entries({ ...metadata, ...bands[0].metadata })
    .filter(([key]) => DATE_KEY_PATTERN.test(key))
    .map(([, text]) => text);
  const year = path.match(YEAR_PATTERN)?.at(-1);
  return {
    statedDayKey: findDayKey([fileName, ...metadataTexts, ...directories]),
    likelyDayKey: year ? `${year}-07-01` : findDayKey([tags.DateTime]),
  };
}
