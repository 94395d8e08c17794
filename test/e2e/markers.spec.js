import { createLocalFrame, createPolygon, getMarkerKind } from '@barazda/core';
import {
  createTestField,
  createTestUser,
  getAdminDatabase,
  TEST_CENTER,
} from '../support/index.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  signIn,
  test,
} from './support/index.js';
import { setSensors } from './support/sensors.js';

// The test field spans ±200 m east and ±150 m north of this frame's origin.
const { toPosition } = createLocalFrame(TEST_CENTER);
const createPoint = (...offsetM) => ({ type: 'Point', coordinates: toPosition(offsetM) });

test.use({ viewport: { width: 360, height: 640 } });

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
  const mapBox = await page.getByRole('img', { name: 'Marker map' }).boundingBox();
  expect(mapBox.height).toBeGreaterThan(250);
  await pressButton('At my position');
  await expect(page.getByText('only accurate to ±45 m')).toBeVisible();
  await setSensors(page, { accuracyM: 4 });
  await pressButton('At my position');
  await nameInput.fill('Drain');
  await page.getByRole('textbox', { name: /Note/ }).fill('Blocked\nby roots');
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
    .toMatchObject([{ name: 'Drain', note: 'Blocked\nby roots', kind: 'point', geometry }]);

  await pressButton('Edit Drain');
  await nameInput.fill('Wet patch');
  await page.getByRole('tab', { name: 'Polygon' }).click();
  for (const [x, y] of [
    [80, 80],
    [250, 180],
    [250, 80],
    [80, 180],
  ])
    await tapMap(x, y);
  await pressButton('Save marker');
  await expect(page.getByRole('alert')).toContainText('crosses itself');
  await pressButton('Undo');
  await pressButton('Save marker');
  await expect
    .poll(readMarkers)
    .toMatchObject([{ name: 'Wet patch', note: 'Blocked\nby roots', kind: 'polygon' }]);
  await expectAccessible(page);

  await pressButton('Walk to Wet patch');
  await expect(page.getByRole('button', { name: /^Stop/ })).toBeVisible();
  await pressButton('Markers');
  await pressButton('Delete Wet patch');
  await pressButton('Delete');
  await expect(page.getByText('No markers yet')).toBeVisible();
  await expect.poll(readMarkers).toMatchObject([{ deleted: true }]);
});

test('a pin opens its markers, and guidance follows one until it is deleted', async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId, name: fieldName } = await createTestField(owner);
  const formatShape = (geometry) => ({
    kind: getMarkerKind(geometry),
    geometry: JSON.stringify(geometry),
  });
  const addMarker = (name, geometry) =>
    writeTestRecord(
      owner,
      'markers',
      buildMarker(owner, fieldId, { name, note: `About ${name}`, ...formatShape(geometry) }),
    );
  const stripCorners = [
    [-190, -100],
    [190, -100],
    [190, -90],
    [-190, -90],
  ];
  const [strip, gate] = await Promise.all([
    addMarker('Strip', createPolygon([stripCorners.map(toPosition)])),
    addMarker('Gate', createPoint(-210, 40)),
    addMarker('Drain', createPoint(80, 60)),
    addMarker('Stone', createPoint(80, 60)),
  ]);
  const link = { markerId: gate.id, position: toPosition([-210, 40]) };
  await writeTestRecord(owner, 'events', buildEntry(owner, fieldId, { text: 'New lock', ...link }));
  await setSensors(page, { position: toPosition([-185, -120]) });
  await signIn(page, owner);
  await openField(page, fieldName);
  const detail = page.getByTestId('marker-detail');
  const guidance = page.getByTestId('walk-guidance');
  // The drawing takes no pointer events; the surface beneath it does.
  const tapPin = (text) => page.locator('svg').getByText(text).last().click({ force: true });

  for (const mode of ['3D', 'Grid']) {
    await page.getByRole('tab', { name: mode }).click();
    await tapPin('Gate');
    await expect(detail).toContainText(/About Gate.*New lock/);
    await getButton(page, 'Close').click();
    await tapPin('Drain +1');
    for (const name of ['Stone', 'Drain']) {
      await page.getByTestId('marker-list').getByText(name).click();
      await expect(detail).toContainText(`About ${name}`);
      await expect(detail).not.toContainText('New lock');
      await getButton(page, 'All markers here').click();
    }
    await getButton(page, 'Close').click();
  }

  await tapPin('Strip');
  await expect(detail).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Walk to Strip').click();
  await expect(page).toHaveURL(/walkMarkerId=/);
  await page.reload();
  await expect(guidance).toContainText('20 m northStrip');
  await setSensors(page, { locationPermission: 'approximate' });
  await expect(guidance).toContainText('Turn on precise location');
  await expect(page.getByText('AR needs precise location.')).toBeVisible();
  await setSensors(page, { locationPermission: 'granted' });

  const updateStrip = (changes) =>
    getAdminDatabase()
      .doc(`markers/${strip.id}`)
      .update({ ...changes, updatedAt: new Date() });
  await updateStrip(formatShape(createPoint(-135, -120)));
  await expect(guidance).toContainText('50 m east');
  await updateStrip({ deleted: true });
  await expect(page.getByText('“Strip” was deleted. Guidance has ended.')).toBeVisible();
  await expect(guidance).toBeHidden();
});

test('a marker added offline stays the target as it syncs, and an edit keeps a concurrent one', async ({
  page,
  context,
}) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  const markerQuery = getAdminDatabase().collection('markers').where('fieldId', '==', fieldId);
  const loadMarker = async () => (await markerQuery.get()).docs[0];
  const readMarker = async () => (await loadMarker())?.data();
  const guidance = page.getByTestId('walk-guidance');
  await signIn(page, owner);
  await expect(page.getByRole('button', { name }).first()).toBeVisible();
  await context.setOffline(true);
  await openField(page, name);
  await getButton(page, 'Markers').click();
  await expect(page.getByText('The markers are not on this device')).toBeVisible();

  await getButton(page, 'Add marker').click();
  await getButton(page, 'At my position').click();
  await getInput(page, 'Name').fill('Drain');
  await getButton(page, 'Save marker').click();
  await getButton(page, 'Walk to Drain').click();
  await expect(guidance).toContainText('You have arrived');
  await context.setOffline(false);
  await expect.poll(readMarker).toMatchObject({ name: 'Drain' });

  await getButton(page, 'Markers').click();
  await getButton(page, 'Edit Drain').click();
  await getInput(page, 'Name').fill('Old drain');
  await expect(guidance).toBeAttached();
  const changes = { note: 'Cleared', geometry: JSON.stringify(createPoint(0, 70)) };
  await (await loadMarker()).ref.update({ ...changes, updatedAt: new Date() });
  await getButton(page, 'Save marker').click();
  await expect.poll(readMarker).toMatchObject({ name: 'Old drain', ...changes });
  await expect(getButton(page, 'Edit Old drain')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(guidance).toContainText('70 m northOld drain');
});
