import { getMetricLabel, getMetricVersion } from '../datasets/index.js';
import { hashGrid, hashValue } from '../layers/summaries/storedSummaries.js';
import { listOperations } from '../operations/listOperations.js';
import { getQuantity } from '../quantities/index.js';
import { createDayPeriod } from '../time/index.js';
import { estimateCells } from './estimateCells.js';
import { getEstimateKey } from './getEstimateKey.js';
import { MAX_POINT_COUNT } from './interpolateSamples.js';
import { listDepths, loadSamples } from './loadSamples.js';
import { getPlanName } from './samplingPlans.js';

/** The statistic of the shallowest samples. Each deeper one is named by its depth. */
const TOPSOIL = 'estimate';
/** Readings at several positions on more days are those of fixed probes. */
const MAX_SURVEY_DAY_COUNT = 31;
/** A sampled point has a row for each depth. */
const MAX_ROWS_PER_POINT = 3;

/** Laboratory results, or a survey with fewer points than the field has cells. */
function isSampleDataset(dataset, grid) {
  const { operationType, columns } = dataset;
  if (dataset.geometryType !== 'points' || dataset.isStationary || dataset.taskKey) return false;
  if (operationType === 'soilSampling') return true;
  if (operationType === 'logger')
    return columns.some(({ quantityId }) => getQuantity(quantityId)?.group === 'laboratory');
  return (
    operationType === 'survey' &&
    !dataset.isStandardFormat &&
    dataset.rowCount < grid.cellCount &&
    dataset.dayKeys.length <= MAX_SURVEY_DAY_COUNT
  );
}

/** A scanner's readings in a cell say more about it than an estimate from merged points. */
const isSparseSampling = (dataset, grid) =>
  isSampleDataset(dataset, grid) &&
  dataset.rowCount <= MAX_ROWS_PER_POINT * Math.max(grid.cellCount, MAX_POINT_COUNT);

/** One period per sampling round, on the round's last day, so that the slider steps by rounds. */
function listPeriods({ grid, localization: { translate } }, metric) {
  const datasets = metric.columns
    .filter(({ dataset, columnIndex }) => dataset.columns[columnIndex].valueCount > 0)
    .filter(({ dataset }) => isSampleDataset(dataset, grid))
    .map(({ dataset }) => ({
      ...dataset,
      operationType: 'soilSampling',
      dayKeys: dataset.dayKeys.filter((dayKey) => metric.dayKeys.includes(dayKey)),
    }));
  return listOperations(datasets).map((round) => {
    const [topDepth, ...deeperDepths] = listDepths(
      datasets
        .filter(({ id }) => round.datasetIds.includes(id))
        .flatMap(({ columns }) => columns)
        .flatMap(({ quantityId, categories }) => (quantityId === 'sampleDepth' ? categories : [])),
    );
    return {
      id: round.id,
      firstDayKey: round.lastDayKey,
      lastDayKey: round.lastDayKey,
      label: translate('soil.estimate.round'),
      statistics: [
        { value: TOPSOIL, label: translate(`soil.estimate.${topDepth ? 'topsoil' : 'statistic'}`) },
        ...deeperDepths.map((depth) => ({ value: depth, label: depth })),
      ],
      round,
    };
  });
}

/**
 * A continuous map of each sampled column. A metric names the catalogue's `measuredMetric`, and
 * `isDefault` if that has sparse samples alone.
 */
export const estimateProvider = {
  inputName: 'catalog',

  listMetrics: (context) =>
    context.catalog.flatMap((metric) => {
      const periods =
        metric.isCategorical || metric.isTelemetry ? [] : listPeriods(context, metric);
      if (periods.length === 0) return [];
      const { translate, language } = context.localization;
      const { name, unit, quantityId, palette } = metric;
      return {
        key: getEstimateKey(metric),
        label: translate('soil.estimate.label', { metric: getMetricLabel(metric, language) }),
        name,
        unit,
        quantityId,
        palette,
        statistics: periods.at(-1).statistics,
        dayKeys: periods.map(({ lastDayKey }) => lastDayKey),
        periods,
        measuredMetric: metric,
        isDefault: metric.columns.every(({ dataset }) => isSparseSampling(dataset, context.grid)),
      };
    }),

  getVersion: ({ field, grid }, { metric, period, selection }) =>
    hashValue([
      [hashGrid(grid), field.timeZone],
      [getMetricVersion(metric.measuredMetric), period.round, selection.statistic],
    ]),

  async loadValues(context, { metric, period: { round }, selection: { statistic } }) {
    const { timeZone } = context.field;
    const { samples, depth } = await loadSamples(context, {
      metric: metric.measuredMetric,
      round: { ...round, ...createDayPeriod(round.firstDayKey, round.lastDayKey, timeZone) },
      depth: statistic === TOPSOIL ? undefined : statistic,
    });
    const { values, points, ...estimate } = estimateCells(context.grid, samples);
    return {
      label: metric.label,
      values,
      overlay: {
        points: points.map((point, id) => ({ ...point, id })),
        unit: metric.unit,
        markerNames: samples.map(({ name }) => name).filter(getPlanName),
      },
      estimate: { ...estimate, samples, depth },
    };
  },
};
