import { createHash } from 'node:crypto';
import { DOCUMENT_FORMAT } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from './collections.js';

/** The id is derived from `email`, so a field has at most one membership per address. */
export function getMembershipReference(fieldId, email) {
  const emailHash = createHash('sha256').update(email).digest('hex').slice(0, 32);
  return collections.memberships().doc(`${fieldId}_${emailHash}`);
}

export function getOwnerMembershipReference(fieldId) {
  return collections.memberships().doc(`${fieldId}_owner`);
}

/** An active membership of `user`, or an invitation of `email` if `user` is absent. */
export function buildMembership({ fieldId, role, email, user }) {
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
