import { DomainError, locateEntries, mergeQueuedRecords } from '@barazda/core';
import { useMemo } from 'react';
import { createRecordStore } from '../../services/records/createRecordStore';
import { isFilterFetched } from '../../services/records/fetchedFilters';
import { getCollectionSource } from '../../services/records/recordSources';
import { selectQueueItems } from '../../services/sync/queueItems';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';
import { useRecordQueue } from '../sync/useRecordQueue';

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

/**
 * The field's records on the device with the queue merged in, narrowed by `selectRecords` (which
 * must be memoised). `serverSource`, the query for `filter`, keeps them current; by default it is
 * the whole collection. `isFromCache` is true while the server cannot be reached, when the list may
 * be incomplete. An empty list that was never fetched then has the error `recordsNotOnDevice`.
 */
export function useRecords({ collectionName, fieldId, selectRecords, ...options }) {
  const session = useSession();
  const {
    serverSource = getCollectionSource(session, collectionName, fieldId),
    filter,
    includesDeleted = false,
  } = options;
  const stored = useLiveValue(
    session.getService(createRecordStore).getSource(collectionName, fieldId),
  );
  const queue = useRecordQueue();
  const server = useLiveValue(serverSource);

  const records = useMemo(() => {
    const items = selectQueueItems(queue.items, collectionName, fieldId);
    const merged = mergeQueuedRecords(stored.data, items);
    const visible = merged.filter(({ deleted }) => includesDeleted || !deleted);
    return selectRecords?.(visible) ?? visible;
  }, [stored.data, queue.items, collectionName, fieldId, includesDeleted, selectRecords]);

  return {
    records,
    serverRecords: server.data,
    ...getLoadState({ stored, queue, server, filter, recordCount: records.length }),
    isFromCache: server.isFromCache || server.status === 'error',
  };
}

/** `useRecords` for events, each with the name and current position of its marker. */
export function useEventRecords(options) {
  const { records, ...state } = useRecords({ ...options, collectionName: 'events' });
  const { records: markers } = useRecords({
    collectionName: 'markers',
    fieldId: options.fieldId,
    includesDeleted: true,
  });
  const events = useMemo(() => locateEntries(records, markers), [records, markers]);
  return { events, ...state };
}
