import { readEditLog } from './editLog.js';
import { getKeyGroup, pickRecordValues } from './recordChanges.js';

/* `seenValues` maps keys to the identifiers of the values that an edit's author saw or wrote. */

function getKeyTime(record, key) {
  const { keyTimes, documentTime } = readEditLog(record);
  return keyTimes[key] ?? documentTime;
}

function getValueId(record, key) {
  // A form shows the cell of the position, and the position of the marker, not the stored ones.
  if (key === 'cellId' || (key === 'position' && record.markerId)) return 'null';
  // Every photo of a record has the same `photoUrl`.
  if (key === 'photoUrl' && record.photoUrl) return String(getKeyTime(record, key));
  return JSON.stringify(pickRecordValues(record, [key])[key], (name, value) =>
    // Firestore does not keep the order of a map's keys.
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value,
  );
}

/** `seenValues` with the values that `records` have for `keys`. */
export function addSeenValues(seenValues, keys, records) {
  const entries = keys.map((key) => {
    const valueIds = records.map((record) => getValueId(record, key));
    return [key, [...new Set([...(seenValues?.[key] ?? []), ...valueIds])]];
  });
  return { ...seenValues, ...Object.fromEntries(entries) };
}

/**
 * The edit that brings back the values of `stored` that writing `record` replaces and that are not
 * in `seenValues`; null if there are none. A deletion replaces every value, and the photo.
 */
export function findReplacedEdit(collectionName, stored, record, seenValues = {}) {
  const isReplaced = (key) => record.deleted || getValueId(stored, key) !== getValueId(record, key);
  const groups = Object.keys(seenValues)
    .filter((key) => isReplaced(key) && !seenValues[key].includes(getValueId(stored, key)))
    .map((key) => getKeyGroup(collectionName, key));
  if (stored.deleted || groups.length === 0) return null;

  const keys = groups.flat();
  if (record.deleted) keys.push('deleted', ...(stored.photoUrl ? ['photoUrl'] : []));
  return {
    editedAt: Math.max(...groups.map(([key]) => getKeyTime(stored, key))),
    changes: pickRecordValues(stored, keys),
  };
}
