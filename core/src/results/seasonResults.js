import { groups, max, sort, sum } from 'd3-array';
import { getHarvestSelection } from '../layers/harvestPeriods.js';
import { describeOperation } from '../operations/index.js';
import { assignWeighings } from '../operations/weighings.js';
import { getCropKey, getSeasonRecord } from '../seasons/index.js';
import { loadHarvestLogs } from './harvestLogs.js';

/** Maize can stand until the end of the next February. */
const canBelongToYear = ({ lastDayKey }, harvestYear) =>
  lastDayKey >= `${harvestYear}-01-01` && lastDayKey < `${harvestYear + 1}-04-01`;

/** Several cuts of the same ground count once, and parts of a field harvested weeks apart add up. */
function computeHarvestedAreaHa(field, operations, logs) {
  const areasHa = operations.map(({ areaHa }) => areaHa);
  const lastLog = logs.find(({ id }) => id === operations.at(-1).id);
  const groundAreaHa = lastLog?.joinedAreasHa[operations[0].id] ?? field.areaHa;
  return Math.max(max(areasHa), Math.min(sum(areasHa), groundAreaHa));
}

function findVariety(field, operations) {
  const [{ seasonId, cropName }] = operations;
  const season = getSeasonRecord(field, seasonId);
  if (season.variety && season.crop === cropName && !season.deleted) return season.variety;
  const names = operations.flatMap(({ varieties }) => varieties.map(({ name }) => name));
  return [...new Set(names.filter(Boolean))].join(', ') || null;
}

function createResult(field, operations, logs) {
  const [{ id, harvestYear, seasonId, cropName, cropKey, bushelWeightLb }] = operations;
  const massTonnes = sum(operations, ({ amount }) => amount);
  const areaHa = computeHarvestedAreaHa(field, operations, logs);
  return {
    id: `${field.id}_${id}`,
    fieldId: field.id,
    fieldName: field.name,
    harvestYear,
    seasonId,
    cropName,
    cropKey,
    variety: findVariety(field, operations),
    areaHa,
    massTonnes,
    yieldTonnesPerHa: massTonnes / areaHa,
    bushelWeightLb,
    isEstimate: operations.some(({ isEstimate }) => isEstimate),
    operations,
  };
}

/**
 * One result for each crop that `field` gave in `harvestYear`. Its `operations` are the field's
 * harvest cards, made by the same functions; a logged one has the `selection` of its layer.
 */
export function listSeasonResults({ field, localization }, { logs, weighings }, harvestYear) {
  // No weighing outside these months can join a harvest of the year, and no older log can claim one.
  const [startMs, endMs] = [Date.UTC(harvestYear - 1, 9), Date.UTC(harvestYear + 1, 5)];
  const periods = assignWeighings(
    logs.filter(({ lastDayKey }) => lastDayKey >= `${harvestYear - 1}-08-01`),
    weighings.filter(({ occurredAt }) => occurredAt >= startMs && occurredAt < endMs),
    field,
  ).filter((period) => canBelongToYear(period, harvestYear));
  const operations = sort(periods, ({ lastDayKey }) => lastDayKey).flatMap((period) => {
    const { entries, measured } = period;
    if (!measured && entries.length === 0) return [];
    const operation = describeOperation({ field, localization }, { period, entries, measured });
    if (operation.harvestYear !== harvestYear) return [];
    return {
      ...operation,
      cropKey: getCropKey(operation.cropName ?? ''),
      selection: measured && getHarvestSelection(period),
    };
  });
  return groups(operations, ({ seasonId, cropKey }) => `${seasonId} ${cropKey}`).map(
    ([, seasonOperations]) => createResult(field, seasonOperations, logs),
  );
}

/** The logged harvests that a year's results depend on. Last autumn's can claim a January weighing. */
export const selectYearPeriods = (periods, harvestYear) =>
  periods.filter(
    (period) =>
      canBelongToYear(period, harvestYear) || period.lastDayKey.startsWith(`${harvestYear - 1}-1`),
  );

/** `listSeasonResults` from the field's own yield `layers`, which need no stored summary. */
export async function loadSeasonResults(context, periods, harvestYear) {
  const { layers, logs } = await loadHarvestLogs(context, selectYearPeriods(periods, harvestYear));
  const summary = { logs, weighings: context.harvestEntries ?? [] };
  return { layers, results: listSeasonResults(context, summary, harvestYear) };
}

/** The selection of a result's margin layer, or null if no monitor logged any of its harvests. */
export function getMarginSelection({ operations }) {
  const dayKey = operations.filter(({ selection }) => selection).at(-1)?.lastDayKey;
  return dayKey ? { source: 'maps', metricKey: 'margin', dayKey } : null;
}
