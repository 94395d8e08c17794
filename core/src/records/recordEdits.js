import { formatEditLog, readEditLog } from './editLog.js';
import { getKeyGroup, hasRecordValue, pickRecordValues, setRecordValues } from './recordChanges.js';
import { createRecordVersion, createTombstone } from './recordVersions.js';

/**
 * Merges one edit into the stored record. Each key takes the value of its latest edit, whatever
 * the order of arrival. A deletion competes with the edits of every key, and a deleted record
 * takes only an edit that restores it. The device and `updateRecordAsFieldOwner` both call this.
 *
 * @param {{ id?: string, editedAt: number, changes: object, baseValues?: object }} edit
 *   `baseValues` are the values that the changed keys had when the user began
 * @returns {{ record: object, appliedKeys: string[], supersededKeys: string[] }}
 *   `record` is `stored` itself if there is nothing to write
 */
export function applyRecordEdit(collectionName, stored, { id, editedAt, changes, baseValues }) {
  const log = readEditLog(stored);
  if (log.editIds.includes(id)) return { record: stored, appliedKeys: [], supersededKeys: [] };
  const getGroup = (key) => getKeyGroup(collectionName, key);
  const hasValues = (key, values) =>
    getGroup(key).every(
      (other) => !(other in changes) || hasRecordValue(stored, other, values[other]),
    );

  function getStoredTime(key) {
    if (key === 'deleted') return stored.updatedAt;
    const isUnchanged = baseValues && hasValues(key, baseValues);
    return log.keyTimes[getGroup(key)[0]] ?? (isUnchanged ? -Infinity : log.documentTime);
  }

  // A replacement photo has the `photoUrl` of the one it replaces, so only its time identifies it.
  const isStored = (key) =>
    hasValues(key, changes) &&
    (key !== 'photoUrl' || changes.photoUrl === null || getStoredTime(key) === editedAt);
  const isLatest = (key) =>
    isStored(key) ? editedAt > getStoredTime(key) : editedAt >= getStoredTime(key);

  const keys = Object.keys(changes);
  const isEditable = !stored.deleted || (changes.deleted === false && isLatest('deleted'));
  const appliedKeys = isEditable ? keys.filter(isLatest) : [];
  const supersededKeys = keys.filter((key) => !appliedKeys.includes(key) && !isStored(key));
  if (appliedKeys.length === 0) return { record: stored, appliedKeys, supersededKeys };

  const appliedChanges = Object.fromEntries(appliedKeys.map((key) => [key, changes[key]]));
  const content = setRecordValues(stored, appliedChanges);
  const createVersion = content.deleted ? createTombstone : createRecordVersion;
  const record = createVersion(collectionName, stored, content, editedAt);
  for (const key of appliedKeys) log.keyTimes[getGroup(key)[0]] = editedAt;
  // The replay of a partly superseded edit must report its superseded keys again.
  if (supersededKeys.length === 0) log.editIds.push(id);
  record.editLog = formatEditLog(log, record.updatedAt);
  return { record, appliedKeys, supersededKeys };
}

/** The edits of a queue item, as `applyRecordEdit` takes them. */
export function listQueuedEdits({ record, edits }) {
  return edits.map((edit) => ({
    ...edit,
    baseValues: pickRecordValues(record, Object.keys(edit.changes)),
  }));
}

/** `applyRecordEdit` for every edit of a queue item. Without `stored`, the item creates the record. */
export function applyQueueItem(item, stored) {
  const result = { record: stored ?? item.record, appliedKeys: [], supersededKeys: [] };
  for (const edit of listQueuedEdits(item)) {
    const editResult = applyRecordEdit(item.collectionName, result.record, edit);
    result.record = editResult.record;
    result.appliedKeys.push(...editResult.appliedKeys);
    result.supersededKeys.push(...editResult.supersededKeys);
  }
  return result;
}

/**
 * What the user sees, tombstones included: `serverRecords` with the queue items of their collection
 * and field applied. A refused write stays visible, and so does the record of a refused deletion.
 */
export function mergeQueuedRecords(serverRecords, items) {
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  for (const item of items.filter(({ status }) => status !== 'superseded')) {
    const { record } = applyQueueItem(item, recordsById.get(item.record.id));
    const deleted = record.deleted && item.status !== 'failed';
    recordsById.set(record.id, { ...record, deleted, syncStatus: item.status });
  }
  return [...recordsById.values()];
}
