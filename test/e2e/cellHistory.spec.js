import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { createRectangle } from '../support/passRows.js';
import { expect, getButton, signIn, test } from './support/index.js';

const READING_LINES = [
  'timestamp,metric,value,unit',
  '2026-05-01T08:00:00Z,Soil moisture,21,%',
  '2026-05-02T08:00:00Z,Soil moisture,24,%',
];

test('the detail of a cell with readings on several days has its history', async ({ page }) => {
  const owner = await createTestUser();
  const boundary = createRectangle(0, 200);
  const { fieldId } = await createTestField(owner, { boundary, cellSizeM: 25 });
  await importTestCsv(owner, fieldId, READING_LINES.join('\n'));
  await signIn(page, owner);

  const { cellId } = getCell(buildGrid(boundary, 25), 0);
  await page.goto(`/?${new URLSearchParams({ screen: 'FieldView', fieldId, cellId })}`);
  await expect(page.getByTestId('cell-value')).toContainText('24');
  const chart = page.getByLabel('Soil moisture: History (daily mean)').first();
  await expect(chart).toBeAttached();

  await test.step('a history of more than 16 documents waits for a tap', async () => {
    for (const day of range(10, 26)) {
      const line = `2026-05-${day}T08:00:00Z,Soil moisture,${day},%`;
      await importTestCsv(owner, fieldId, `${READING_LINES[0]}\n${line}`);
    }
    await page.reload();
    await expect(getButton(page, 'Show history')).toBeAttached();
    await expect(chart).not.toBeAttached();
    await getButton(page, 'Show history').click();
    await expect(chart).toBeAttached();
  });
});
