import {
  JOB_TYPES,
  encodeProducts,
  entryDetailsSchema,
  getDisplayConversion,
  listProducts,
  treatmentFormSchema,
} from '@barazda/core';
import { yupToFormErrors } from 'formik';
import {
  createProductFormValues,
  getDefaultDoseUnit,
  parseProductFormValues,
  pickFilledValues,
} from './productFormValues';

const INPUT_FRACTION_DIGITS = 2;

/** The stored unit of each value that is typed in the user's own unit. */
export const STORED_UNITS = { areaHa: 'ha', waterLPerHa: 'l/ha', seedsPerHa: 'seeds/ha' };
/** What a saved mix keeps beside its products. */
const MIX_KEYS = ['waterLPerHa', 'target', 'preHarvestDays'];

const formSchema = entryDetailsSchema.shape({ treatment: treatmentFormSchema });

/** Two decimals in the user's unit, or three significant digits of a value below 1. */
function convertToInput(value, unit, unitSystem) {
  if (typeof value !== 'number') return undefined;
  const input = getDisplayConversion(unit, unitSystem).convert(value);
  return Number(input < 1 ? input.toPrecision(3) : input.toFixed(INPUT_FRACTION_DIGITS));
}

export const convertAreaToInput = (areaHa, unitSystem) => convertToInput(areaHa, 'ha', unitSystem);

/** Compares the areas as the form shows them. False if either is undefined. */
export const exceedsArea = (areaHa, limitHa, unitSystem) =>
  convertAreaToInput(areaHa, unitSystem) > convertAreaToInput(limitHa, unitSystem);

const mapConvertedKeys = (getValue) =>
  Object.fromEntries(Object.entries(STORED_UNITS).map(([key, unit]) => [key, getValue(key, unit)]));

const convertStoredValues = (stored, unitSystem) =>
  mapConvertedKeys((key, unit) =>
    unitSystem === 'metric' ? stored[key] : convertToInput(stored[key], unit, unitSystem),
  );

/** The Formik values of a treatment, with the keys of `STORED_UNITS` in the user's units. */
export function createTreatmentFormValues(treatment, { unitSystem }) {
  const stored = treatment ?? {};
  const {
    jobType,
    preHarvestDays,
    crop = '',
    eppoCode = '',
    growthStage = '',
    target = '',
    operator = '',
  } = stored;
  const products = listProducts(stored);
  return {
    jobType,
    products: (products.length > 0 ? products : [{}]).map((product) =>
      createProductFormValues(product, { jobType, unitSystem }),
    ),
    crop,
    eppoCode,
    growthStage,
    target,
    operator,
    preHarvestDays,
    ...convertStoredValues(stored, unitSystem),
    unitSystem,
    storedValues: mapConvertedKeys((key) => stored[key]),
    // Until the user types in them, these follow the entry's link and the field.
    isAreaAutomatic: !treatment,
    isCropAutomatic: !treatment,
  };
}

/** The value changes for another `jobType`. A product without a dose takes its usual unit. */
export const changeJobType = ({ products, unitSystem }, jobType) => ({
  jobType,
  products: products.map((product) =>
    product.dose ? product : { ...product, doseUnit: getDefaultDoseUnit({ jobType, unitSystem }) },
  ),
});

/** The value changes that fill in a saved mix's `treatment`. */
export function applyMix(values, treatment) {
  const mixValues = createTreatmentFormValues(treatment, values);
  return Object.fromEntries(['products', ...MIX_KEYS].map((key) => [key, mixValues[key]]));
}

/** The filled inputs of the job type in stored units, with one of `products` per row of the form. */
function parseInputs(values) {
  const { jobType = 'spraying', unitSystem, storedValues } = values;
  const { keys, productKeys } = JOB_TYPES[jobType];
  const initialInputs = convertStoredValues(storedValues, unitSystem);
  const converted = mapConvertedKeys((key, unit) => {
    // An unchanged value stays as it is stored, which a round trip through acres would alter.
    if (values[key] === initialInputs[key]) return storedValues[key];
    const { invert } = getDisplayConversion(unit, unitSystem);
    return values[key] && Number(invert(values[key]).toPrecision(7));
  });
  const products = jobType === 'sowing' ? values.products.slice(0, 1) : values.products;
  return {
    ...pickFilledValues({ ...values, ...converted, eppoCode: values.eppoCode.toUpperCase() }, [
      'jobType',
      ...keys,
    ]),
    products: products.map((product) => parseProductFormValues(product, productKeys)),
  };
}

/** The treatment to store, with NaN for an invalid number; undefined if it is empty. */
export function parseTreatmentFormValues(values) {
  const isFilled = (object) => Object.keys(object).length > 0;
  const { products, ...details } = parseInputs(values);
  const treatment = { ...encodeProducts(products.filter(isFilled)), ...details };
  return isFilled(treatment) ? treatment : undefined;
}

/** The `treatment` of a mix that is saved from the form's `values`. */
export function parseMixFormValues(values) {
  const treatment = parseTreatmentFormValues(values) ?? {};
  return {
    ...encodeProducts(listProducts(treatment)),
    ...pickFilledValues(treatment, MIX_KEYS),
    jobType: values.jobType ?? 'spraying',
  };
}

/** The Formik errors of an entry's or a job's `details`, whose `treatment` is still form values. */
export function validateFormDetails({ treatment, ...details }) {
  try {
    formSchema.validateSync(
      { ...details, treatment: treatment && parseInputs(treatment) },
      { abortEarly: false },
    );
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}
