import { getCachePrefix, getEntryPath } from './storageKeys';

const INDEX_KEY = '.index';
const FIELD_LIST_KEY = 'fieldList';
/** The value of an entry that is a file already. */
const FILE_POINTER = 'file';

/**
 * Versions 1.0 and 1.1 kept cache entries in AsyncStorage. On a full device they are dropped, except
 * for the field list, which stays there until it can be moved.
 */
export async function moveEntriesToFiles(session) {
  const { storage, fileStore } = session.services;
  const prefix = getCachePrefix(session);

  async function copyEntry(key) {
    const path = getEntryPath(session, key);
    const text = await storage.getItem(prefix + key);
    if (key === INDEX_KEY || text === FILE_POINTER || (await fileStore.readText(path))) return;
    await fileStore.writeText(path, text);
  }

  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const keys = storageKeys.map((storageKey) => storageKey.slice(prefix.length));
  const outcomes = await Promise.allSettled(keys.map(copyEntry));
  const removedKeys = storageKeys.filter(
    (_, index) => outcomes[index].status === 'fulfilled' || keys[index] !== FIELD_LIST_KEY,
  );
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}
