import { parseImportRecord } from '@barazda/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { getFieldCacheKey } from '../cache/storageKeys';
import { getLiveQuery } from '../firestore/liveSources';
import { createChunkStore } from '../readings/createChunkStore';

const MAX_LISTED_BATCH_COUNT = 20;

function getFieldQueryOptions(fieldId, collectionName) {
  return {
    cacheKey: getFieldCacheKey(fieldId, collectionName),
    createQuery: (firestore) =>
      query(collection(firestore, collectionName), where('fieldId', '==', fieldId)),
  };
}

/** The live source of a field's imports, newest first. */
export function getLiveImports(session, fieldId) {
  return getLiveQuery(session, {
    ...getFieldQueryOptions(fieldId, 'imports'),
    isIncremental: true,
    parse: parseImportRecord,
    onServerData(imports, previousImports = []) {
      const importIds = new Set(imports.map(({ id }) => id));
      for (const { id } of previousImports) {
        if (!importIds.has(id)) session.getService(createChunkStore).removeImportFiles(fieldId, id);
      }
    },
  });
}

export function getLiveDeviceRecords(session, fieldId) {
  return getLiveQuery(session, getFieldQueryOptions(fieldId, 'sensorDevices'));
}

export function getLiveBatches(session) {
  return getLiveQuery(session, {
    cacheKey: 'importBatches',
    createQuery: (firestore) =>
      query(
        collection(firestore, 'importBatches'),
        where('createdBy', '==', session.user.uid),
        orderBy('updatedAt', 'desc'),
        limit(MAX_LISTED_BATCH_COUNT),
      ),
    parse: (document) => ({ ...document, request: JSON.parse(document.request) }),
  });
}
