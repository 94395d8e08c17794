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
 * What the Prices screen asks about: each crop as `{ cropKey, cropName }`, then the overrides, which
 * also have a `field`. With `fieldId` that is one field's `crop`. A harvest without a crop can only
 * have a price of its own.
 */
export function listPriceSubjects(
  { fields, harvestYear, results, prices },
  { fieldId, crop } = {},
) {
  const chosenField = fields.find(({ id }) => id === fieldId);
  function listCropNames(field) {
    const cropNames = [
      ...listYearSeasons(field, harvestYear).map((season) => season.crop),
      ...results.filter((result) => result.fieldId === field.id).map(({ cropName }) => cropName),
    ];
    return chosenField && (crop || cropNames.length === 0) ? [crop] : cropNames;
  }
  const fieldCrops = (chosenField ? [chosenField] : fields).flatMap((field) =>
    listCropNames(field).map((cropName) => ({ field, cropName })),
  );
  const subjects = fieldCrops.map((item) => ({
    ...item,
    cropKey: getCropKey(item.cropName ?? ''),
  }));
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
