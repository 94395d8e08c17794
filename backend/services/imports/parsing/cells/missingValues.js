import { parseNumber } from './numbers.js';
import { isEmptyCell } from './text.js';

const MISSING_NUMBERS = [-999, -9999, -99999, -999.9, -9999.9];
const MISSING_TEXT_PATTERN =
  /^([+-]?(nan|inf|infinity|∞)|#?n\/?a|null|none|nincs adat|#hiányzik|[-–—*]+(\.-+)?)$/;

export function listMissingNumbers(extraCodes) {
  return [...MISSING_NUMBERS, ...extraCodes.map((code) => parseNumber(code, null))].filter(
    Number.isFinite,
  );
}

/** Recognises the standard missing-value codes and the user's `extraCodes`. */
export function createMissingValueMatcher(extraCodes) {
  const extraTexts = extraCodes.map((code) => code.trim().toLowerCase());
  const numbers = listMissingNumbers(extraCodes);

  /** `value` is the parsed `cell`. */
  return function isMissingValue(cell, value) {
    if (!Number.isNaN(value)) return numbers.includes(value);
    if (typeof cell !== 'string' || isEmptyCell(cell)) return true;
    const text = cell.trim().toLowerCase();
    return MISSING_TEXT_PATTERN.test(text) || extraTexts.includes(text);
  };
}

export const isStandardMissingValue = createMissingValueMatcher([]);
