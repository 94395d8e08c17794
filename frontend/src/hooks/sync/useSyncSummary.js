import { useEffect, useState } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useRecordQueue } from './useRecordQueue';

// A save on a good connection syncs sooner than this, and should not flash a banner.
const SLOW_SYNC_MS = 2000;

/** `state` is 'failed', 'offline', 'syncing', or null when there is nothing to report. */
export function useSyncSummary() {
  const isOnline = useIsOnline();
  const { items } = useRecordQueue();
  const [isSlow, setIsSlow] = useState(false);
  const failedCount = items.filter((item) => item.status === 'failed').length;
  const hasPendingItems = items.length > failedCount;

  useEffect(() => {
    if (!hasPendingItems) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingItems]);

  if (!isOnline) return { state: 'offline', count: items.length };
  if (failedCount > 0) return { state: 'failed', count: failedCount };
  return { state: hasPendingItems && isSlow ? 'syncing' : null, count: items.length };
}
