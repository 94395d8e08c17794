import { deviation, groups, max, mean, sort } from 'd3-array';
import { measureCells } from '../grid/index.js';
import { DAY_MS } from '../time/index.js';

/** In the order of their class indexes. `level` is that of a zone made from the class. */
export const STABILITY_CLASSES = [
  { key: 'low', color: '#A6611A', level: -1 },
  { key: 'average', color: '#F6E8C3', level: 0 },
  { key: 'high', color: '#018571', level: 1 },
  { key: 'unstable', color: '#8073AC', level: 0 },
];
const [LOW, AVERAGE, HIGH, UNSTABLE] = STABILITY_CLASSES.keys();

export const MIN_STABILITY_SEASON_COUNT = 2;
/** Percentage points around 100 within which a multi-year relative yield is average. */
export const AVERAGE_MARGIN_PCT = 5;
/** The standard deviation between seasons, in percentage points, above which ground is unstable. */
const MAX_STABLE_DEVIATION_PCT = 15;

/** Harvests this close in time that share less of their ground than this are parts of one cut. */
const MAX_PART_GAP_MS = 45 * DAY_MS;
const MAX_PART_OVERLAP = 0.3;
/** Fractions of the largest season's area: below them a season is partial, or only stray rows. */
const MIN_FULL_COVERAGE = 0.8;
const MIN_COVERAGE = 0.1;

/** `values` where `otherValues` has one too. */
const maskValues = (values, otherValues) =>
  values.map((value, cellIndex) => (Number.isNaN(otherValues[cellIndex]) ? NaN : value));

/** For each cell, `reduceValues` of the finite values that `columns` have in it. */
const reduceCells = (columns, reduceValues) =>
  Float64Array.from(columns[0], (_, cellIndex) =>
    reduceValues(columns.map((values) => values[cellIndex]).filter(Number.isFinite)),
  );

function isPartOfCut(grid, harvest, cut) {
  const getAreaHa = (values) => measureCells(grid, values).areaHa;
  const smallerAreaHa = Math.min(getAreaHa(harvest.values), getAreaHa(cut.values));
  return (
    harvest.unit === cut.unit &&
    Date.parse(harvest.dayKey) - Date.parse(cut.dayKey) <= MAX_PART_GAP_MS &&
    getAreaHa(maskValues(harvest.values, cut.values)) < MAX_PART_OVERLAP * smallerAreaHa
  );
}

/** Each cell's sum over the cuts that cover it, as a percentage of the sum of those cuts' means. */
function computeSeasonYield(grid, harvests) {
  const cuts = [];
  for (const harvest of sort(harvests, ({ dayKey }) => dayKey)) {
    const cut = cuts.at(-1);
    if (cut && isPartOfCut(grid, harvest, cut))
      cut.values = reduceCells([cut.values, harvest.values], mean);
    else cuts.push({ ...harvest });
  }
  const totals = new Float64Array(grid.cellCount);
  const meanTotals = new Float64Array(grid.cellCount);
  for (const { values } of cuts) {
    const cutMean = measureCells(grid, values).mean;
    values.forEach((value, cellIndex) => {
      if (Number.isNaN(value)) return;
      totals[cellIndex] += value;
      meanTotals[cellIndex] += cutMean;
    });
  }
  return totals.map((total, cellIndex) =>
    meanTotals[cellIndex] > 0 ? (100 * total) / meanTotals[cellIndex] : NaN,
  );
}

/**
 * The relative yield of each season. A partial season may cover only the best ground, so it is
 * scaled to what the full seasons yielded there.
 */
function listSeasonYields(grid, harvests) {
  const seasons = groups(harvests, ({ seasonKey }) => seasonKey).map(([, seasonHarvests]) => {
    const values = computeSeasonYield(grid, seasonHarvests);
    return { values, areaHa: measureCells(grid, values).areaHa };
  });
  const largestAreaHa = max(seasons, ({ areaHa }) => areaHa);
  const isFull = ({ areaHa }) => areaHa >= MIN_FULL_COVERAGE * largestAreaHa;
  const fullYields = seasons.filter(isFull).map(({ values }) => values);
  const partialYields = seasons
    .filter((season) => !isFull(season) && season.areaHa >= MIN_COVERAGE * largestAreaHa)
    .map(({ values }) => {
      const reference = maskValues(reduceCells(fullYields, mean), values);
      const factor = measureCells(grid, reference).mean / 100 || 1;
      return values.map((value) => value * factor);
    });
  return [...fullYields, ...partialYields];
}

function classifyYield(relativeYield) {
  if (Math.abs(relativeYield - 100) <= AVERAGE_MARGIN_PCT) return AVERAGE;
  return relativeYield < 100 ? LOW : HIGH;
}

/** Ground that is low in every season, or high in every one, is consistent however much it varies. */
function classifyYields(yields) {
  if (yields.length < MIN_STABILITY_SEASON_COUNT) return NaN;
  const classIndex = classifyYield(mean(yields));
  const isStable =
    yields.every((value) => classifyYield(value) === classIndex) ||
    deviation(yields) <= MAX_STABLE_DEVIATION_PCT;
  return isStable ? classIndex : UNSTABLE;
}

/**
 * From `harvests` of `{ seasonKey, dayKey, unit, values }`: each cell's relative yield in percent,
 * by season and as their mean, and its index in `STABILITY_CLASSES`, which needs two seasons there.
 */
export function computeStability(grid, harvests) {
  const seasonYields = listSeasonYields(grid, harvests);
  return {
    seasonCount: seasonYields.length,
    seasonYields,
    relativeYields: reduceCells(seasonYields, mean),
    classIndexes: reduceCells(seasonYields, classifyYields),
  };
}
