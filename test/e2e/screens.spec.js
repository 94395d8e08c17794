// Visits the screens of a demo field, and leaves a screenshot of each in test-results/.
import { DEMO_FIELDS } from '../../dev/demo/demoFields.js';
import { seedField } from '../../dev/demo/seedDemoFarm.js';
import { createTestUser } from '../support/index.js';
import { expect, expectAccessible, openField, signIn, test } from './support/index.js';
import { createTranslator } from './support/translations.js';

const CONFIGURATIONS = [
  { viewport: { width: 360, height: 640 }, locale: 'hu', units: 'metric' },
  { viewport: { width: 390, height: 844 }, locale: 'en', units: 'metric' },
  { viewport: { width: 1280, height: 800 }, locale: 'en', units: 'imperial' },
];
const BROKEN_TEXT = /\bNaN\b|undefined|\[object|\{\{|\b[a-z]\w{2,}\.(?!csv\b|com\b)[a-z]\w+/;
const METRIC_QUANTITY = /\d\s?(ha|mm|km|m|°C|t\/ha|m\/s)(?![\p{L}/])/u;

function createScreenDriver(page, { locale, units }) {
  const t = createTranslator(locale);
  let screenCount = 0;
  return {
    t,
    press: (role, key) =>
      page
        .getByRole(role, { name: t(key) })
        .last()
        .click(),
    goBack: () => page.getByRole('button', { name: t('common.back'), exact: true }).click(),
    async checkScreen(name, expectedText) {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      // A list's spinner for its next page waits below the viewport.
      await expect(
        page.locator('[role=progressbar]:not([aria-valuenow]):visible').first(),
      ).not.toBeInViewport();
      await page.waitForFunction(() =>
        document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
      );
      await expectAccessible(page);
      const fileName = `${String(++screenCount).padStart(2, '0')}-${name}.png`;
      await page.screenshot({ path: test.info().outputPath(fileName) });
      const text = await page.locator('body').innerText();
      expect.soft(text, name).not.toMatch(BROKEN_TEXT);
      if (units === 'imperial') expect.soft(text, name).not.toMatch(METRIC_QUANTITY);
    },
  };
}

async function visitLayers(page, { t, press, goBack, checkScreen }) {
  await checkScreen('grid', t('operations.statistics.cleaned'));
  // South of the markers, whose pins would take the tap.
  const { x, y, width, height } = await page.getByTestId('grid-cells').boundingBox();
  await page.mouse.click(x + width * 0.6, y + height * 0.82);
  await checkScreen('cell-detail', t('fieldView.cell.addEntry'));
  await press('button', 'fieldView.cell.walkTo');
  await checkScreen('walk', /\d\s(m|ft)/);
  await press('tab', 'fieldView.modes.ar');
  await checkScreen('ar-walk', t('spatial.ar.underfoot'));
  await press('button', 'spatial.walk.stop');

  async function selectLayer(source) {
    const picker = page.getByRole('button', { name: `${t('fieldView.layer')}:` });
    const hasPicker = await picker.isVisible();
    if (hasPicker) await picker.click();
    await press(hasPicker ? 'radio' : 'tab', `fieldView.sources.${source}`);
  }
  await checkScreen('ar', t('operations.rate_harvest'));
  await press('tab', 'fieldView.modes.terrain');
  await checkScreen('terrain', '×');
  await press('tab', 'fieldView.modes.grid');
  await checkScreen('machine', t('operations.rate_harvest'));
  await page.getByTestId('operation-card').click();
  await checkScreen('harvest', t('operations.steps.title'));
  await press('button', 'operations.cleaning.title');
  await checkScreen('cleaning', t('operations.cleaning.rules.turn'));
  await goBack();
  await goBack();
  await selectLayer('sensor');
  await checkScreen('sensor', t('readings.fieldMean'));
  await selectLayer('entries');
  await checkScreen('entries', t('records.categories.all'));
  await selectLayer('weather');
  await checkScreen('weather-layer', t('weather.metrics.temperature'));
  await page.getByRole('button', { name: 'Simulated weather' }).click();
  await checkScreen('weather', t('weather.spray.title'));
  for (const card of ['spray', 'outlook', 'totals']) {
    const title = t(`weather.${card}.title`);
    await page.getByRole('heading', { name: title }).evaluate((node) => node.scrollIntoView());
    await checkScreen(`weather-${card}`, title);
  }
  await goBack();
  await selectLayer('machine');
}

async function visitActions(page, { t, press, goBack, checkScreen }) {
  await press('button', 'fieldView.actions.addEntry');
  await checkScreen('entry', t('records.editor.category'));
  await goBack();
  await press('button', 'fieldView.actions.addMarker');
  await checkScreen('marker', t('markers.editor.atMyPosition'));
  await goBack();
  await press('button', 'fieldView.markers');
  await checkScreen('markers', 'Wet hollow');
  await goBack();
  await press('button', 'fieldView.actions.calendar');
  await checkScreen('calendar', t('calendar.views.month'));
  await press('tab', 'calendar.views.history');
  await checkScreen('events', 'Deep ruts');
  await press('radio', 'records.sources.user');
  await page.getByRole('button', { name: /Spot spray|Demo herbicide/ }).click();
  await checkScreen('event', t('records.event.author'));
  await goBack();
  await goBack();
  await press('button', 'fieldView.actions.uploads');
  await checkScreen('uploads', 'rain-gauge.csv');
  await page.getByRole('button', { name: 'combine-yield.csv' }).click();
  await checkScreen('import', t('imports.detail.metrics'));
  await goBack();
  await goBack();
  await press('button', 'fieldView.actions.analysis');
  await checkScreen('statistics', t('analysis.statistics.cellMean'));
  await press('tab', 'analysis.tabs.compare');
  await checkScreen('compare', t('analysis.compare.correlation'));
  await press('tab', 'analysis.tabs.zones');
  await checkScreen('zones', t('analysis.spots.titles.weak'));
  await press('button', 'zones.create');
  await checkScreen('zone-editor', t('zones.label', { number: 1 }));
  await press('button', 'zones.editor.save');
  await checkScreen('zone-map', t('zones.createPrescription'));
  await goBack();
  await goBack();
  await press('button', 'fieldView.actions.members');
  await checkScreen('members', 'Test member');
  await goBack();
  await press('button', 'fieldView.menu.title');
  await checkScreen('menu', t('fieldView.menu.edit'));
  await press('button', 'fieldView.menu.rotation');
  await checkScreen('rotation', t('seasons.rotation.hint'));
  await goBack();
  await press('button', 'fieldView.menu.title');
  await press('button', 'fieldView.menu.edit');
  await checkScreen('editor', t('common.save'));
}

for (const configuration of CONFIGURATIONS) {
  const { viewport, locale, units } = configuration;
  test.describe(`${viewport.width} × ${viewport.height}, ${locale}, ${units}`, () => {
    test.use({ viewport, locale });

    test('screens are accessible, translated and log no warning', async ({ page }) => {
      test.slow();
      const warnings = [];
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
      });
      const owner = await createTestUser();
      const member = await createTestUser({ displayName: 'Test member' });
      await seedField({ owner, member }, DEMO_FIELDS[0]);
      const driver = createScreenDriver(page, configuration);

      await signIn(page, owner);
      await driver.press('tab', 'tabs.settings');
      await page.getByText(driver.t(`settings.${units}`), { exact: true }).click();
      await driver.checkScreen('settings', driver.t('settings.units'));
      await driver.press('tab', 'tabs.fields');
      await driver.checkScreen('fields', DEMO_FIELDS[0].name);
      await driver.press('button', 'batches.action');
      await driver.checkScreen('farm-upload', driver.t('batches.upload.title'));
      await driver.goBack();
      await openField(page, DEMO_FIELDS[0].name);
      await visitLayers(page, driver);
      await visitActions(page, driver);
      expect(warnings).toEqual([]);
    });
  });
}
