import { bisectRight, cross, group, greatest, mean, range, sort } from 'd3-array';
import { DAY_MS } from '../time/index.js';
import { sumValues } from './arrays.js';

const SAMPLE_ROW_COUNT = 300;
/** Two combines cross each other's swaths, but take little of their grain there. */
const MIN_REPEATED_SHARE = 0.85;
/** Wider than a header, so a row reaches only the squares next to its own. */
const SQUARE_SIZE_M = 20;
/** Six decimals of a degree are about 0.1 m. */
const POSITION_TOLERANCE_M = 0.2;
/** Of two exports of about the same ground, the one with the machine's own totals, or else with times, is kept. */
const WEIGHTS = { totals: 1.1, clock: 1.05 };
/** No driver repeats a job to within this time at every point. */
const OFFSET_TOLERANCE_MS = 4000;
/** Exports round a rate, or average its sections, differently. */
const MAX_RATE_DIFFERENCE = 0.03;

const getSquareKey = (x, y) =>
  Math.floor(x / SQUARE_SIZE_M) * 32768 + Math.floor(y / SQUARE_SIZE_M);

function sampleRows({ times, measures: { xs, ys, amounts, rates } }) {
  const rows = range(xs.length).filter((row) => amounts[row] > 0);
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows
    .filter((row, index) => index % stride === 0)
    .map((row) => ({ x: xs[row], y: ys[row], timeMs: times[row], rate: rates[row] }));
}

/** `{ sample, offsetMs, rate }` for each swath of `otherLogs` that covers one of `samples` within a day. */
function listOverlaps(samples, otherLogs) {
  const offsets = [-SQUARE_SIZE_M, 0, SQUARE_SIZE_M];
  const samplesBySquare = group(cross(samples, offsets, offsets), ([{ x, y }, eastM, northM]) =>
    getSquareKey(x + eastM, y + northM),
  );
  const overlaps = [];
  for (const { times, measures } of otherLogs) {
    const { xs, ys, amounts, rates, widths, distances, points, pointIndexes } = measures;
    for (let row = 0; row < xs.length; row++) {
      const nearSamples = amounts[row] > 0 && samplesBySquare.get(getSquareKey(xs[row], ys[row]));
      if (!nearSamples) continue;
      const direction = points.directions[pointIndexes[row]];
      const cosine = Math.cos(direction);
      const sine = Math.sin(direction);
      for (let index = 0; index < nearSamples.length; index++) {
        const sample = nearSamples[index][0];
        const eastM = sample.x - xs[row];
        const northM = sample.y - ys[row];
        if (
          Math.abs(eastM * cosine + northM * sine) <= distances[row] / 2 + POSITION_TOLERANCE_M &&
          Math.abs(northM * cosine - eastM * sine) <= widths[row] / 2 + POSITION_TOLERANCE_M &&
          Math.abs(sample.timeMs - times[row]) < DAY_MS
        )
          overlaps.push({ sample, offsetMs: sample.timeMs - times[row], rate: rates[row] });
      }
    }
  }
  return overlaps;
}

const hasClock = ({ measures }) => measures.points.durations[0] > 0;

/** The `overlaps` at the most frequent offset between the two clocks. */
function selectSynchronous(overlaps) {
  const sorted = sort(overlaps, ({ offsetMs }) => offsetMs);
  const offsets = sorted.map(({ offsetMs }) => offsetMs);
  const windows = offsets.map((offsetMs, start) => [
    start,
    bisectRight(offsets, offsetMs + OFFSET_TOLERANCE_MS),
  ]);
  return sorted.slice(...(greatest(windows, ([start, end]) => end - start) ?? []));
}

/** Ground gives its crop only once. It can be treated twice, but not with the same timing and rate. */
function isRepeatedLog(log, otherLogs, isHarvest) {
  const samples = sampleRows(log);
  const allOverlaps = listOverlaps(samples, otherLogs);
  const isTimed = !isHarvest && hasClock(log) && otherLogs.every(hasClock);
  const overlaps = isTimed ? selectSynchronous(allOverlaps) : allOverlaps;
  const repeatedShare = new Set(overlaps.map(({ sample }) => sample)).size / samples.length;
  const rateRatio =
    mean(overlaps, ({ sample }) => sample.rate) / mean(overlaps, ({ rate }) => rate);
  return (
    repeatedShare >= MIN_REPEATED_SHARE &&
    (isHarvest || Math.abs(rateRatio - 1) <= MAX_RATE_DIFFERENCE)
  );
}

/**
 * The `logs` of an operation that are another export of the others. Masks miss these when the
 * exports differ in their times or rows.
 */
export function findRepeatedLogs(logs, operationType) {
  const getWeight = (log) =>
    sumValues(log.measures.areasHa) *
    (log.hasTotals ? WEIGHTS.totals : 1) *
    (hasClock(log) ? WEIGHTS.clock : 1);
  const keptLogs = [];
  for (const log of sort(logs, (item) => -getWeight(item))) {
    const otherLogs = keptLogs.filter(({ importId }) => importId !== log.importId);
    const isRepeated =
      otherLogs.length > 0 && isRepeatedLog(log, otherLogs, operationType === 'harvest');
    if (!isRepeated) keptLogs.push(log);
  }
  return logs.filter((log) => !keptLogs.includes(log));
}
