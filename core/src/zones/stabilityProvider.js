import { extent, max } from 'd3-array';
import { RELATIVE_SCALE } from '../layers/colorScale.js';
import { findSeason } from '../seasons/index.js';
import { MIN_STABILITY_SEASON_COUNT, STABILITY_CLASSES, computeStability } from './stability.js';
import { describeClasses } from './zoneMaps.js';

export const STABILITY_SELECTION = { source: 'maps', metricKey: 'stability' };
const RELATIVE_YIELD_KEY = 'relativeYield';

const isYieldMetric = ({ quantityId, source, hasPositions }) =>
  quantityId === 'yield' && source !== 'sensor' && hasPositions !== false;

const doPeriodsOverlap = (first, second) =>
  first.firstDayKey <= second.lastDayKey && second.firstDayKey <= first.lastDayKey;

/** Each harvest once: of two yield metrics with the same days, the first listed counts. */
function listMappedHarvests(field, metrics) {
  const harvests = [];
  for (const { source, key, periods } of metrics.filter(isYieldMetric)) {
    const newPeriods = periods.filter(
      (period) => !harvests.some((other) => doPeriodsOverlap(period, other)),
    );
    for (const { id, firstDayKey, lastDayKey } of newPeriods) {
      const { harvestYear, season } = findSeason(field, {
        dayKey: firstDayKey,
        operationType: 'harvest',
      });
      const selection = { source, metricKey: key, dayKey: lastDayKey, span: 'whole', periodId: id };
      harvests.push({
        firstDayKey,
        lastDayKey,
        selection,
        harvestYear,
        seasonKey: season?.id ?? harvestYear,
      });
    }
  }
  return harvests;
}

/** Yield stability and the multi-year relative yield, once two seasons have a yield map. */
export const stabilityProvider = {
  inputName: 'catalog',

  listMetrics({ field, localization: { translate } }, listInputMetrics) {
    const harvests = listMappedHarvests(field, listInputMetrics());
    const seasonKeys = new Set(harvests.map(({ seasonKey }) => seasonKey));
    if (seasonKeys.size < MIN_STABILITY_SEASON_COUNT) return [];
    return [STABILITY_SELECTION.metricKey, RELATIVE_YIELD_KEY].map((key) => ({
      key,
      label: translate(`zones.layers.${key}`),
      unit: key === RELATIVE_YIELD_KEY ? '%' : '',
      statistics: [{ value: 'mean', label: translate('readings.statistics.mean') }],
      dayKeys: [max(harvests, ({ lastDayKey }) => lastDayKey)],
      periods: [],
      isPerformance: true,
      isUndated: true,
      harvests,
    }));
  },

  getVersion: (context, { metric }) =>
    metric.harvests
      .map(({ seasonKey, selection }) => [seasonKey, context.resolveInput(selection).version])
      .join(),

  async loadValues({ grid, loadInput, localization: { translate } }, { metric }) {
    const harvests = await Promise.all(
      metric.harvests.map(async ({ seasonKey, lastDayKey, selection }) => {
        const { values, unit, isOutdated } = await loadInput(selection);
        return { seasonKey, dayKey: lastDayKey, values, unit, isOutdated };
      }),
    );
    const { relativeYields, classIndexes, ...seasons } = computeStability(grid, harvests);
    const years = new Set(extent(metric.harvests, ({ harvestYear }) => harvestYear));
    const details = {
      label: `${metric.label}, ${[...years].join('–')}`,
      ...seasons,
      isOutdated: harvests.some(({ isOutdated }) => isOutdated),
    };
    if (metric.key === RELATIVE_YIELD_KEY) {
      return { ...details, values: relativeYields, scale: RELATIVE_SCALE };
    }
    const classes = STABILITY_CLASSES.map((item) => ({
      ...item,
      label: translate(`zones.stability.classes.${item.key}`),
    }));
    return { ...details, values: classIndexes, ...describeClasses(classes) };
  },
};
