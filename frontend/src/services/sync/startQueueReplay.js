import { least } from 'd3-array';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { createRecordQueue } from './createRecordQueue';
import { syncQueueItem } from './syncQueueItem';

/**
 * Sends the queue's pending items one at a time, whenever there are some and the device is online,
 * with backoff while the server does not answer. Returns a function that stops it.
 */
export function startQueueReplay(session) {
  const queue = session.getService(createRecordQueue);
  const { network } = session.services;
  const attemptCounts = new Map();
  let failureCount = 0;
  let retryTimer = null;
  let isReplaying = false;
  let isStopped = false;

  const getAttemptCount = (item) => attemptCounts.get(item.id) ?? 0;

  // Fewest attempts first, so that a photo which keeps timing out holds up nothing else.
  function findNextItem() {
    if (isStopped) return undefined;
    // The reported connectivity can be stale, so the user's own action always gets one attempt.
    const isSendable = ({ id }) => network.isOnline() || queue.requestedItemIds.has(id);
    const pendingItems = queue
      .getState()
      .data.filter((item) => item.status === 'pending' && isSendable(item));
    return least(pendingItems, getAttemptCount);
  }

  async function replayItem(item) {
    queue.requestedItemIds.delete(item.id);
    attemptCounts.set(item.id, getAttemptCount(item) + 1);
    const result = await syncQueueItem(session, item, await queue.readPhoto(item));
    if (result.failureReason) await queue.markFailed(item, result.failureReason);
    else await queue.markSynced(item, result);
    attemptCounts.delete(item.id);
    failureCount = 0;
  }

  async function replayItems() {
    if (isReplaying || isStopped) return;
    isReplaying = true;
    clearTimeout(retryTimer);
    try {
      await queue.reloadItems();
      for (let item = findNextItem(); item; item = findNextItem()) await replayItem(item);
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(replayItems, getRetryDelayMs(failureCount));
    } finally {
      isReplaying = false;
    }
  }

  const unsubscribeFromQueue = queue.subscribe(replayItems);
  const unsubscribeFromNetwork = network.subscribe(() => {
    failureCount = 0;
    replayItems();
  });
  replayItems();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromNetwork();
  };
}
