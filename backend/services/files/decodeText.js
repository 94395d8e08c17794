import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const DETECTED_ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'windows-1250', 'windows-1252'];

/** The detector sees only the start of a file, so its ASCII is read as UTF-8. Null means binary. */
export function detectEncoding(bytes) {
  const { encoding } = detect(bytes, { detectEncodings: DETECTED_ENCODINGS });
  return encoding?.toLowerCase().replace('ascii', 'utf-8') ?? 'utf-8';
}

/** `encoding` is the user's choice, or the one that the file declares. */
export function decodeText(bytes, encoding) {
  return iconv.decode(bytes, encoding ?? detectEncoding(bytes));
}
