import { array, number, object, string } from 'yup';
import { parseSeasonId } from '../seasons/seasonRecords.js';
import { zoneMapSchema } from '../zones/zoneMapSchema.js';
import { RATE_UNITS, validateRate } from './rates.js';

/** firestore.rules repeats these limits. */
export const PRESCRIPTION_LIMITS = {
  productLength: 100,
  zoneCount: 9,
  untreatedAreasLength: 200_000,
};

const ALL_RATE_UNITS = Object.values(RATE_UNITS).flat();

export const prescriptionDetailsSchema = object({
  product: string()
    .trim()
    .required('prescriptionProductRequired')
    .max(PRESCRIPTION_LIMITS.productLength, 'prescriptionProductTooLong'),
});

export const prescriptionSchema = prescriptionDetailsSchema.shape({
  seasonId: string().test('isSeasonId', 'recordInvalid', (id) => parseSeasonId(id) !== null),
  rateUnit: string().required('recordInvalid').oneOf(ALL_RATE_UNITS, 'recordInvalid'),
  rates: array()
    .required('recordInvalid')
    .min(1, 'recordInvalid')
    .max(PRESCRIPTION_LIMITS.zoneCount, 'recordInvalid')
    .test(
      'areRates',
      'invalidRate',
      (rates, { parent: { rateUnit } }) =>
        ALL_RATE_UNITS.includes(rateUnit) && !rates?.some((rate) => validateRate(rate, rateUnit)),
    ),
  flatRate: number().typeError('invalidRate').min(0, 'invalidRate'),
  zoneMapName: zoneMapSchema.fields.name,
  zoneDefinition: zoneMapSchema.fields.definition,
  zoneCells: zoneMapSchema.fields.cells,
  untreatedAreas: string().max(PRESCRIPTION_LIMITS.untreatedAreasLength, 'untreatedAreasTooLarge'),
});
