import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createTestUser } from '../support/index.js';
import {
  createJob,
  formatJobCsv,
  listIsoxmlFiles,
  listJobShapefile,
  zipFiles,
} from '../support/stickFiles.js';
import {
  expect,
  expectAccessible,
  getButton,
  goBack,
  pickFile,
  signIn,
  test,
} from './support/index.js';

const NORTH = createJob('North');
const EAST = createJob('East', { westM: 210, yieldTonnesPerHa: 6, dayKey: '2026-07-15' });
const SOUTH = createJob('South', { southM: -500, yieldTonnesPerHa: 10, dayKey: '2026-07-21' });

const getSummary = (page) => page.getByTestId('batch-summary');

async function writeDirectory(name, contentsByPath) {
  for (const [path, content] of Object.entries(contentsByPath)) {
    const outputPath = test.info().outputPath(name, path);
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
  }
  return test.info().outputPath(name);
}

async function dropFiles(page, contentsByName) {
  const entries = Object.entries(contentsByName).map(([name, content]) => [
    name,
    Buffer.from(content).toString('base64'),
  ]);
  const dataTransfer = await page.evaluateHandle((files) => {
    const transfer = new globalThis.DataTransfer();
    for (const [name, text] of files)
      transfer.items.add(
        new File([Uint8Array.from(atob(text), (char) => char.charCodeAt(0))], name),
      );
    return transfer;
  }, entries);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to upload')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('one upload takes an empty account to fields with harvest cards', async ({ page }) => {
  const directory = await writeDirectory('STICK', {
    ...listIsoxmlFiles([NORTH, createJob('East', { ...EAST, workedPassCount: 10 })]),
    'photo.jpg': 'JFIF',
  });
  await signIn(page, await createTestUser());
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() =>
    globalThis.addEventListener('pointerdown', () => globalThis.countTap(), true),
  );
  page.on('filechooser', () => tapCount++);

  await getButton(page, 'Upload data').click();
  await pickFile(page, 'Choose a folder', directory);
  await expect(getSummary(page)).toContainText(/44\st · 6\sha.*2 jobs · 2 fields.*2 new fields/);
  await expect(page.getByRole('checkbox', { name: /North/ })).toContainText(/Winter wheat.*32\st/);
  await expectAccessible(page);
  await getButton(page, 'Import 2 jobs').click();
  await getButton(page, /North/).click();
  await expect(page.getByTestId('operation-card')).toContainText(/Winter wheat 2026.*32\st/);
  expect(tapCount).toBe(5);
  await goBack(page);
  await getButton(page, 'Done').click();

  await test.step('next week’s loose files add only what is new, around a bad file and a question', async () => {
    await dropFiles(page, {
      ...listJobShapefile([NORTH, EAST]),
      'South.csv': formatJobCsv([SOUTH], { yieldHeader: 'Yield' }),
      'broken.zip': 'PK\x03\x04 truncated',
    });
    await expect(getSummary(page)).toContainText(
      '1 job imported earlier · 1 file needs your answer · 1 file left out',
    );
    await getButton(page, /South\.csv/).click();
    await page.getByRole('radio', { name: /^t\/ha/ }).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Import 2 jobs').click();
    await getButton(page, /East/).click();
    await expect(page.getByTestId('operation-card')).toContainText(/24\st/);
    await goBack(page);
  });

  await test.step('undoing it brings back the first week', async () => {
    await getButton(page, 'Undo').click();
    await getButton(page, 'Undo upload').click();
    await expect(page.getByText('2 fields', { exact: true })).toBeVisible();
    await getButton(page, /East/).click();
    await expect(page.getByTestId('operation-card')).toContainText(/12\st/);
  });
});

test('a batch finishes through a failed request, a lost response and a reload', async ({
  page,
}) => {
  await signIn(page, await createTestUser());
  async function importJob(job) {
    await getButton(page, 'Upload data').click();
    await pickFile(page, 'Choose files', {
      name: 'stick.zip',
      content: zipFiles(listIsoxmlFiles([job])),
    });
    await getButton(page, 'Import 1 job').click();
  }
  const routeOnce = (handleRoute) => page.route('**/importBatch', handleRoute, { times: 1 });

  await routeOnce((route) => route.abort('connectionreset'));
  await importJob(NORTH);
  await expect(page.getByRole('alert')).toContainText('The server is not responding');
  await routeOnce((route) => route.fetch().then(() => route.abort('connectionreset')));
  await getButton(page, 'Import 1 job').click();
  await expect(getSummary(page)).toContainText('Imported');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Done').click();

  const sentRequest = page.waitForRequest('**/importBatch');
  await routeOnce((route) => route.fetch());
  await importJob(SOUTH);
  await sentRequest;
  await page.reload();
  await expect(getSummary(page)).toContainText('Imported');
  await getButton(page, 'Done').click();
  await expect(page.getByText('2 fields', { exact: true })).toBeVisible();

  await test.step('a file of boundaries alone opens the boundary import', async () => {
    await getButton(page, 'Upload data').click();
    await pickFile(page, 'Choose files', 'dev/samples/three-parcels.geojson');
    await expect(getButton(page, 'Create 3 fields')).toBeVisible();
  });
});
