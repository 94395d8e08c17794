export { assertUnpackedSize, isZipArchive, packArchive, unpackArchive } from './archive.js';
export { assertTableSize } from './assertTableSize.js';
export { decodeText } from './decodeText.js';
export { decodeUpload } from './decodeUpload.js';
export { isIsoxmlArchive, readIsoxmlArchive } from './readIsoxmlArchive.js';
