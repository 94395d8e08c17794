import { getCachePrefix } from './storageKeys';

const INDEX_KEY = '.index';

async function readStoredIndex(session) {
  try {
    const json = await session.services.storage.getItem(getCachePrefix(session) + INDEX_KEY);
    return new Map(JSON.parse(json).filter(([, byteCount]) => byteCount >= 0));
  } catch {
    return new Map();
  }
}

/**
 * Loads the LRU index, a Map from cache key to byte count with the least recently used key first.
 * The stored keys are authoritative, so a missing, stale or corrupt index is rebuilt.
 */
export async function loadIndex(session) {
  const { storage } = session.services;
  const prefix = getCachePrefix(session);
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const keys = new Set(storageKeys.map((storageKey) => storageKey.slice(prefix.length)));
  keys.delete(INDEX_KEY);

  const storedIndex = await readStoredIndex(session);
  const index = new Map();
  for (const key of keys) {
    if (storedIndex.has(key)) continue;
    const text = await storage.getItem(prefix + key).catch(() => '');
    index.set(key, new TextEncoder().encode(prefix + key + text).length);
  }
  for (const [key, byteCount] of storedIndex) {
    if (keys.has(key)) index.set(key, byteCount);
  }
  return index;
}

export function saveIndex(session, index) {
  const json = JSON.stringify([...index]);
  return session.services.storage.setItem(getCachePrefix(session) + INDEX_KEY, json);
}
