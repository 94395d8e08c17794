import { expect } from '@playwright/test';

export const getMap = (page) => page.getByTestId('map-surface').filter({ visible: true });

/** Reads the scale as a user does, from the scale bar's label and length. */
export async function readMetersPerPixel(page) {
  const bar = page.getByTestId('map-scale-bar').filter({ visible: true });
  const [, distance, unit] = /([\d.]+)\s(k?m)$/.exec(await bar.locator('..').textContent());
  return (Number(distance) * (unit === 'km' ? 1000 : 1)) / (await bar.boundingBox()).width;
}

/** Converts `[eastM, northM]` from the centre of the visible map to a page pixel. */
async function getMapPixel(page, [eastM, northM]) {
  const metersPerPixel = await readMetersPerPixel(page);
  const { x, y, width, height } = await getMap(page).boundingBox();
  return [x + width / 2 + eastM / metersPerPixel, y + height / 2 - northM / metersPerPixel];
}

export async function tapMap(page, ...offsetsM) {
  for (const offsetM of offsetsM) await page.mouse.click(...(await getMapPixel(page, offsetM)));
}

export async function dragOnMap(page, fromOffsetM, toOffsetM) {
  const toPixel = await getMapPixel(page, toOffsetM);
  await page.mouse.move(...(await getMapPixel(page, fromOffsetM)));
  await page.mouse.down();
  await page.mouse.move(...toPixel, { steps: 6 });
  await page.mouse.up();
}

/** In an empty field editor, goes to a settlement or to coordinates. */
export async function searchPlace(page, text, resultName = /Go to these coordinates/) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox', { name: 'Settlement or coordinates' }).fill(text);
  await page.getByRole('button', { name: resultName }).first().click();
  await expect(getMap(page)).toBeVisible();
}
