import { formatRowsCsv } from '../fakes/simulateHarvest.js';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { createPassRows, createRectangle } from '../support/passRows.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  goBack,
  openField,
  signIn,
  test,
} from './support/index.js';

const getCard = (page) => page.getByTestId('operation-card');

async function saveWeighing(page, mass, moisture = '') {
  await getInput(page, 'Weighed mass (t)').fill(mass);
  await getInput(page, 'Moisture (%)').fill(moisture);
  await getButton(page, 'Save').click();
}

test('a harvest opens on its card, and a weighing and a cleaning rule reach every member', async ({
  page,
  context,
  secondPage,
}) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner, { boundary: createRectangle(0, 200) });
  const member = await addTestMember(owner, fieldId);
  // 4 ha of 8 t/ha, but two of the 20 passes take half a header.
  const rows = createPassRows(({ pass }) => ({
    'Yield (t/ha)': pass % 10 === 5 ? 4 : 8,
    'Width (m)': 10,
    'Moisture (%)': 13,
    Variety: pass < 10 ? 'Early' : 'Late',
  }));
  await importTestCsv(owner, fieldId, formatRowsCsv(rows), 'machine');
  await Promise.all([signIn(page, member), signIn(secondPage, owner)]);

  await test.step('the card and its calculation', async () => {
    for (const device of [page, secondPage]) {
      await openField(device, name);
      await expect(getCard(device)).toContainText('30.4 t · 7.6 t/ha · 13% moisture');
    }
    await getCard(page).click();
    await expect(page.getByTestId('operation-calculation')).toContainText(
      "Sum of the machine's log30.4 t",
    );
    await expect(page.getByText('15.2 t · 7.6 t/ha · 2 ha · 13%')).toHaveCount(2);
    await expectAccessible(page);
  });

  await test.step('a weighing applies offline, and syncs', async () => {
    await context.setOffline(true);
    await getButton(page, 'Enter weighed mass').click();
    await saveWeighing(page, '34', '12.5');
    await expect(page.getByTestId('operation-result')).toContainText('8.5 t/ha');
    await context.setOffline(false);
    await expect(getCard(secondPage)).toContainText('34 t · 8.5 t/ha · 12.5% moisture');
    await getButton(secondPage, 'Analysis').click();
    await expect(secondPage.getByText('8.5 t/ha', { exact: true })).toHaveCount(2);
    await goBack(secondPage);
  });

  await test.step('one member switches a rule off, and another on again', async () => {
    const getRule = (device) => device.getByRole('checkbox', { name: 'Part-width passes' });
    await getCard(secondPage).click();
    for (const device of [page, secondPage]) await getButton(device, /Map cleaning/).click();
    await page.reload();
    await expect(page.getByTestId('removed-partWidth')).toBeAttached();
    await expectAccessible(page);
    await getRule(page).click();
    await expect(getRule(secondPage)).not.toBeChecked();
    await expect(secondPage.getByTestId('removed-passEnd')).toBeAttached();
    await expect(secondPage.getByTestId('removed-partWidth')).toHaveCount(0);
    await getRule(secondPage).click();
    await expect(page.getByTestId('removed-partWidth')).toBeAttached();
  });
});

test('a harvest entry gives a field without a monitor its yield', async ({ page }) => {
  const owner = await createTestUser();
  const { name } = await createTestField(owner);
  await signIn(page, owner);
  await openField(page, name);
  await getButton(page, 'Add entry').click();
  await page.getByRole('radio', { name: 'Harvest' }).click();
  await saveWeighing(page, '', '14');
  await expect(page.getByText('Enter the mass that had this moisture.')).toBeVisible();
  await saveWeighing(page, '78');
  await expect(getCard(page)).toContainText('78 t · 6.5 t/ha · 12 ha');
  await getCard(page).click();
  await getButton(page, 'Add another load').click();
  await saveWeighing(page, '12');
  await expect(page.getByTestId('operation-result')).toContainText('7.5 t/ha');
});
