import { DomainError, computeCentroid, createLocalFrame, getBoundaryTest } from '@barazda/core';
import { isEmptyCell } from '../cells/text.js';
import { createPositionReader } from '../rows/createPositionReader.js';
import { joinParts } from './createTable.js';

/** A machine turns, and a station stands, just outside the boundary. */
const MARGIN_M = 30;
const SAMPLE_ROW_COUNT = 150;

function createProximityTest(boundary) {
  const isInside = getBoundaryTest(boundary);
  const center = computeCentroid(boundary);
  const [east, north] = createLocalFrame(center)
    .toPosition([MARGIN_M, MARGIN_M])
    .map((degrees, axis) => degrees - center[axis]);
  const offsets = [0, -east, east].flatMap((x) => [0, -north, north].map((y) => [x, y]));
  return ({ longitude, latitude }) =>
    Number.isNaN(longitude) || offsets.some(([x, y]) => isInside(longitude + x, latitude + y));
}

/**
 * The table with only the rows that `mapping` puts at `boundary`, also in its columns' samples.
 * That mapping is the uploader's, so no choice of columns reveals the rows of other fields.
 */
export async function restrictTableToField(table, mapping, boundary) {
  const readPosition = await createPositionReader(mapping);
  const isNearField = createProximityTest(boundary);
  const position = { longitude: NaN, latitude: NaN };
  const isFieldRow = (cells) => !readPosition(cells, position) && isNearField(position);
  const { parts, forEachRow } = joinParts(
    table.parts.map((part) => ({
      ...part,
      forEachRow: (visitRow) =>
        part.forEachRow((cells, line) => !isFieldRow(cells) || visitRow(cells, line)),
    })),
  );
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
