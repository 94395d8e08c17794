import { MAX_IMPORT_METRICS, MAX_IMPORT_READINGS } from '@barazda/core';
import { assertMetricCount, assertReadingCount } from '../limits.js';

const ARRAY_NAMES = ['times', 'values', 'longitudes', 'latitudes'];
const INITIAL_CAPACITY = 1024;
const GROWTH_FACTOR = 10;
const EMPTY_ARRAY = new Float64Array(0);

function growArrays(series, capacity) {
  for (const name of ARRAY_NAMES) {
    const array = new Float64Array(capacity);
    array.set(series[name]);
    series[name] = array;
  }
}

/** Collects readings by metric and unit. Past a limit it only counts, to report the figure. */
export function createSeriesCollector(maxRowCount) {
  const seriesByKey = new Map();
  const filledSeries = [];
  let readingCount = 0;

  function getSeries(metric, unit) {
    const key = `${metric}\n${unit}`;
    if (!seriesByKey.has(key)) {
      const [times, values, longitudes, latitudes] = ARRAY_NAMES.map(() => EMPTY_ARRAY);
      seriesByKey.set(key, { metric, unit, length: 0, times, values, longitudes, latitudes });
    }
    return seriesByKey.get(key);
  }

  function addReading(series, row, value) {
    const index = series.length++;
    if (index === 0) filledSeries.push(series);
    if (++readingCount > MAX_IMPORT_READINGS || filledSeries.length > MAX_IMPORT_METRICS) return;
    if (index === series.times.length) {
      const capacity = index * GROWTH_FACTOR || INITIAL_CAPACITY;
      growArrays(series, index < maxRowCount ? Math.min(capacity, maxRowCount) : capacity);
    }
    series.times[index] = row.timeMs;
    series.values[index] = value;
    series.longitudes[index] = row.longitude;
    series.latitudes[index] = row.latitude;
  }

  function finishSeries() {
    assertMetricCount(filledSeries.length);
    assertReadingCount(readingCount);
    return [...seriesByKey.values()]
      .filter(({ length }) => length > 0)
      .map(({ metric, unit, length, ...arrays }) => ({
        metric,
        unit,
        ...Object.fromEntries(ARRAY_NAMES.map((name) => [name, arrays[name].subarray(0, length)])),
      }));
  }

  return { getSeries, addReading, finishSeries };
}
