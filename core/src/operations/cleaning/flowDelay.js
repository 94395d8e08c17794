import { group, groups, least, median, range } from 'd3-array';
import { clampValue } from '../../clampValue.js';
import { createFlags, listFlaggedIndexes, listRuns } from '../arrays.js';
import { FLAGS, OFF_PASS_FLAGS } from './reasons.js';
import { createStripIndex, listStrips, measureAlong } from './strips.js';

/** A monitor that corrects for the delay itself can overdo it, hence the negative ones. */
const DELAYS_S = range(-8, 31);
const [MIN_PAIR_COUNT, MAX_PAIR_COUNT] = [40, 1500];
const MAX_OPPOSITE_COSINE = -0.8;
/** Of the usual yield. A larger difference between neighbours has another cause than the delay. */
const MAX_DIFFERENCE_RATIO = 0.6;
/** Of the usual yield. One of two passes that differ more throughout is part-width. */
const MAX_PASS_DIFFERENCE_RATIO = 0.25;
/** A delay must reduce the mismatch to this share of that without one. */
const MAX_MISMATCH_RATIO = 0.97;
const MIN_PASS_COUNT = 5;
/** In seconds. Rounding must not make a delay of whole steps fall between two points. */
const CLOCK_TOLERANCE_S = 0.01;

/** `clock` has the seconds from the start of the track to each point. */
function createTimeline({ durations, segments }, usual) {
  const clock = new Float64Array(durations);
  for (let point = 1; point < clock.length; point++) clock[point] += clock[point - 1];
  return { clock, durations, segments, usualDuration: usual.duration };
}

/**
 * Where the machine is `delaysS` later than at each of `points`: at `fractions` of the step after
 * `befores`, which is -1 beyond the point's segment.
 */
function locateLater({ clock, durations, segments, usualDuration }, points, delaysS) {
  const lastPoint = clock.length - 1;
  const befores = new Int32Array(points.length).fill(-1);
  const fractions = new Float64Array(points.length);
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const time = clock[point] + delaysS[index];
    let before = clampValue(point + Math.floor(delaysS[index] / usualDuration), 0, lastPoint) | 0;
    while (before < lastPoint && clock[before + 1] <= time + CLOCK_TOLERANCE_S) before++;
    while (before >= 0 && clock[before] > time + CLOCK_TOLERANCE_S) before--;
    if (before < 0 || segments[before] !== segments[point]) continue;
    if (time - clock[before] >= CLOCK_TOLERANCE_S) {
      if (before === lastPoint || segments[before + 1] !== segments[point]) continue;
      fractions[index] = (time - clock[before]) / durations[before + 1];
    }
    befores[index] = before;
  }
  return { befores, fractions };
}

/** Interpolates `values` at item `index` of a result of `locateLater`. */
function readLater(values, { befores, fractions }, index) {
  const before = befores[index];
  if (before < 0) return NaN;
  if (fractions[index] === 0) return values[before];
  return values[before] + fractions[index] * (values[before + 1] - values[before]);
}

/** Points of one machine with the nearest that it passed the other way, `offsetS` from abreast. */
function listOppositePairs({ xs, ys, speeds }, strips, radiusM) {
  const visitNearby = createStripIndex(strips, radiusM);
  const step = Math.max(1, strips.length / MAX_PAIR_COUNT);
  return range(0, strips.length - 0.5, step).flatMap((position) => {
    const strip = strips[Math.floor(position)];
    let nearest = null;
    let nearestSquare = radiusM ** 2;
    visitNearby(strip.x, strip.y, (other) => {
      const square = (other.x - strip.x) ** 2 + (other.y - strip.y) ** 2;
      const cosine = other.cosine * strip.cosine + other.sine * strip.sine;
      if (cosine > MAX_OPPOSITE_COSINE || square >= nearestSquare) return;
      nearest = other;
      nearestSquare = square;
    });
    if (!nearest) return [];
    const [point, other] = [strip.middle, nearest.middle];
    const alongM =
      measureAlong(nearest, xs[point], ys[point]) - measureAlong(nearest, xs[other], ys[other]);
    return Math.abs(alongM) > nearest.lengthM
      ? []
      : {
          point,
          other,
          offsetS: alongM / speeds[other],
          passes: `${strip.pass} ${nearest.pass}`,
          difference: strip.value - nearest.value,
        };
  });
}

/** For a machine that drove in circles: the usual time from a pass's start to half the usual yield. */
function measureRiseTime({ segments, flags, machines, rates, durations }, machine, usual) {
  const passes = listRuns(
    segments,
    (point) => machines[point] === machine && !(flags[point] & OFF_PASS_FLAGS),
  );
  const riseTimes = passes.flatMap(([start, end]) => {
    let elapsedS = 0;
    for (let point = start; point < end && elapsedS <= DELAYS_S.at(-1); point++) {
      if (rates[point] >= usual.rate / 2) return elapsedS;
      elapsedS += durations[point];
    }
    return [];
  });
  return riseTimes.length >= MIN_PASS_COUNT ? Math.round(median(riseTimes)) : 0;
}

/**
 * A monitor divides the flow by the speed either at the time of cutting or at that of weighing. So
 * what is delayed is either its yield or its flow: `series`, with the `divisors` that give a yield.
 */
