import { ascending, descending, group, sort } from 'd3-array';
import { getDayRange } from '../time/index.js';
import { convertDayNumberToKey, expandDayRuns, getDayNumber } from './dayNumbers.js';
import { METRIC_ROLES, getMetricKey, getMetricRole } from './metricNames.js';

/** A boundary edit can move a field to another zone, where a stored day spans two days. */
function listSeriesDays(series, timeZone) {
  const dayNumbers = expandDayRuns(series.dayRuns);
  if (series.timeZone === timeZone) return dayNumbers;
  const firstDay = getDayNumber(series.chunks[0].firstMs, timeZone);
  const lastDay = getDayNumber(series.chunks.at(-1).lastMs, timeZone);
  return dayNumbers
    .flatMap((dayNumber) => {
      const { startMs, endMs } = getDayRange(convertDayNumberToKey(dayNumber), series.timeZone);
      return [getDayNumber(startMs, timeZone), getDayNumber(endMs - 1, timeZone)];
    })
    .filter((dayNumber) => dayNumber >= firstDay && dayNumber <= lastDay);
}

function createMetric(seriesList, timeZone) {
  const [{ key, source, metric: name, unit }] = seriesList;
  const dayNumbers = new Set(seriesList.flatMap((series) => listSeriesDays(series, timeZone)));
  return {
    id: `${source}|${key}`,
    key,
    source,
    name,
    unit,
    role: getMetricRole(name, unit),
    hasPositions: seriesList.some((series) => series.hasPositions),
    dayKeys: sort(dayNumbers).map(convertDayNumberToKey),
    chunks: seriesList.flatMap((series) =>
      series.chunks.map((chunk) => ({ ...chunk, ...series.origin, unit: series.unit })),
    ),
  };
}

/** A label is the name, followed by the unit where that is all that separates two metrics. */
function labelMetrics(metrics) {
  const namesakeGroups = group(metrics, ({ source, name }) => `${source}|${getMetricKey(name)}`);
  return [...namesakeGroups.values()].flatMap((namesakes) =>
    namesakes.map((metric) => ({
      ...metric,
      label: namesakes.length > 1 && metric.unit ? `${metric.name} (${metric.unit})` : metric.name,
    })),
  );
}

function compareMetrics(first, second) {
  return (
    METRIC_ROLES.indexOf(first.role) - METRIC_ROLES.indexOf(second.role) ||
    descending(first.hasPositions, second.hasPositions) ||
    descending(first.dayKeys.at(-1), second.dayKeys.at(-1)) ||
    ascending(first.key, second.key)
  );
}

/**
 * Merges the manifests of completed imports into metrics, most useful first. A metric takes its
 * name and unit from its newest import, and lists its chunks from the newest import to the oldest.
 */
export function buildMetricCatalog(imports, timeZone) {
  const newestFirst = sort(
    imports.filter((record) => record.manifest),
    (first, second) => second.completedAt - first.completedAt || ascending(first.id, second.id),
  );
  const seriesList = newestFirst.flatMap(({ id, kind, deviceId, completedAt, manifest }) =>
    manifest.series.map((series) => ({
      ...series,
      key: getMetricKey(series.metric, series.unit),
      source: kind,
      timeZone: manifest.timeZone,
      origin: { importId: id, deviceId, completedAt },
    })),
  );
  const seriesGroups = group(seriesList, ({ source, key }) => `${source}|${key}`).values();
  const metrics = Array.from(seriesGroups, (series) => createMetric(series, timeZone));
  return labelMetrics(metrics).sort(compareMetrics);
}

/** The chunks of `metric` that can hold readings in the interval [startMs, endMs). */
export function findMetricChunks(metric, { startMs, endMs }) {
  return metric.chunks.filter((chunk) => chunk.lastMs >= startMs && chunk.firstMs < endMs);
}
