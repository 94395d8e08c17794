import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import { addTestMember, createTestField, createTestUser, getAdminAuth } from '../support/index.js';
import { openSettings } from './support/account.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  pressButton,
  signIn,
  test,
} from './support/index.js';

test('Acceptance check 11: member rights', async ({ page, secondPage: memberPage }) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  await Promise.all([signIn(page, owner), signIn(memberPage, member)]);

  await expect(memberPage.getByRole('button', { name })).toContainText('Member');
  await openField(memberPage, name);
  await expect(getButton(memberPage, 'Add marker')).toBeVisible();
  await expect(getButton(memberPage, 'Members')).toHaveCount(0);
  await getButton(memberPage, 'Field menu').click();
  await expect(getButton(memberPage.getByRole('dialog'), 'Close')).toBeVisible();
  await expect(getButton(memberPage, /Delete field|Edit field/)).toHaveCount(0);

  const reference = doc(member.firestore, 'fields', fieldId);
  const forbidden = { code: 'permission-denied' };
  await expect(updateDoc(reference, { deleted: true })).rejects.toMatchObject(forbidden);
  await expect(deleteDoc(reference)).rejects.toMatchObject(forbidden);

  await openField(page, name);
  await getButton(page, 'Field menu').click();
  await getButton(page, /Delete field/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No fields yet — add your first field')).toBeVisible();
  await expect(memberPage.getByTestId('grid-cells')).toHaveCount(0);
});

test('an invitation to two fields waits for verification, and removal ends access', async ({
  page,
  secondPage: memberPage,
}) => {
  const owner = await createTestUser();
  const member = await createTestUser({ displayName: 'Test member', isEmailVerified: false });
  for (const name of ['North', 'South', 'West']) await createTestField(owner, { name });
  await Promise.all([signIn(page, owner), signIn(memberPage, member)]);

  async function inviteEmail(email) {
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await getButton(page, 'Invite').click();
  }
  await openField(page, 'North');
  await getButton(page, 'Members').click();
  await inviteEmail(owner.email);
  await expect(page.getByRole('alert')).toContainText('That is your own address');
  await getButton(page, /Chosen fields/).click();
  await page.getByRole('checkbox', { name: /South/ }).click();
  await getButton(page, /^Done/).click();
  await inviteEmail(member.email.toUpperCase());
  await expect(page.getByRole('dialog')).toContainText(`Register with ${member.email}`);
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await getButton(memberPage, 'Resend link').click();
  await expect(memberPage.getByText('Link sent.')).toBeVisible();
  await getButton(memberPage, 'I have verified').click();
  await expect(memberPage.getByText('Not verified yet')).toBeVisible();
  await expect(memberPage.getByText('No fields yet')).toBeVisible();
  await getAdminAuth().updateUser(member.uid, { emailVerified: true });
  await getButton(memberPage, 'I have verified').click();
  await expect(getButton(memberPage, /North|South|West/)).toHaveCount(2);

  await getButton(page, `Remove ${member.email}`).click();
  await getButton(page, 'Remove member').click();
  await expect(page.getByText('Test member')).toBeHidden();
  await expect(getButton(memberPage, /North|South|West/)).toHaveText([/South/]);
});

test('an open app follows an invitation, a new name and a restored field, and can leave', async ({
  page,
  secondPage: memberPage,
}) => {
  const [owner, member] = await Promise.all([createTestUser(), createTestUser()]);
  const { fieldId, name } = await createTestField(owner);
  await Promise.all([
    signIn(page, owner),
    memberPage.waitForResponse(/acceptInvites/),
    signIn(memberPage, member),
  ]);
  await owner.call('inviteMember', { fieldId, email: member.email });
  const sharedCard = memberPage.getByRole('button', { name });
  await expect(sharedCard).toContainText('Shared by Test user');

  await updateDoc(doc(owner.firestore, 'fields', fieldId), { deleted: true });
  await expect(sharedCard).toBeHidden();
  await openSettings(page);
  await pressButton(page, 'Change name');
  await getInput(page, 'Name').fill('New name');
  await pressButton(page, 'Save');
  await expect(page.getByText('New name')).toBeVisible();
  await pressButton(page, /^Deleted fields/);
  await pressButton(page, 'Restore');
  await expect(page.getByText('No deleted fields')).toBeVisible();
  await expect(sharedCard).toContainText('Shared by New name');

  await sharedCard.click();
  await pressButton(memberPage, 'Field menu');
  await expect(memberPage.getByText(owner.email)).toBeVisible();
  await pressButton(memberPage, 'Leave field');
  await pressButton(memberPage, 'Leave');
  await expect(memberPage.getByText('No fields yet')).toBeVisible();
});
