import { DOCUMENT_FORMAT, DomainError } from '@barazda/core';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import {
  buildMembership,
  getMembershipReference,
  getTeamGrantReference,
} from '../../models/membership.js';

/** Each grant adds a write to the commit that creates a field. */
const MAX_GRANT_COUNT = 100;

export const queryTeamGrants = (ownerId) =>
  collections.teamGrants().where('ownerId', '==', ownerId);

/** From now on, every field that the caller creates invites `email` with `role`. Idempotent. */
export function saveTeamGrant(caller, { email, role = 'member' }) {
  return runAccountTransaction(caller, async (transaction) => {
    const { docs } = await transaction.get(queryTeamGrants(caller.uid));
    if (docs.filter((grant) => grant.get('email') !== email).length >= MAX_GRANT_COUNT) {
      throw new DomainError('teamTooLarge', `The caller has ${MAX_GRANT_COUNT} team grants.`, {
        limit: MAX_GRANT_COUNT,
      });
    }
    transaction.set(
      getTeamGrantReference(caller.uid, email),
      DOCUMENT_FORMAT.addVersion({ ownerId: caller.uid, email, role }),
    );
  });
}

export function writeGrantedInvitations(transaction, grants, fieldId) {
  for (const grant of grants) {
    transaction.set(getMembershipReference(fieldId, grant.get('email')), {
      ...buildMembership({ ...grant.data(), fieldId }),
      isAutomatic: true,
    });
  }
}
