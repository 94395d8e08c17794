const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUP_SPACE_PATTERN = /(\d)\s(?=\d{3}(\D|$))/g;

/** Parses a typed number whose decimal mark is a point or a comma. Returns NaN for other text. */
export function parseDecimalInput(text) {
  const compactText = String(text ?? '')
    .trim()
    .replace('−', '-')
    .replace(GROUP_SPACE_PATTERN, '$1');
  return DECIMAL_PATTERN.test(compactText) ? Number(compactText.replace(',', '.')) : NaN;
}
