import {
  applySeasonBushelWeights,
  buildMetricCatalog,
  decodeChunk,
  getReadingChunkId,
  parseImportRecord,
} from '@barazda/core';
import { collections } from '../../../models/collections.js';

/** Ordering by `completedAt` leaves out unfinished imports, which lack it. */
function queryCompletedImports() {
  return collections.imports().where('deleted', '==', false).orderBy('completedAt', 'desc');
}

/** The field's finished imports as the app has them, newest first, and its devices' records. */
export async function loadFieldImports(fieldId) {
  const [imports, devices] = await Promise.all(
    [queryCompletedImports(), collections.sensorDevices()].map((query) =>
      query.where('fieldId', '==', fieldId).get(),
    ),
  );
  return {
    imports: imports.docs.map((document) => {
      const record = document.data();
      return parseImportRecord({
        ...record,
        id: document.id,
        completedAt: Math.floor(record.completedAt.toMillis()),
      });
    }),
    deviceRecords: devices.docs.map((document) => document.data()),
  };
}

export async function loadChunk({ importId, chunkIndex }) {
  const snapshot = await collections.readings().doc(getReadingChunkId(importId, chunkIndex)).get();
  return decodeChunk(snapshot.get('payload'));
}

/** The field's metrics as the app lists them, with the `loadChunk` argument of `loadRows`. */
export async function loadFieldCatalog(field) {
  const { imports, deviceRecords } = await loadFieldImports(field.id);
  return {
    catalog: buildMetricCatalog(
      applySeasonBushelWeights(imports, field),
      field.timeZone,
      deviceRecords,
    ),
    loadChunk,
  };
}

/** The JSON of the mapping that `caller` last used for this header on any field, if any. */
export async function findCallerMapping(caller, headerHash) {
  const { docs } = await queryCompletedImports()
    .where('headerHash', '==', headerHash)
    .where('createdBy', '==', caller.uid)
    .select('mapping')
    .limit(1)
    .get();
  return docs[0]?.get('mapping');
}

/** A finished import of the file with this `fileHash` on one of `fields`, if any. */
export async function findFileImport(fileHash, fields) {
  const { docs } = await collections
    .imports()
    .where('fileHash', '==', fileHash)
    .select('fieldId', 'uploadId', 'status', 'deleted')
    .get();
  return docs
    .map((document) => ({ ...document.data(), id: document.id }))
    .filter(({ status, deleted }) => status === 'done' && !deleted)
    .find(({ fieldId }) => fields.some(({ id }) => id === fieldId));
}

/** The finished import that took the place of `importId` when its settings were changed, if any. */
export async function findReplacingImport(fieldId, importId) {
  const { docs } = await collections.imports().where('editedImportId', '==', importId).get();
  return docs
    .map((document) => ({ ...document.data(), id: document.id }))
    .find((record) => record.fieldId === fieldId && record.manifest);
}
