import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';
import {
  addTestMember,
  assertCallableError,
  createTestEmail,
  createTestField,
  createTestUser,
  getAdminAuth,
  resetTestPassword,
} from '../support/index.js';

const readDocument = async (user, path) =>
  (await getDocFromServer(doc(user.firestore, path))).data();

test('callables refuse a session from before a password reset, and a disabled account', async () => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user);
  const inviteMember = () => user.call('inviteMember', { fieldId, email: createTestEmail() });
  await resetTestPassword(user, 'the new password');
  await assertCallableError(inviteMember(), 'unauthenticated', 'sessionEnded');
  await assertCallableError(user.call('deleteAccount'), 'unauthenticated', 'sessionEnded');

  await signInWithEmailAndPassword(user.auth, user.email, 'the new password');
  await inviteMember();
  await getAdminAuth().updateUser(user.uid, { disabled: true });
  await assertCallableError(inviteMember(), 'unauthenticated', 'accountDisabled');
});

test('a new name reaches the profile, the members and what the same session creates next', async () => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  const renameAccount = (displayName) => owner.call('renameAccount', { displayName });
  await assertCallableError(renameAccount(' '), 'invalid-argument', 'displayNameRequired');
  await renameAccount(' New name ');
  const laterField = await createTestField(owner);

  const copies = [
    await getAdminAuth().getUser(owner.uid),
    await readDocument(owner, `users/${owner.uid}`),
    await readDocument(member, `memberships/${fieldId}_owner`),
    await readDocument(owner, `memberships/${laterField.fieldId}_owner`),
  ];
  assert.deepEqual(
    copies.map(({ displayName }) => displayName),
    Array(4).fill('New name'),
  );
});

test('only the owner restores a field, with its members, and may repeat the request', async () => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  await updateDoc(doc(owner.firestore, 'fields', fieldId), { deleted: true });
  await assertCallableError(member.call('restoreField', { fieldId }), 'permission-denied');
  await assertCallableError(
    owner.call('restoreField', { fieldId: 'unknown' }),
    'permission-denied',
  );
  await assert.rejects(readDocument(member, `fields/${fieldId}`), { code: 'permission-denied' });

  await owner.call('restoreField', { fieldId });
  await owner.call('restoreField', { fieldId });
  assert.equal((await readDocument(member, `fields/${fieldId}`)).deleted, false);
});
