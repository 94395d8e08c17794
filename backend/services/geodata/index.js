export { createShapeList } from './createShapeList.js';
export { isNumericField } from './dbfFields.js';
export { listCandidateSystems } from './listCandidateSystems.js';
export { openGeoJson } from './openGeoJson.js';
export { placeFeatures, placePoints } from './placeCoordinates.js';
export { openShapefile, readShapefile } from './readShapefile.js';
export { getFirstPoint, reprojectPoint } from './reprojectFeatures.js';
export { resolveSystem } from './resolveSystem.js';
