import { loadDeviceValues, loadMetricReadings } from '../../datasets/index.js';
import { measureCells } from '../../grid/index.js';
import { containsDay } from '../../time/index.js';
import { isPlainDataset } from '../operations.js';
import { aggregateCells, aggregateField } from './aggregateReadings.js';
import { locateReadings } from './locateReadings.js';
import { findMajorityCategories } from './majorityCategories.js';
import { computeRainfallTotals } from './rainfall.js';

function hasMachineLog({ source, columns }, period) {
  const isInPeriod = ({ id, dayKeys }) =>
    period.datasetIds?.includes(id) ?? dayKeys.some((dayKey) => containsDay(period, dayKey));
  return (
    source === 'machine' &&
    columns.some(({ dataset }) => !isPlainDataset(dataset) && isInPeriod(dataset))
  );
}

/** The readings of `metric` in `period`, with their cells and `usesCellGround`. */
export async function loadLocatedReadings({ grid, loadChunk }, { metric, period }) {
  const readings = await loadMetricReadings({
    metric,
    period,
    datasetIds: period.datasetIds,
    loadChunk,
  });
  const usesCellGround = hasMachineLog(metric, period);
  return { ...locateReadings(readings, grid, usesCellGround), usesCellGround };
}

/**
 * Reduces the rows of a layer choice to everything shown for it, in the metric's own unit: `cells`
 * (one array per statistic), `field` (null without readings on the field), `devices`, and
 * `rainfall` or `categories` for such metrics. The phone and the server run the same code.
 */
export async function computeReadingSummary(context, choice) {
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
  if (metric.quantityId !== 'rainfall') return summary;
  const { cellTotals, ...rainfall } = computeRainfallTotals(
    readings,
    grid.cellCount,
    context.field.timeZone,
  );
  return { ...summary, cells: { ...cells, total: cellTotals }, rainfall };
}
