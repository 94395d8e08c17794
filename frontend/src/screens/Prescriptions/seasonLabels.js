import { getSeasonId, listSeasons, parseSeasonId } from '@barazda/core';
import { sort } from 'd3-array';

/** "Maize 2027", or the year alone for a season whose crop has not been entered. */
export function formatSeasonLabel(t, field, seasonId) {
  const season = listSeasons(field).find(({ id }) => id === seasonId);
  return season ? t('seasons.title', season) : String(parseSeasonId(seasonId).harvestYear);
}

/** Picker options for the seasons within a year of `seasonId`. */
export function listSeasonOptions(t, field, seasonId) {
  const years = [-1, 0, 1].map((offset) => parseSeasonId(seasonId).harvestYear + offset);
  const enteredIds = listSeasons(field)
    .filter(({ harvestYear }) => years.includes(harvestYear))
    .map(({ id }) => id);
  const ids = new Set([
    seasonId,
    ...enteredIds,
    ...years.map((year) => getSeasonId(field.id, year)),
  ]);
  return sort(ids).map((id) => ({ value: id, label: formatSeasonLabel(t, field, id) }));
}
