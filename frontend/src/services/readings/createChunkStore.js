import { decodeChunk, getReadingChunkId } from '@barazda/core';
import { sum } from 'd3-array';
import { doc, getDocFromServer } from 'firebase/firestore';
import { LRUCache } from 'lru-cache';
import { createCache } from '../cache/createCache';
import { getFieldDirectory } from '../cache/storageKeys';
import { convertFirestoreError } from '../firestore/convertFirestoreError';

const MAX_DECODED_BYTES = 48_000_000;

/** Loads reading chunks from memory, then from the device's files, then from the server. */
export function createChunkStore(session) {
  const { fileStore, firestore } = session.services;
  const decodedChunks = new LRUCache({ maxSize: MAX_DECODED_BYTES });
  const cache = session.getService(createCache);
  // A chunk in memory would not be stored again.
  cache.addRemovalListener(() => decodedChunks.clear());

  const getImportDirectory = (fieldId, importId) =>
    `${getFieldDirectory(session, fieldId)}/readings/${importId}`;

  // A deleted file that is imported again has the same id, so `completedAt` versions the copy.
  const getChunkPath = (fieldId, { importId, completedAt, chunkIndex }, extension) =>
    `${getImportDirectory(fieldId, importId)}/${completedAt}_${chunkIndex}.${extension}`;

  /** Returns null for a missing or corrupt file, which is then downloaded again. */
  async function readChunkFile(path) {
    try {
      const payload = await fileStore.readText(path);
      return payload === null ? null : decodeChunk(payload);
    } catch {
      return null;
    }
  }

  async function fetchPayload({ importId, chunkIndex }) {
    const chunkId = getReadingChunkId(importId, chunkIndex);
    const snapshot = await getDocFromServer(doc(firestore, 'readings', chunkId)).catch((error) => {
      throw convertFirestoreError(error);
    });
    return snapshot.get('payload');
  }

  async function downloadChunk(chunk, path) {
    const payload = await fetchPayload(chunk);
    // With full storage the readings are still shown; they are only unavailable offline.
    cache.writeFile(path, payload);
    return decodeChunk(payload);
  }

  function loadChunk(fieldId, chunk) {
    const path = getChunkPath(fieldId, chunk, 'json');
    if (!decodedChunks.has(path)) {
      const promise = readChunkFile(path).then((parts) => parts ?? downloadChunk(chunk, path));
      decodedChunks.set(path, promise, { size: 1 });
      promise.then(
        (parts) => {
          const size = sum(Object.values(parts), (values) => values.byteLength);
          decodedChunks.set(path, Promise.resolve(parts), { size });
        },
        () => decodedChunks.delete(path),
      );
    }
    return decodedChunks.get(path);
  }

  /** The URI of a chunk that is a tile of an orthophoto. */
  async function loadImageUri(fieldId, chunk) {
    const path = getChunkPath(fieldId, chunk, 'webp');
    const findSavedUri = () => fileStore.getUri(path).catch(() => null);
    const savedUri = await findSavedUri();
    if (savedUri) return savedUri;
    const payload = await fetchPayload(chunk);
    await cache.writeFile(path, payload.toUint8Array());
    // eslint-disable-next-line es-x/no-uint8array-prototype-tobase64 -- a method of Firestore's Bytes
    return (await findSavedUri()) ?? `data:image/webp;base64,${payload.toBase64()}`;
  }

  return {
    loadChunk,
    loadImageUri,
    removeImportFiles: (fieldId, importId) =>
      fileStore.removeDirectory(getImportDirectory(fieldId, importId)).catch(() => {}),
    dispose: () => decodedChunks.clear(),
  };
}

/** The `loadChunk` argument of core's `loadRows` for one field. */
export function createChunkLoader(session, fieldId) {
  return (chunk) => session.getService(createChunkStore).loadChunk(fieldId, chunk);
}
