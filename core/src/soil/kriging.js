import { computeCorrelation } from './fitVariogram.js';

/** Keeps the matrix positive definite when two points almost coincide. */
const MIN_RELATIVE_NUGGET = 1e-8;

function computeDotProduct(first, second) {
  let total = 0;
  for (let index = 0, { length } = first; index < length; index++)
    total += first[index] * second[index];
  return total;
}

/** The rows of L⁻¹, where L·Lᵀ is the points' covariance matrix divided by the partial sill. */
function computeInverseCholeskyFactor(points, { nugget, partialSill, rangeM }) {
  const variance = 1 + Math.max(nugget / partialSill, MIN_RELATIVE_NUGGET);
  const rows = [];
  points.forEach(({ x, y }, index) => {
    const covariances = points
      .slice(0, index)
      .map((other) => computeCorrelation(Math.hypot(other.x - x, other.y - y) / rangeM));
    const factorRow = rows.map((row) => computeDotProduct(row, covariances));
    const diagonal = Math.sqrt(variance - computeDotProduct(factorRow, factorRow));
    const newRow = new Float64Array(index + 1);
    rows.forEach((row, rowIndex) => addMultiple(newRow, row, -factorRow[rowIndex] / diagonal));
    newRow[index] = 1 / diagonal;
    rows.push(newRow);
  });
  return rows;
}

function addMultiple(target, source, factor) {
  for (let index = 0, { length } = source; index < length; index++)
    target[index] += factor * source[index];
}

/**
 * Ordinary kriging of `points` of `{ x, y, value }` in metres.
 * In this dual form an estimate is the mean plus one weighted correlation per point, so the system
 * is solved once. The same inverse gives every leave-one-out residual (Dubrule's formula).
 */
export function createKrigingModel(points, variogram) {
  const inverseFactor = computeInverseCholeskyFactor(points, variogram);
  function solveSystem(vector) {
    const solution = new Float64Array(points.length);
    for (const row of inverseFactor) addMultiple(solution, row, computeDotProduct(row, vector));
    return solution;
  }
  const values = points.map(({ value }) => value);
  const ones = values.map(() => 1);
  const meanWeights = solveSystem(ones);
  const meanWeightSum = computeDotProduct(meanWeights, ones);
  const mean = computeDotProduct(meanWeights, values) / meanWeightSum;
  const weights = solveSystem(values.map((value) => value - mean));
  const precisions = meanWeights.map((weight) => -(weight ** 2) / meanWeightSum);
  for (const row of inverseFactor) row.forEach((value, index) => (precisions[index] += value ** 2));

  /** `computeCorrelation` is inlined, because a call costs an interpreter more than its body. */
  function predictValue(x, y) {
    const scale = variogram.rangeM ** -2;
    let estimate = mean;
    for (let index = 0, { length } = points; index < length; index++) {
      const point = points[index];
      const deltaX = point.x - x;
      const deltaY = point.y - y;
      const squaredLag = (deltaX * deltaX + deltaY * deltaY) * scale;
      if (squaredLag < 1)
        estimate += weights[index] * (1 - Math.sqrt(squaredLag) * (1.5 - 0.5 * squaredLag));
    }
    return estimate;
  }

  return {
    method: 'kriging',
    residuals: weights.map((weight, index) => weight / precisions[index]),
    predictValue,
  };
}
