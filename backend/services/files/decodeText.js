import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const DETECTED_ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'windows-1250', 'windows-1252'];
const SAMPLE_BYTE_COUNT = 200_000;
/** Rows of numbers say nothing about the encoding, and would outweigh a table's header. */
const NUMBERS_PATTERN = /[\d.,;:\r\n\t -]{2,}/g;

/** The detector sees only the start of a file, so its ASCII is read as UTF-8. Null means binary. */
export function detectEncoding(bytes) {
  const sample = Buffer.from(bytes.subarray(0, SAMPLE_BYTE_COUNT))
    .toString('latin1')
    .replace(NUMBERS_PATTERN, ' ');
  const { encoding } = detect(Buffer.from(sample, 'latin1'), {
    detectEncodings: DETECTED_ENCODINGS,
  });
  return encoding?.toLowerCase().replace('ascii', 'utf-8') ?? 'utf-8';
}

/** `encoding` is the user's choice, or the one that the file declares. */
export function decodeText(bytes, encoding) {
  return iconv.decode(bytes, encoding ?? detectEncoding(bytes));
}
