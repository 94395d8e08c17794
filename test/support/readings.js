import {
  buildMetricCatalog,
  createLayerContext,
  decodeChunk,
  getReadingChunkId,
  loadLayer,
  parseImportRecord,
} from '@barazda/core';
import * as firestoreLite from 'firebase/firestore/lite';

/**
 * A layer context that reads as `user`. `readCounter.count` counts its documents. The default `sdk`
 * opens no stream: the emulator's sometimes fails, and the full SDK then backs off for a minute.
 */
export async function createTestLayerContext(user, { fieldId, grid }, sdk = firestoreLite) {
  const { collection, doc, getDoc, getDocs, query, where } = sdk;
  const firestore = sdk.getFirestore(user.firestore.app);
  const timeZone = 'Europe/Budapest';
  const [{ docs }, devices] = await Promise.all(
    ['imports', 'sensorDevices'].map((name) =>
      getDocs(query(collection(firestore, name), where('fieldId', '==', fieldId))),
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
    return decodeChunk((await getDoc(doc(firestore, 'readings', chunkId))).get('payload'));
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
export async function loadTestLayer(user, field, selection = {}, sdk) {
  const context = await createTestLayerContext(user, field, sdk);
  const layer = await loadLayer(context, { source: 'sensor', ...selection });
  return layer && { ...layer.summary, readCount: context.readCounter.count };
}
