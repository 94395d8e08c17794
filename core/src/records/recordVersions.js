import { greatest, groups } from 'd3-array';
import { DOCUMENT_FORMAT } from '../schemas/formats.js';
import { MAX_AUTHOR_NAME_LENGTH } from './recordLimits.js';
import { RECORD_TYPES } from './recordTypes.js';

const IDENTITY_KEYS = [
  'id',
  'fieldId',
  'jobId',
  'source',
  'createdBy',
  'createdByName',
  'createdAt',
];

function pickPresentValues(object, keys) {
  const entries = keys.map((key) => [key, object[key] ?? '']);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** An edit outranks the version it was made from, even on a device whose clock is behind. */
export function getNextUpdatedAt(nowMs, previousUpdatedAt = -Infinity) {
  return Math.max(nowMs, previousUpdatedAt + 1);
}

/** The latest version of each of `records`. Of versions with one `updatedAt`, the first is kept. */
export const selectLatestVersions = (records) =>
  groups(records, ({ id }) => id).map(([, versions]) =>
    greatest(versions, ({ updatedAt }) => updatedAt),
  );

/** The immutable keys of a new record. */
export function createRecordIdentity(collectionName, { id, fieldId, user, nowMs }) {
  return {
    id,
    fieldId,
    createdBy: user.uid,
    createdByName: (user.displayName || user.email).slice(0, MAX_AUTHOR_NAME_LENGTH),
    ...(RECORD_TYPES[collectionName].identity ?? { createdAt: nowMs }),
  };
}

/** False for a document that the server wrote into the collection, such as an import's event. */
export function isUserRecord(collectionName, record) {
  const identity = Object.entries(RECORD_TYPES[collectionName].identity ?? {});
  return identity.every(([key, value]) => record[key] === value);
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

/** Like `createRecordVersion`, for a deletion. The content stays, except for the photo. */
export function createTombstone(collectionName, previous, content, nowMs) {
  const version = createRecordVersion(
    collectionName,
    previous,
    { ...content, photoUrl: null },
    nowMs,
  );
  return { ...version, deleted: true };
}
