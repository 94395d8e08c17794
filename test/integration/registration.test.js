import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRegistration } from '../../backend/website/createRegistration.js';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { fetchEmailLinks } from '../../dev/fetchEmailLinks.js';
import { getPorts, LOOPBACK_HOST } from '../../dev/stack/config.js';
import {
  createAnonymousClient,
  createTestEmail,
  createTestUser,
  getAdminAuth,
} from '../support/index.js';

const openRegistration = () => createRegistration(createAnonymousClient().auth);

test('a retry from a reloaded page completes an account whose creation got no response', async () => {
  const credentials = { email: createTestEmail(), password: 'a long password' };
  const { uid } = await getAdminAuth().createUser(credentials);
  await openRegistration()({ ...credentials, displayName: 'Test farmer' });
  assert.equal((await getAdminAuth().getUser(uid)).displayName, 'Test farmer');
  const links = await fetchEmailLinks(LOOPBACK_HOST, getPorts());
  assert.equal(links.find(({ email }) => email === credentials.email).mode, 'verifyEmail');
});

test('a retry saves a password that was changed in the form', async () => {
  const registerAccount = openRegistration();
  const values = { displayName: 'Test farmer', email: createTestEmail() };
  await registerAccount({ ...values, password: 'the first password' });
  await registerAccount({ ...values, password: 'the second password' });
  const signIn = (password) =>
    signInWithEmailAndPassword(createAnonymousClient().auth, values.email, password);
  await assert.rejects(signIn('the first password'));
  await signIn('the second password');
});

test('a verified account, or one with another password, stays as it is', async () => {
  const verifiedUser = await createTestUser();
  const unverifiedUser = await createTestUser({ isEmailVerified: false });
  for (const user of [verifiedUser, { ...unverifiedUser, password: 'another password' }]) {
    await assert.rejects(openRegistration()({ ...user, displayName: 'Other name' }), {
      code: 'auth/email-already-in-use',
    });
    assert.equal((await getAdminAuth().getUser(user.uid)).displayName, 'Test user');
  }
});
