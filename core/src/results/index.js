export * from './createResultsWorkbook.js';
export * from './farmResults.js';
export * from './harvestSummary.js';
export * from './loadFieldReport.js';
export * from './prices.js';
export * from './reportSchema.js';
export * from './seasonResults.js';
