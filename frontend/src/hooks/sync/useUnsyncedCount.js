import { useRecordQueue } from './useRecordQueue';

/** The number of pending and failed records. */
export function useUnsyncedCount() {
  return useRecordQueue().items.length;
}
