import { createRecordDocument, isUserRecord } from '@barazda/core';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { convertRecordSnapshot } from '../../models/record.js';
import { applyRecordChanges } from './applyRecordChanges.js';

/** The stored `fieldId` of a user's record, or null for any other document. */
export async function findRecordFieldId({ collectionName, recordId }) {
  const record = (await collections[collectionName]().doc(recordId).get()).data();
  return record && isUserRecord(collectionName, record) ? record.fieldId : null;
}

/** Resolves to the stored `record`, and the `supersededKeys` of `changes` that a later edit holds. */
export function updateRecord({ collectionName, recordId, changes, editId, baseValues }) {
  const reference = collections[collectionName]().doc(recordId);
  return getDatabase().runTransaction(async (transaction) => {
    const stored = convertRecordSnapshot(await transaction.get(reference));
    const request = { changes, editId, baseValues, nowMs: Date.now() };
    const { record, supersededKeys } = applyRecordChanges(collectionName, stored, request);
    if (record !== stored) transaction.set(reference, createRecordDocument(record));
    if (stored.photoUrl && !record.photoUrl) transaction.delete(collections.photos().doc(recordId));
    return { record, supersededKeys };
  });
}
