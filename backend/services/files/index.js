export {
  assertUnpackedSize,
  findEntry,
  isZipArchive,
  packArchive,
  unpackArchive,
} from './archive.js';
export { assertTableSize } from './assertTableSize.js';
export { decodeText, detectEncoding } from './decodeText.js';
export { isIsoxmlArchive, readIsoxmlArchive } from './readIsoxmlArchive.js';
