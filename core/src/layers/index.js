export * from './colorScale.js';
export * from './createLayer.js';
export * from './createMemoryLayerContext.js';
export * from './gridPaths.js';
export { WEATHER_METRICS } from './providers/weatherProvider.js';
export * from './registry.js';
export { SELECTION_KEYS, listPeriodChoices } from './selection.js';
export * from './summaries/storedSummaries.js';
export { computeReadingSummary } from './summaries/summarizeReadings.js';
