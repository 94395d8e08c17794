import { fetchEmailLinks } from '../../dev/fetchEmailLinks.js';
import { getPorts, LOOPBACK_HOST } from '../../dev/stack/config.js';
import {
  createTestEmail,
  createTestField,
  createTestUser,
  getAdminAuth,
  getAdminDatabase,
} from '../support/index.js';
import { loseNextResponse, openSettings, readDeviceData } from './support/account.js';
import {
  downloadFile,
  expect,
  expectAccessible,
  getButton,
  getInput,
  goBack,
  pressButton,
  signIn,
  test,
} from './support/index.js';

const getPasswordInput = (page) => page.getByLabel('Password', { exact: true });

/** Presses a control of the Sign-in screen, and resolves to the website page that it opens. */
async function openWebsite(page, name) {
  await page.goto('/');
  const [website] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByText(name).click(),
  ]);
  return website;
}

async function openEmailLink(page, email, mode) {
  const links = await fetchEmailLinks(LOOPBACK_HOST, getPorts());
  await page.goto(links.find((link) => link.email === email && link.mode === mode).url);
}

test('Acceptance check 1: first sign-in', async ({ page }) => {
  const user = { email: createTestEmail(), password: 'a long password' };
  const website = await openWebsite(page, 'Register on the website');
  await pressButton(website, 'Register');
  await expect(website.getByText('Enter your name')).toBeVisible();
  await getInput(website, 'Name').fill('Test farmer');
  await getInput(website, 'E-mail').fill(user.email);
  await getPasswordInput(website).fill('a mistyped password');
  await loseNextResponse(website, /accounts:signUp/);
  await pressButton(website, 'Register');
  await expect(website.getByText('No connection')).toBeVisible();
  await getPasswordInput(website).fill(user.password);
  await pressButton(website, 'Register');
  await expect(website.getByText('Your account is ready')).toBeVisible();

  await openEmailLink(website, user.email, 'verifyEmail');
  await expect(website.getByText('Your e-mail is verified')).toBeVisible();
  expect(await getAdminAuth().getUserByEmail(user.email)).toMatchObject({
    displayName: 'Test farmer',
    emailVerified: true,
  });

  await signIn(page, user);
  await expect(page.getByText('No fields yet — add your first field')).toBeVisible();
});

test('Acceptance check 2: register link', async ({ page }) => {
  const website = await openWebsite(page, 'Register on the website');
  await expect(website.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await expectAccessible(website);
  await website.getByText('Magyar').click();
  await expect(website.locator('html')).toHaveAttribute('lang', 'hu');
  await expect(getInput(website, 'Név')).toBeVisible();
  await website.screenshot({ path: test.info().outputPath('registration.png') });

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getInput(page, 'Name')).toHaveCount(0);
});

test('a forgotten password is reset on the website', async ({ page }) => {
  const { email } = await createTestUser();
  const website = await openWebsite(page, /^Forgot/);
  await getInput(website, 'E-mail').fill(email);
  await pressButton(website, 'Send the link');
  await expect(website.getByText('Check your inbox')).toBeVisible();

  await openEmailLink(website, email, 'resetPassword');
  await getPasswordInput(website).fill('the new password');
  await pressButton(website, 'Save password');
  await expect(website.getByText('Your password is changed')).toBeVisible();
  await website.reload();
  await expect(website.getByText('This link has already been used')).toBeVisible();

  await signIn(page, { email, password: 'the new password' });
  await expect(page.getByText('No fields yet')).toBeVisible();
});

test('deleting the account offers the export, then erases the server and every device', async ({
  page,
  secondPage,
}) => {
  const user = await createTestUser();
  const { fieldId, name } = await createTestField(user);
  const deletedField = await createTestField(user, { name: 'Sold' });
  await getAdminDatabase().doc(`fields/${deletedField.fieldId}`).update({ deleted: true });
  await Promise.all([signIn(page, user), signIn(secondPage, user)]);
  await expect(secondPage.getByRole('button', { name })).toBeVisible();
  await openSettings(page);
  await pressButton(page, /^Delete account/);
  await expect(page.getByText('The field you own is deleted')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: test.info().outputPath('delete-account.png') });

  await pressButton(page, 'Export my data');
  await page.screenshot({ path: test.info().outputPath('export.png') });
  expect((await downloadFile(page, 'Export')).toString('latin1')).toMatch(/sold\/records/i);
  await goBack(page);

  async function submitDeletion(password) {
    await page.getByLabel('Enter your password to confirm').fill(password);
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete permanently');
  }
  await submitDeletion('not the password');
  await expect(page.getByText(/^Wrong/)).toBeVisible();
  await loseNextResponse(page, /deleteAccount$/);
  await submitDeletion(user.password);
  for (const device of [page, secondPage]) {
    await expect(device.getByText('Your account has been deleted')).toBeVisible();
    await expect.poll(() => readDeviceData(device)).not.toContain(user.uid);
  }
  expect((await getAdminDatabase().doc(`fields/${fieldId}`).get()).exists).toBe(false);
});
