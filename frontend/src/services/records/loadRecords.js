import { compareEvents, matchesEventFilter, mergeQueuedRecords } from '@barazda/core';
import { loadDocuments } from '../firestore/loadFromServer';
import { createRecordQueue } from '../sync/createRecordQueue';
import { selectQueuedRecords } from '../sync/selectQueuedRecords';
import { parseRecord } from './parseRecord';
import { createEventQuery, createMarkerQuery } from './recordQueries';

async function loadRecords(session, collectionName, fieldId, query) {
  // The queue is read first, so a record that syncs during the query is in at least one of them.
  const queue = session.getService(createRecordQueue);
  if (queue.getState().status !== 'ready') await queue.reloadItems();
  const queuedRecords = selectQueuedRecords(queue.getState().data, collectionName, fieldId);
  return mergeQueuedRecords((await loadDocuments(session, query)).map(parseRecord), queuedRecords);
}

/** All events that match `{ startMs?, endMs?, category? }`, queued ones included, newest first. */
export async function loadEvents(session, fieldId, filter = {}) {
  const query = createEventQuery(session.services.firestore, fieldId, filter);
  const events = await loadRecords(session, 'events', fieldId, query);
  return events.filter((event) => matchesEventFilter(event, filter)).sort(compareEvents);
}

/** All markers of the field, queued ones included. */
export function loadMarkers(session, fieldId) {
  const query = createMarkerQuery(session.services.firestore, fieldId);
  return loadRecords(session, 'markers', fieldId, query);
}
