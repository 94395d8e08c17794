import { computeDeclinationDegrees, createLocalFrame, RADIANS_PER_DEGREE } from '@barazda/core';
import geographiclib from 'geographiclib-geodesic';
import { createTestField, createTestUser, importTestCsv, TEST_CENTER } from '../support/index.js';
import { buildMarker, writeTestRecord } from '../support/records.js';
import { expect, expectAccessible, getButton, openField, signIn, test } from './support/index.js';
import { setSensors } from './support/sensors.js';

// The test field spans ±200 m east and ±150 m north of this frame's origin, in 25 m cells.
const { toPosition } = createLocalFrame(TEST_CENTER);

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });

async function openNewField(page, prepareField) {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  await prepareField?.(owner, fieldId);
  await signIn(page, owner);
  await openField(page, name);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function dragFromCenter(page, locator, [offsetX, offsetY]) {
  const [x, y] = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 8 });
  await page.mouse.up();
}

async function closeCellDetail(page) {
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('cell-detail')).toBeHidden();
}

/** A pinhole camera at eye level, written out independently of the app's projection. */
function computeExpectedPixel({ width, height }, { rightM, aheadM, downDegrees }) {
  const focalLengthPx = 0.751 * Math.max(height, (width * 4) / 3);
  const down = downDegrees * RADIANS_PER_DEGREE;
  const depthM = aheadM * Math.cos(down) + 1.6 * Math.sin(down);
  const upM = aheadM * Math.sin(down) - 1.6 * Math.cos(down);
  return {
    x: width / 2 + (focalLengthPx * rightM) / depthM,
    y: height / 2 - (focalLengthPx * upM) / depthM,
  };
}

test('Acceptance check 5: off-site modes', async ({ page }) => {
  await setSensors(page, { position: toPosition([0, -500]) });
  await openNewField(page);

  await expect(page.getByText('350 m away. AR works within 100 m.')).toBeVisible();
  await expect(getTab(page, 'AR')).toBeDisabled();
  await expect(page.getByTestId('grid-cells')).toBeVisible();
  await page.mouse.click(...(await getCenter(page.getByTestId('grid-cells'))));
  await expect(page.getByTestId('cell-detail')).toBeVisible();
  await closeCellDetail(page);

  await getTab(page, '3D').click();
  const model = page.getByTestId('terrain-view');
  const boundary = page.getByTestId('terrain-boundary').first();
  await expect(model).toContainText('Flat model: no elevation data uploaded');
  await expectAccessible(page);
  for (const moveCamera of [
    () => dragFromCenter(page, model, [90, 40]),
    () => getButton(page, 'Zoom in').click(),
  ]) {
    const previousPath = await boundary.getAttribute('d');
    await moveCamera();
    await expect(boundary).not.toHaveAttribute('d', previousPath);
  }
  await page.mouse.click(...(await getCenter(model)));
  await expect(page.getByText(/^Cell [56]\D[78]$/)).toBeVisible();
  await closeCellDetail(page);

  await setSensors(page, { position: TEST_CENTER, accuracyM: 35 });
  await expect(page.getByText('AR needs GPS accuracy of ±20 m. It is now ±35 m.')).toBeVisible();
  await setSensors(page, { locationPermission: 'denied' });
  await expect(page.getByText('AR is off because location access is denied.')).toBeVisible();
  await expect(boundary).toBeVisible();
  await setSensors(page, { locationPermission: 'undetermined', position: null });
  await getButton(page, 'Allow').click();
  await expect(page.getByText('AR is waiting for your GPS position…')).toBeVisible();
  await setSensors(page, { position: toPosition([0, -240]), accuracyM: 20 });
  await expect(getTab(page, 'AR')).toBeEnabled();
});

