import { median, range } from 'd3-array';
import { correctFlowDelay } from './flowDelay.js';
import { computeLevellingFactors } from './levelling.js';
import { findPartWidthStrips, flagOutliers } from './neighborRules.js';
import { FLAGS } from './reasons.js';
import { linkStrips, listStrips } from './strips.js';
import {
  clearFlagsWithoutPasses,
  flagEmptyDriving,
  flagPassEnds,
  flagSpeedJumps,
  flagTurns,
} from './trackRules.js';

/** Reaches the second pass on either side. */
const NEIGHBOR_WIDTH_COUNT = 2.4;
const MIN_NEIGHBOR_RADIUS_M = 8;
const USUAL_WORK_SAMPLE_COUNT = 2000;
const MIN_FACTOR_CHANGE = 0.01;

/** The medians while cutting crop. Every limit is relative to them, so none needs setting. */
function measureUsualWork({ flags, rates, speeds, widths, durations }) {
  const step = Math.ceil(flags.length / USUAL_WORK_SAMPLE_COUNT);
  const points = [];
  for (let point = 0; point < flags.length; point++) {
    if (flags[point] !== 0 || !(rates[point] > 0)) continue;
    points.push(point);
    point += step - 1;
  }
  const [rate, speed, width, duration] = [rates, speeds, widths, durations].map((values) =>
    median(points, (point) => values[point] || NaN),
  );
  return { rate, speed, width, duration };
}

/**
 * Adds each point's reasons for removal to `track.flags`. Returns the points' corrected yields as
 * `values`, and each machine's `delaysS` and levelling `factors`. A disabled reason is still
 * flagged, so that switching one off does not change what the others find.
 */
export function cleanHarvest(track, machines, disabledRules) {
  const { flags, rates } = track;
  const machineCount = machines.length;
  const usual = measureUsualWork(track);
  const uncorrected = { values: rates, delaysS: range(machineCount).fill(0) };
  let factors = range(machineCount).fill(1);
  if (!(usual.speed > 0)) return { ...uncorrected, factors };

  flagTurns(track, usual);
  flagSpeedJumps(track, usual);
  const { values, delaysS } = disabledRules.includes('flowDelay')
    ? uncorrected
    : correctFlowDelay(track, usual, machineCount);
  flagEmptyDriving(track, values, usual);
  flagPassEnds(track, values, usual);
  clearFlagsWithoutPasses(track);

  const strips = listStrips(track, values, (point) => flags[point] === 0);
  linkStrips(strips, Math.max(MIN_NEIGHBOR_RADIUS_M, NEIGHBOR_WIDTH_COUNT * usual.width));
  let partWidthStrips = findPartWidthStrips(strips, factors);
  // Each hides the other: a low-reading machine looks part-width, and machines meet on a narrow pass.
  for (
    let round = 0;
    round < 2 && machineCount > 1 && !disabledRules.includes('levelling');
    round++
  ) {
    const previousFactors = factors;
    factors = computeLevellingFactors(strips, partWidthStrips, machines, usual);
    if (
      factors.every(
        (factor, index) => Math.abs(factor - previousFactors[index]) < MIN_FACTOR_CHANGE,
      )
    )
      break;
    partWidthStrips = findPartWidthStrips(strips, factors);
  }
  for (const { start, end } of partWidthStrips) flags.fill(FLAGS.partWidth, start, end);
  flagOutliers(track, values, strips, factors, usual);

  const levelledValues = new Float32Array(values.length);
  for (let point = 0; point < values.length; point++) {
    const value = Number.isNaN(values[point]) ? rates[point] : values[point];
    levelledValues[point] = value * factors[track.machines[point]];
  }
  return { values: levelledValues, delaysS, factors };
}
