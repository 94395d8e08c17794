import { createLocalFrame, createPixelFrame } from '@barazda/core';
import { extent, pairs } from 'd3-array';

/** A boundary can grow by this much before its edge cells have no data. */
export const MARGIN_M = 30;
/** A strip of this many values stays in the processor's cache. */
const PIXELS_PER_STRIP = 100_000;
/** Float32 holds no more, and further digits would only lengthen the chunks. */
const DIGIT_COUNT = 7;

/** Returns `getSpan(top, bottom)`: the `[left, right]` of the groups near `boundary` in those rows. */
function createSpanFinder({ boundary, origin, pixelSteps, width }) {
  if (!boundary) return () => [0, width];
  const { toPixel, toPosition } = createPixelFrame(origin, pixelSteps);
  const measureStepM = (step) => Math.hypot(...createLocalFrame(origin).toLocal(toPosition(step)));
  const margin = MARGIN_M / Math.min(measureStepM([1, 0]), measureStepM([0, 1]));
  const edges = pairs(boundary.coordinates[0].map(toPixel));
  return (top, bottom) => {
    const columns = [];
    for (const [[x, y], [endX, endY]] of edges) {
      if (y >= top - margin && y <= bottom + margin) columns.push(x);
      for (const row of [top - margin, bottom + margin]) {
        if (y < row !== endY < row) columns.push(x + ((endX - x) * (row - y)) / (endY - y));
      }
    }
    const [left, right] = extent(columns);
    return [Math.max(0, Math.floor(left - margin)), Math.min(width, Math.ceil(right + margin))];
  };
}

/** Returns a function that rounds to `DIGIT_COUNT` digits. Neighbouring values share their scale. */
function createRounder() {
  let [magnitude, scale] = [0, 1];
  return (value) => {
    const size = Math.abs(value);
    if (size > 0 && (size > magnitude || 10 * size <= magnitude)) {
      const exponent = Math.ceil(Math.log10(size));
      [magnitude, scale] = [10 ** exponent, 10 ** Math.max(0, DIGIT_COUNT - exponent)];
    }
    return Math.round(value * scale) / scale;
  };
}

/** The mean of a rectangle of `values`, or its first value if `maxCount` is 1. */
function computeMean(values, rowLength, left, top, size, maxCount) {
  const right = Math.min(rowLength, left + size);
  const endIndex = Math.min(values.length, (top + size) * rowLength);
  let total = 0;
  let count = 0;
  for (let rowIndex = top * rowLength; rowIndex < endIndex; rowIndex += rowLength) {
    for (let index = rowIndex + left; index < rowIndex + right && count < maxCount; index++) {
      if (Number.isNaN(values[index])) continue;
      total += values[index];
      count++;
    }
  }
  return total / count;
}

/**
 * Reduces a band's `window` to `width` × `height` groups of `factor` × `factor` pixels, a strip at
 * a time. Groups far from `boundary` are not read. Classes have no mean, so a group takes its first.
 */
export async function readGroupMeans({ readValues, isCategorical, ...plan }) {
  const { levelIndex, window, factor, width, height } = plan;
  const means = new Float64Array(width * height).fill(NaN);
  const getSpan = createSpanFinder(plan);
  const roundValue = createRounder();
  const maxCount = isCategorical ? 1 : factor ** 2;
  const stripHeight = Math.ceil(PIXELS_PER_STRIP / (width * factor ** 2));
  for (let top = 0; top < height; top += stripHeight) {
    const bottom = Math.min(height, top + stripHeight);
    const [left, right] = getSpan(top, bottom);
    if (!(left < right)) continue;
    const strip = [left, top, right, bottom].map((group, index) =>
      Math.min(window[index % 2] + group * factor, window[2 + (index % 2)]),
    );
    const values = await readValues(levelIndex, strip);
    const rowLength = strip[2] - strip[0];
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const [x, y] = [(column - left) * factor, (row - top) * factor];
        means[row * width + column] = roundValue(
          computeMean(values, rowLength, x, y, factor, maxCount),
        );
      }
    }
  }
  return means;
}
