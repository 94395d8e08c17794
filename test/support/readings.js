import {
  buildMetricCatalog,
  decodeChunk,
  getReadingChunkId,
  locateReadings,
  loadMetricReadings,
  parseImportRecord,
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
    const { completedAt, ...record } = document.data();
    return parseImportRecord({
      ...record,
      id: document.id,
      completedAt: completedAt?.toMillis(),
    });
  });
  const resolved = resolveReadingSelection(
    buildMetricCatalog(imports, timeZone),
    { source: 'sensor', ...selection },
    timeZone,
  );
  if (!resolved) return null;

  const { metric, period } = resolved;
  let chunkCount = 0;
  const loadChunk = async (chunk) => {
    chunkCount++;
    const snapshot = await getDocFromServer(
      doc(user.firestore, 'readings', getReadingChunkId(chunk.importId, chunk.chunkIndex)),
    );
    return decodeChunk(snapshot.get('payload'));
  };
  const readings = locateReadings(
    await loadMetricReadings({ metric, period, loadChunk }),
    boundary,
    grid,
  );
  return {
    ...summarizeReadings(readings, { role: metric.role, cellCount: grid.cellCount, timeZone }),
    readCount: docs.length + chunkCount,
  };
}
