import { groups, mode, sort, sum } from 'd3-array';
import { getDayKey } from '../time/index.js';
import { findCurrentSeason } from './findSeason.js';
import { getHarvestYear } from './getHarvestYear.js';
import { listSeasons } from './seasonRecords.js';

/** `field` with its `seasons`, and the `currentSeason` and `crop` that it has at `timeMs`. */
export function attachSeasons(field, timeMs) {
  const currentSeason = findCurrentSeason(field, timeMs);
  return {
    ...field,
    seasons: listSeasons(field),
    currentSeason,
    crop: currentSeason?.crop ?? null,
  };
}

/* The functions below take results of `attachSeasons`. */

/** The main crop comes first. */
export const listYearSeasons = (field, harvestYear) =>
  field.seasons.filter((season) => season.harvestYear === harvestYear);

/** The harvest year that most of `fields` are in at `timeMs`. */
export function findFarmYear(fields, timeMs) {
  const year = mode(fields, ({ currentSeason }) => currentSeason?.harvestYear);
  return year ?? getHarvestYear({ dayKey: getDayKey(timeMs, fields[0]?.timeZone ?? 'UTC') });
}

/**
 * `{ cropKey, crop, fields, areaHa }` for each main crop of `harvestYear`, largest first, and last
 * without a `cropKey` for the fields that have none. Every field is in exactly one group.
 */
export function groupFieldsByCrop(fields, harvestYear) {
  const getMainSeason = (field) => listYearSeasons(field, harvestYear)[0];
  const cropGroups = groups(fields, (field) => getMainSeason(field)?.cropKey).map(
    ([cropKey, cropFields]) => ({
      cropKey,
      crop: mode(cropFields, (field) => getMainSeason(field)?.crop),
      fields: cropFields,
      areaHa: sum(cropFields, ({ areaHa }) => areaHa),
    }),
  );
  return sort(cropGroups, ({ crop, areaHa }) => (crop ? -areaHa : Infinity));
}
