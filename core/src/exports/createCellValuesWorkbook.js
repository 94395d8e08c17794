import { range } from 'd3-array';

import { getCell } from '../grid/index.js';
import { READING_STATISTICS, createReadingsLayer } from '../readings/index.js';
import { CELL_FORMATS, createWorkbook } from './createWorkbook.js';
import { createColumnFactories } from './sheetColumns.js';

/** An XLSX file with one row per cell of a reading summary, and a sheet that says what it covers. */
export function createCellValuesWorkbook({ field, grid, metric, period, cells }, localization) {
  const { translate, unitSystem } = localization;
  const { createColumn, createTextColumn, createPositionColumns } =
    createColumnFactories(localization);
  const statisticColumns = READING_STATISTICS.map((statistic) => {
    const { unit, values } = createReadingsLayer({ metric, cells, statistic, unitSystem });
    const column = createColumn(statistic, ({ cellIndex }) => values[cellIndex]);
    return unit ? { ...column, header: `${column.header} (${unit})` } : column;
  });

  return createWorkbook([
    {
      name: translate('exports.sheets.cellValues'),
      rows: range(grid.cellCount).map((cellIndex) => ({ cellIndex, ...getCell(grid, cellIndex) })),
      columns: [
        createColumn('cell', (row) => row.cellId),
        ...createPositionColumns((row) => row.centroid),
        ...statisticColumns,
        createColumn('readingCount', ({ cellIndex }) => cells.counts[cellIndex]),
      ],
    },
    {
      name: translate('exports.sheets.description'),
      rows: [period],
      columns: [
        createTextColumn('field', () => field.name),
        createTextColumn('metric', () => metric.name),
        createColumn('firstDay', (row) => new Date(row.firstDayKey), { format: CELL_FORMATS.date }),
        createColumn('lastDay', (row) => new Date(row.lastDayKey), { format: CELL_FORMATS.date }),
        createColumn('cellSizeM', () => grid.cellSizeM),
      ],
    },
  ]);
}
