import { DomainError } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { getMembershipReference } from '../../models/membership.js';

/** The member's records stay on the field. */
function revokeMembership(transaction, membership) {
  transaction.delete(membership.ref);
  if (!membership.get('userId')) return;
  transaction.update(collections.fields().doc(membership.get('fieldId')), {
    memberIds: FieldValue.arrayRemove(membership.get('userId')),
  });
}

/** The owner removes a member or cancels an invitation. Idempotent. */
export function deleteMembership(caller, { fieldId, email }) {
  return runAccountTransaction(caller, async (transaction) => {
    // Ownership never changes, so it needs no lock, on which parallel removals would deadlock.
    await requireFieldRole(caller, fieldId, 'owner');
    revokeMembership(transaction, await transaction.get(getMembershipReference(fieldId, email)));
  });
}

/** Finds the membership by `uid`: the caller's address may have changed since the invitation. */
export function deleteOwnMembership(caller, fieldId) {
  return runAccountTransaction(caller, async (transaction) => {
    const { ownerId } = await requireFieldRole(caller, fieldId, 'member');
    if (ownerId === caller.uid) {
      throw new DomainError('cannotRemoveOwner', 'email is the address of the field owner.');
    }
    const memberships = await transaction.get(
      collections.memberships().where('fieldId', '==', fieldId).where('userId', '==', caller.uid),
    );
    memberships.forEach((membership) => revokeMembership(transaction, membership));
  });
}
