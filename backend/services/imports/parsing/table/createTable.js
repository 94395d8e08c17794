import { MAX_IMPORT_ROWS } from '@barazda/core';
import { getCellType, getDominantType } from '../cells/cellTypes.js';
import { getCellText, isEmptyCell, isEmptyRow } from '../cells/text.js';
import { assertColumnCount, assertRowCount } from '../limits.js';
import { findCellUnit, stripCellUnit } from './cellUnits.js';
import { hasMeaning } from './columnNames.js';
import { findDataStart, inferColumnTypes } from './findDataStart.js';
import { splitHeading } from './headingUnits.js';
import { readHeadings } from './readHeadings.js';

const HEAD_ROW_COUNT = 150;
const SAMPLE_BLOCK_COUNT = 15;
const SAMPLE_BLOCK_ROW_COUNT = 10;
const READ_BLOCK_ROW_COUNT = 500;

/** Returns the first rows and blocks spread over the rest, as `{ rowIndex, cells, types }`. */
function sampleRows(source) {
  const step = Math.max(
    SAMPLE_BLOCK_ROW_COUNT,
    Math.ceil((source.rowCount - HEAD_ROW_COUNT) / SAMPLE_BLOCK_COUNT),
  );
  const ranges = [[0, HEAD_ROW_COUNT]];
  for (let startIndex = HEAD_ROW_COUNT; startIndex < source.rowCount; startIndex += step) {
    ranges.push([startIndex, startIndex + SAMPLE_BLOCK_ROW_COUNT]);
  }
  return ranges.flatMap(([startIndex, endIndex]) =>
    source.readRows(startIndex, endIndex).map((row, offset) => {
      const cells = row.slice(0, row.findLastIndex((cell) => !isEmptyCell(cell)) + 1);
      assertColumnCount(cells.length);
      return { rowIndex: startIndex + offset, cells, types: Array.from(cells, getCellType) };
    }),
  );
}

function readHeader(source, sample) {
  if (source.headings) {
    const headings = source.headings.map(({ name, unit }) => {
      const label = getCellText(name);
      return { label, ...(unit === undefined ? splitHeading(label) : { name: label, unit }) };
    });
    return { startIndex: 0, headings, titleLines: [] };
  }
  const headRows = sample.slice(0, HEAD_ROW_COUNT).map(({ cells }) => cells);
  const columnTypes = inferColumnTypes(sample.map(({ types }) => types));
  return readHeadings(headRows.slice(0, findDataStart(headRows, columnTypes)), columnTypes);
}

function createColumn(index, heading, dataSample) {
  const filledRows = dataSample.filter(({ types }) => (types[index] ?? 'missing') !== 'missing');
  const column = {
    index,
    ...(heading ?? { label: '', name: '', unit: '' }),
    type: getDominantType(filledRows.map(({ types }) => types[index])),
    sampleCells: filledRows.map(({ cells }) => cells[index]),
  };
  const cellUnit =
    column.type === 'text' && !hasMeaning(column.name, 'depth') && findCellUnit(column.sampleCells);
  if (!cellUnit) return column;
  const sampleCells = column.sampleCells.map((cell) => stripCellUnit(cell, cellUnit));
  return { ...column, type: 'number', unit: cellUnit, cellUnit, sampleCells };
}

/**
 * Finds the header and the data in a row source. A table has `columns`, each
 * `{ index, label, name, unit, type, sampleCells }`, and `forEachRow(visitRow)`, which passes the
 * cells and line number of each non-empty data row until `visitRow` returns false.
 */
export function createTable(source) {
  const sample = sampleRows(source);
  const { startIndex, headings, titleLines } = readHeader(source, sample);
  const dataSample = sample.filter(({ rowIndex, cells }) => rowIndex >= startIndex && cells.length);
  const widths = dataSample.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const namedColumnCount = headings.findLastIndex(({ label }) => label) + 1;
  const typicalWidth = widths[Math.floor((widths.length - 1) * (namedColumnCount ? 0.5 : 0.9))];
  const columns = Array.from(
    { length: Math.max(namedColumnCount, typicalWidth ?? 0) },
    (_, index) => createColumn(index, headings[index], dataSample),
  );

  const columnsWithCellUnit = columns.filter(({ cellUnit }) => cellUnit);

  function forEachRow(visitRow) {
    for (let index = startIndex; index < source.rowCount; index += READ_BLOCK_ROW_COUNT) {
      const rows = source.readRows(index, index + READ_BLOCK_ROW_COUNT);
      for (const column of columnsWithCellUnit) {
        for (const cells of rows)
          cells[column.index] = stripCellUnit(cells[column.index], column.cellUnit);
      }
      for (let offset = 0; offset < rows.length; offset++) {
        if (isEmptyRow(rows[offset])) continue;
        if (visitRow(rows[offset], index + offset + 1) === false) return;
      }
    }
  }

  return {
    name: source.name,
    delimiter: source.delimiter ?? null,
    unclosedQuoteLines: source.unclosedQuoteLines ?? new Set(),
    maxRowCount: source.rowCount - startIndex,
    hasRows: dataSample.length > 0,
    namedColumnCount,
    titleLines,
    columns,
    forEachRow,
  };
}

/** Empty rows do not count towards the limit. */
export function assertTableRowCount(table) {
  if (table.maxRowCount <= MAX_IMPORT_ROWS) return;
  let rowCount = 0;
  table.forEachRow(() => {
    rowCount++;
  });
  assertRowCount(rowCount);
}
