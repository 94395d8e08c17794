import { range } from 'd3-array';
import {
  estimateMedian,
  estimatePositiveMedian,
  isAscending,
  listIndexes,
  listRuns,
  sortByKeys,
} from './arrays.js';

/** A longer step is a pause, during which the last flow did not go on. */
const MIN_PAUSE_MS = 10_000;
const PAUSE_STEP_FACTOR = 2.5;
/** Times that advance in longer steps, such as bare dates, say nothing about a row's duration. */
const MAX_CLOCK_STEP_MS = 120_000;
const MAX_JUMP_M = 40;
const MAX_SPEED_M_PER_MS = 0.008;
/** Rows of one instant that are further apart than two sections are of two machines. */
const MAX_SECTION_SPACING_M = 6.5;
/** How many machines can share a file without a column that names them. */
const MAX_OPEN_SEGMENT_COUNT = 4;
/** GPS noise lengthens short steps, so distance and direction are measured over this length. */
const CHORD_LENGTH_M = 8;

export function measureStep({ xs, ys }, from, to) {
  return Math.sqrt((xs[to] - xs[from]) ** 2 + (ys[to] - ys[from]) ** 2);
}

/** The metres from `origin` of longitudes or latitudes. */
function convertToMeters(degrees, origin, metersPerDegree) {
  const meters = new Float32Array(degrees.length);
  for (let row = 0; row < degrees.length; row++)
    meters[row] = (degrees[row] - origin) * metersPerDegree;
  return meters;
}

function sortByTime(times) {
  const order = listIndexes(times.length);
  return isAscending(times)
    ? order
    : order.sort((first, second) => times[first] - times[second] || first - second);
}

function listTimeSteps(times, order) {
  const steps = new Float32Array(order.length);
  for (let index = 1; index < order.length; index++)
    steps[index] = times[order[index]] - times[order[index - 1]];
  return steps;
}

/** Gives each row the segment whose last row is nearest, if the machine can have come from there. */
function assignSegments(rows, order, pauseMs, hasExactTimes) {
  const { times, machines } = rows;
  const segments = new Int32Array(order.length);
  const lastRows = [];
  let segmentCount = 0;
  for (let position = 0; position < order.length; position++) {
    const row = order[position];
    let slot = -1;
    let nearestM = Infinity;
    for (let index = 0; index < lastRows.length; index++) {
      const gapMs = times[row] - times[lastRows[index]];
      if (gapMs > pauseMs || machines[row] !== machines[lastRows[index]]) continue;
      const stepM = measureStep(rows, lastRows[index], row);
      const reachM =
        hasExactTimes && gapMs === 0
          ? MAX_SECTION_SPACING_M
          : MAX_JUMP_M + MAX_SPEED_M_PER_MS * gapMs;
      if (stepM < nearestM && stepM <= reachM) {
        slot = index;
        nearestM = stepM;
      }
    }
    segments[row] = slot < 0 ? segmentCount++ : segments[lastRows[slot]];
    if (slot < 0) slot = Math.min(lastRows.length, MAX_OPEN_SEGMENT_COUNT - 1);
    for (; slot > 0; slot--) lastRows[slot] = lastRows[slot - 1];
    lastRows[0] = row;
  }
  return { segments, segmentCount };
}

/** Rows of one instant that lie across the implement are followed by a jump back to its other end. */
function hasSectionRows({ xs, ys, times }, order) {
  let balance = 0;
  for (let index = 2; index < order.length; index++) {
    const first = order[index - 2];
    const last = order[index - 1];
    const next = order[index];
    if (times[next] === times[last]) continue;
    const alignment =
      (xs[last] - xs[first]) * (xs[next] - xs[last]) +
      (ys[last] - ys[first]) * (ys[next] - ys[last]);
    balance += times[first] === times[last] && alignment < 0 ? 1 : -1;
  }
  return balance > 0;
}

