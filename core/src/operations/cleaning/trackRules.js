import { mean, median, range } from 'd3-array';
import { clampValue } from '../../clampValue.js';
import { RADIANS_PER_DEGREE } from '../../geometry/index.js';
import { estimateMedian, listRuns } from '../arrays.js';
import { measureStep } from '../traceRows.js';
import { FLAGS, OFF_CROP_FLAGS, OFF_PASS_FLAGS } from './reasons.js';
import { createStripIndex, listStrips, measureAcross, measureAlong } from './strips.js';

const TURN_CHORD_M = 7;
const MIN_TURN_CHORD_M = 1.5;
const MIN_TURN_ANGLE = 28 * RADIANS_PER_DEGREE;
/** A limit rises to this multiple of the median, so that a noisy receiver does not trip it. */
const NOISE_FACTOR = 4.5;

const SPEED_WINDOW_S = 3;
const MAX_SPEED_CHANGE = 0.25;
/** Of the usual speed. The upper one leaves room for hurrying through a thin crop. */
const [MIN_SPEED_RATIO, MAX_SPEED_RATIO] = [0.35, 2.5];
const TRANSPORT_SPEED_RATIO = 1.5;

/** Of the usual yield. An empty elevator still logs a trickle. */
export const EMPTY_YIELD_RATIO = 0.08;
const MAX_CUT_SHARE = 0.6;

/** The threshing system fills and empties within this time. */
const RAMP_S = 10;
const MIN_RAMP_S = 2;
const MAX_RAMP_DEVIATION = 0.2;
const MIN_KEPT_SHARE = 0.2;

/** Sets `flag` where `measurePoint(before, point, after)` exceeds `minimumLimit` and the noise. */
function flagChanges({ segments, flags }, { flag, reach, minimumLimit, measurePoint }) {
  const changes = new Float32Array(flags.length);
  for (const [start, end] of listRuns(segments)) {
    for (let point = start; point < end; point++) {
      changes[point] = measurePoint(
        Math.max(start, point - reach),
        point,
        Math.min(end - 1, point + reach),
      );
    }
  }
  const noise = estimateMedian(flags.length, (point) => (flags[point] ? NaN : changes[point]));
  const limit = Math.max(minimumLimit, NOISE_FACTOR * noise || 0);
  for (let point = 0; point < flags.length; point++)
    if (changes[point] > limit) flags[point] |= flag;
}

export function flagTurns(track, usual) {
  const { xs, ys } = track;
  flagChanges(track, {
    flag: FLAGS.turn,
    reach: Math.max(1, Math.round(TURN_CHORD_M / (usual.speed * usual.duration))),
    minimumLimit: MIN_TURN_ANGLE,
    measurePoint(before, point, after) {
      const backM = measureStep(track, before, point);
      const aheadM = measureStep(track, point, after);
      if (Math.min(backM, aheadM) < MIN_TURN_CHORD_M) return NaN;
      const alignment =
        (xs[point] - xs[before]) * (xs[after] - xs[point]) +
        (ys[point] - ys[before]) * (ys[after] - ys[point]);
      return Math.acos(clampValue(alignment / (backM * aheadM), -1, 1));
    },
  });
}

export function flagSpeedJumps(track, usual) {
  const { speeds, flags } = track;
  const compareSpeeds = (first, second) => Math.abs(first - second) / Math.max(first, second);
  flagChanges(track, {
    flag: FLAGS.speed,
    reach: Math.max(1, Math.round(SPEED_WINDOW_S / usual.duration)),
    minimumLimit: MAX_SPEED_CHANGE,
    measurePoint: (before, point, after) =>
      Math.max(
        compareSpeeds(speeds[before], speeds[point]),
        compareSpeeds(speeds[point], speeds[after]),
      ),
  });
  for (let point = 0; point < flags.length; point++) {
    const ratio = speeds[point] / usual.speed;
    if (ratio < MIN_SPEED_RATIO || ratio > MAX_SPEED_RATIO) flags[point] |= FLAGS.speed;
  }
}

