export { CHUNK_FORMAT, decodeChunk, encodeChunk, getReadingChunkId } from './chunks.js';
export {
  IMPORT_KINDS,
  createDataset,
  describeColumns,
  isMapDataset,
  selectDatasetRows,
  summarizeValues,
} from './createDataset.js';
export { addImportEvents, createImportEvent } from './importEvents.js';
export {
  getDefaultDeviceName,
  isMapImport,
  listDatasets,
  listSensorDevices,
} from './listDatasets.js';
export { loadDeviceValues, loadMetricReadings, loadRows } from './loadRows.js';
export {
  buildMetricCatalog,
  findMetric,
  getMetricLabel,
  summarizeMetric,
} from './metricCatalog.js';
export { findMetricChunks, getMetricVersion } from './metricSlices.js';
export { createMemoryImports, findFirstRow, packDatasets } from './packDatasets.js';
export { parseImportRecord } from './parseImportRecord.js';
