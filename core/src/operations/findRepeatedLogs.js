import { cross, group, range, sort } from 'd3-array';
import { DAY_MS } from '../time/index.js';
import { sumValues } from './arrays.js';

const SAMPLE_ROW_COUNT = 300;
/** Two combines cross each other's swaths, but take little of their grain there. */
const MIN_REPEATED_SHARE = 0.85;
/** Wider than a header, so a row reaches only the squares next to its own. */
const SQUARE_SIZE_M = 20;
/** Six decimals of a degree are about 0.1 m. */
const POSITION_TOLERANCE_M = 0.2;
/** Of two exports of about the same ground, the one with the machine's own totals is kept. */
const TOTALS_WEIGHT = 1.1;

const getSquareKey = (x, y) =>
  Math.floor(x / SQUARE_SIZE_M) * 32768 + Math.floor(y / SQUARE_SIZE_M);

function sampleGrainRows({ times, measures: { xs, ys, amounts } }) {
  const rows = range(xs.length).filter((row) => amounts[row] > 0);
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows
    .filter((row, index) => index % stride === 0)
    .map((row) => ({ x: xs[row], y: ys[row], timeMs: times[row] }));
}

/** The share of the rows of `log` with grain that lie in a swath of `otherLogs` of the same day. */
function computeRepeatedShare(log, otherLogs) {
  const samples = sampleGrainRows(log);
  const offsets = [-SQUARE_SIZE_M, 0, SQUARE_SIZE_M];
  const samplesBySquare = group(cross(samples, offsets, offsets), ([{ x, y }, eastM, northM]) =>
    getSquareKey(x + eastM, y + northM),
  );
  const repeatedSamples = new Set();
  for (const { times, measures } of otherLogs) {
    const { xs, ys, amounts, widths, distances, points, pointIndexes } = measures;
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
          repeatedSamples.add(sample);
      }
    }
  }
  return repeatedSamples.size / samples.length;
}

/**
 * The `logs` of a harvest that are another export of the others. Masks miss these when the
 * exports differ in their times or rows, but ground gives its crop only once.
 */
export function findRepeatedLogs(logs) {
  const getWeight = ({ measures, hasTotals }) =>
    sumValues(measures.areasHa) * (hasTotals ? TOTALS_WEIGHT : 1);
  const keptLogs = [];
  for (const log of sort(logs, (item) => -getWeight(item))) {
    const otherLogs = keptLogs.filter(({ importId }) => importId !== log.importId);
    const isRepeated =
      otherLogs.length > 0 && computeRepeatedShare(log, otherLogs) >= MIN_REPEATED_SHARE;
    if (!isRepeated) keptLogs.push(log);
  }
  return logs.filter((log) => !keptLogs.includes(log));
}
