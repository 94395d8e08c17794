import { collection, query, where } from 'firebase/firestore';
import { getFieldCacheKey } from '../cache/storageKeys';
import { getLiveDocument, getLiveQuery } from '../firestore/liveSources';

/** The live source of a field's members and invitations, which only its owner may read. */
export function getMembershipsSource(session, fieldId) {
  return getLiveQuery(session, {
    cacheKey: getFieldCacheKey(fieldId, 'memberships'),
    createQuery: (firestore) =>
      query(collection(firestore, 'memberships'), where('fieldId', '==', fieldId)),
  });
}

/** The live source of the `{ name, email }` of a field's owner, which every member may read. */
export function getOwnerSource(session, fieldId) {
  return getLiveDocument(session, {
    cacheKey: getFieldCacheKey(fieldId, 'owner'),
    path: `memberships/${fieldId}_owner`,
    parse: ({ displayName, invitedEmail: email }) => ({ name: displayName || email, email }),
  });
}

export function removeMembership(session, { fieldId, invitedEmail }) {
  return session.callFunction('removeMember', { fieldId, email: invitedEmail });
}

export async function leaveField(session, fieldId) {
  try {
    await removeMembership(session, { fieldId, invitedEmail: session.user.email });
  } catch (error) {
    // An earlier attempt, whose response was lost, has ended the membership.
    if (error.reason !== 'forbidden') throw error;
  }
}
