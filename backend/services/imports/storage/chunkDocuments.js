import { CHUNK_FORMAT, encodeChunk, getReadingChunkId } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';

/** A commit closes once it has this much, so it stays under 3 MiB. */
const FULL_COMMIT_BYTES = 2_000_000;
const CONCURRENT_COMMIT_COUNT = 3;

/**
 * Encodes and writes the chunks of `packDatasets` a few at a time, and returns their size in bytes.
 * No commit is in flight once it settles, so a clean-up that follows misses nothing.
 */
export async function writeChunks({ importId, fieldId, kind }, chunks) {
  const pendingChunks = [...chunks];
  let totalBytes = 0;

  async function commitPendingChunks() {
    while (pendingChunks.length > 0) {
      const batch = getDatabase().batch();
      const startBytes = totalBytes;
      while (pendingChunks.length > 0 && totalBytes - startBytes < FULL_COMMIT_BYTES) {
        const { chunkIndex, rowCount, firstMs, lastMs, readParts, bytes } = pendingChunks.shift();
        const payload = bytes ?? encodeChunk(readParts());
        totalBytes += payload.length;
        const [at, lastAt] = [firstMs, lastMs].map((timeMs) => Timestamp.fromMillis(timeMs));
        batch.set(
          collections.readings().doc(getReadingChunkId(importId, chunkIndex)),
          CHUNK_FORMAT.addVersion({
            fieldId,
            importId,
            source: kind,
            chunkIndex,
            rowCount,
            at,
            lastAt,
            payload,
          }),
        );
      }
      await batch.commit().catch((error) => {
        pendingChunks.length = 0;
        throw error;
      });
    }
  }

  const writers = Array.from({ length: CONCURRENT_COMMIT_COUNT }, commitPendingChunks);
  await Promise.allSettled(writers);
  await Promise.all(writers);
  return totalBytes;
}
