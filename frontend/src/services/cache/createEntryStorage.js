import { defineFormat } from '@barazda/core';
import { getCachePrefix, getUserDirectory } from './storageKeys';

// Android cannot read an AsyncStorage value over 2 MB. A UTF-16 unit takes at most 3 bytes.
const MAX_INLINE_LENGTH = 500_000;
const FILE_POINTER = 'file';
const CACHE_FORMAT = defineFormat('cache entry');

/** Serialises cache entries to AsyncStorage; a large entry becomes a pointer to a file. */
export function createEntryStorage(session) {
  const { storage, fileStore } = session.services;
  const getStorageKey = (key) => `${getCachePrefix(session)}${key}`;
  const getFilePath = (key) => `${getUserDirectory(session)}/${key}.cache.json`;

  async function isStoredAsFile(key) {
    return (await storage.getItem(getStorageKey(key)).catch(() => null)) === FILE_POINTER;
  }

  return {
    /** Resolves to null for a missing entry and rejects for a corrupt one. */
    async read(key) {
      const text = await storage.getItem(getStorageKey(key));
      if (text === null) return null;
      const json = text === FILE_POINTER ? await fileStore.readText(getFilePath(key)) : text;
      const { value } = CACHE_FORMAT.migrateValue(JSON.parse(json));
      if (value === undefined) {
        throw new Error(`Cache entry ${key} has no value`);
      }
      return value;
    },

    /** Returns the entry's size in AsyncStorage and a `commit` function that stores it. */
    prepareWrite(key, value) {
      const json = JSON.stringify(CACHE_FORMAT.addVersion({ value }));
      const isInline = json.length <= MAX_INLINE_LENGTH;
      const text = isInline ? json : FILE_POINTER;
      return {
        byteCount: new TextEncoder().encode(getStorageKey(key) + text).length,
        async commit() {
          if (!isInline) await fileStore.writeText(getFilePath(key), json);
          else if (await isStoredAsFile(key)) await fileStore.remove(getFilePath(key));
          await storage.setItem(getStorageKey(key), text);
        },
      };
    },

    async remove(key) {
      if (await isStoredAsFile(key)) await fileStore.remove(getFilePath(key));
      await storage.removeItem(getStorageKey(key));
    },
  };
}
