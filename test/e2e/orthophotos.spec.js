import { createBandFile } from '../support/geoTiffFiles.js';
import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { createOrthophoto } from '../support/orthophotoFiles.js';
import { expect, getButton, pickFile, signIn, test } from './support/index.js';

test('an orthophoto lies under layers of a remembered opacity, also without a server', async ({
  page,
}) => {
  const owner = await createTestUser();
  const { fieldId } = await createTestField(owner);
  const tiles = page.locator('image[href^="blob:"]').filter({ visible: true });
  const cells = page.getByTestId(/^grid-class-/);
  await signIn(page, owner);
  await page.goto(`/?${new URLSearchParams({ screen: 'Uploads', fieldId })}`);
  await pickFile(page, 'Choose file', {
    name: 'flight_2026-06-02.tif',
    content: createOrthophoto(),
  });
  await getButton(page, 'Import').click();
  await getButton(page, 'Show on grid').click();
  await expect(tiles.first()).toBeVisible();
  await expect(cells).toHaveCount(0);

  await importTestCsv(owner, fieldId, createBandFile(0.3), 'sensor', {
    fileName: 'ndvi_2026-04-20.tif',
  });
  await expect(cells).toHaveCSS('fill-opacity', '0.7');
  await getButton(page, 'Opacity of the layer').click();
  await page.getByRole('slider', { name: 'Opacity of the layer' }).click();
  await expect(cells).toHaveCSS('fill-opacity', '0.5');

  await page.route(
    ({ origin }) => !page.url().startsWith(origin),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(tiles.first()).toBeVisible();
  await expect(cells).toHaveCSS('fill-opacity', '0.5');
});
