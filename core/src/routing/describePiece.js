import { maxIndex, median, pairs, range } from 'd3-array';
import simplify from 'simplify-js';
import { isMapDataset, summarizeValues } from '../datasets/index.js';
import { getMetricKey } from '../datasets/metricCatalog.js';
import { computeValueDayRuns, findFirstRow } from '../datasets/packDatasets.js';
import { createLocalFrame } from '../geometry/index.js';
import { canComputeTotals, computeDatasetTotals } from '../operations/fieldTotals.js';
import { listRateColumns } from '../operations/operationColumns.js';
import { convertDayNumberToKey, expandDayRuns } from '../readings/dayNumbers.js';
import { matchCrop } from '../seasons/index.js';

const MACHINE_OPERATION_TYPES = ['harvest', 'sowing', 'application'];
const TRACK_TOLERANCE_M = 4;
/** A step this many times the usual one is travel that was not logged on the field. */
const TRACK_GAP_FACTOR = 8;
const MAX_SAMPLE_POINT_COUNT = 300;

export function isMachineJob(dataset) {
  const { taskKey, operationType, isStandardFormat } = dataset;
  if (isMapDataset(dataset)) return false;
  return Boolean(taskKey) || (MACHINE_OPERATION_TYPES.includes(operationType) && !isStandardFormat);
}

function findMainCategory({ columns }, quantityId) {
  const column = columns.find((item) => item.categories && item.quantityId === quantityId);
  if (!column) return null;
  const counts = new Uint32Array(column.categories.length);
  for (let row = 0; row < column.values.length; row++) counts[column.values[row]]++;
  const label = column.categories[maxIndex(counts)];
  // A monitor's numeric code means nothing to the user.
  return /\p{L}/u.test(label ?? '') ? label : null;
}

/** The crop that a dataset names, or null. Several monitors call the crop or seed their product. */
export function findCropName(dataset) {
  const product = dataset.operationType !== 'application' && findMainCategory(dataset, 'product');
  return findMainCategory(dataset, 'crop') ?? (product && matchCrop(product) ? product : null);
}

/** Lines of `[lon, lat]` that show where the rows are. A sample is a line of one position. */
function traceLines(dataset, maxPointCount) {
  const { bounds, rowCount, longitudes, latitudes } = dataset;
  if (!bounds || isMapDataset(dataset)) return [];
  const isTrack = isMachineJob(dataset);
  const frame = createLocalFrame(bounds);
  const step = Math.ceil(rowCount / (isTrack ? maxPointCount : MAX_SAMPLE_POINT_COUNT));
  const points = range(0, dataset.isStationary ? 1 : rowCount, step)
    .filter((row) => !Number.isNaN(longitudes[row]))
    .map((row) => frame.toLocal([longitudes[row], latitudes[row]]))
    .map(([x, y]) => ({ x, y }));
  const stepsM = pairs(points, (start, end) => Math.hypot(end.x - start.x, end.y - start.y));
  const maxStepM = isTrack ? TRACK_GAP_FACTOR * Math.max(median(stepsM), TRACK_TOLERANCE_M) : -1;
  const lines = [];
  points.forEach((point, index) => {
    if (stepsM[index - 1] <= maxStepM) lines.at(-1).push(point);
    else lines.push([point]);
  });
  const convertPoint = ({ x, y }) =>
    frame.toPosition([x, y]).map((degrees) => Math.round(degrees * 1e6) / 1e6);
  return lines.map((line) => simplify(line, TRACK_TOLERANCE_M).map(convertPoint));
}

/** What `matchEarlierData` needs of a `dataset`, without its rows. */
export function identifyPiece(dataset) {
  const { name, geometryType, operationType, taskKey, rowCount, times, columns } = dataset;
  const { minimum: firstMs, maximum: lastMs } = summarizeValues(times);
  const firstRow = findFirstRow(dataset);
  // A table has no tasks, so its rows on one field stand for one.
  const isTableJob = firstRow && isMachineJob(dataset);
  return {
    name,
    geometryType,
    operationType,
    taskKey: taskKey ?? (isTableJob ? [firstRow.timeMs, ...firstRow.position].join() : null),
    rowCount,
    firstMs: Math.round(firstMs),
    lastMs: Math.round(lastMs),
    firstRow,
    columns: columns.map(({ values, ...column }) =>
      column.quantityId === 'yield' || isMapDataset(dataset)
        ? { ...column, ...summarizeValues(values) }
        : column,
    ),
    productName:
      operationType === 'harvest'
        ? null
        : (dataset.productName ?? findMainCategory(dataset, 'product')),
    hasTotals: !isMapDataset(dataset) && canComputeTotals(dataset),
  };
}

/** `identifyPiece`, and what the table of a batch shows of a `dataset` on `field`. */
export function describePiece(dataset, field, maxPointCount) {
  const { times, columns } = dataset;
  const identity = identifyPiece(dataset);
  const dayRuns = computeValueDayRuns(times, times, field.timeZone);
  return {
    ...identity,
    metricKey: getMetricKey(listRateColumns(dataset)[0] ?? columns[0]),
    dayKeys: expandDayRuns(dayRuns).map(convertDayNumberToKey),
    cropName: findCropName(dataset),
    totals: identity.hasTotals ? computeDatasetTotals(dataset, field.boundary) : null,
    lines: traceLines(dataset, maxPointCount),
  };
}
