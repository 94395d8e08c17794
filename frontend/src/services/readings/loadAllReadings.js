import { loadMetricReadings } from '@barazda/core';
import { createChunkLoader } from './createChunkStore';
import { loadMetricCatalog } from './metricCatalog';

/**
 * Every numeric reading of a field, without those that a newer import masks, as one
 * `{ source, metric, unit, quantityId }` per metric with the arrays of `loadMetricReadings`.
 * Rejects rather than resolve to a part of them.
 */
export async function loadAllReadings(session, field) {
  const loadChunk = createChunkLoader(session, field.id);
  const seriesList = [];
  for (const metric of await loadMetricCatalog(session, field)) {
    if (metric.isCategorical) continue;
    const { source, name, unit, quantityId } = metric;
    const readings = await loadMetricReadings({ metric, loadChunk });
    seriesList.push({ source, metric: name, unit, quantityId, ...readings });
  }
  return seriesList;
}
