export { chooseCellSize, listValidCellSizes } from './chooseCellSize.js';
export { findPolygonCrossings } from './crossings.js';
export { estimateSharedAreaHa } from './estimateSharedAreaHa.js';
export { findFieldOverlap } from './findFieldOverlap.js';
export * from './limits.js';
export { orientPolygon } from './rings.js';
export { validateBoundary } from './validateBoundary.js';
export {
  countPolygonVertices,
  isGeographicPosition,
  isRingList,
  validatePolygonShape,
} from './validatePolygonShape.js';
export * from './formatBoundaries.js';
export * from './parcels.js';
export * from './track.js';
export * from './trackGaps.js';
