import { computeShapeBounds } from '../polygons/index.js';
import { getQuantity, markPrimaryColumns, matchQuantities } from '../quantities/index.js';
import { getPixelRadii } from '../rasters/pixels.js';
import { removeAccents } from '../removeAccents.js';
import { normalizeUnit } from '../units/index.js';

export const IMPORT_KINDS = ['sensor', 'machine'];

/** A map's rows are pixels or polygons, which cover ground and share one time. */
export const isMapDataset = ({ geometryType }) => ['raster', 'polygons'].includes(geometryType);

/** A drill's rate in kg/ha differs from a spreader's by its header alone. */
const isSeedRate = ({ name, unit, quantityId }) =>
  unit.includes('seeds/') ||
  (getQuantity(quantityId)?.group === 'application' &&
    /seed|sowing|planting|saat|vetes|vetomag|magnorma/i.test(removeAccents(name)));

/** What kind of job produced `columns`, judged by their quantities. */
export function inferOperationType(columns, isStationary) {
  const hasQuantity = (...ids) => columns.some(({ quantityId }) => ids.includes(quantityId));
  const hasGroup = (name) =>
    columns.some((column) => getQuantity(column.quantityId)?.group === name);
  if (hasQuantity('yield')) return 'harvest';
  if (hasGroup('sowing') || columns.some(isSeedRate)) return 'sowing';
  if (hasGroup('application')) return 'application';
  if (isStationary) return 'logger';
  if (hasQuantity('massFlow')) return 'harvest';
  return hasGroup('laboratory') ? 'soilSampling' : 'survey';
}

/** `{ count, minimum, maximum, mean }` of a typed array, without NaN and items whose `flags` are 0. */
export function summarizeValues(values, flags) {
  let count = 0;
  let total = 0;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (Number.isNaN(value) || (flags && flags[index] === 0)) continue;
    count++;
    total += value;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return { count, minimum, maximum, mean: total / count };
}

/** A station that logs its GPS position drifts by about 10 m either way. */
const MAX_DRIFT_DEGREES = 0.0002;
const MAX_DRIFT_CHECK_ROW_COUNT = 1000;

/** Two positions at one time are two probes, however close. */
function hasSimultaneousPositions({ times, longitudes, latitudes }) {
  const positionsByTime = new Map();
  return times.subarray(0, MAX_DRIFT_CHECK_ROW_COUNT).some((timeMs, index) => {
    const position = `${longitudes[index]} ${latitudes[index]}`;
    if (!positionsByTime.has(timeMs)) positionsByTime.set(timeMs, position);
    return positionsByTime.get(timeMs) !== position;
  });
}

/** `isStationary` says that the rows can be those of one fixed device. */
function describePositions(rows) {
  const { count, minimum: west, maximum: east } = summarizeValues(rows.longitudes);
  if (count === 0) return { bounds: null, isStationary: true };
  const { minimum: south, maximum: north } = summarizeValues(rows.latitudes);
  const isStationary =
    count === rows.times.length &&
    Math.max(east - west, north - south) <= MAX_DRIFT_DEGREES &&
    !hasSimultaneousPositions(rows);
  return { bounds: [west, south, east, north], isStationary };
}

/** The box around a map's ground, given the box around its rows' positions. */
function computeMapBounds({ shapes, pixelSteps }, [west, south, east, north]) {
  if (shapes) return computeShapeBounds(shapes);
  const [lonRadius, latRadius] = getPixelRadii(pixelSteps);
  return [west - lonRadius, south - latRadius, east + lonRadius, north + latRadius];
}

/** Gives one file's columns canonical units, their quantities and `isPrimary`. */
export function describeColumns(columns) {
  return markPrimaryColumns(
    matchQuantities(columns.map((column) => ({ ...column, unit: normalizeUnit(column.unit) }))),
  );
}

/**
 * A dataset is columns that share rows. `times`, `longitudes`, `latitudes` and each column's
 * `values` are typed arrays of one length. A NaN position stands for the whole field, and a NaN
 * value is missing. The values of a column with `categories` are indexes into them. A
 * `geometryType` of 'raster' adds `pixelSteps`, and 'polygons' adds `shapes`, one for each row.
 */
export function createDataset({ times, longitudes, latitudes, columns, ...properties }) {
  const noPositions = longitudes ? null : new Float64Array(times.length).fill(NaN);
  const rows = {
    times,
    longitudes: longitudes ?? noPositions,
    latitudes: latitudes ?? noPositions,
  };
  const positions = describePositions(rows);
  if (isMapDataset(properties) && positions.bounds) {
    positions.bounds = computeMapBounds(properties, positions.bounds);
    positions.isStationary = false;
  }
  const isDescribed = columns.every((column) => 'isPrimary' in column);
  const describedColumns = isDescribed ? columns : describeColumns(columns);
  return {
    geometryType: 'points',
    name: null,
    isStandardFormat: false,
    taskKey: null,
    fieldReference: null,
    totals: null,
    deviceName: null,
    ...properties,
    operationType:
      properties.operationType ?? inferOperationType(describedColumns, positions.isStationary),
    ...positions,
    rowCount: times.length,
    ...rows,
    columns: describedColumns,
  };
}

export function selectValues(values, indexes) {
  const selected = new Float64Array(indexes.length);
  for (let index = 0; index < indexes.length; index++) selected[index] = values[indexes[index]];
  return selected;
}

/** The rows at `rowIndexes` as a dataset. `totals` still describe the whole task. */
export function selectDatasetRows(dataset, rowIndexes) {
  return createDataset({
    ...dataset,
    times: selectValues(dataset.times, rowIndexes),
    longitudes: selectValues(dataset.longitudes, rowIndexes),
    latitudes: selectValues(dataset.latitudes, rowIndexes),
    ...(dataset.shapes && { shapes: Array.from(rowIndexes, (row) => dataset.shapes[row]) }),
    columns: dataset.columns.map((column) => ({
      ...column,
      values: selectValues(column.values, rowIndexes),
    })),
  });
}
