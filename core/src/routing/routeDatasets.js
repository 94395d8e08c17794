import { cross, range, sort } from 'd3-array';
import { selectDatasetRows } from '../datasets/index.js';
import { computeAreaHa, computeBounds } from '../geometry/index.js';
import { buildGrid, findNearestCell, getBoundaryTest } from '../grid/index.js';

const NO_FIELD = -1;
/** A machine turns, and its receiver drifts, up to this far outside the field that it works. */
const MARGIN_M = 30;
const MARGIN_RESOLUTION_M = 3;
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

/** Measures to the nearest cell of a fine grid, which does not slow down with the vertex count. */
function createMarginTest(boundary) {
  const grid = buildGrid(boundary, MARGIN_RESOLUTION_M);
  const margin = MARGIN_M / MARGIN_RESOLUTION_M + 0.5;
  const isInRange = (index, count) => index >= -margin && index <= count + margin;
  return (lon, lat) => {
    const row = (grid.origin[1] - lat) / grid.latStep - 0.5;
    const column = (lon - grid.origin[0]) / grid.lonStep - 0.5;
    return (
      isInRange(row, grid.rowCount) &&
      isInRange(column, grid.columnCount) &&
      findNearestCell(grid, row, column).distance <= margin
    );
  };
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
  ).map((fieldIndex) => ({ fieldIndex, isNear: createMarginTest(fields[fieldIndex].boundary) }));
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
 * field that its dataset names, or to the only field. `datasetsByField` follows `fields`.
 */
export function routeDatasets(datasets, fields) {
  const findFieldIndex = createFieldIndex(fields);
  const datasetsByField = fields.map(() => []);
  let unmatchedRowCount = 0;
  for (const dataset of datasets) {
    unmatchedRowCount += dataset.rowCount;
    assignRows(dataset, fields, findFieldIndex).forEach((rowIndexes, fieldIndex) => {
      if (rowIndexes.length === 0) return;
      unmatchedRowCount -= rowIndexes.length;
      const isWhole = rowIndexes.length === dataset.rowCount;
      datasetsByField[fieldIndex].push(isWhole ? dataset : selectDatasetRows(dataset, rowIndexes));
    });
  }
  return { datasetsByField, unmatchedRowCount };
}
