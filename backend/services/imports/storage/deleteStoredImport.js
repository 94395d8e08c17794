import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';
import { deleteMatches } from '../../account/bulkWrites.js';
import { removeUnusedUpload } from '../../uploads/index.js';
import { assertLeaseExpired, createLeaseExpiry } from './importLease.js';

const DROPPED_KEYS = [
  'manifest',
  'mapping',
  'uploaderMapping',
  'rejectedRows',
  'uploadId',
  'storedBytes',
];

/** Reads an import and its event, for `writeTombstones`. */
export function readImportDocuments(transaction, importId) {
  return transaction.getAll(
    collections.imports().doc(importId),
    collections.events().doc(importId),
  );
}

/**
 * The tombstone tells devices with a cached manifest that the import is gone. Its lease stays until
 * `removeImportData` has finished, which is how an interrupted deletion is found.
 */
export function writeTombstones(transaction, [importDocument, eventDocument]) {
  const tombstone = { deleted: true, updatedAt: FieldValue.serverTimestamp() };
  transaction.update(importDocument.ref, {
    ...tombstone,
    ...Object.fromEntries(DROPPED_KEYS.map((key) => [key, FieldValue.delete()])),
    leaseExpiresAt: createLeaseExpiry(),
  });
  if (eventDocument.exists) transaction.update(eventDocument.ref, tombstone);
}

/** Queries instead of following the manifest, which an interrupted import does not have. */
export async function removeImportData(importId, uploadId) {
  await deleteMatches(collections.readings().where('importId', '==', importId));
  if (uploadId) await removeUnusedUpload(uploadId);
  const reference = collections.imports().doc(importId);
  await getDatabase().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('deleted'))
      transaction.update(reference, { leaseExpiresAt: null });
  });
}

/**
 * Hides the import and its event in one commit if `isDeletable(record)`, then removes its chunks.
 * The chunks of an import whose field was erased meanwhile are removed too.
 */
export async function deleteImportIf(importId, isDeletable, { keepsUpload } = {}) {
  const deletion = await getDatabase().runTransaction(async (transaction) => {
    const documents = await readImportDocuments(transaction, importId);
    const record = documents[0].data();
    if (record && !isDeletable(record)) return null;
    if (record) writeTombstones(transaction, documents);
    // The upload of an unfinished import stays until it expires, for another attempt.
    return { uploadId: record?.status === 'done' && !keepsUpload ? record.uploadId : null };
  });
  if (deletion) await removeImportData(importId, deletion.uploadId);
}

/** With `options.keepsUpload`, a caller that deletes many imports removes their upload once. */
export function deleteStoredImport(importId, options) {
  const isDeletable = (record) => {
    if (record.status === 'parsing' && !record.deleted) assertLeaseExpired(importId, record);
    return true;
  };
  return deleteImportIf(importId, isDeletable, options);
}

/** Removes what failed or killed imports and deletions left behind. */
export async function finishInterruptedImports() {
  const { docs } = await collections
    .imports()
    .where('leaseExpiresAt', '<=', Timestamp.now())
    .select()
    .get();
  for (const { id } of docs) {
    await deleteImportIf(id, ({ leaseExpiresAt }) => leaseExpiresAt?.toMillis() <= Date.now());
  }
}
