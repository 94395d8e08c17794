import { createTestField, createTestUser } from '../support/index.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import { listDocuments } from '../support/imports.js';
import {
  downloadFile,
  expect,
  expectAccessible,
  getButton,
  getInput,
  pickFile,
  signIn,
  test,
} from './support/index.js';

test('a sampling plan goes to the lab, and the results come back as a map', async ({ page }) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner, { name: 'North' });
  const openScreen = (name) => page.goto(`/?screen=${name}&fieldId=${fieldId}`);
  const countMarkers = async () =>
    (await listDocuments('markers', fieldId)).filter(({ deleted }) => !deleted).length;
  await signIn(page, owner);
  await openScreen('Sampling');
  await getButton(page, 'New sampling plan').click();
  await getInput(page, 'Number of points').fill('12');
  await expect(page.getByText(/One point per 1\sha/)).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Save 12 points').click();
  const points = await readSheetRecords(await downloadFile(page, 'Table for the lab'));
  await expectAccessible(page);
  await page.context().setOffline(false);
  await getButton(page, 'Start at the first point').click();
  await getButton(page, `Next point: ${points[1]['Sample ID']}`).click();
  await expect(page.getByTestId('walk-guidance')).toContainText(points[1]['Sample ID']);
  await expect.poll(countMarkers).toBe(12);

  // The pH rises from west to east, around 6.5 in the middle.
  const rows = points.map(
    (point) => `${point['Sample ID']},${(6.5 + 500 * (point.Longitude - 20.2)).toFixed(1)},<2`,
  );
  const content = ['Sample ID,pH,Nitrate (mg/kg)', ...rows, 'Garden,4.0,9'].join('\n');
  await openScreen('Sampling');
  await getButton(page, 'Upload the results').click();
  await pickFile(page, 'Choose files', { name: 'lab.csv', content });
  await expect(page.getByTestId('sample-join')).toContainText(
    /One row matches nothing.*Garden.*12 samples, at their markers/,
  );
  await expect(page.getByText(/12 results are given as a limit/)).toBeVisible();
  await getButton(page, 'Use this date').click();
  await getButton(page, 'Import').click();
  await expect(page.getByTestId('sample-join')).toBeHidden();

  await openScreen('Sampling');
  await getButton(page, 'Remove the plan').click();
  await getButton(page, 'Remove').click();
  await expect.poll(countMarkers).toBe(0);
  await openScreen('FieldView');
  await expect(page.getByTestId('estimate-summary')).toContainText(
    /6\.(49|5).*Estimated from 12 samples\. Typically ±0\.\d+\spH/,
  );
  await expect(page.getByTestId('layer-point')).toHaveCount(12);

  await openScreen('Calendar');
  for (const view of ['Month', 'List']) {
    await page.getByRole('tab', { name: view }).click();
    await page.getByRole('radio', { name: 'Sensor', exact: true }).click();
    await expect(getButton(page, /lab\.csv/)).toBeHidden();
    await page.getByRole('radio', { name: 'Maps', exact: true }).click();
    await expect(getButton(page, /^Map import.*lab\.csv/)).toBeVisible();
  }
  await getButton(page, /lab\.csv/).click();
  await getButton(page, 'Show on the grid').click();
  await expect(page.getByTestId('estimate-summary')).toContainText('Estimated from 12 samples');
});
