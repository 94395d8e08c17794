import { DomainError } from '@barazda/core';
import { getDatabase } from '../../models/database.js';
import { buildMembership, getMembershipReference } from '../../models/membership.js';

/** Never looks `email` up, so neither the response nor its timing reveals an account. */
export async function createInvitation({ owner, fieldId, email }) {
  if (email === owner.email) {
    throw new DomainError('cannotInviteSelf', 'email is the address of the field owner.');
  }
  const reference = getMembershipReference(fieldId, email);
  await getDatabase().runTransaction(async (transaction) => {
    const status = (await transaction.get(reference)).get('status');
    if (status) {
      throw new DomainError(
        status === 'active' ? 'alreadyMember' : 'alreadyInvited',
        `email already has a membership with status "${status}" on field ${fieldId}.`,
      );
    }
    transaction.create(reference, buildMembership({ fieldId, role: 'member', email }));
  });
}
