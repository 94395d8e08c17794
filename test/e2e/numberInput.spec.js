import { createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { downloadFile, expect, getButton, getInput, signIn, test } from './support/index.js';
import { createTranslator } from './support/translations.js';

const CSV = [
  'timestamp,metric,value,unit,lon,lat',
  ...[20.198, 20.2, 20.202].map(
    (lon, index) => `2026-07-01T10:00:00Z,moisture,${20 + index},%,${lon},47.1`,
  ),
].join('\n');

for (const [locale, expectedRate, expectedHint] of [
  ['en', 32375, /^Read as 32\s375$/],
  ['hu', 32.375, 'Értelmezve: 32,375, azaz kb. 32'],
]) {
  test(`a rate typed as "32,375" in ${locale} is shown and exported as ${expectedRate}`, async ({
    page,
  }) => {
    const t = createTranslator(locale);
    const owner = await createTestUser({ locale });
    const { fieldId } = await createTestField(owner);
    await importTestCsv(owner, fieldId, CSV);
    await signIn(page, owner);
    await page.goto(`/?screen=ZoneEditor&fieldId=${fieldId}`);
    await getButton(page, t('zones.editor.save')).click();
    await getButton(page, t('zones.createPrescription')).click();
    await getInput(page, t('prescriptions.editor.product')).fill('MAP');

    const rateInputs = page.getByPlaceholder('kg/ha');
    await expect(rateInputs.first()).toBeVisible();
    for (const input of await rateInputs.all()) await input.fill('100');
    await rateInputs.first().fill('32,375');
    await expect(page.getByText(expectedHint)).toBeVisible();
    await getButton(page, t('prescriptions.editor.save')).click();
    await getButton(page, /^Termin[aá]l:/).click();
    await page.getByRole('radio', { name: 'GeoJSON' }).click();
    const file = await downloadFile(page, t('exports.action'));
    const firstZone = JSON.parse(file).features.find(({ properties }) => properties.ZONE === 1);
    expect(firstZone.properties.RATE).toBe(expectedRate);
  });
}
