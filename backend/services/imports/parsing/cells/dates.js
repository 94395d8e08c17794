import { getSearchKey } from './text.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const NAME_LOCALES = ['en', 'hu', 'de', 'fr', 'es', 'it', 'nl', 'ro', 'sk', 'cs', 'pl'];
const MAX_DATE_LENGTH = 40;

const NUMERIC_DATE_PATTERN = /^(\d{1,4})(?:[-/.] ?| )(\d{1,2})(?:[-/.] ?| )(\d{1,4})\.?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY_PATTERN =
  /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|hetfo|kedd|szerda|csutortok|pentek|szombat|vasarnap)\b/;

const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');

let monthNames;

/** Slavic languages decline a month's name beside a day. */
function listMonthNames(locale) {
  return [undefined, 'numeric'].flatMap((day) => {
    const formatter = new Intl.DateTimeFormat(locale, { day, month: 'long', timeZone: 'UTC' });
    return ROMAN_MONTHS.map((_, index) =>
      getSearchKey(
        formatter.formatToParts(Date.UTC(2000, index)).find(({ type }) => type === 'month').value,
      ),
    );
  });
}

/** Returns 1 to 12 for a month's name or its abbreviation, else NaN. */
function parseMonthName(word) {
  if (word.length < 3) return NaN;
  monthNames ??= NAME_LOCALES.flatMap(listMonthNames);
  const index = monthNames.findIndex((name) => name.startsWith(word));
  return index < 0 ? NaN : (index % 12) + 1;
}

/** Returns the day's midnight as a wall time, or NaN when there is no such day. */
export function getCalendarDayMs(year, month, day) {
  const fullYear = year >= 0 && year < 100 ? year + (year < 70 ? 2000 : 1900) : year;
  if (!(fullYear >= MIN_YEAR && fullYear <= MAX_YEAR && month >= 1 && month <= 12)) return NaN;
  const dayMs = Date.UTC(fullYear, month - 1, day);
  return new Date(dayMs).getUTCDate() === day ? dayMs : NaN;
}

function parseNumericDate([, first, second, third], dateOrder) {
  const isYearFirst = first.length === 4 || dateOrder === 'yearFirst';
  const year = isYearFirst ? first : third;
  if (year.length !== 2 && year.length !== 4) return NaN;
  if (year.length === 4 && year < MIN_YEAR) return NaN;
  if (isYearFirst) return getCalendarDayMs(+year, +second, +third);
  if (!dateOrder) return NaN;
  return dateOrder === 'monthFirst'
    ? getCalendarDayMs(+year, +first, +second)
    : getCalendarDayMs(+year, +second, +first);
}

function parseDateWithMonthName(text) {
  const key = getSearchKey(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const words = key.match(/[^\d ]+/g);
  const numbers = key.match(/\d+/g);
  if (words?.length !== 1 || numbers?.length !== 2) return NaN;
  // "3x2026" and "12 V 20" are no dates, so a Roman month needs separators and a whole year.
  const isRoman =
    ROMAN_MONTHS.includes(words[0]) && /^(\d{4} \w+ \d+|\d+ \w+ \d{4})$/.test(key.trim());
  const month = isRoman ? ROMAN_MONTHS.indexOf(words[0]) + 1 : parseMonthName(words[0]);
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return getCalendarDayMs(+year, month, +day);
}

/**
 * Returns the date's midnight as a wall time, or NaN. A numeric date needs a `dateOrder` unless it
 * starts with a four-digit year.
 */
export function parseDate(text, dateOrder) {
  if (text.length > MAX_DATE_LENGTH) return NaN;
  const match = NUMERIC_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  return match ? parseNumericDate(match, dateOrder) : parseDateWithMonthName(text);
}

/** Returns the first day of the month that a title names, as in "JUN. 2026" or "2026-06", or null. */
export function findMonthDayKey(title) {
  const words = getSearchKey(title).split(' ');
  const yearIndex = words.findIndex((word) => /^(19|20)\d\d$/.test(word));
  const neighbors = [-1, 1].map((step) => [
    words[yearIndex + step] ?? '',
    words[yearIndex + 2 * step] ?? '',
  ]);
  // A whole date is rather that of the export.
  if (yearIndex < 0 || /\d[-./] ?\d+[-./] ?\d/.test(title)) return null;
  const month =
    neighbors
      .map(([word, next]) => (/^\d\d?$/.test(next) ? NaN : parseMonthName(word)))
      .find(Boolean) ??
    /\b\d{4}[-./] ?(\d\d)\b|\b(\d\d?)[./]\d{4}\b/.exec(title)?.slice(1).join('');
  return new Date(getCalendarDayMs(+words[yearIndex], +month, 1)).toJSON()?.slice(0, 10) ?? null;
}

export function dependsOnDateOrder(text) {
  return NUMERIC_DATE_PATTERN.exec(text)?.[1].length <= 2;
}
