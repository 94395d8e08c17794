import { MAX_BATCH_FIELD_COUNT, createLocalFrame, getSeasonId, listSeasons } from '@barazda/core';
import { range } from 'd3-array';
import {
  TEST_CENTER,
  addTestMember,
  createRectangle,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  goBack,
  openField,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { tapMap } from './support/map.js';

const HARVEST_CSV =
  'timestamp,metric,value,unit,lat,lon\n2025-07-10T10:00:00Z,yield,7,t/ha,47.1,20.2';

/** The offset in metres of a field in a farm of 8 columns and 10 rows. */
const getOffsetM = (index) => [((index % 8) - 3.5) * 220, (Math.floor(index / 8) - 4.5) * 220];

async function createFarm(owner, fieldCount) {
  const { toPosition } = createLocalFrame(TEST_CENTER);
  const fields = range(fieldCount).map((index) => ({
    name: `T${index + 1}`,
    cellSizeM: 50,
    boundary: createRectangle({ center: toPosition(getOffsetM(index)), widthM: 200, heightM: 200 }),
  }));
  while (fields.length > 0) {
    await owner.call('importFields', { fields: fields.splice(0, MAX_BATCH_FIELD_COUNT) });
  }
}

async function readSeasons({ uid }) {
  const { docs } = await getAdminDatabase().collection('fields').where('ownerId', '==', uid).get();
  return docs.flatMap((field) => listSeasons({ ...field.data(), id: field.id }));
}

const getLegendItems = (page) =>
  page.getByRole('list', { name: 'Area by crop' }).getByRole('listitem');
const getCropOption = (page, name) => page.getByRole('radio', { name });

async function startAssignment(page, crop) {
  await pressButton(page, 'Assign crops');
  await getCropOption(page, crop).click();
}

async function openRotation(page) {
  await pressButton(page, 'Field menu');
  await pressButton(page, 'Crop rotation');
}

test('80 fields get five crops in under 100 taps, offline', async ({ page, context }) => {
  // The emulator resends all 80 fields after each write, so syncing can take over a minute.
  test.slow();
  const owner = await createTestUser();
  await createFarm(owner, 80);
  await signIn(page, owner);
  await expect(page.getByText('80 fields')).toBeVisible();
  await context.setOffline(true);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  const crops = ['Maize', 'Sunflower', 'Winter wheat', 'Winter barley', 'Soybean'];
  await startAssignment(page, crops[0]);
  await pressButton(page, 'Map');
  for (const [cropIndex, crop] of crops.entries()) {
    if (cropIndex > 0) {
      await pressButton(page, `Crop: ${crops[cropIndex - 1]}`);
      await getCropOption(page, crop).click();
    }
    await expect(page.getByRole('dialog')).toBeHidden();
    await tapMap(page, ...range(cropIndex * 16, (cropIndex + 1) * 16).map(getOffsetM));
    await expect(page.getByText('16 fields · 64 ha')).toBeVisible();
  }
  await pressButton(page, 'Done');
  expect(await page.evaluate(() => window.tapCount)).toBe(92);

  await expect(page.getByText('Offline — 80 records pending')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => readSeasons(owner), { timeout: 300_000 }).toHaveLength(80);
  await pressButton(page, 'Map');
  await expect(getLegendItems(page)).toHaveText(crops.map(() => /\D64\sha$/));
  await pressButton(page, 'Previous year');
  await expect(getLegendItems(page)).toHaveText(['No crop320 ha']);
});

test('two offline devices assign one field, whose area counts once', async ({
  page,
  secondPage,
}) => {
  const owner = await createTestUser();
  await createFarm(owner, 2);
  for (const [device, crop] of [
    [page, 'Oats'],
    [secondPage, 'Maize'],
  ]) {
    await signIn(device, owner);
    await startAssignment(device, crop);
    await device.context().setOffline(true);
    await device.getByRole('checkbox', { name: /T1/ }).click();
    await expect(device.getByRole('checkbox', { name: /T1/ })).toBeChecked();
    await pressButton(device, 'Done');
    await pressButton(device, 'Map');
  }
  await secondPage.context().setOffline(false);
  await expect.poll(() => readSeasons(owner)).toMatchObject([{ crop: 'Maize' }]);
  await page.context().setOffline(false);
  await expect(getLegendItems(page)).toHaveText(['Maize4 ha', 'No crop4 ha']);

  await pressButton(page, '1 of your edits was not applied');
  await expect(page.getByText(/Your version: Oats/)).toBeVisible();
  await expect(page.getByText(/Current version: Maize/)).toBeVisible();
  await pressButton(page, 'Apply again');
  await expect(getLegendItems(secondPage)).toHaveText(['Oats4 ha', 'No crop4 ha']);
});

test('a season is edited in the rotation, and survives a mistaken tap', async ({
  page,
  secondPage,
}) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner, { crop: 'Maize' });
  const changes = { crop: 'Winter wheat' };
  await owner.call('saveSeason', { recordId: getSeasonId(fieldId, 2025), changes });
  await signIn(page, owner);
  await openField(page, 'Test field');
  await openRotation(page);
  await expectAccessible(page);
  await pressButton(page, 'Maize');
  await getInput(page, 'Variety').fill('Early 350');
  await pressButton(page, 'Add the sowing date');
  await getInput(page, 'Standard moisture (%)').fill('145');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('between 1 and 90%');
  await getInput(page, 'Standard moisture (%)').fill('14,5');
  await pressButton(page, 'Add a second crop');
  await expect(page.getByText(/harvest, second crop/)).toBeVisible();
  await getInput(page, 'Crop').fill('Phacelia');
  await pressButton(page, 'Save');
  const expected = [
    changes,
    {
      crop: 'Maize',
      variety: 'Early 350',
      sownOn: expect.stringMatching(/-04-15$/),
      standardMoisturePct: 14.5,
    },
    { crop: 'Phacelia', sequence: 2 },
  ];
  await expect.poll(() => readSeasons(owner)).toMatchObject(expected);

  await goBack(page);
  await goBack(page);
  await startAssignment(page, 'Sunflower');
  await page.getByRole('checkbox').click();
  await expect.poll(async () => (await readSeasons(owner))[1].standardMoisturePct).toBe(9);
  await expectAccessible(page);
  await page.getByRole('checkbox').click();
  await expect.poll(() => readSeasons(owner)).toMatchObject(expected);

  await pressButton(page, 'Done');
  await openField(page, 'Maize + Phacelia');
  await pressButton(page, 'Add entry');
  await page.getByRole('radio', { name: 'Treatment' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2024-11-05');
  await expect(getInput(page, 'Crop')).toHaveValue('Winter wheat');
  await expect(getInput(page, 'EPPO code')).toHaveValue('TRZAW');

  await importTestCsv(owner, fieldId, HARVEST_CSV, 'machine');
  await signIn(secondPage, await addTestMember(owner, fieldId));
  await openField(secondPage, 'Test field');
  await expect(secondPage.getByText('Winter wheat 2025 · 192 cells')).toBeVisible();
  await openRotation(secondPage);
  await pressButton(secondPage, /Early 350/);
  await expect(secondPage.getByText("Only the field's owner can change")).toBeVisible();
  await expect(getButton(secondPage, 'Save')).toBeHidden();
});
