import { expect, expectAccessible, test } from '../support/index.js';
import { createTranslator } from '../support/translations.js';

const BROKEN_TEXT =
  /\bNaN\b|undefined|\[object|\{\{|\b[a-z]\w{2,}\.(?!(csv|zip|tif|com)\b)[a-z]\w+/;
const METRIC_QUANTITY = /\d\s?(ha|mm|cm|km|m|t|°C|t\/ha|m\/s)(?![\p{L}/])/u;

export function createScreenDriver(page, { locale, units }, fieldId) {
  const t = createTranslator(locale);
  const openScreen = (screen, params) =>
    page.goto(`/?${new URLSearchParams({ screen, ...params })}`);
  const press = (role, key) =>
    page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
  let screenCount = 0;
  return {
    t,
    press,
    openScreen,
    openFieldScreen: (screen, params) => openScreen(screen, { fieldId, ...params }),
    goBack: () => page.getByRole('button', { name: t('common.back'), exact: true }).click(),
    async selectLayer(source) {
      const picker = page.getByRole('button', { name: `${t('fieldView.layer')}:` });
      const hasPicker = await picker.isVisible();
      if (hasPicker) await picker.click();
      await press(hasPicker ? 'radio' : 'tab', `fieldView.sources.${source}`);
    },
    async checkScreen(name, expectedText) {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      // A list's spinner for its next page waits below the viewport.
      await expect(
        page.locator('[role=progressbar]:not([aria-valuenow]):visible').first(),
      ).not.toBeInViewport();
      await page.waitForFunction(() =>
        document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
      );
      const fileName = `${String(++screenCount).padStart(2, '0')}-${name}.png`;
      await page.screenshot({ path: test.info().outputPath(fileName) });
      await expect.soft(expectAccessible(page), name).resolves.toBeUndefined();
      const text = await page.locator('body').innerText();
      expect.soft(text.match(BROKEN_TEXT)?.[0], name).toBeUndefined();
      if (units === 'imperial') expect.soft(text.match(METRIC_QUANTITY)?.[0], name).toBeUndefined();
    },
  };
}
