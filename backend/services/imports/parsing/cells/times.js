import { DAY_MS, HOUR_MS } from '@barazda/core';

export const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

const MAX_DATE_TIME_LENGTH = 70;
// prettier-ignore
const OFFSET_HOURS_BY_ABBREVIATION = new Map(Object.entries({
  z: 0, ut: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, mez: 1, mesz: 2, eet: 2, eest: 3,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7, aest: 10, aedt: 11,
}));

const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-]) ?(\d\d?)(?::?([0-5]\d))?$/;
const TIME_PATTERN =
  /(?:^|[\sT,_-])(\d\d?)[:h](\d\d)(?::(\d\d(?:[.,]\d+)?))?\s?(?:([ap])\.?(?:m\.?)?(?![a-z]))?\s?([a-z+-][\w +:-]*)?$/i;
const DOTTED_TIME_PATTERN = /(?<=[\d.,]\s)\d\d?\.\d\d(\.\d\d)?(?=(\s?\D{2,6})?$)/;
/** The "am" and "pm" of Windows' regional settings. */
const MERIDIEM_PATTERN =
  /(?<!\p{L})(?:(de\.|dop\.?|vorm\.?|ap\.|fm|a\.\sm\.|ÖÖ|π\.?μ\.?|上午|午前|오전)|du\.|odp\.?|pop\.|nachm\.?|ip\.|em|p\.\sm\.|ÖS|μ\.?μ\.?|下午|午後|오후)(?!\p{L})\s?/iu;
const COMPACT_PATTERN = /^(\d{8})[T _-]?(\d\d):?(\d\d)?(\d\d(?:\.\d+)?)?(Z|[+-][\d:]+)?$/;

/** Parses "+02:00", "GMT-7" or "CEST" to wall time minus UTC. Returns NaN for other text. */
export function parseUtcOffset(text) {
  const key = text.trim().toLowerCase();
  const match = OFFSET_PATTERN.exec(key);
  if (!match) return OFFSET_HOURS_BY_ABBREVIATION.get(key) * HOUR_MS;
  const [, sign, hours, minutes = 0] = match;
  return hours > 14 ? NaN : (sign === '-' ? -1 : 1) * (hours * HOUR_MS + minutes * MINUTE_MS);
}

/** Milliseconds since midnight, or NaN. Loggers write the end of a day as 24:00. */
export function getTimeOfDayMs(hour, minute, second) {
  const timeMs = hour * HOUR_MS + minute * MINUTE_MS + Math.round(second * SECOND_MS);
  return timeMs >= 0 && timeMs <= DAY_MS && minute < 60 && second < 61 ? timeMs : NaN;
}

/** Some languages write the marker before the time. */
function translateMeridiem(text) {
  const match = MERIDIEM_PATTERN.exec(text);
  return match ? `${text.replace(match[0], '').trim()} ${match[1] ? 'am' : 'pm'}` : text;
}

function convertTo24Hours(hour, meridiem) {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/**
 * Splits text into `{ dateText, timeOfDayMs, offsetMs }`. An absent time or offset is null and an
 * invalid one NaN.
 */
export function splitDateTime(cellText) {
  let text = cellText.trim();
  if (text.length > MAX_DATE_TIME_LENGTH) return { dateText: '', timeOfDayMs: NaN, offsetMs: null };
  const compactMatch = COMPACT_PATTERN.exec(text);
  if (compactMatch) {
    const [, date, hour, minute = '00', second = '00', zone = ''] = compactMatch;
    text = `${date} ${hour}:${minute}:${second}${zone}`;
  } else if (text.length > 10 && !text.includes(':')) {
    text = text.replace(DOTTED_TIME_PATTERN, (time) => time.replaceAll('.', ':'));
  }
  const match = TIME_PATTERN.exec(translateMeridiem(text));
  if (!match) return { dateText: text, timeOfDayMs: null, offsetMs: null };
  const [, hour, minute, second = '0', meridiem, zone] = match;
  return {
    dateText: text.slice(0, match.index).replace(/[\s,-]+$/, ''),
    timeOfDayMs: getTimeOfDayMs(
      convertTo24Hours(+hour, meridiem),
      +minute,
      +second.replace(',', '.'),
    ),
    offsetMs: zone ? parseUtcOffset(zone) : null,
  };
}
