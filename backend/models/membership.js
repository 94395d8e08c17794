import { createHash } from 'node:crypto';
import { DOCUMENT_FORMAT } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from './collections.js';

const hashEmail = (email) => createHash('sha256').update(email).digest('hex').slice(0, 32);

/** The id is derived from `email`, so a field has at most one membership per address. */
export const getMembershipReference = (fieldId, email) =>
  collections.memberships().doc(`${fieldId}_${hashEmail(email)}`);

export const getTeamGrantReference = (ownerId, email) =>
  collections.teamGrants().doc(`${ownerId}_${hashEmail(email)}`);

export function getOwnerMembershipReference(fieldId) {
  return collections.memberships().doc(`${fieldId}_owner`);
}

/** An active membership of `user`, or an invitation of `email` if `user` is absent. */
export function buildMembership({ fieldId, role = 'member', email, user }) {
  return {
    fieldId,
    role,
    invitedEmail: email,
    status: user ? 'active' : 'invited',
    userId: user?.uid ?? null,
    displayName: user?.displayName ?? null,
    updatedAt: FieldValue.serverTimestamp(),
    schemaVersion: DOCUMENT_FORMAT.version,
  };
}

/** Mirrors an active membership on its field, where the rules read it. A null `role` ends access. */
export function writeFieldRole(transaction, { fieldId, userId, role }) {
  if (!userId) return;
  const setListed = (isListed) =>
    isListed ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
  transaction.update(collections.fields().doc(fieldId), {
    memberIds: setListed(role !== null),
    viewerIds: setListed(role === 'viewer'),
  });
}
