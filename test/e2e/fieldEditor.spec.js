import { createLocalFrame } from '@barazda/core';
import {
  TEST_CENTER,
  createRectangle,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import {
  expect,
  expectAccessible,
  getButton,
  openField,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { dragOnMap, readMetersPerPixel, searchPlace, tapMap } from './support/map.js';
import { setSensors } from './support/sensors.js';

// Metres east and north of the map's centre. The rectangle is 400 × 300 m, or 12 ha.
const NORTH_WEST = [-200, 150];
const NORTH_EAST = [200, 150];
const SOUTH_EAST = [200, -150];
const SOUTH_WEST = [-200, -150];

const { toPosition } = createLocalFrame(TEST_CENTER);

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

async function openEditor(page) {
  await pressButton(page, 'Field menu');
  await page.getByRole('button', { name: 'Edit field' }).click();
}

async function walkTo(page, offsetM, expectedText, accuracyM = 4) {
  await setSensors(page, { position: toPosition(offsetM), accuracyM });
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

async function saveWithLostResponse(page, buttonName = 'Save') {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/saveField', dropResponse, { times: 1 });
  await pressButton(page, buttonName);
  await expect(page.getByRole('alert')).toContainText('Not saved');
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
  await openEditor(page);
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

  await openEditor(page);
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

test('walks survive a restart and a lost connection, and their gaps are marked', async ({
  page,
  context,
}) => {
  const user = await createTestUser();
  await setSensors(page, { position: toPosition(NORTH_WEST) });
  await openNewFieldEditor(page, user);
  await fillName(page, 'Walked field');
  await pressButton(page, 'Walk with GPS');
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Finish')).toBeDisabled();
  await walkTo(page, [10, 151], /^210\sm$/);
  await walkTo(page, [100, 400], /Weak GPS signal/, 45);
  await walkTo(page, NORTH_EAST, /^400\sm$/);
  await pressButton(page, 'Pause');
  await walkTo(page, SOUTH_EAST, /^±3\sm$/, 3);

  await page.reload();
  await pressButton(page, 'Resume');
  await expect(page.getByText(/You are 300\sm from/)).toBeVisible();
  await pressButton(page, 'Continue this walk');
  await walkTo(page, SOUTH_EAST, /^700\sm$/);
  await walkTo(page, SOUTH_WEST, /^1\.1\skm$/);
  await context.setOffline(true);
  await pressButton(page, 'Finish');
  await expectLiveAreaHa(page, 12);
  await expect(page.getByTestId('walk-gaps')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'It is straight, save');

  await pressButton(page, /Walked field.*Ready to save/);
  await expectLiveAreaHa(page, 12);
  await expect(page.getByTestId('walk-gaps')).toBeHidden();
  await pressButton(page, 'Continue walk');
  await walkTo(page, [-800, -150], /^±3\sm$/, 3);
  await pressButton(page, 'Resume');
  await pressButton(page, 'Start a new walk');
  await expect(getButton(page, 'Finish')).toBeDisabled();
  await walkTo(page, [-800, -120], /^30\sm$/);
  await pressButton(page, 'Back');
  await expect(getButton(page, /New field.*Paused · 30\sm/)).toBeVisible();

  await context.setOffline(false);
  await pressButton(page, /Walked field.*Ready to save/);
  await saveWithLostResponse(page);
  await page.reload();
  await pressButton(page, 'Save');
  await expect(getButton(page, /Walked field.*Owner/)).toBeVisible();
  await expect(page.getByText(/Ready to save/)).toBeHidden();
  expect((await loadStoredFields(user)).map(({ rings }) => rings[0].length - 1)).toEqual([4]);
});

test('a walk from Edit field keeps its field, and its crossing is marked', async ({ page }) => {
  const user = await createTestUser();
  await createTestField(user);
  await setSensors(page, { position: toPosition(NORTH_WEST) });
  await signIn(page, user);
  await openField(page, 'Test field');
  await openEditor(page);
  await pressButton(page, 'Walk with GPS');
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Finish')).toBeDisabled();
  await walkTo(page, SOUTH_EAST, /^500\sm$/);
  await walkTo(page, NORTH_EAST, /^800\sm$/);
  await walkTo(page, SOUTH_WEST, /^1\.3\skm$/);
  await pressButton(page, 'Finish');
  await expect(page.getByTestId('boundary-crossing')).toBeInViewport();
  await expect.poll(() => readMetersPerPixel(page)).toBeLessThan(1);

  await page.goto('/');
  await pressButton(page, /Test field.*Ready to save/);
  await pressButton(page, 'Start over');
  await searchPlace(page, '47.1, 20.2');
  await tapMap(page, [-100, 30], [100, 30], [0, -70]);
  await pressButton(page, 'Save');
  await expect(page.getByText('Field saved')).toBeVisible();
  expect(await loadStoredFields(user)).toMatchObject([
    { name: 'Test field', areaHa: expect.closeTo(1, 1) },
  ]);
});

test('an open editor keeps a reshape from another device, or asks', async ({ page }) => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user);
  const reshapeField = (widthM) =>
    user.call('saveField', {
      fieldId,
      boundary: createRectangle({ widthM, heightM: 300 }),
      cellSizeM: 10,
    });
  async function expectSavedField(areaHa, crop) {
    await expect(getButton(page, 'Save')).toBeHidden();
    await expect
      .poll(() => loadStoredFields(user))
      .toMatchObject([
        { name: 'Test field', crop, cellSizeM: 10, areaHa: expect.closeTo(areaHa, 0) },
      ]);
  }
  async function drawTriangle(halfWidthM) {
    await searchPlace(page, '47.1, 20.2');
    await tapMap(page, [-halfWidthM, 0], [halfWidthM, 0], [0, -100]);
  }

  await signIn(page, user);
  await openField(page, 'Test field');
  await openEditor(page);
  await page.getByRole('textbox', { name: 'Crop' }).fill('Maize');
  await reshapeField(500);
  await pressButton(page, 'Save');
  await expectSavedField(15, 'Maize');

  await openEditor(page);
  await pressButton(page, 'Start over');
  await drawTriangle(200);
  await reshapeField(600);
  await pressButton(page, 'Save');
  await expect(page.getByText(/It is now 18(\.0+)?\sha/)).toBeVisible();
  await saveWithLostResponse(page, 'Use my boundary');
  await tapMap(page, [-200, -100]);
  await pressButton(page, 'Save');
  await expectSavedField(3, 'Maize');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add field');
  await drawTriangle(100);
  await fillName(page, 'Duplicate');
  await pressButton(page, 'Save');
  await pressButton(page, 'Update its boundary');
  await expectSavedField(1, 'Maize');
});
