import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { convertFirestoreError } from '../firestore/convertFirestoreError';
import { waitUntilFieldListed } from './fieldList';

/** Resolves to `{ fieldId, areaHa, cellCount }` once the field can be opened. */
export async function saveField(session, request) {
  const result = await session.callFunction('saveField', request);
  // An earlier attempt succeeded without a response, and the form may have changed since.
  if (result.isExisting) {
    return saveField(session, {
      ...request,
      fieldId: result.fieldId,
      baseBoundary: request.boundary,
    });
  }
  await waitUntilFieldListed(session, result.fieldId);
  return result;
}

export async function deleteField(session, fieldId) {
  const { firestore } = session.services;
  try {
    // Without a connection a transaction fails, whereas updateDoc would stay pending.
    await runTransaction(
      firestore,
      async (transaction) => {
        transaction.update(doc(firestore, 'fields', fieldId), {
          deleted: true,
          updatedAt: serverTimestamp(),
        });
      },
      { maxAttempts: 1 },
    );
  } catch (error) {
    throw convertFirestoreError(error);
  }
}
