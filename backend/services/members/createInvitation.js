import { DomainError } from '@barazda/core';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { buildMembership, getMembershipReference } from '../../models/membership.js';

/** Never looks `email` up, so neither the response nor its timing reveals an account. */
export async function createInvitation(caller, { fieldId, email }) {
  await requireFieldRole(caller, fieldId, 'owner');
  if (email === caller.email) {
    throw new DomainError('cannotInviteSelf', 'email is the address of the field owner.');
  }
  const reference = getMembershipReference(fieldId, email);
  await runAccountTransaction(caller, async (transaction, chargeQuota) => {
    const status = (await transaction.get(reference)).get('status');
    if (status) {
      throw new DomainError(
        status === 'active' ? 'alreadyMember' : 'alreadyInvited',
        `email already has a membership with status "${status}" on field ${fieldId}.`,
      );
    }
    chargeQuota({ invitations: 1 });
    transaction.create(reference, buildMembership({ fieldId, role: 'member', email }));
  });
}
