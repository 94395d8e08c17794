import { compareEvents, matchesEventFilter } from '@barazda/core';
import { getFieldCacheKey } from '../cache/storageKeys';
import { getLiveDocument, getLiveQuery } from '../firestore/liveSources';
import { loadDocuments } from '../firestore/loadFromServer';
import { createRecordStore } from './createRecordStore';
import { parseRecord } from './parseRecord';
import { createEventQuery, createMarkerQuery } from './recordQueries';

/* These sources feed the record store, which holds the stored copy for all of them. */

const createOptions = (fieldId, name) => ({
  cacheKey: getFieldCacheKey(fieldId, `listeners/${name}`),
  isPersisted: false,
  parse: parseRecord,
});

function storeEvents(session, fieldId, filter, events) {
  const pageEnd = events.length === filter.pageSize ? events[events.length - 1] : null;
  const isCovered = (event) =>
    matchesEventFilter(event, filter) && (!pageEnd || compareEvents(event, pageEnd) <= 0);
  return session
    .getService(createRecordStore)
    .applyQueryResult('events', fieldId, events, isCovered);
}

export function getMarkersSource(session, fieldId) {
  return getLiveQuery(session, {
    ...createOptions(fieldId, 'markers'),
    createQuery: (firestore) => createMarkerQuery(firestore, fieldId),
    onServerData: (markers) =>
      session
        .getService(createRecordStore)
        .applyQueryResult('markers', fieldId, markers, () => true),
  });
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
