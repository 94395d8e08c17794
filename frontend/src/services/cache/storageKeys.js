/** Every AsyncStorage key and file path that holds a user's data contains that user's uid. */

export const CACHE_ROOT = 'barazda/cache/';
const FIELD_KEY_PATTERN = /^fields\/([^/]+)\//;

export const getCachePrefix = (session) => `${CACHE_ROOT}${session.user.uid}/`;

export const getQueuePrefix = (session) => `barazda/queue/${session.user.uid}/`;

export const getUserDirectory = (session) => `users/${session.user.uid}`;

/** A cache key that is subject to eviction and is purged with its field. */
export const getFieldCacheKey = (fieldId, name) => `fields/${fieldId}/${name}`;

/** The `fieldId` of a key from `getFieldCacheKey`, otherwise null. */
export const parseFieldId = (cacheKey) => FIELD_KEY_PATTERN.exec(cacheKey)?.[1] ?? null;

/** The `fileStore` directory that is purged with the field. It has no trailing slash. */
export const getFieldDirectory = (session, fieldId) =>
  `${getUserDirectory(session)}/fields/${fieldId}`;
