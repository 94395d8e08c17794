import { createTestField, createTestUser } from '../support/index.js';
import { buildMarker, writeTestRecord } from '../support/records.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  goBack,
  openField,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { getMap } from './support/map.js';

test.beforeEach(async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  await writeTestRecord(owner, 'markers', buildMarker(owner, fieldId));
  await signIn(page, owner);
  await openField(page, name);
});

async function previewFile(page, lines) {
  await pressButton(page, 'Uploads');
  await pickFile(page, 'Choose file', { name: 'logger.csv', content: lines.join('\r\n') });
}

async function importAndShow(page) {
  await pressButton(page, 'Import');
  await pressButton(page, 'Show on grid');
}

test('a file without a header is mapped once for its device, which can be renamed and moved', async ({
  page,
}) => {
  const createLines = (day) =>
    ['17,25', '18,5', '-200', '19,75'].map(
      (value, index) => `${index};2026.05.${day} 1${index}:00;${value};${204 + (index % 2)};`,
    );
  await previewFile(page, createLines('14'));
  await expect(getButton(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await pressButton(page, 'Name the columns');
  await pressButton(page, 'Untick all metrics');
  await page.getByRole('checkbox', { name: 'Use Column 3' }).click();
  await pressButton(page, /^Column 3/);
  await getInput(page, 'Metric name').fill('Soil temperature');
  await getInput(page, 'Unit').fill('°C');
  await expectAccessible(page);
  await pressButton(page, 'Apply');
  await getInput(page, 'Code for a missing value').fill('-200');
  await pressButton(page, 'Add code');
  await expect(page.getByText('3 readings')).toBeVisible();
  await getInput(page, 'Device name').fill('Probe A');
  await page.getByRole('radio', { name: 'In a cell' }).click();
  await expect(page.getByText('Answer the question first.')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Wet corner' }).click();
  await importAndShow(page);
  await expect(page.getByText('Field mean: 18.5 °C')).toBeVisible();
  await expect(page.getByTestId(/^grid-class-\d$/)).toHaveAttribute('d', /^M[^M]+$/);

  await previewFile(page, createLines('15'));
  await page.getByRole('radio', { name: /Probe A/ }).click();
  await expect(page.getByText('Read with the settings of the last file')).toBeVisible();
  await importAndShow(page);
  await expect(page.getByText('15 May 2026', { exact: true })).toBeVisible();
  await expect(page.getByText('Field mean: 18.5 °C')).toBeVisible();

  const coloredCell = page.getByTestId(/^grid-class-\d$/);
  const firstPath = await coloredCell.getAttribute('d');
  await pressButton(page, 'Uploads');
  await pressButton(page, /Sensors/);
  await expect(page.getByText('19.75 °C', { exact: true }).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /Probe A/);
  await getInput(page, 'Device name').fill('Hilltop');
  await page.getByRole('radio', { name: 'In a cell' }).click();
  await getMap(page).click();
  await pressButton(page, 'Save');
  await expect(getButton(page, /Hilltop/)).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(coloredCell).not.toHaveAttribute('d', firstPath);
});

test('an ambiguous date and an overlapping download are questions', async ({ page }) => {
  const lines = ['Date,Time,Rain (mm)', '03/04/2026,10:00,2.5', '03/04/2026,11:00,4'];
  await previewFile(page, lines);
  await expect(page.getByText('Which date is 03/04/2026?')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: /Day, month, year/ }).click();
  await importAndShow(page);
  await expect(page.getByText('3 Apr 2026', { exact: true })).toBeVisible();
  await expect(page.getByText('Rainfall that day: 6.5 mm')).toBeVisible();

  await previewFile(page, [...lines, '03/04/2026,12:00,1']);
  await page.getByRole('radio', { name: /logger/ }).click();
  await importAndShow(page);
  await expect(page.getByText('Rainfall that day: 7.5 mm')).toBeVisible();
});

test('swapped coordinates are pointed out and corrected', async ({ page }) => {
  await previewFile(page, [
    'Time,Latitude,Longitude,Yield (t/ha)',
    '2026-07-01 10:00,20.2001,47.1001,7',
    '2026-07-01 10:01,20.2011,47.1005,9',
  ]);
  await expect(page.getByText('Latitude and longitude look swapped.')).toBeVisible();
  await pressButton(page, 'Swap the coordinates');
  await expect(page.getByText('The points are inside the field')).toBeVisible();
  await importAndShow(page);
  await expect(page.getByText('Field mean: 8 t/ha')).toBeVisible();
});
