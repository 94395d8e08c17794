import { max, median, min, range, sum } from 'd3-array';
import { findCellIndexAt } from '../grid/index.js';

/** Wider than the space between a sprayer's tramlines. */
const MAX_GAP_M = 60;
/** Cells closer than this can share one pass, and so its error. */
const NOISE_LAG_M = 12;
/** The standard deviation of the smoothing kernel grows by one cell for each this much noise. */
const NOISE_PER_CELL_M = 0.03;
const MAX_SMOOTHING_M = 15;
/** Differences of orders 2, 4 and 6. A higher one cancels more terrain, and needs a wider field. */
const DIFFERENCE_KERNELS = [
  [1, -2, 1],
  [1, -4, 6, -4, 1],
  [1, -6, 15, -20, 15, -6, 1],
];
const MAX_NOISE_SAMPLE_COUNT = 3000;

/** The unbroken lines of cell indexes: those from west to east, and those from north to south. */
function listLinesByAxis(grid) {
  const columnLines = [];
  const linesByCell = new Array(grid.cellCount);
  for (const { row, startColumn, length, firstCellIndex } of grid.runs) {
    for (let offset = 0; offset < length; offset++) {
      const northIndex = findCellIndexAt(grid, row - 1, startColumn + offset);
      if (northIndex < 0) columnLines.push([]);
      const line = northIndex < 0 ? columnLines.at(-1) : linesByCell[northIndex];
      line.push(firstCellIndex + offset);
      linesByCell[firstCellIndex + offset] = line;
    }
  }
  const rowLines = grid.runs.map((run) =>
    range(run.firstCellIndex, run.firstCellIndex + run.length),
  );
  return [rowLines, columnLines];
}

/** Interpolates linearly across narrow gaps. The axis with the shorter span counts for more. */
function fillGaps(heightsM, lines, maxGapLength) {
  const [totals, weights] = range(2).map(() => new Float64Array(heightsM.length));
  for (const line of lines) {
    for (let start = -1, end = 0; end < line.length; end++) {
      if (Number.isNaN(heightsM[line[end]])) continue;
      const span = end - start;
      for (let step = 1; start >= 0 && span - 1 <= maxGapLength && step < span; step++) {
        const heightM = (heightsM[line[start]] * (span - step) + heightsM[line[end]] * step) / span;
        totals[line[start + step]] += heightM / span;
        weights[line[start + step]] += 1 / span;
      }
      start = end;
    }
  }
  return heightsM.map((heightM, cell) => (weights[cell] ? totals[cell] / weights[cell] : heightM));
}

/** A robust standard deviation of the cells' errors along `lines`; undefined if all are too short. */
function estimateNoise(heightsM, lines, lag) {
  const stride = Math.ceil(heightsM.length / MAX_NOISE_SAMPLE_COUNT);
  return min(DIFFERENCE_KERNELS, (kernel) => {
    const differences = lines.flatMap((line) =>
      range(0, line.length - lag * (kernel.length - 1), stride).map((start) =>
        kernel.reduce(
          (total, factor, step) => total + factor * heightsM[line[start + lag * step]],
          0,
        ),
      ),
    );
    // The median absolute value of a normal variable is 0.6745 standard deviations.
    return median(differences, Math.abs) / 0.6745 / Math.hypot(...kernel);
  });
}

/** Local linear regression, which unlike a blur keeps a slope straight up to the field's edge. */
function smoothLines(heightsM, lines, weights) {
  const radius = (weights.length - 1) / 2;
  const smoothedM = heightsM.slice();
  for (const line of lines) {
    for (let center = 0; center < line.length; center++) {
      let [count, x, xx, z, xz] = [0, 0, 0, 0, 0];
      const lastOffset = Math.min(radius, line.length - 1 - center);
      for (let offset = Math.max(-radius, -center); offset <= lastOffset; offset++) {
        const riseM = heightsM[line[center + offset]] - heightsM[line[center]];
        if (Number.isNaN(riseM)) continue;
        const weight = weights[radius + offset];
        count += weight;
        x += weight * offset;
        xx += weight * offset * offset;
        z += weight * riseM;
        xz += weight * offset * riseM;
      }
      if (xx > 0) smoothedM[line[center]] += (xx * z - x * xz) / (count * xx - x * x);
    }
  }
  return smoothedM;
}

/**
 * The ground under `cellHeightsM` (NaN for none): `heightsM` with narrow gaps filled and smoothed
 * as far as their noise requires, and `errorM`, the standard deviation of the noise that is left.
 */
export function createSurface(grid, cellHeightsM) {
  const { cellSizeM } = grid;
  const linesByAxis = listLinesByAxis(grid);
  const filledM = fillGaps(cellHeightsM, linesByAxis.flat(), Math.max(1, MAX_GAP_M / cellSizeM));
  const lag = Math.ceil(NOISE_LAG_M / cellSizeM);
  const noiseM = max(linesByAxis, (lines) => estimateNoise(filledM, lines, lag)) ?? 0;

  const deviation = Math.min(
    (lag * noiseM) / NOISE_PER_CELL_M,
    Math.max(0.8, MAX_SMOOTHING_M / cellSizeM),
  );
  const radius = Math.floor(3 * deviation);
  const weights = range(-radius, radius + 1).map((offset) =>
    offset === 0 ? 1 : Math.exp(-0.5 * (offset / deviation) ** 2),
  );
  // A pass has one error along its whole length, so only the smoothing across it counts.
  const noiseShare = Math.min(1, (Math.sqrt(lag) * Math.hypot(...weights)) / sum(weights));
  return {
    grid,
    linesByAxis,
    heightsM: linesByAxis.reduce(
      (heightsM, lines) => smoothLines(heightsM, lines, weights),
      filledM,
    ),
    errorM: noiseM * noiseShare,
  };
}

/** Each cell's steepest slope in percent, from central differences, or one-sided ones at an edge. */
export function computeSlopes({ grid, linesByAxis, heightsM }) {
  const [eastRisesM, southRisesM] = linesByAxis.map((lines) => {
    const risesM = new Float64Array(heightsM.length);
    for (const line of lines) {
      for (let center = 0; center < line.length; center++) {
        const start = Number.isFinite(heightsM[line[center - 1]]) ? center - 1 : center;
        const end = Number.isFinite(heightsM[line[center + 1]]) ? center + 1 : center;
        risesM[line[center]] = (heightsM[line[end]] - heightsM[line[start]]) / (end - start);
      }
    }
    return risesM;
  });
  // A strip that is one cell wide has a slope along its length only.
  return heightsM.map((heightM, cell) => {
    const risesM = [eastRisesM[cell], southRisesM[cell]].filter(Number.isFinite);
    const isKnown = !Number.isNaN(heightM) && risesM.length > 0;
    return isKnown ? (100 * Math.hypot(...risesM)) / grid.cellSizeM : NaN;
  });
}
