export { compareLayers, createDifferenceLayer } from './compareLayers.js';
export { hasCellHistory, loadCellHistories, selectHistoryPeriod } from './history.js';
export { computeLayerStatistics, measureClasses } from './layerStatistics.js';
export * from './prescription.js';
export { suggestComparison } from './suggestComparison.js';
export { findWeakestAreas } from './weakestAreas.js';
export { writeShapefileArchive } from './writeShapefileArchive.js';
export { ZONE_COUNTS, classifyZones } from './zones.js';
