import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/config.js';
import { createTestField, createTestUser } from '../support/index.js';
import {
  expect,
  getButton,
  goBack,
  openField,
  pressButton,
  signIn,
  test,
} from './support/index.js';

function listRouteNames() {
  const directory = path.join(ROOT_DIRECTORY, 'frontend/src/screens');
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('routes.js'))
    .flatMap((file) => readFileSync(path.join(directory, file), 'utf8').match(/(?<= name: ')\w+/g));
}

test('a reload, a link and Back keep the screen', async ({ page, secondPage }) => {
  test.slow();
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  await signIn(page, owner);
  await openField(page, name);
  await pressButton(page, 'Calendar');
  const monthTab = page.getByRole('tab', { name: 'Month' });
  await expect(page).toHaveURL(/screen=Calendar/);
  const calendarUrl = page.url();

  await page.reload();
  await expect(monthTab).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Add marker')).toBeVisible();
  await page.goForward();
  await expect(monthTab).toBeVisible();
  await goBack(page);
  await expect(getButton(page, 'Add marker')).toBeVisible();
  await goBack(page);
  await expect(getButton(page, 'Add field')).toBeVisible();

  await test.step('the link shows a stranger nothing', async () => {
    await signIn(secondPage, await createTestUser());
    await secondPage.goto(calendarUrl);
    await expect(getButton(secondPage, 'Back to my fields')).toBeVisible();
    await expect(secondPage.getByText(name)).toHaveCount(0);
  });

  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  for (const screen of listRouteNames()) {
    await test.step(`${screen} opens as the first screen`, async () => {
      errors.length = 0;
      await page.goto(`/?screen=${screen}&fieldId=${fieldId}`);
      await expect(getButton(page, /^(Back|Restart)$/).first()).toBeVisible();
      await expect
        .soft(page.locator('[role=progressbar]:not([aria-valuenow]):visible'), screen)
        .toHaveCount(0);
      const hasCrashed = await getButton(page, 'Restart').isVisible();
      expect.soft(hasCrashed, `${screen}: ${errors.join('\n')}`).toBe(false);
    });
  }
});
