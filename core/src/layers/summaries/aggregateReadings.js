import { summarizeValues } from '../../datasets/index.js';
import { OUTSIDE_GRID, WHOLE_FIELD } from './locateReadings.js';

function addRun(sums, slot, { times, values }, startIndex, endIndex) {
  let total = sums.total[slot];
  let minimum = sums.minimum[slot];
  let maximum = sums.maximum[slot];
  let latestMs = sums.latestTimes[slot];
  for (let index = startIndex; index < endIndex; index++) {
    const value = values[index];
    total += value;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
    if (times[index] > latestMs) latestMs = times[index];
  }
  sums.counts[slot] += endIndex - startIndex;
  sums.total[slot] = total;
  sums.minimum[slot] = minimum;
  sums.maximum[slot] = maximum;
  sums.latestTimes[slot] = latestMs;
}

/**
 * Per-cell counts, totals, extremes and latest times of located readings. A reading without
 * coordinates counts once in every cell. A cell without readings has a count of 0 and NaN elsewhere.
 */
export function aggregateCells(readings, cellCount) {
  const { cellIndexes } = readings;
  // The extra slot collects the field-wide readings.
  const counts = new Uint32Array(cellCount + 1);
  const total = new Float64Array(cellCount + 1);
  const minimum = new Float64Array(cellCount + 1).fill(Infinity);
  const maximum = new Float64Array(cellCount + 1).fill(-Infinity);
  const latestTimes = new Float64Array(cellCount + 1).fill(-Infinity);
  const sums = { counts, total, minimum, maximum, latestTimes };
  let outsideCount = 0;
  // Consecutive readings mostly share their cell.
  for (let start = 0, end = 1; start < cellIndexes.length; start = end++) {
    const cellIndex = cellIndexes[start];
    while (end < cellIndexes.length && cellIndexes[end] === cellIndex) end++;
    if (cellIndex === OUTSIDE_GRID) outsideCount += end - start;
    else addRun(sums, cellIndex === WHOLE_FIELD ? cellCount : cellIndex, readings, start, end);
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
  const { count, mean, minimum, maximum } = summarizeValues(values, fieldFlags);
  return count > 0 ? { readingCount: count, mean, minimum, maximum } : null;
}
