import { groups, greatest, sort } from 'd3-array';
import { DomainError } from '../DomainError.js';
import { measureCells } from '../grid/index.js';
import { getJobType, removeDuplicateEntries } from '../jobs/index.js';
import { listHarvestPeriods } from '../layers/harvestPeriods.js';
import { listLayerMetrics, loadLayer } from '../layers/registry.js';
import { getQuantity } from '../quantities/index.js';
import { findSeason } from '../seasons/index.js';
import { getDayKey } from '../time/index.js';
import { loadSeasonResults } from './seasonResults.js';

const listFirstByKey = (items, getKey) => groups(items, getKey).map(([, [first]]) => first);

/** Each laboratory quantity as last sampled by the end of `harvestYear`, from its map if it has one. */
async function loadSoilLayers(context, harvestYear) {
  const metrics = ['maps', 'sensor', 'machine']
    .flatMap((source) => listLayerMetrics(context, source))
    .filter(({ quantityId }) => getQuantity(quantityId)?.group === 'laboratory');
  const layers = [];
  for (const { source, key } of listFirstByKey(metrics, ({ quantityId }) => quantityId)) {
    const selection = { source, metricKey: key, dayKey: `${harvestYear}-12-31` };
    const layer = await loadLayer(context, selection);
    const { mean } = layer.summary?.field ?? measureCells(context.grid, layer.values);
    if (Number.isFinite(mean) && !layer.categories) layers.push({ ...layer, mean });
  }
  return layers;
}

/** Entries of finished work as `{ dayKey, entry }`, and machines' logs as `{ dayKey, period }`. */
function listJobs(context, entries, harvestYear) {
  const { field } = context;
  const periods = listLayerMetrics(context, 'machine')
    .flatMap((metric) => metric.periods)
    .filter(({ isCleaned, operationType }) => isCleaned && operationType !== 'harvest');
  const jobs = [
    ...removeDuplicateEntries(entries)
      .filter((entry) => getJobType(entry) && entry.occurredAt <= Date.now())
      .map((entry) => ({
        dayKey: getDayKey(entry.occurredAt, field.timeZone),
        operationType: getJobType(entry),
        cropName: entry.treatment?.crop,
        entry,
      })),
    ...listFirstByKey(periods, ({ id }) => id).map((period) => ({
      dayKey: period.lastDayKey,
      operationType: period.operationType,
      period,
    })),
  ];
  return sort(
    jobs.filter((job) => findSeason(field, job).harvestYear === harvestYear),
    ({ dayKey }) => dayKey,
  );
}

/**
 * What a field's page of the report shows: the year's `results` and `jobs`, the `soilLayers`, and
 * as `mapLayer` the largest logged harvest's yield, or else a soil map. It holds no money.
 */
export async function loadFieldReport(context, entries, harvestYear) {
  const periods = listHarvestPeriods(listLayerMetrics(context, 'machine'));
  const { results, layers } = await loadSeasonResults(context, periods, harvestYear);
  const soilLayers = await loadSoilLayers(context, harvestYear);
  if ([...layers, ...soilLayers].some(({ isOutdated }) => isOutdated)) {
    throw new DomainError(
      'offline',
      `Current values of field ${context.field.id} could not be loaded`,
    );
  }
  const loggedHarvests = results
    .flatMap(({ operations }) => operations)
    .filter(({ selection }) => selection);
  const mainHarvest = greatest(loggedHarvests, ({ amount }) => amount);
  return {
    results,
    soilLayers,
    jobs: listJobs(context, entries, harvestYear),
    mapLayer: mainHarvest
      ? await loadLayer(context, mainHarvest.selection)
      : soilLayers.find(({ values }) => values.some(Number.isFinite)),
  };
}
