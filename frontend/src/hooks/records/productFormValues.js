import { DOSE_UNITS, PRODUCT_KEYS } from '@barazda/core';
import { normalizeSearchText } from '../../utils/searchText';

/** What a product's label states. */
const LABEL_KEYS = PRODUCT_KEYS.filter((key) => !['product', 'dose', 'doseUnit'].includes(key));
const DEPENDENT_KEYS = [...LABEL_KEYS, 'dose'];
const NO_DEPENDENT_VALUES = Object.fromEntries(DEPENDENT_KEYS.map((key) => [key, undefined]));
const MASS_DOSE_UNITS = { metric: 'kg/ha', imperial: 'lb/ac' };

/** The trimmed, non-empty `values` of `keys`. A draft's JSON holds null in place of NaN. */
export function pickFilledValues(values, keys) {
  const entries = keys.map((key) => [key, values[key]?.trim?.() ?? values[key] ?? '']);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

export const getDefaultDoseUnit = ({ jobType = 'spraying', unitSystem }) =>
  jobType === 'spraying' ? DOSE_UNITS[unitSystem][0] : MASS_DOSE_UNITS[unitSystem];

/** The Formik values of one product, in a treatment with `{ jobType, unitSystem }`. */
export const createProductFormValues = (product, treatmentValues) => ({
  product: '',
  doseUnit: getDefaultDoseUnit(treatmentValues),
  ...product,
  // The values that came with the product. They go when it is replaced; typed ones stay.
  productValues: pickFilledValues(product, ['product', ...LABEL_KEYS]),
});

/** The product to validate and store, with only `keys`. */
export function parseProductFormValues(values, keys) {
  const { doseUnit, ...product } = pickFilledValues(values, keys);
  return 'dose' in product ? { ...product, doseUnit } : product;
}

function getTypedValues({ productValues, ...values }) {
  const isTyped = (key) => !productValues.product || values[key] !== productValues[key];
  return pickFilledValues(values, DEPENDENT_KEYS.filter(isTyped));
}

/** The value changes for a typed `product`. Typing the previous product again restores its values. */
export function changeProduct(values, product) {
  const { productValues } = values;
  const isKnownProduct = (name) =>
    normalizeSearchText(name.trim()) === normalizeSearchText(productValues.product ?? '');
  if (!productValues.product || isKnownProduct(product) === isKnownProduct(values.product)) {
    return { product };
  }
  if (!isKnownProduct(product))
    return { product, ...NO_DEPENDENT_VALUES, ...getTypedValues(values) };
  return {
    product,
    ...pickFilledValues(productValues, DEPENDENT_KEYS),
    ...pickFilledValues(values, DEPENDENT_KEYS),
  };
}

/** The value changes for a recent product: its label, and its last dose unless one was typed. */
export function applyProductUse(values, productUse) {
  const typed = getTypedValues(values);
  const suggestedKeys = 'dose' in typed ? [] : ['dose', 'doseUnit'];
  const productValues = pickFilledValues(productUse, ['product', ...LABEL_KEYS, ...suggestedKeys]);
  return { ...NO_DEPENDENT_VALUES, ...typed, ...productValues, productValues };
}
