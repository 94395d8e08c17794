import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import {
  createRectangle,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import {
  expect,
  expectAccessible,
  goBack,
  openField,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { setSensors } from './support/sensors.js';

const SHAPEFILE_PATH = fileURLToPath(
  new URL('../fixtures/boundaries/farm_eov_windows1250.zip', import.meta.url),
);

async function importBoundaryFile(page, file) {
  await pressButton(page, 'Import boundaries');
  await pickFile(page, 'Choose a file', file);
}

async function countFields(user) {
  const fields = getAdminDatabase().collection('fields').where('ownerId', '==', user.uid);
  return (await fields.count().get()).data().count;
}

/** FlashList recycles its rows, so their document order is not their visual order. */
function readFirstCard(page) {
  return page.getByRole('button', { name: /Owner/ }).evaluateAll((cards) => {
    const getTop = (card) => card.getBoundingClientRect().top;
    return cards.sort((first, second) => getTop(first) - getTop(second))[0]?.innerText;
  });
}

test('a shapefile becomes fields, and importing their export adds none', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user);
  await importBoundaryFile(page, { name: 'notes.txt', content: 'Not a boundary' });
  await expect(page.getByRole('alert')).toContainText('This is not a boundary file');

  await pickFile(page, 'Choose a file', SHAPEFILE_PATH);
  await pressButton(page, 'Name from: TABLANEV');
  await page.getByRole('radio', { name: /HRSZ/ }).click();
  await page.getByRole('checkbox', { name: /0125 \(2\)/ }).click();
  await expect(page.getByText('Too small: a field must be at least 0.1 ha')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Create 2 fields');
  await expect(page.getByRole('button', { name: /0123\/4/ })).toContainText('11.82 ha · Őszi búza');

  await pressButton(page, 'Export');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /Boundaries as KML/);
  const download = await downloadPromise;
  await importBoundaryFile(page, {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  });
  await expect(page.getByText('2 parcels are already among your fields.')).toBeVisible();

  await pickFile(page, 'Choose another file', SHAPEFILE_PATH);
  await pressButton(page, 'Create 1 field');
  await expect(page.getByRole('button', { name: /Kettős tábla \(2\)/ })).toBeVisible();
  expect(await countFields(user)).toBe(3);
});

test('a parcel on a field updates it, and overlapping fields keep their fill', async ({ page }) => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user, { cellSizeM: 10 });
  const features = Object.entries({ Moved: 401, Trial: 100 }).map(([name, widthM]) => ({
    type: 'Feature',
    properties: { name },
    geometry: createRectangle({ widthM, heightM: 300 }),
  }));
  features[1].geometry.coordinates[0].reverse();
  await signIn(page, user);
  await importBoundaryFile(page, {
    name: 'farm.geojson',
    content: JSON.stringify({ type: 'FeatureCollection', features }),
  });
  await expect(page.getByRole('img', { name: 'Map of the parcels' })).toContainText('Test field');
  await page.reload();
  await page.getByRole('checkbox', { name: /Trial/, checked: false }).click();
  await pressButton(page, 'Create 1, update 1');
  await expect(page.getByRole('button', { name: /Test field/ })).toContainText(/12\.03\sha/);
  expect((await getAdminDatabase().doc(`fields/${fieldId}`).get()).get('cellSizeM')).toBe(10);
  expect(await countFields(user)).toBe(2);

  await pressButton(page, 'Map');
  const isCenterFilled = await page.getByTestId('farm-outlines').evaluate((path) => {
    const { x, y, width, height } = path.getBBox();
    return path.isPointInFill({ x: x + width / 2, y: y + height / 2 });
  });
  expect(isCenterFilled).toBe(true);
});

test('300 parcels are created in one flow, then sorted, searched and mapped', async ({ page }) => {
  const getCenter = (index) => [20.2 + (index % 20) * 0.008, 47.1 + Math.floor(index / 20) * 0.004];
  const features = Array.from({ length: 300 }, (_, index) => ({
    type: 'Feature',
    properties: { name: `Dűlő ${index + 1}` },
    geometry: createRectangle({ center: getCenter(index), widthM: 200 + index, heightM: 300 }),
  }));
  const user = await createTestUser();
  await setSensors(page, { position: getCenter(122) });
  await signIn(page, user);
  await importBoundaryFile(page, {
    name: 'farm.geojson',
    content: JSON.stringify({ type: 'FeatureCollection', features }),
  });
  await pressButton(page, 'Create 300 fields');
  await expect(page.getByText('300 fields', { exact: true })).toBeVisible({ timeout: 60_000 });
  // 300 m × (200 + … + 499) m, within the accuracy of createRectangle.
  await expect(page.getByText(/^3,145\.[4-6]\sha$/)).toBeVisible();
  expect(await countFields(user)).toBe(300);
  await expectAccessible(page);

  const cards = page.getByRole('button', { name: /Owner/ });
  await cards.first().hover();
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => readFirstCard(page)).toMatch(/^Dűlő [34]\d/);
  await openField(page, 'Dűlő 48');
  await goBack(page);
  await expect.poll(() => readFirstCard(page)).toMatch(/^Dűlő [34]\d/);
  expect(await cards.count()).toBeLessThan(30);

  for (const [order, expectedText] of [
    [/^Area/, /^Dűlő 300/],
    [/^Nearest/, /^Dűlő 123.*You are here/s],
  ]) {
    await pressButton(page, 'Sort by');
    await page.getByRole('radio', { name: order }).click();
    await expect.poll(() => readFirstCard(page)).toMatch(expectedText);
  }

  await pressButton(page, 'Map');
  await expect(page.getByTestId('farm-outlines')).toHaveAttribute('d', /^(M[^M]+){300}$/);
  for (let step = 0; step < 4; step += 1) await pressButton(page, 'Zoom in');
  await page.getByRole('textbox', { name: 'Search fields' }).fill('217 dulo');
  await expect(page.getByTestId('map-surface')).toContainText('Dűlő 217');
  await page.getByTestId('map-surface').click();
  await openField(page, 'Dűlő 217');
  await expect(page.getByTestId('grid-cells')).toBeVisible();
});

test('a field that was never opened shows its grid offline', async ({ page, context }) => {
  const user = await createTestUser();
  const { name } = await createTestField(user);
  await signIn(page, user);
  await expect(page.getByRole('button', { name })).toBeVisible();
  await context.setOffline(true);
  await openField(page, name);
  await expect(page.getByTestId('grid-cells')).toBeVisible();
});
