/** A double holds any decimal of this many significant digits. */
const EXACT_DIGIT_COUNT = 15;
const FLOAT32_DIGIT_COUNT = 7;
const MAX_RELATIVE_NOISE = 4 * Number.EPSILON;

export const roundToDigits = (value, digitCount) => Number(value.toPrecision(digitCount));

/**
 * `value` with all of its digits, unless it is a short decimal with a rounding error: that of a
 * unit conversion (8029.999999999999) or of a 32-bit source (8.029999732971191).
 */
export function formatDecimal(value) {
  const text = String(value);
  if (text.length <= EXACT_DIGIT_COUNT || Number.isInteger(value)) return text;

  const shortValue = roundToDigits(value, EXACT_DIGIT_COUNT - 2);
  if (Math.abs(shortValue - value) <= MAX_RELATIVE_NOISE * Math.abs(value))
    return String(shortValue);
  if (roundToDigits(value, EXACT_DIGIT_COUNT) === value) return text;
  const float32Value = roundToDigits(value, FLOAT32_DIGIT_COUNT);
  return Math.fround(float32Value) === value ? String(float32Value) : text;
}
