/*
 * A user's data lives under the AsyncStorage keys `barazda/{storeName}/{uid}/` and in the directory
 * `users/{uid}`, where signing out and account deletion find it (clearUserData.js).
 */

export const USERS_DIRECTORY = 'users';
const USER_KEY_PATTERN = /^barazda\/([^/]+)\/([^/]+)/;
const FIELD_KEY_PATTERN = /^fields\/([^/]+)\//;

export const getCachePrefix = (session) => `barazda/cache/${session.user.uid}/`;

export const getQueuePrefix = (session) => `barazda/queue/${session.user.uid}/`;

export const getSettingsPrefix = (session) => `barazda/settings/${session.user.uid}/`;

export const getUserDirectory = (session) => `${USERS_DIRECTORY}/${session.user.uid}`;

/** The `{ storeName, uid }` of an AsyncStorage key that holds a user's data, otherwise null. */
export function parseUserKey(storageKey) {
  const match = USER_KEY_PATTERN.exec(storageKey);
  return match && { storeName: match[1], uid: match[2] };
}

/** A cache key that is subject to eviction and is purged with its field. */
export const getFieldCacheKey = (fieldId, name) => `fields/${fieldId}/${name}`;

/** A cache key for data of all fields. It is never evicted, and is purged with any field. */
export const getFarmCacheKey = (name) => `farm/${name}`;

export const getFarmDirectory = (session) => `${getUserDirectory(session)}/farm`;

export const getEntryPath = (session, cacheKey) =>
  `${getUserDirectory(session)}/${cacheKey}.cache.json`;

/** The `fieldId` of a key from `getFieldCacheKey`, otherwise null. */
export const parseFieldId = (cacheKey) => FIELD_KEY_PATTERN.exec(cacheKey)?.[1] ?? null;

export const getFieldsDirectory = (session) => `${getUserDirectory(session)}/fields`;

/** The `fileStore` directory that is purged with the field. It has no trailing slash. */
export const getFieldDirectory = (session, fieldId) => `${getFieldsDirectory(session)}/${fieldId}`;
