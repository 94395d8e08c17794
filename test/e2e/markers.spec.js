import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import { expect, expectAccessible, openField, signIn, test } from './support/index.js';
import { setSensors } from './support/sensors.js';

function setStorageFull(page, isFull) {
  return page.evaluate((shouldFail) => {
    globalThis.originalSetItem ??= globalThis.Storage.prototype.setItem;
    const throwQuotaError = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
    globalThis.Storage.prototype.setItem = shouldFail
      ? throwQuotaError
      : globalThis.originalSetItem;
  }, isFull);
}

test('a marker is placed at my position, redrawn as a polygon, walked to and deleted', async ({
  page,
}) => {
  const position = [20.2005, 47.1005];
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  const pressButton = (label) => page.getByRole('button', { name: label, exact: true }).click();
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  const tapMap = (x, y) =>
    page.getByRole('img', { name: 'Marker map' }).click({ position: { x, y } });
  async function readMarkers() {
    const { docs } = await getAdminDatabase()
      .collection('markers')
      .where('fieldId', '==', fieldId)
      .get();
    return docs.map((snapshot) => snapshot.data());
  }

  await setSensors(page, { position, accuracyM: 45 });
  await signIn(page, owner);
  await openField(page, name);
  await pressButton('Markers');
  await pressButton('Add marker');
  await pressButton('Save marker');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await pressButton('At my position');
  await expect(page.getByText('only accurate to ±45 m')).toBeVisible();
  await setSensors(page, { accuracyM: 4 });
  await pressButton('At my position');
  await nameInput.fill('Drain');
  await page.getByRole('textbox', { name: /Note/ }).fill('Blocked');
  await expectAccessible(page);

  await setStorageFull(page, true);
  await pressButton('Save marker');
  await expect(page.getByRole('alert')).toContainText(/storage/i);
  await expect(nameInput).toHaveValue('Drain');
  await setStorageFull(page, false);
  await pressButton('Save marker');
  const geometry = JSON.stringify({ type: 'Point', coordinates: position });
  await expect
    .poll(readMarkers)
    .toMatchObject([{ name: 'Drain', note: 'Blocked', kind: 'point', geometry }]);

  await pressButton('Edit Drain');
  await nameInput.fill('Wet patch');
  await page.getByRole('tab', { name: 'Polygon' }).click();
  for (const [x, y] of [
    [80, 80],
    [280, 260],
    [280, 80],
    [80, 260],
  ])
    await tapMap(x, y);
  await pressButton('Save marker');
  await expect(page.getByRole('alert')).toContainText('crosses itself');
  await pressButton('Undo');
  await pressButton('Save marker');
  await expect
    .poll(readMarkers)
    .toMatchObject([{ name: 'Wet patch', note: 'Blocked', kind: 'polygon' }]);
  await expectAccessible(page);

  await pressButton('Walk to Wet patch');
  await expect(page.getByRole('button', { name: /^Stop/ })).toBeVisible();
  await pressButton('Markers');
  await pressButton('Delete Wet patch');
  await pressButton('Delete');
  await expect(page.getByText('No markers yet')).toBeVisible();
  await expect.poll(readMarkers).toMatchObject([{ deleted: true }]);
});
