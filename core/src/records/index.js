export * from './createRecordDocument.js';
export * from './entryCells.js';
export * from './eventFilters.js';
export * from './eventTypes.js';
export * from './markerGeometry.js';
export * from './recordLimits.js';
export * from './recordTypes.js';
export * from './recordVersions.js';
