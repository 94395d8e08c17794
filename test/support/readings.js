import {
  buildMetricCatalog,
  decodeReadingChunk,
  findMetricChunks,
  getReadingChunkId,
  locateReadings,
  mergeReadingChunks,
  resolveReadingSelection,
  summarizeReadings,
} from '@barazda/core';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

/**
 * Reads a layer with the user's own client, in the app's steps but without its caches. Returns the
 * summary with `readCount`, the number of documents read, or null if the source has no readings.
 */
export async function loadTestLayer(user, { fieldId, boundary, grid }, selection = {}) {
  const timeZone = 'Europe/Budapest';
  const { docs } = await getDocsFromServer(
    query(collection(user.firestore, 'imports'), where('fieldId', '==', fieldId)),
  );
  const imports = docs.map((document) => {
    const { manifest, completedAt, ...record } = document.data();
    return {
      ...record,
      id: document.id,
      completedAt: completedAt?.toMillis(),
      manifest: manifest && JSON.parse(manifest),
    };
  });
  const resolved = resolveReadingSelection(
    buildMetricCatalog(imports, timeZone),
    { source: 'sensor', ...selection },
    timeZone,
  );
  if (!resolved) return null;

  const { metric, period } = resolved;
  const loadChunk = async (chunk) => {
    const snapshot = await getDocFromServer(
      doc(user.firestore, 'readings', getReadingChunkId(chunk.importId, chunk.chunkIndex)),
    );
    return { ...chunk, readings: decodeReadingChunk(snapshot.get('payload')) };
  };
  const chunks = await Promise.all(findMetricChunks(metric, period).map(loadChunk));
  const readings = locateReadings(mergeReadingChunks(chunks, period, metric.unit), boundary, grid);
  return {
    ...summarizeReadings(readings, { role: metric.role, cellCount: grid.cellCount, timeZone }),
    readCount: docs.length + chunks.length,
  };
}
