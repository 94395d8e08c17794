import { MAX_IMPORT_ROWS } from '@barazda/core';
import { getCellType, getDominantType } from '../cells/cellTypes.js';
import { getCellText, isEmptyCell, isEmptyRow } from '../cells/text.js';
import { assertColumnCount, assertRowCount } from '../limits.js';
import { findAgLeaderHeadings } from './agLeaderHeadings.js';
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
function sampleRows({ rowCount, sampledRowCount = rowCount, readRows, readSample }) {
  const step = Math.max(
    SAMPLE_BLOCK_ROW_COUNT,
    Math.ceil((sampledRowCount - HEAD_ROW_COUNT) / SAMPLE_BLOCK_COUNT),
  );
  const ranges = [[0, HEAD_ROW_COUNT]];
  for (let startIndex = HEAD_ROW_COUNT; startIndex < sampledRowCount; startIndex += step) {
    ranges.push([startIndex, startIndex + SAMPLE_BLOCK_ROW_COUNT]);
  }
  const readRange = ([startIndex, endIndex]) =>
    readRows(startIndex, endIndex).map((cells, offset) => ({
      rowIndex: startIndex + offset,
      cells,
    }));
  return (readSample?.(ranges) ?? ranges.flatMap(readRange)).map((row) => {
    const cells = row.cells.slice(0, row.cells.findLastIndex((cell) => !isEmptyCell(cell)) + 1);
    assertColumnCount(cells.length);
    return { ...row, cells, types: Array.from(cells, getCellType) };
  });
}

function readHeader(source, sample) {
  if (source.headings) {
    const headings = source.headings.map(({ name, unit, ...declarations }) => {
      const label = getCellText(name);
      return {
        ...declarations,
        label,
        ...(unit === undefined ? splitHeading(label) : { name: label, unit }),
      };
    });
    return { startIndex: 0, headings, titleLines: [] };
  }
  const headRows = sample.slice(0, HEAD_ROW_COUNT).map(({ cells }) => cells);
  const columnTypes = inferColumnTypes(sample.map(({ types }) => types));
  const header = readHeadings(headRows.slice(0, findDataStart(headRows, columnTypes)), columnTypes);
  if (header.headings.some(({ label }) => label)) return header;
  const dataRows = headRows.slice(header.startIndex).filter((cells) => cells.length > 0);
  return { ...header, headings: findAgLeaderHeadings(dataRows) ?? header.headings };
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

/** A table's `parts` and its `forEachRow(visitRow, columnIndexes?)` over all of them. */
export function joinParts(parts) {
  function forEachRow(visitRow, columnIndexes) {
    let isStopped = false;
    const visitUntilStopped = (cells, line) => !(isStopped = visitRow(cells, line) === false);
    for (const part of parts) if (!isStopped) part.forEachRow(visitUntilStopped, columnIndexes);
  }
  return { parts, forEachRow };
}

function createTablePart({ rowCount, readRows }, startIndex) {
  function forEachRow(visitRow) {
    for (let index = startIndex; index < rowCount; index += READ_BLOCK_ROW_COUNT) {
      const rows = readRows(index, index + READ_BLOCK_ROW_COUNT);
      for (let offset = 0; offset < rows.length; offset++) {
        if (isEmptyRow(rows[offset])) continue;
        if (visitRow(rows[offset], index + offset + 1) === false) return;
      }
    }
  }
  return { rowCount: rowCount - startIndex, forEachRow };
}

function stripCellUnits(part, columns) {
  if (columns.length === 0) return part;
  const forEachRow = (visitRow, columnIndexes) =>
    part.forEachRow((cells, line) => {
      for (const { index, cellUnit } of columns)
        cells[index] = stripCellUnit(cells[index], cellUnit);
      return visitRow(cells, line);
    }, columnIndexes);
  return { ...part, forEachRow };
}

/**
 * Finds the header and the data in a row source. A table has `columns`, each
 * `{ index, label, name, unit, type, sampleCells }`, and `forEachRow(visitRow)`, which passes the
 * cells and line number of each non-empty data row until `visitRow` returns false. Its `parts` are
 * the tasks of a machine log, or else the whole table, each with a `forEachRow` of its own.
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
  const parts = source.parts ?? [createTablePart(source, startIndex)];
  return {
    name: source.name,
    delimiter: source.delimiter ?? null,
    encoding: source.encoding ?? null,
    rejectionsByLine: source.rejectionsByLine ?? new Map(),
    isMachineFormat: Boolean(source.parts),
    hasRows: dataSample.length > 0,
    namedColumnCount,
    titleLines,
    columns,
    ...joinParts(parts.map((part) => stripCellUnits(part, columnsWithCellUnit))),
  };
}

/** Applies the row limit of free-form tables, towards which empty rows do not count. */
export function limitTableRows(table) {
  const [part] = table.parts;
  if (table.isMachineFormat || part.rowCount <= MAX_IMPORT_ROWS) return table;
  let rowCount = 0;
  table.forEachRow(() => {
    rowCount++;
  });
  assertRowCount(rowCount);
  return { ...table, parts: [{ ...part, rowCount }] };
}
