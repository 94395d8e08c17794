import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import { expect, expectAccessible, signIn, test } from './support/index.js';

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

test('language and units apply at once, survive a restart and reach a new device', async ({
  page,
  secondPage,
}) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'North' });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Magyar' }).click();
  await expect(page.getByText('Mértékegységek')).toBeVisible();
  const readProfile = async () => (await getAdminDatabase().doc(`users/${user.uid}`).get()).data();
  await expect.poll(readProfile).toMatchObject({ locale: 'hu', units: 'imperial' });

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'North' })).toContainText('29,65 ac');
  await signIn(secondPage, user);
  await expect(secondPage.getByRole('button', { name: 'North' })).toContainText('29,65 ac');

  await page.getByRole('tab', { name: 'Beállítások' }).click();
  await page.getByRole('button', { name: 'Kijelentkezés' }).click();
  await expect(page.getByRole('button', { name: 'Bejelentkezés' })).toBeVisible();
});

test('the stored session opens while the sign-in service does not answer', async ({ page }) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'North' });
  await signIn(page, user);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(globalThis.localStorage)))
    .toContain('North');
  await page.route(/identitytoolkit/, () => {});
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'North' })).toBeVisible();
});