function mergeSections(rows, order, rowSegments, hasSections) {
  const [pointIndexes, segments] = range(2).map(() => new Int32Array(order.length));
  const [xs, ys] = range(2).map(() => new Float32Array(order.length));
  const times = new Float64Array(order.length);
  let point = -1;
  for (let index = 0, rowCount = 0; index < order.length; index++) {
    const row = order[index];
    const isSamePoint =
      hasSections &&
      index > 0 &&
      rowSegments[row] === segments[point] &&
      rows.times[row] === times[point];
    if (!isSamePoint) {
      point++;
      rowCount = 0;
      times[point] = rows.times[row];
      segments[point] = rowSegments[row];
    }
    rowCount++;
    xs[point] += (rows.xs[row] - xs[point]) / rowCount;
    ys[point] += (rows.ys[row] - ys[point]) / rowCount;
    pointIndexes[row] = point;
  }
  const count = point + 1;
  const points = {
    xs: xs.subarray(0, count),
    ys: ys.subarray(0, count),
    times: times.subarray(0, count),
    segments: segments.subarray(0, count),
  };
  return { pointIndexes, points };
}

/** Points with one timestamp share the time since the previous one. */
function computeDurations({ times, segments }) {
  const durations = new Float32Array(times.length).fill(NaN);
  for (let start = 0, end = 1; start < times.length; start = end++) {
    while (end < times.length && times[end] === times[start]) end++;
    if (start === 0 || segments[start] !== segments[start - 1]) continue;
    const duration = (times[start] - times[start - 1]) / 1000 / (end - start);
    for (let point = start; point < end; point++) durations[point] = duration;
  }
  const usualDuration = estimatePositiveMedian(durations);
  for (let point = 0; point < times.length; point++) durations[point] ||= usualDuration;
  return durations;
}

function measureMotion(points, durations) {
  const { xs, ys, segments } = points;
  const count = xs.length;
  const usualStepM =
    estimateMedian(count, (point) =>
      segments[point] === segments[point - 1] ? measureStep(points, point - 1, point) || NaN : NaN,
    ) || 1;
  const reach = Math.min(25, Math.ceil(CHORD_LENGTH_M / 2 / usualStepM));
  const distances = new Float32Array(count).fill(usualStepM);
  const directions = new Float32Array(count);
  for (const [start, end] of listRuns(segments)) {
    for (let point = start; point < end && end - start > 1; point++) {
      const from = Math.max(start, point - reach);
      const to = Math.min(end - 1, point + reach);
      let elapsed = 0;
      for (let other = from + 1; other <= to; other++) elapsed += durations[other] || 1;
      distances[point] = (measureStep(points, from, to) * (durations[point] || 1)) / elapsed;
      directions[point] = Math.atan2(ys[to] - ys[from], xs[to] - xs[from]);
    }
  }
  return { distances, directions };
}

/**
 * Reconstructs how a dataset's machines moved. A point is one position of a machine, and has
 * several rows where each section is logged. A segment is a run of points without a pause or jump.
 *
 * Returns the rows' `xs` and `ys` in `frame`, their driving `order`, their `pointIndexes`, and
 * `points`: `xs`, `ys`, `times`, `segments`, `durations` (s; NaN without a clock), `distances` (m)
 * and `directions` (radians from east).
 */
export function traceRows({ times, longitudes, latitudes }, machineColumn, frame) {
  const xs = convertToMeters(longitudes, frame.origin[0], frame.metersPerDegreeLon);
  const ys = convertToMeters(latitudes, frame.origin[1], frame.metersPerDegreeLat);
  const machines = new Int32Array(times.length);
  for (let row = 0; machineColumn && row < times.length; row++)
    machines[row] = machineColumn.values[row] + 1;
  const rows = { times, xs, ys, machines };

  const machineOrder = sortByKeys(
    sortByTime(times),
    machines,
    machineColumn?.categories.length ?? 0,
  );
  const clockStepMs = estimatePositiveMedian(listTimeSteps(times, machineOrder));
  const hasClock = clockStepMs <= MAX_CLOCK_STEP_MS;
  const pauseMs = Math.max(MIN_PAUSE_MS, hasClock ? PAUSE_STEP_FACTOR * clockStepMs : 0);
  const { segments, segmentCount } = assignSegments(
    rows,
    machineOrder,
    pauseMs,
    clockStepMs <= MIN_PAUSE_MS,
  );
  const order = sortByKeys(machineOrder, segments, segmentCount - 1);

  const hasSections = hasClock && hasSectionRows(rows, order);
  const { pointIndexes, points } = mergeSections(rows, order, segments, hasSections);
  const durations = hasClock
    ? computeDurations(points)
    : new Float32Array(points.xs.length).fill(NaN);
  return {
    xs,
    ys,
    order,
    pointIndexes,
    points: { durations, ...points, ...measureMotion(points, durations) },
  };
}
