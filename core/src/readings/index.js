export { createReadingsLayer } from './createReadingsLayer.js';
export { createReadingsTemplate } from './createReadingsTemplate.js';
export { locateReadings } from './locateReadings.js';
export {
  READING_STATISTICS,
  createDayPeriod,
  listMetricPeriods,
  resolveReadingSelection,
} from './resolveReadingSelection.js';
export { summarizeReadings } from './summarizeReadings.js';
export * from '../datasets/index.js';
export * from '../quantities/index.js';
