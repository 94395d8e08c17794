import { sort } from 'd3-array';
import { describeOperation } from '../operations/index.js';
import { assignWeighings } from '../operations/weighings.js';
import { getHarvestSelection, listHarvestPeriods } from './harvestPeriods.js';
import { listLayerMetrics, loadLayer } from './registry.js';

/**
 * The field's harvests, oldest first, without loading anything. A logged one has the `selection`
 * of its layer; one that is known from entries alone has its `operation` already.
 */
export function listHarvests(context) {
  const { field, harvestEntries = [] } = context;
  const periods = listHarvestPeriods(listLayerMetrics(context, 'machine'));
  const harvests = assignWeighings(periods, harvestEntries, field).map((period) => {
    const { id, firstDayKey, lastDayKey, isLogged, entries } = period;
    return {
      id,
      firstDayKey,
      lastDayKey,
      ...(isLogged
        ? { selection: getHarvestSelection(period) }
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
