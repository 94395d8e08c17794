import { sum } from 'd3-array';
import { createMutex } from '../../utils/createMutex';
import { loadIndex, saveIndex } from './cacheIndex';
import { createEntryStorage } from './createEntryStorage';
import { getFieldDirectory, isFarmCacheKey, parseFieldId } from './storageKeys';

// Android allows AsyncStorage 6 MB and browsers about 5 MB; the remainder is for the queue.
export const MAX_CACHE_BYTES = 4_000_000;

/**
 * The signed-in user's LRU cache of JSON values. Only field keys (`getFieldCacheKey`) are evicted,
 * so the field list always survives. A cache failure is a miss: only the `retry…` methods reject.
 */
export function createCache(session) {
  const entries = createEntryStorage(session);
  const runExclusive = createMutex();
  const purgeListeners = new Set();
  let index = null;
  let isDisposed = false;

  function runOperation(operation, fallback) {
    return runExclusive(async () => {
      if (isDisposed) return fallback;
      index ??= await loadIndex(session);
      return operation();
    }).catch(() => fallback);
  }

  function markRecentlyUsed(key, byteCount) {
    index.delete(key);
    index.set(key, byteCount);
  }

  async function removeEntry(key) {
    await entries.remove(key);
    index.delete(key);
  }

  async function evictEntry(retainedKey) {
    const evictedKey = [...index.keys()].find((key) => key !== retainedKey && parseFieldId(key));
    if (evictedKey) await removeEntry(evictedKey);
    return Boolean(evictedKey);
  }

  async function readEntry(key) {
    try {
      const value = await entries.read(key);
      if (index.has(key)) markRecentlyUsed(key, index.get(key));
      return value;
    } catch {
      await removeEntry(key);
      return null;
    }
  }

  async function writeEntry(key, value) {
    const { byteCount, commit } = entries.prepareWrite(key, value);
    while (sum(index.values()) - (index.get(key) ?? 0) + byteCount > MAX_CACHE_BYTES) {
      if (!(await evictEntry(key))) return false;
    }
    await retryWhile(commit, () => evictEntry(key));
    markRecentlyUsed(key, byteCount);
    // The index is rebuilt from the stored keys if this write fails.
    await saveIndex(session, index).catch(() => {});
    return true;
  }

  async function removeFieldData(fieldId) {
    const keys = [...index.keys()].filter((key) => parseFieldId(key) === fieldId);
    await Promise.all(keys.map(removeEntry));
    await session.services.fileStore.removeDirectory(getFieldDirectory(session, fieldId));
  }

  async function evictField() {
    const fieldIdsByRecency = new Set(
      [...index.keys()].reverse().map(parseFieldId).filter(Boolean),
    );
    const fieldId = [...fieldIdsByRecency].pop();
    if (fieldId) await removeFieldData(fieldId);
    return Boolean(fieldId);
  }

  return {
    /** Resolves to the value, or null if it is missing or corrupt. */
    read: (key) => runOperation(() => readEntry(key), null),
    /** Resolves to whether the value was stored. */
    write: (key, value) => runOperation(() => writeEntry(key, value), false),
    remove: (key) => runOperation(() => removeEntry(key)),
    /** Removes the field's cache entries and files. Its queued records stay. */
    purgeField(fieldId) {
      purgeListeners.forEach((listener) => listener(fieldId));
      return runOperation(async () => {
        await Promise.all([...index.keys()].filter(isFarmCacheKey).map(removeEntry));
        await removeFieldData(fieldId);
      });
    },
    addPurgeListener: (listener) => purgeListeners.add(listener),
    /** Runs an AsyncStorage write that outranks the cache, evicting entries while it fails. */
    retryWithEviction: (write) => retryWhile(write, () => runOperation(evictEntry, false)),
    /** The same for a file write, which only evicting a field with its files makes room for. */
    retryWithFieldEviction: (write) => retryWhile(write, () => runOperation(evictField, false)),
    /** Resolves when earlier operations have finished. Later ones do nothing. */
    dispose: () =>
      runExclusive(() => {
        isDisposed = true;
      }),
  };
}

async function retryWhile(operation, prepareRetry) {
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (!(await prepareRetry())) throw error;
    }
  }
}
