import { getNextUpdatedAt } from '@barazda/core';
import { sort } from 'd3-array';
import isEqual from 'react-fast-compare';
import { createMutex } from '../../utils/createMutex';
import { createStore } from '../../utils/createStore';
import { createQueueStorage } from './createQueueStorage';
import {
  appendEdit,
  collectSeenValues,
  createSupersededItem,
  getItemChanges,
  getReappliedChanges,
  getSavedAt,
  removeSentEdits,
  resetFailure,
} from './queueItems';

/** The user's persistent queue of unsynced records: a live source of the items of queueItems.js. */
export function createRecordQueue(session) {
  const storage = createQueueStorage(session);
  const store = createStore({ data: [], status: 'loading' });
  const runExclusive = createMutex();
  const requestedItemIds = new Set();
  let isPersistenceRequested = false;

  // Unless asked, a browser may evict a site's storage, and with it the only copy of these records.
  function requestPersistentStorage() {
    isPersistenceRequested = true;
    globalThis.navigator?.storage?.persist?.().catch(() => {});
  }

  function publishItems(items) {
    if (items.length > 0 && !isPersistenceRequested) requestPersistentStorage();
    const state = store.getState();
    const data = sort(items, getSavedAt);
    if (state.status !== 'ready' || !isEqual(data, state.data))
      store.setState({ data, status: 'ready' });
  }

  const loadItems = async () => publishItems(await storage.readItems());

  async function removeUnusedPhoto(photoPath) {
    const isUsed = store.getState().data.some((item) => item.photoPath === photoPath);
    if (!isUsed) await storage.removePhoto(photoPath);
  }

  /** Runs `updateItem` on the stored item, which another browser tab may have changed. */
  function mutateItem(itemId, updateItem) {
    return runExclusive(async () => {
      if (store.getState().status !== 'ready') await loadItems();
      const previous = await storage.readItem(itemId);
      const item = await updateItem(previous);
      try {
        if (item !== previous) await (item ? storage.writeItem(item) : storage.removeItem(itemId));
      } catch (error) {
        if (item?.photoPath !== previous?.photoPath) await removeUnusedPhoto(item?.photoPath);
        throw error;
      }
      const others = store.getState().data.filter(({ id }) => id !== itemId);
      publishItems(item ? [...others, item] : others);
      await removeUnusedPhoto(previous?.photoPath);
      return item;
    });
  }

  /**
   * Queues `record`, or with `changes` an edit of it that outranks the version `knownUpdatedAt`.
   * `seenValues` are the values that the user saw, by default those of `record`.
   * Resolves to the item once it is on disk; rejects with `storageFull`, changing nothing.
   */
  function enqueueRecord({
    collectionName,
    field,
    record,
    changes,
    knownUpdatedAt,
    seenValues,
    photoBase64,
    failureReason,
  }) {
    const { id } = record;
    requestedItemIds.add(id);
    return mutateItem(id, async (previous) => {
      let item = {
        id,
        collectionName,
        field,
        record,
        edits: [],
        photoPath: null,
        status: 'pending',
      };
      if (changes) {
        const editedAt = getNextUpdatedAt(Date.now(), knownUpdatedAt);
        item = { ...(previous ?? item), seenValues: { ...previous?.seenValues } };
        for (const [key, values] of Object.entries(seenValues ?? {})) {
          item.seenValues[key] = [...(item.seenValues[key] ?? []), ...values];
        }
        if (!seenValues) item.seenValues = collectSeenValues(item, record, changes);
        item = appendEdit(item, { id: session.services.createUuid(), editedAt, changes });
      }
      if (failureReason) item = { ...item, status: 'failed', failureReason };
      return photoBase64
        ? { ...item, photoPath: await storage.writePhoto(item, photoBase64) }
        : item;
    });
  }

  /** Stores a superseded item, unless an earlier attempt to send the same edit has stored it. */
  function addItem(item, photoBase64) {
    const includesItem = (other) =>
      other.failureReason === item.failureReason &&
      other.record.id === item.record.id &&
      other.edits[0].editedAt >= item.edits[0].editedAt &&
      isEqual(getItemChanges(other), { ...getItemChanges(other), ...getItemChanges(item) });
    return mutateItem(item.id, async (previous) => {
      if (store.getState().data.some(includesItem)) return previous;
      return {
        ...item,
        photoPath: photoBase64 ? await storage.writePhoto(item, photoBase64) : null,
      };
    });
  }

  const discardItem = (itemId) => mutateItem(itemId, () => null);

  /** Queues a superseded item's changes as a new edit, which restores a deleted record. */
  async function reapplyItem(item) {
    const { collectionName, field, record, seenValues = {}, isPhotoReadOnly } = item;
    await enqueueRecord({
      collectionName,
      field,
      record,
      changes: getReappliedChanges(item),
      seenValues,
      knownUpdatedAt: record.updatedAt,
      photoBase64: isPhotoReadOnly ? null : await storage.readPhoto(item.photoPath),
    });
    // The item has the only copy of a photo that cannot be sent.
    if (!isPhotoReadOnly) await discardItem(item.id);
  }

  /** Applies the server's `{ record, supersededKeys }` for `sent`. Edits made since stay pending. */
  async function markSynced(sent, result) {
    const current = await runExclusive(() => storage.readItem(sent.id));
    const supersededItem = current && createSupersededItem(current, sent, result);
    // In this order, a crash in between causes a replay and loses nothing.
    if (supersededItem) await mutateItem(supersededItem.id, () => supersededItem);
    await mutateItem(sent.id, (item) => item && removeSentEdits(item, sent));
  }

  /** Resolves to 'synced', 'failed' or 'superseded' once the item is no longer pending. */
  function waitForOutcome({ id: recordId, edits }) {
    const editId = edits[edits.length - 1]?.id;
    const isOutcome = (item) =>
      item.id === recordId || (editId && item.edits.some(({ id }) => id === editId));
    return new Promise((resolve) => {
      function checkItems({ data }) {
        const statuses = data.filter(isOutcome).map(({ status }) => status);
        if (statuses.includes('pending')) return;
        unsubscribe();
        resolve(statuses[0] ?? 'synced');
      }
      const unsubscribe = store.subscribe(checkItems);
      checkItems(store.getState());
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    reloadItems: () => runExclusive(loadItems),
    readPhoto: (item) => storage.readPhoto(item.photoPath),
    enqueueRecord,
    addItem,
    waitForOutcome,
    markSynced,
    markFailed: (sent, failureReason) =>
      mutateItem(sent.id, (item) =>
        item && getSavedAt(item) === getSavedAt(sent)
          ? { ...item, status: 'failed', failureReason }
          : item,
      ),
    retryItem(itemId) {
      requestedItemIds.add(itemId);
      return mutateItem(itemId, (item) => item && resetFailure(item));
    },
    /** The items that the user has saved or retried since their last attempt. */
    requestedItemIds,
    reapplyItem,
    discardItem,
  };
}
