import { array, number, object, string } from 'yup';
import { JOB_TYPES, NUTRIENT_KEYS } from '../jobs/jobTypes.js';

export const TREATMENT_LIMITS = {
  productCount: 10,
  productLength: 100,
  authorisationNumberLength: 60,
  cropLength: 60,
  textLength: 100,
  extraProductsLength: 6000,
  dose: 100000,
  areaHa: 5000,
  waterLPerHa: 10000,
  seedsPerHa: 100_000_000,
  preHarvestDays: 365,
  densityKgPerL: 3,
};

/** A dose is stored in the unit of the product label, so it is never rounded by a conversion. */
export const DOSE_UNITS = {
  metric: ['l/ha', 'kg/ha', 'ml/ha', 'g/ha', 't/ha'],
  imperial: ['fl oz/ac', 'pt/ac', 'gal/ac', 'oz/ac', 'lb/ac'],
};

const createNumberSchema = (max, reason) =>
  number().typeError(reason).min(0, reason).max(max, reason);
const createAmountSchema = (key, reason) =>
  createNumberSchema(TREATMENT_LIMITS[key], reason).positive(reason);
const textSchema = string().max(TREATMENT_LIMITS.textLength, 'treatmentTextTooLong');

export const productSchema = object({
  product: string().max(TREATMENT_LIMITS.productLength, 'productTooLong'),
  authorisationNumber: string().max(
    TREATMENT_LIMITS.authorisationNumberLength,
    'authorisationNumberTooLong',
  ),
  dose: number()
    .typeError('doseInvalid')
    .positive('doseInvalid')
    .max(TREATMENT_LIMITS.dose, 'doseTooLarge'),
  doseUnit: string()
    .oneOf([...DOSE_UNITS.metric, ...DOSE_UNITS.imperial], 'doseUnitRequired')
    .when('dose', ([dose], schema) =>
      dose === undefined ? schema : schema.required('doseUnitRequired'),
    ),
  ...Object.fromEntries(
    NUTRIENT_KEYS.map((key) => [key, createNumberSchema(100, 'nutrientInvalid')]),
  ),
  densityKgPerL: createAmountSchema('densityKgPerL', 'densityInvalid'),
}).noUnknown('treatmentInvalid');

const extraProductsSchema = array(productSchema.required())
  .required()
  .max(TREATMENT_LIMITS.productCount - 1);

/** The products in a treatment's `extraProducts`, or null if `json` is not a valid list of them. */
export function parseExtraProducts(json) {
  try {
    return extraProductsSchema.validateSync(JSON.parse(json), { strict: true });
  } catch {
    return null;
  }
}

/**
 * The details of a job on one field, all optional. The first product's keys are the treatment's own.
 * The others are the JSON string `extraProducts`, because the rules cannot check a list's items.
 * `growthStage` is a two-digit BBCH code.
 */
export const treatmentSchema = productSchema
  .shape({
    jobType: string().oneOf(Object.keys(JOB_TYPES), 'treatmentInvalid'),
    extraProducts: string()
      .max(TREATMENT_LIMITS.extraProductsLength, 'treatmentInvalid')
      .test('isProductList', 'treatmentInvalid', (json) => !json || !!parseExtraProducts(json)),
    areaHa: number()
      .typeError('treatedAreaInvalid')
      .positive('treatedAreaInvalid')
      .max(TREATMENT_LIMITS.areaHa, 'treatedAreaTooLarge'),
    crop: string().max(TREATMENT_LIMITS.cropLength, 'treatedCropTooLong'),
    eppoCode: string().matches(/^[0-9A-Z]{5,6}$/, 'eppoCodeInvalid'),
    growthStage: string().matches(/^[0-9]{2}$/, 'growthStageInvalid'),
    target: textSchema,
    operator: textSchema,
    waterLPerHa: createAmountSchema('waterLPerHa', 'waterVolumeInvalid'),
    seedsPerHa: createAmountSchema('seedsPerHa', 'seedRateInvalid'),
    preHarvestDays: createNumberSchema(
      TREATMENT_LIMITS.preHarvestDays,
      'preHarvestDaysInvalid',
    ).integer('preHarvestDaysInvalid'),
  })
  .default(undefined);

/** A treatment as its form holds it, with every product in `products`. */
export const treatmentFormSchema = treatmentSchema.shape({ products: array(productSchema) });

/** A saved mix: a named treatment without the values of one day or field. */
export const mixSchema = object({
  name: textSchema.trim().required('mixNameRequired'),
  treatment: treatmentSchema.required('treatmentInvalid'),
});