function listDelayModels({ flags, rates, flows, speeds, widths, loggedSpeedFlags }) {
  const models = [rates, flows].map((series) => ({
    series: series.slice(),
    divisors: new Float32Array(flags.length).fill(1),
  }));
  for (let point = 0; point < flags.length; point++) {
    // Many monitors log zero once the header is up, whatever still arrives.
    const isIdleZero = flows[point] === 0 && flags[point] & FLAGS.notWorking;
    // A speed from positions is wrong in turns and while braking, and so is the flow behind a yield.
    const hasWrongSpeed = !loggedSpeedFlags[point] && flags[point] & (FLAGS.turn | FLAGS.speed);
    if (rates[point] === 0 && flags[point] & FLAGS.notWorking) models[0].series[point] = NaN;
    if (isIdleZero || hasWrongSpeed) models[1].series[point] = NaN;
    models[1].divisors[point] = speeds[point] * widths[point] || NaN;
  }
  return models;
}

/** The median of each value and its two neighbours. */
function removeSpikes(values) {
  const medians = values.slice();
  for (let index = 1; index < values.length - 1; index++) {
    const low = Math.min(values[index - 1], values[index + 1]);
    const high = Math.max(values[index - 1], values[index + 1]);
    if (low <= high) medians[index] = clampValue(values[index], low, high);
  }
  return medians;
}

/** `points` has the two points of each pair in turn, and `locations` is their `locateLater`. */
function measureMismatch({ smoothSeries, divisors }, points, locations, usualRate) {
  let total = 0;
  let count = 0;
  for (let index = 0; index < points.length; index += 2) {
    const difference =
      readLater(smoothSeries, locations, index) / divisors[points[index]] -
      readLater(smoothSeries, locations, index + 1) / divisors[points[index + 1]];
    if (Number.isNaN(difference)) continue;
    const ratio = Math.min(Math.abs(difference) / usualRate, MAX_DIFFERENCE_RATIO);
    total += ratio * ratio;
    count++;
  }
  // A longer delay leaves more points without a value, which must not count in its favour.
  return count > 0 ? (total * (points.length / 2)) / count ** 2 : Infinity;
}

/** The `{ delayS, model }` with which opposite passes agree best. */
function fitDelay(pairs, models, timeline, usual) {
  const points = new Int32Array(pairs.flatMap(({ point, other }) => [point, other]));
  const offsetsS = new Float64Array(pairs.flatMap(({ offsetS }) => [0, offsetS]));
  const delaysS = new Float64Array(points.length);
  const locationsByDelay = DELAYS_S.map((delayS) => {
    for (let index = 0; index < points.length; index++) delaysS[index] = delayS + offsetsS[index];
    return locateLater(timeline, points, delaysS);
  });
  const fits = models.flatMap((model) => {
    model.smoothSeries ??= removeSpikes(model.series);
    return DELAYS_S.map((delayS, index) => ({
      delayS,
      model,
      mismatch: measureMismatch(model, points, locationsByDelay[index], usual.rate),
    }));
  });
  const best = least(fits, ({ mismatch }) => mismatch);
  const undelayed = fits[DELAYS_S.indexOf(0)];
  // The constant keeps rounding errors in a uniform field from counting as a gain.
  return best.mismatch + 1e-6 < MAX_MISMATCH_RATIO * undelayed.mismatch ? best : undelayed;
}

/**
 * Grain reaches the sensor seconds after it was cut, which shifts opposite passes against each
 * other. Returns each machine's `delaysS`, and `values`: the yield of the ground under each point.
 */
export function correctFlowDelay(track, usual, machineCount) {
  const { flags, machines } = track;
  const timeline = createTimeline(track, usual);
  const models = listDelayModels(track);
  const strips = listStrips(track, track.rates, (point) => flags[point] === 0);
  const stripsByMachine = group(strips, ({ machine }) => machine);
  const fits = range(machineCount).map((machine) => {
    const allPairs = listOppositePairs(
      track,
      stripsByMachine.get(machine) ?? [],
      Math.max(12, 3.5 * usual.width),
    );
    const pairs = groups(allPairs, ({ passes }) => passes).flatMap(([, passPairs]) =>
      Math.abs(median(passPairs, ({ difference }) => difference)) <
      MAX_PASS_DIFFERENCE_RATIO * usual.rate
        ? passPairs
        : [],
    );
    return pairs.length >= MIN_PAIR_COUNT
      ? fitDelay(pairs, models, timeline, usual)
      : { delayS: measureRiseTime(track, machine, usual), model: models[1] };
  });
  const values = track.rates.slice();
  fits.forEach(({ delayS, model: { series, divisors } }, machine) => {
    if (delayS === 0) return;
    const points = listFlaggedIndexes(
      createFlags(machines.length, (point) => machines[point] === machine),
    );
    const locations = locateLater(timeline, points, new Float64Array(points.length).fill(delayS));
    for (let index = 0; index < points.length; index++)
      values[points[index]] = readLater(series, locations, index) / divisors[points[index]];
  });
  return { values, delaysS: fits.map(({ delayS }) => delayS) };
}
