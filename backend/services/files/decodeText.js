import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

// chardet takes 0.25 s per megabyte, and gives any bytes a confidence of 10 as Shift JIS.
const SAMPLE_BYTE_COUNT = 64 * 1024;
const BASELINE_CONFIDENCE = 10;

// One header row is too little text to tell Hungarian from Latin-1, which differs in these letters.
const HUNGARIAN_LETTERS = { õ: 'ő', û: 'ű', Õ: 'Ő', Û: 'Ű' };

export function decodeText(bytes) {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const [match] = chardet.analyse(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  return iconv
    .decode(bytes, match?.confidence > BASELINE_CONFIDENCE ? match.name : 'latin1')
    .replace(/[õûÕÛ]/g, (letter) => HUNGARIAN_LETTERS[letter]);
}
