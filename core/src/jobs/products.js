import { groups, sum } from 'd3-array';
import { parseExtraProducts, productSchema } from '../schemas/treatmentSchema.js';
import { createUnitConverter } from '../units/convertUnit.js';
import { NUTRIENT_KEYS } from './jobTypes.js';

export const PRODUCT_KEYS = Object.keys(productSchema.fields);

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

/** Every product of `treatment`, each with the keys of `productSchema` that it has. */
export function listProducts(treatment) {
  const entries = Object.entries(treatment ?? {}).filter(([key]) => PRODUCT_KEYS.includes(key));
  const extraProducts = treatment?.extraProducts && parseExtraProducts(treatment.extraProducts);
  return [...(entries.length > 0 ? [Object.fromEntries(entries)] : []), ...(extraProducts || [])];
}

export const formatProductNames = (treatment) =>
  listProducts(treatment)
    .flatMap(({ product }) => product ?? [])
    .join(' + ');

/** The keys of a treatment that store `products`: the inverse of `listProducts`. */
export const encodeProducts = ([firstProduct, ...extraProducts]) => ({
  ...firstProduct,
  ...(extraProducts.length > 0 && { extraProducts: JSON.stringify(extraProducts) }),
});

/** Each product of `treatments` as it was first used, with its `unit` and known `total`. */
export function computeProductTotals(treatments) {
  const uses = treatments.flatMap((treatment) =>
    listProducts(treatment).map((product, index) => ({
      ...product,
      ...computeProductAmounts({ ...product, areaHa: treatment.areaHa }),
      index,
    })),
  );
  // Products without a name are told apart by their position in the mix.
  return groups(uses, ({ product, index, unit }) => `${unit} ${product ?? index}`).map(
    ([, group]) => ({ ...group[0], total: sum(group, ({ total }) => total) }),
  );
}

/**
 * A fertiliser's kg/ha of each of `NUTRIENT_KEYS`, in their order. Null without a dose, without any
 * percentage, or for a volume without a density.
 */
export function computeNutrientRates(product) {
  const amounts = computeProductAmounts(product);
  const kgPerHa = amounts?.perHectare * (amounts?.unit === 'l' ? product.densityKgPerL : 1);
  if (!(kgPerHa > 0) || NUTRIENT_KEYS.every((key) => product[key] === undefined)) return null;
  return NUTRIENT_KEYS.map((key) => (kgPerHa * (product[key] ?? 0)) / 100);
}
