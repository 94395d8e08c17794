import { createTestUser } from '../support/index.js';
import {
  expect,
  expectAccessible,
  getInput,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';

// 400 m × 300 m in Lambert-93, south of Paris.
const RING = [
  [620_000, 6_790_000],
  [620_400, 6_790_000],
  [620_400, 6_790_300],
  [620_000, 6_790_300],
];

test('boundaries without a coordinate system are placed by the answer to a question', async ({
  page,
}) => {
  await signIn(page, await createTestUser());
  await pressButton(page, 'Import boundaries');
  await pickFile(page, 'Choose a file', {
    name: 'Beauce.geojson',
    content: JSON.stringify({ type: 'Polygon', coordinates: [RING] }),
  });
  const codeInput = getInput(page, 'Or an EPSG code');
  await codeInput.fill('23700');
  await expectAccessible(page);
  await pressButton(page, 'Use this code');
  await expect(page.getByRole('alert')).toContainText('The coordinates lie outside');

  await page.getByRole('radio', { name: /SWEREF/ }).click();
  await pressButton(page, 'Change the coordinate system (EPSG:3006)');
  await page.getByRole('radio', { name: /Lambert-93.*48\.2° N 1\.9° E/ }).click();
  await pressButton(page, 'Create 1 field');
  await expect(page.getByRole('button', { name: /Beauce/ })).toContainText(/12\.01\sha/);
});
