import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';
import { getAdminApp } from '../../models/database.js';
import { deleteMatches, updateMatches } from './bulkWrites.js';
import { eraseOwnedFields } from './eraseOwnedFields.js';

/** The user's records are part of another farm's history, so they stay, without the name. */
async function leaveSharedFields(uid) {
  await updateMatches(collections.fields().where('memberIds', 'array-contains', uid), {
    memberIds: FieldValue.arrayRemove(uid),
  });
  await Promise.all([
    deleteMatches(collections.memberships().where('userId', '==', uid)),
    updateMatches(collections.events().where('createdBy', '==', uid), { createdByName: '' }),
    updateMatches(collections.markers().where('createdBy', '==', uid), { createdByName: '' }),
    updateMatches(collections.imports().where('createdBy', '==', uid), {
      createdByName: '',
      // Devices fetch only the imports that changed since their cached copy.
      updatedAt: FieldValue.serverTimestamp(),
    }),
  ]);
}

/** Idempotent. The sign-in is deleted last, so the user can repeat an interrupted deletion. */
export async function eraseAccount(uid) {
  await eraseOwnedFields(uid);
  await leaveSharedFields(uid);
  await collections.users().doc(uid).delete();
  try {
    await getAuth(getAdminApp()).deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
