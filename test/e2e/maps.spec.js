import { createBandFile } from '../support/geoTiffFiles.js';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { zipFiles } from '../support/stickFiles.js';
import { expect, getButton, pickFile, signIn, test } from './support/index.js';

test("a satellite's two bands become an NDVI map beside the earlier one", async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  await importTestCsv(owner, fieldId, createBandFile(0.3), 'sensor', {
    fileName: 'ndvi_2026-04-20.tif',
  });
  await signIn(page, owner);
  await page.goto(`/?${new URLSearchParams({ screen: 'Uploads', fieldId })}`);
  const content = zipFiles({
    'T34TDT_20260512_B04.tif': createBandFile(2000),
    'T34TDT_20260512_B08.tif': createBandFile(5000),
  });
  await pickFile(page, 'Choose file', { name: 'scene.zip', content });
  await page.getByRole('radio', { name: /original Sentinel-2/ }).click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Show on grid').click();
  await expect(page.getByText('Field mean: 0.6')).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(page.getByText('Field mean: 0.3')).toBeVisible();

  await page.goto(`/?${new URLSearchParams({ screen: 'FieldView', fieldId, cellId: '2_2' })}`);
  await expect(page.getByTestId('cell-value')).toContainText('0.6');
  await expect(page.getByLabel('NDVI: From map to map').first()).toBeAttached();
});
