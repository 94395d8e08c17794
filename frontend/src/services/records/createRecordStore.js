import { compareEvents } from '@barazda/core';
import isEqual from 'react-fast-compare';
import { createStore } from '../../utils/createStore';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { addFetchedFilter, startFilterAfter } from './fetchedFilters';

// Per field, newest first. Bounds the JSON that opening a field has to parse.
const MAX_STORED_EVENT_COUNT = 2000;
// A snapshot from before a write can arrive after the write's acknowledgement.
const MAX_SNAPSHOT_LAG_MS = 10_000;
// A digest follows a write by one trigger, which may have to start an instance.
const MAX_DIGEST_LAG_MS = 30_000;

export const isRecentWrite = ({ timeMs }) => Date.now() - timeMs < MAX_DIGEST_LAG_MS;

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

/** Without `fieldId`, the records are the user's own, such as saved mixes. */
export const getRecordsCacheKey = (fieldId, name) =>
  fieldId ? getFieldCacheKey(fieldId, name) : `records/${name}`;

const EMPTY_COPY = { records: [], fetchedFilters: [] };

function parseStoredCopy(stored) {
  // An array is a copy without `fetchedFilters`.
  const copy = { ...EMPTY_COPY, ...(Array.isArray(stored) ? { records: stored } : stored) };
  const isValid = Array.isArray(copy.records) && copy.records.every((record) => record?.id);
  return isValid ? copy : EMPTY_COPY;
}

function truncateEvents({ records, fetchedFilters }) {
  const firstDropped = records[MAX_STORED_EVENT_COUNT];
  return {
    records: records.slice(0, MAX_STORED_EVENT_COUNT),
    fetchedFilters: fetchedFilters.map((filter) =>
      firstDropped ? startFilterAfter(filter, firstDropped.occurredAt) : filter,
    ),
  };
}

function createRecordSet(cache, collectionName, fieldId) {
  const cacheKey = getRecordsCacheKey(fieldId, collectionName);
  const store = createStore({ data: [], fetchedFilters: [], status: 'loading' });
  const isRestored = () => store.getState().status === 'ready';
  const publishCopy = ({ records, fetchedFilters }) =>
    store.setState({ data: records, fetchedFilters, status: 'ready' });

  // False while the file lacks what is in memory, so that an unchanged result is written again.
  let isStored = true;
  const restoration = cache.read(cacheKey).then((stored) => {
    if (!isRestored()) publishCopy(parseStoredCopy(stored));
  });

  // By id, when a record that no query has listed yet was acknowledged.
  const acknowledgementTimes = new Map();
  const isAheadOfQueries = ({ id }) =>
    Date.now() - acknowledgementTimes.get(id) < MAX_SNAPSHOT_LAG_MS;

  /** Without `isCovered`, `serverRecords` are acknowledged writes rather than a query result. */
  async function applyRecords(serverRecords, { isCovered, fetchedFilter } = {}) {
    if (!isRestored()) await restoration;
    const { data, fetchedFilters } = store.getState();
    for (const { id } of serverRecords) {
      if (isCovered) acknowledgementTimes.delete(id);
      else if (!data.some((record) => record.id === id)) acknowledgementTimes.set(id, Date.now());
    }
    const isExpected = (record) => isCovered?.(record) && !isAheadOfQueries(record);
    const copy = {
      records: mergeServerRecords(data, serverRecords, isExpected),
      fetchedFilters: fetchedFilter
        ? addFetchedFilter(fetchedFilters, fetchedFilter)
        : fetchedFilters,
    };
    if (isStored && copy.records === data && copy.fetchedFilters === fetchedFilters) return;
    const isEventSet = collectionName === 'events';
    if (isEventSet) copy.records.sort(compareEvents);
    publishCopy(copy);
    isStored = await cache.write(cacheKey, isEventSet ? truncateEvents(copy) : copy);
  }

  cache.addPurgeListener((purgedId) => purgedId === fieldId && publishCopy(EMPTY_COPY));
  cache.addRemovalListener((removedId) => (isStored &&= removedId !== fieldId));

  return { ...store, applyRecords };
}

/**
 * The device's copy of each field's records. Every query result and acknowledged write
 * is merged into it and every list is a filter over it, so a record that was seen on one screen is
 * on all of them offline.
 */
export function createRecordStore(session) {
  const cache = session.getService(createCache);
  const recordSets = new Map();
  const recentWrites = createStore([]);

  function getRecordSet(collectionName, fieldId) {
    const key = getRecordsCacheKey(fieldId, collectionName);
    if (!recordSets.has(key)) recordSets.set(key, createRecordSet(cache, collectionName, fieldId));
    return recordSets.get(key);
  }

  return {
    /** A live source of the known records, tombstones included. */
    getSource: getRecordSet,
    /**
     * Merges a query result. A known record that `scope.isCovered` by the query but absent is
     * dropped. `scope.fetchedFilter` describes the records that the result holds in full.
     */
    applyQueryResult: (collectionName, fieldId, records, scope) =>
      getRecordSet(collectionName, fieldId).applyRecords(records, scope),
    applyRecord(collectionName, record) {
      const write = { collectionName, record, timeMs: Date.now() };
      recentWrites.setState([...recentWrites.getState().filter(isRecentWrite), write]);
      return getRecordSet(collectionName, record.fieldId).applyRecords([record]);
    },
    /** A store of the latest `applyRecord` calls in all fields, oldest first. */
    recentWrites,
  };
}
