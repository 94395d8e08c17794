import { RECORD_TYPES } from './recordTypes.js';

/*
 * `changes` maps keys to their new values, with null for a removal. A key is a content key,
 * 'deleted', or a key inside a map, such as 'treatment.dose'.
 */

/** The trimmed value of `key`, or null if it is absent or empty. */
function getRecordValue(record, key) {
  const [contentKey, innerKey] = key.split('.');
  const value = innerKey ? record[contentKey]?.[innerKey] : record[contentKey];
  return typeof value === 'string' ? value.trim() || null : (value ?? null);
}

export const pickRecordValues = (record, keys) =>
  Object.fromEntries(keys.map((key) => [key, getRecordValue(record, key)]));

export const hasRecordValue = (record, key, value) =>
  JSON.stringify(getRecordValue(record, key)) === JSON.stringify(value);

/** The keys that change together with `key`, itself included. */
export const getKeyGroup = (collectionName, key) =>
  RECORD_TYPES[collectionName].keyGroups?.find((keys) => keys.includes(key)) ?? [key];

/** The changes that turn the content of `base` into `content`. */
export function computeRecordChanges(collectionName, base, content) {
  const { contentKeys, mapKeys = [] } = RECORD_TYPES[collectionName];
  const listInnerKeys = (key) =>
    Object.keys({ ...base[key], ...content[key] }).map((innerKey) => `${key}.${innerKey}`);
  const changedKeys = contentKeys
    .flatMap((key) => (mapKeys.includes(key) ? listInnerKeys(key) : key))
    .filter((key) => !hasRecordValue(base, key, getRecordValue(content, key)))
    .flatMap((key) => getKeyGroup(collectionName, key));
  return pickRecordValues(content, changedKeys);
}

/** `record` with the values of `changes`. A map that has become empty is null. */
export function setRecordValues(record, changes) {
  const changed = { ...record };
  for (const [key, value] of Object.entries(changes)) {
    const [contentKey, innerKey] = key.split('.');
    if (innerKey) {
      const entries = Object.entries({ ...changed[contentKey], [innerKey]: value });
      const presentEntries = entries.filter((entry) => entry[1] !== null);
      changed[contentKey] = presentEntries.length > 0 ? Object.fromEntries(presentEntries) : null;
    } else changed[contentKey] = value;
  }
  return changed;
}
