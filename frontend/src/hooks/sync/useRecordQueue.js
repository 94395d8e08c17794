import { createRecordQueue } from '../../services/sync/createRecordQueue';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** The user's unsynced records in all fields, oldest first. */
export function useRecordQueue() {
  const queue = useSession().getService(createRecordQueue);
  const { data: items, status } = useLiveValue(queue);
  const { retryItem, reapplyItem, discardItem } = queue;
  return { items, status, retryItem, reapplyItem, discardItem };
}
