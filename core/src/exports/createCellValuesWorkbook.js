import { DomainError } from '../DomainError.js';
import { getCell, getCellGround } from '../grid/index.js';
import { loadLayer, resolveLayer } from '../layers/index.js';
import { CELL_FORMATS, createWorkbook } from './createWorkbook.js';
import { roundToDigits } from './formatDecimal.js';
import { createColumnFactories, roundValue } from './sheetColumns.js';

/** Summing thousands of readings leaves an error beyond these digits, also where they cancel. */
const roundStatistic = (value) => roundValue(roundToDigits(value, 12), 14);

function* listCells(grid) {
  for (let cellIndex = 0; cellIndex < grid.cellCount; cellIndex++) {
    yield { cellIndex, ...getCell(grid, cellIndex) };
  }
}

function createStatisticColumn({ label }, { unit, values, categories }) {
  return {
    header: unit ? `${label} (${unit})` : label,
    getValue: ({ cellIndex }) =>
      categories ? categories[values[cellIndex]] : roundStatistic(values[cellIndex]),
  };
}

/** An XLSX file with every statistic of a layer for each cell, and a sheet that says what it covers. */
export async function createCellValuesWorkbook(context, requestedSelection) {
  const { field, grid, localization } = context;
  const { metric, period, selection } = resolveLayer(context, requestedSelection);
  const layers = await Promise.all(
    metric.statistics.map(({ value }) => loadLayer(context, { ...selection, statistic: value })),
  );
  if (layers.some(({ isOutdated }) => isOutdated)) {
    throw new DomainError('offline', `The current values of ${metric.id} could not be loaded`);
  }
  const counts = layers[0].summary?.cells.counts;
  const { createColumn, createTextColumn, createPositionColumns, createQuantityColumn } =
    createColumnFactories(localization);

  return createWorkbook([
    {
      name: localization.translate('exports.sheets.cellValues'),
      rows: listCells(grid),
      columns: [
        createColumn('cell', (row) => row.cellId),
        ...createPositionColumns((row) => row.centroid),
        ...metric.statistics.map((statistic, index) =>
          createStatisticColumn(statistic, layers[index]),
        ),
        ...(counts ? [createColumn('readingCount', ({ cellIndex }) => counts[cellIndex])] : []),
        createQuantityColumn(
          'area',
          'ha',
          ({ cellIndex }) => getCellGround(grid).areasHa[cellIndex],
        ),
      ],
    },
    {
      name: localization.translate('exports.sheets.description'),
      rows: [period],
      columns: [
        createTextColumn('field', () => field.name),
        createTextColumn('metric', () => metric.label),
        createColumn('firstDay', (row) => new Date(row.firstDayKey), { format: CELL_FORMATS.date }),
        createColumn('lastDay', (row) => new Date(row.lastDayKey), { format: CELL_FORMATS.date }),
        createColumn('cellSizeM', () => grid.cellSizeM),
      ],
    },
  ]);
}
