const POWERS_OF_TEN = Array.from({ length: 16 }, (_, exponent) => Number(`1e${exponent}`));
const [COMMA, MINUS, POINT, ZERO] = [...',-.0'].map((character) => character.charCodeAt(0));

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d+)?$/;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const CENSORED_PATTERN = /^\s*([<≤>≥])=?(.+)$/;
const ACCOUNTING_NEGATIVE_PATTERN = /^(?:\(([\d.,' ]+)\)|([\d.,' ]*\d)-)$/;

function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .replace('−', '-')
    .trim()
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2');
}

function parseFormattedNumber(cell, decimalMark) {
  const text = normalizeNumberText(cell);
  const groupMark = GROUPED_PATTERN.exec(text)?.[1];
  const isDecimal = DECIMAL_PATTERN.test(text);
  if (groupMark && !(isDecimal && (decimalMark ?? groupMark) === groupMark)) {
    return Number(text.replaceAll(groupMark, '').replace(',', '.'));
  }
  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}

/**
 * Returns the cell's finite number, or NaN. `decimalMark` matters only for "1,234" and "1.234";
 * with null, their mark is a decimal mark.
 */
export function parseNumber(cell, decimalMark) {
  if (typeof cell !== 'string') return Number.isFinite(cell) ? cell : NaN;
  if (cell === '') return NaN;

  // Up to 15 digits divided by a power of ten round exactly as Number() does.
  const isNegative = cell.charCodeAt(0) === MINUS;
  const startIndex = isNegative ? 1 : 0;
  let digits = 0;
  let markIndex = -1;
  let index = startIndex;
  for (; index < cell.length; index++) {
    const code = cell.charCodeAt(index);
    if (code >= ZERO && code <= ZERO + 9) digits = digits * 10 + (code - ZERO);
    else if (markIndex < 0 && (code === POINT || code === COMMA)) markIndex = index;
    else break;
  }
  const digitCount = index - startIndex - (markIndex < 0 ? 0 : 1);
  const decimalCount = markIndex < 0 ? 0 : index - markIndex - 1;
  const mayBeGrouped = decimalCount === 3 && decimalMark && cell[markIndex] !== decimalMark;
  if (index === cell.length && digitCount > 0 && digitCount <= 15 && !mayBeGrouped) {
    return (isNegative ? -digits : digits) / POWERS_OF_TEN[decimalCount];
  }
  const value = parseFormattedNumber(cell, decimalMark);
  return Number.isFinite(value) ? value : NaN;
}

/**
 * A result beyond a laboratory's limits, or NaN. By the usual convention, one below the detection
 * limit ("<0,1") counts as half of it, and one above the range (">200") as the limit.
 */
export function parseCensoredNumber(cell, decimalMark) {
  const match = typeof cell === 'string' && CENSORED_PATTERN.exec(cell);
  return match ? parseNumber(match[2], decimalMark) / ('<≤'.includes(match[1]) ? 2 : 1) : NaN;
}

/** Returns the mark of a number such as "1,234", which may group thousands or start decimals. */
export function findAmbiguousMark(cell) {
  return (typeof cell === 'string' && AMBIGUOUS_PATTERN.exec(cell.trim())?.[1]) || null;
}

/** Returns the decimal mark that the cell proves, or null. */
export function findProvenDecimalMark(cell) {
  if (typeof cell !== 'string' || !/[.,]/.test(cell) || findAmbiguousMark(cell)) return null;
  const text = normalizeNumberText(cell);
  if (DECIMAL_PATTERN.test(text)) return text.includes(',') ? ',' : '.';
  const match = GROUPED_PATTERN.exec(text);
  return match && (match[2] ?? (match[1] === ',' ? '.' : ','));
}

const DEGREES_PATTERN =
  /^([NSEW])? ?(\d+(?:\.\d+)?) ?°?(?:[ °](\d+(?:\.\d+)?)['′]?)?(?:[ '′](\d+(?:\.\d+)?)["″]?)? ?([NSEW])?$/i;

/** Parses decimal degrees, "47.1 N" or degrees, minutes and seconds. Returns NaN otherwise. */
export function parseDegrees(cell) {
  const value = parseNumber(cell, null);
  if (!Number.isNaN(value) || typeof cell !== 'string' || cell === '') return value;
  const match = DEGREES_PATTERN.exec(cell.trim().replace(',', '.'));
  if (!match) return NaN;
  const [, prefix, degrees, minutes = 0, seconds = 0, suffix] = match;
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = Number(degrees) + minutes / 60 + seconds / 3600;
  return /[SW]/i.test(prefix ?? suffix ?? '') ? -magnitude : magnitude;
}
