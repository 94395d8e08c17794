import { DOCUMENT_FORMAT } from '../schemas/formats.js';
import { MAX_AUTHOR_NAME_LENGTH } from './recordLimits.js';
import { RECORD_TYPES } from './recordTypes.js';

const IDENTITY_KEYS = ['id', 'fieldId', 'source', 'createdBy', 'createdByName', 'createdAt'];

function pickPresentValues(object, keys) {
  const entries = keys.map((key) => [key, object[key] ?? '']);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** An edit outranks the version it was made from, even on a device whose clock is behind. */
export function getNextUpdatedAt(nowMs, previousUpdatedAt = -Infinity) {
  return Math.max(nowMs, previousUpdatedAt + 1);
}

/** The immutable keys of a new record. */
export function createRecordIdentity(collectionName, { id, fieldId, user, nowMs }) {
  return {
    id,
    fieldId,
    createdBy: user.uid,
    createdByName: (user.displayName || user.email).slice(0, MAX_AUTHOR_NAME_LENGTH),
    ...(collectionName === 'markers' ? { createdAt: nowMs } : { source: 'user' }),
  };
}

/** The version after `previous` (a record or an identity), with all its content replaced. */
export function createRecordVersion(collectionName, previous, content, nowMs) {
  return {
    ...pickPresentValues(content, RECORD_TYPES[collectionName].contentKeys),
    createdByName: '',
    ...pickPresentValues(previous, IDENTITY_KEYS),
    schemaVersion: DOCUMENT_FORMAT.version,
    updatedAt: getNextUpdatedAt(nowMs, previous.updatedAt),
    deleted: false,
  };
}

export function createTombstone(collectionName, record, nowMs) {
  const content = { ...record, photoUrl: null };
  return { ...createRecordVersion(collectionName, record, content, nowMs), deleted: true };
}

/**
 * What the user sees: the server's records overlaid with the queued ones, which carry a
 * `syncStatus` of 'pending' or 'failed'. A refused write stays visible, a refused delete included.
 */
export function mergeQueuedRecords(serverRecords, queuedRecords) {
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  for (const queued of queuedRecords) {
    const isSuperseded = recordsById.get(queued.id)?.updatedAt > queued.updatedAt;
    if (!isSuperseded) recordsById.set(queued.id, queued);
  }
  return [...recordsById.values()].filter(
    (record) => !record.deleted || record.syncStatus === 'failed',
  );
}
