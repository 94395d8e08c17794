import { group, median, pairs, sort, sum } from 'd3-array';
import { selectValues } from '../datasets/createDataset.js';
import { createLocalFrame } from '../geometry/index.js';
import {
  computeMedian,
  createFlags,
  listFlaggedIndexes,
  listRuns,
  sortByKeys,
  sumValues,
} from '../operations/arrays.js';
import { HOUR_MS } from '../time/index.js';

/** After a longer pause a receiver sees other satellites, and its heights can shift by metres. */
const MAX_PAUSE_MS = HOUR_MS / 2;
/** Holds a few passes on each side of the line where two sessions meet. */
const BLOCK_SIZE_M = 60;
/** Squared Mahalanobis distance. The centres of two adjacent strips are 12 to 16 apart. */
const MAX_EXTRAPOLATION = 30;
/** Keeps the covariance of a single straight pass invertible. */
const POSITION_VARIANCE_M2 = 0.25;
/** A row this far from its cell's median, beyond what the slope explains, is a bad fix. */
const [MAX_DEVIATION_M, MAX_GRADIENT] = [1, 0.1];

/** Numbers the rows' sessions: the stretches of one dataset without a long pause. */
function assignSessions({ times, datasetIndexes }) {
  const sessions = new Int32Array(times.length);
  for (let row = 1; row < times.length; row++) {
    const isNew =
      datasetIndexes[row] !== datasetIndexes[row - 1] || times[row] - times[row - 1] > MAX_PAUSE_MS;
    sessions[row] = sessions[row - 1] + Number(isNew);
  }
  return sessions;
}

/** For each block of a lattice shifted by `shift` blocks, the sums of each session's rows. */
function sumBlocks({ rows, sessions, xs, ys, heightsM }, shift) {
  const blocks = new Map();
  for (const row of rows) {
    const [x, y, z, session] = [xs[row], ys[row], heightsM[row], sessions[row]];
    const key = Math.floor(x / BLOCK_SIZE_M + shift) * 32768 + Math.floor(y / BLOCK_SIZE_M + shift);
    if (!blocks.has(key)) blocks.set(key, []);
    const block = blocks.get(key);
    if (block.at(-1)?.session !== session)
      block.push({ session, count: 0, x: 0, y: 0, z: 0, xx: 0, xy: 0, yy: 0, xz: 0, yz: 0 });
    const sums = block.at(-1);
    sums.count++;
    sums.x += x;
    sums.y += y;
    sums.z += z;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.xz += x * z;
    sums.yz += y * z;
  }
  return [...blocks.values()];
}

/** Fits parallel planes to a block's sessions, and lists the `stepM` from each to the next. */
function measureSteps(block) {
  const getCovariance = (a, b) =>
    sum(block, (sums) => sums[a + b] - (sums[a] * sums[b]) / sums.count) /
    sum(block, ({ count }) => count);
  const [xx, yy] = ['x', 'y'].map((axis) => getCovariance(axis, axis) + POSITION_VARIANCE_M2);
  const xy = getCovariance('x', 'y');
  const determinant = xx * yy - xy * xy;
  return pairs(block).flatMap(([first, second]) => {
    const [x, y, z] = ['x', 'y', 'z'].map(
      (axis) => second[axis] / second.count - first[axis] / first.count,
    );
    const [u, v] = [(yy * x - xy * y) / determinant, (xx * y - xy * x) / determinant];
    if (u * x + v * y > MAX_EXTRAPOLATION) return [];
    const stepM = z - u * getCovariance('x', 'z') - v * getCovariance('y', 'z');
    return { first: first.session, second: second.session, stepM };
  });
}

/** How much higher each session reads than those it meets, joined along the longest seams first. */
function estimateOffsets({ longitudes, latitudes, values }, rows, sessions, origin) {
  const offsetsM = new Float64Array(sessions.at(-1) + 1);
  if (offsetsM.length === 1) return offsetsM;
  const frame = createLocalFrame(origin);
  const xs = longitudes.map((lon) => (lon - origin[0]) * frame.metersPerDegreeLon);
  const ys = latitudes.map((lat) => (lat - origin[1]) * frame.metersPerDegreeLat);
  const points = { rows, sessions, xs, ys, heightsM: values };
  const steps = [0, 0.5].flatMap((shift) => sumBlocks(points, shift).flatMap(measureSteps));
  const seams = group(steps, ({ first, second }) => `${first} ${second}`).values();
  const components = Array.from(offsetsM.keys());
  for (const seam of sort(seams, ({ length }) => -length)) {
    const [{ first, second }] = seam;
    const [target, joined] = [components[first], components[second]];
    if (target === joined) continue;
    const shiftM = offsetsM[first] + median(seam, ({ stepM }) => stepM) - offsetsM[second];
    components.forEach((component, session) => {
      if (component !== joined) return;
      components[session] = target;
      offsetsM[session] += shiftM;
    });
  }
  return offsetsM;
}

/** The mean of the `heightsM` that are within `toleranceM` of their median, to the millimetre. */
function averageHeights(heightsM, toleranceM) {
  const medianM = computeMedian(heightsM.slice());
  let totalM = 0;
  let count = 0;
  for (let index = 0; index < heightsM.length; index++) {
    if (Math.abs(heightsM[index] - medianM) > toleranceM) continue;
    totalM += heightsM[index];
    count++;
  }
  return Math.round(1000 * (count > 0 ? totalM / count : medianM)) / 1000;
}

/**
 * Each cell's height from located elevation `readings` in metres, or null. Bad fixes and the
 * offsets between days and files are removed; the mean of the rows stays as it was.
 */
export function levelElevations(readings, grid) {
  const { values, cellIndexes } = readings;
  const cellHeightsM = Array(grid.cellCount).fill(null);
  // A receiver without a height logs 0.
  const rows = listFlaggedIndexes(
    createFlags(values.length, (row) => cellIndexes[row] >= 0 && values[row] !== 0),
  );
  if (rows.length === 0) return cellHeightsM;
  const sessions = assignSessions(readings);
  const offsetsM = estimateOffsets(readings, rows, sessions, grid.origin);
  const sortedRows = sortByKeys(rows, cellIndexes, grid.cellCount - 1);
  const heightsM = selectValues(values, sortedRows);
  if (offsetsM.some(Boolean)) {
    const rowOffsetsM = selectValues(offsetsM, sessions);
    const meanOffsetM = sumValues(selectValues(rowOffsetsM, rows)) / rows.length;
    for (let index = 0; index < heightsM.length; index++)
      heightsM[index] = heightsM[index] - rowOffsetsM[sortedRows[index]] + meanOffsetM;
  }
  const toleranceM = MAX_DEVIATION_M + MAX_GRADIENT * grid.cellSizeM;
  for (const [start, end] of listRuns(selectValues(cellIndexes, sortedRows))) {
    const cellIndex = cellIndexes[sortedRows[start]];
    cellHeightsM[cellIndex] = averageHeights(heightsM.subarray(start, end), toleranceM);
  }
  return cellHeightsM;
}
