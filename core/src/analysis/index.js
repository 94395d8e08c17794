export * from './compareLayers.js';
export { hasCellHistory, loadCellHistories, selectHistoryPeriod } from './history.js';
export { computeLayerStatistics, measureClasses } from './layerStatistics.js';
export { suggestComparison } from './suggestComparison.js';
