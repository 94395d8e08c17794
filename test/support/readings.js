import {
  buildMetricCatalog,
  createLayerContext,
  decodeChunk,
  getReadingChunkId,
  loadLayer,
  parseImportRecord,
} from '@barazda/core';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

/** A layer context that reads with the user's own client. `readCounter.count` counts its documents. */
export async function createTestLayerContext(user, { fieldId, grid }) {
  const timeZone = 'Europe/Budapest';
  const [{ docs }, devices] = await Promise.all(
    ['imports', 'sensorDevices'].map((name) =>
      getDocsFromServer(query(collection(user.firestore, name), where('fieldId', '==', fieldId))),
    ),
  );
  const imports = docs.map((document) => {
    const { completedAt, ...record } = document.data();
    return parseImportRecord({
      ...record,
      id: document.id,
      completedAt: completedAt?.toMillis(),
    });
  });
  const readCounter = { count: docs.length + devices.size };
  const downloadChunk = async (chunkId) => {
    readCounter.count++;
    return decodeChunk(
      (await getDocFromServer(doc(user.firestore, 'readings', chunkId))).get('payload'),
    );
  };
  const chunks = {};
  const loadChunk = ({ importId, chunkIndex }) => {
    const chunkId = getReadingChunkId(importId, chunkIndex);
    return (chunks[chunkId] ??= downloadChunk(chunkId));
  };
  const catalog = buildMetricCatalog(
    imports,
    timeZone,
    devices.docs.map((device) => device.data()),
  );
  return createLayerContext({
    field: { id: fieldId, timeZone },
    grid,
    catalog,
    loadChunk,
    readCounter,
  });
}

/** A layer's summary, computed from its rows, with `readCount`; null if the source has no data. */
export async function loadTestLayer(user, field, selection = {}) {
  const context = await createTestLayerContext(user, field);
  const layer = await loadLayer(context, { source: 'sensor', ...selection });
  return layer && { ...layer.summary, readCount: context.readCounter.count };
}