/**
 * No grain means either a crop failure or driving empty. It is the latter on ground that another
 * pass took grain from and, in a log without a work state, at transport speed.
 */
export function flagEmptyDriving(track, values, usual) {
  const { xs, ys, segments, flags, speeds, workStateFlags } = track;
  const isEmpty = (point) => values[point] < EMPTY_YIELD_RATIO * usual.rate;
  const hasGrain = (point) =>
    values[point] > 0 && !isEmpty(point) && !(flags[point] & OFF_PASS_FLAGS);
  const visitNearby = createStripIndex(
    listStrips(track, values, hasGrain),
    Math.max(10, usual.width),
  );
  const isOnCutGround = (point) => {
    let isCut = false;
    visitNearby(xs[point], ys[point], (strip) => {
      isCut ||=
        Math.abs(measureAlong(strip, xs[point], ys[point])) <= strip.lengthM / 2 &&
        Math.abs(measureAcross(strip, xs[point], ys[point])) <= strip.widthM / 2;
    });
    return isCut;
  };

  for (const [start, end] of listRuns(
    segments,
    (point) => isEmpty(point) && !(flags[point] & OFF_PASS_FLAGS),
  )) {
    const points = range(start, end);
    const cutPoints = points.filter(isOnCutGround);
    const isWithinPass =
      hasGrain(start - 1) && hasGrain(end) && segments[start - 1] === segments[end];
    const isTransport =
      !workStateFlags[start] &&
      !isWithinPass &&
      mean(speeds.subarray(start, end)) > TRANSPORT_SPEED_RATIO * usual.speed;
    const isAllEmpty = isTransport || cutPoints.length > MAX_CUT_SHARE * points.length;
    for (const point of isAllEmpty ? points : cutPoints) flags[point] |= FLAGS.notWorking;
  }
  for (let point = 0; point < flags.length; point++) {
    if (flags[point] & FLAGS.turn && isEmpty(point) && !workStateFlags[point])
      flags[point] |= FLAGS.notWorking;
  }
}

/** Flags both ends of each pass, for as long as the yield differs from that further in. */
export function flagPassEnds({ segments, flags }, values, usual) {
  const rampCount = Math.ceil(RAMP_S / usual.duration);
  const minimumCount = Math.round(MIN_RAMP_S / usual.duration);
  const flagRamp = (points) => {
    const valuedPoints = points.filter((point) => !Number.isNaN(values[point]));
    const level = median(
      valuedPoints.slice(rampCount >> 1, 1.5 * rampCount + 1),
      (point) => values[point],
    );
    const tolerance = MAX_RAMP_DEVIATION * Math.max(level, usual.rate / 2);
    const steadyIndex = valuedPoints.findIndex(
      (point) => Math.abs(values[point] - level) <= tolerance,
    );
    const count = (steadyIndex < 0 ? rampCount : steadyIndex) + minimumCount;
    for (const point of valuedPoints.slice(0, count)) flags[point] |= FLAGS.passEnd;
  };
  for (const [start, end] of listRuns(segments, (point) => !(flags[point] & OFF_PASS_FLAGS))) {
    const count = Math.min(end - start, 6 * rampCount);
    flagRamp(range(start, start + count));
    flagRamp(range(end - count, end).reverse());
  }
  // The log ended before the grain of these points reached the sensor.
  for (let point = 0; point < flags.length; point++) {
    if (Number.isNaN(values[point]) && !(flags[point] & FLAGS.speed)) flags[point] |= FLAGS.passEnd;
  }
}

/** Rows that were thinned, gridded or reordered form no passes, and would nearly all be removed. */
export function clearFlagsWithoutPasses({ flags }) {
  const countPointsWithout = (mask) =>
    flags.reduce((count, flag) => (flag & mask ? count : count + 1), 0);
  if (countPointsWithout(0xff) >= MIN_KEPT_SHARE * countPointsWithout(OFF_CROP_FLAGS)) return;
  flags.set(flags.map((flag) => flag & OFF_CROP_FLAGS));
}
