import {
  DOCUMENT_FORMAT,
  applyQueueItem,
  createRecordDocument,
  getPhotoPath,
  listQueuedEdits,
} from '@barazda/core';
import { deleteField, doc, runTransaction } from 'firebase/firestore';
import isEqual from 'react-fast-compare';
import { convertFirestoreError } from '../firestore/convertFirestoreError';
import { convertSnapshot } from '../firestore/convertSnapshot';
import { loadDocument } from '../firestore/loadFromServer';
import { parseRecord } from '../records/parseRecord';
import { createRecordQueue } from './createRecordQueue';
import { createReplacedItem } from './queueItems';

// The rules run before the transaction's precondition, so a concurrent write can look like a refusal.
const CONFLICT_CODES = ['aborted', 'already-exists', 'failed-precondition', 'permission-denied'];

/** Records that are stored inside another document, which only the server writes. */
const SAVING_CALLABLES = { seasons: 'saveSeason', prices: 'savePrice' };

function createUpdate(stored, record) {
  const [before, after] = [stored, record].map(createRecordDocument);
  const changedKeys = Object.keys({ ...before, ...after }).filter(
    (key) => !isEqual(before[key], after[key]),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, after[key] ?? deleteField()]));
}

/** Runs before the write, so that neither a lost reply nor a crash can lose the replaced version. */
async function keepReplacedVersion(session, item, stored) {
  const replaced = createReplacedItem(item, stored, session.user.uid);
  if (!replaced) return;
  const photo = replaced.hasPhoto ? await loadDocument(session, getPhotoPath(stored.id)) : null;
  await session.getService(createRecordQueue).addItem(replaced.item, photo?.contentBase64);
}

function writeQueueItem({ firestore, transaction }, item, stored, photoBase64) {
  const { record: merged, appliedKeys, supersededKeys } = applyQueueItem(item, stored);
  if (merged === stored) return { record: stored, supersededKeys };

  const record = { ...merged };
  if (!photoBase64 && !stored?.photoUrl) delete record.photoUrl;
  const reference = doc(firestore, item.collectionName, record.id);
  if (stored) transaction.update(reference, createUpdate(stored, record));
  else transaction.set(reference, createRecordDocument(record));

  const photoReference = doc(firestore, getPhotoPath(record.id));
  if (record.photoUrl && photoBase64 && (!stored || appliedKeys.includes('photoUrl'))) {
    const { fieldId, createdBy } = record;
    const photo = { fieldId, createdBy, contentBase64: photoBase64 };
    transaction.set(photoReference, DOCUMENT_FORMAT.addVersion(photo));
  } else if (stored?.photoUrl && !record.photoUrl) {
    transaction.delete(photoReference);
  }
  return { record, supersededKeys };
}

/**
 * A transaction fails when offline. A batch would instead wait in the SDK's own in-memory queue and
 * appear in snapshots as if the server had it. A refusal counts once it repeats on the same version.
 */
async function writeOwnRecord(session, item, photoBase64, refusedUpdatedAt) {
  const { firestore } = session.services;
  let storedUpdatedAt = refusedUpdatedAt;

  async function mergeItem(transaction) {
    const snapshot = await transaction.get(doc(firestore, item.collectionName, item.record.id));
    const stored = snapshot.exists() ? parseRecord(convertSnapshot(snapshot)) : null;
    storedUpdatedAt = stored?.updatedAt ?? null;
    if (stored) await keepReplacedVersion(session, item, stored);
    return writeQueueItem({ firestore, transaction }, item, stored, photoBase64);
  }

  try {
    return await runTransaction(firestore, mergeItem, { maxAttempts: 1 });
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code) && storedUpdatedAt !== refusedUpdatedAt) {
      return writeOwnRecord(session, item, photoBase64, storedUpdatedAt);
    }
    throw convertFirestoreError(error);
  }
}

/** The callable changes only the version `updatedAt`, and returns any other as stale. */
async function sendEdits(session, item, callableName) {
  async function sendEdit(edit, updatedAt) {
    const reply = await session
      .callFunction(callableName, {
        collectionName: item.collectionName,
        recordId: item.record.id,
        changes: { ...edit.changes, updatedAt: edit.editedAt },
        baseValues: { ...edit.baseValues, updatedAt },
        ...(edit.id && { editId: edit.id }),
      })
      .catch((error) => {
        if (error.reason === 'recordSuperseded') return error.details;
        throw error;
      });
    const record = parseRecord(reply.record);
    // Also after a replay, whose record is the version that the item's next edit changes.
    await keepReplacedVersion(session, item, record);
    return reply.isStale ? sendEdit(edit, record.updatedAt) : { ...reply, record };
  }

  const result = { record: item.record, supersededKeys: [] };
  for (const edit of listQueuedEdits(item)) {
    const { record, supersededKeys } = await sendEdit(edit, result.record.updatedAt);
    result.record = record;
    result.supersededKeys.push(...supersededKeys);
  }
  return result;
}

/**
 * Merges a queue item into the server's record, atomically with its photo. Resolves to the stored
 * `record` and the item's `supersededKeys`.
 */
export function writeRecord(session, item, photoBase64) {
  const callableName = SAVING_CALLABLES[item.collectionName];
  if (callableName) return sendEdits(session, item, callableName);
  return item.record.createdBy === session.user.uid
    ? writeOwnRecord(session, item, photoBase64)
    : sendEdits(session, item, 'updateRecordAsFieldOwner');
}
