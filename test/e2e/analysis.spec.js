import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import readShapefile from 'shpjs';
import { createTestField, createTestUser } from '../support/index.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import {
  downloadFile,
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';

/** One reading per cell, except in the easternmost of the test field's 16 columns. */
function formatCellCsv(field, { metric, unit, getValue }) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const rows = range(grid.cellCount)
    .map((cellIndex) => getCell(grid, cellIndex))
    .filter(({ column }) => column < 15)
    .map((cell) => ['2026-07-01T10:00:00Z', metric, getValue(cell), unit, ...cell.centroid].join());
  return ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n');
}

async function importFile(page, kindName, content) {
  await getButton(page, 'Uploads').click();
  await page.getByRole('radio', { name: kindName }).click();
  await pickFile(page, 'Choose file', { name: `${kindName}.csv`, content });
  await getButton(page, 'Import').click();
  await getButton(page, 'Show on grid').click();
}

test(
  'from yield and soil moisture to a treatment in the diary',
  { tag: '@decision-flow' },
  async ({ page }) => {
    const owner = await createTestUser();
    const field = await createTestField(owner, { crop: 'Winter wheat' });
    await signIn(page, owner);
    await openField(page, field.name);

    await test.step('import and compare', async () => {
      const moisture = {
        metric: 'Soil moisture',
        unit: '%',
        getValue: ({ row, column }) => 14 + column + (row % 4),
      };
      const cropYield = { metric: 'Yield', unit: 't/ha', getValue: ({ column }) => 4 + column / 4 };
      await importFile(page, 'Sensor', formatCellCsv(field, moisture));
      await importFile(page, 'Machine', formatCellCsv(field, cropYield));
      await getButton(page, 'Analysis').click();
      await expect(page.getByText('93.7% of the field has data (180 of 192 cells)')).toBeVisible();
      await page.getByRole('tab', { name: 'Compare' }).click();
      await expect(
        page.getByText('where Soil moisture (B) is higher, Yield (A) is usually higher'),
      ).toBeVisible();
      // r = √(var(column) / (var(column) + var(row % 4))) = √(18.67 / 19.92).
      await expect(page.getByText('0.97', { exact: true })).toBeVisible();
      await page.getByRole('img', { name: /^A: Yield/ }).click();
      await expect(page.getByTestId('selected-cell')).toHaveCount(2);
      await expectAccessible(page);
    });

    await test.step('export a prescription', async () => {
      await page.getByRole('tab', { name: 'Zones' }).click();
      for (const [index, rate] of ['200', '150,5', '100'].entries()) {
        await getInput(page, `Rate for zone ${index + 1}`).fill(rate);
      }
      await getButton(page, 'Export shapefile (ZIP)').click();
      await expect(page.getByText('Enter a rate.')).toBeVisible();
      await getInput(page, 'Default rate').fill('120');
      // 3.75 ha × (200 + 150.5 + 100) + 0.75 ha × 120.
      await expect(page.getByText('1,779 kg')).toBeVisible();
      const { features } = await readShapefile(await downloadFile(page, 'Export shapefile (ZIP)'));
      expect(features.map(({ properties }) => properties.RATE)).toEqual([200, 150.5, 100, 120]);
    });

    await test.step('treat the weakest area', async () => {
      await getButton(page, 'Save as marker').click();
      await getButton(page, 'Save marker').click();
      await getButton(page, 'Walk to').click();
      await getButton(page, 'Add entry').click();
      await page.getByRole('radio', { name: 'Treatment' }).click();
      await page.getByRole('radio', { name: 'Marker', exact: true }).click();
      await pressButton(page, /^Marker:/);
      await page.getByRole('radio', { name: 'Weak area 1' }).click();
      await getInput(page, 'Product').fill('Foliar feed');
      await getInput(page, 'Dose').fill('2');
      await getButton(page, 'Save').click();
    });

    await test.step('export the diary', async () => {
      await getButton(page, 'Analysis').click();
      await getButton(page, 'Export data or spray diary').click();
      await page.getByRole('radio', { name: /^Spray diary/ }).click();
      const records = await readSheetRecords(await downloadFile(page, 'Export'));
      expect(records).toMatchObject([
        { Product: 'Foliar feed', Dose: 2, 'Treated area (ha)': 3.75 },
      ]);
      expect(Object.values(records[0])).toContain('Weak area 1');
    });
  },
);
