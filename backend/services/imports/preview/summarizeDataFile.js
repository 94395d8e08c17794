import { getDefaultDeviceName, isMapDataset, summarizeValues } from '@barazda/core';
import { group, max, min, sum } from 'd3-array';

const CATEGORY_EXAMPLE_COUNT = 3;

const groupColumns = (datasets, isCategorical) => [
  ...group(
    datasets
      .flatMap(({ columns }) => columns)
      .filter(({ categories }) => Boolean(categories) === isCategorical),
    ({ name, unit }) => `${name}\n${unit}`,
  ).values(),
];

function summarizeMetrics(datasets) {
  return groupColumns(datasets, false)
    .map((columns) => {
      const [{ name, unit, quantityId, moistureBasis = null, isDerived }] = columns;
      const summaries = columns.map(({ values }) => summarizeValues(values));
      const readingCount = sum(summaries, ({ count }) => count);
      const mean = sum(summaries, (summary) => summary.mean * (summary.count / readingCount));
      return {
        name,
        unit,
        quantityId,
        moistureBasis,
        ...(isDerived && { isDerived }),
        readingCount,
        min: min(summaries, ({ minimum }) => minimum),
        max: max(summaries, ({ maximum }) => maximum),
        mean: Number.isFinite(mean) ? mean : null,
      };
    })
    .filter(({ readingCount }) => readingCount > 0);
}

function summarizeLabels(datasets) {
  return groupColumns(datasets, true).map((columns) => {
    const categories = [...new Set(columns.flatMap((column) => column.categories))];
    const [{ name, quantityId }] = columns;
    return {
      name,
      quantityId,
      categoryCount: categories.length,
      examples: categories.slice(0, CATEGORY_EXAMPLE_COUNT),
    };
  });
}

function mergeBounds(datasets) {
  const boundsList = datasets.map(({ bounds }) => bounds).filter(Boolean);
  if (boundsList.length === 0) return null;
  return [min, min, max, max].map((findLimit, index) =>
    findLimit(boundsList, (bounds) => bounds[index]),
  );
}

/** The first and last time at which any metric has a value. */
function computeTimeRange(datasets) {
  let [firstMs, lastMs] = [Infinity, -Infinity];
  for (const dataset of datasets) {
    const { times, columns } = dataset;
    const metricColumns = columns.filter(({ categories }) => !categories || isMapDataset(dataset));
    for (let index = 0; index < times.length; index++) {
      if (metricColumns.every(({ values }) => Number.isNaN(values[index]))) continue;
      firstMs = Math.min(firstMs, times[index]);
      lastMs = Math.max(lastMs, times[index]);
    }
  }
  return [firstMs, lastMs];
}

/** The fixed devices that a sensor file is from. `nameInFile` is null unless a column names them. */
function summarizeSensorDevices(datasets, fileName) {
  const datasetsByName = group(
    datasets.filter(({ isStationary }) => isStationary),
    ({ deviceName }) => deviceName,
  );
  return Array.from(datasetsByName, ([nameInFile, deviceDatasets]) => ({
    name: nameInFile ?? getDefaultDeviceName(fileName),
    nameInFile,
    bounds: mergeBounds(deviceDatasets),
    metrics: summarizeMetrics(deviceDatasets),
  }));
}

/** Summarises the result of `parseDataFile`, pooled and in the file's own units. */
export function summarizeDataFile(
  { rowsOk, rowsRejected, datasets, ambiguities, ...details },
  fileName,
) {
  const [firstTimestamp, lastTimestamp] = computeTimeRange(datasets).map((timeMs) =>
    new Date(timeMs).toISOString(),
  );
  return {
    rowsOk,
    rowsRejected,
    firstTimestamp,
    lastTimestamp,
    bounds: mergeBounds(datasets),
    metrics: summarizeMetrics(datasets),
    labels: summarizeLabels(datasets),
    sensorDevices: summarizeSensorDevices(datasets, fileName),
    tasks: datasets
      .filter(({ taskKey }) => taskKey)
      .map(({ name, operationType, rowCount, fieldReference, totals }) => ({
        name,
        operationType,
        rowCount,
        fieldReference,
        totals,
      })),
    missingValueCount: details.missingValueCount,
    invalidValueCount: details.invalidValueCount,
    censoredValueCount: details.censoredValueCount,
    rejectionCounts: details.rejectionCounts,
    skippedColumnNames: details.skippedColumnNames,
    ambiguities,
  };
}
