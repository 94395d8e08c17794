import {
  NO_SEASON_DETAILS,
  computeSeasonChanges,
  findCurrentSeason,
  getDayKey,
  getHarvestYear,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  listSeasonRecords,
  matchCrop,
  replaceSeasonCrop,
} from '@barazda/core';
import { applyRecordChanges } from '../records/applyRecordChanges.js';

/**
 * Merges one edit into a season of `field`. Returns the `record` and `supersededKeys`
 * of `applyRecordChanges`, and the `fieldChanges` to store if there are any.
 */
export function editSeason(field, { recordId, changes, editId, baseValues }) {
  const stored = getSeasonRecord(field, recordId);
  const nowMs = Date.now();
  // A device that never saw the deleted season cannot name the keys that it left behind.
  const isRecreation = stored.deleted && changes.deleted === false && 'crop' in changes;
  const result = applyRecordChanges('seasons', stored, {
    changes: { ...(isRecreation && NO_SEASON_DETAILS), ...changes },
    editId,
    baseValues,
    nowMs,
  });
  if (result.record === stored) return result;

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
  // Unrecognised text may be a misspelling of `crop`, whose correction must keep the details.
  const isCorrection = isSeasonActive(base) && !matchCrop(base.crop);
  const content = isCorrection ? { ...base, crop } : replaceSeasonCrop(base, crop);
  const changes = computeSeasonChanges(base, crop ? content : null);
  return editSeason(field, { recordId, changes }).fieldChanges ?? unchanged;
}
