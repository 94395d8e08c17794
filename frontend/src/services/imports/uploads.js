import { UPLOAD_PART_BYTES, assertUploadSize, getUploadLimitBytes } from '@barazda/core';
import { fromByteArray } from 'base64-js';
import { range } from 'd3-array';
import { doc, getDocFromServer } from 'firebase/firestore';
import pMap from 'p-map';
import { packFiles } from './packFiles';

/** Enough for the parts in flight over a weak mobile connection. */
const PART_TIMEOUT_MS = 180_000;
const CONCURRENT_PART_COUNT = 3;
/** The server's own limit for reading a file. */
export const FILE_CALL_OPTIONS = { timeoutMs: 300_000 };

/**
 * Uploads picked `files` as one, in parts, and resolves to `{ uploadId, fileName }`. Uploading them
 * again sends only the missing parts. Aborting `signal` discards what was sent.
 */
export async function uploadFiles(session, files, { signal, onProgress }) {
  const { readBytes } = session.services.files;
  const source =
    files.length === 1
      ? { ...files[0], readPart: (offset, count) => readBytes(files[0], offset, count) }
      : await packFiles({ readBytes }, files, {
          signal,
          onProgress: (progress) => onProgress({ fileName: null, progress }),
        });
  const { name: fileName, size: byteCount, version: fileVersion } = source;
  assertUploadSize(byteCount, getUploadLimitBytes(fileName));
  async function sendPart(functionName, request, partIndex) {
    const offset = partIndex * UPLOAD_PART_BYTES;
    const bytes = await source.readPart(offset, Math.min(UPLOAD_PART_BYTES, byteCount - offset));
    const contentBase64 = fromByteArray(bytes);
    return session.callFunction(
      functionName,
      { ...request, contentBase64 },
      { timeoutMs: PART_TIMEOUT_MS },
    );
  }

  const { uploadId, missingPartIndexes } = await sendPart(
    'startUpload',
    { fileName, byteCount, fileVersion },
    0,
  );
  let missingCount = missingPartIndexes.length;
  const reportProgress = () =>
    signal.aborted ||
    onProgress({ fileName, progress: 1 - missingCount / Math.ceil(byteCount / UPLOAD_PART_BYTES) });
  async function sendMissingPart(partIndex) {
    await sendPart('uploadPart', { uploadId, partIndex }, partIndex);
    missingCount--;
    reportProgress();
  }

  // If this request fails, the upload expires instead.
  const discardUpload = () => session.callFunction('cancelUpload', { uploadId }).catch(() => {});
  if (signal.aborted) discardUpload();
  else signal.addEventListener('abort', discardUpload);

  reportProgress();
  await pMap(missingPartIndexes, sendMissingPart, { concurrency: CONCURRENT_PART_COUNT, signal });
  return { uploadId, fileName };
}

/** Shares the file of an import as it was uploaded. The rules allow only its uploader. */
export async function shareOriginalFile(
  session,
  { uploadId, fileName, uploadName = fileName, byteCount },
) {
  const { files, firestore } = session.services;
  const content = new Uint8Array(byteCount);
  async function downloadPart(offset, partIndex) {
    const snapshot = await getDocFromServer(
      doc(firestore, 'uploadParts', `${uploadId}_${partIndex}`),
    );
    content.set(snapshot.get('content').toUint8Array(), offset);
  }
  await pMap(range(0, byteCount, UPLOAD_PART_BYTES), downloadPart, {
    concurrency: CONCURRENT_PART_COUNT,
  });
  await files.shareFile({
    name: uploadName.replace(/[/\\]/g, '_'),
    mimeType: 'application/octet-stream',
    content,
  });
}
