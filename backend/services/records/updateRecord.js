import { createRecordDocument } from '@barazda/core';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { convertRecordSnapshot } from '../../models/record.js';
import { applyRecordChanges } from './applyRecordChanges.js';

/** The stored `fieldId` of a marker or user event, or null for any other document. */
export async function findRecordFieldId({ collectionName, recordId }) {
  const record = (await collections[collectionName]().doc(recordId).get()).data();
  const isUserRecord = record && (collectionName === 'markers' || record.source === 'user');
  return isUserRecord ? record.fieldId : null;
}

export function updateRecord({ collectionName, recordId, changes }) {
  const reference = collections[collectionName]().doc(recordId);
  return getDatabase().runTransaction(async (transaction) => {
    const stored = convertRecordSnapshot(await transaction.get(reference));
    const record = applyRecordChanges({ collectionName, stored, changes, nowMs: Date.now() });
    transaction.set(reference, createRecordDocument(record));
    if (stored.photoUrl && !record.photoUrl) transaction.delete(collections.photos().doc(recordId));
  });
}
