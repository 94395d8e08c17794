import { getSeasonId } from '@barazda/core';
import {
  addTestMember,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  pickFile,
  signIn,
  test,
} from './support/index.js';
import { createPortraitPhoto } from './support/log.js';
import { setSensors } from './support/sensors.js';

const openScreen = (page, params) => page.goto(`/?${new URLSearchParams(params)}`);
const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

async function readEntry(fieldId) {
  const events = getAdminDatabase().collection('events').where('fieldId', '==', fieldId);
  const { docs } = await events.get();
  return docs.map((snapshot) => snapshot.data()).find(({ source }) => source === 'user');
}

test("open editors keep each other's changes, and a refused one never says saved", async ({
  page,
  secondPage,
}) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner, { crop: 'Winter wheat' });
  const member = await addTestMember(owner, fieldId);
  const marker = await writeTestRecord(owner, 'markers', buildMarker(owner, fieldId));
  const entry = buildEntry(member, fieldId, {
    category: 'treatment',
    markerId: marker.id,
    position: [20.2001, 47.1001],
  });
  await writeTestRecord(member, 'events', entry);
  await Promise.all([signIn(page, member), signIn(secondPage, owner)]);
  for (const device of [page, secondPage]) {
    await openScreen(device, { screen: 'EventDetail', fieldId, eventId: entry.id });
    await getButton(device, 'Edit').click();
  }

  await getInput(page, 'Product').fill('Insecticide');
  await pickFile(page, 'Choose photo', await createPortraitPhoto(page));
  await getButton(page, 'Save').click();
  await expect(page.getByText('Entry saved')).toBeVisible();
  await getInput(secondPage, 'Notes').fill('Aphids.');
  await getInput(secondPage, 'Dose').fill('0.2');
  await getButton(secondPage, 'Save').click();
  await expect(secondPage.getByText('Entry saved')).toBeVisible();
  const { text, photoUrl, treatment } = await readEntry(fieldId);
  expect([text, photoUrl]).toEqual(['Aphids.', `photos/${entry.id}`]);
  expect(treatment).toEqual({ product: 'Insecticide', dose: 0.2, doseUnit: 'l/ha' });

  await test.step('the photo enlarges', async () => {
    await getButton(secondPage, 'Enlarge photo').click();
    await getButton(secondPage, 'Zoom in').click();
    const photo = secondPage.getByRole('dialog').getByRole('img', { name: 'Photo of the entry' });
    await expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBe(3 * secondPage.viewportSize().width);
    await getButton(secondPage, 'Close').click();
  });

  await test.step('the entry follows its marker, and keeps its name after the deletion', async () => {
    const geometry = JSON.stringify({ type: 'Point', coordinates: [20.1975, 47.1012] });
    const changes = { name: 'Old well', geometry, deleted: true, updatedAt: Date.now() };
    await writeTestRecord(owner, 'markers', { ...marker, ...changes });
    await expect(secondPage.getByText('Old well')).toBeVisible();
    await getButton(secondPage, 'Show on the grid').click();
    await expect(secondPage.getByText('Cell 0_0')).toBeVisible();
    await expect(secondPage.getByTestId('cell-detail')).toContainText('Aphids.');
  });

  await getButton(page, 'Edit').click();
  await getInput(page, 'Notes').fill('Too late');
  await owner.call('removeMember', { fieldId, email: member.email });
  await expect(page.getByText('Entry saved')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^(Entry saved|The server refused this change)/)).toHaveText(
    /refused/,
  );
});

test('an edit keeps the version that it replaces unseen', async ({ page, context }) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  const entry = await writeTestRecord(member, 'events', buildEntry(member, fieldId));
  await signIn(page, owner);
  await openScreen(page, { screen: 'EventDetail', fieldId, eventId: entry.id });
  await getButton(page, 'Edit').click();
  await getInput(page, 'Notes').fill('Aphids.');
  await context.setOffline(true);
  const text = 'Rust on the flag leaf';
  await writeTestRecord(member, 'events', { ...entry, text, updatedAt: Date.now() });
  // The write's reply is withheld until after Restore, which then joins an unsynced edit.
  let releaseReply;
  const replyRelease = new Promise((resolve) => (releaseReply = resolve));
  await page.route('**/updateRecordAsFieldOwner', async (route) => {
    const response = await route.fetch();
    if (response.ok()) await replyRelease;
    await route.fulfill({ response });
  });
  await getButton(page, 'Save').click();
  await context.setOffline(false);
  await expect(page.getByText(/replaced one that you had not seen: notes/)).toBeVisible();
  await expect.poll(() => readEntry(fieldId)).toMatchObject({ text: 'Aphids.' });

  await getButton(page, 'Show it').click();
  await expect(page.getByText(text)).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Restore')).toBeHidden();
  releaseReply();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await readEntry(fieldId)).toMatchObject({ text });
});

test("a season's replaced version survives a lost reply and a reload", async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const seasonId = getSeasonId(fieldId, 2024);
  const saveSeason = (changes) => owner.call('saveSeason', { recordId: seasonId, changes });
  await saveSeason({ crop: 'Oats', deleted: false });
  await signIn(page, owner);
  await openScreen(page, { screen: 'Season', fieldId, seasonId });
  await getInput(page, 'Variety').fill('Phone variety');
  await saveSeason({ variety: 'Office variety' });
  let isWritten = false;
  await page.route('**/saveSeason', async (route) => {
    const response = await route.fetch();
    if (isWritten || !response.ok()) return route.fulfill({ response });
    isWritten = true;
    return route.abort();
  });
  await getButton(page, 'Save').click();
  await expect.poll(() => isWritten).toBe(true);

  await openScreen(page, { screen: 'UnsyncedRecords' });
  await expect(page.getByText('Office variety')).toHaveCount(1);
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const field = await getAdminDatabase().doc(`fields/${fieldId}`).get();
  expect(field.get('seasonRecords').find(({ id }) => id === seasonId).variety).toBe(
    'Office variety',
  );
});

test("a treatment's area follows its place, and the form survives a reload", async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const area = getInput(page, 'Treated area (ha)');
  await signIn(page, owner);
  await setSensors(page, { position: [20.1975, 47.1012] });
  await openField(page, 'Test field');
  await getButton(page, 'Add entry').click();
  await expect(getRadio(page, 'Cell')).toBeChecked();
  await getRadio(page, 'Treatment').click();
  await expect(getRadio(page, 'Whole field')).toBeChecked();
  await expect(area).toHaveValue('12');

  await getRadio(page, 'Cell').click();
  await expect(area).toHaveValue('0.0625');
  await area.fill('3');
  await getButton(page, 'Log it for the whole field').click();
  await area.fill('120');
  await pickFile(page, 'Choose photo', await createPortraitPhoto(page));
  await getButton(page, 'Save').click();
  await getButton(page, 'Correct the area').click();
  await expectAccessible(page);

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(area).toHaveValue('120');
  await area.fill('12');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readEntry(fieldId))
    .toMatchObject({ treatment: { areaHa: 12 }, photoUrl: expect.any(String) });
  expect(await readEntry(fieldId)).not.toHaveProperty('position');

  await openScreen(page, { screen: 'EntryEditor', fieldId, cellId: '2_3' });
  await getRadio(page, 'Treatment').click();
  await expect(area).toHaveValue('0.0625');
});
