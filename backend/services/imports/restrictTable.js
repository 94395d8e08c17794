import {
  DomainError,
  computeShapeBounds,
  getBoundaryTest,
  getMarginTest,
  getPositionKey,
  listShapesOnField,
} from '@barazda/core';
import { maxIndex } from 'd3-array';
import { isEmptyCell } from './parsing/cells/text.js';
import { createPositionReader } from './parsing/rows/createPositionReader.js';
import { createCellCounts, readPartRows } from './parsing/rows/readPartRows.js';
import { joinParts } from './parsing/table/createTable.js';
import { loadChunk } from './storage/index.js';

const SAMPLE_ROW_COUNT = 150;

const filterPart = (part, isIncluded) => ({
  ...part,
  forEachRow: (visitRow) =>
    part.forEachRow((cells, line) => !isIncluded(cells, line) || visitRow(cells, line)),
});

/** The columns' samples are taken anew, because the preview shows them. */
function replaceParts(table, newParts) {
  const { parts, forEachRow } = joinParts(newParts);
  const sample = [];
  forEachRow((cells) => sample.push([...cells]) < SAMPLE_ROW_COUNT);
  if (sample.length === 0)
    throw new DomainError('noRowsInField', 'No row of the file lies in the field.');
  const columns = table.columns.map((column) => ({
    ...column,
    sampleCells: sample.map((cells) => cells[column.index]).filter((cell) => !isEmptyCell(cell)),
  }));
  return { ...table, columns, parts, forEachRow };
}

async function createPositionTest(mapping, isIncluded) {
  const readPosition = await createPositionReader(mapping);
  const row = { longitude: NaN, latitude: NaN };
  return (cells) => !readPosition(cells, row) && isIncluded(row.longitude, row.latitude);
}

/**
 * The table with only the rows that `mapping` puts at `boundary`. That mapping is the uploader's,
 * so no choice of columns reveals the rows of other fields.
 */
export async function restrictTableToField(table, mapping, boundary) {
  const shapes = await table.parts[0].readShapes?.(mapping.coordinateSystem);
  if (shapes) {
    const rows = new Set(
      listShapesOnField({ shapes, bounds: computeShapeBounds(shapes) }, boundary),
    );
    return replaceParts(table, [filterPart(table.parts[0], (_cells, line) => rows.has(line - 1))]);
  }
  const isNear = getMarginTest(boundary);
  const isFieldRow = await createPositionTest(
    mapping,
    (longitude, latitude) => Number.isNaN(longitude) || isNear(longitude, latitude),
  );
  return replaceParts(
    table,
    table.parts.map((part) => filterPart(part, isFieldRow)),
  );
}

/** A lab table with only its rows at `boundary`, and those of `sampleLines`, which joined by name. */
export async function restrictTableToSamples(table, mapping, boundary, sampleLines) {
  const lines = new Set(sampleLines);
  const isNear = await createPositionTest(mapping, getMarginTest(boundary));
  const isIncluded = (cells, line) => lines.has(line) || isNear(cells);
  return replaceParts(
    table,
    table.parts.map((part) => filterPart(part, isIncluded)),
  );
}

async function loadRowKeys(importId, { blocks }) {
  const keys = { times: new Set(), positions: new Set() };
  for (const { chunkIndex } of blocks) {
    const { times, longitudes, latitudes } = await loadChunk({ importId, chunkIndex });
    times.forEach((timeMs, row) => {
      keys.times.add(timeMs);
      keys.positions.add(getPositionKey(longitudes[row], latitudes[row]));
    });
  }
  return keys;
}

/**
 * The table with only the rows that a batch gave to the import `record`, and the field's rejected
 * rows, which other settings may rescue. A part's `storedKeys` are what the batch added to it.
 */
export async function restrictTableToImport(table, record, { boundary }) {
  const mapping = JSON.parse(record.mapping);
  const { datasets } = record.manifest;
  const keySets = await Promise.all(datasets.map((dataset) => loadRowKeys(record.id, dataset)));
  const isInside = await createPositionTest(mapping, getBoundaryTest(boundary));
  const parts = [];
  for (const part of table.parts) {
    const [storedLines, rejectedLines] = [new Set(), new Set()];
    const matchCounts = datasets.map(() => 0);
    await readPartRows({ table, part, mapping, counts: createCellCounts() }, (row, rejection) => {
      if (rejection) return rejectedLines.add(row.line);
      // Chunks hold rounded coordinates, and rounding twice must not change the key.
      const position = [row.longitude, row.latitude].map((value) => Math.round(value * 1e8) / 1e8);
      const positionKey = getPositionKey(...position);
      return keySets.forEach(({ times, positions }, index) => {
        if (!positions.has(positionKey) || !times.has(Math.round(row.timeMs))) return;
        matchCounts[index]++;
        storedLines.add(row.line);
      });
    });
    // A task can begin with the very row with which the previous one ended.
    const index = maxIndex(matchCounts);
    if (matchCounts[index] <= keySets[index].positions.size / 2) continue;
    const { taskKey, deviceId, totalsShare } = datasets[index];
    const isIncluded = (cells, line) =>
      storedLines.has(line) || (rejectedLines.has(line) && isInside(cells));
    parts.push({
      ...filterPart(part, isIncluded),
      rowCount: storedLines.size + rejectedLines.size,
      ...(taskKey && {
        properties: { ...part.properties, storedKeys: { taskKey, deviceId, totalsShare } },
      }),
    });
  }
  return replaceParts(table, parts);
}
