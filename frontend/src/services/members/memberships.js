import { MAX_INVITATION_FIELD_COUNT } from '@barazda/core';
import { collection, query, where } from 'firebase/firestore';
import { getFieldCacheKey } from '../cache/storageKeys';
import { getLiveDocument, getLiveQuery } from '../firestore/liveSources';

const DUPLICATE_REASONS = ['alreadyInvited', 'alreadyMember'];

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

/**
 * Invites `email` to each of `fieldIds` and resolves to the number of new invitations. Fields that
 * already have the address are skipped, so a retry is safe; if all of them do, it rejects.
 */
export async function inviteToFields(session, { email, fieldIds, onProgress }) {
  let invitedCount = 0;
  let duplicateError;
  for (let start = 0; start < fieldIds.length; start += MAX_INVITATION_FIELD_COUNT) {
    onProgress(start / fieldIds.length);
    const [fieldId, ...otherFieldIds] = fieldIds.slice(start, start + MAX_INVITATION_FIELD_COUNT);
    const request = { fieldId, otherFieldIds, email };
    try {
      invitedCount += (await session.callFunction('inviteMember', request)).invitedCount;
    } catch (error) {
      if (!DUPLICATE_REASONS.includes(error.reason)) throw error;
      duplicateError = error;
    }
  }
  if (invitedCount === 0) throw duplicateError;
  return invitedCount;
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
