import { mean, sort } from 'd3-array';
import { AVERAGE_MARGIN_PCT } from '../zones/stability.js';

/** Smaller differences are typical however uniform the field is: a share of the mean, or heights. */
const MIN_RELATIVE_DIFFERENCE = 0.02;
const MIN_HEIGHT_DIFFERENCE_M = 0.2;
const MIN_HOLLOW_DEPTH_CM = 5;

/** The least difference from the field's mean that is worth stating. */
function getMinDifference({ metricKey, isPerformance, typicalError, mean: fieldMean }) {
  if (metricKey === 'elevation') return MIN_HEIGHT_DIFFERENCE_M;
  const share = isPerformance ? AVERAGE_MARGIN_PCT / 100 : MIN_RELATIVE_DIFFERENCE;
  return Math.max(share * Math.abs(fieldMean), typicalError);
}

/** One finding for the seasons below the field and one for those above it. */
function compareHarvests({ seasonYields, standardDeviation }, cellIndex) {
  const differences = seasonYields.map((values) => values[cellIndex] - 100).filter(Number.isFinite);
  const harvestCount = differences.length;
  const standardError = Math.max(standardDeviation, AVERAGE_MARGIN_PCT) * Math.sqrt(harvestCount);
  const findings = [-1, 1].flatMap((sign) => {
    const margins = differences.filter((difference) => sign * difference > AVERAGE_MARGIN_PCT);
    const count = margins.length;
    if (count === 0) return [];
    const percent = sign * mean(margins);
    const kind = sign < 0 ? 'harvestsBelow' : 'harvestsAbove';
    return { kind, count, harvestCount, percent, score: (count * percent) / standardError };
  });
  return findings.length > 0 ? findings : [{ kind: 'harvestsTypical', harvestCount }];
}

function compareValue(profile, value) {
  const { metricKey, categories, isPerformance, standardDeviation } = profile;
  if (categories) return { kind: 'category', category: categories[value], score: 0 };
  if (metricKey === 'hollowDepth') {
    const score = value / Math.max(standardDeviation, 2 * MIN_HOLLOW_DEPTH_CM);
    return value >= MIN_HOLLOW_DEPTH_CM ? { kind: 'hollow', score } : null;
  }
  const deviation = Math.abs(value - profile.mean);
  const minDifference = getMinDifference(profile);
  const spread = Math.max(standardDeviation, minDifference);
  // A loss of yield matters even in a field where such losses are common.
  if (deviation <= (isPerformance ? minDifference : spread)) return { kind: 'typical' };
  const kinds = metricKey === 'elevation' ? ['lowGround', 'highGround'] : ['lower', 'higher'];
  return { kind: kinds[Number(value > profile.mean)], deviation, score: deviation / spread };
}

/**
 * The findings `{ kind, profile, value, ... }` of a cell in the results of `loadLayerProfile`. The
 * unusual ones come first, by their `score` in standard deviations, then classes, then typical ones.
 * Several harvests replace the latest yield, and a hollow replaces the elevation.
 */
export function explainCell(profiles, cellIndex) {
  const hasValue = (values) => Number.isFinite(values[cellIndex]);
  const harvests = profiles.find(({ seasonYields }) => seasonYields?.filter(hasValue).length > 1);
  const findings = profiles.flatMap((profile) => {
    if (profile === harvests)
      return compareHarvests(profile, cellIndex).map((finding) => ({ ...finding, profile }));
    const isCovered = profile.seasonYields || (harvests && profile.quantityId === 'yield');
    const value = profile.values[cellIndex];
    const finding = !isCovered && Number.isFinite(value) && compareValue(profile, value);
    return finding ? { ...finding, profile, value } : [];
  });
  const isInHollow = findings.some(({ kind }) => kind === 'hollow');
  return sort(
    findings.filter(({ profile }) => !(isInHollow && profile.metricKey === 'elevation')),
    ({ score = -1 }) => -score,
    ({ profile }) => !profile.isPerformance,
  );
}