test('Acceptance check 6: on-site AR', async ({ page }) => {
  await setSensors(page, { position: toPosition([12.5, 12.5]), cameraPermission: 'denied' });
  const rows = [
    ['01', 12.5, 18],
    ['02', 12.5, 21.5],
    ['02', 37.5, 34],
  ].map(
    ([day, northM, value]) =>
      `2026-05-${day}T10:00:00Z,Moisture,${value},%,${toPosition([12.5, northM])}`,
  );
  await openNewField(page, (owner, fieldId) =>
    importTestCsv(owner, fieldId, ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n')),
  );
  await getTab(page, 'Sensor').click();

  await test.step('a denied camera explains itself and falls back to Grid', async () => {
    await getTab(page, 'AR').click();
    await expect(page.getByText(/AR needs the camera/)).toBeVisible();
    await expect(getTab(page, 'Grid')).toHaveAttribute('aria-selected', 'true');
  });

  await setSensors(page, { cameraPermission: 'granted' });
  await getTab(page, 'AR').click();
  const view = page.getByTestId('ar-view');
  await expect(view).toContainText('±6 m');
  await expect(getButton(page, 'Where you stand: 21.5%')).toBeVisible();
  await expect(page.getByTestId('ar-value')).toHaveText(['34']);
  await expectAccessible(page);

  await test.step('the grid covers the ground from the feet to the far boundary', async () => {
    const viewBox = await view.boundingBox();
    expect(viewBox).toEqual({ x: 0, y: 0, ...page.viewportSize() });
    const gridBox = await page.getByTestId('ar-cells').boundingBox();
    const farEdge = computeExpectedPixel(viewBox, { rightM: 0, aheadM: 137.5, downDegrees: 10 });
    expect(Math.abs(gridBox.y - viewBox.y - farEdge.y)).toBeLessThan(2);
    expect(gridBox.y + gridBox.height).toBeGreaterThan(viewBox.y + viewBox.height);
    expect(gridBox.width).toBeGreaterThan(viewBox.width);

    await view.click({
      position: computeExpectedPixel(viewBox, { rightM: 4, aheadM: 15, downDegrees: 10 }),
    });
    await expect(page.getByTestId('cell-detail')).toContainText('34');
    await closeCellDetail(page);
  });

  await getButton(page, 'Previous day').click();
  await expect(getButton(page, 'Where you stand: 18%')).toBeVisible();

  await test.step('beside the field the view rises, and an arrow leads back to it', async () => {
    await setSensors(page, { position: toPosition([0, -190]) });
    await expect(getButton(page, 'Ground level')).toBeVisible();
    await expect
      .poll(async () => (await page.getByTestId('ar-cells').boundingBox()).height)
      .toBeGreaterThan(page.viewportSize().height / 4);
    await setSensors(page, { headingDegrees: 170 });
    await expect(page.getByTestId('ar-field-arrow')).toHaveAttribute('transform', /rotate\(-\d/);
    await setSensors(page, { position: toPosition([12.5, 12.5]), headingDegrees: 0 });
  });

  await getButton(page, 'From above').click();
  await expect(view).toContainText('20 m up');
  await dragFromCenter(page, view, [80, 0]);
  await expect(view).toContainText(/Heading −\d+°/);
  await getButton(page, 'Recenter').click();
  await expect(view).not.toContainText('Heading');

  await setSensors(page, { accuracyM: 55, isCompassPoor: true });
  await expect(view).toContainText('±55 m');
  await setSensors(page, { accuracyM: 4 });
  await expect(view).toContainText('Wave the phone in a figure of eight');

  await test.step('the last fix expires when fixes stop', async () => {
    await setSensors(page, { position: null });
    await expect(view).toContainText('No GPS', { timeout: 30_000 });
    await expect(view).not.toContainText(/±|Where you stand/);
    await getTab(page, 'Grid').click();
    await expect(page.getByText('AR is waiting for your GPS position…')).toBeVisible();
  });
});

test('Acceptance check 8: named marker', async ({ page }) => {
  const markerPosition = toPosition([10, 110]);
  await setSensors(page, { position: markerPosition });
  await openNewField(page);
  await getButton(page, 'Add marker').click();
  await getButton(page, 'At my position').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wet corner');
  await getButton(page, 'Save marker').click();
  await expect(getButton(page, 'Save marker')).toBeHidden();
  await setSensors(page, { position: toPosition([10, 30]) });

  await expect(page.getByTestId('map-surface').getByText('Wet corner').last()).toBeInViewport();
  await getTab(page, '3D').click();
  await expect(page.getByTestId('terrain-view').getByText('Wet corner').last()).toBeInViewport();
  await getTab(page, 'AR').click();
  const label = page.getByTestId('ar-pin-label');
  await expect(label).toHaveText(/^Wet corner80\sm$/);
  await page.mouse.click(...(await getCenter(label)));
  await getButton(page, 'Show cell 1_8').click();
  await expect(page.getByTestId('cell-detail')).toContainText('Wet corner');

  await test.step('walking to it works offline, in AR, 3D and Grid', async () => {
    await page.context().setOffline(true);
    await getButton(page, 'Walk to Wet corner').click();
    const guidance = page.getByTestId('walk-guidance');
    await expect(guidance).toContainText('80 m north');
    await expect(page.getByTestId('ar-walk-arrow')).toBeVisible();

    await getTab(page, '3D').click();
    await expect(page.getByTestId('my-position')).toBeInViewport();
    await expect(page.getByTestId('walk-target')).toBeInViewport();
    await getTab(page, 'Grid').click();
    await setSensors(page, { position: toPosition([-20, 110]), headingDegrees: 40 });
    await expect(page.getByTestId('my-position')).toBeInViewport();
    await expect(guidance).toContainText('30 m east');
    await expect(page.getByTestId('walk-arrow')).toHaveAttribute('transform', 'rotate(50)');
    await setSensors(page, { position: toPosition([8, 109]) });
    await expect(guidance).toContainText('You have arrived');
    await getButton(page, 'Stop guidance').click();
    await expect(guidance).toBeHidden();
  });
});

test("the browser's own sensors and camera place a marker, and stop when AR is left", async ({
  page,
  context,
}) => {
  const [longitude, latitude] = TEST_CENTER;
  const [headingDegrees, downDegrees, offAxisDegrees, distanceM] = [50, 8, 15, 90];
  const marker = geographiclib.Geodesic.WGS84.Direct(
    latitude,
    longitude,
    headingDegrees + offAxisDegrees,
    distanceM,
  );

  await context.grantPermissions([
    'geolocation',
    'camera',
    'accelerometer',
    'gyroscope',
    'magnetometer',
  ]);
  await context.setGeolocation({ longitude, latitude, accuracy: 4 });
  const devTools = await context.newCDPSession(page);
  const type = 'absolute-orientation';
  await devTools.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
  await setSensors(page, { source: 'device' });
  const geometry = JSON.stringify({ type: 'Point', coordinates: [marker.lon2, marker.lat2] });
  await openNewField(page, (owner, fieldId) =>
    writeTestRecord(owner, 'markers', buildMarker(owner, fieldId, { name: 'Drain', geometry })),
  );
  await getTab(page, 'AR').click();
  const view = page.getByTestId('ar-view');
  await expect(view).toContainText('No compass signal');

  // The sensor's quaternion is Rz(yaw) · Rx(tilt), about magnetic north.
  const magneticHeadingDegrees =
    headingDegrees - computeDeclinationDegrees(TEST_CENTER, Date.now());
  const halfYaw = (-magneticHeadingDegrees * RADIANS_PER_DEGREE) / 2;
  const halfTilt = ((90 - downDegrees) * RADIANS_PER_DEGREE) / 2;
  const quaternion = {
    x: Math.cos(halfYaw) * Math.sin(halfTilt),
    y: Math.sin(halfYaw) * Math.sin(halfTilt),
    z: Math.sin(halfYaw) * Math.cos(halfTilt),
    w: Math.cos(halfYaw) * Math.cos(halfTilt),
  };
  await devTools.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });

  await expect(page.getByTestId('ar-pin-label')).toHaveText(/^Drain90\sm$/);
  await expect(view).toContainText('±4 m');
  const viewBox = await view.boundingBox();
  const expected = computeExpectedPixel(viewBox, {
    rightM: distanceM * Math.sin(offAxisDegrees * RADIANS_PER_DEGREE),
    aheadM: distanceM * Math.cos(offAxisDegrees * RADIANS_PER_DEGREE),
    downDegrees,
  });
  const [x, y] = await getCenter(page.getByTestId('ar-pin-anchor'));
  expect(Math.hypot(x - viewBox.x - expected.x, y - viewBox.y - expected.y)).toBeLessThan(1.5);

  const video = view.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  const stream = await video.evaluateHandle((element) => element.srcObject);
  expect(await stream.evaluate(({ active }) => active)).toBe(true);
  await getButton(page, /^Where you stand/).click();
  await getButton(page, 'New entry here').click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
