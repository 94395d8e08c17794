export { decodeReadingChunk, getReadingChunkId } from './chunks.js';
export { createReadingsLayer } from './createReadingsLayer.js';
export { locateReadings } from './locateReadings.js';
export { createManifestOverlapTest, packReadings } from './manifests.js';
export { mergeReadingChunks } from './mergeReadingChunks.js';
export { buildMetricCatalog, findMetricChunks } from './metricCatalog.js';
export {
  READING_STATISTICS,
  createDayPeriod,
  resolveReadingSelection,
} from './resolveReadingSelection.js';
export { summarizeReadings } from './summarizeReadings.js';
