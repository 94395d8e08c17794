export { decodeReadingChunk, getReadingChunkId } from './chunks.js';
export { createReadingsLayer } from './createReadingsLayer.js';
export { createReadingsTemplate } from './createReadingsTemplate.js';
export { getMetricKey } from './metricNames.js';
export { locateReadings } from './locateReadings.js';
export { IMPORT_KINDS, createManifestOverlapTest, packReadings } from './manifests.js';
export { mergeReadingChunks } from './mergeReadingChunks.js';
export { buildMetricCatalog, findMetricChunks } from './metricCatalog.js';
export {
  READING_STATISTICS,
  createDayPeriod,
  listMetricPeriods,
  resolveReadingSelection,
} from './resolveReadingSelection.js';
export { summarizeReadings } from './summarizeReadings.js';
