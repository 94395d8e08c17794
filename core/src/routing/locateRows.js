import { cross, range, sort } from 'd3-array';
import { computeAreaHa, computeBounds } from '../geometry/index.js';
import { getBoundaryTest } from '../grid/index.js';
import { createFlags, listIndexes } from '../operations/arrays.js';
import { findOperationColumns, listRateColumns } from '../operations/operationColumns.js';
import { readSeries } from '../operations/readSeries.js';

export const NO_FIELD = -1;
const TILES_PER_DEGREE = 200;

const getTileIndex = (degrees) => Math.floor(degrees * TILES_PER_DEGREE);
const getTileKey = (column, row) => column * 180 * TILES_PER_DEGREE + row;

/**
 * Returns `findFieldIndex(lon, lat)`. Where fields overlap, one that `isPreferred` gets the
 * position, and otherwise the smaller one.
 */
export function createFieldIndex(fields) {
  const entriesByTile = new Map();
  const getRank = (index) =>
    fields[index].isPreferred ? 0 : computeAreaHa(fields[index].boundary);
  for (const fieldIndex of sort(fields.keys(), getRank)) {
    const { boundary } = fields[fieldIndex];
    const entry = { fieldIndex, isInside: getBoundaryTest(boundary) };
    const [west, south, east, north] = computeBounds(boundary).map(getTileIndex);
    for (const key of cross(range(west, east + 1), range(south, north + 1), getTileKey)) {
      entriesByTile.set(key, [...(entriesByTile.get(key) ?? []), entry]);
    }
  }
  return (lon, lat) => {
    const entries = entriesByTile.get(getTileKey(getTileIndex(lon), getTileIndex(lat)));
    for (let index = 0; entries && index < entries.length; index++)
      if (entries[index].isInside(lon, lat)) return entries[index].fieldIndex;
    return NO_FIELD;
  };
}

export const listRowIndexes = ({ rowCount }) => listIndexes(rowCount);

const flagsByDataset = new WeakMap();

function computeWorkFlags(dataset) {
  const { rate, workState } = findOperationColumns(dataset, listRateColumns(dataset)[0]);
  const columns = { ...(rate && { rate }), ...(workState && { workState }) };
  const series = readSeries(dataset, columns, listRowIndexes(dataset));
  const [rates, states] = [series.rate, series.workState].map((values) =>
    values?.some((value) => value > 0) ? values : null,
  );
  const engagedFlags = createFlags(dataset.rowCount, (row) => states?.[row] !== 0);
  const workFlags = createFlags(
    dataset.rowCount,
    (row) => engagedFlags[row] && (!rates || rates[row] > 0),
  );
  return { engagedFlags, workFlags: workFlags.includes(1) ? workFlags : engagedFlags };
}

/**
 * `engagedFlags` is 1 for each row in which the machine is not known to be idle, and `workFlags`
 * for each of those that also has a yield or rate.
 */
export function getWorkFlags(dataset) {
  if (!flagsByDataset.has(dataset)) flagsByDataset.set(dataset, computeWorkFlags(dataset));
  return flagsByDataset.get(dataset);
}
