import { isAscii, isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const DETECTED_ENCODINGS = ['utf-16', 'windows-1250', 'windows-1252'];
const SAMPLE_BYTE_COUNT = 128 * 1024;
/** Windows-1250 has no m² or m³, but the detector's language models know no units. */
const SUPERSCRIPT_UNIT_PATTERN = /[/([]c?m[\xb2\xb3](?![a-z])/;

/**
 * The encoding of `bytes`. A file's own `declaredEncoding` is stale if it was saved again as UTF-8.
 * The detector sees no digits or separators, which would outweigh the one header row of a table.
 */
export function detectEncoding(bytes, declaredEncoding) {
  const isDeclared = iconv.encodingExists(declaredEncoding ?? '');
  if (isUtf8(bytes) && !(isDeclared && isAscii(bytes))) return 'utf-8';
  if (isDeclared) return declaredEncoding;
  const sample = bytes.toString('latin1', 0, SAMPLE_BYTE_COUNT);
  if (SUPERSCRIPT_UNIT_PATTERN.test(sample)) return 'windows-1252';
  const words = Buffer.from(sample.replace(/[\t-@]+/g, ' '), 'latin1');
  return detect(words, { detectEncodings: DETECTED_ENCODINGS }).encoding?.toLowerCase() ?? 'utf-8';
}

export function decodeText(bytes, encoding) {
  return iconv.decode(bytes, encoding ?? detectEncoding(bytes));
}
