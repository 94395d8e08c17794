export * from './createResultsWorkbook.js';
export * from './farmResults.js';
export * from './harvestSummary.js';
export * from './prices.js';
export * from './seasonResults.js';
