import { signInWithEmailAndPassword } from 'firebase/auth';
import {
  createTestField,
  createTestUser,
  getAdminDatabase,
  resetTestPassword,
} from '../support/index.js';
import { openSettings, readDeviceData } from './support/account.js';
import { expect, expectAccessible, getButton, pressButton, signIn, test } from './support/index.js';

const readProfile = async ({ uid }) => (await getAdminDatabase().doc(`users/${uid}`).get()).data();

test('sign-in names a missing input, wrong credentials and an unreachable service', async ({
  page,
  context,
}) => {
  const user = await createTestUser();
  const submitButton = page.getByRole('button', { name: 'Sign in' });
  await page.goto('/');
  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveCount(2);

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await submitButton.click();
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await submitButton.click();
  await expect(page.getByText('Cannot reach the sign-in service')).toBeVisible();
});

test('language and units follow the profile, which only its own user’s choice writes', async ({
  page,
  secondPage,
}) => {
  const [user, nextUser] = await Promise.all([createTestUser(), createTestUser()]);
  await createTestField(user, { name: 'North' });
  await Promise.all([signIn(page, user), signIn(secondPage, user)]);
  await openSettings(secondPage);
  await secondPage.context().setOffline(true);
  await secondPage.getByRole('radio', { name: 'Imperial' }).click();
  await secondPage.goto('about:blank');
  await secondPage.context().setOffline(false);
  await secondPage.goto('/');
  await openSettings(page);
  await page.getByRole('radio', { name: 'Magyar' }).click();
  await expect(secondPage.getByRole('button', { name: 'North' })).toContainText('29,65 ac');

  await pressButton(page, 'Kijelentkezés');
  await expect(getButton(page, 'Bejelentkezés')).toBeVisible();
  await signIn(page, nextUser);
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await expect
    .poll(() => readProfile(nextUser))
    .toEqual({ schemaVersion: 1, email: nextUser.email, displayName: nextUser.displayName });
  await expect.poll(() => readProfile(user)).toMatchObject({ locale: 'hu', units: 'imperial' });
});

test('while the sign-in service does not answer, the session opens and ends at once', async ({
  page,
}) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'North' });
  await signIn(page, user);
  await expect.poll(() => readDeviceData(page)).toContain('North');
  await page.route(/identitytoolkit/, () => {});
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'North' })).toBeVisible();

  await openSettings(page);
  await pressButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readDeviceData(page)).not.toContain(user.uid);
  await page.unroute(/identitytoolkit/);
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a password reset signs the app out and keeps drafts, until the account is deleted', async ({
  page,
}) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'North' });
  await Promise.all([page.waitForResponse(/acceptInvites/), signIn(page, user)]);
  await page.evaluate(async (uid) => {
    const cache = await globalThis.caches.open('barazda-files');
    await cache.put(`/barazda-files/users/${uid}/drafts/unsaved`, new Response(''));
    await cache.put(`/barazda-files/users/${uid}/fields/cached-photo`, new Response(''));
  }, user.uid);
  await openSettings(page);
  await pressButton(page, 'Change name');
  await resetTestPassword(user, 'the new password');
  await pressButton(page, 'Save');
  await expect(page.getByText('You have been signed out')).toBeVisible();
  await expect.poll(() => readDeviceData(page)).not.toMatch(/North|cached-photo/);
  expect(await readDeviceData(page)).toContain('drafts/unsaved');

  await signInWithEmailAndPassword(user.auth, user.email, 'the new password');
  await user.call('deleteAccount');
  await page.goto('/');
  await expect.poll(() => readDeviceData(page)).not.toContain(user.uid);
});
