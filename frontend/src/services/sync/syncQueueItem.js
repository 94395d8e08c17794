import { DomainError, getSeasonRecord } from '@barazda/core';
import { waitUntilFieldListed } from '../fields/fieldList';
import { isSessionActive } from '../firestore/isSessionActive';
import { createRecordStore } from '../records/createRecordStore';
import { writeCachedPhoto } from '../records/photoCache';
import { waitUntilPriceListed } from '../results/priceLists';
import { getSavedAt } from './queueItems';
import { writeRecord } from './writeRecord';

const RECORD_TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 180_000;

// Answers of the server that sending the same write again would not change.
const REFUSAL_REASONS = ['forbidden', 'recordInvalid', 'invalidRequest'];

/** The request is not cancelled. If it arrives late, it is a replay, which changes nothing. */
function rejectAfterTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const error = new DomainError('offline', `No response within ${timeoutMs} ms`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** The device's copy of a season is its field list, of a price its price list, else the record store. */
async function storeRecord(session, collectionName, record) {
  if (collectionName === 'prices') {
    await waitUntilPriceListed(session, record);
    return;
  }
  if (collectionName !== 'seasons') {
    await session.getService(createRecordStore).applyRecord(collectionName, record);
    return;
  }
  const hasRecord = (field) => getSeasonRecord(field, record.id).updatedAt >= record.updatedAt;
  if (!(await waitUntilFieldListed(session, record.fieldId, hasRecord))) {
    throw new DomainError('offline', `The field list has not received season ${record.id}`);
  }
}

/**
 * Sends one queue item. Resolves to `{ record, supersededKeys }` or `{ failureReason }` once the
 * server has decided, and rejects if the item should be sent again. The server's record is on the
 * device before this resolves.
 */
export async function syncQueueItem(session, item, photoBase64) {
  await session.services.auth.authStateReady();
  if (!isSessionActive(session)) throw new DomainError('signInRequired', 'The session has ended');
  let result;
  try {
    const timeoutMs = photoBase64 ? PHOTO_TIMEOUT_MS : RECORD_TIMEOUT_MS;
    result = await rejectAfterTimeout(writeRecord(session, item, photoBase64), timeoutMs);
  } catch (error) {
    if (error.code === 'invalid-argument') return { failureReason: 'recordInvalid' };
    if (!REFUSAL_REASONS.includes(error.reason) || !isSessionActive(session)) throw error;
    return { failureReason: error.reason };
  }
  const { record, supersededKeys } = result;
  if (photoBase64 && record.photoUrl && !supersededKeys.includes('photoUrl')) {
    // Dated by the item, so that it counts as stale if a later version may have another photo.
    await writeCachedPhoto(session, { ...record, updatedAt: getSavedAt(item) }, photoBase64);
  }
  await storeRecord(session, item.collectionName, { ...record, syncStatus: 'synced' });
  return result;
}
