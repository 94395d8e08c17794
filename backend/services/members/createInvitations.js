import { DomainError, MAX_INVITATION_FIELD_COUNT, splitIntoBatches } from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import {
  buildMembership,
  getMembershipReference,
  writeFieldRole,
} from '../../models/membership.js';
import { listOwnedFields } from '../../models/ownedFields.js';
import { saveTeamGrant } from './teamGrants.js';

/**
 * In one commit, invites `email` to those of `fields` that lack it, and gives the other memberships
 * `role`, if that is stated. Returns the number of changed fields and the first earlier status.
 * Never looks `email` up, so neither the response nor its timing reveals an account.
 */
function writeInvitations(caller, fields, { email, role }) {
  return runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const memberships = await transaction.getAll(
      ...fields.map(({ id }) => getMembershipReference(id, email)),
    );
    let invitedCount = 0;
    fields.forEach(({ id: fieldId, deleted }, index) => {
      const membership = memberships[index];
      if (membership.exists && role && role !== membership.get('role')) {
        transaction.update(membership.ref, { role });
        writeFieldRole(transaction, { ...membership.data(), role });
        invitedCount += 1;
      } else if (!membership.exists && !deleted) {
        transaction.create(membership.ref, buildMembership({ fieldId, role, email }));
        invitedCount += 1;
      }
    });
    chargeQuota({ invitations: invitedCount });
    return { invitedCount, status: memberships[0].get('status') };
  });
}

function assertOtherAddress(caller, { email }) {
  if (email !== caller.email) return;
  throw new DomainError('cannotInviteSelf', 'email is the address of the field owner.');
}

/** All of `fieldIds` or none. Returns the number of changed fields, and rejects if that is zero. */
export async function inviteToFields(caller, fieldIds, invitation) {
  const fields = await Promise.all(
    fieldIds.map((fieldId) => requireFieldRole(caller, fieldId, 'owner')),
  );
  assertOtherAddress(caller, invitation);
  const { invitedCount, status } = await writeInvitations(caller, fields, invitation);
  if (invitedCount > 0) return invitedCount;
  throw new DomainError(
    status === 'active' ? 'alreadyMember' : 'alreadyInvited',
    `email already has a membership with status "${status}" on field ${fieldIds[0]}.`,
  );
}

/** Idempotent. The grant comes first, so that a field created meanwhile is not missed. */
export async function inviteToAllFields(caller, invitation) {
  assertOtherAddress(caller, invitation);
  await saveTeamGrant(caller, invitation);
  const fields = await listOwnedFields(caller.uid);
  let invitedCount = 0;
  for (const batch of splitIntoBatches(fields, MAX_INVITATION_FIELD_COUNT)) {
    invitedCount += (await writeInvitations(caller, batch, invitation)).invitedCount;
  }
  return invitedCount;
}
