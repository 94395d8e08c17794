import { mergeQueuedRecords } from '@barazda/core';
import { useMemo } from 'react';
import { createRecordStore } from '../../services/records/createRecordStore';
import { selectQueuedRecords } from '../../services/sync/selectQueuedRecords';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';
import { useRecordQueue } from '../sync/useRecordQueue';

function getStatus({ isRestored, server, recordCount }) {
  if (!isRestored) return 'loading';
  if (recordCount > 0 || server.error?.reason === 'offline') return 'ready';
  return server.status;
}

/**
 * The field's records on the device with the queue merged in, narrowed by `selectRecords` (which
 * must be memoised) and kept current by `serverSource`. `isFromCache` is true while the server
 * cannot be reached, when the list may be incomplete.
 */
export function useRecords({ collectionName, fieldId, serverSource, selectRecords }) {
  const recordStore = useSession().getService(createRecordStore);
  const stored = useLiveValue(recordStore.getSource(collectionName, fieldId));
  const queue = useRecordQueue();
  const server = useLiveValue(serverSource);

  const records = useMemo(() => {
    const queuedRecords = selectQueuedRecords(queue.items, collectionName, fieldId);
    return selectRecords(mergeQueuedRecords(stored.data, queuedRecords));
  }, [stored.data, queue.items, collectionName, fieldId, selectRecords]);

  const isRestored = stored.status === 'ready' && queue.status === 'ready';
  return {
    records,
    serverRecords: server.data,
    status: getStatus({ isRestored, server, recordCount: records.length }),
    error: server.error,
    isFromCache: server.isFromCache || server.status === 'error',
  };
}
