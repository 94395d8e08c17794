import {
  compareEvents,
  locateEntries,
  matchesEventFilter,
  mergeQueuedRecords,
} from '@barazda/core';
import { loadDocuments } from '../firestore/loadFromServer';
import { createRecordQueue } from '../sync/createRecordQueue';
import { selectQueueItems } from '../sync/queueItems';
import { parseRecord } from './parseRecord';
import { createCollectionQuery, createEventQuery } from './recordQueries';

async function loadRecords(session, collectionName, fieldId, query) {
  // The queue is read first, so a record that syncs during the query is in at least one of them.
  const queue = session.getService(createRecordQueue);
  if (queue.getState().status !== 'ready') await queue.reloadItems();
  const items = selectQueueItems(queue.getState().data, collectionName, fieldId);
  return mergeQueuedRecords((await loadDocuments(session, query)).map(parseRecord), items);
}

function loadCollection(session, collectionName, fieldId) {
  const query = createCollectionQuery(session.services.firestore, collectionName, fieldId);
  return loadRecords(session, collectionName, fieldId, query);
}

/**
 * All events that match `{ startMs?, endMs?, category? }`, queued ones included, newest first, each
 * with the name and current position of its marker.
 */
export async function loadEvents(session, fieldId, filter = {}) {
  const query = createEventQuery(session.services.firestore, fieldId, filter);
  const events = (await loadRecords(session, 'events', fieldId, query))
    .filter((event) => !event.deleted && matchesEventFilter(event, filter))
    .sort(compareEvents);
  if (!events.some(({ markerId }) => markerId)) return events;
  return locateEntries(events, await loadCollection(session, 'markers', fieldId));
}

/** All markers of the field, queued ones included. */
export async function loadMarkers(session, fieldId) {
  return (await loadCollection(session, 'markers', fieldId)).filter(({ deleted }) => !deleted);
}
