import { addMonthsToKey, buildGrid, getCell, getDayKey } from '@barazda/core';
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

test('a file is uploaded once, through an interruption, and stays available', async ({ page }) => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const lastMonthKey = addMonthsToKey(getDayKey(Date.now(), 'Europe/Budapest').slice(0, 7), -1);
  const noonMs = Date.parse(`${lastMonthKey}-15T12:00Z`);
  const rows = range(4000).map(
    (index) =>
      `${new Date(noonMs + index * 1000).toISOString()},${index % 2 ? -200 : 20},${'x'.repeat(400)}`,
  );
  const file = { name: 'probe.csv', content: ['Time,Soil moisture (%),Notes', ...rows].join('\n') };
  const sentPartIndexes = [];
  let isLastPartLost = true;
  await page.route('**/uploadPart', async (route) => {
    const { partIndex } = route.request().postDataJSON().data;
    if (partIndex === 2 && isLastPartLost) return route.abort('connectionreset');
    await route.fulfill({ response: await route.fetch() });
    return sentPartIndexes.push(partIndex);
  });
  await signIn(page, owner);
  await openField(page, field.name);
  await getButton(page, 'Uploads').click();

  await test.step('resuming sends only the missing part', async () => {
    await pickFile(page, 'Choose file', file);
    await expect.poll(() => sentPartIndexes).toEqual([1]);
    await expect(getButton(page, 'Resume upload')).toBeVisible();
    isLastPartLost = false;
    await getButton(page, 'Resume upload').click();
    await expect(getButton(page, 'Import')).toBeEnabled();
    await page.reload();
    await getButton(page, 'Import').click();
    await expect(page.getByText(/4,000 readings · mean .90%/)).toBeVisible();
  });

  await test.step('changed settings read the stored file, which its uploader can download', async () => {
    await getButton(page, 'Change settings').click();
    await page.getByRole('textbox', { name: 'Code for a missing value' }).fill('-200');
    await getButton(page, 'Add code').click();
    await expect(page.getByText('20% · 2,000 readings')).toBeVisible();
    await getButton(page, 'Import').click();
    await expect(page.getByText('2,000 readings · mean 20%')).toBeVisible();
    expect(String(await downloadFile(page, 'Download original file')) === file.content).toBe(true);
    expect(sentPartIndexes).toEqual([1, 2]);
  });

  await test.step('the calendar shows the import on the day of its data', async () => {
    await getButton(page, 'Show on grid').click();
    await getButton(page, 'Calendar').click();
    await expect(page.getByRole('button', { name: /Sensor import/ })).toHaveCount(1);
    await getButton(page, 'Previous month').click();
    await page.getByRole('radio', { name: /^15 .*Sensor/ }).click();
    await page.getByRole('button', { name: /Sensor import/ }).click();
    await expect(getButton(page, 'Import details')).toBeVisible();
  });
});
