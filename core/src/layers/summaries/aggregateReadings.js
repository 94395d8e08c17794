import { OUTSIDE_GRID, WHOLE_FIELD } from './locateReadings.js';

/**
 * Per-cell counts, totals, extremes and latest times of located readings. A reading without
 * coordinates counts once in every cell. A cell without readings has a count of 0 and NaN elsewhere.
 */
export function aggregateCells({ times, values, cellIndexes }, cellCount) {
  // The extra slot collects the field-wide readings.
  const counts = new Uint32Array(cellCount + 1);
  const total = new Float64Array(cellCount + 1);
  const minimum = new Float64Array(cellCount + 1).fill(Infinity);
  const maximum = new Float64Array(cellCount + 1).fill(-Infinity);
  const latestTimes = new Float64Array(cellCount + 1).fill(-Infinity);
  let outsideCount = 0;
  for (let index = 0; index < values.length; index++) {
    const slot = cellIndexes[index] === WHOLE_FIELD ? cellCount : cellIndexes[index];
    if (slot === OUTSIDE_GRID) {
      outsideCount++;
      continue;
    }
    const value = values[index];
    counts[slot]++;
    total[slot] += value;
    if (value < minimum[slot]) minimum[slot] = value;
    if (value > maximum[slot]) maximum[slot] = value;
    if (times[index] > latestTimes[slot]) latestTimes[slot] = times[index];
  }

  const mean = new Float64Array(cellCount);
  for (let slot = 0; slot < cellCount; slot++) {
    counts[slot] += counts[cellCount];
    const isEmpty = counts[slot] === 0;
    total[slot] = isEmpty ? NaN : total[slot] + total[cellCount];
    minimum[slot] = isEmpty ? NaN : Math.min(minimum[slot], minimum[cellCount]);
    maximum[slot] = isEmpty ? NaN : Math.max(maximum[slot], maximum[cellCount]);
    latestTimes[slot] = isEmpty ? NaN : Math.max(latestTimes[slot], latestTimes[cellCount]);
    mean[slot] = total[slot] / counts[slot];
  }
  return {
    mean,
    total: total.subarray(0, cellCount),
    minimum: minimum.subarray(0, cellCount),
    maximum: maximum.subarray(0, cellCount),
    counts: counts.subarray(0, cellCount),
    latestTimes: latestTimes.subarray(0, cellCount),
    fieldWideCount: counts[cellCount],
    outsideCount,
  };
}

/** Count, mean and range of the readings inside the boundary, or null if there is none. */
export function aggregateField({ values, fieldFlags }) {
  let readingCount = 0;
  let total = 0;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (!fieldFlags[index]) continue;
    const value = values[index];
    readingCount++;
    total += value;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return readingCount > 0 ? { readingCount, mean: total / readingCount, minimum, maximum } : null;
}
