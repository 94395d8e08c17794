import { useHasElapsed } from '../useHasElapsed';
import { useIsOnline } from '../useIsOnline';
import { useRecordQueue } from './useRecordQueue';

// A save on a good connection syncs sooner than this, and should not flash a message.
export const SLOW_SYNC_MS = 2000;

/** `state` is 'offline', 'failed', 'superseded', 'replaced', 'syncing' or null. */
export function useSyncSummary() {
  const isOnline = useIsOnline();
  const { items } = useRecordQueue();
  const countItems = (status) => items.filter((item) => item.displayStatus === status).length;
  const isSlow = useHasElapsed(countItems('pending') > 0, SLOW_SYNC_MS);

  if (!isOnline) return { state: 'offline', count: countItems('pending') + countItems('failed') };
  const state = ['failed', 'superseded', 'replaced'].find(countItems);
  if (state) return { state, count: countItems(state) };
  return { state: isSlow ? 'syncing' : null, count: items.length };
}
