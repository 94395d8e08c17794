import { buildGrid, getCell } from '@barazda/core';
import { range } from 'd3-array';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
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

/** One reading for each cell of the test field, which has 16 columns and 12 rows. */
function formatCellCsv(field, { dayKey, metric, unit, getValue }) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const rows = range(grid.cellCount)
    .map((cellIndex) => getCell(grid, cellIndex))
    .map((cell) => [`${dayKey}T10:00:00Z`, metric, getValue(cell), unit, ...cell.centroid].join());
  return ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n');
}

/** -1 on the 3 ha in the west, 1 on the 3 ha in the east, and 0 on the 6 ha between. */
const getGroundLevel = ({ column }) => (column >= 12) - (column < 4);

async function importFieldHistory(owner, field) {
  for (const [year, meanYield] of [
    [2024, 6],
    [2025, 10],
    [2026, 3],
  ]) {
    const getValue = (cell) => meanYield * (1 + 0.2 * getGroundLevel(cell));
    const csv = formatCellCsv(field, {
      dayKey: `${year}-07-15`,
      metric: 'Yield',
      unit: 't/ha',
      getValue,
    });
    await importTestCsv(owner, field.fieldId, csv, 'machine', { fileName: `${year}.csv` });
  }
  const getValue = (cell) => 6.4 + getGroundLevel(cell) + (cell.row % 2) / 5;
  await importTestCsv(
    owner,
    field.fieldId,
    formatCellCsv(field, { dayKey: '2026-08-20', metric: 'pH', unit: '', getValue }),
  );
}

test(
  'from three harvests and soil samples to a prescription, its log and the diary',
  { tag: '@decision-flow' },
  async ({ page }) => {
    const owner = await createTestUser();
    const field = await createTestField(owner, { crop: 'Winter wheat' });
    await importFieldHistory(owner, field);
    await signIn(page, owner);
    await openField(page, field.name);
    const openScreen = (name) => page.goto(`/?screen=${name}&fieldId=${field.fieldId}`);
    const totals = page.getByTestId('prescription-totals');

    await test.step('compare yield with pH', async () => {
      await getButton(page, 'Analysis').click();
      await page.getByRole('tab', { name: 'Compare' }).click();
      await expect(page.getByText(/^Strong relationship: .* usually higher/)).toBeVisible();
      await page.getByRole('img', { name: /^A: Yield/ }).click();
      await expect(page.getByTestId('selected-cell')).toHaveCount(2);
      await expectAccessible(page);
    });

    await test.step('make zones from stability and pH', async () => {
      await page.getByRole('tab', { name: 'Zones' }).click();
      await getButton(page, 'Make zones from stability').click();
      await getButton(page, 'Add a layer').click();
      await page
        .getByRole('button', { name: /Metric:/ })
        .last()
        .click();
      await page.getByRole('radio', { name: /pH/ }).first().click();
      await expect(page.getByRole('group', { name: /^Zone 1/ })).toContainText(/3\sha.*5\.5/);
      await getButton(page, 'Save zones').click();
    });

    await test.step('spread a total, then correct one zone', async () => {
      await getButton(page, 'Make a prescription').click();
      await getInput(page, 'Product').fill('CAN');
      await getButton(page, 'Save prescription').click();
      await expect(page.getByText('Enter a rate.')).toHaveCount(3);
      await page.getByRole('tab', { name: 'Total' }).click();
      await getInput(page, 'Total amount (kg)').fill('1800');
      await expect(page.getByTestId('rate-row')).toContainText([
        '120 kg/ha',
        '150 kg/ha',
        '180 kg/ha',
      ]);
      await page.getByRole('tab', { name: 'Per zone' }).click();
      await getInput(page, 'Rate for zone 1').fill('100');
      await expect(totals).toContainText('1,740 kg in total');
      await expect(totals).toContainText('420 kg less than a flat 180 kg/ha');
      await expectAccessible(page);
      await getButton(page, 'Save prescription').click();
    });

    await test.step('export it, and upload the export', async () => {
      await getButton(page, /^Terminal:/).click();
      await page.getByRole('radio', { name: 'ISOBUS, version 4' }).click();
      const content = await downloadFile(page, 'Export');
      await openScreen('Uploads');
      await pickFile(page, 'Choose file', { name: 'taskdata.zip', content });
      await getButton(page, 'Import').click();
      await getButton(page, 'Show on grid').click();
      await expect(page.getByTestId('legend')).toContainText('Target rate');
    });

    await test.step('a log agrees equally with the saved and the uploaded prescription', async () => {
      // The northern quarter of the field got 20% too much.
      const getValue = (cell) =>
        [100, 150, 180][getGroundLevel(cell) + 1] * (cell.row < 3 ? 1.2 : 1);
      const dayKey = new Date().toISOString().slice(0, 10);
      const csv = formatCellCsv(field, { dayKey, metric: 'Applied rate', unit: 'kg/ha', getValue });
      await importTestCsv(owner, field.fieldId, csv, 'machine', { fileName: 'spreader.csv' });
      await openScreen('PlannedAndApplied');
      for (const planIndex of [0, 1]) {
        await getButton(page, /^Prescription:/).click();
        await page.getByRole('radio').nth(planIndex).click();
        await expect(page.getByRole('radio')).toHaveCount(0);
        await expect(page.getByTestId('comparison')).toContainText(
          /75%.*Planned1,740\skg.*1,827\skg/,
        );
      }
    });

    await openScreen('Analysis&tab=zones');
    const spotAreaHa = parseFloat(
      await page
        .getByText(/ha · mean/)
        .first()
        .textContent(),
    );

    await test.step('treat the weakest spot', async () => {
      await pressButton(page, 'Save as marker');
      await getButton(page, 'Save marker').click();
      await pressButton(page, 'Walk to');
      await getButton(page, 'Add entry').click();
      await page.getByRole('radio', { name: 'Treatment' }).click();
      await page.getByRole('radio', { name: 'Marker', exact: true }).click();
      await pressButton(page, /^Marker:/);
      await page.getByRole('radio', { name: 'Weak spot A' }).click();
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
        { Product: 'Foliar feed', Dose: 2, 'Treated area (ha)': spotAreaHa },
      ]);
      expect(Object.values(records[0])).toContain('Weak spot A');
    });
  },
);
