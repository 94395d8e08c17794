import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

// chardet takes 0.25 s per megabyte, and a sample alone misses UTF-8 that starts after it.
const SAMPLE_BYTE_COUNT = 64 * 1024;

export function decodeText(bytes) {
  const encoding = isUtf8(bytes) ? 'utf8' : chardet.detect(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  return iconv.decode(bytes, encoding);
}
