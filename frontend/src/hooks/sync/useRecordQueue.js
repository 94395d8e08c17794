import { useMemo } from 'react';
import { createRecordQueue } from '../../services/sync/createRecordQueue';
import { getReappliedChanges } from '../../services/sync/queueItems';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

const addDisplayState = (item) => ({
  ...item,
  displayStatus: item.failureReason === 'recordReplaced' ? 'replaced' : item.status,
  canResend: !item.isPhotoReadOnly || Object.keys(getReappliedChanges(item)).length > 0,
});

/** The user's unsynced records in all fields, oldest first. */
export function useRecordQueue() {
  const queue = useSession().getService(createRecordQueue);
  const { data, status } = useLiveValue(queue);
  const items = useMemo(() => data.map(addDisplayState), [data]);
  const { retryItem, reapplyItem, discardItem } = queue;
  return { items, status, retryItem, reapplyItem, discardItem };
}
