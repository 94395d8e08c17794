import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { deleteMatches } from '../account/bulkWrites.js';
import { createExpiry, queryParts } from './uploadDocuments.js';

/** An import also disappears when its field is erased, which tells its upload nothing. */
const USED_UPLOAD_CHECK_DAYS = 30;

/**
 * Deletes the upload unless an import uses it. With `uploaderId`, only that user's upload is
 * touched. The upload is marked first, so that the clean-up finishes an interrupted removal.
 */
export async function removeUnusedUpload(uploadId, uploaderId) {
  const reference = collections.uploads().doc(uploadId);
  const usingImports = collections.imports().where('uploadId', '==', uploadId).select().limit(1);
  const isUnused = await getDatabase().runTransaction(async (transaction) => {
    const upload = (await transaction.get(reference)).data();
    if (!upload || (uploaderId && upload.createdBy !== uploaderId)) return false;
    const { empty } = await transaction.get(usingImports);
    transaction.update(reference, {
      isRemoved: empty,
      expiresAt: createExpiry(empty ? 0 : USED_UPLOAD_CHECK_DAYS),
    });
    return empty;
  });
  if (!isUnused) return;
  await deleteMatches(queryParts(uploadId));
  await collections.importBatches().doc(uploadId).delete();
  await reference.delete();
}

export async function removeExpiredUploads() {
  const { docs } = await collections
    .uploads()
    .where('expiresAt', '<=', Timestamp.now())
    .select()
    .get();
  for (const { id } of docs) await removeUnusedUpload(id);
}
