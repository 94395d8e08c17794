import { compareEvents } from '@barazda/core';
import isEqual from 'react-fast-compare';
import { createStore } from '../../utils/createStore';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';

// Per field, newest first. Bounds the JSON that opening a field has to parse.
const MAX_STORED_EVENT_COUNT = 2000;

function mergeServerRecords(records, serverRecords, isCovered) {
  const previousById = new Map(records.map((record) => [record.id, record]));
  const serverIds = new Set(serverRecords.map((record) => record.id));
  const merged = records.filter((record) => !serverIds.has(record.id) && !isCovered(record));
  let hasChanged = false;
  for (const record of serverRecords) {
    const previous = previousById.get(record.id);
    const isNewVersion = !(previous?.updatedAt > record.updatedAt) && !isEqual(previous, record);
    merged.push(isNewVersion ? record : previous);
    hasChanged ||= isNewVersion;
  }
  return hasChanged || merged.length !== records.length ? merged : records;
}

function createRecordSet(cache, collectionName, fieldId) {
  const cacheKey = getFieldCacheKey(fieldId, collectionName);
  const store = createStore({ data: [], status: 'loading' });
  const isRestored = () => store.getState().status === 'ready';
  const publishRecords = (data) => store.setState({ data, status: 'ready' });

  const restoration = cache.read(cacheKey).then((records) => {
    const isValid = Array.isArray(records) && records.every((record) => record?.id);
    if (!isRestored()) publishRecords(isValid ? records : []);
  });

  async function applyRecords(serverRecords, isCovered) {
    if (!isRestored()) await restoration;
    const previous = store.getState().data;
    const records = mergeServerRecords(previous, serverRecords, isCovered);
    if (records === previous) return;
    const isEventSet = collectionName === 'events';
    publishRecords(isEventSet ? records.sort(compareEvents) : records);
    await cache.write(cacheKey, isEventSet ? records.slice(0, MAX_STORED_EVENT_COUNT) : records);
  }

  return { ...store, fieldId, applyRecords, clearRecords: () => publishRecords([]) };
}

/**
 * The device's copy of each field's markers and events. Every query result and acknowledged write
 * is merged into it and every list is a filter over it, so a record that was seen on one screen is
 * on all of them offline.
 */
export function createRecordStore(session) {
  const cache = session.getService(createCache);
  const recordSets = new Map();

  function getRecordSet(collectionName, fieldId) {
    const key = getFieldCacheKey(fieldId, collectionName);
    if (!recordSets.has(key)) recordSets.set(key, createRecordSet(cache, collectionName, fieldId));
    return recordSets.get(key);
  }

  cache.addPurgeListener((fieldId) => {
    for (const recordSet of recordSets.values()) {
      if (recordSet.fieldId === fieldId) recordSet.clearRecords();
    }
  });

  return {
    /** A live source of the known records, tombstones included. */
    getSource: getRecordSet,
    /** Merges a query result. A known record that `isCovered` by the query but absent is dropped. */
    applyQueryResult: (collectionName, fieldId, records, isCovered) =>
      getRecordSet(collectionName, fieldId).applyRecords(records, isCovered),
    applyRecord: (collectionName, record) =>
      getRecordSet(collectionName, record.fieldId).applyRecords([record], () => false),
  };
}
