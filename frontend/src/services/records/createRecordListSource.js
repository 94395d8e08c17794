import { DomainError, mergeQueuedRecords } from '@barazda/core';
import { LOADING_STATE } from '../firestore/createLiveSource';
import { createRecordQueue } from '../sync/createRecordQueue';
import { selectQueueItems } from '../sync/queueItems';
import { createRecordStore } from './createRecordStore';
import { isFilterFetched } from './fetchedFilters';

const NOT_ON_DEVICE_ERROR = new DomainError(
  'recordsNotOnDevice',
  'The query has no stored result, and the server cannot be reached',
);

function getLoadState({ stored, queue, server, filter, recordCount }) {
  const { error } = server;
  if (stored.status !== 'ready' || queue.status !== 'ready') return { status: 'loading', error };
  if (recordCount > 0) return { status: 'ready', error };
  if (error?.reason !== 'offline') return { status: server.status, error };
  return isFilterFetched(stored.fetchedFilters, filter ?? {})
    ? { status: 'ready', error }
    : { status: 'error', error: NOT_ON_DEVICE_ERROR };
}

const hasSameItems = (items, otherItems) =>
  items.length === otherItems.length && items.every((item, index) => item === otherItems[index]);

/** `previous`, an array or an object, if `next` has the same values. */
const reuseIfUnchanged = (previous, next) =>
  previous && hasSameItems(Object.values(previous), Object.values(next)) ? previous : next;

/**
 * The live source of `useRecords`. All lists of a collection share one stored copy, so its state
 * keeps its identity when only the records of another list change.
 */
export function createRecordListSource(session, options) {
  const { collectionName, fieldId, serverSource, filter, selectRecords, includesDeleted } = options;
  const storedSource = session.getService(createRecordStore).getSource(collectionName, fieldId);
  const queueSource = session.getService(createRecordQueue);
  let mergedInputs = [];
  let records;
  let state;

  function listRecords(storedRecords, queueItems) {
    const items = selectQueueItems(queueItems, collectionName, fieldId);
    const merged = mergeQueuedRecords(storedRecords, items);
    const visible = merged.filter(({ deleted }) => includesDeleted || !deleted);
    return selectRecords?.(visible) ?? visible;
  }

  function getState() {
    const stored = storedSource.getState();
    const queue = queueSource.getState();
    const server = serverSource?.getState() ?? LOADING_STATE;
    if (!hasSameItems(mergedInputs, [stored.data, queue.data])) {
      mergedInputs = [stored.data, queue.data];
      records = reuseIfUnchanged(records, listRecords(...mergedInputs));
    }
    state = reuseIfUnchanged(state, {
      records,
      serverRecords: server.data,
      ...getLoadState({ stored, queue, server, filter, recordCount: records.length }),
      isFromCache: server.isFromCache || server.status === 'error',
    });
    return state;
  }

  function subscribe(listener) {
    const unsubscribers = [storedSource, queueSource, serverSource].map((source) =>
      source?.subscribe(listener),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }

  return { getState, subscribe };
}
