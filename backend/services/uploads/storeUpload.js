import { createHash } from 'node:crypto';
import { DOCUMENT_FORMAT, DomainError, UPLOAD_PART_BYTES } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import {
  createExpiry,
  getPartReference,
  listPartIndexes,
  queryParts,
  requireUpload,
} from './uploadDocuments.js';

function setPart(transaction, { caller, uploadId, byteCount, partIndex, content }) {
  const expectedByteCount = Math.min(UPLOAD_PART_BYTES, byteCount - partIndex * UPLOAD_PART_BYTES);
  if (content.length === 0 || content.length !== expectedByteCount) {
    throw new DomainError(
      'invalidRequest',
      `Part ${partIndex} has ${content.length} bytes; expected ${expectedByteCount}.`,
    );
  }
  const part = DOCUMENT_FORMAT.addVersion({ uploadId, partIndex, content, createdBy: caller.uid });
  transaction.set(getPartReference(uploadId, partIndex), part);
}

/**
 * Creates an upload from its first part, and returns its id and the parts that it lacks. The same
 * `fileVersion` of the same file gets the same id, so starting it again resumes it.
 */
export async function createUpload({ caller, fileName, byteCount, fileVersion, content }) {
  const hash = createHash('sha256').update(
    JSON.stringify([caller.uid, fileName, byteCount, fileVersion]),
  );
  const uploadId = `upload_${hash.update(content).digest('hex').slice(0, 32)}`;
  const reference = collections.uploads().doc(uploadId);
  const isResumed = await runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) chargeQuota({ uploads: 1, bytes: byteCount });
    const upload = {
      fileName,
      storedBytes: byteCount,
      createdBy: caller.uid,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: createExpiry(),
    };
    transaction.set(reference, DOCUMENT_FORMAT.addVersion(upload));
    setPart(transaction, { caller, uploadId, byteCount, partIndex: 0, content });
    return snapshot.exists && !snapshot.get('isRemoved');
  });
  const storedParts = isResumed ? (await queryParts(uploadId).select('partIndex').get()).docs : [];
  const storedIndexes = [0, ...storedParts.map((part) => part.get('partIndex'))];
  return {
    uploadId,
    missingPartIndexes: listPartIndexes(byteCount).filter(
      (index) => !storedIndexes.includes(index),
    ),
  };
}

export function storeUploadPart({ caller, uploadId, partIndex, content }) {
  return runAccountTransaction(caller, async (transaction) => {
    const upload = requireUpload(
      await transaction.get(collections.uploads().doc(uploadId)),
      caller.uid,
    );
    setPart(transaction, { caller, uploadId, byteCount: upload.storedBytes, partIndex, content });
  });
}

/** Stores a file that came whole in one request, and returns its `uploadId`. */
export async function storeWholeUpload({ caller, fileName, bytes, contentHash }) {
  const getPart = (index) =>
    bytes.subarray(index * UPLOAD_PART_BYTES, (index + 1) * UPLOAD_PART_BYTES);
  const { uploadId, missingPartIndexes } = await createUpload({
    caller,
    fileName,
    byteCount: bytes.length,
    fileVersion: contentHash,
    content: getPart(0),
  });
  await Promise.all(
    missingPartIndexes.map((partIndex) =>
      storeUploadPart({ caller, uploadId, partIndex, content: getPart(partIndex) }),
    ),
  );
  return uploadId;
}
