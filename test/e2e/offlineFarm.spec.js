import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import {
  createRectangle,
  createTestField,
  createTestUser,
  importTestCsv,
} from '../support/index.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';
import { expect, expectAccessible, pressButton, signIn, test } from './support/index.js';
import { restartOffline } from './support/log.js';

/** The west quarter of the 12 ha test field yields 7 t/ha, and the rest 11. */
function formatHarvestCsv({ boundary, cellSizeM }, year) {
  const grid = buildGrid(boundary, cellSizeM);
  const rows = range(grid.cellCount)
    .map((cellIndex) => getCell(grid, cellIndex))
    .map(
      (cell) => `${year}-07-01T10:00:00Z,Yield,${cell.column < 4 ? 7 : 11},t/ha,${cell.centroid}`,
    );
  return ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n');
}

const listStoredPaths = (page) =>
  page.evaluate(async () => {
    const requests = await (await globalThis.caches.open('barazda-files')).keys();
    return requests.map(({ url }) => url).join();
  });

test('after one save, a field that was never opened works offline, until cleared', async ({
  page,
}) => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const { fieldId } = field;
  const boundary = createRectangle({ center: [20.22, 47.1], widthM: 400, heightM: 300 });
  await createTestField(owner, { name: 'East field', boundary });
  for (const year of [2021, 2022]) {
    await importTestCsv(owner, fieldId, formatHarvestCsv(field, year), 'machine');
  }
  await writeTestRecord(owner, 'markers', buildMarker(owner, fieldId));
  await writeTestRecord(owner, 'events', buildEntry(owner, fieldId));
  const openScreen = (screen) => page.goto(`/?screen=${screen}&fieldId=${fieldId}`);

  await signIn(page, owner);
  await pressButton(page, 'Offline use');
  await pressButton(page, 'Save for offline');
  await expect(page.getByText('All 2 fields work without signal')).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  expect(await listStoredPaths(page)).not.toContain('/readings/');

  await restartOffline(page);
  await expect(page.getByText('You are in Test field')).toBeVisible();
  await pressButton(page, 'Open');
  await pressButton(page, 'Calendar');
  await expect(page.getByRole('button', { name: /Aphids/ })).toBeVisible();
  await openScreen('Markers');
  await expect(page.getByRole('button', { name: /Wet corner/ }).first()).toBeVisible();
  await openScreen('Weather');
  await expect(page.getByText(/Last updated/).filter({ visible: true })).toBeVisible();
  await openScreen('Analysis&tab=zones');
  await expect(page.getByText('Consistently low', { exact: true }).locator('..')).toContainText(
    '3 ha',
  );

  await openScreen('Storage');
  await pressButton(page, 'Clear saved data');
  await pressButton(page, 'Clear');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await expect.poll(() => listStoredPaths(page)).not.toContain('/fields/');
});
