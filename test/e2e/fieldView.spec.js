import { buildGrid, getCell } from '@barazda/core';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { expect, expectAccessible, openField, signIn, test } from './support/index.js';

test('the pickers, the slider and Cell detail show the readings of one cell', async ({ page }) => {
  const user = await createTestUser();
  const { fieldId, boundary } = await createTestField(user, { name: 'North' });
  const grid = buildGrid(boundary, 25);
  const rows = [
    ['2026-07-01T10:00Z', 'Moisture', 10, '%', 17],
    // 00:30 on 2 July in the field's zone.
    ['2026-07-01T22:30Z', 'Moisture', 20, '%', 17],
    ['2026-07-02T10:00Z', 'Moisture', 31, '%', 17],
    ['2026-07-02T10:00Z', 'Moisture', 40, '%', 18],
    ['2026-06-01T10:00Z', 'Salinity', 3, 'dS/m', 17],
  ].map((row) => [...row.slice(0, 4), ...getCell(grid, row[4]).centroid].join(','));
  await importTestCsv(
    user,
    fieldId,
    ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n'),
    'sensor',
  );
  const choose = async (pickerName, optionName) => {
    await page.getByRole('button', { name: `${pickerName}:` }).click();
    await page.getByRole('radio', { name: optionName }).click();
  };
  const expectCellText = async (expected) => {
    const { x, y, width, height } = await page.getByTestId('grid-class-255').boundingBox();
    await page.mouse.click(x + (1.5 * width) / 16, y + (1.5 * height) / 12);
    await expect(page.getByRole('heading', { name: 'Cell 1_1' })).toBeVisible();
    await expect(page.getByTestId('cell-detail')).toContainText(expected);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Close' }).click();
  };

  await signIn(page, user);
  await openField(page, 'North');
  await choose('Metric', 'Salinity');
  await expect(page.getByTestId('selected-day')).toHaveText('1 Jun 2026');
  await choose('Metric', 'Moisture');
  await expect(page.getByTestId('selected-day')).toHaveText('2 Jul 2026');
  await expectCellText('25.5%');

  await choose('Statistic', 'Maximum');
  await expect(page.getByTestId('legend')).toContainText('Moisture, maximum (%)');
  await page.getByRole('slider', { name: 'Day' }).click({ position: { x: 5, y: 22 } });
  await expect(page.getByTestId('selected-day')).toHaveText('1 Jul 2026');
  await expectCellText('10%');

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Add field' })).toBeVisible();
});
