import { createFlags, estimateMedian } from '../arrays.js';
import { FLAGS } from './reasons.js';
import { EMPTY_YIELD_RATIO } from './trackRules.js';

/** Of the yield on both sides: over about 130 m, or over 30 m where the swaths overlap. */
const LONG_TEST = { reach: 6, maxRatio: 0.78 };
const OVERLAP_TEST = { reach: 1, maxRatio: 0.9, minOverlap: 0.15 };
const MIN_WINDOW_STRIP_COUNT = 2;

/** In median deviations of a point from its strip, and as a share of the usual yield. */
const OUTLIER_DEVIATION_COUNT = 6;
const MIN_OUTLIER_TOLERANCE = 0.15;

/** The share of the strip's width that earlier passes had cut. */
function measureOverlap({ sides, widthM, timeMs }) {
  let overlapM = 0;
  for (const side of sides) {
    const earlier = side.find(({ strip }) => strip.timeMs <= timeMs);
    if (earlier) overlapM += Math.max(0, (widthM + earlier.strip.widthM) / 2 - earlier.acrossM);
  }
  return overlapM / widthM;
}

/** The strip's yield against that of its poorer side, so that the edge of a poor patch is near 1. */
function compareWithSides(strip, factors) {
  const getLevel = ({ value, machine }) => value * factors[machine];
  const { sides, timeMs } = strip;
  // The round that opens a field has crop on one side only, and takes a full header.
  if (sides.length === 0 || (sides.length === 1 && sides[0][0].strip.timeMs >= timeMs)) return NaN;
  let level = Infinity;
  for (const side of sides) {
    let sideLevel = 0;
    for (const neighbor of side) sideLevel = Math.max(sideLevel, getLevel(neighbor.strip));
    level = Math.min(level, sideLevel);
  }
  return level > 0 ? getLevel(strip) / level : 1;
}

/** The Set of strips cut with part of the header while the monitor assumed all of it. */
export function findPartWidthStrips(strips, factors) {
  const ratios = strips.map((strip) => compareWithSides(strip, factors));
  const overlaps = strips.map(measureOverlap);
  const usualOverlap = estimateMedian(strips.length, (index) => overlaps[index]);
  // A pass that is empty on ground of its own is a crop failure.
  const lowFlags = createFlags(
    strips.length,
    (index) => ratios[index] < LONG_TEST.maxRatio && ratios[index] > EMPTY_YIELD_RATIO,
  );
  const overlapFlags = createFlags(
    strips.length,
    (index) =>
      ratios[index] < OVERLAP_TEST.maxRatio &&
      overlaps[index] - usualOverlap > OVERLAP_TEST.minOverlap,
  );
  const holdsAround = (index, { reach }, testFlags) => {
    let metCount = 0;
    let count = 0;
    for (
      let other = Math.max(0, index - reach);
      other <= index + reach && other < strips.length;
      other++
    ) {
      if (strips[other].pass !== strips[index].pass || Number.isNaN(ratios[other])) continue;
      count++;
      metCount += testFlags[other];
    }
    return metCount >= MIN_WINDOW_STRIP_COUNT && metCount > count / 2;
  };
  return new Set(
    strips.filter(
      (_, index) =>
        holdsAround(index, LONG_TEST, lowFlags) || holdsAround(index, OVERLAP_TEST, overlapFlags),
    ),
  );
}

/** Flags the points far outside the range of the strips around them. A patch vouches for itself. */
export function flagOutliers({ flags }, values, strips, factors, usual) {
  const deviation = estimateMedian(strips.length, (index) => {
    const { start, end, value } = strips[index];
    return end - start > 1 ? Math.abs(values[start] - value) : NaN;
  });
  const tolerance = Math.max(
    OUTLIER_DEVIATION_COUNT * deviation || 0,
    MIN_OUTLIER_TOLERANCE * usual.rate,
  );
  strips.forEach((strip, index) => {
    if (flags[strip.middle] & FLAGS.partWidth) return;
    const levels = [];
    const addLevel = (other) => {
      if (!(flags[other.middle] & FLAGS.partWidth))
        levels.push(other.value * factors[other.machine]);
    };
    for (const other of [strips[index - 1], strip, strips[index + 1]])
      if (other?.pass === strip.pass) addLevel(other);
    for (const side of strip.sides) for (const neighbor of side) addLevel(neighbor.strip);
    if (levels.length < 3) return;
    // The lowest and the highest may be the outlier's own strip.
    levels.sort((first, second) => first - second);
    for (let point = strip.start; point < strip.end; point++) {
      const level = values[point] * factors[strip.machine];
      if (level < levels[1] - tolerance || level > levels[levels.length - 2] + tolerance)
        flags[point] |= FLAGS.outlier;
    }
  });
}
