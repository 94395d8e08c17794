import { buildMetricCatalog, createMemoryImports, isMapImport } from '@barazda/core';

const hasTaskKeys = (datasets) => datasets.every(({ taskKey }) => taskKey);

/**
 * The `imports` that share a metric and a calendar day with `datasets`, so that only the user can
 * tell whether they repeat them. Task keys settle that by themselves.
 */
export function findOverlappingImports(imports, datasets, timeZone) {
  const candidates = imports.filter(
    ({ manifest }) =>
      !isMapImport({ manifest }) && !(hasTaskKeys(datasets) && hasTaskKeys(manifest.datasets)),
  );
  if (candidates.length === 0) return [];
  const listMetricDays = (record) =>
    buildMetricCatalog([record], timeZone)
      .filter(({ isCategorical }) => !isCategorical)
      .flatMap(({ key, dayKeys }) => dayKeys.map((dayKey) => `${key} ${dayKey}`));
  const [draft] = createMemoryImports([{ id: 'draft', datasets }], timeZone).imports;
  const metricDays = new Set(listMetricDays(draft));
  return candidates
    .filter((record) => listMetricDays(record).some((metricDay) => metricDays.has(metricDay)))
    .map(({ id, fileName, deviceId }) => ({ importId: id, fileName, deviceId }));
}
