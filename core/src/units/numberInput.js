const DECIMAL_MARKS = { en: '.', hu: ',' };
const PLAIN_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a typed number. Returns `{ value }`, which is undefined for empty text, or
 * `{ value: NaN, reason }`. Either decimal mark is accepted, because a phone's keypad has only the
 * one of its region: `keypadDecimalMark`.
 */
export function parseNumberInput(text, locale, keypadDecimalMark = DECIMAL_MARKS[locale]) {
  const input = text.trim().replace('−', '-').replace(/\s/g, ' ');
  if (input === '') return { value: undefined };
  const [, integerText, groupMark, fractionText = ''] = GROUPED_PATTERN.exec(input) ?? [];
  if (PLAIN_PATTERN.test(input)) {
    if (!groupMark || groupMark === DECIMAL_MARKS[locale]) {
      return { value: Number(input.replace(',', '.')) };
    }
    // Only English groups with the other language's decimal mark, and a wrong guess is 1000-fold.
    if (locale !== 'en' || groupMark === keypadDecimalMark) {
      return { value: NaN, reason: 'ambiguousNumberInput' };
    }
  }
  if (!groupMark) return { value: NaN, reason: 'invalidNumberInput' };
  return { value: Number(`${integerText.split(groupMark).join('')}.${fractionText}`) };
}

/** The text that `parseNumberInput` reads as `value`. */
export function formatNumberInput(value, locale) {
  return Number.isFinite(value) ? String(value).replace('.', DECIMAL_MARKS[locale]) : '';
}
