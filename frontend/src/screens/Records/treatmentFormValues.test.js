import { treatmentSchema } from '@barazda/core';
import { createTreatmentFormValues, parseTreatmentFormValues } from './treatmentFormValues';

const HUNGARIAN = { locale: 'hu', unitSystem: 'metric' };
const IMPERIAL = { locale: 'en', unitSystem: 'imperial' };
const TREATMENT = {
  product: 'Fungicide',
  authorisationNumber: '04.2/1234-1/2020',
  dose: 1.125,
  doseUnit: 'l/ha',
  areaHa: 12.345,
  crop: 'Őszi búza',
  eppoCode: 'TRZAW',
  growthStage: '09',
};

const parseInput = (input, preferences) =>
  parseTreatmentFormValues({ ...createTreatmentFormValues(undefined, preferences), ...input });

test('an empty form stores no treatment', () => {
  expect(parseInput({ product: ' ' }, HUNGARIAN)).toBeUndefined();
});

test.each([HUNGARIAN, IMPERIAL])('an unchanged form keeps every value with %j', (preferences) => {
  expect(parseTreatmentFormValues(createTreatmentFormValues(TREATMENT, preferences))).toEqual(
    TREATMENT,
  );
});

test('decimal commas, acres and lower-case codes are converted', () => {
  expect(createTreatmentFormValues(TREATMENT, HUNGARIAN).dose).toBe('1,125');
  expect(parseInput({ dose: '0,75', areaHa: '2,5' }, HUNGARIAN)).toEqual({
    dose: 0.75,
    doseUnit: 'l/ha',
    areaHa: 2.5,
  });
  expect(parseInput({ areaHa: '10', eppoCode: 'zeamx' }, IMPERIAL)).toEqual({
    areaHa: 4.046856,
    eppoCode: 'ZEAMX',
  });
});

test.each([
  [{ dose: '1,500' }, IMPERIAL, 'doseInvalid'],
  [{ dose: '1.500' }, HUNGARIAN, 'doseInvalid'],
  [{ dose: '2 liter' }, HUNGARIAN, 'doseInvalid'],
  [{ dose: '0' }, HUNGARIAN, 'doseInvalid'],
  [{ areaHa: '-1' }, HUNGARIAN, 'treatedAreaInvalid'],
  [{ areaHa: '5001' }, HUNGARIAN, 'treatedAreaTooLarge'],
  [{ eppoCode: 'ZEA' }, HUNGARIAN, 'eppoCodeInvalid'],
  [{ growthStage: '3' }, HUNGARIAN, 'growthStageInvalid'],
])('%j with %j is refused as %s', (input, preferences, expectedReason) => {
  expect(() => treatmentSchema.validateSync(parseInput(input, preferences))).toThrow(
    expectedReason,
  );
});
