import { attachSeasons } from '@barazda/core';
import { listPriceSubjects } from './priceSubjects';

test("a price is per bushel of the season's own weight, as its yield is", () => {
  const field = { id: 'a', seasonRecords: [{ id: 'a_2026_1', crop: 'Oats', bushelWeightLb: 34 }] };
  const inputs = {
    fields: [attachSeasons(field, Date.now())],
    harvestYear: 2026,
    results: [],
    prices: new Map(),
  };
  const subjects = listPriceSubjects(inputs, { fieldId: 'a', crop: 'Oats' });
  expect(subjects.map(({ bushelWeightLb }) => bushelWeightLb)).toEqual([34, 34]);
});
