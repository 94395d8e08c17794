import {
  MAX_SEASON_TEXT_LENGTH,
  estimateSowingDay,
  findSeason,
  getCropKey,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  matchCrop,
  parseSeasonId,
  replaceSeasonCrop,
} from '../seasons/index.js';
import { DAY_MS, getDayKey } from '../time/index.js';
import { getJobType } from './jobTypes.js';

/** Another crop that is sown this close to a season's sowing day takes its place. */
const MAX_REPLACEMENT_OFFSET_MS = 45 * DAY_MS;

function isSowingOf(season, crop, dayKey) {
  const [sownKey, seasonKey] = [crop, season.crop].map(
    (name) => matchCrop(name) ?? getCropKey(name),
  );
  const offsetMs = Date.parse(dayKey) - Date.parse(season.sownOn ?? estimateSowingDay(season));
  return sownKey === seasonKey || Math.abs(offsetMs) <= MAX_REPLACEMENT_OFFSET_MS;
}

/** The main season if it is empty, or an empty second one for a sowing after the main crop's. */
function findEmptySeason(field, harvestYear, dayKey) {
  const [main, second] = [1, 2].map((sequence) =>
    getSeasonRecord(field, getSeasonId(field.id, harvestYear, sequence)),
  );
  if (!isSeasonActive(main)) return parseSeasonId(main.id) && main;
  const mainDayKey = main.sownOn ?? estimateSowingDay({ harvestYear, crop: main.crop });
  return dayKey > mainDayKey && !isSeasonActive(second) ? second : null;
}

/**
 * The season record `base` that a sowing entry belongs to, and its `content` with the entry's crop,
 * variety and day. Null for another entry, or for a cover crop ahead of the main crop.
 */
export function findSownSeason(field, entry) {
  const { crop, product } = entry.treatment ?? {};
  if (getJobType(entry) !== 'sowing' || !crop) return null;
  const dayKey = getDayKey(entry.occurredAt, field.timeZone);
  const { harvestYear, season } = findSeason(field, {
    dayKey,
    operationType: 'sowing',
    cropName: crop,
  });
  const base =
    season && isSowingOf(season, crop, dayKey)
      ? getSeasonRecord(field, season.id)
      : findEmptySeason(field, harvestYear, dayKey);
  const variety = product && { variety: product.slice(0, MAX_SEASON_TEXT_LENGTH) };
  return (
    base && { base, content: { ...replaceSeasonCrop(base, crop), ...variety, sownOn: dayKey } }
  );
}
