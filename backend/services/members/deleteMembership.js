import { DomainError, MAX_INVITATION_FIELD_COUNT, splitIntoBatches } from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import {
  getMembershipReference,
  getTeamGrantReference,
  writeFieldRole,
} from '../../models/membership.js';
import { listOwnedFields } from '../../models/ownedFields.js';

/** The member's records stay on the field. */
function revokeMembership(transaction, membership) {
  transaction.delete(membership.ref);
  writeFieldRole(transaction, { ...membership.data(), role: null });
}

/** The owner removes a member or cancels an invitation. Idempotent. */
export function deleteMembership(caller, { fieldId, email }) {
  return runAccountTransaction(caller, async (transaction) => {
    // Ownership never changes, so it needs no lock, on which parallel removals would deadlock.
    await requireFieldRole(caller, fieldId, 'owner');
    revokeMembership(transaction, await transaction.get(getMembershipReference(fieldId, email)));
  });
}

/**
 * Removes `email` from the caller's future fields and from all but `keptFieldIds`. That includes
 * deleted fields, so restoring one lets nobody back in. Idempotent.
 */
export async function deleteMembershipsExcept(caller, { email, keptFieldIds }) {
  await getTeamGrantReference(caller.uid, email).delete();
  const references = (await listOwnedFields(caller.uid))
    .filter(({ id }) => !keptFieldIds.includes(id))
    .map(({ id }) => getMembershipReference(id, email));
  for (const batch of splitIntoBatches(references, MAX_INVITATION_FIELD_COUNT)) {
    await runAccountTransaction(caller, async (transaction) => {
      for (const membership of await transaction.getAll(...batch)) {
        if (membership.exists) revokeMembership(transaction, membership);
      }
    });
  }
}

/**
 * Finds the membership by `uid`: the caller's address may have changed since the invitation.
 * Leaving is also the only way to stop receiving that owner's future fields.
 */
export function deleteOwnMembership(caller, fieldId) {
  return runAccountTransaction(caller, async (transaction) => {
    const { ownerId } = await requireFieldRole(caller, fieldId, 'viewer');
    if (ownerId === caller.uid) {
      throw new DomainError('cannotRemoveOwner', 'email is the address of the field owner.');
    }
    const memberships = await transaction.get(
      collections.memberships().where('fieldId', '==', fieldId).where('userId', '==', caller.uid),
    );
    for (const membership of memberships.docs) {
      revokeMembership(transaction, membership);
      transaction.delete(getTeamGrantReference(ownerId, membership.get('invitedEmail')));
    }
  });
}
