import { expect } from '@playwright/test';
import { getButton } from './actions.js';

// An APP1 segment with EXIF orientation 6, which phones write for a portrait photo.
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

export async function createPortraitPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'green' }).fillRect(0, 0, 2400, 1800);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const content = Buffer.concat([jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)]);
  return { name: 'leaf.jpg', mimeType: 'image/jpeg', content };
}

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
