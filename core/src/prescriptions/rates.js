import { max, sum } from 'd3-array';
import { createUnitConverter } from '../units/index.js';
import { getUnitDimension } from '../units/normalizeUnit.js';

export const RATE_UNITS = {
  metric: ['kg/ha', 'l/ha', 't/ha', 'seeds/ha'],
  imperial: ['lb/ac', 'gal/ac', 'seeds/ac'],
};

/** Above this, the weakest zone's rate could become negative. */
export const MAX_RATE_VARIATION_PCT = 50;

/** ISO 11783-11 setpoints by dimension: mg/m², 0.01 mm³/m² and 0.001 seeds/m². */
const SETPOINTS = {
  massPerArea: { ddi: 6, unit: 'kg/ha', rawPerUnit: 100 },
  volumePerArea: { ddi: 1, unit: 'l/ha', rawPerUnit: 10_000 },
  seedsPerArea: { ddi: 11, unit: 'seeds/ha', rawPerUnit: 0.1 },
};
const MAX_RAW_VALUE = 2 ** 31 - 1;

/** The ISOBUS `ddi` for `rateUnit`, and `rawPerUnit`: the raw value of a rate of 1. */
export function getSetpoint(rateUnit) {
  const { ddi, unit, rawPerUnit } = SETPOINTS[getUnitDimension(rateUnit)];
  return { ddi, rawPerUnit: createUnitConverter(rateUnit, unit)(rawPerUnit) };
}

/** The attribute table of a shapefile is written with three decimals. */
const roundRate = (rate) => Number(rate.toFixed(3));

/** Returns the error reason for a rate that not every export format can hold, or undefined. */
export function validateRate(rate, rateUnit) {
  if (rate === undefined) return 'rateRequired';
  if (!(Number.isFinite(rate) && rate >= 0 && roundRate(rate) === rate)) return 'invalidRate';
  return rate * getSetpoint(rateUnit).rawPerUnit > MAX_RAW_VALUE ? 'rateTooLarge' : undefined;
}

export const getAmountUnit = (rateUnit) => rateUnit.split('/')[0];

/** The product that `rate` puts on `areaHa`, in `getAmountUnit(rateUnit)`. */
export const computeAmount = (rate, rateUnit, areaHa) =>
  rate * createUnitConverter('ha', rateUnit.split('/')[1])(areaHa);

/**
 * One rate per zone, whose mean over `zoneAreasHa` is `meanRate`. Each step of a zone's `level`
 * adds `variationPct` of the mean, so a negative variation puts more on the lower zones.
 */
export function spreadRate({ zones, zoneAreasHa, meanRate, variationPct }) {
  const meanLevel =
    sum(zones, ({ level }, zoneIndex) => level * zoneAreasHa[zoneIndex]) / sum(zoneAreasHa);
  return zones.map(({ level }) => {
    const rate = meanRate * (1 + ((level - meanLevel) * variationPct) / 100);
    return roundRate(Number(Math.max(0, rate).toPrecision(5)));
  });
}

/**
 * The product needed on the treated `zoneAreasHa`, and its `excessAmount` over the flat rate on the
 * same ground. Without a `flatRate`, that is the highest rate: the one that undersupplies no zone.
 */
export function computePrescriptionTotals({ rates, rateUnit, flatRate }, zoneAreasHa) {
  const areaHa = sum(zoneAreasHa);
  const meanRate = sum(rates, (rate, zoneIndex) => rate * zoneAreasHa[zoneIndex]) / areaHa || 0;
  const comparedRate =
    flatRate ?? max(rates, (rate, zoneIndex) => (zoneAreasHa[zoneIndex] > 0 ? rate : 0));
  return {
    amount: computeAmount(meanRate, rateUnit, areaHa),
    amountUnit: getAmountUnit(rateUnit),
    areaHa,
    meanRate,
    flatRate: comparedRate,
    excessAmount: computeAmount(meanRate - comparedRate, rateUnit, areaHa),
  };
}
