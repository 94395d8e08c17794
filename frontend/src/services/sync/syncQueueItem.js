import { DomainError } from '@barazda/core';
import { isSessionActive } from '../firestore/isSessionActive';
import { loadDocument } from '../firestore/loadFromServer';
import { createRecordStore } from '../records/createRecordStore';
import { parseRecord } from '../records/parseRecord';
import { writeCachedPhoto } from '../records/photoCache';
import { writeRecord } from './writeRecord';

const RECORD_TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 180_000;

// Answers of the server that sending the same write again would not change.
const REFUSAL_REASONS = ['forbidden', 'recordSuperseded', 'recordInvalid', 'invalidRequest'];

/** The request is not cancelled. If it arrives late, `updatedAt` makes it harmless. */
function rejectAfterTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const error = new DomainError('offline', `No response within ${timeoutMs} ms`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** The rules refuse a stale write and a forbidden one alike; the server's copy tells them apart. */
async function resolveRefusal(session, { collectionName, record }, error) {
  const document = await loadDocument(session, `${collectionName}/${record.id}`);
  if (!isSessionActive(session)) throw error;
  if (!(document?.updatedAt > record.updatedAt)) return { failureReason: error.reason };
  await session.getService(createRecordStore).applyRecord(collectionName, parseRecord(document));
  return {};
}

/**
 * Sends one queue item. Resolves to `{ failureReason? }` once the server has decided, and rejects
 * if the item should be sent again. A synced record is in the record store before this resolves.
 */
export async function syncQueueItem(session, item, photoBase64) {
  await session.services.auth.authStateReady();
  if (!isSessionActive(session)) throw new DomainError('signInRequired', 'The session has ended');
  try {
    const timeoutMs = photoBase64 ? PHOTO_TIMEOUT_MS : RECORD_TIMEOUT_MS;
    await rejectAfterTimeout(writeRecord(session, item, photoBase64), timeoutMs);
  } catch (error) {
    if (error.code === 'invalid-argument') return { failureReason: 'recordInvalid' };
    if (!REFUSAL_REASONS.includes(error.reason)) throw error;
    return resolveRefusal(session, item, error);
  }
  const record = { ...item.record, syncStatus: 'synced' };
  if (photoBase64) await writeCachedPhoto(session, record, photoBase64);
  await session.getService(createRecordStore).applyRecord(item.collectionName, record);
  return {};
}
