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
  const edges = pairs(boundary.coordinates[0].map(toPixel), ([x, y], [endX, endY]) => ({
    x,
    y,
    endX,
    endY,
  }));
  return (top, bottom) => {
    const columns = [];
    for (const { x, y, endX, endY } of edges) {
      if (Math.max(y, endY) < top - margin || Math.min(y, endY) > bottom + margin) continue;
      if (y >= top - margin && y <= bottom + margin) columns.push(x);
      for (const row of [top - margin, bottom + margin]) {
        if (y < row !== endY < row) columns.push(x + ((endX - x) * (row - y)) / (endY - y));
      }
    }
    const [left, right] = extent(columns);
    return [Math.max(0, Math.floor(left - margin)), Math.min(width, Math.ceil(right + margin))];
  };
}

/** Rounds `values` to `DIGIT_COUNT` digits in place. Neighbouring values share their scale. */
function roundValues(values) {
  let magnitude = 0;
  let scale = 1;
  for (let index = 0; index < values.length; index++) {
    const size = Math.abs(values[index]);
    if (size > 0 && (size > magnitude || 10 * size <= magnitude)) {
      const exponent = Math.ceil(Math.log10(size));
      magnitude = 10 ** exponent;
      scale = 10 ** Math.max(0, DIGIT_COUNT - exponent);
    }
    values[index] = Math.round(values[index] * scale) / scale;
  }
  return values;
}

/** Writes to `means` the mean of each `size` columns of `values`, which are rows of `rowLength`. */
function averageGroups(values, rowLength, size, means) {
  for (let group = 0; group < means.length; group++) {
    const left = group * size;
    const width = Math.min(size, rowLength - left);
    let total = 0;
    let count = 0;
    for (let start = left; start < values.length; start += rowLength) {
      count += width;
      for (let index = start, end = start + width; index < end; index++) {
        const value = values[index];
        if (Number.isNaN(value)) count--;
        else total += value;
      }
    }
    means[group] = total / count;
  }
}

/** `averageGroups` for classes, which have no mean: each group takes its first value. */
function sampleGroups(values, rowLength, size, samples) {
  for (let index = values.length - 1; index >= 0; index--) {
    if (!Number.isNaN(values[index]))
      samples[Math.floor((index % rowLength) / size)] = values[index];
  }
}

/**
 * Reduces a band's `window` to `width` × `height` groups of `factor` × `factor` pixels, a strip at
 * a time. Groups far from `boundary` are not read.
 */
export async function readGroupMeans({ readValues, isCategorical, ...plan }) {
  const { levelIndex, window, factor, width, height } = plan;
  const means = new Float64Array(width * height).fill(NaN);
  const getSpan = createSpanFinder(plan);
  const reduceGroups = isCategorical ? sampleGroups : averageGroups;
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
      const startIndex = (row - top) * factor * rowLength;
      reduceGroups(
        values.subarray(startIndex, startIndex + factor * rowLength),
        rowLength,
        factor,
        means.subarray(row * width + left, row * width + right),
      );
    }
  }
  return roundValues(means);
}
