import { createHash } from 'node:crypto';
import { MAX_UPLOAD_BYTES, UPLOAD_PART_BYTES, assertUploadSize } from '@barazda/core';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import {
  createExpiredUploadError,
  getPartReference,
  listPartIndexes,
  requireUpload,
} from './uploadDocuments.js';

const PARTS_PER_READ = 12;

/** Each answer in a preview reads the same file again, mostly on the same instance. */
let lastLoad = null;

const describeContent = (bytes) => ({
  bytes,
  contentHash: createHash('sha256').update(bytes).digest('hex'),
});

async function loadContent(uploadId, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  const references = listPartIndexes(byteCount).map((index) => getPartReference(uploadId, index));
  while (references.length > 0) {
    for (const part of await getDatabase().getAll(...references.splice(0, PARTS_PER_READ))) {
      if (!part.exists) throw createExpiredUploadError(uploadId);
      bytes.set(part.get('content'), part.get('partIndex') * UPLOAD_PART_BYTES);
    }
  }
  return describeContent(bytes);
}

/**
 * The `{ fileName, bytes, contentHash }` of a request that has either the `uploadId` of an upload
 * by `uploaderId`, or a whole file as `fileName` and `contentBase64`.
 */
export async function loadRequestFile(uploaderId, { uploadId, fileName, contentBase64 }) {
  if (!uploadId) {
    lastLoad = null;
    const bytes = Buffer.from(contentBase64, 'base64');
    assertUploadSize(bytes.length, MAX_UPLOAD_BYTES);
    return { fileName, ...describeContent(bytes) };
  }
  const upload = requireUpload(await collections.uploads().doc(uploadId).get(), uploaderId);
  if (lastLoad?.uploadId !== uploadId) lastLoad = null;
  const file = lastLoad ?? {
    uploadId,
    fileName: upload.fileName,
    ...(await loadContent(uploadId, upload.storedBytes)),
  };
  lastLoad = file;
  return file;
}
