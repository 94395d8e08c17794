import { formatHarvestCsv } from '../support/harvestFiles.js';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { expect, getButton, goBack, openField, signIn, test } from './support/index.js';
import { recordFirestoreResponses } from './support/recordFirestoreResponses.js';

const OUTDATED_NOTE = 'Values stored on this device';

const formatProbeCsv = (hour, value) =>
  `timestamp,metric,value,unit\n2026-07-01T${hour}:00Z,Soil moisture,${value},%`;

test('an operation opens whole from stored cell values, and a number is always the chosen one', async ({
  page,
  context,
}) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  const colleague = await addTestMember(owner, fieldId);
  const importHarvest = (options) =>
    importTestCsv(colleague, fieldId, formatHarvestCsv(options), 'machine');
  await importHarvest({ dayKey: '2026-07-01', westM: -200, yieldTonnesPerHa: 6, rowCount: 40000 });
  await importHarvest({ dayKey: '2026-07-02', westM: 0, yieldTonnesPerHa: 10 });
  await importTestCsv(owner, fieldId, formatProbeCsv(10, 20));
  await colleague.call('computeCellValues', { fieldId, selection: { source: 'machine' } });

  const fieldMean = page.getByText(/^Field mean: /).or(page.getByTestId('operation-card'));
  const readResponses = () => page.evaluate(() => window.firestoreResponseText);
  const selectSource = (source) => page.getByRole('tab', { name: source }).click();
  const chooseMetric = async (metric) => {
    await page.getByRole('button', { name: 'Metric:' }).click();
    await page.getByRole('radio', { name: metric }).click();
  };
  const stallComputation = async () => {
    let resume;
    const resumption = new Promise((resolve) => (resume = resolve));
    await page.route('**/computeCellValues', (route) => resumption.then(() => route.continue()));
    return resume;
  };
  await page.setViewportSize({ width: 390, height: 844 });
  await page.addInitScript(recordFirestoreResponses);
  await signIn(page, owner);

  await test.step('two days and two combines cost one read', async () => {
    await openField(page, name);
    await expect(fieldMean).toContainText('96 t · 8 t/ha');
    await expect(page.getByTestId('grid-class-255')).toHaveCount(0);
    const paths = new Set((await readResponses()).match(/documents\/(readings|cellValues)\/\w+/g));
    expect([...paths]).toEqual([expect.stringContaining('cellValues')]);
  });

  await test.step('a stalled day shows no other values, and a reload keeps it', async () => {
    const resume = await stallComputation();
    await getButton(page, 'Previous day').click();
    await expect(page.getByTestId('selected-day')).toHaveText('1 Jul 2026');
    expect(await fieldMean.count()).toBe(0);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    resume();
    await expect(fieldMean).toHaveText('Field mean: 6 t/ha');
    await page.reload();
    await expect(fieldMean).toHaveText('Field mean: 6 t/ha');
    await page.getByRole('checkbox', { name: 'Whole operation' }).click();
    await expect(fieldMean).toContainText('96 t · 8 t/ha');
    expect(await readResponses()).not.toContain('documents/cellValues');
  });

  await test.step('a stalled layer offers no spots, and telemetry is under More', async () => {
    const legend = page.getByTestId('legend').filter({ visible: true });
    await getButton(page, 'Analysis').click();
    await page.getByRole('tab', { name: 'Zones' }).click();
    await expect(page.getByText('mean 6 t/ha')).toBeVisible();
    const resume = await stallComputation();
    await chooseMetric('Crop moisture');
    await expect(getButton(page, 'Save as marker')).toHaveCount(0);
    resume();
    await expect(page.getByText('No place stands out')).toBeVisible();
    await expect(legend).toContainText(/Crop moisture.*%.*14/);
    await page.getByRole('button', { name: 'Metric:' }).click();
    await expect(page.getByRole('radio', { name: 'Temperature' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Speed' })).toHaveCount(0);
    await getButton(page, 'More').click();
    await expect(page.getByRole('radio', { name: 'Speed' })).toHaveCount(1);
    await page.getByRole('radio', { name: 'Temperature' }).click();
    await expect(legend).toContainText('°C');
    await goBack(page);
  });

  await test.step("offline, a colleague's newer imports leave the stored values with a note", async () => {
    await selectSource('Sensor');
    await expect(fieldMean).toHaveText('Field mean: 20%');
    await selectSource('Entries');
    await expect(getButton(page, 'Write an entry')).toBeVisible();
    await importHarvest({ dayKey: '2026-06-30', westM: 0, yieldTonnesPerHa: 12 });
    await importTestCsv(colleague, fieldId, formatProbeCsv(11, 30), 'sensor', {
      fileName: 'newer.csv',
    });
    await getButton(page, 'Uploads').click();
    await expect(page.getByRole('button', { name: /newer\.csv.*\b1 row/ })).toBeVisible();
    await goBack(page);
    await context.setOffline(true);
    for (const [source, mean] of [
      ['Sensor', '20%'],
      ['Machine', '8 t/ha'],
    ]) {
      await selectSource(source);
      await expect(fieldMean).toContainText(` ${mean}`);
      await expect(page.getByText(OUTDATED_NOTE)).toBeVisible();
    }
    await context.setOffline(false);
    // The east half is now 12 t/ha: the later and poorer passes over it count as overlap.
    await expect(fieldMean).toContainText('108 t · 9 t/ha');
    await expect(page.getByText(OUTDATED_NOTE)).toBeHidden();
  });
});
