import { blur2, extent, quantile } from 'd3-array';

const MAX_SAMPLES_PER_SIDE = 64;
const SMOOTHING_RADIUS_PER_SAMPLE = 0.012;
const GAP_FILL_RADII = [1, 3, 9, 27];

/** Limits that keep the real peaks, but stop one bad reading from flattening everything else. */
function computeOutlierLimits(values) {
  const [low, high] = [0.02, 0.98].map((probability) => quantile(values, probability));
  const margin = high > low ? (high - low) / 2 : Infinity;
  return [low - margin, high + margin];
}

function accumulateSamples(grid, values, { step, width, height }, [low, high]) {
  const sums = new Float64Array(width * height);
  const weights = new Float64Array(width * height);
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    for (let offset = 0; offset < length; offset++) {
      const value = values[firstCellIndex + offset];
      if (!Number.isFinite(value)) continue;
      const index = Math.floor(row / step) * width + Math.floor((startColumn + offset) / step);
      sums[index] += (Math.min(high, Math.max(low, value)) - low) / (high - low);
      weights[index] += 1;
    }
  }
  return { sums, weights };
}

/** Normalised convolution: light smoothing where there is data, wider averages across the gaps. */
function interpolateSamples({ sums, weights }, { width, height }) {
  const blurSamples = (radius) => {
    const [blurredSums, blurredWeights] = [sums, weights].map(
      (samples) => blur2({ data: samples.slice(), width, height }, radius).data,
    );
    return { radius, sums: blurredSums, weights: blurredWeights };
  };
  const smoothed = blurSamples(SMOOTHING_RADIUS_PER_SAMPLE * Math.max(width, height));
  const gapLevels = weights.includes(0) ? GAP_FILL_RADII.map(blurSamples) : [];
  return weights.map((weight, index) => {
    if (weight > 0) return smoothed.sums[index] / smoothed.weights[index];
    let gapSum = 0;
    let gapWeight = 0;
    for (const level of gapLevels) {
      gapSum += level.sums[index] / level.radius ** 3;
      gapWeight += level.weights[index] / level.radius ** 3;
    }
    return gapWeight > 0 ? Math.min(1, Math.max(0, gapSum / gapWeight)) : 0;
  });
}

/**
 * Interpolates one value per cell (NaN for none) into a continuous surface. `getLevel(column, row)`
 * is 0 at `minValue` and 1 at `maxValue`. Returns null unless at least two values differ.
 */
export function createHeightField(grid, values) {
  const finiteValues = values.filter(Number.isFinite);
  const [smallest, largest] = extent(finiteValues);
  if (!(largest - smallest > Math.abs(largest) * 1e-9)) return null;
  const [lowLimit, highLimit] = computeOutlierLimits(finiteValues);
  const range = extent(finiteValues.filter((value) => value >= lowLimit && value <= highLimit));

  const step = Math.ceil(Math.max(grid.rowCount, grid.columnCount) / MAX_SAMPLES_PER_SIDE);
  const width = Math.ceil(grid.columnCount / step);
  const height = Math.ceil(grid.rowCount / step);
  const lattice = { step, width, height };
  const levels = interpolateSamples(accumulateSamples(grid, values, lattice, range), lattice);

  function getLevel(column, row) {
    const x = Math.min(width - 1, Math.max(0, column / step - 0.5));
    const y = Math.min(height - 1, Math.max(0, row / step - 0.5));
    const left = Math.floor(x);
    const top = Math.floor(y);
    const upperIndex = top * width + left;
    const lowerIndex = y > top ? upperIndex + width : upperIndex;
    const rightOffset = x > left ? 1 : 0;
    const upper =
      levels[upperIndex] + (levels[upperIndex + rightOffset] - levels[upperIndex]) * (x - left);
    const lower =
      levels[lowerIndex] + (levels[lowerIndex + rightOffset] - levels[lowerIndex]) * (x - left);
    return upper + (lower - upper) * (y - top);
  }

  return { minValue: range[0], maxValue: range[1], getLevel };
}
