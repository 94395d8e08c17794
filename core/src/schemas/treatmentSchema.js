import { number, object, string } from 'yup';

export const TREATMENT_LIMITS = {
  productLength: 100,
  authorisationNumberLength: 60,
  cropLength: 60,
  dose: 100000,
  areaHa: 5000,
};

/** A dose is stored in the unit of the product label, so it is never rounded by a conversion. */
export const DOSE_UNITS = {
  metric: ['l/ha', 'kg/ha', 'ml/ha', 'g/ha', 't/ha'],
  imperial: ['fl oz/ac', 'pt/ac', 'gal/ac', 'oz/ac', 'lb/ac'],
};

/** The optional spray diary items of a treatment entry. `growthStage` is a two-digit BBCH code. */
export const treatmentSchema = object({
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
  areaHa: number()
    .typeError('treatedAreaInvalid')
    .positive('treatedAreaInvalid')
    .max(TREATMENT_LIMITS.areaHa, 'treatedAreaTooLarge'),
  crop: string().max(TREATMENT_LIMITS.cropLength, 'treatedCropTooLong'),
  eppoCode: string().matches(/^[0-9A-Z]{5,6}$/, 'eppoCodeInvalid'),
  growthStage: string().matches(/^[0-9]{2}$/, 'growthStageInvalid'),
})
  .noUnknown('treatmentInvalid')
  .default(undefined);
