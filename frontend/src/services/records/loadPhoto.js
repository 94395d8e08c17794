import { getPhotoPath } from '@barazda/core';
import { loadDocument } from '../firestore/loadFromServer';
import { createRecordQueue } from '../sync/createRecordQueue';
import { readCachedPhoto, writeCachedPhoto } from './photoCache';

/**
 * The event's photo as a base64 JPEG, from the queue, the cache or the server; null if it has none.
 * `event.queueItemId` selects the photo of a superseded version.
 */
export async function loadPhoto(session, event) {
  if (!event.photoUrl) return null;

  const queue = session.getService(createRecordQueue);
  const queuedItem = queue.getState().data.find(({ id }) => id === (event.queueItemId ?? event.id));
  const queuedPhoto = queuedItem && (await queue.readPhoto(queuedItem));
  if (queuedPhoto) return queuedPhoto;

  const cached = await readCachedPhoto(session, event);
  if (cached?.updatedAt === event.updatedAt) return cached.contentBase64;
  try {
    const photo = await loadDocument(session, getPhotoPath(event.id));
    if (photo) await writeCachedPhoto(session, event, photo.contentBase64);
    return photo?.contentBase64 ?? null;
  } catch (error) {
    if (cached) return cached.contentBase64;
    throw error;
  }
}
