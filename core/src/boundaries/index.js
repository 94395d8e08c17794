export { chooseCellSize, listValidCellSizes } from './chooseCellSize.js';
export * from './limits.js';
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
