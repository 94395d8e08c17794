import { FieldValue } from 'firebase-admin/firestore';
import { createHttpsError } from '../../middleware/createHttpsError.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { buildCropChanges } from '../seasons/editSeason.js';

/** Undoes the owner's soft delete, which left the field's data and members in place. Idempotent. */
export function restoreDeletedField(caller, fieldId) {
  return runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const field = await transaction.get(collections.fields().doc(fieldId));
    if (field.get('ownerId') !== caller.uid) {
      const message = `The caller does not own field ${fieldId}.`;
      throw createHttpsError('permission-denied', 'forbidden', message);
    }
    if (!field.get('deleted')) return;
    chargeQuota({ fields: 1 });
    transaction.update(field.ref, {
      ...buildCropChanges({ ...field.data(), id: fieldId }),
      deleted: false,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
