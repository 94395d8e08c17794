import { PNG } from 'pngjs';
import { TEST_CENTER, createTestField, createTestUser } from '../support/index.js';
import { expect, expectAccessible, pressButton, signIn, test } from './support/index.js';
import { dragOnMap, getMap, readMetersPerPixel, searchPlace, tapMap } from './support/map.js';
import { setSensors } from './support/sensors.js';
import { LANDMARK_COLOR, startTileServer } from './support/tileServer.js';

// 72 m south of the test field, inside the margin that is saved with it.
const LANDMARK = [TEST_CENTER[0] + 0.0007, TEST_CENTER[1] - 0.002];
const LANDMARK_TEXT = `${LANDMARK[1].toFixed(4)}, ${LANDMARK[0].toFixed(4)}`;

let tileServer;
test.beforeEach(async () => {
  tileServer = await startTileServer(LANDMARK);
});
test.afterEach(() => tileServer.close());

/** A template in Settings replaces the simulated imagery, so only production code draws the map. */
async function saveImagerySource(page, key = 'first') {
  await page
    .getByRole('textbox', { name: 'Tile address' })
    .fill(`${tileServer.urlTemplate}?key=${key}`);
  await page.getByRole('textbox', { name: 'Attribution' }).fill('© Test imagery');
  await pressButton(page, /^Save$/);
}

/** Distance in a screenshot between the tiles' landmark and the centre of `locator`. */
async function measureLandmarkErrorPx(page, locator) {
  const { data, width } = PNG.sync.read(await page.screenshot());
  const sum = { x: 0, y: 0, pixelCount: 0 };
  for (let index = 0; index < data.length / 4; index += 1) {
    if (LANDMARK_COLOR.some((value, channel) => data[index * 4 + channel] !== value)) continue;
    sum.x += (index % width) + 0.5;
    sum.y += Math.floor(index / width) + 0.5;
    sum.pixelCount += 1;
  }
  const box = await locator.boundingBox();
  return Math.hypot(
    sum.x / sum.pixelCount - (box.x + box.width / 2),
    sum.y / sum.pixelCount - (box.y + box.height / 2),
  );
}

const expectLandmarkAt = (page, locator) =>
  expect.poll(() => measureLandmarkErrorPx(page, locator)).toBeLessThan(1);

async function pinchMap(page, [x, y], fromSpanPx, toSpanPx) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, spanPx) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spanPx ? [-1, 1].map((side, id) => ({ id, x: x + (side * spanPx) / 2, y })) : [],
    });
  await sendTouches('touchStart', fromSpanPx);
  for (let spanPx = fromSpanPx; spanPx <= toSpanPx; spanPx += 8)
    await sendTouches('touchMove', spanPx);
  await sendTouches('touchEnd');
}

test('draws a known coordinate on its tile pixel, and survives a failing server', async ({
  page,
}) => {
  await setSensors(page, { position: LANDMARK, accuracyM: 1 });
  await signIn(page, await createTestUser());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Map imagery/);
  await page
    .getByRole('textbox', { name: 'Tile address' })
    .fill(tileServer.urlTemplate.replace('{z}', '7'));
  await pressButton(page, /^Save$/);
  await expect(page.getByText('The address must contain {z}, {x} and {y}.')).toBeVisible();
  await expectAccessible(page);
  await saveImagerySource(page);

  await page.getByRole('tab', { name: 'Fields' }).click();
  await pressButton(page, 'Add field');
  await searchPlace(page, LANDMARK_TEXT);
  await expect(page.getByText('© Test imagery')).toBeVisible();
  await expectLandmarkAt(page, getMap(page));

  // The position dot is an overlay at the landmark: both must move together at fractional zooms.
  const positionDot = page.getByTestId('my-position');
  const initialMetersPerPixel = await readMetersPerPixel(page);
  const readMagnification = async () => initialMetersPerPixel / (await readMetersPerPixel(page));
  await dragOnMap(page, [0, 0], [-90, -60]);
  await page.mouse.wheel(0, 120);
  await expect.poll(readMagnification).toBeCloseTo(Math.SQRT1_2, 1);
  await expectLandmarkAt(page, positionDot);
  expect(await measureLandmarkErrorPx(page, getMap(page))).toBeGreaterThan(30);
  const { x, y } = await positionDot.boundingBox();
  await pinchMap(page, [x, y], 60, 200);
  // The gesture starts at a span of about 110 px, once it has passed its touch slop.
  await expect.poll(readMagnification).toBeGreaterThan(Math.SQRT1_2 * 1.6);
  await expectLandmarkAt(page, positionDot);

  tileServer.status = 500;
  await searchPlace(page, '46,5 19,5');
  await expect(page.getByRole('button', { name: 'Imagery unavailable' })).toBeVisible();
  await tapMap(page, [-150, 100], [150, 100], [0, -100]);
  await page.getByRole('textbox', { name: 'Field name' }).fill('Without imagery');
  await pressButton(page, /^Save$/);
  await expect(page.getByRole('button', { name: /Without imagery/ })).toBeVisible();
});

test('shows saved tiles offline after a restart and a new key, until removed', async ({
  page,
  context,
}) => {
  const user = await createTestUser();
  await createTestField(user, { name: 'Far field' });
  await signIn(page, user);
  await pressButton(page, 'Offline use');
  await pressButton(page, /^Include map imagery/);
  await saveImagerySource(page);
  await page.getByRole('checkbox', { name: 'Include map imagery' }).click();
  for (const [status, expectedText] of [
    [503, /could not be downloaded/],
    [203, /no images that cover this field/],
    [200, 'Your field works without signal'],
  ]) {
    tileServer.status = status;
    await pressButton(page, 'Save for offline');
    await expect(page.getByText(expectedText)).toBeVisible();
  }

  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Map imagery/);
  await saveImagerySource(page, 'second');
  await page.getByRole('tab', { name: 'Fields' }).click();
  await expect(page.getByRole('button', { name: /Far field/ })).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Add field');
  await searchPlace(page, LANDMARK_TEXT);
  await expectLandmarkAt(page, getMap(page));

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Saved for offline: 1 of 1');
  await expect(page.getByText('Your field works without signal')).toBeVisible();
  await pressButton(page, 'Clear saved data');
  await pressButton(page, 'Clear');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Add field');
  await searchPlace(page, LANDMARK_TEXT);
  await expect(page.getByText('No imagery saved here').filter({ visible: true })).toBeVisible();
});
