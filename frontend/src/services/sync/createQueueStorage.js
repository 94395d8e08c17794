import { DomainError } from '@barazda/core';
import { createCache } from '../cache/createCache';
import { getQueuePrefix, getUserDirectory } from '../cache/storageKeys';
import { QUEUE_FORMAT, getSavedAt } from './queueItems';

/** An unreadable item is skipped but never deleted: a later release may be able to read it. */
function parseItem(json) {
  try {
    const item = QUEUE_FORMAT.migrateValue(JSON.parse(json));
    return item.id ? item : null;
  } catch {
    return null;
  }
}

function throwStorageFull(error) {
  throw new DomainError('storageFull', `Cannot store the record: ${error.message}`);
}

/**
 * Stores each queue item under its own key, so that a write is atomic and neither a damaged item
 * nor a second browser tab affects the others. Photos are files.
 */
export function createQueueStorage(session) {
  const { storage, fileStore } = session.services;
  const prefix = getQueuePrefix(session);
  const cache = session.getService(createCache);

  return {
    async readItems() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return pairs.map(([, json]) => parseItem(json)).filter(Boolean);
    },
    readItem: async (itemId) => parseItem(await storage.getItem(prefix + itemId)),
    writeItem(item) {
      const json = JSON.stringify(QUEUE_FORMAT.addVersion(item));
      return cache
        .retryWithEviction(() => storage.setItem(prefix + item.id, json), json.length)
        .catch(throwStorageFull);
    },
    removeItem: (itemId) => storage.removeItem(prefix + itemId),

    /** Each version has its own file, so a failed save leaves the previous photo intact. */
    async writePhoto(item, photoBase64) {
      const photoPath = `${getUserDirectory(session)}/queue/${item.id}_${getSavedAt(item)}`;
      await cache
        .retryWithEviction(() => fileStore.writeText(photoPath, photoBase64), photoBase64.length)
        .catch(throwStorageFull);
      return photoPath;
    },
    readPhoto: async (photoPath) => (photoPath ? fileStore.readText(photoPath) : null),
    async removePhoto(photoPath) {
      // A leftover file wastes space, which is no reason to fail a save.
      if (photoPath) await fileStore.remove(photoPath).catch(() => {});
    },
  };
}
