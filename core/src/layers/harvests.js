import { sort } from 'd3-array';
import { describeOperation } from '../operations/index.js';
import { assignWeighings } from '../operations/weighings.js';
import { listLayerMetrics, loadLayer } from './registry.js';

/**
 * The field's harvests, oldest first, without loading anything. A logged one has the `selection`
 * of its layer; one that is known from entries alone has its `operation` already.
 */
export function listHarvests(context) {
  const { field, harvestEntries = [] } = context;
  const metric = listLayerMetrics(context, 'machine').find(({ key }) => key === 'yield');
  const periods = metric?.periods.filter(({ isCleaned }) => isCleaned) ?? [];
  const harvests = assignWeighings(periods, harvestEntries, field).map((period) => {
    const { id, firstDayKey, lastDayKey, isLogged, entries } = period;
    const selection = {
      source: 'machine',
      metricKey: 'yield',
      dayKey: lastDayKey,
      span: 'whole',
      periodId: id,
    };
    return {
      id,
      firstDayKey,
      lastDayKey,
      ...(isLogged
        ? { selection }
        : { operation: describeOperation(context, { period, entries }) }),
    };
  });
  return sort(harvests, ({ lastDayKey }) => lastDayKey);
}

/** The `operation` of each of `harvests`. On a phone this reads stored cell values, and no rows. */
export async function loadHarvests(context, harvests = listHarvests(context)) {
  const operations = await Promise.all(
    harvests.map(
      async ({ operation, selection }) =>
        operation ?? (await loadLayer(context, selection)).operation,
    ),
  );
  return operations.filter(Boolean);
}
