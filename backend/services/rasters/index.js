export { createGeoreference, readPixelTransform } from './georeference.js';
export { readSystemDeclaration } from './geoKeys.js';
export { openGeoTiff } from './openGeoTiff.js';
