import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  goBack,
  signIn,
  test,
} from './support/index.js';
import { dragOnMap } from './support/map.js';

/** The west quarter of the 12 ha test field yields 70% of the season's mean, and the rest 110%. */
function formatHarvestCsv(field, year, meanYield) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const rows = range(grid.cellCount).map((cellIndex) => {
    const { column, centroid } = getCell(grid, cellIndex);
    return `${year}-07-01T10:00:00Z,Yield,${meanYield * (column < 4 ? 0.7 : 1.1)},t/ha,${centroid}`;
  });
  return ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n');
}

test('zones are divided at a threshold, painted, restored, saved offline and seen by a viewer', async ({
  page,
  context,
  secondPage,
}) => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const { fieldId } = field;
  await importTestCsv(owner, fieldId, formatHarvestCsv(field, 2025, 5), 'machine');
  await importTestCsv(owner, fieldId, formatHarvestCsv(field, 2026, 10), 'machine');
  const viewer = await addTestMember(owner, fieldId, { role: 'viewer' });
  const getWeakZone = (anyPage) => anyPage.getByRole('group', { name: /^Zone 1: < 8/ });
  await signIn(page, owner);
  await page.goto(`/?screen=Analysis&tab=zones&fieldId=${fieldId}`);
  await expect(page.getByText('Consistently low', { exact: true }).locator('..')).toContainText(
    '3 ha',
  );

  await getButton(page, 'New zones').click();
  await page.getByRole('radio', { name: 'Thresholds' }).click();
  await getInput(page, 'Threshold 1').fill('8');
  await getInput(page, 'Name').fill('Nitrogen');
  await expect(getWeakZone(page)).toContainText(/3\sha25%.*7\st\/ha/);

  await page.getByRole('tab', { name: 'Paint' }).click();
  // One column of 12 cells, then another that is undone.
  await dragOnMap(page, [12.5, 140], [12.5, -140]);
  await dragOnMap(page, [112.5, 140], [112.5, -140]);
  await expect(getWeakZone(page)).toContainText('4.5 ha');
  await getButton(page, 'Undo').click();
  await expectAccessible(page);
  await goBack(page);
  await getButton(page, 'Keep editing').click();
  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByText(/zones you had painted/)).toBeVisible();
  await expect(getWeakZone(page)).toContainText(/3\.75\sha.*7\.8\st\/ha/);

  await context.setOffline(true);
  await getButton(page, 'Save zones').click();
  await expect(getButton(page, 'Make a prescription')).toBeVisible();
  await context.setOffline(false);

  await signIn(secondPage, viewer);
  await secondPage.goto(`/?screen=Zones&fieldId=${fieldId}`);
  await secondPage.getByRole('button', { name: 'Nitrogen' }).click();
  // (3 ha × 7 t/ha + 0.75 ha × 11 t/ha) ÷ 3.75 ha.
  await expect(getWeakZone(secondPage)).toContainText(/3\.75\sha.*7\.8\st\/ha/);
  await expect(getButton(secondPage, 'Edit zones')).toBeHidden();
  await getButton(secondPage, 'Show as a layer').click();
  await expect(secondPage.getByTestId('legend')).toContainText('Nitrogen');
});
