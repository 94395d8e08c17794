import {
  MAX_CLOCK_SKEW_MS,
  addSeenValues,
  applyQueueItem,
  defineFormat,
  findReplacedEdit,
  getNextUpdatedAt,
  listEditableKeys,
  pickRecordValues,
} from '@barazda/core';

/*
 * A queue item is `{ id, collectionName, field: { name, timeZone }, record, edits, photoPath,
 * status, failureReason }`. `record` is a new record, or the version that the user began to edit.
 * `edits` are `{ id, editedAt, changes }`, oldest first, and no key is in two of them. The
 * optional `seenValues` are those that the edits may replace without a notice.
 *
 * A record has at most one 'pending' or 'failed' item, whose id is the record's. Changes that lost
 * to a later edit or a deletion move to a 'superseded' item of their own, as do the values that an
 * edit replaces unseen.
 */

// A key that was added after version 1 is unknown to its items, not removed by them.
const VERSION_1_KEY_PATTERN =
  /^(kind|geometry|name|note|category|occurredAt|text|cellId|position|markerId|treatment\.(product|authorisationNumber|dose|doseUnit|areaHa|crop|eppoCode|growthStage))$/;

/** Version 1 held whole records, so its edit changes every key, except that it removes no photo. */
function convertRecordToEdits({ isEdit, ...item }) {
  const { collectionName, record, photoPath } = item;
  if (!isEdit) return { ...item, id: record.id, edits: [] };
  const keys = listEditableKeys(collectionName).filter((key) =>
    key === 'photoUrl' ? photoPath : VERSION_1_KEY_PATTERN.test(key),
  );
  const changes = record.deleted ? { deleted: true } : pickRecordValues(record, keys);
  return {
    ...item,
    id: record.id,
    record: { ...record, deleted: false, updatedAt: record.updatedAt - 1 },
    edits: [{ editedAt: record.updatedAt, changes }],
  };
}

export const QUEUE_FORMAT = defineFormat('queue item', [convertRecordToEdits]);

/** The time of the item's last save. It rises with each one. */
export const getSavedAt = ({ record, edits }) =>
  Math.max(record.updatedAt, ...edits.map(({ editedAt }) => editedAt));

export const getItemChanges = ({ edits }) =>
  Object.assign({}, ...edits.map(({ changes }) => changes));

export const selectQueueItems = (items, collectionName, fieldId) =>
  items.filter((item) => item.collectionName === collectionName && item.record.fieldId === fieldId);

function filterEdits(edits, isKept) {
  return edits
    .map((edit) => {
      const entries = Object.entries(edit.changes).filter(([key]) => isKept(key, edit));
      return { ...edit, changes: Object.fromEntries(entries) };
    })
    .filter(({ changes }) => Object.keys(changes).length > 0);
}

/** `item`, pending, with `edit` in place of its earlier changes to the same keys. */
export function appendEdit({ failureReason, ...item }, edit) {
  const editedAt = getNextUpdatedAt(edit.editedAt, getSavedAt(item));
  return {
    ...item,
    edits: [...filterEdits(item.edits, (key) => !(key in edit.changes)), { ...edit, editedAt }],
    photoPath: 'photoUrl' in edit.changes ? null : item.photoPath,
    status: 'pending',
  };
}

/** The `seenValues` of `item` once the user has made `changes` to the version `base`. */
export function collectSeenValues(item, base, changes) {
  const queuedChanges = getItemChanges(item);
  const keys = changes.deleted ? listEditableKeys(item.collectionName) : Object.keys(changes);
  // The base of a migrated edit is unknown, so any stored value may have been seen.
  const isTracked = (key) =>
    key !== 'deleted' && (item.seenValues?.[key] || !(key in queuedChanges));
  return addSeenValues(item.seenValues, keys.filter(isTracked), [
    base,
    applyQueueItem(item).record,
  ]);
}

const listContentKeys = (edits) =>
  Object.keys(getItemChanges({ edits })).filter((key) => key !== 'deleted');

/** What remains of `item` once `sent`, an earlier state of it, is on the server; null if nothing. */
export function removeSentEdits(item, sent) {
  const edits = item.edits.filter(({ editedAt }) => editedAt > getSavedAt(sent));
  if (edits.length === 0) return null;
  return { ...item, edits, photoPath: item.photoPath === sent.photoPath ? null : item.photoPath };
}

/**
 * The item that keeps the superseded changes of `sent`, or null if there are none, or if the user
 * has replaced them or deleted the record since. Its `record` is the user's version.
 */
export function createSupersededItem(item, sent, { record, supersededKeys }) {
  const edits = filterEdits(
    item.edits,
    (key, { editedAt }) => supersededKeys.includes(key) && editedAt <= getSavedAt(sent),
  );
  if (edits.length === 0 || (record.deleted && getItemChanges(item).deleted)) return null;
  const photoPath = getItemChanges({ edits }).photoUrl ? sent.photoPath : null;
  const ownRecord = { ...applyQueueItem(sent).record, updatedAt: record.updatedAt };
  if (!photoPath && !record.photoUrl) delete ownRecord.photoUrl;
  return {
    ...sent,
    id: `${sent.id}_${getSavedAt(sent)}`,
    record: ownRecord,
    edits,
    seenValues: addSeenValues(
      sent.seenValues,
      [...listContentKeys(edits), ...Object.keys(sent.seenValues ?? {})],
      [record],
    ),
    photoPath,
    status: 'superseded',
    failureReason: record.deleted ? 'recordDeleted' : 'recordSuperseded',
  };
}

/**
 * The superseded `item` that keeps the values of `stored` which `sent` replaces unseen, and whether
 * they include the stored photo; null if there are none.
 */
export function createReplacedItem(sent, stored, uid) {
  const { collectionName, field, seenValues } = sent;
  const { record } = applyQueueItem(sent, stored);
  const edit = findReplacedEdit(collectionName, stored, record, seenValues);
  if (!edit) return null;
  const hasPhoto = Boolean(edit.changes.photoUrl);
  const keys = listContentKeys([edit]);
  const item = {
    id: `${sent.id}_${getSavedAt(sent)}_${stored.updatedAt}`,
    collectionName,
    field,
    record: { ...stored, updatedAt: record.updatedAt },
    edits: [edit],
    seenValues: addSeenValues({}, keys, [record]),
    photoPath: null,
    // Only a record's author stores its photo.
    isPhotoReadOnly: hasPhoto && stored.createdBy !== uid,
    status: 'superseded',
    failureReason: 'recordReplaced',
  };
  return { item, hasPhoto };
}

/** The changes that apply a superseded item again. They restore a deleted record. */
export function getReappliedChanges(item) {
  const changes = getItemChanges(item);
  if (item.isPhotoReadOnly) delete changes.photoUrl;
  return { ...(item.failureReason === 'recordDeleted' && { deleted: false }), ...changes };
}

export function resetFailure({ failureReason, record, edits, ...item }) {
  // Times from a clock that was days ahead are refused until they are moved back.
  const nowMs = Date.now();
  const correctTime = (timeMs, index) =>
    timeMs > nowMs + MAX_CLOCK_SKEW_MS ? nowMs + index : timeMs;
  return {
    ...item,
    record: { ...record, updatedAt: correctTime(record.updatedAt, 0) },
    edits: edits.map((edit, index) => ({
      ...edit,
      editedAt: correctTime(edit.editedAt, index + 1),
    })),
    status: 'pending',
  };
}
