import { extent, group, least, mean, sum } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { getGridPosition } from '../grid/index.js';
import { fitVariogram } from './fitVariogram.js';
import { createInverseDistanceModel } from './inverseDistance.js';
import { createKrigingModel } from './kriging.js';

/** Cross-validation cannot tell a pattern from chance with fewer points. */
export const MIN_PATTERN_POINT_COUNT = 6;
/** The system's cost is cubic in the point count, and a phone solves it without a JIT. */
export const MAX_POINT_COUNT = 300;
/** Samples in a square of this size are repeats of one point. */
const MIN_SQUARE_SIZE_M = 3;
/** A pattern is drawn only if its error is at most this share of the field mean's. */
const MAX_RELATIVE_ERROR = 0.95;
/** In points times positions. */
const PREDICTION_BUDGET = 250_000;
/** In cells. At the limits, points are about 8 cells apart. */
const MAX_STRIDE = 3;

/** Averages `samples` in the smallest squares that leave at most MAX_POINT_COUNT points. */
function mergeSamples({ origin, lonStep, latStep, cellSizeM }, samples) {
  const points = samples.map(({ position, value }) => ({
    x: ((position[0] - origin[0]) / lonStep) * cellSizeM,
    y: ((origin[1] - position[1]) / latStep) * cellSizeM,
    value,
  }));
  function groupPoints(sizeM) {
    const squares = group(
      points,
      ({ x, y }) => Math.floor(x / sizeM) * 1e6 + Math.floor(y / sizeM),
    );
    return squares.size <= MAX_POINT_COUNT
      ? [...squares.values()]
      : groupPoints(sizeM * Math.max(1.1, Math.sqrt(squares.size / MAX_POINT_COUNT)));
  }
  return groupPoints(MIN_SQUARE_SIZE_M).map((members) => {
    const [x, y, value] = ['x', 'y', 'value'].map((key) => mean(members, (item) => item[key]));
    return { x, y, value, squareSum: sum(members, (item) => (item.value - value) ** 2) };
  });
}

function createMeanModel(points) {
  const fieldMean = mean(points, ({ value }) => value);
  const { length } = points;
  return {
    method: 'mean',
    residuals: points.map(({ value }) => ((value - fieldMean) * length) / (length - 1)),
    predictValue: () => fieldMean,
  };
}

const computeRmse = ({ residuals }) => Math.sqrt(mean(residuals, (residual) => residual ** 2));

function chooseModel(points) {
  const meanModel = createMeanModel(points);
  const [low, high] = extent(points, ({ value }) => value);
  const isConstant = high - low <= Math.abs(high) * 1e-9;
  if (points.length < MIN_PATTERN_POINT_COUNT || isConstant) return meanModel;
  const variogram = fitVariogram(points);
  const models = [createInverseDistanceModel(points)];
  if (variogram) models.push({ ...createKrigingModel(points, variogram), variogram });
  const bestModel = least(models, computeRmse);
  const isBetter = computeRmse(bestModel) <= MAX_RELATIVE_ERROR * computeRmse(meanModel);
  return isBetter ? bestModel : meanModel;
}

/**
 * `predictValue(x, y)` at each centroid, in metres east and south of the grid's origin. Beyond the
 * budget, it is called for every second or third row and column, and the rest is bilinear.
 */
function predictCells({ runs, cellCount, columnCount, cellSizeM }, pointCount, predictValue) {
  const excess = (cellCount * pointCount) / PREDICTION_BUDGET;
  const stride = clampValue(Math.round(Math.sqrt(excess)), 1, MAX_STRIDE);
  const nodes = new Map();
  function getNode(row, column) {
    const key = row * (columnCount + stride) + column;
    let value = nodes.get(key);
    if (value === undefined) {
      value = predictValue((column + 0.5) * cellSizeM, (row + 0.5) * cellSizeM);
      nodes.set(key, value);
    }
    return value;
  }
  function interpolateAt(index, getValue) {
    const offset = index % stride;
    const start = getValue(index - offset);
    return offset ? start + ((getValue(index - offset + stride) - start) * offset) / stride : start;
  }

  const values = new Float64Array(cellCount);
  for (const { row, startColumn, length, firstCellIndex } of runs) {
    const getColumnValue = (column) => interpolateAt(row, (nodeRow) => getNode(nodeRow, column));
    for (let offset = 0; offset < length; offset++)
      values[firstCellIndex + offset] = interpolateAt(startColumn + offset, getColumnValue);
  }
  return values;
}

/**
 * Estimates each cell from one or more `samples` of `{ position, value }`, by the `method` with the
 * least leave-one-out error: 'kriging', 'inverseDistance' or 'mean'. `typicalError` is that RMSE
 * for a single sample, or NaN for one point. No value lies outside the samples' range.
 */
export function interpolateSamples(grid, samples) {
  const points = mergeSamples(grid, samples);
  const model = chooseModel(points);
  const [low, high] = extent(samples, ({ value }) => value);
  const mergedVariance = sum(points, ({ squareSum }) => squareSum) / samples.length;
  return {
    method: model.method,
    variogram: model.variogram,
    typicalError: Math.sqrt(computeRmse(model) ** 2 + mergedVariance),
    values: predictCells(grid, points.length, (x, y) =>
      clampValue(model.predictValue(x, y), low, high),
    ),
    points: points.map(({ x, y, value }) => ({
      position: getGridPosition(grid, y / grid.cellSizeM, x / grid.cellSizeM),
      value,
    })),
  };
}
