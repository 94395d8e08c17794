import { DAY_MS, DomainError, UPLOAD_PART_BYTES } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';

/** When the clean-up next checks whether an import uses the upload. */
export const createExpiry = (dayCount = 1) => Timestamp.fromMillis(Date.now() + dayCount * DAY_MS);

export const getPartReference = (uploadId, partIndex) =>
  collections.uploadParts().doc(`${uploadId}_${partIndex}`);

export const queryParts = (uploadId) => collections.uploadParts().where('uploadId', '==', uploadId);

export const listPartIndexes = (byteCount) => [
  ...Array(Math.ceil(byteCount / UPLOAD_PART_BYTES)).keys(),
];

export function createExpiredUploadError(uploadId) {
  return new DomainError('uploadExpired', `Upload ${uploadId} is unknown, expired or incomplete.`);
}

/** Someone else's upload is refused like one that does not exist. */
export function requireUpload(snapshot, uploaderId) {
  const upload = snapshot.data();
  if (upload?.createdBy !== uploaderId || upload.isRemoved)
    throw createExpiredUploadError(snapshot.id);
  return upload;
}
