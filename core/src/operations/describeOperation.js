import { findSeason, getSeasonId, matchCrop } from '../seasons/index.js';
import { createUnitConverter } from '../units/index.js';
import { AMOUNTS_BY_RATE_UNIT } from './fieldTotals.js';
import { computeFigures, findMainLabel } from './figures.js';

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
    hasTypedBushelWeight: Boolean(season) && season.bushelWeightLb !== listedCrop?.bushelWeightLb,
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
  const crop = findCrop(
    context,
    period,
    findMainLabel(parts, 'crop') ?? (operationType === 'harvest' ? productName : null),
  );
  const figures = computeFigures(measured, {
    // The import has the weight that the monitor used, so the catalogue's does not replace it.
    crop: crop.hasTypedBushelWeight ? crop : { ...crop, bushelWeightLb: undefined },
    weighings: entries.map(({ harvest }) => harvest),
  });
  const poundsPerAcre =
    operationType === 'harvest' && createUnitConverter(rateUnit, 'lb/ac')(figures.rate);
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
    bushelsPerAcre: poundsPerAcre / crop.bushelWeightLb || null,
  };
}
