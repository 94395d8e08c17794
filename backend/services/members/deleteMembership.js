import { DomainError } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { getMembershipReference } from '../../models/membership.js';

/** Removes a member or cancels an invitation. Idempotent; the member's records stay on the field. */
export async function deleteMembership({ owner, fieldId, email }) {
  const reference = getMembershipReference(fieldId, email);
  await getDatabase().runTransaction(async (transaction) => {
    const membership = (await transaction.get(reference)).data();
    if (!membership && email === owner.email) {
      throw new DomainError('cannotRemoveOwner', 'email is the address of the field owner.');
    }
    transaction.delete(reference);
    if (membership?.userId) {
      transaction.update(collections.fields().doc(fieldId), {
        memberIds: FieldValue.arrayRemove(membership.userId),
      });
    }
  });
}
