// Visits the screens of two demo fields, and leaves a screenshot of each in test-results/.
// Files run in alphabetical order, and this one takes longest.
import { MAIN_FIELD, SAMPLED_FIELD } from '../../dev/demo/demoFields.js';
import { seedFarm } from '../../dev/demo/seedDemoFarm.js';
import { simulateFarm } from '../../dev/demo/simulateFarm.js';
import { createTestUser, getAdminDatabase } from '../support/index.js';
import { expect, signIn, test } from './support/index.js';
import { createScreenDriver } from './tour/createScreenDriver.js';
import * as farmVisits from './tour/farmVisits.js';
import * as fieldVisits from './tour/fieldVisits.js';

const CONFIGURATIONS = [
  { viewport: { width: 360, height: 640 }, locale: 'hu', units: 'metric' },
  { viewport: { width: 1440, height: 900 }, locale: 'en', units: 'imperial' },
];
/** The emulator's locks make seeding take minutes while the other worker writes many records. */
const SEED_TIMEOUT_MS = 900_000;

// The visits save nothing, so the configurations share one farm.
let owner;
let fieldIds;
test.beforeAll(async () => {
  test.setTimeout(SEED_TIMEOUT_MS);
  const simulation = await simulateFarm([MAIN_FIELD, SAMPLED_FIELD]);
  owner = await createTestUser({ locale: 'en' });
  const member = await createTestUser({ displayName: 'Test member' });
  const viewer = await createTestUser({ displayName: 'Test viewer' });
  fieldIds = await seedFarm({ owner, member, viewer }, simulation);
});

for (const { viewport, ...preferences } of CONFIGURATIONS) {
  const { locale, units } = preferences;
  test.describe(`${viewport.width} × ${viewport.height}, ${locale}, ${units}`, () => {
    test.use({ viewport, locale });

    test('screens are accessible, translated and log no warning', async ({ page }) => {
      test.slow();
      const warnings = [];
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
      });
      await getAdminDatabase().doc(`users/${owner.uid}`).update(preferences);
      await signIn(page, owner);
      const driver = createScreenDriver(page, preferences, fieldIds.get(MAIN_FIELD));
      const farm = { sampledFieldId: fieldIds.get(SAMPLED_FIELD) };
      // A visit that fails does not hide the faults of the later ones.
      for (const [name, visitScreens] of Object.entries({ ...farmVisits, ...fieldVisits })) {
        await expect.soft(visitScreens(page, driver, farm), name).resolves.toBeUndefined();
      }
      expect(warnings).toEqual([]);
    });
  });
}
