import { cross, range, sort, sum } from 'd3-array';
import { computeAreaHa, computeBounds } from '../geometry/index.js';
import { getBoundaryTest } from '../grid/index.js';
import { getMarginTest } from '../grid/marginTest.js';
import { splitDataset } from '../operations/index.js';

const NO_FIELD = -1;
const TILES_PER_DEGREE = 200;

const getTileIndex = (degrees) => Math.floor(degrees * TILES_PER_DEGREE);
const getTileKey = (column, row) => column * 180 * TILES_PER_DEGREE + row;

/** Returns `findFieldIndex(lon, lat)`. Where fields overlap, the smaller one gets the position. */
function createFieldIndex(fields) {
  const entriesByTile = new Map();
  for (const fieldIndex of sort(fields.keys(), (index) => computeAreaHa(fields[index].boundary))) {
    const { boundary } = fields[fieldIndex];
    const entry = { fieldIndex, isInside: getBoundaryTest(boundary) };
    const [west, south, east, north] = computeBounds(boundary).map(getTileIndex);
    for (const key of cross(range(west, east + 1), range(south, north + 1), getTileKey)) {
      entriesByTile.set(key, [...(entriesByTile.get(key) ?? []), entry]);
    }
  }
  return (lon, lat) =>
    entriesByTile
      .get(getTileKey(getTileIndex(lon), getTileIndex(lat)))
      ?.find((entry) => entry.isInside(lon, lat))?.fieldIndex ?? NO_FIELD;
}

/** The indexes of the dataset's rows for each field. */
function assignRows({ rowCount, longitudes, latitudes, fieldReference }, fields, findFieldIndex) {
  const containingIndexes = new Int32Array(rowCount);
  const insideCounts = new Uint32Array(fields.length);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const fieldIndex = findFieldIndex(longitudes[rowIndex], latitudes[rowIndex]);
    containingIndexes[rowIndex] = fieldIndex;
    if (fieldIndex !== NO_FIELD) insideCounts[fieldIndex]++;
  }

  const referencedIndex =
    fields.length === 1 ? 0 : fields.findIndex(({ name }) => name && name === fieldReference?.name);
  const enteredFields = sort(
    range(fields.length).filter((fieldIndex) => insideCounts[fieldIndex] > 0),
    (fieldIndex) => (fieldIndex === referencedIndex ? -Infinity : -insideCounts[fieldIndex]),
  ).map((fieldIndex) => ({ fieldIndex, isNear: getMarginTest(fields[fieldIndex].boundary) }));
  const findOutsideFieldIndex = (lon, lat) =>
    Number.isNaN(lon)
      ? referencedIndex
      : (enteredFields.find(({ isNear }) => isNear(lon, lat))?.fieldIndex ?? NO_FIELD);

  const rowIndexesByField = fields.map(() => []);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const fieldIndex =
      containingIndexes[rowIndex] === NO_FIELD
        ? findOutsideFieldIndex(longitudes[rowIndex], latitudes[rowIndex])
        : containingIndexes[rowIndex];
    if (fieldIndex !== NO_FIELD) rowIndexesByField[fieldIndex].push(rowIndex);
  }
  return rowIndexesByField;
}

/**
 * Divides `datasets` among `fields` of `{ name, boundary }`. A row goes to the field that contains
 * it, or else to one within 30 m that its dataset entered. A row without a position goes to the
 * field that its dataset names, or to the only field. A task's totals follow its flow, as
 * `splitDataset` describes. `datasetsByField` follows `fields`.
 */
export function routeDatasets(datasets, fields) {
  const findFieldIndex = createFieldIndex(fields);
  const datasetsByField = fields.map(() => []);
  let unmatchedRowCount = 0;
  for (const dataset of datasets) {
    const pieces = assignRows(dataset, fields, findFieldIndex)
      .map((rowIndexes, fieldIndex) => ({
        fieldIndex,
        boundary: fields[fieldIndex].boundary,
        rowIndexes,
      }))
      .filter(({ rowIndexes }) => rowIndexes.length > 0);
    unmatchedRowCount += dataset.rowCount - sum(pieces, ({ rowIndexes }) => rowIndexes.length);
    splitDataset(dataset, pieces).forEach((piece, index) => {
      if (piece) datasetsByField[pieces[index].fieldIndex].push(piece);
    });
  }
  return { datasetsByField, unmatchedRowCount };
}
