import { expect } from '@playwright/test';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const goBack = (page) => getButton(page, 'Back').click();

/** From Field view or Calendar: two taps, plus typing into the input that has the focus. */
export async function addObservation(page, text) {
  await getButton(page, 'Add entry').click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeFocused();
  await page.keyboard.insertText(text);
  await getButton(page, 'Save').click();
}

/** Restarts the app with no network. Only its own files still load, as on a phone. */
export async function restartOffline(page) {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  await page.context().setOffline(true);
  await page.reload();
}
