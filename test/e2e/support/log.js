import { expect } from '@playwright/test';
import { getButton } from './actions.js';

/** From Field view or Calendar: two taps, plus typing into the input that has the focus. */
export async function addObservation(page, text) {
  await getButton(page, 'Add entry').click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeFocused();
  await page.keyboard.insertText(text);
  await getButton(page, 'Save').click();
}

/** Restarts the app with no network. Only its own files still load, as on a phone. */
export async function restartOffline(page) {
  // Chromium counts a fulfilled page as public, and would block its requests to loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  await page.context().setOffline(true);
  await page.goto('/');
}
