import { DomainError } from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { buildMembership, getMembershipReference } from '../../models/membership.js';

/**
 * Invites `email` to those of `fieldIds` that lack it, in one commit, and returns their count.
 * Never looks `email` up, so neither the response nor its timing reveals an account.
 */
export async function createInvitations(caller, fieldIds, email) {
  await Promise.all(fieldIds.map((fieldId) => requireFieldRole(caller, fieldId, 'owner')));
  if (email === caller.email) {
    throw new DomainError('cannotInviteSelf', 'email is the address of the field owner.');
  }
  return runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const memberships = await transaction.getAll(
      ...fieldIds.map((fieldId) => getMembershipReference(fieldId, email)),
    );
    const newFieldIds = fieldIds.filter((fieldId, index) => !memberships[index].exists);
    if (newFieldIds.length === 0) {
      const status = memberships[0].get('status');
      throw new DomainError(
        status === 'active' ? 'alreadyMember' : 'alreadyInvited',
        `email already has a membership with status "${status}" on field ${fieldIds[0]}.`,
      );
    }
    chargeQuota({ invitations: newFieldIds.length });
    for (const fieldId of newFieldIds) {
      const invitation = buildMembership({ fieldId, role: 'member', email });
      transaction.create(getMembershipReference(fieldId, email), invitation);
    }
    return newFieldIds.length;
  });
}
