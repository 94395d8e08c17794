import { group, range } from 'd3-array';
import { loadRows } from '../datasets/index.js';
import { createLocalFrame } from '../geometry/index.js';
import { getPositionKey } from '../readings/columns.js';
import { sumValues } from './arrays.js';
import { measureRows } from './measureRows.js';
import { findOperationColumns } from './operationColumns.js';

/** A series is not joined if more of its values could belong to another row, or to none. */
const MAX_UNMATCHED_SHARE = 0.05;

/** The catalogue's `{ column, dataset, metric }` that share their rows with `dataset`, or once did. */
function listSiblingColumns(catalog, { id, importId, isVersion1 }) {
  return catalog.flatMap((metric) =>
    metric.columns
      .filter(({ dataset }) => (isVersion1 ? dataset.importId === importId : dataset.id === id))
      .map(({ dataset, columnIndex }) => ({
        column: dataset.columns[columnIndex],
        dataset,
        metric,
      })),
  );
}

async function loadColumns({ loadChunk, rowCache }, entries, period) {
  const [{ dataset }] = entries;
  const metrics = entries.map(({ metric }) => metric);
  const rows = await loadRows({ metrics, period, datasetIds: [dataset.id], loadChunk, rowCache });
  const columns = entries.map(({ column, metric }, index) => ({
    ...column,
    unit: metric.unit,
    ...rows.columns[index],
  }));
  const { rowCount, times, longitudes, latitudes } = rows;
  return { ...dataset, rowCount, times, longitudes, latitudes, columns, rateColumn: columns[0] };
}

const groupRows = ({ rowCount, times, longitudes, latitudes }) =>
  group(
    range(rowCount),
    (row) => `${times[row]} ${getPositionKey(longitudes[row], latitudes[row])}`,
  );

/** Version 1 stored each column by itself. Rows with the same time and position are one again. */
function joinSeries([dataset, ...others]) {
  const rowsByKey = groupRows(dataset);
  const columns = others.flatMap((other) => {
    const [column] = other.columns;
    const values = new Float64Array(dataset.rowCount).fill(NaN);
    let unmatchedCount = 0;
    for (const [key, otherRows] of groupRows(other)) {
      const rows = rowsByKey.get(key);
      if (rows?.length !== otherRows.length) unmatchedCount += otherRows.length;
      else rows.forEach((row, index) => (values[row] = column.values[otherRows[index]]));
    }
    return unmatchedCount > MAX_UNMATCHED_SHARE * other.rowCount ? [] : { ...column, values };
  });
  return { ...dataset, columns: [...dataset.columns, ...columns] };
}

/** A task's totals also cover its rows that a newer import masks, or that another operation has. */
async function shareTotals(context, entries, dataset) {
  const isOwnColumn = (entry) => entry.dataset.id === dataset.id;
  const unmaskedEntries = entries.map((entry) => ({
    ...entry,
    metric: { ...entry.metric, columns: entry.metric.columns.filter(isOwnColumn) },
  }));
  const [part, whole] = [dataset, await loadColumns(context, unmaskedEntries)].map((rows) =>
    measureRows({ ...rows, totals: null }, rows.rateColumn, createLocalFrame(context.grid.origin)),
  );
  // Without a width column, each of the two has a mean width of its own.
  const widthRatio = part.columns.width ? 1 : part.widths[0] / whole.widths[0];
  const computeRatio = (name) => sumValues(part[name]) / sumValues(whole[name]) || 0;
  const { amount = 1, area = 1 } = dataset.totalsShare ?? {};
  return {
    amount: (amount * computeRatio('amounts')) / (part.amountColumn ? widthRatio : 1),
    area: (area * computeRatio('areasHa')) / widthRatio,
  };
}

async function loadDataset(context, { dataset: stored, columnIndex }, period) {
  const siblings = listSiblingColumns(context.catalog, stored);
  const columnsByRole = findOperationColumns(
    { ...stored, columns: siblings.map(({ column }) => column) },
    stored.columns[columnIndex],
  );
  const entries = Object.values(columnsByRole).map((column) =>
    siblings.find((entry) => entry.column === column),
  );
  if (stored.isVersion1) {
    return joinSeries(
      await Promise.all(entries.map((entry) => loadColumns(context, [entry], period))),
    );
  }
  const dataset = await loadColumns(context, entries, period);
  const isPartial = stored.totals && dataset.rowCount > 0 && dataset.rowCount < stored.rowCount;
  return isPartial
    ? { ...dataset, totalsShare: await shareTotals(context, entries, dataset) }
    : dataset;
}

/** The `datasets` of `summarizeOperation` for a layer choice, with only the columns that it reads. */
export async function loadOperationDatasets(context, { metric, period }) {
  const entries = metric.columns.filter(
    ({ dataset }) => dataset.hasPositions && period.datasetIds.includes(dataset.id),
  );
  const datasets = await Promise.all(entries.map((entry) => loadDataset(context, entry, period)));
  return datasets.filter(({ rowCount }) => rowCount > 0);
}
