import { createCache } from '../cache/createCache';
import { getFieldDirectory } from '../cache/storageKeys';

const getCachePath = (session, event) =>
  `${getFieldDirectory(session, event.fieldId)}/photos/${event.id}.json`;

/** Resolves to `{ updatedAt, contentBase64 }`, with the `updatedAt` its event had, or null. */
export function readCachedPhoto(session, event) {
  return session.services.fileStore
    .readText(getCachePath(session, event))
    .then(JSON.parse)
    .catch(() => null);
}

/** Best effort: the server has the photo. */
export function writeCachedPhoto(session, event, contentBase64) {
  const json = JSON.stringify({ updatedAt: event.updatedAt, contentBase64 });
  return session.getService(createCache).writeFile(getCachePath(session, event), json);
}
