import {
  MAX_RATE_VARIATION_PCT,
  RATE_UNITS,
  computeAmount,
  findSeason,
  getDayKey,
  getSeasonId,
  spreadRate,
  validateRate,
} from '@barazda/core';
import { sum } from 'd3-array';

const DEFAULT_VARIATION_PCT = 20;

export const getRateName = (zoneIndex) => `rate${zoneIndex}`;

export const createRateValues = (zones, rates) =>
  Object.fromEntries(zones.map((_, zoneIndex) => [getRateName(zoneIndex), rates?.[zoneIndex]]));

export function createInitialValues({ field, zoneMap, prescription }, unitSystem) {
  const today = findSeason(field, { dayKey: getDayKey(Date.now(), field.timeZone) });
  return {
    product: prescription?.product ?? '',
    seasonId:
      prescription?.seasonId ?? today.season?.id ?? getSeasonId(field.id, today.harvestYear),
    rateUnit: prescription?.rateUnit ?? RATE_UNITS[unitSystem][0],
    mode: 'zoneRates',
    ...createRateValues(zoneMap.zones, prescription?.rates),
    meanRate: undefined,
    totalAmount: undefined,
    direction: 'higher',
    variationPct: DEFAULT_VARIATION_PCT,
    flatRate: prescription?.flatRate,
  };
}

/** The `rates` and `flatRate` that the form's `values` stand for, and the `errors` of its numbers. */
export function resolveRates(values, zones, zoneAreasHa) {
  const { mode, rateUnit, flatRate, variationPct, direction } = values;
  const reasons = { flatRate: flatRate !== undefined && validateRate(flatRate, rateUnit) };
  const createResult = (result) => ({
    ...result,
    errors: Object.fromEntries(Object.entries(reasons).filter(([, reason]) => reason)),
  });
  if (mode === 'zoneRates') {
    const rates = zones.map((_, zoneIndex) => values[getRateName(zoneIndex)]);
    rates.forEach((rate, index) => (reasons[getRateName(index)] = validateRate(rate, rateUnit)));
    return createResult({ rates, flatRate });
  }
  const meanRate =
    mode === 'meanRate'
      ? (values.meanRate ?? NaN)
      : values.totalAmount / computeAmount(1, rateUnit, sum(zoneAreasHa));
  const sign = direction === 'higher' ? 1 : -1;
  const rates = spreadRate({ zones, zoneAreasHa, meanRate, variationPct: sign * variationPct });
  if (!(values[mode] > 0)) reasons[mode] = 'spreadAmountRequired';
  else if (!(variationPct >= 0 && variationPct <= MAX_RATE_VARIATION_PCT))
    reasons.variationPct = 'rateVariationInvalid';
  else if (rates.some((rate) => validateRate(rate, rateUnit))) reasons[mode] = 'rateTooLarge';
  return createResult({ rates, flatRate: flatRate ?? Number(meanRate.toFixed(3)) });
}
