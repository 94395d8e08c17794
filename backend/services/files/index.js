export { assertUnpackedSize, packArchive } from './archive.js';
export { assertTableSize } from './assertTableSize.js';
export { decodeText, detectEncoding } from './decodeText.js';
export { isBinary } from './detectFormat.js';
export { getUnitName, listFileUnits } from './listFileUnits.js';
export { listChildren, readTaskData } from './readTaskData.js';
export { findBandRole } from './spectralBands.js';
export { decodeXml, scanXml } from './xml.js';
