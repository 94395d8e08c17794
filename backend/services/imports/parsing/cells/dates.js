import { getSearchKey } from './text.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const NAME_LOCALES = ['en', 'hu', 'de', 'fr'];
const MAX_DATE_LENGTH = 40;

const NUMERIC_DATE_PATTERN = /^(\d{1,4})(?:[-/.] ?| )(\d{1,2})(?:[-/.] ?| )(\d{1,4})\.?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY_PATTERN =
  /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|hetfo|kedd|szerda|csutortok|pentek|szombat|vasarnap)\b/;

const MONTH_NAMES = NAME_LOCALES.flatMap((locale) => {
  const formatter = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) =>
    getSearchKey(formatter.format(Date.UTC(2000, index))),
  );
});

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
  if (words?.length !== 1 || words[0].length < 3 || numbers?.length !== 2) return NaN;
  const nameIndex = MONTH_NAMES.findIndex((name) => name.startsWith(words[0]));
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return nameIndex < 0 ? NaN : getCalendarDayMs(+year, (nameIndex % 12) + 1, +day);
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

export function dependsOnDateOrder(text) {
  return NUMERIC_DATE_PATTERN.exec(text)?.[1].length <= 2;
}
