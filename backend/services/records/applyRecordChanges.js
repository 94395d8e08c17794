import {
  DomainError,
  MAX_CLOCK_SKEW_MS,
  applyRecordEdit,
  getNextUpdatedAt,
  listEditableKeys,
  recordContentSchemas,
} from '@barazda/core';

const TIME_KEYS = ['occurredAt', 'updatedAt'];
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

function normalizeValue(key, value) {
  if (TIME_KEYS.includes(key) && ISO_TIME_PATTERN.test(value)) return Date.parse(value);
  if (key === 'geometry' && typeof value === 'object') return JSON.stringify(value);
  return typeof value === 'string' ? value.trim() || null : value;
}

/** Replaces a whole map, such as `treatment`, with a value for each of its keys. */
function normalizeValues(collectionName, values) {
  const allowedKeys = [...listEditableKeys(collectionName), 'deleted', 'updatedAt'];
  const entries = Object.entries(values).flatMap(([key, value]) => {
    const innerKeys = allowedKeys.filter((allowedKey) => allowedKey.startsWith(`${key}.`));
    if (innerKeys.length === 0 || typeof value !== 'object') return [[key, value]];
    return [
      ...innerKeys.map((innerKey) => [innerKey, null]),
      ...Object.entries(value ?? {}).map(([name, innerValue]) => [`${key}.${name}`, innerValue]),
    ];
  });
  if (!entries.every(([key]) => allowedKeys.includes(key))) {
    throw new DomainError('recordInvalid', `changes may only have ${allowedKeys.join(', ')}.`);
  }
  return Object.fromEntries(entries.map(([key, value]) => [key, normalizeValue(key, value)]));
}

/**
 * `applyRecordEdit` for a request, with the checks of firestore.rules. `changes.updatedAt` is the
 * time of the edit. Times are epoch milliseconds or ISO 8601. Throws `recordSuperseded`, with the
 * result as its details, if later edits leave nothing to apply, and with `{ record, isStale }` if
 * the edit would change a version other than `baseValues.updatedAt`.
 */
export function applyRecordChanges(collectionName, stored, request) {
  const { updatedAt: editedAt = getNextUpdatedAt(request.nowMs, stored.updatedAt), ...changes } =
    normalizeValues(collectionName, request.changes);
  if ('deleted' in changes && typeof changes.deleted !== 'boolean') {
    throw new DomainError('recordInvalid', 'changes.deleted must be a boolean.');
  }
  if (!Number.isInteger(editedAt) || editedAt > request.nowMs + MAX_CLOCK_SKEW_MS) {
    throw new DomainError('recordInvalid', 'changes.updatedAt must be at most one day ahead.');
  }

  const baseValues = request.baseValues && normalizeValues(collectionName, request.baseValues);
  const { record, supersededKeys } = applyRecordEdit(collectionName, stored, {
    id: request.editId,
    editedAt,
    changes,
    baseValues,
  });
  if (record === stored && supersededKeys.length > 0) {
    const message = `A deletion or a later edit supersedes ${supersededKeys.join(', ')}.`;
    throw new DomainError('recordSuperseded', message, { record, supersededKeys });
  }
  if (record !== stored) {
    recordContentSchemas[collectionName].validateSync(record, { strict: true });
    if (baseValues?.updatedAt !== undefined && baseValues.updatedAt !== stored.updatedAt) {
      const message = `baseValues.updatedAt is not the stored updatedAt, ${stored.updatedAt}.`;
      throw new DomainError('recordSuperseded', message, { record: stored, isStale: true });
    }
    // Only a record's author stores its photo.
    if (!stored.photoUrl) delete record.photoUrl;
  }
  return { record, supersededKeys };
}
