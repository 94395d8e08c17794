import { defineFormat } from '@barazda/core';
import { createMutex } from '../../utils/createMutex';
import { createSizeBudget } from './createSizeBudget';
import { moveEntriesToFiles } from './moveEntriesToFiles';
import {
  getCachePrefix,
  getEntryPath,
  getFarmDirectory,
  getFieldDirectory,
  getFieldsDirectory,
  getUserDirectory,
  parseFieldId,
} from './storageKeys';

const CACHE_FORMAT = defineFormat('cache entry');
/** A write also needs room for a database journal or a rewritten index. */
const WRITE_OVERHEAD_BYTES = 500_000;

/**
 * Everything on the device that the server can restore, as files within one size budget. A cache
 * failure is a miss: reads and writes never reject.
 */
export function createCache(session) {
  const { fileStore, storage } = session.services;
  const budget = createSizeBudget(session, removeField);
  const runExclusive = createMutex();
  const purgeListeners = new Set();
  const removalListeners = new Set();
  let migration = null;
  let failedWriteCount = 0;
  let isDisposed = false;

  function runOperation(operation, fallback) {
    return runExclusive(async () => {
      if (isDisposed) return fallback;
      migration ??= moveEntriesToFiles(session).catch(() => {});
      await migration;
      return operation();
    }).catch(() => fallback);
  }

  const reportRemoval = (fieldId) =>
    Promise.all(Array.from(removalListeners, (listener) => listener(fieldId)));

  async function removeField(fieldId) {
    await reportRemoval(fieldId);
    await fileStore.removeDirectory(getFieldDirectory(session, fieldId));
  }

  async function removeAllFields() {
    const directory = getFieldsDirectory(session);
    for (const { name } of await fileStore.listDirectory(directory)) await reportRemoval(name);
    await fileStore.removeDirectory(directory);
  }

  async function readEntry(key) {
    const json =
      (await fileStore.readText(getEntryPath(session, key))) ??
      (await storage.getItem(getCachePrefix(session) + key));
    return json && (CACHE_FORMAT.migrateValue(JSON.parse(json)).value ?? null);
  }

  function writeFile(path, content) {
    const fieldId = parseFieldId(path.slice(`${getUserDirectory(session)}/`.length));
    const writeContent = typeof content === 'string' ? fileStore.writeText : fileStore.writeBytes;
    async function writeWithinBudget() {
      const hasRoom = await budget.reserveBytes(content.length, fieldId);
      if (hasRoom) await writeContent(path, content);
      return hasRoom;
    }
    return runOperation(async () => {
      const isStored = await writeWithinBudget().catch(() => false);
      if (!isStored) failedWriteCount += 1;
      return isStored;
    }, false);
  }

  /** A failed write does not tell: iOS hides its cause, and AsyncStorage can have its own quota. */
  async function isDiskFull(byteCount) {
    const path = `${getUserDirectory(session)}/space-probe`;
    try {
      await fileStore.writeText(path, ' '.repeat(byteCount));
    } catch {
      return true;
    }
    await fileStore.remove(path);
    return false;
  }

  /**
   * Runs a write of `byteCount` bytes that outranks the cache. While it fails on a full disk, fields
   * are evicted one at a time, until they have freed as much as it can need.
   */
  async function retryWithEviction(write, byteCount, freedByteCount = 0) {
    try {
      return await write();
    } catch (error) {
      const requiredByteCount = byteCount + WRITE_OVERHEAD_BYTES;
      const evictField = async () =>
        freedByteCount < requiredByteCount && (await isDiskFull(requiredByteCount))
          ? budget.evictFields(1)
          : 0;
      const evictedByteCount = await runOperation(evictField, 0);
      if (evictedByteCount === 0) throw error;
      return retryWithEviction(write, byteCount, freedByteCount + evictedByteCount);
    }
  }

  return {
    /** Resolves to the JSON value, or null if it is missing or corrupt. */
    read: (key) => runOperation(() => readEntry(key), null),
    /** Resolves to whether the JSON value was stored. */
    write: (key, value) =>
      writeFile(getEntryPath(session, key), JSON.stringify(CACHE_FORMAT.addVersion({ value }))),
    /** The same for text or bytes at a `fileStore` path under `getFieldDirectory`. */
    writeFile,
    remove: (key) => runOperation(() => fileStore.remove(getEntryPath(session, key))),
    /** Resolves to the session's number of failed writes, once earlier ones have finished. */
    countFailedWrites: () => runExclusive(() => failedWriteCount),
    /** Removes a field that the user can no longer read. Its queued records stay. */
    purgeField(fieldId) {
      purgeListeners.forEach((listener) => listener(fieldId));
      return runOperation(async () => {
        await removeField(fieldId);
        await fileStore.removeDirectory(getFarmDirectory(session));
      });
    },
    /** The field list and the farm's entries stay, so that the app still starts offline. */
    clearFields: () => runOperation(removeAllFields),
    addPurgeListener: (listener) => purgeListeners.add(listener),
    /**
     * `listener(fieldId)` is awaited before a field's files are purged, evicted or cleared, so it
     * must not wait for the cache.
     */
    addRemovalListener: (listener) => removalListeners.add(listener),
    measureUsage: budget.measureUsage,
    hasRoom: budget.hasRoom,
    setLimit: budget.setLimit,
    enforceLimit: () =>
      budget.measureUsage().then(() => runOperation(() => budget.reserveBytes(0))),
    retryWithEviction,
    /** Resolves when earlier operations have finished. Later ones do nothing. */
    dispose: () =>
      runExclusive(() => {
        isDisposed = true;
      }),
  };
}
