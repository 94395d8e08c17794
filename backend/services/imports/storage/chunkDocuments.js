import { DOCUMENT_FORMAT, getReadingChunkId } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../../models/collections.js';
import { getDatabase } from '../../../models/database.js';

const MAX_COMMIT_PAYLOAD_BYTES = 2800000;
const CONCURRENT_COMMIT_COUNT = 3;

function groupChunksByCommit(chunks) {
  const groups = [];
  let byteCount = Infinity;
  for (const chunk of chunks) {
    byteCount += chunk.payload.length;
    if (byteCount > MAX_COMMIT_PAYLOAD_BYTES) {
      groups.push([]);
      byteCount = chunk.payload.length;
    }
    groups.at(-1).push(chunk);
  }
  return groups;
}

export async function writeChunks({ importId, fieldId, kind }, chunks) {
  const commitGroup = (group) => {
    const batch = getDatabase().batch();
    for (const { firstMs, lastMs, ...chunk } of group) {
      batch.set(collections.readings().doc(getReadingChunkId(importId, chunk.chunkIndex)), {
        ...chunk,
        schemaVersion: DOCUMENT_FORMAT.version,
        fieldId,
        importId,
        source: kind,
        at: Timestamp.fromMillis(firstMs),
        lastAt: Timestamp.fromMillis(lastMs),
      });
    }
    return batch.commit();
  };
  const groups = groupChunksByCommit(chunks);
  for (let index = 0; index < groups.length; index += CONCURRENT_COMMIT_COUNT) {
    await Promise.all(groups.slice(index, index + CONCURRENT_COMMIT_COUNT).map(commitGroup));
  }
}

/** Queries instead of following the manifest, which an interrupted import does not have. */
export async function deleteChunks(importId) {
  const snapshot = await collections.readings().where('importId', '==', importId).select().get();
  const batch = getDatabase().batch();
  for (const document of snapshot.docs) batch.delete(document.ref);
  await batch.commit();
}
