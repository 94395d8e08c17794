import { createLocalFrame } from '@barazda/core';
import {
  TEST_CENTER,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import { expect, expectAccessible, openField, pressButton, signIn, test } from './support/index.js';
import { dragOnMap, readMetersPerPixel, searchPlace, tapMap } from './support/map.js';
import { setSensors } from './support/sensors.js';

// Metres east and north of the map's centre. The rectangle is 400 × 300 m, or 12 ha.
const NORTH_WEST = [-200, 150];
const NORTH_EAST = [200, 150];
const SOUTH_EAST = [200, -150];
const SOUTH_WEST = [-200, -150];

const fillName = (page, name) => page.getByRole('textbox', { name: 'Field name' }).fill(name);

async function loadStoredFields({ uid }) {
  const snapshot = await getAdminDatabase().collection('fields').where('ownerId', '==', uid).get();
  return snapshot.docs.map((document) => ({
    ...document.data(),
    rings: JSON.parse(document.get('boundary')).coordinates,
  }));
}

async function openNewFieldEditor(page, user) {
  if (user) await signIn(page, user);
  await pressButton(page, 'Add field');
  await expect.poll(() => readMetersPerPixel(page)).toBeLessThan(5);
}

async function expectLiveAreaHa(page, expectedAreaHa) {
  const readAreaHa = async () =>
    parseFloat(await page.getByTestId('boundary-measurements').textContent());
  await expect.poll(async () => Math.abs((await readAreaHa()) - expectedAreaHa)).toBeLessThan(0.15);
}

test('Acceptance check 3: create a field', async ({ page, context }) => {
  const user = await createTestUser();
  await openNewFieldEditor(page, user);
  await searchPlace(page, 'mezotur', /Mezőtúr/);
  for (let step = 0; step < 3; step += 1) await pressButton(page, 'Zoom in');
  await tapMap(page, NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST);
  await expectLiveAreaHa(page, 12);
  await expect(page.getByRole('radio', { name: /^25\sm/ })).toBeChecked();
  await expect(page.getByTestId('boundary-measurements')).toContainText('192 cells');
  await fillName(page, 'Home field');
  await expectAccessible(page);

  await context.setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Offline — try again later');
  await context.setOffline(false);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Home field/ })).toContainText(
    /(11\.9\d?|12(\.0\d)?)\sha/,
  );
  await openField(page, 'Home field');
  await expect(page.getByText(/192 cells/)).toBeVisible();
  const fields = await loadStoredFields(user);
  expect(fields).toHaveLength(1);
  expect(fields[0].rings[0][0]).toEqual([expect.closeTo(20.63, 1), expect.closeTo(47, 1)]);
});

test('Acceptance check 4: invalid boundary', async ({ page }) => {
  const user = await createTestUser();
  await openNewFieldEditor(page, user);
  await fillName(page, 'Crossed field');
  await tapMap(page, NORTH_WEST, SOUTH_EAST);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('at least 3 points');

  await tapMap(page, NORTH_EAST, SOUTH_WEST);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The outline crosses itself');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(page.getByText('No fields yet — add your first field')).toBeVisible();
  expect(await loadStoredFields(user)).toEqual([]);
});

test('edits the vertices, holes and details of a field, then deletes it', async ({ page }) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'Old name' });
  await signIn(page, user);
  await openField(page, 'Old name');
  const openEditor = async () => {
    await pressButton(page, 'Field menu');
    await page.getByRole('button', { name: 'Edit field' }).click();
  };
  await openEditor();
  await pressButton(page, 'Zoom out');
  await pressButton(page, 'Go to my position');
  await expect.poll(() => readMetersPerPixel(page)).toBeLessThan(2);

  await dragOnMap(page, SOUTH_EAST, [200, -250]);
  await expectLiveAreaHa(page, 14);
  await dragOnMap(page, [0, 150], [0, 200]);
  await expectLiveAreaHa(page, 15);
  await tapMap(page, [0, 200]);
  await pressButton(page, 'Delete point');
  await expectLiveAreaHa(page, 14);
  await pressButton(page, 'Undo');
  await expectLiveAreaHa(page, 15);
  await pressButton(page, 'Cut out');
  await tapMap(page, [-100, -50], [100, -50], [0, 50]);
  await pressButton(page, 'End cut-out');
  await expectLiveAreaHa(page, 14);

  await fillName(page, 'New name');
  await page.getByRole('textbox', { name: 'Crop' }).fill('Maize');
  await page.getByRole('radio', { name: /^50\sm/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Field menu' })).toBeVisible();
  const [field] = await loadStoredFields(user);
  expect(field).toMatchObject({ name: 'New name', crop: 'Maize', cellSizeM: 50 });
  expect(field.rings.map((ring) => ring.length - 1)).toEqual([5, 3]);

  await openEditor();
  await fillName(page, 'Unsaved name');
  await pressButton(page, 'Delete field');
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByText('No fields yet — add your first field')).toBeVisible();
  expect(await loadStoredFields(user)).toMatchObject([{ name: 'New name', deleted: true }]);
});

test('records a walked boundary across a pause, weak signal and restart', async ({ page }) => {
  const user = await createTestUser();
  const { toPosition } = createLocalFrame(TEST_CENTER);
  async function walkTo(offsetM, expectedText, accuracyM = 4) {
    await setSensors(page, { position: toPosition(offsetM), accuracyM });
    await expect(page.getByText(expectedText).last()).toBeVisible();
  }

  await setSensors(page, { position: toPosition(NORTH_WEST) });
  await openNewFieldEditor(page, user);
  await pressButton(page, 'Walk with GPS');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeDisabled();
  await walkTo([10, 151], /^210\sm$/);
  await walkTo([100, 400], /Weak GPS signal/, 45);
  await walkTo(NORTH_EAST, /^400\sm$/);
  await pressButton(page, 'Pause');
  await walkTo([350, 0], /^±3\sm$/, 3);
  await walkTo(SOUTH_EAST, /^±4\sm$/);
  await expectAccessible(page);

  await page.goto('/');
  await openNewFieldEditor(page);
  await fillName(page, 'Walked field');
  await pressButton(page, 'Continue walk');
  await pressButton(page, 'Resume');
  await walkTo(SOUTH_EAST, /^700\sm$/);
  await walkTo(SOUTH_WEST, /^1\.1\skm$/);
  await pressButton(page, 'Finish');
  await expectLiveAreaHa(page, 12);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Walked field/ })).toBeVisible();
  const [field] = await loadStoredFields(user);
  expect(field.rings.map((ring) => ring.length - 1)).toEqual([4]);
  await pressButton(page, 'Add field');
  await expect(page.getByRole('button', { name: 'Walk with GPS' })).toBeVisible();
});
