import { DOSE_UNITS, getDisplayConversion } from '@barazda/core';
import { normalizeSearchText } from '../../utils/searchText';

const AREA_FRACTION_DIGITS = 2;

/** Two decimals in the user's area unit, or three significant digits of an area below 1. */
export function convertAreaToInput(areaHa, unitSystem) {
  if (typeof areaHa !== 'number') return undefined;
  const area = getDisplayConversion('ha', unitSystem).convert(areaHa);
  return Number(area < 1 ? area.toPrecision(3) : area.toFixed(AREA_FRACTION_DIGITS));
}

/** Compares the areas as the form shows them. False if either is undefined. */
export const exceedsArea = (areaHa, limitHa, unitSystem) =>
  convertAreaToInput(areaHa, unitSystem) > convertAreaToInput(limitHa, unitSystem);

/** The Formik values of a treatment, with `areaHa` in the user's area unit. */
export function createTreatmentFormValues(treatment, { unitSystem }) {
  const area =
    unitSystem === 'metric' ? treatment?.areaHa : convertAreaToInput(treatment?.areaHa, unitSystem);
  return {
    product: treatment?.product ?? '',
    authorisationNumber: treatment?.authorisationNumber ?? '',
    dose: treatment?.dose,
    doseUnit: treatment?.doseUnit ?? DOSE_UNITS[unitSystem][0],
    areaHa: area,
    crop: treatment?.crop ?? '',
    eppoCode: treatment?.eppoCode ?? '',
    growthStage: treatment?.growthStage ?? '',
    unitSystem,
    storedArea: { area, areaHa: treatment?.areaHa },
    // Until the user types in them, these follow the entry's link and the field.
    isAreaAutomatic: !treatment,
    isCropAutomatic: !treatment,
    // The values that came with the product. They go when it is replaced; typed ones stay.
    productValues: {
      product: treatment?.product,
      authorisationNumber: treatment?.authorisationNumber,
    },
  };
}

function getTypedValues({ authorisationNumber, dose, productValues }) {
  const isTyped = (key, value) => !productValues.product || value !== productValues[key];
  return {
    authorisationNumber: isTyped('authorisationNumber', authorisationNumber)
      ? authorisationNumber
      : '',
    dose: isTyped('dose', dose) ? (dose ?? undefined) : undefined,
  };
}

/** The value changes for a typed `product`. Typing the previous product again restores its values. */
export function changeProduct(values, product) {
  const { productValues } = values;
  const isKnownProduct = (name) =>
    normalizeSearchText(name.trim()) === normalizeSearchText(productValues.product ?? '');
  if (!productValues.product || isKnownProduct(product) === isKnownProduct(values.product)) {
    return { product };
  }
  if (!isKnownProduct(product)) return { product, ...getTypedValues(values) };
  return {
    product,
    authorisationNumber: values.authorisationNumber || (productValues.authorisationNumber ?? ''),
    dose: values.dose ?? productValues.dose,
  };
}

/** The value changes for a recent product: its number, and its last dose unless one was typed. */
export function applyProductUse(values, { product, authorisationNumber, dose, doseUnit }) {
  const typed = getTypedValues(values);
  const suggestedDose = typed.dose === undefined && { dose, doseUnit: doseUnit ?? values.doseUnit };
  return {
    product,
    authorisationNumber: authorisationNumber ?? typed.authorisationNumber,
    ...suggestedDose,
    productValues: { product, authorisationNumber, ...suggestedDose },
  };
}

function parseAreaHa({ areaHa: area, storedArea, unitSystem }) {
  // An unchanged area keeps the stored value, which a round trip through acres would alter.
  if (area === storedArea.area) return storedArea.areaHa;
  return area && Number(getDisplayConversion('ha', unitSystem).invert(area).toPrecision(7));
}

/** The treatment to validate and store, with NaN for an invalid number; undefined if it is empty. */
export function parseTreatmentFormValues(values) {
  // A draft's JSON holds null in place of NaN.
  const dose = values.dose ?? undefined;
  const entries = Object.entries({
    product: values.product.trim(),
    authorisationNumber: values.authorisationNumber.trim(),
    dose,
    doseUnit: dose === undefined ? undefined : values.doseUnit,
    areaHa: parseAreaHa(values),
    crop: values.crop.trim(),
    eppoCode: values.eppoCode.trim().toUpperCase(),
    growthStage: values.growthStage.trim(),
  }).filter(([, value]) => (value ?? '') !== '');
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
