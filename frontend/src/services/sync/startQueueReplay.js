import { least } from 'd3-array';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

/**
 * Sends the queue's pending items one at a time, whenever there are some and the device is online.
 * `sendItem(item, photoBase64)` resolves to `{ failureReason? }` once the server has decided, and
 * rejects if it has not, in which case the item is retried with backoff. Returns a stop function.
 */
export function startQueueReplay({ queue, network, sendItem }) {
  const attemptCounts = new Map();
  let failureCount = 0;
  let retryTimer = null;
  let isReplaying = false;
  let isStopped = false;

  const getAttemptCount = (item) => attemptCounts.get(item.record.id) ?? 0;

  // Fewest attempts first, so that a photo which keeps timing out holds up nothing else.
  function findNextItem() {
    if (isStopped || !network.isOnline()) return undefined;
    const pendingItems = queue.getState().data.filter((item) => item.status === 'pending');
    return least(pendingItems, getAttemptCount);
  }

  async function replayItem(item) {
    attemptCounts.set(item.record.id, getAttemptCount(item) + 1);
    const { failureReason } = await sendItem(item, await queue.readPhoto(item));
    await (failureReason ? queue.markFailed(item, failureReason) : queue.markSynced(item));
    attemptCounts.delete(item.record.id);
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
