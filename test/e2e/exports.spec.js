import { strFromU8, unzipSync } from 'fflate';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import {
  downloadFile,
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  signIn,
  test,
} from './support/index.js';

const READING_LINES = [
  'timestamp,metric,value,unit,lat,lon',
  '2026-05-01T08:00:00Z,Soil moisture,21.5,%,47.1001,20.2001',
  '2026-05-01T09:00:00Z,Soil moisture,22,%,47.1001,20.2001',
];

async function openTreatmentForm(page) {
  await getButton(page, 'Add entry').click();
  await page.getByRole('radio', { name: 'Treatment' }).click();
}

async function downloadExport(page, typeName) {
  await page.getByRole('radio', { name: typeName }).click();
  return downloadFile(page, 'Export');
}

test('a treatment logged offline reaches the spray diary, and the field exports', async ({
  page,
  context,
}) => {
  const owner = await createTestUser();
  const field = await createTestField(owner, { name: 'Nagy-dűlő', crop: 'Winter wheat' });
  await importTestCsv(owner, field.fieldId, READING_LINES.join('\n'));
  await signIn(page, owner);
  await openField(page, field.name);

  await openTreatmentForm(page);
  await expect(getInput(page, 'Treated area (ha)')).toHaveValue('12');
  await expect(getInput(page, 'EPPO code')).toHaveValue('TRZAW');
  await context.setOffline(true);
  await getInput(page, 'Product').fill('=Fungicide');
  await getInput(page, 'Authorisation number').fill('04.2/17-1');
  await getInput(page, 'Dose').fill('1,5');
  await getInput(page, 'BBCH stage').fill('9');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Use two digits')).toBeVisible();
  await getInput(page, 'BBCH stage').fill('09');
  await getButton(page, 'Save').click();

  await openTreatmentForm(page);
  await getButton(page, '=Fungicide').click();
  await getInput(page, 'Treated area (ha)').fill('2,5');
  await getButton(page, 'Choose from the list').click();
  await page.getByLabel('Search', { exact: true }).fill('sunfl');
  await page.getByRole('radio', { name: 'Sunflower' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Field menu').click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await expect(page.getByText('Exports need a connection')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
  await context.setOffline(false);

  const product = {
    Field: 'Nagy-dűlő',
    Product: '=Fungicide',
    'Authorisation number': '04.2/17-1',
    Dose: 1.5,
  };
  expect(await readSheetRecords(await downloadExport(page, /^Spray diary/))).toMatchObject([
    {
      ...product,
      'Treated area (ha)': 12,
      'Total amount': 18,
      'EPPO code': 'TRZAW',
      'BBCH stage': '09',
    },
    { ...product, 'Treated area (ha)': 2.5, Crop: 'Sunflower', 'EPPO code': 'HELAN' },
  ]);
  await expectAccessible(page);

  const cells = await readSheetRecords(await downloadExport(page, /^Cell values/));
  expect(cells).toHaveLength(field.cellCount);
  expect(cells.filter((cell) => cell.Readings > 0)).toMatchObject([{ 'Mean (%)': 21.75 }]);

  await page.route('**/documents:runQuery*', () => {});
  await page.getByRole('radio', { name: /^Everything/ }).click();
  await getButton(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting: 0%' })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Export cancelled. No file was saved.')).toBeVisible();
  await page.unrouteAll();

  const archive = unzipSync(await downloadExport(page, /^Everything/));
  expect(Object.keys(archive)).toEqual([
    'account.json',
    'records.json',
    'sensor-readings-1.csv',
    'events.xlsx',
    'spray-diary.xlsx',
    'boundaries.geojson',
  ]);
  expect(strFromU8(archive['sensor-readings-1.csv']).trim().split('\r\n')).toEqual(
    READING_LINES.map(
      (line, index) => `${line},${index === 0 ? 'file,device' : 'sensor.csv,sensor'}`,
    ),
  );
  expect(await readSheetRecords(archive['events.xlsx'])).toHaveLength(3);
});
