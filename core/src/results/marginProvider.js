import { groups, sort } from 'd3-array';
import { measureCells } from '../grid/index.js';
import { createDivergingScale } from '../layers/colorScale.js';
import { getHarvestSelection, listHarvestPeriods } from '../layers/harvestPeriods.js';
import { hashValue } from '../layers/summaries/storedSummaries.js';
import { findSeason } from '../seasons/index.js';
import { sumLayerValues } from './harvestLogs.js';
import { addMargin, computeMarginPerHa, getMoneyUnits } from './prices.js';
import { loadSeasonResults, selectYearPeriods } from './seasonResults.js';

/** The crop that a harvest's files name, as far as their manifests tell. */
function findLoggedCropName(catalog, { datasetIds }) {
  const entry = ['crop', 'product']
    .flatMap((id) => catalog.filter(({ quantityId }) => quantityId === id))
    .flatMap(({ columns }) => columns)
    .find(({ dataset }) => datasetIds.includes(dataset.id));
  return entry?.dataset.columns[entry.columnIndex].categories?.[0];
}

/** One period per season, on the last day of its last logged harvest. */
function listSeasonPeriods({ field, catalog }, harvestPeriods) {
  const periods = harvestPeriods.map((period) => {
    const { id, lastDayKey: dayKey } = period;
    const cropName = findLoggedCropName(catalog, period);
    const activity = { dayKey, operationType: 'harvest', cropName };
    const { harvestYear, season } = findSeason(field, activity);
    const seasonKey = season?.id ?? `${harvestYear} ${cropName}`;
    return { id, firstDayKey: dayKey, lastDayKey: dayKey, harvestYear, seasonKey };
  });
  const lastPeriods = groups(periods, ({ seasonKey }) => seasonKey).map(([, list]) => list.at(-1));
  return sort(lastPeriods, ({ lastDayKey }) => lastDayKey);
}

/** The season's `result`, and its yield in each cell, whose mean is the result's. */
async function loadSeasonYields(context, { metric, period: { id, harvestYear } }) {
  const { results, layers } = await loadSeasonResults(context, metric.harvestPeriods, harvestYear);
  const hasHarvest = ({ operations }, periodId) => operations.some((item) => item.id === periodId);
  const result = results.find((item) => hasHarvest(item, id));
  if (!result) return {};

  const totals = sumLayerValues(layers.filter(({ period }) => hasHarvest(result, period.id)));
  // A cut that was only weighed is spread like the logged ones.
  const scale = result.yieldTonnesPerHa / measureCells(context.grid, totals).mean;
  return {
    result: addMargin(result, context.prices),
    yields: totals.map((total) => total && total * scale),
    isOutdated: layers.some(({ isOutdated }) => isOutdated),
  };
}

/**
 * Yield times price, less cost. `context.prices` is given for the field's owner only. The layer has
 * the season's `result`, and no values while that lacks a price. `isPrivate` keeps the metric out
 * of whatever other members can read, such as saved zones.
 */
export const marginProvider = {
  inputName: 'prices',

  listMetrics(context, listInputMetrics) {
    const { prices, localization } = context;
    const harvestPeriods = listHarvestPeriods(listInputMetrics());
    if (harvestPeriods.length === 0) return [];
    const periods = listSeasonPeriods(context, harvestPeriods);
    const label = localization.translate('results.margin.title');
    return [
      {
        key: 'margin',
        label,
        unit: getMoneyUnits(prices, periods.at(-1).harvestYear, localization).perAreaUnit,
        statistics: [{ value: 'margin', label }],
        dayKeys: periods.map(({ lastDayKey }) => lastDayKey),
        periods,
        harvestPeriods,
        isPerformance: true,
        isPrivate: true,
      },
    ];
  },

  getVersion: (context, { metric, period: { harvestYear } }) =>
    hashValue([
      selectYearPeriods(metric.harvestPeriods, harvestYear).map(
        (period) => context.resolveInput(getHarvestSelection(period)).version,
      ),
      context.harvestEntries?.map(({ occurredAt, harvest }) => [occurredAt, harvest]),
      Array.from(context.prices.values(), ({ updatedAt }) => updatedAt),
    ]),

  async loadValues(context, choice) {
    const { grid, prices, localization } = context;
    const { result, yields, isOutdated } = await loadSeasonYields(context, choice);
    const { harvestYear, cropName } = result ?? choice.period;
    const moneyUnits = getMoneyUnits(prices, harvestYear, localization);
    const details = {
      label: `${choice.metric.label} · ${[cropName, harvestYear].filter(Boolean).join(' ')}`,
      unit: moneyUnits.perAreaUnit,
      moneyUnits,
      result,
      isOutdated,
    };
    if (!result?.price) return { ...details, values: new Float64Array(grid.cellCount).fill(NaN) };

    const values = yields.map((yieldTonnesPerHa) =>
      moneyUnits.convertPerArea(computeMarginPerHa(result.price, yieldTonnesPerHa)),
    );
    const losses = values.map((value) => (value < 0 ? value : NaN));
    const lossShare = measureCells(grid, losses).areaHa / measureCells(grid, values).areaHa;
    return {
      ...details,
      values,
      scale: createDivergingScale(values),
      lossAreaHa: lossShare * result.areaHa,
    };
  },
};
