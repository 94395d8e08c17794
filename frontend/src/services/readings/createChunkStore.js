import { DomainError, decodeReadingChunk, getReadingChunkId } from '@barazda/core';
import { doc, getDocFromServer } from 'firebase/firestore';
import { LRUCache } from 'lru-cache';
import { getFieldDirectory } from '../cache/storageKeys';
import { convertFirestoreError } from '../firestore/convertFirestoreError';
import { isSessionActive } from '../firestore/isSessionActive';

/** A decoded reading takes 32 bytes. */
const MAX_DECODED_READING_COUNT = 1_500_000;

/** Loads reading chunks from memory, then from the device's files, then from the server. */
export function createChunkStore(session) {
  const { fileStore, firestore, network } = session.services;
  const decodedChunks = new LRUCache({ maxSize: MAX_DECODED_READING_COUNT });

  const getImportDirectory = (fieldId, importId) =>
    `${getFieldDirectory(session, fieldId)}/readings/${importId}`;

  /** Returns null for a missing or corrupt file, which is then downloaded again. */
  async function readChunkFile(path) {
    try {
      const payload = await fileStore.readText(path);
      return payload === null ? null : decodeReadingChunk(payload);
    } catch {
      return null;
    }
  }

  async function downloadChunk({ importId, chunkIndex }, path) {
    const chunkId = getReadingChunkId(importId, chunkIndex);
    if (!network.isOnline()) throw new DomainError('offline', `No stored copy of ${chunkId}`);
    const snapshot = await getDocFromServer(doc(firestore, 'readings', chunkId)).catch((error) => {
      throw convertFirestoreError(error);
    });
    const payload = snapshot.get('payload');
    // With full storage the readings are still shown; they are only unavailable offline.
    if (isSessionActive(session)) fileStore.writeText(path, payload).catch(() => {});
    return decodeReadingChunk(payload);
  }

  function loadChunk(fieldId, chunk) {
    const { importId, completedAt, chunkIndex, readingCount } = chunk;
    // A deleted file that is imported again has the same id, so `completedAt` versions the copy.
    const path = `${getImportDirectory(fieldId, importId)}/${completedAt}_${chunkIndex}.json`;
    if (!decodedChunks.has(path)) {
      const promise = readChunkFile(path).then(
        (readings) => readings ?? downloadChunk(chunk, path),
      );
      decodedChunks.set(path, promise, { size: readingCount });
      promise.catch(() => decodedChunks.delete(path));
    }
    return decodedChunks.get(path);
  }

  return {
    /** Resolves to the catalogue's `chunks`, each with its decoded `readings`. */
    loadChunks: (fieldId, chunks) =>
      Promise.all(
        chunks.map(async (chunk) => ({ ...chunk, readings: await loadChunk(fieldId, chunk) })),
      ),
    removeImportFiles: (fieldId, importId) =>
      fileStore.removeDirectory(getImportDirectory(fieldId, importId)).catch(() => {}),
    dispose: () => decodedChunks.clear(),
  };
}
