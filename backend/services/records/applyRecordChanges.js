import {
  DomainError,
  MAX_CLOCK_SKEW_MS,
  createRecordVersion,
  createTombstone,
  recordContentSchemas,
  getEditableRecordKeys,
} from '@barazda/core';

const TIME_KEYS = ['occurredAt', 'updatedAt'];
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

function normalizeChange(key, value) {
  if (TIME_KEYS.includes(key) && ISO_TIME_PATTERN.test(value)) return Date.parse(value);
  if (key === 'geometry' && typeof value === 'object') return JSON.stringify(value);
  return value;
}

function normalizeChanges(collectionName, changes) {
  const editableKeys = getEditableRecordKeys(collectionName);
  const entries = Object.entries(changes).map(([key, value]) => {
    if (!editableKeys.includes(key)) {
      throw new DomainError('recordInvalid', `changes may only have ${editableKeys.join(', ')}.`);
    }
    return [key, normalizeChange(key, value)];
  });
  return Object.fromEntries(entries);
}

const trimStrings = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );

/**
 * Returns `stored` with `changes` applied, after the checks of firestore.rules. A null value
 * removes its key. Times are epoch milliseconds; `changes` may also give them in ISO 8601.
 */
export function applyRecordChanges({ collectionName, stored, changes, nowMs }) {
  const { updatedAt, ...contentChanges } = normalizeChanges(collectionName, changes);
  const content = trimStrings({ ...stored, ...contentChanges });
  const version = createRecordVersion(collectionName, stored, content, nowMs);
  recordContentSchemas[collectionName].validateSync(version, { strict: true });
  if (typeof content.deleted !== 'boolean') {
    throw new DomainError('recordInvalid', 'changes.deleted must be a boolean.');
  }

  const record = {
    ...(content.deleted ? createTombstone(collectionName, version, nowMs) : version),
    updatedAt: updatedAt === undefined ? version.updatedAt : updatedAt,
  };
  if (!Number.isInteger(record.updatedAt) || record.updatedAt > nowMs + MAX_CLOCK_SKEW_MS) {
    throw new DomainError('recordInvalid', 'changes.updatedAt must be at most one day ahead.');
  }
  if (record.updatedAt < stored.updatedAt) {
    throw new DomainError(
      'recordSuperseded',
      `changes.updatedAt ${record.updatedAt} is older than the stored ${stored.updatedAt}.`,
    );
  }
  return record;
}
