import { Zip, ZipDeflate, strToU8 } from 'fflate';

// The content of an exported file is a string, a Uint8Array, or an iterable of either. A generator
// runs only as far as its file has been written, so no large file is ever whole in memory.

/** Encoding and compressing this many characters or bytes takes a few milliseconds. */
const PIECE_LENGTH = 65_536;
/** Yielded where the compressor has no output yet, so that the writer can still pause. */
const NO_BYTES = new Uint8Array(0);

/** `content` as Uint8Arrays of about `PIECE_LENGTH`. */
export function* encodeContent(content) {
  const isWhole = typeof content === 'string' || ArrayBuffer.isView(content);
  let text = '';
  function* splitBytes(bytes) {
    for (let offset = 0; offset < bytes.length; offset += 2 * PIECE_LENGTH) {
      yield bytes.subarray(offset, offset + 2 * PIECE_LENGTH);
    }
  }
  for (const piece of isWhole ? [content] : content) {
    if (piece === NO_BYTES) yield piece;
    else if (typeof piece !== 'string') yield* splitBytes(piece);
    else if ((text += piece).length >= PIECE_LENGTH) {
      yield* splitBytes(strToU8(text));
      text = '';
    }
  }
  yield* splitBytes(strToU8(text));
}

/** Generators of a ZIP archive's bytes: `encodeEntry` for each file in turn, then `encodeEnd`. */
export function createZipEncoder() {
  const output = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  return {
    *encodeEntry(path, content, level) {
      // Also at level 0: Java's ZipInputStream refuses a stored entry whose size follows its data.
      const entry = new ZipDeflate(path, { level });
      zip.add(entry);
      for (const bytes of encodeContent(content)) {
        entry.push(bytes);
        yield* output.length > 0 ? output.splice(0) : [NO_BYTES];
      }
      entry.push(NO_BYTES, true);
      yield* output.splice(0);
    },
    *encodeEnd() {
      zip.end();
      yield* output.splice(0);
    },
  };
}

/** The JSON of `object`, an item of its arrays at a time. */
export function* encodeJson(object) {
  yield '{';
  for (const [keyIndex, [key, value]] of Object.entries(object).entries()) {
    yield `${keyIndex > 0 ? ',' : ''}\n${JSON.stringify(key)}:`;
    if (!Array.isArray(value)) {
      yield JSON.stringify(value);
      continue;
    }
    yield '[';
    for (const [index, item] of value.entries())
      yield `${index > 0 ? ',' : ''}\n${JSON.stringify(item)}`;
    yield ']';
  }
  yield '}\n';
}
