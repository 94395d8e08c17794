import { splitIntoBatches } from '@barazda/core';
import { group, union } from 'd3-array';
import { collections } from '../../models/collections.js';
import { listOwnedFields } from '../../models/ownedFields.js';
import { queryTeamGrants } from './teamGrants.js';

/**
 * Everyone with whom `ownerId` shares a field or future fields. `role` is 'viewer' only for a person
 * who can write nowhere, and `userId` is null until they have accepted an invitation.
 */
export async function loadTeam(ownerId) {
  const fields = (await listOwnedFields(ownerId)).filter(({ deleted }) => !deleted);
  const [grants, ...membershipBatches] = (
    await Promise.all([
      queryTeamGrants(ownerId).get(),
      ...splitIntoBatches(fields.map(({ id }) => id)).map((fieldIds) =>
        collections.memberships().where('fieldId', 'in', fieldIds).get(),
      ),
    ])
  ).map(({ docs }) => docs.map((document) => document.data()));
  const membershipsByEmail = group(
    membershipBatches.flat().filter(({ role }) => role !== 'owner'),
    ({ invitedEmail }) => invitedEmail,
  );
  const grantsByEmail = new Map(grants.map((grant) => [grant.email, grant]));

  return [...union(membershipsByEmail.keys(), grantsByEmail.keys())].sort().map((email) => {
    const memberships = membershipsByEmail.get(email) ?? [];
    const grant = grantsByEmail.get(email);
    const accepted = memberships.find(({ status }) => status === 'active');
    return {
      email,
      userId: accepted?.userId ?? null,
      displayName: accepted?.displayName || email,
      role: [grant, ...memberships].some((access) => access?.role === 'member')
        ? 'member'
        : 'viewer',
      fieldIds: memberships.map(({ fieldId }) => fieldId),
      readOnlyFieldCount: memberships.filter(({ role }) => role === 'viewer').length,
      hasFutureFields: Boolean(grant),
    };
  });
}
