import {
  DomainError,
  NO_SEASON_DETAILS,
  canEditSeason,
  computeSeasonChanges,
  findCurrentSeason,
  getCropKey,
  getDayKey,
  getHarvestYear,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  listSeasonRecords,
  replaceSeasonCrop,
} from '@barazda/core';
import { applyRecordChanges } from '../records/applyRecordChanges.js';

function hasValues(record, { updatedAt, crop = record.crop, ...values }) {
  return (
    getCropKey(String(crop)) === getCropKey(record.crop) &&
    Object.entries(values).every(([key, value]) => (record[key] ?? null) === value)
  );
}

/**
 * Merges the edit of user `uid` into a season of `field`. Returns the `record` and `supersededKeys`
 * of `applyRecordChanges`, and the `fieldChanges` to store if there are any.
 */
export function editSeason(field, uid, { recordId, changes, editId, baseValues }) {
  const stored = getSeasonRecord(field, recordId);
  if (!canEditSeason(field, stored, uid)) {
    // Two people who entered the same crop offline agree, so neither is refused.
    if (hasValues(stored, changes)) return { record: stored, supersededKeys: [] };
    throw new DomainError('seasonOfOtherUser', `Another user entered season ${recordId}.`);
  }
  const nowMs = Date.now();
  const base = isSeasonActive(stored) ? stored : { ...stored, createdBy: uid };
  // A device that never saw the deleted season cannot name the keys that it left behind.
  const isRecreation = stored.deleted && changes.deleted === false && 'crop' in changes;
  const result = applyRecordChanges('seasons', base, {
    changes: { ...(isRecreation && NO_SEASON_DETAILS), ...changes },
    editId,
    baseValues,
    nowMs,
  });
  if (result.record === base) return result;

  const { fieldId, createdByName, ...record } = result.record;
  const seasonRecords = [...listSeasonRecords(field).filter(({ id }) => id !== recordId), record];
  const crop = findCurrentSeason({ ...field, seasonRecords }, nowMs)?.crop ?? null;
  return { ...result, fieldChanges: { seasonRecords, crop } };
}

/**
 * The keys of `field` that store `crop` as its current season. An empty `crop` deletes that season,
 * and undefined changes none. A write that moves `updatedAt` must include these keys, since that
 * time dates the crop of a field without `seasonRecords`.
 */
export function buildCropChanges(field, crop) {
  const unchanged = { seasonRecords: listSeasonRecords(field) };
  if (crop === undefined) return unchanged;
  const nowMs = Date.now();
  const harvestYear = getHarvestYear({ dayKey: getDayKey(nowMs, field.timeZone), cropName: crop });
  const recordId = findCurrentSeason(field, nowMs)?.id ?? getSeasonId(field.id, harvestYear);
  const base = getSeasonRecord(field, recordId);
  if (isSeasonActive(base) && base.crop === crop) return unchanged;
  const changes = computeSeasonChanges(base, crop ? replaceSeasonCrop(base, crop) : null);
  return editSeason(field, field.ownerId, { recordId, changes }).fieldChanges ?? unchanged;
}
