import { indexPrices, mergeQueuedPrices } from '@barazda/core';
import { useMemo } from 'react';
import { getPriceListSource } from '../../services/results/priceLists';
import { useRecordQueue } from '../sync/useRecordQueue';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/**
 * The user's own `prices`, queued ones included; undefined while loading or unless `isEnabled`.
 * With an `error`, the device has no copy of the server's, so `prices` holds the queued ones only.
 */
export function usePrices(isEnabled = true) {
  const session = useSession();
  const { data, status, error } = useLiveValue(isEnabled ? getPriceListSource(session) : null);
  const queue = useRecordQueue();
  const isLoaded = status !== 'loading' && queue.status === 'ready';
  const prices = useMemo(
    () => (isLoaded ? indexPrices(mergeQueuedPrices(data ?? [], queue.items)) : undefined),
    [isLoaded, data, queue.items],
  );
  return { prices, status: isEnabled && !isLoaded ? 'loading' : 'ready', error };
}
