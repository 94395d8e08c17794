import { findSeason, getSeasonId, matchCrop } from '../seasons/index.js';
import { AMOUNTS_BY_RATE_UNIT } from './fieldTotals.js';
import { MAX_GRAIN_MOISTURE_PCT, computeFigures, findMainLabel } from './figures.js';

/** The season's crop, or else the file's. */
function findCrop({ field, localization }, { operationType, lastDayKey }, cropName) {
  const { harvestYear, season } = findSeason(field, {
    dayKey: lastDayKey,
    operationType,
    cropName,
  });
  const listedCrop = matchCrop(season?.crop ?? cropName);
  return {
    harvestYear,
    seasonId: season?.id ?? getSeasonId(field.id, harvestYear),
    cropName: season?.crop ?? listedCrop?.names[localization.language] ?? cropName,
    standardMoisturePct: (season ?? listedCrop)?.standardMoisturePct,
    bushelWeightLb: (season ?? listedCrop)?.bushelWeightLb,
    typedBushelWeightLb:
      season?.bushelWeightLb === listedCrop?.bushelWeightLb ? null : season?.bushelWeightLb,
  };
}

/**
 * What the card of the operation in `period` shows. `measured` is the `operation` of
 * `summarizeOperation`; a harvest without it has its `entries` alone, and covers the whole field.
 */
export function describeOperation(
  context,
  {
    period,
    rateUnit = 't/ha',
    entries = [],
    measured = { parts: [], coveredAreaHa: context.field.areaHa },
  },
) {
  const { id, operationType, firstDayKey, lastDayKey } = period;
  const { parts, coveredAreaHa, ...cleaning } = measured;
  const productName = findMainLabel(parts, 'product');
  // Several monitors call the harvested crop their product.
  const { typedBushelWeightLb, ...crop } = findCrop(
    context,
    period,
    findMainLabel(parts, 'crop') ?? (operationType === 'harvest' ? productName : null),
  );
  const figures = computeFigures(measured, {
    // The import has the weight that the monitor used, so the catalogue's does not replace it.
    crop: { ...crop, bushelWeightLb: typedBushelWeightLb },
    weighings: entries.map(({ harvest }) => harvest),
  });
  const isGrain = operationType === 'harvest' && figures.moisturePct < MAX_GRAIN_MOISTURE_PCT;
  return {
    id,
    operationType,
    firstDayKey,
    lastDayKey,
    productName,
    rateUnit,
    amountUnit: AMOUNTS_BY_RATE_UNIT[rateUnit].unit,
    entries,
    ...crop,
    ...cleaning,
    ...figures,
    bushelWeightLb: isGrain
      ? (typedBushelWeightLb ?? findMainLabel(parts, 'bushelWeightLb') ?? crop.bushelWeightLb)
      : null,
  };
}
