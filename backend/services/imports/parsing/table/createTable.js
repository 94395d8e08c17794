import { MAX_IMPORT_ROWS } from '@barazda/core';
import { countValueCells, getCellType, getDominantType } from '../cells/cellTypes.js';
import { getCellText, isEmptyCell, isEmptyRow } from '../cells/text.js';
import { assertColumnCount, assertRowCount } from '../limits.js';
import { findAgLeaderHeadings } from './agLeaderHeadings.js';
import { findUnitCellReader } from './cellUnits.js';
import { findCoordinateReaders } from './coordinateCells.js';
import { findDataStart, inferColumnTypes } from './findDataStart.js';
import { splitHeading } from './headingUnits.js';
import { readHeadings } from './readHeadings.js';

const HEAD_ROW_COUNT = 150;
const SAMPLE_BLOCK_COUNT = 15;
const SAMPLE_BLOCK_ROW_COUNT = 10;
const READ_BLOCK_ROW_COUNT = 500;

/** Returns the first rows and blocks spread over the rest, as `{ rowIndex, cells, types }`. */
function sampleRows({ rowCount, sampledRowCount = rowCount, visitRows, readSample }) {
  const step = Math.max(
    SAMPLE_BLOCK_ROW_COUNT,
    Math.ceil((sampledRowCount - HEAD_ROW_COUNT) / SAMPLE_BLOCK_COUNT),
  );
  const ranges = [[0, HEAD_ROW_COUNT]];
  for (let startIndex = HEAD_ROW_COUNT; startIndex < sampledRowCount; startIndex += step) {
    ranges.push([startIndex, startIndex + SAMPLE_BLOCK_ROW_COUNT]);
  }
  function readRange([startIndex, endIndex]) {
    const rows = [];
    visitRows(startIndex, endIndex, (cells, rowIndex) => rows.push({ rowIndex, cells }));
    return rows;
  }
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
  // A first row with a damaged cell passes for a header, although it is mostly numbers.
  const labels = header.headings.map(({ label }) => label);
  if (labels.some(Boolean) && 2 * countValueCells(labels) < labels.length) return header;
  const headings = findAgLeaderHeadings(
    headRows.slice(header.startIndex).filter((cells) => cells.length > 0),
  );
  return headings
    ? { ...header, headings, startIndex: header.startIndex - Math.sign(labels.length) }
    : header;
}

function createColumn(index, heading, dataSample) {
  const filledRows = dataSample.filter(({ types }) => (types[index] ?? 'missing') !== 'missing');
  return {
    index,
    ...(heading ?? { label: '', name: '', unit: '' }),
    type: getDominantType(filledRows.map(({ types }) => types[index])),
    sampleCells: filledRows.map(({ cells }) => cells[index]),
  };
}

/** Gives a `readCell(cells)` to each column whose numbers have to be worked out from the row. */
function addCellReaders(columns, dataSample) {
  const coordinateReaders = findCoordinateReaders(columns);
  return columns.map((column) => {
    const reader = coordinateReaders.get(column) ?? findUnitCellReader(column);
    if (!reader) return column;
    const sampleCells = dataSample
      .filter(({ types }) => (types[column.index] ?? 'missing') !== 'missing')
      .map(({ cells }) => reader.readCell(cells));
    return { ...column, ...reader, type: 'number', sampleCells };
  });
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

function createTablePart({ rowCount, visitRows }, startIndex) {
  function forEachRow(visitRow) {
    let isStopped = false;
    const visitUntilStopped = (cells, rowIndex) => {
      isStopped ||= !isEmptyRow(cells) && visitRow(cells, rowIndex + 1) === false;
    };
    for (let index = startIndex; index < rowCount && !isStopped; index += READ_BLOCK_ROW_COUNT)
      visitRows(index, index + READ_BLOCK_ROW_COUNT, visitUntilStopped);
  }
  return { rowCount: rowCount - startIndex, forEachRow };
}

function applyCellReaders(part, columns) {
  if (columns.length === 0) return part;
  const forEachRow = (visitRow, columnIndexes) =>
    part.forEachRow((cells, line) => {
      for (const { index, readCell } of columns) cells[index] = readCell(cells);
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
  const plainColumns = Array.from(
    { length: Math.max(namedColumnCount, typicalWidth ?? 0) },
    (_, index) => createColumn(index, headings[index], dataSample),
  );
  for (const column of plainColumns) column.unit ||= source.columnUnits?.[column.index] ?? '';
  const columns = addCellReaders(plainColumns, dataSample);

  const convertedColumns = columns.filter(({ readCell }) => readCell);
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
    ...joinParts(parts.map((part) => applyCellReaders(part, convertedColumns))),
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
