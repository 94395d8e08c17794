import { MAX_INVITATION_FIELD_COUNT, splitIntoBatches } from '@barazda/core';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { buildMembership, writeFieldRole } from '../../models/membership.js';

async function activateBatch(transaction, caller, references) {
  // The owner can cancel an invitation after the query, so each one is read again under a lock.
  const invitations = (await transaction.getAll(...references)).filter(
    (snapshot) => snapshot.get('status') === 'invited',
  );
  if (invitations.length === 0) return 0;
  const fields = await transaction.getAll(
    ...invitations.map((invitation) => collections.fields().doc(invitation.get('fieldId'))),
    { fieldMask: ['deleted', 'memberIds'] },
  );

  let acceptedCount = 0;
  invitations.forEach((invitation, index) => {
    const field = fields[index];
    if (!field.exists || field.get('deleted') || field.get('memberIds').includes(caller.uid)) {
      transaction.delete(invitation.ref);
      return;
    }
    const membership = buildMembership({ ...invitation.data(), email: caller.email, user: caller });
    transaction.update(invitation.ref, membership);
    writeFieldRole(transaction, membership);
    acceptedCount += 1;
  });
  return acceptedCount;
}

/** Activates every invitation of `caller.email`, which must be verified. Returns their count. */
export async function activateInvitations(caller) {
  const { docs } = await collections
    .memberships()
    .where('invitedEmail', '==', caller.email)
    .where('status', '==', 'invited')
    .select()
    .get();
  let acceptedCount = 0;
  for (const batch of splitIntoBatches(docs, MAX_INVITATION_FIELD_COUNT)) {
    const references = batch.map(({ ref }) => ref);
    acceptedCount += await runAccountTransaction(caller, (transaction) =>
      activateBatch(transaction, caller, references),
    );
  }
  return acceptedCount;
}
