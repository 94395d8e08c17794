import { sort } from 'd3-array';
import { memoizeByObject } from '../memoizeByObject.js';
import { computeRecordChanges } from '../records/recordChanges.js';
import { getDayKey } from '../time/index.js';
import { findEppoCode, getCropKey, matchCrop } from './crops.js';
import { getHarvestYear } from './getHarvestYear.js';

/*
 * A field's document holds its `seasonRecords`, tombstones included. A record's id is made of its
 * field, harvest year and `sequence` (1, or 2 for a second crop), so devices that create the same
 * season without seeing each other edit one record.
 */

export const MIN_HARVEST_YEAR = 1980;
export const MAX_HARVEST_YEAR = 2100;

export const isHarvestYear = (year) =>
  Number.isInteger(year) && year >= MIN_HARVEST_YEAR && year <= MAX_HARVEST_YEAR;

export const NO_SEASON_DETAILS = {
  variety: null,
  sownOn: null,
  standardMoisturePct: null,
  bushelWeightLb: null,
};

export const getSeasonId = (fieldId, harvestYear, sequence = 1) =>
  `${fieldId}_${harvestYear}_${sequence}`;

/** Returns `{ fieldId, harvestYear, sequence }`, or null if `seasonId` is not a season's id. */
export function parseSeasonId(seasonId) {
  const [, fieldId, year, sequence] = /^([\w-]{1,128})_(\d{4})_([12])$/.exec(seasonId) ?? [];
  const harvestYear = Number(year);
  return isHarvestYear(harvestYear) ? { fieldId, harvestYear, sequence: Number(sequence) } : null;
}

export const isSeasonActive = (record) => Boolean(record?.crop) && !record.deleted;

/**
 * The records of `field`. A field stored before it had any has one for its `crop`, in the harvest
 * year in which it was last saved.
 */
export function listSeasonRecords(field) {
  if (field.seasonRecords || !field.crop) return field.seasonRecords ?? [];
  // A deleted field's `updatedAt` is the time of its deletion.
  const savedAt = field.deleted ? field.createdAt : field.updatedAt;
  const updatedAt = Math.floor(savedAt?.toMillis?.() ?? savedAt ?? Date.now());
  const dayKey = getDayKey(updatedAt, field.timeZone);
  const id = getSeasonId(field.id, getHarvestYear({ dayKey, cropName: field.crop }));
  return [{ id, crop: field.crop, updatedAt, deleted: false }];
}

/** The version that an edit of `seasonId` starts from: its record, or an empty one. */
export function getSeasonRecord(field, seasonId) {
  const record = listSeasonRecords(field).find(({ id }) => id === seasonId);
  return { id: seasonId, updatedAt: 0, deleted: false, ...record, fieldId: field.id };
}

/** The content of `record` with another `crop`. Wheat's variety and moisture do not pass to maize. */
export function replaceSeasonCrop(record, crop) {
  const [previous, next] = [record.crop, crop].map(matchCrop);
  const isRenamed = isSeasonActive(record) && previous !== null && previous === next;
  return isRenamed ? { ...record, crop } : { crop };
}

/**
 * The changes that give the record `base` this `content`; null deletes it. A new season names only
 * the keys that it has, so it removes nothing that another device entered meanwhile.
 */
export function computeSeasonChanges(base, content) {
  if (!content) return isSeasonActive(base) ? { deleted: true } : {};
  if (isSeasonActive(base)) return computeRecordChanges('seasons', base, content);
  const values = computeRecordChanges('seasons', {}, content);
  return { ...(base.deleted && NO_SEASON_DETAILS), ...values, deleted: false };
}

function createSeason({ editLog, ...record }) {
  const listedCrop = matchCrop(record.crop);
  return {
    standardMoisturePct: listedCrop?.standardMoisturePct,
    bushelWeightLb: listedCrop?.bushelWeightLb,
    eppoCode: findEppoCode(record.crop),
    cropKey: getCropKey(record.crop),
    ...record,
    ...parseSeasonId(record.id),
  };
}

// Matching crop names is most of the cost of finding a season, which farm screens do for every field.
const getSeason = memoizeByObject(createSeason);

/**
 * The seasons of a field's document (with its `id`), oldest first: `{ id, harvestYear, sequence,
 * crop, cropKey, eppoCode?, variety?, sownOn?, standardMoisturePct?, bushelWeightLb? }`. The last
 * two are the catalogue's unless the season has its own.
 */
export function listSeasons(field) {
  const records = listSeasonRecords(field).filter(isSeasonActive);
  return sort(records, ({ id }) => id).map((record) => getSeason(record));
}
