import { compareEvents, matchesEventFilter } from '@barazda/core';
import { getLiveDocument, getLiveQuery } from '../firestore/liveSources';
import { loadDocuments } from '../firestore/loadFromServer';
import { createRecordStore, getRecordsCacheKey } from './createRecordStore';
import { startFilterAfter } from './fetchedFilters';
import { parseRecord } from './parseRecord';
import { createEventQuery, createCollectionQuery } from './recordQueries';

/* These sources feed the record store, which holds the stored copy for all of them. */

const createOptions = (fieldId, name) => ({
  cacheKey: getRecordsCacheKey(fieldId, `listeners/${name}`),
  isPersisted: false,
  parse: parseRecord,
});

function storeEvents(session, fieldId, filter, events) {
  const pageEnd = events.length === filter.pageSize ? events[events.length - 1] : null;
  const isCovered = (event) =>
    matchesEventFilter(event, filter) &&
    !(filter.isRecorded && event.source === 'weather') &&
    (!pageEnd || compareEvents(event, pageEnd) <= 0);
  const pageFilter = pageEnd ? startFilterAfter(filter, pageEnd.occurredAt) : filter;
  const fetchedFilter = filter.after ? null : pageFilter;
  return session
    .getService(createRecordStore)
    .applyQueryResult('events', fieldId, events, { isCovered, fetchedFilter });
}

function storeCollection(session, collectionName, fieldId, records) {
  const scope = { isCovered: () => true, fetchedFilter: {} };
  return session
    .getService(createRecordStore)
    .applyQueryResult(collectionName, fieldId, records, scope);
}

const createWholeQuery = ({ services, user }, collectionName, fieldId) =>
  createCollectionQuery(services.firestore, collectionName, fieldId ?? user.uid);

/** For a collection that is small enough to be held whole: a field's, or else the user's. */
export function getCollectionSource(session, collectionName, fieldId) {
  return getLiveQuery(session, {
    ...createOptions(fieldId, collectionName),
    createQuery: () => createWholeQuery(session, collectionName, fieldId),
    onServerData: (records) => storeCollection(session, collectionName, fieldId, records),
  });
}

/** Reads the records of `getCollectionSource` into the record store once, and resolves to them. */
export async function loadCollection(session, collectionName, fieldId) {
  const query = createWholeQuery(session, collectionName, fieldId);
  const records = (await loadDocuments(session, query)).map(parseRecord);
  await storeCollection(session, collectionName, fieldId, records);
  return records;
}

export function getEventsSource(session, fieldId, filter) {
  return getLiveQuery(session, {
    ...createOptions(fieldId, `events${JSON.stringify(filter)}`),
    createQuery: (firestore) => createEventQuery(firestore, fieldId, filter),
    onServerData: (events) => storeEvents(session, fieldId, filter, events),
  });
}

export function getEventSource(session, fieldId, eventId) {
  return getLiveDocument(session, {
    ...createOptions(fieldId, `events/${eventId}`),
    path: `events/${eventId}`,
    onServerData: (event) =>
      event && session.getService(createRecordStore).applyRecord('events', event),
  });
}

/** Reads one page of events into the record store and resolves to it. */
export async function loadEventPage(session, fieldId, filter) {
  const query = createEventQuery(session.services.firestore, fieldId, filter);
  const events = (await loadDocuments(session, query)).map(parseRecord);
  await storeEvents(session, fieldId, filter, events);
  return events;
}
