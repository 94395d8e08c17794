import {
  buildMetricCatalog,
  decodeChunk,
  getReadingChunkId,
  parseImportRecord,
} from '@barazda/core';
import { collections } from '../../../models/collections.js';

async function loadChunk({ importId, chunkIndex }) {
  const snapshot = await collections.readings().doc(getReadingChunkId(importId, chunkIndex)).get();
  return decodeChunk(snapshot.get('payload'));
}

/** The field's metrics as the app lists them, with the `loadChunk` argument of `loadRows`. */
export async function loadFieldCatalog(field) {
  const snapshot = await collections
    .imports()
    .where('deleted', '==', false)
    .where('fieldId', '==', field.id)
    .orderBy('completedAt', 'desc')
    .get();
  const imports = snapshot.docs.map((document) =>
    parseImportRecord({
      ...document.data(),
      id: document.id,
      completedAt: Math.floor(document.get('completedAt').toMillis()),
    }),
  );
  return { catalog: buildMetricCatalog(imports, field.timeZone), loadChunk };
}
