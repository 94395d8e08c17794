import { createUnitConverter } from '../units/convertUnit.js';

/** Each volume rate as a fraction of a convertible unit. The other dose units are mass rates. */
const VOLUME_RATES = {
  'l/ha': [1, 'l/ha'],
  'ml/ha': [1 / 1000, 'l/ha'],
  'gal/ac': [1, 'gal/ac'],
  'pt/ac': [1 / 8, 'gal/ac'],
  'fl oz/ac': [1 / 128, 'gal/ac'],
};

/**
 * A treatment's product in litres or kilograms, as `{ unit, perHectare, total }`, or null without
 * a dose. `total` is NaN without a treated area.
 */
export function computeProductAmounts({ dose, doseUnit, areaHa } = {}) {
  if (!(dose > 0)) return null;
  const unit = doseUnit in VOLUME_RATES ? 'l' : 'kg';
  const [fraction, sourceUnit] = VOLUME_RATES[doseUnit] ?? [1, doseUnit];
  const perHectare = createUnitConverter(sourceUnit, `${unit}/ha`)(dose * fraction);
  return { unit, perHectare, total: perHectare * areaHa };
}
