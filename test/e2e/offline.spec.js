import { getDayKey } from '@barazda/core';
import {
  addTestMember,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';
import { readDeviceData } from './support/account.js';
import {
  expect,
  expectAccessible,
  getButton,
  goBack,
  openField,
  pickFile,
  signIn,
  test,
} from './support/index.js';
import { addObservation, createPortraitPhoto, restartOffline } from './support/log.js';

async function createSharedField() {
  const owner = await createTestUser({ displayName: 'Test owner' });
  const { fieldId } = await createTestField(owner);
  return { owner, fieldId, member: await addTestMember(owner, fieldId) };
}

async function readEntryTexts(fieldId) {
  const { docs } = await getAdminDatabase()
    .collection('events')
    .where('fieldId', '==', fieldId)
    .get();
  const entries = docs
    .map((snapshot) => snapshot.data())
    .filter(({ source, deleted }) => source === 'user' && !deleted);
  return entries.map(({ text }) => text).sort();
}

test('Acceptance check 9: offline entry, with a photo that is replayed twice', async ({
  page,
  context,
  secondPage,
}) => {
  const { owner, member, fieldId } = await createSharedField();
  await Promise.all([signIn(page, member), signIn(secondPage, owner)]);
  for (const device of [page, secondPage]) {
    await openField(device, 'Test field');
    await getButton(device, 'Calendar').click();
  }

  await context.setOffline(true);
  await getButton(page, 'Add entry').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Rust on the flag leaf');
  await pickFile(page, 'Choose photo', await createPortraitPhoto(page));
  await expect(page.getByRole('img', { name: 'Photo of the entry' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  const row = getButton(page, /Rust on the flag leaf/);
  await expect(row).toContainText('Pending');
  expect(await readEntryTexts(fieldId)).toEqual([]);

  // The server commits the first attempt, but its acknowledgement is lost.
  let commitCount = 0;
  await page.route('**/documents:commit*', async (route) => {
    const response = await route.fetch();
    commitCount += Number(response.ok());
    await (commitCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  await context.setOffline(false);
  await expect(row).not.toContainText('Pending');
  expect(commitCount).toBe(2);
  expect(await readEntryTexts(fieldId)).toEqual(['Rust on the flag leaf']);

  await getButton(secondPage, /Rust on the flag leaf.*Test member/).click();
  const photo = secondPage.getByRole('img', { name: 'Photo of the entry' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
});

test('an offline cold start shows the saved data, and a new entry syncs unprompted', async ({
  page,
  context,
}) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  await createTestField(owner, { name: 'Unopened field' });
  await writeTestRecord(owner, 'markers', buildMarker(owner, fieldId));
  await writeTestRecord(owner, 'events', buildEntry(owner, fieldId, { text: 'Earlier entry' }));
  await importTestCsv(
    owner,
    fieldId,
    `timestamp,metric,value,unit\n${getDayKey(Date.now(), 'UTC')}T00:00:00Z,moisture,31,%`,
  );
  const expectFieldData = async () => {
    await openField(page, 'Test field');
    await page.getByRole('tab', { name: 'Sensor' }).click();
    await expect(page.getByTestId('legend')).toContainText('31');
    await expect(page.getByText('Wet corner').last()).toBeVisible();
  };
  await signIn(page, owner);
  await expectFieldData();

  await restartOffline(page);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  await expectFieldData();
  await getButton(page, 'Calendar').click();
  await expect(getButton(page, /Earlier entry/)).toBeVisible();
  await goBack(page);

  await test.step('a field that was never opened does not claim to have no events', async () => {
    await goBack(page);
    await openField(page, 'Unopened field');
    await getButton(page, 'Calendar').click();
    await expect(page.getByText(/^These records are not on this device/).last()).toBeVisible();
    await goBack(page);
    await goBack(page);
    await openField(page, 'Test field');
  });

  await test.step('on full storage the form says so and keeps its text', async () => {
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      window.freeStorage = () => Object.assign(Storage.prototype, { setItem });
      Storage.prototype.setItem = () => {
        throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
      };
    });
    await addObservation(page, 'Hail damage');
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Hail damage');
    await page.evaluate(() => void window.freeStorage());
    await getButton(page, 'Save').click();
  });

  await expect(getButton(page, 'Offline — 1 record pending')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => readEntryTexts(fieldId)).toEqual(['Earlier entry', 'Hail damage']);
  await expect(getButton(page, /1 record/)).toBeHidden();
});

test('superseded edits can be applied again, and a refused entry stays readable for its author only', async ({
  page,
  context,
}) => {
  const { owner, member, fieldId } = await createSharedField();
  const [edited, deleted] = await Promise.all(
    ['First', 'Second'].map((text) =>
      writeTestRecord(member, 'events', buildEntry(member, fieldId, { text })),
    ),
  );
  const updateInOffice = ({ id }, changes) =>
    owner.call('updateRecordAsFieldOwner', { collectionName: 'events', recordId: id, changes });
  await signIn(page, member);
  await openField(page, 'Test field');
  await getButton(page, 'Calendar').click();
  await expect(getButton(page, /Second/)).toBeVisible();

  await test.step('a newer office edit or delete stands, and the phone keeps its version', async () => {
    await context.setOffline(true);
    for (const { text } of [edited, deleted]) {
      await getButton(page, new RegExp(text)).click();
      await getButton(page, 'Edit').click();
      await page.getByRole('textbox', { name: 'Notes' }).fill('Phone version');
      await getButton(page, 'Save').click();
      await expect(getButton(page, 'Edit')).toBeVisible();
      await goBack(page);
    }
    await expect(getButton(page, /Phone version.*Pending/)).toHaveCount(2);
    await updateInOffice(edited, { text: 'Office version' });
    await updateInOffice(deleted, { deleted: true });
    await context.setOffline(false);
    await expect(getButton(page, /version/)).toHaveText([/Office version(?!.*(Pending|Failed))/]);
    await goBack(page);
    await getButton(page, '2 of your edits were not applied').click();
    await expect(page.getByText('Phone version')).toHaveCount(2);
    await expect(page.getByText('Office version')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Apply again').click();
    await getButton(page, 'Restore').click();
    await getButton(page, 'Done').click();
    expect(await readEntryTexts(fieldId)).toEqual(['Phone version', 'Phone version']);
    await updateInOffice(edited, { text: 'Office version' });
    await updateInOffice(deleted, { deleted: true });
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .not.toContain('/queue/');
  });

  await test.step('the member is removed while an entry waits', async () => {
    await context.setOffline(true);
    await addObservation(page, 'Wild boar damage');
    await owner.call('removeMember', { fieldId, email: member.email });
    await expect(getButton(page, 'Offline — 1 record pending')).toBeVisible();
    await goBack(page);
    await context.setOffline(false);
    await expect(page.getByText('No fields yet')).toBeVisible();
    await getButton(page, '1 record failed to sync').click();
    await expect(page.getByText('Wild boar damage')).toBeVisible();
    await expect(page.getByText('Failed', { exact: true })).toBeVisible();
    await expectAccessible(page);
    expect(await readEntryTexts(fieldId)).toEqual(['Office version']);
    await expect.poll(() => readDeviceData(page)).not.toContain('Office version');
    await goBack(page);
  });

  await test.step('signing out keeps it from the next user', async () => {
    const openSettings = () => page.getByRole('tab', { name: 'Settings' }).click();
    await openSettings();
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out anyway').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await signIn(page, await createTestUser());
    await expect(page.getByText('No fields yet')).toBeVisible();
    await openSettings();
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await getButton(page, 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();

    await signIn(page, member);
    await getButton(page, '1 record failed to sync').click();
    await getButton(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByText('Everything is synced')).toBeVisible();
  });
});
