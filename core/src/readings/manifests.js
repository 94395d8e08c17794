import { extent, mean } from 'd3-array';
import { normalizeUnit } from '../units/index.js';
import { encodeReadingChunks } from './chunks.js';
import { computeDayRuns, expandDayRuns } from './dayNumbers.js';
import { getMetricKey } from './metricNames.js';

export const IMPORT_KINDS = ['sensor', 'machine'];

/**
 * Turns a file's series into chunks and a manifest. The manifest lists each series with its days
 * and chunks, so the app can offer metrics and days without reading a chunk.
 */
export function packReadings(seriesList, timeZone) {
  const chunks = [];
  const describeSeries = (series) => {
    const { metric } = series;
    const unit = normalizeUnit(series.unit);
    const [minimum, maximum] = extent(series.values);
    const chunkEntries = encodeReadingChunks(series).map(({ payload, ...summary }) => {
      const entry = { chunkIndex: chunks.length, ...summary };
      chunks.push({ ...entry, metric, unit, payload });
      return entry;
    });
    return {
      metric,
      unit,
      readingCount: series.values.length,
      mean: mean(series.values),
      minimum,
      maximum,
      hasPositions: series.longitudes.some(Number.isFinite),
      dayRuns: computeDayRuns(series.times, timeZone),
      chunks: chunkEntries,
    };
  };
  const series = seriesList.filter(({ values }) => values.length > 0).map(describeSeries);
  return { manifest: { timeZone, series }, chunks };
}

/** Returns a predicate for manifests that share a metric and a calendar day with `seriesList`. */
export function createManifestOverlapTest(seriesList, timeZone) {
  const metricDays = seriesList.map(({ metric, unit, times }) => ({
    metricKey: getMetricKey(metric, unit),
    dayNumbers: new Set(expandDayRuns(computeDayRuns(times, timeZone))),
  }));
  return (manifest) =>
    manifest.series.some(({ metric, unit, dayRuns }) => {
      const storedKey = getMetricKey(metric, unit);
      return metricDays.some(
        ({ metricKey, dayNumbers }) =>
          metricKey === storedKey && expandDayRuns(dayRuns).some((day) => dayNumbers.has(day)),
      );
    });
}
