import {
  DOCUMENT_FORMAT,
  createRecordDocument,
  getPhotoPath,
  getEditableRecordKeys,
} from '@barazda/core';
import { doc, runTransaction } from 'firebase/firestore';
import { convertFirestoreError } from '../firestore/convertFirestoreError';

/**
 * A transaction is one request that fails when offline. A batch would instead wait in the SDK's own
 * in-memory queue and appear in snapshots as if the server had it.
 */
function runRequest(session, update) {
  return runTransaction(session.services.firestore, update, { maxAttempts: 1 }).catch((error) => {
    throw convertFirestoreError(error);
  });
}

function writeOwnRecord(session, { collectionName, record, isEdit }, photoBase64) {
  const { firestore } = session.services;
  return runRequest(session, async (transaction) => {
    transaction.set(doc(firestore, collectionName, record.id), createRecordDocument(record));
    const photoReference = doc(firestore, getPhotoPath(record.id));
    if (photoBase64) {
      transaction.set(photoReference, {
        schemaVersion: DOCUMENT_FORMAT.version,
        fieldId: record.fieldId,
        createdBy: record.createdBy,
        contentBase64: photoBase64,
      });
    } else if (collectionName === 'events' && isEdit && !record.photoUrl) {
      transaction.delete(photoReference);
    }
  });
}

function writeAsFieldOwner(session, { collectionName, record }) {
  const keys = getEditableRecordKeys(collectionName);
  return session.callFunction('updateRecordAsFieldOwner', {
    collectionName,
    recordId: record.id,
    changes: Object.fromEntries(keys.map((key) => [key, record[key] ?? null])),
  });
}

/** Writes a queue item to the server, atomically with its photo. */
export function writeRecord(session, item, photoBase64) {
  return item.record.createdBy === session.user.uid
    ? writeOwnRecord(session, item, photoBase64)
    : writeAsFieldOwner(session, item);
}
