import { least, sum } from 'd3-array';
import { clampValue } from '../clampValue.js';
import { getCellGround } from '../grid/index.js';
import { createLayer, listLayerMetrics, listPeriodChoices } from '../layers/index.js';
import { removeAccents } from '../removeAccents.js';
import { findSeason, parseSeasonId } from '../seasons/index.js';
import { containsDay } from '../time/index.js';
import { createUnitConverter } from '../units/index.js';
import { getUnitDimension } from '../units/normalizeUnit.js';
import { computeAmount, getAmountUnit } from './rates.js';

export const RATE_TOLERANCE_PCT = 10;
/** Also stands for any product on ground where none was planned. */
const MAX_DEVIATION_PCT = 100;
/** ColorBrewer's RdYlBu, whose middle class is the tolerance. */
const DEVIATION_SCALE = {
  breaks: [-25, -RATE_TOLERANCE_PCT, RATE_TOLERANCE_PCT, 25],
  colors: ['#2C7BB6', '#ABD9E9', '#FFFFBF', '#FDAE61', '#D7191C'],
};

/** Each whole map or job of a quantity, as `{ id, name, metric, period, productName, selection }`. */
function listRateLayers(context, source, quantityId) {
  return listLayerMetrics(context, source)
    .filter(
      (metric) =>
        metric.quantityId === quantityId && getUnitDimension(metric.unit)?.endsWith('PerArea'),
    )
    .flatMap((metric) =>
      listPeriodChoices(metric)
        .filter(({ period }) => period.id || metric.periods.length === 0)
        .map(({ period, selection }) => ({
          id: metric.prescription ? metric.key : `${metric.key}|${period.id ?? period.lastDayKey}`,
          metric,
          period,
          productName: metric.prescription?.product ?? period.productName ?? '',
          name: (period.isMap ? period.label : period.productName) || metric.label,
          selection: { source, metricKey: metric.key, ...selection },
        })),
    );
}

/** The field's saved and imported prescriptions. A saved one has `metric.prescription`. */
export const listPlans = (context) => listRateLayers(context, 'maps', 'targetRate');

/** The logged jobs whose rate can be converted to the unit of `plan`. */
export const listApplications = (context, plan) =>
  listRateLayers(context, 'machine', 'appliedRate').filter(
    ({ metric }) => getUnitDimension(metric.unit) === getUnitDimension(plan.metric.unit),
  );

/**
 * The one of `applications` that most probably carried out `plan`: of its product if any is, and
 * nearest in time. A saved prescription takes only a job of its own season.
 */
export function suggestApplication(field, plan, applications) {
  const plannedYear = parseSeasonId(plan.metric.prescription?.seasonId)?.harvestYear;
  const plannedDayKey = plan.period.firstDayKey;
  const getProductKey = ({ productName }) => removeAccents(productName).toLowerCase();
  const candidates = applications.filter(
    ({ period: { lastDayKey: dayKey, operationType } }) =>
      !plannedYear || findSeason(field, { dayKey, operationType }).harvestYear === plannedYear,
  );
  const productMatches = candidates.filter(
    (application) => plan.productName && getProductKey(application) === getProductKey(plan),
  );
  return least(productMatches.length > 0 ? productMatches : candidates, ({ period }) =>
    containsDay(period, plannedDayKey)
      ? 0
      : Math.abs(Date.parse(period.firstDayKey) - Date.parse(plannedDayKey)),
  );
}

/**
 * Compares two loaded layers, in the unit of `plannedLayer`. `accurateShare` is the share within
 * the tolerance of the area that has both rates. `unloggedAreaHa` has a planned rate and no log.
 */
export function compareApplication(grid, plannedLayer, appliedLayer) {
  const { unit, values: plannedRates, treatedShares } = plannedLayer;
  const { operation } = appliedLayer;
  const appliedRates = appliedLayer.values.map(createUnitConverter(appliedLayer.unit, unit));
  const deviationsPct = plannedRates.map((meanRate, cellIndex) => {
    // In a partly untreated cell, a log may or may not count the ground where the machine was off.
    const zoneRate = meanRate / (treatedShares?.[cellIndex] || 1);
    const plannedRate = clampValue(appliedRates[cellIndex], meanRate, zoneRate);
    const difference = appliedRates[cellIndex] - plannedRate;
    // Single precision keeps 110 against 100 within 10%.
    return difference && Math.min(MAX_DEVIATION_PCT, Math.fround((100 * difference) / plannedRate));
  });
  const sumByArea = (getWeight) =>
    sum(getCellGround(grid).areasHa, (areaHa, cellIndex) => areaHa * getWeight(cellIndex));
  const sumAmount = (getRate) => computeAmount(sumByArea(getRate), unit, 1);
  const isUnlogged = (index) => plannedRates[index] > 0 && Number.isNaN(appliedRates[index]);
  const comparedAreaHa = sumByArea((index) => !Number.isNaN(deviationsPct[index]));
  const accurateAreaHa = sumByArea((index) => Math.abs(deviationsPct[index]) <= RATE_TOLERANCE_PCT);
  return {
    amountUnit: getAmountUnit(unit),
    plannedAmount: sumAmount((index) => plannedRates[index]),
    // The machine's total also counts overlaps, and cells that were only partly covered.
    appliedAmount: operation
      ? computeAmount(
          createUnitConverter(operation.rateUnit, unit)(operation.rate),
          unit,
          operation.areaHa,
        )
      : sumAmount((index) => appliedRates[index]),
    isEstimate: operation?.isEstimate ?? true,
    comparedAreaHa,
    accurateShare: accurateAreaHa / comparedAreaHa,
    unloggedAreaHa: sumByArea(isUnlogged),
    unloggedAmount: sumAmount((index) => isUnlogged(index) * plannedRates[index]),
    deviationLayer: createLayer({ unit: '%', values: deviationsPct, scale: DEVIATION_SCALE }),
  };
}
