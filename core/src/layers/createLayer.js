import { createColorScale } from './colorScale.js';

export const NO_DATA_CLASS = 255;

/** Relative tolerance that puts a mean of 0.3 computed as 0.29999999999999993 in the class of 0.3. */
const BREAK_TOLERANCE = 1e-12;

function classifyValues(values, breaks) {
  const thresholds = breaks.map((value) => value - Math.abs(value) * BREAK_TOLERANCE);
  const classIndexes = new Uint8Array(values.length);
  for (let cellIndex = 0; cellIndex < values.length; cellIndex++) {
    const value = values[cellIndex];
    let classIndex = 0;
    while (classIndex < thresholds.length && value >= thresholds[classIndex]) classIndex++;
    classIndexes[cellIndex] = Number.isNaN(value) ? NO_DATA_CLASS : classIndex;
  }
  return classIndexes;
}

/**
 * What Grid, 3D and AR draw. `values` has one number per cell, in display units, and NaN where
 * there is no data. Without `scale`, one is fitted to the values, in `palette` if given.
 */
export function createLayer({
  values,
  palette,
  scale = createColorScale(values, { palette }),
  ...properties
}) {
  return { ...properties, values, scale, classIndexes: classifyValues(values, scale.breaks) };
}
