import { formatRowsCsv } from '../fakes/simulateHarvest.js';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { createPassRows, createRectangle } from '../support/passRows.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import { buildEntry, writeTestRecord } from '../support/records.js';
import {
  downloadFile,
  expect,
  expectAccessible,
  getButton,
  signIn,
  test,
} from './support/index.js';

async function createCropField(owner, name, crop, westM) {
  const { fieldId } = await createTestField(owner, {
    name,
    boundary: createRectangle(westM, westM + 200),
  });
  await owner.call('saveSeason', { recordId: `${fieldId}_2026_1`, changes: { crop } });
  return fieldId;
}

async function createWeighedField(owner, name, massTonnes) {
  const fieldId = await createCropField(owner, name, 'Maize', 300);
  const entry = { category: 'harvest', occurredAt: Date.UTC(2026, 9, 10), harvest: { massTonnes } };
  await writeTestRecord(owner, 'events', buildEntry(owner, fieldId, entry));
  return fieldId;
}

async function savePrice(page, groupName, price, cost) {
  const group = page.getByRole('group', { name: groupName });
  await group.getByLabel('Price (€/t)').fill(price);
  await group.getByLabel('Cost (€/ha)').fill(cost);
  await getButton(page, 'Save').click();
}

const getRow = (page, name) => page.getByTestId('field-result').filter({ hasText: name });

test('prices from two devices give the owner a margin in the table, the map and the exports', async ({
  page,
  context,
  secondPage,
}) => {
  const [owner, neighbor] = await Promise.all([createTestUser(), createTestUser()]);
  const [wheatFieldId, , sharedFieldId] = await Promise.all([
    createCropField(owner, 'North', 'Winter wheat', 0),
    createWeighedField(owner, 'South', 48),
    createWeighedField(neighbor, 'Shared', 32),
  ]);
  const rows = createPassRows(({ pass }) => ({
    'Yield (t/ha)': pass < 10 ? 4.5 : 6.5,
    'Width (m)': 10,
  }));
  await importTestCsv(owner, wheatFieldId, formatRowsCsv(rows), 'machine');
  await neighbor.call('inviteMember', { fieldId: sharedFieldId, email: owner.email });
  await secondPage.setViewportSize({ width: 1280, height: 800 });
  await Promise.all(
    [page, secondPage].map(async (device) => {
      await signIn(device, owner);
      await device.getByRole('tab', { name: 'Results' }).click();
      await expect(getRow(device, 'North')).toContainText('22 t');
      await expect(getRow(device, 'South')).toContainText('120%');
    }),
  );

  await test.step('an offline price and another device’s both stay', async () => {
    await context.setOffline(true);
    await getButton(page, 'Enter price and cost').click();
    await savePrice(page, 'Winter wheat 2026', '200', '1000');
    await expect(getRow(page, 'North')).toContainText('100 €/ha');
    await getButton(secondPage, 'Prices').click();
    await savePrice(secondPage, 'Maize 2026', '150', '1100');
    await expect(secondPage.getByText('Prices saved')).toBeVisible();
    await context.setOffline(false);
    await expect(getRow(secondPage, 'North')).toContainText('100 €/ha');
    await expect(getRow(page, 'South')).toContainText('700 €/ha');
    await expect(getRow(page, 'Shared')).not.toContainText('€');
    await expectAccessible(secondPage);
  });

  await test.step('the workbook follows the table’s order, and the report has a page per field', async () => {
    await getButton(secondPage, 'Yield').click();
    const records = await readSheetRecords(await downloadFile(secondPage, 'Excel'));
    expect(records.map((record) => [record.Field, record['Margin (€/ha)']])).toEqual([
      ['South', expect.closeTo(700, 0)],
      ['Shared', null],
      ['North', expect.closeTo(100, 0)],
    ]);
    await getButton(secondPage, 'PDF').click();
    const pdf = await downloadFile(secondPage, 'Export');
    expect(pdf.toString('latin1').match(/\/Type \/Page\n/g)).toHaveLength(3);
  });

  await test.step('the map shows the loss, and a field’s own cost changes it', async () => {
    await getRow(page, 'North').click();
    await getButton(page, 'Margin map').click();
    await expect(page.getByTestId('margin-card')).toContainText('100 €/ha · 2 ha lost money');
    await page.getByTestId('margin-card').click();
    await savePrice(page, 'Only on North', '', '800');
    await expect(page.getByTestId('margin-card')).toContainText('300 €/ha · no ground lost money');
  });
});
