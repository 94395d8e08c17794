import { greatest } from 'd3-array';
import { isMapDataset } from '../datasets/index.js';
import { computeDistanceM } from '../geometry/index.js';
import { DAY_MS } from '../time/index.js';

/** Two exports of one log round its times and positions differently. */
const TIME_TOLERANCE_MS = 1000;
const POSITION_TOLERANCE_M = 1.5;
/** The dates that a user gives to two exports of one undated job. */
const MAX_UNDATED_OFFSET_MS = 30 * DAY_MS;
/** A changed boundary moves a few rows in or out. */
const MIN_SAME_ROW_SHARE = 0.99;
/** A larger difference in the mean yield of the same rows is a new calibration. */
const MAX_MEAN_DIFFERENCE = 0.002;

/** Any export of a job has the same totals, unless its yields were calibrated anew. */
function hasSameValues(earlier, { columns, hasTotals, rowCount }) {
  const findNamesake = ({ name, unit }) =>
    earlier.columns.find((column) => column.name === name && column.unit === unit);
  const isCorrected = (column) =>
    Math.abs(column.mean / findNamesake(column)?.mean - 1) > MAX_MEAN_DIFFERENCE;
  return hasTotals
    ? earlier.rowCount !== rowCount || !columns.some(isCorrected)
    : columns.every((column) => column.categories || findNamesake(column));
}

/** One pass of a tank mix is exported once for each product, with the same rows. */
function hasSameProduct(...datasets) {
  const [products, otherProducts] = datasets.map(
    ({ columns }) => columns.find(({ quantityId }) => quantityId === 'product')?.categories,
  );
  return !products || !otherProducts || products.some((name) => otherProducts.includes(name));
}

/** Rows without times of day can only be counted. */
const hasAllRows = (earlier, { lastMs, rowCount }, isUndated) =>
  isUndated || Math.abs(earlier.lastMs - lastMs) < TIME_TOLERANCE_MS
    ? earlier.rowCount >= MIN_SAME_ROW_SHARE * rowCount
    : earlier.lastMs > lastMs;

/**
 * A map is never continued. A prescription gets a new date when its task comes back as worked, and
 * a stick can hold it in the directories of several terminals.
 */
function matchEarlierMap(piece, earlierDatasets) {
  const getIdentity = ({ name, operationType, firstRow, rowCount, columns }) =>
    JSON.stringify([
      operationType === 'prescription' && name
        ? [name.split('/').pop(), new Date(firstRow.timeMs).getUTCFullYear()]
        : firstRow.timeMs,
      firstRow.position,
      rowCount,
      columns.map((column) => [column.name, column.unit, column.categories ?? column.mean]),
    ]);
  const earlier = earlierDatasets
    .filter(isMapDataset)
    .find(
      (dataset) =>
        getIdentity(dataset) === getIdentity(piece) &&
        (dataset.productName ?? piece.productName) === piece.productName,
    );
  return { status: earlier ? 'existing' : 'new', earlier, maskKeys: {} };
}

/**
 * Compares a result of `identifyPiece` with the field's `earlierDatasets`. A job that is exported
 * again starts with the same row, whatever its file. Returns the `status` ('new', 'continued' or
 * 'existing'), the `earlier` dataset, and the `maskKeys` under which the piece hides its repeats.
 *
 * @param {{ fileFirstRow?: object, isUndated?: boolean }} [source] The first row of the dataset
 *   that the piece is from, and whether the user gave its date.
 */
export function matchEarlierData(piece, earlierDatasets, { fileFirstRow, isUndated } = {}) {
  if (isMapDataset(piece)) return matchEarlierMap(piece, earlierDatasets);
  const isJob = Boolean(piece.taskKey);
  const toleranceMs = isJob && isUndated ? MAX_UNDATED_OFFSET_MS : TIME_TOLERANCE_MS;
  const isSameRow = (row, other) =>
    Boolean(row && other) &&
    Math.abs(row.timeMs - other.timeMs) < toleranceMs &&
    computeDistanceM(row.position, other.position) <= (isUndated ? 0 : POSITION_TOLERANCE_M);
  const overlapping = earlierDatasets.filter(
    ({ geometryType, operationType, firstMs, lastMs, isStationary, columns }) =>
      !isMapDataset({ geometryType }) &&
      operationType === piece.operationType &&
      (!piece.productName || hasSameProduct(piece, { columns })) &&
      !isStationary &&
      firstMs < piece.lastMs + toleranceMs &&
      lastMs > piece.firstMs - toleranceMs,
  );
  const sameJobs = overlapping.filter(
    ({ taskKey, firstRow }) =>
      (isJob && taskKey === piece.taskKey) ||
      [piece.firstRow, fileFirstRow].some((row) => isSameRow(row, firstRow)),
  );
  const complete = sameJobs.find(
    (earlier) => isJob && hasAllRows(earlier, piece, isUndated) && hasSameValues(earlier, piece),
  );
  const earlier = complete ?? greatest(sameJobs, ({ lastMs }) => lastMs);
  // Two machines are never at one spot at one time, so sharing a device hides only true repeats.
  const deviceId = earlier?.deviceId ?? (isJob && overlapping[0]?.deviceId);
  const taskKey = isJob && earlier?.taskKey;
  return {
    status: (complete && 'existing') ?? (earlier ? 'continued' : 'new'),
    earlier,
    maskKeys: { ...(deviceId && { deviceId }), ...(taskKey && { taskKey }) },
  };
}
