import { extent, mean, range } from 'd3-array';
import { measureCells } from '../grid/index.js';
import { RELATIVE_SCALE, createDivergingScale, createLayer } from '../layers/index.js';
import { findSeason } from '../seasons/index.js';
import { createUnitConverter } from '../units/convertUnit.js';
import { getUnitDimension } from '../units/normalizeUnit.js';

/** Two points always lie on a line. */
const MIN_CORRELATION_CELL_COUNT = 3;
/** With fewer cells, unrelated layers often reach a high correlation by chance. */
const MIN_STRENGTH_CELL_COUNT = 10;
const STRENGTH_THRESHOLDS = [
  [0.7, 'strong'],
  [0.4, 'moderate'],
  [0.2, 'weak'],
  [0, 'none'],
];

/** Single precision hides the rounding noise between means of equal readings. */
function hasVariation(values) {
  const [minimum, maximum] = extent(values);
  return Math.fround(minimum) !== Math.fround(maximum);
}

function computeCorrelation(xValues, yValues) {
  const xMean = mean(xValues);
  const yMean = mean(yValues);
  let productSum = 0;
  let xSquareSum = 0;
  let ySquareSum = 0;
  for (let index = 0; index < xValues.length; index++) {
    const x = xValues[index] - xMean;
    const y = yValues[index] - yMean;
    productSum += x * y;
    xSquareSum += x * x;
    ySquareSum += y * y;
  }
  return Math.max(-1, Math.min(1, productSum / Math.sqrt(xSquareSum * ySquareSum)));
}

/**
 * Pearson's correlation over the cells that have a value in both layers. `outcome` is its strength
 * or, when `correlation` is null, the reason: noOverlap, tooFewCells or noVariation.
 */
export function compareLayers(firstLayer, secondLayer) {
  const cellIndexes = range(firstLayer.values.length).filter((cellIndex) =>
    Number.isFinite(firstLayer.values[cellIndex] + secondLayer.values[cellIndex]),
  );
  const createResult = (outcome, correlation = null) => ({ cellIndexes, outcome, correlation });
  if (cellIndexes.length === 0) return createResult('noOverlap');
  if (cellIndexes.length < MIN_CORRELATION_CELL_COUNT) return createResult('tooFewCells');
  const columns = [firstLayer, secondLayer].map(({ values }) =>
    cellIndexes.map((cellIndex) => values[cellIndex]),
  );
  const correlation = columns.every(hasVariation) ? computeCorrelation(...columns) : NaN;
  if (Number.isNaN(correlation)) return createResult('noVariation');
  if (cellIndexes.length < MIN_STRENGTH_CELL_COUNT) return createResult('uncertain', correlation);
  const [, strength] = STRENGTH_THRESHOLDS.find(([limit]) => Math.abs(correlation) >= limit);
  return createResult(strength, correlation);
}

/** Yields in t/ha and kg/ha can be subtracted; rainfall in mm and elevation in m cannot. */
function canSubtractUnits(firstUnit, secondUnit) {
  return (
    firstUnit === secondUnit ||
    [firstUnit, secondUnit].every((unit) => getUnitDimension(unit) === 'massPerArea')
  );
}

/** `firstLayer` minus `secondLayer`, or null if their units do not match. */
export function createDifferenceLayer(firstLayer, secondLayer, label) {
  if (firstLayer.categories || secondLayer.categories) return null;
  if (!canSubtractUnits(firstLayer.unit, secondLayer.unit)) return null;
  const convertValue = createUnitConverter(secondLayer.unit, firstLayer.unit);
  const values = firstLayer.values.map((firstValue, cellIndex) => {
    const secondValue = convertValue(secondLayer.values[cellIndex]);
    return Math.fround(firstValue) === Math.fround(secondValue) ? 0 : firstValue - secondValue;
  });
  return createLayer({
    label,
    unit: firstLayer.unit,
    values,
    scale: createDivergingScale(values),
  });
}

/** Whether both layers are yields, and not known to be of one crop. */
export function areYieldsOfDifferentCrops(field, layers) {
  if (!layers.every(({ quantity }) => quantity?.id === 'yield')) return false;
  const [firstKey, secondKey] = layers.map(({ period }) => {
    const { season, harvestYear } = findSeason(field, {
      dayKey: period.firstDayKey,
      operationType: 'harvest',
    });
    return season?.cropKey ?? harvestYear;
  });
  return firstKey !== secondKey;
}

/** `layer` as a percentage of its own area-weighted mean. */
export function createRelativeLayer(grid, layer) {
  const layerMean = measureCells(grid, layer.values).mean;
  const values = layer.values.map((value) => (layerMean > 0 ? (100 * value) / layerMean : NaN));
  return createLayer({ ...layer, unit: '%', values, scale: RELATIVE_SCALE });
}
