import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import {
  expect,
  expectAccessible,
  getButton,
  openField,
  pickFile,
  signIn,
  test,
  downloadFile,
} from './support/index.js';

const HEADER = 'timestamp,metric,value,unit,lat,lon';

const getColoredPaths = (page) => page.getByTestId(/^grid-class-\d$/);

test('Acceptance check 7: sensor import', async ({ page }) => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const rows = range(50).map((index) => {
    const [lon, lat] = getCell(grid, index * 3).centroid;
    const value = { 9: 'wet', 29: 'error' }[index] ?? 10 + index / 2;
    return `2026-05-01T08:00:00Z,Soil moisture,${value},%,${lat},${lon}`;
  });
  await signIn(page, owner);
  await openField(page, field.name);
  await getButton(page, 'Uploads').click();

  await pickFile(page, 'Choose file', {
    name: 'large.csv',
    content: Buffer.alloc(11 * 1024 * 1024),
  });
  await expect(page.getByRole('alert')).toContainText('11 MB');

  await pickFile(page, 'Choose file', {
    name: 'probes.csv',
    content: [HEADER, ...rows].join('\n'),
  });
  await getButton(page, 'Import').click();
  await expect(page.getByText('Line 11', { exact: true })).toBeVisible();
  for (const text of ['48 rows imported', '2 rejected', 'Line 31', 'In the file: “error”']) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await expectAccessible(page);

  await getButton(page, 'Show on grid').click();
  await expect(page.getByTestId('legend')).toContainText('Soil moisture, mean (%)');
  await expect(page.getByText('Field mean: 22.36%')).toBeVisible();
  expect(await getColoredPaths(page).count()).toBeGreaterThan(4);

  await getButton(page, 'Calendar').click();
  const importEvent = page.getByRole('button', { name: /Sensor import/ });
  await expect(importEvent).toHaveCount(1);
  await importEvent.click();
  await getButton(page, 'Import details').click();
  await getButton(page, 'Delete import').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Import deleted')).toBeVisible();
  await expect(getColoredPaths(page)).toHaveCount(0);
});

test('the template imports, and its readings stay available without the server', async ({
  page,
  context,
}) => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const rainRows = [
    '01T08:00:00Z,Rainfall,2',
    '01T09:00:00Z,Rainfall,5',
    '02T08:00:00Z,Rainfall,1',
  ];
  await importTestCsv(
    owner,
    field.fieldId,
    [HEADER, ...rainRows.map((row) => `2025-05-${row},mm,,`)].join('\n'),
  );
  await signIn(page, owner);
  await openField(page, field.name);
  await page.getByRole('tab', { name: 'Sensor' }).click();
  await expect(page.getByText('Rainfall that day: 1 mm')).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(page.getByText('Rainfall that day: 7 mm')).toBeVisible();
  await page.getByText('Whole period').click();
  await expect(page.getByText('Rainfall in the period: 8 mm')).toBeVisible();

  await getButton(page, 'Uploads').click();
  await importTestCsv(owner, field.fieldId, await downloadFile(page, 'Download CSV template'));
  await expect(page.getByText('3 rows imported')).toHaveCount(2);
  await context.setOffline(true);
  await expect(page.getByText('Offline — try again later').filter({ visible: true })).toBeVisible();
  await expect(getButton(page, 'Choose file')).toBeDisabled();
  await context.setOffline(false);

  await context.route(/google\.firestore/, (route) => route.abort());
  await page.goto('/');
  await openField(page, field.name);
  await page.getByRole('tab', { name: 'Sensor' }).click();
  await page.getByRole('button', { name: /^Metric:/ }).click();
  await page.getByRole('radio', { name: 'Rainfall' }).click();
  await getButton(page, 'Previous day').click();
  await expect(page.getByText('Rainfall that day: 1 mm')).toBeVisible();
});
