import { findMetricChunks } from '../datasets/index.js';
import { findElevation } from '../relief/findElevation.js';
import { DAY_MS, createDayPeriod, getDayKey } from '../time/index.js';
import { listLayerMetrics, resolveLayer } from './registry.js';
import { hashSummaryInputs } from './summaries/storedSummaries.js';

const IMPORTED_SOURCES = ['sensor', 'machine', 'maps'];
/** Reaches the sowing of any crop that is in the ground, whether or not its season was entered. */
const SEASON_DURATION_MS = 365 * DAY_MS;
const SENSOR_DAY_COUNT = 7;

const hasStoredValues = (period) => period.isOperation || period.isMap;

/** This season's operations and maps, each metric's latest, and every harvest, for stability. */
function listStoredSelections({ source, key, quantityId, periods }, firstDayKey) {
  const isNeeded = (period) =>
    period.lastDayKey >= firstDayKey || period === periods.at(-1) || quantityId === 'yield';
  return periods
    .filter((period) => hasStoredValues(period) && isNeeded(period))
    .map(({ id, lastDayKey }) => ({
      source,
      metricKey: key,
      dayKey: lastDayKey,
      span: 'whole',
      periodId: id,
    }));
}

function listSensorChunks(metric, timeZone) {
  const dayKeys = metric.dayKeys.slice(-SENSOR_DAY_COUNT);
  return findMetricChunks(metric, createDayPeriod(dayKeys[0], dayKeys.at(-1), timeZone));
}

/** Every column of each estimate's latest round, since a sample's name and depth are columns too. */
function listSampleChunks(catalog, metrics) {
  const datasetIds = new Set(metrics.flatMap(({ periods }) => periods.at(-1)?.round?.datasetIds));
  return catalog.flatMap(({ columns }) =>
    findMetricChunks({ columns: columns.filter(({ dataset }) => datasetIds.has(dataset.id)) }),
  );
}

/**
 * What a device must store to show the field's layers offline: the `choices` whose cell values the
 * server computes, each with its summary's `version`, and the `chunks` of sensors and soil samples.
 */
export function planOfflineLayers(context, nowMs) {
  const { timeZone } = context.field;
  const firstDayKey = getDayKey(nowMs - SEASON_DURATION_MS, timeZone);
  const allMetrics = IMPORTED_SOURCES.flatMap((source) => listLayerMetrics(context, source));
  const metrics = allMetrics.filter(({ isTelemetry }) => !isTelemetry);
  const choices = [
    ...metrics.flatMap((metric) => listStoredSelections(metric, firstDayKey)),
    findElevation(allMetrics)?.selection,
  ]
    .filter(Boolean)
    .map((selection) => resolveLayer(context, selection))
    .map((choice) => ({ ...choice, version: hashSummaryInputs(context, choice) }));
  const chunks = [
    ...metrics
      .filter(({ source }) => source === 'sensor')
      .flatMap((metric) => listSensorChunks(metric, timeZone)),
    ...choices
      .filter(({ metric }) => metric.source === 'sensor')
      .flatMap(({ metric, period }) => findMetricChunks(metric, period)),
    ...listSampleChunks(context.catalog, metrics),
  ];
  const listDistinct = (items, getKey) => [
    ...new Map(items.map((item) => [getKey(item), item])).values(),
  ];
  return {
    choices: listDistinct(
      choices.filter(({ period }) => hasStoredValues(period)),
      ({ version }) => version,
    ),
    chunks: listDistinct(chunks, ({ importId, chunkIndex }) => `${importId}/${chunkIndex}`),
  };
}
