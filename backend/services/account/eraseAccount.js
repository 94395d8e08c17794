import { DOCUMENT_FORMAT, listRecordTypes, splitIntoBatches } from '@barazda/core';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';
import { getAdminApp } from '../../models/database.js';
import { listOwnedFields } from '../../models/ownedFields.js';
import { deleteDocuments, deleteMatches, updateMatches } from './bulkWrites.js';

export const ERASURE_TIMEOUT_SECONDS = 540;

/** Deletes every document whose `parent` ('field' or 'user') has one of `parentIds`. */
function deleteChildren(parent, parentIds) {
  return Promise.all(
    listRecordTypes((type) => type.parent === parent).map(({ collectionName, parentKey }) => {
      const collection = collections[collectionName]();
      return parentKey
        ? deleteMatches(collection.where(parentKey, 'in', parentIds))
        : deleteDocuments(parentIds.map((parentId) => collection.doc(parentId)));
    }),
  );
}

async function eraseOwnedFields(uid) {
  // From here on, the rules and callables refuse members' writes.
  await updateMatches(collections.fields().where('ownerId', '==', uid), { deleted: true });

  for (const fields of splitIntoBatches(await listOwnedFields(uid))) {
    const fieldIds = fields.map(({ id }) => id);
    await deleteChildren('field', fieldIds);
    // The field goes last, so that a retry after a failure still finds what is left of its data.
    await deleteDocuments(fieldIds.map((fieldId) => collections.fields().doc(fieldId)));
  }
}

/** The user's records are part of another farm's history, so they stay, without the name. */
async function leaveSharedFields(uid) {
  await updateMatches(collections.fields().where('memberIds', 'array-contains', uid), {
    memberIds: FieldValue.arrayRemove(uid),
    viewerIds: FieldValue.arrayRemove(uid),
  });
  const memberships = collections.memberships().where('userId', '==', uid);
  const { docs } = await memberships.select('invitedEmail').get();
  for (const email of new Set(docs.map((membership) => membership.get('invitedEmail')))) {
    await deleteMatches(collections.teamGrants().where('email', '==', email));
  }
  await Promise.all([
    deleteMatches(memberships),
    ...listRecordTypes((type) => type.hasAuthor).map(({ collectionName, contentKeys }) =>
      updateMatches(collections[collectionName]().where('createdBy', '==', uid), {
        createdByName: '',
        // Devices fetch server-written documents by `updatedAt`. In a queued record, it decides
        // which edit wins.
        ...(!contentKeys && { updatedAt: FieldValue.serverTimestamp() }),
      }),
    ),
  ]);
}

/**
 * Idempotent. The tombstone comes first, because the rules and `runAccountTransaction` refuse the
 * account from then on. The sign-in is deleted last, so the user can repeat an interrupted deletion.
 */
export async function eraseAccount(uid) {
  const tombstone = collections.deletedAccounts().doc(uid);
  await tombstone.set(
    DOCUMENT_FORMAT.addVersion({ isErased: false, startedAt: FieldValue.serverTimestamp() }),
  );
  await eraseOwnedFields(uid);
  await leaveSharedFields(uid);
  await deleteChildren('user', [uid]);
  try {
    await getAuth(getAdminApp()).deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  await tombstone.update({ isErased: true });
}

/** Completes every deletion whose function has ended without finishing it. */
export async function resumeErasures() {
  const { docs } = await collections.deletedAccounts().where('isErased', '==', false).get();
  for (const tombstone of docs) {
    const ageMs = Date.now() - tombstone.get('startedAt').toMillis();
    if (ageMs > ERASURE_TIMEOUT_SECONDS * 1000) await eraseAccount(tombstone.id);
  }
}
