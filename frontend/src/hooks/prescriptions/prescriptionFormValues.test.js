import { resolveRates } from './prescriptionFormValues';

const ZONES = [{ level: -1 }, { level: 1 }];
const DEFAULT_VALUES = { rateUnit: 'kg/ha', direction: 'lower', variationPct: 20 };
const resolveValues = (values) => resolveRates({ ...DEFAULT_VALUES, ...values }, ZONES, [5, 5]);

test('each mode asks for its own numbers only', () => {
  const listInvalidNames = (mode) => Object.keys(resolveValues({ mode }).errors);
  expect(['zoneRates', 'meanRate', 'totalAmount'].map(listInvalidNames)).toEqual([
    ['rate0', 'rate1'],
    ['meanRate'],
    ['totalAmount'],
  ]);
});

test('a total is spread over the area in the unit of the rate', () => {
  const values = { mode: 'totalAmount', totalAmount: 2471.054, rateUnit: 'lb/ac' };
  expect(resolveValues(values)).toEqual({ rates: [120, 80], flatRate: 100, errors: {} });
});
