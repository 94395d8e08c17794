import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';
import { deleteChunks } from './chunkDocuments.js';
import { assertLeaseExpired, createLeaseExpiry } from './importLease.js';

/** The tombstone tells devices with a cached manifest that the import is gone. */
function writeTombstones(importId) {
  const references = [collections.imports().doc(importId), collections.events().doc(importId)];
  return getDatabase().runTransaction(async (transaction) => {
    const [importDocument, eventDocument] = await transaction.getAll(...references);
    assertLeaseExpired(importId, importDocument.data());
    const tombstone = { deleted: true, updatedAt: FieldValue.serverTimestamp() };
    transaction.update(importDocument.ref, {
      ...tombstone,
      leaseExpiresAt: createLeaseExpiry(),
      manifest: FieldValue.delete(),
      mapping: FieldValue.delete(),
      rejectedRows: FieldValue.delete(),
    });
    if (eventDocument.exists) transaction.update(eventDocument.ref, tombstone);
  });
}

/** Hides the import and its event in one commit, then removes its chunks. */
export async function deleteStoredImport(importId) {
  await writeTombstones(importId);
  try {
    await deleteChunks(importId);
  } finally {
    await collections.imports().doc(importId).update({ leaseExpiresAt: null });
  }
}
