import { decodeText } from '../files/index.js';

const [SPACE, COMMA, MINUS, POINT, ZERO] = [...' ,-.0'].map((character) => character.charCodeAt(0));
const POWERS_OF_TEN = Float64Array.from({ length: 23 }, (_, exponent) => Number(`1e${exponent}`));
const WORD_BYTES = 8;

export const isNumericField = ({ type }) => type === 'N' || type === 'F';

/** Reads plain decimals without creating a string. Blanks and overflow asterisks give NaN. */
function readNumber(bytes, startOffset, endOffset) {
  let offset = startOffset;
  while (offset < endOffset && bytes[offset] <= SPACE) offset++;
  if (offset === endOffset) return NaN;
  const sign = bytes[offset] === MINUS ? -1 : 1;
  let digits = 0;
  let decimalCount = -1;
  // Trailing zeros are not counted, so GDAL's 15 decimals still divide exactly.
  let significand = NaN;
  let exponent = 0;
  for (offset += sign < 0 ? 1 : 0; offset < endOffset; offset++) {
    const digit = bytes[offset] - ZERO;
    if (digit >= 0 && digit <= 9) {
      digits = digits * 10 + digit;
      if (decimalCount >= 0) decimalCount++;
      if (digit === 0 && decimalCount > 1) continue;
      significand = digits;
      exponent = Math.max(decimalCount, 0);
    } else if (decimalCount < 0 && (bytes[offset] === POINT || bytes[offset] === COMMA)) {
      decimalCount = 0;
    } else break;
  }
  if (
    offset === endOffset &&
    significand <= Number.MAX_SAFE_INTEGER &&
    exponent < POWERS_OF_TEN.length
  ) {
    return (sign * significand) / POWERS_OF_TEN[exponent];
  }
  return parseFloat(bytes.toString('latin1', startOffset, endOffset).replace(',', '.'));
}

export function readText(bytes, startOffset, endOffset, encoding) {
  let textEndOffset = endOffset;
  while (textEndOffset > startOffset && bytes[textEndOffset - 1] <= SPACE) textEndOffset--;
  let allBits = 0;
  for (let offset = startOffset; offset < textEndOffset; offset++) allBits |= bytes[offset];
  const text =
    allBits < 0x80
      ? bytes.toString('latin1', startOffset, textEndOffset)
      : decodeText(bytes.subarray(startOffset, textEndOffset), encoding);
  return text.trimStart();
}

/** The number, or else the text, of `field` in the record that starts at `offset` of `bytes`. */
export function readFieldValue(field, bytes, offset, encoding) {
  const startOffset = offset + field.recordOffset;
  if (isNumericField(field)) return readNumber(bytes, startOffset, startOffset + field.length);
  const text = readText(bytes, startOffset, startOffset + field.length, encoding);
  if (field.type !== 'D') return text;
  return /^([12]\d{3})(\d\d)(\d\d)$/.exec(text)?.slice(1).join('-') ?? '';
}

/**
 * Whether `field` has the same bytes in the records at `offset` and `otherOffset` of `view`. They
 * are compared eight at a time as floats, so a shorter field, or bytes that spell NaN, give false.
 */
export function isFieldEqual({ recordOffset, length }, view, offset, otherOffset) {
  if (length < WORD_BYTES) return false;
  for (let index = recordOffset + length - WORD_BYTES; index > recordOffset; index -= WORD_BYTES) {
    if (view.getFloat64(offset + index, true) !== view.getFloat64(otherOffset + index, true))
      return false;
  }
  return (
    view.getFloat64(offset + recordOffset, true) ===
    view.getFloat64(otherOffset + recordOffset, true)
  );
}
