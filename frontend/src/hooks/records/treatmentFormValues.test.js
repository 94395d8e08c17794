import { treatmentSchema } from '@barazda/core';
import { applyProductUse, changeProduct, createProductFormValues } from './productFormValues';
import {
  applyMix,
  createTreatmentFormValues,
  parseMixFormValues,
  parseTreatmentFormValues,
  validateFormDetails,
} from './treatmentFormValues';

const METRIC = { unitSystem: 'metric' };
const IMPERIAL = { unitSystem: 'imperial' };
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

const MIX = {
  ...TREATMENT,
  jobType: 'spraying',
  extraProducts: JSON.stringify([{ product: 'Herbicide', dose: 20, doseUnit: 'g/ha' }]),
  waterLPerHa: 200,
  preHarvestDays: 0,
  operator: 'Contractor',
};

const changeFirstProduct = (values, changes) => ({
  ...values,
  products: [{ ...values.products[0], ...changes }],
});

function parseInput({ product = '', dose, ...input }, preferences) {
  const values = { ...createTreatmentFormValues(undefined, preferences), ...input };
  return parseTreatmentFormValues(changeFirstProduct(values, { product, dose }));
}

test('an empty form stores no treatment', () => {
  expect(parseInput({ product: ' ' }, METRIC)).toBeUndefined();
});

test.each([METRIC, IMPERIAL])('an unchanged form keeps every value with %j', (preferences) => {
  for (const treatment of [TREATMENT, MIX]) {
    expect(parseTreatmentFormValues(createTreatmentFormValues(treatment, preferences))).toEqual(
      treatment,
    );
  }
});

test("a saved mix fills in its products and water, but not one day's values", () => {
  const mix = parseMixFormValues(createTreatmentFormValues(MIX, METRIC));
  const values = createTreatmentFormValues({ jobType: 'spraying' }, METRIC);
  const { areaHa, crop, eppoCode, growthStage, operator, ...expected } = MIX;
  expect(parseTreatmentFormValues({ ...values, ...applyMix(values, mix) })).toEqual(expected);
});

test("an invalid dose is reported at its own product's input", () => {
  const values = createTreatmentFormValues(undefined, METRIC);
  const products = [...values.products, createProductFormValues({ dose: 0 }, values)];
  const errors = validateFormDetails({
    category: 'treatment',
    occurredAt: 0,
    treatment: { ...values, products },
  });
  expect(errors).toEqual({ treatment: { products: [undefined, { dose: 'doseInvalid' }] } });
});

test('acres and lower-case codes are converted', () => {
  expect(parseInput({ dose: 0.75, areaHa: 2.5 }, METRIC)).toEqual({
    dose: 0.75,
    doseUnit: 'l/ha',
    areaHa: 2.5,
  });
  expect(parseInput({ areaHa: 10, eppoCode: 'zeamx' }, IMPERIAL)).toEqual({
    areaHa: 4.046856,
    eppoCode: 'ZEAMX',
  });
});

test.each([
  [{ dose: NaN }, METRIC, 'doseInvalid'],
  [{ dose: 0 }, METRIC, 'doseInvalid'],
  [{ areaHa: -1 }, METRIC, 'treatedAreaInvalid'],
  [{ areaHa: 5001 }, METRIC, 'treatedAreaTooLarge'],
  [{ eppoCode: 'ZEA' }, METRIC, 'eppoCodeInvalid'],
  [{ growthStage: '3' }, METRIC, 'growthStageInvalid'],
])('%j with %j is refused as %s', (input, preferences, expectedReason) => {
  expect(() => treatmentSchema.validateSync(parseInput(input, preferences))).toThrow(
    expectedReason,
  );
});

describe('products', () => {
  const OTHER_USE = { product: 'Herbicide', dose: 20, doseUnit: 'g/ha' };
  const selectChip = (productUse) => (values) => applyProductUse(values, productUse);
  const typeProduct = (product) => (values) => changeProduct(values, product);
  const typeDose = (dose) => () => ({ dose });
  const runSteps = (treatment, ...steps) =>
    parseTreatmentFormValues(
      steps.reduce(
        (values, step) => changeFirstProduct(values, step(values.products[0])),
        createTreatmentFormValues(treatment, METRIC),
      ),
    );

  test('a chip keeps a typed dose and its unit', () => {
    expect(runSteps(undefined, typeDose(0.5), selectChip(OTHER_USE))).toEqual({
      product: 'Herbicide',
      dose: 0.5,
      doseUnit: 'l/ha',
    });
  });

  test("a second chip replaces all of the first one's values", () => {
    expect(runSteps(undefined, selectChip(TREATMENT), selectChip(OTHER_USE))).toEqual(OTHER_USE);
  });

  test("retyping the product drops the other product's number and suggested dose", () => {
    expect(runSteps(undefined, selectChip(TREATMENT), typeProduct('Other'))).toEqual({
      product: 'Other',
    });
    expect(runSteps(TREATMENT, typeProduct('Other'))).toEqual({
      ...TREATMENT,
      product: 'Other',
      authorisationNumber: undefined,
    });
  });

  test('a typed number stays, and undoing a keystroke restores a stored one', () => {
    const typeNumber = () => ({ authorisationNumber: '7' });
    expect(
      runSteps(undefined, typeNumber, typeProduct('A'), typeProduct('AB')).authorisationNumber,
    ).toBe('7');
    expect(runSteps(TREATMENT, typeProduct('Fungicid'), typeProduct('Fungicide'))).toEqual(
      TREATMENT,
    );
  });
});
