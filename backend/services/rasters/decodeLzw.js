const [CLEAR_CODE, END_CODE, FIRST_CODE] = [256, 257, 258];
const [MIN_CODE_BITS, MAX_CODE_BITS] = [9, 12];

// Each string of the table is a range of the output, so a code is decoded by copying that range.
const starts = new Int32Array(2 ** MAX_CODE_BITS);
const lengths = new Int32Array(2 ** MAX_CODE_BITS);

/** Decodes at most `maxByteCount` bytes of TIFF's LZW. geotiff's decoder is slow and unbounded. */
export function decodeLzw(input, maxByteCount) {
  const output = new Uint8Array(maxByteCount);
  let [inputIndex, outputIndex, bits, bitCount, previousLength] = [0, 0, 0, 0, 0];
  let codeBits = MIN_CODE_BITS;
  let nextCode = FIRST_CODE;
  while (outputIndex < maxByteCount && inputIndex < input.length) {
    for (; bitCount < codeBits; bitCount += 8) bits = (bits << 8) | input[inputIndex++];
    bitCount -= codeBits;
    const code = (bits >> bitCount) & ((1 << codeBits) - 1);
    if (code === END_CODE) break;
    if (code === CLEAR_CODE) {
      codeBits = MIN_CODE_BITS;
      nextCode = FIRST_CODE;
      previousLength = 0;
      continue;
    }
    if (previousLength > 0 && nextCode < starts.length) {
      starts[nextCode] = outputIndex - previousLength;
      lengths[nextCode++] = previousLength + 1;
      // TIFF widens its codes one entry early.
      if (nextCode + 1 === 1 << codeBits && codeBits < MAX_CODE_BITS) codeBits++;
    }
    if (code < CLEAR_CODE) {
      output[outputIndex++] = code;
      previousLength = 1;
      continue;
    }
    if (code >= nextCode) throw new Error(`LZW code ${code} is not in the table`);
    previousLength = lengths[code];
    for (let index = starts[code], end = index + previousLength; index < end; index++) {
      output[outputIndex++] = output[index];
    }
  }
  return output.subarray(0, outputIndex);
}
