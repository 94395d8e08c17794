import { MAX_CLOCK_SKEW_MS, getNextUpdatedAt } from '@barazda/core';
import isEqual from 'react-fast-compare';
import { createMutex } from '../../utils/createMutex';
import { createStore } from '../../utils/createStore';
import { createQueueStorage } from './createQueueStorage';

/**
 * The user's persistent queue of unsynced markers and entries, at most one item per record:
 * `{ collectionName, record, field: { name, timeZone }, isEdit, photoPath, status, failureReason }`,
 * where `status` is 'pending' or 'failed'. It is a live source whose data is the items.
 */
export function createRecordQueue(session) {
  const storage = createQueueStorage(session);
  const store = createStore({ data: [], status: 'loading' });
  const runExclusive = createMutex();

  function publishItems(items) {
    const state = store.getState();
    const data = [...items].sort(
      (first, second) => first.record.updatedAt - second.record.updatedAt,
    );
    if (state.status !== 'ready' || !isEqual(data, state.data))
      store.setState({ data, status: 'ready' });
  }

  const loadItems = async () => publishItems(await storage.readItems());

  /** Runs `updateItem` on the stored item, which another browser tab may have changed. */
  function mutateItem(recordId, updateItem) {
    return runExclusive(async () => {
      if (store.getState().status !== 'ready') await loadItems();
      const previous = await storage.readItem(recordId);
      const item = await updateItem(previous);
      if (item !== previous) await replaceItem(recordId, previous, item);
      const others = store.getState().data.filter(({ record }) => record.id !== recordId);
      publishItems(item ? [...others, item] : others);
      return item;
    });
  }

  async function replaceItem(recordId, previous, item) {
    const isSamePhoto = item?.photoPath === previous?.photoPath;
    try {
      await (item ? storage.writeItem(item) : storage.removeItem(recordId));
    } catch (error) {
      if (!isSamePhoto) await storage.removePhoto(item?.photoPath);
      throw error;
    }
    if (!isSamePhoto) await storage.removePhoto(previous?.photoPath);
  }

  /** Applies the outcome of sending `sent`, unless the user has edited the record meanwhile. */
  function settleItem(sent, updateItem) {
    return mutateItem(sent.record.id, (item) =>
      item?.record.updatedAt === sent.record.updatedAt ? updateItem(item) : item,
    );
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    reloadItems: () => runExclusive(loadItems),
    readPhoto: (item) => storage.readPhoto(item.photoPath),

    /** Resolves to the item once it is on disk; rejects with `storageFull`, changing nothing. */
    enqueueRecord({ collectionName, record: version, field, isEdit, photoBase64 }) {
      return mutateItem(version.id, async (previous) => {
        const updatedAt = getNextUpdatedAt(version.updatedAt, previous?.record.updatedAt);
        const record = { ...version, updatedAt };
        let photoPath = (record.photoUrl && previous?.photoPath) ?? null;
        if (photoBase64) photoPath = await storage.writePhoto(record, photoBase64);
        return { collectionName, record, field, isEdit, photoPath, status: 'pending' };
      });
    },

    markSynced: (sent) => settleItem(sent, () => null),
    markFailed: (sent, failureReason) =>
      settleItem(sent, (item) => ({ ...item, status: 'failed', failureReason })),

    retryRecord: (recordId) => mutateItem(recordId, (item) => item && resetFailure(item)),
    discardRecord: (recordId) => mutateItem(recordId, () => null),
  };
}

function resetFailure({ failureReason, record, ...item }) {
  // A record stamped by a clock that was days ahead is refused until it is stamped again.
  const nowMs = Date.now();
  const updatedAt = record.updatedAt > nowMs + MAX_CLOCK_SKEW_MS ? nowMs : record.updatedAt;
  return { ...item, record: { ...record, updatedAt }, status: 'pending' };
}
