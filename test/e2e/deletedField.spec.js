import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import { buildMarker, writeTestRecord } from '../support/records.js';
import { openSettings, readDeviceData } from './support/account.js';
import {
  expect,
  getButton,
  getInput,
  goBack,
  openField,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { createPortraitPhoto } from './support/log.js';

test("a deleted field's draft stays readable, and restoring the field brings everything back", async ({
  page,
}) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  await writeTestRecord(owner, 'markers', buildMarker(owner, fieldId));
  const entries = getAdminDatabase()
    .collection('events')
    .where('fieldId', '==', fieldId)
    .where('source', '==', 'user');
  async function expectMarker() {
    await openField(page, name);
    await pressButton(page, 'Markers');
    await expect(getButton(page, 'Edit Wet corner')).toBeVisible();
    await goBack(page);
  }

  await signIn(page, owner);
  await openField(page, name);
  await pressButton(page, 'Add entry');
  await page.getByRole('radio', { name: 'Treatment' }).click();
  await getInput(page, 'Notes').fill('Thistle patch');
  await getInput(page, 'Dose').fill('0,5');
  await pickFile(page, 'Choose photo', await createPortraitPhoto(page));
  await expect.poll(() => readDeviceData(page)).toContain('_new.photo');
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/');

  await expectMarker();
  await pressButton(page, 'Field menu');
  await pressButton(page, 'Delete field');
  await pressButton(page, 'Delete');
  await pressButton(page, '1 record failed to sync');
  await expect(page.getByText('Thistle patch')).toBeVisible();
  await expect(getButton(page, 'Enlarge photo')).toBeVisible();
  await goBack(page);

  await openSettings(page);
  await pressButton(page, /Deleted fields/);
  await pressButton(page, /^Restore/);
  await expect(getButton(page, /^Restore/)).toBeHidden();
  await goBack(page);
  await page.getByRole('tab', { name: 'Fields' }).click();
  await expectMarker();
  expect((await entries.get()).size).toBe(0);
  await pressButton(page, '1 record failed to sync');
  await pressButton(page, 'Retry');
  await expect
    .poll(async () => (await entries.get()).docs.map((entry) => entry.data()))
    .toMatchObject([
      { text: 'Thistle patch', treatment: { dose: 0.5, areaHa: 12 }, photoUrl: expect.any(String) },
    ]);
});
