export { compareLayers, createDifferenceLayer } from './compareLayers.js';
export { createMetricSelection, suggestComparison } from './defaultSelections.js';
export { indexCellHistories, selectHistoryPeriod } from './history.js';
export { computeLayerStatistics } from './layerStatistics.js';
export * from './prescription.js';
export { findWeakestAreas } from './weakestAreas.js';
export { writeShapefileArchive } from './writeShapefileArchive.js';
export { ZONE_COUNTS, classifyZones } from './zones.js';
