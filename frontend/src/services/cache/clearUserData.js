import { createCache } from './createCache';
import { getCachePrefix, getQueuePrefix, getUserDirectory } from './storageKeys';

/** Erases the user's cache, files and unsynced records from the device, after account deletion. */
export async function clearUserData(session) {
  const { storage, fileStore } = session.services;
  await session.getService(createCache).dispose();

  const prefixes = [getCachePrefix(session), getQueuePrefix(session)];
  const keys = (await storage.getAllKeys()).filter((key) =>
    prefixes.some((prefix) => key.startsWith(prefix)),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
  await fileStore.removeDirectory(getUserDirectory(session));
}
