import { decodeText } from '../files/index.js';

const [SPACE, COMMA, MINUS, POINT, ZERO] = [...' ,-.0'].map((character) => character.charCodeAt(0));
const POWERS_OF_TEN = Float64Array.from({ length: 23 }, (_, exponent) => Number(`1e${exponent}`));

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

/** Consecutive records mostly repeat their text, which is then decoded once. */
function createTextReader(length, encoding) {
  const lastBytes = Buffer.alloc(length);
  let lastText = '';
  return (bytes, startOffset) => {
    let difference = 0;
    let allBits = 0;
    let textLength = 0;
    for (let index = 0; index < length; index++) {
      const byte = bytes[startOffset + index];
      difference |= byte ^ lastBytes[index];
      allBits |= byte;
      lastBytes[index] = byte;
      if (byte > SPACE) textLength = index + 1;
    }
    if (difference === 0) return lastText;
    const text =
      allBits < 0x80
        ? lastBytes.toString('latin1', 0, textLength)
        : decodeText(lastBytes.subarray(0, textLength), encoding);
    return (lastText = text.trimStart());
  };
}

/** Returns `readValue(bytes, startOffset, endOffset)` for a field's number, or else its text. */
export function createFieldReader(field, encoding) {
  if (isNumericField(field)) return readNumber;
  const readText = createTextReader(field.length, encoding);
  if (field.type !== 'D') return readText;
  return (bytes, startOffset) =>
    /^([12]\d{3})(\d\d)(\d\d)$/.exec(readText(bytes, startOffset))?.slice(1).join('-') ?? '';
}
