import { getCropKey, getPriceId, listYearSeasons } from '@barazda/core';
import { groups, sort } from 'd3-array';

/** With a `fieldId`, the route parameters that open Prices on one harvest or result. */
export const getPricesParams = ({ harvestYear, cropName }) => ({
  year: String(harvestYear),
  ...(cropName && { crop: cropName }),
});

const listDistinct = (items, getKey) =>
  sort(groups(items, getKey), ([, group]) => -group.length).map(([, [first]]) => first);

/**
 * What the Prices screen asks about: each crop as `{ cropKey, cropName, bushelWeightLb }`, then the
 * overrides, which also have a `field`. With `fieldId` that is one field's `crop`. A harvest without
 * a crop can only have a price of its own.
 */
export function listPriceSubjects(
  { fields, harvestYear, results, prices },
  { fieldId, crop } = {},
) {
  const chosenField = fields.find(({ id }) => id === fieldId);
  function listCrops(field) {
    const crops = [
      ...results.filter((result) => result.fieldId === field.id),
      ...listYearSeasons(field, harvestYear).map((season) => ({
        ...season,
        cropName: season.crop,
      })),
    ];
    if (!chosenField || (!crop && crops.length > 0)) return crops;
    const cropKey = getCropKey(crop ?? '');
    return [crops.find((item) => item.cropKey === cropKey) ?? { cropKey, cropName: crop }];
  }
  const subjects = (chosenField ? [chosenField] : fields).flatMap((field) =>
    listCrops(field).map(({ cropKey, cropName, bushelWeightLb }) => ({
      field,
      cropKey,
      cropName,
      bushelWeightLb,
    })),
  );
  const getOverrideId = ({ field, cropKey }) =>
    getPriceId({ harvestYear, fieldId: field.id, cropKey });

  function hasOverride(subject) {
    const { pricePerTonne, costPerHa } = prices.get(getOverrideId(subject)) ?? {};
    return pricePerTonne >= 0 || costPerHa >= 0;
  }

  const crops = listDistinct(subjects, ({ cropKey }) => cropKey).filter(({ cropKey }) => cropKey);
  const overrides = subjects.filter(
    (subject) => chosenField || !subject.cropKey || hasOverride(subject),
  );
  return [
    ...crops.map(({ field, ...subject }) => subject),
    ...listDistinct(overrides, getOverrideId),
  ];
}
