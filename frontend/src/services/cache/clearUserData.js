import { USERS_DIRECTORY, getUserDirectory, parseUserKey } from './storageKeys';

/** What exists only on this device. Signing out removes everything else. */
export const RETAINED_NAMES = [
  'queue',
  'drafts',
  'settings',
  'boundary-track.json',
  'imagery.json',
];

async function removeUserData({ services: { storage, fileStore }, user }, retainedNames) {
  const keys = (await storage.getAllKeys()).filter((key) => {
    const { storeName, uid } = parseUserKey(key) ?? {};
    return uid === user.uid && !retainedNames.includes(storeName);
  });
  if (keys.length > 0) await storage.multiRemove(keys);

  const directory = getUserDirectory({ user });
  const entries = await fileStore.listDirectory(directory);
  const removedEntries = entries.filter(({ name }) => !retainedNames.includes(name));
  if (removedEntries.length === entries.length) return fileStore.removeDirectory(directory);
  return Promise.all(
    removedEntries.map(({ name, isDirectory }) =>
      (isDirectory ? fileStore.removeDirectory : fileStore.remove)(`${directory}/${name}`),
    ),
  );
}

/** Removes the device's copies of server data. Unsynced records, drafts and settings stay. */
export const clearCachedData = (session) => removeUserData(session, RETAINED_NAMES);

/** Removes all of the user's data from the device, after account deletion. */
export const clearUserData = (session) => removeUserData(session, []);

/** The uids that have any data on this device. */
export async function listStoredUserIds({ storage, fileStore }) {
  const keyUids = (await storage.getAllKeys()).map((key) => parseUserKey(key)?.uid);
  const directoryUids = (await fileStore.listDirectory(USERS_DIRECTORY)).map(({ name }) => name);
  return [...new Set([...keyUids, ...directoryUids])].filter(Boolean);
}
