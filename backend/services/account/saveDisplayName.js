import { DOCUMENT_FORMAT } from '@barazda/core';
import { getAuth } from 'firebase-admin/auth';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { getAdminApp } from '../../models/database.js';
import { updateMatches } from './bulkWrites.js';

/** Idempotent. Existing records keep the name that they were made under. */
export async function saveDisplayName(caller, displayName) {
  const { uid } = caller;
  await getAuth(getAdminApp()).updateUser(uid, { displayName });
  await runAccountTransaction(caller, (transaction) => {
    const changes = DOCUMENT_FORMAT.addVersion({ displayName });
    transaction.set(collections.users().doc(uid), changes, { merge: true });
  });
  await updateMatches(collections.memberships().where('userId', '==', uid), { displayName });
}
