import { selectValues } from '../../datasets/createDataset.js';
import { loadDeviceValues, loadMetricReadings } from '../../datasets/index.js';
import { measureCells } from '../../grid/index.js';
import { listFlaggedIndexes } from '../../operations/arrays.js';
import { parseDisabledRules, summarizeOperation } from '../../operations/index.js';
import { loadOperationDatasets } from '../../operations/loadOperationDatasets.js';
import { levelElevations } from '../../relief/levelElevations.js';
import { containsDay } from '../../time/index.js';
import { aggregateCells, aggregateField } from './aggregateReadings.js';
import { locateReadings } from './locateReadings.js';
import { findMajorityCategories } from './majorityCategories.js';
import { computeRainfallTotals } from './rainfall.js';
import { summarizeMap } from './summarizeMap.js';

/** A harvester logs 0 for these while its sensor has no sample. */
const SAMPLED_QUANTITY_IDS = ['grainMoisture', 'dryMatter', 'protein'];

/** A standard CSV and version 1 data keep the plain daily mean of the containing cell. */
const isPlainDataset = (dataset) => dataset.isStandardFormat || dataset.isVersion1;

function removeZeroReadings(readings) {
  const { values } = readings;
  if (!values.includes(0)) return readings;
  const indexes = listFlaggedIndexes(values);
  const selectRows = (column) =>
    ArrayBuffer.isView(column) ? selectValues(column, indexes) : column;
  return Object.fromEntries(
    Object.entries(readings).map(([name, column]) => [name, selectRows(column)]),
  );
}

function hasMachineLog({ source, columns }, period) {
  const isInPeriod = ({ id, dayKeys }) =>
    period.datasetIds?.includes(id) ?? dayKeys.some((dayKey) => containsDay(period, dayKey));
  return (
    source === 'machine' &&
    columns.some(({ dataset }) => !isPlainDataset(dataset) && isInPeriod(dataset))
  );
}

/** The readings of `metric` in `period`, with their cells and `usesCellGround`. */
export async function loadLocatedReadings(context, { metric, period, wholePeriod }) {
  const { grid, loadChunk, rowCache } = context;
  const readings = await loadMetricReadings({
    metric,
    period,
    datasetIds: period.datasetIds,
    loadChunk,
    rowCache,
  });
  // The raw view of a cleaned layer is as plain as a standard CSV's.
  const usesCellGround = hasMachineLog(metric, period) && !wholePeriod?.isCleaned;
  const hasEmptySamples = usesCellGround && SAMPLED_QUANTITY_IDS.includes(metric.quantityId);
  return {
    usesCellGround,
    ...locateReadings(
      hasEmptySamples ? removeZeroReadings(readings) : readings,
      grid,
      usesCellGround,
    ),
  };
}

async function summarizeRawReadings(context, choice) {
  const { grid, loadChunk } = context;
  const { metric, period } = choice;
  const readings = await loadLocatedReadings(context, choice);
  const { usesCellGround } = readings;
  const cells = aggregateCells(readings, grid.cellCount);
  if (metric.isCategorical) {
    const { majority, categories } = findMajorityCategories(readings, grid);
    return { cells: { ...cells, majority }, field: null, categories, usesCellGround };
  }

  const field = aggregateField(readings);
  // A machine logs more rows where it drives slowly, so the mean of its rows favours that ground.
  if (field && usesCellGround) field.mean = measureCells(grid, cells.mean).mean;
  const devices =
    metric.source === 'sensor' ? await loadDeviceValues({ metric, period, loadChunk }) : [];
  const summary = { cells, field, devices, usesCellGround };
  if (metric.quantityId === 'elevation')
    return { ...summary, levelledHeightsM: levelElevations(readings, grid) };
  if (metric.quantityId !== 'rainfall') return summary;
  const { cellTotals, ...rainfall } = computeRainfallTotals(
    readings,
    grid.cellCount,
    context.field.timeZone,
  );
  return { ...summary, cells: { ...cells, total: cellTotals }, rainfall };
}

/**
 * Reduces the rows of a layer choice to everything shown for it, in the metric's own unit: `cells`
 * (one array per statistic), `field` (null without readings on the field), `devices`, and
 * `rainfall` or `categories` for such metrics. A cleaned period adds `cells.cleaned` and
 * `operation`. The phone and the server run the same code.
 */
export async function computeReadingSummary(context, choice) {
  if (choice.period.isMap) return summarizeMap(context, choice);
  const summary = await summarizeRawReadings(context, choice);
  if (!choice.period.isCleaned) return summary;
  const { values, operation } = summarizeOperation({
    grid: context.grid,
    datasets: await loadOperationDatasets(context, choice),
    disabledRules: parseDisabledRules(choice.selection.disabledRules),
  });
  return { ...summary, cells: { ...summary.cells, cleaned: values }, operation };
}
