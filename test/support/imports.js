import { UPLOAD_PART_BYTES, buildGrid } from '@barazda/core';
import { getAdminDatabase } from '../../dev/stack/adminClient.js';
import { createTestField } from './fields.js';

export async function createFieldWithGrid(owner, overrides) {
  const field = await createTestField(owner, overrides);
  return { ...field, grid: buildGrid(field.boundary, field.cellSizeM) };
}

export async function listDocuments(collectionName, value, key = 'fieldId') {
  const query = getAdminDatabase().collection(collectionName).where(key, '==', value);
  return (await query.get()).docs.map((document) => ({ ...document.data(), id: document.id }));
}

/** Sends the first part of `content`; `sendPart(partIndex)` sends another. */
export async function startTestUpload(user, content, fileName = 'logger.csv') {
  const bytes = Buffer.from(content);
  const getPart = (index) =>
    bytes.toString('base64', index * UPLOAD_PART_BYTES, (index + 1) * UPLOAD_PART_BYTES);
  const request = {
    fileName,
    byteCount: bytes.length,
    fileVersion: '1',
    contentBase64: getPart(0),
  };
  const upload = await user.call('startUpload', request);
  const sendPart = (partIndex) =>
    user.call('uploadPart', {
      uploadId: upload.uploadId,
      partIndex,
      contentBase64: getPart(partIndex),
    });
  return { ...upload, sendPart };
}

/** Uploads all of `content`, and returns its `uploadId`. */
export async function uploadTestFile(user, content, fileName) {
  const { uploadId, missingPartIndexes, sendPart } = await startTestUpload(user, content, fileName);
  for (const partIndex of missingPartIndexes) await sendPart(partIndex);
  return uploadId;
}
