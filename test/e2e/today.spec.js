import { randomUUID } from 'node:crypto';
import { DAY_MS, buildFieldDigest } from '@barazda/core';
import { createTestUser, getAdminDatabase } from '../support/index.js';
import { seedFarmFields, writeTestPlan } from '../support/largeFarm.js';
import { buildEntry, writeTestRecord } from '../support/records.js';
import { expect, expectAccessible, getButton, goBack, signIn, test } from './support/index.js';
import { restartOffline } from './support/log.js';
import { recordFirestoreResponses } from './support/recordFirestoreResponses.js';

/** A document's path and listener. The field list is left out, because the Fields tab reads it. */
const READ_PATTERN =
  /"name": ?"[^"]*\/documents\/(?!fields\/)([^"]*)"[^]*?"targetIds": ?\[\s*(\d+)/g;

/** 300 entries would keep the emulator's triggers busy for a minute. */
async function seedDigests(owner, fields) {
  const batch = getAdminDatabase().batch();
  for (const { id: fieldId } of fields) {
    const latestEvents = [5, 6, 7].map((dayCount) =>
      buildEntry(owner, fieldId, { occurredAt: Date.now() - dayCount * DAY_MS }),
    );
    const content = JSON.stringify(
      buildFieldDigest({ latestEvents, treatments: [], plans: [], jobEntries: [] }),
    );
    batch.set(getAdminDatabase().doc(`fieldDigests/${fieldId}`), {
      fieldId,
      ownerId: owner.uid,
      content,
    });
  }
  await batch.commit();
}

async function seedFarm(owner, member) {
  const fields = await seedFarmFields(owner, { members: [member] });
  await seedDigests(owner, fields.slice(3));
  const jobId = randomUUID();
  for (const field of fields.slice(0, 3)) {
    await writeTestPlan(owner, field.id, jobId, { assigneeId: member.uid });
  }
  await writeTestPlan(owner, fields[0].id, randomUUID(), { occurredAt: Date.now() - DAY_MS });
  const treatment = { product: 'Insecticide B', preHarvestDays: 14 };
  await writeTestRecord(
    owner,
    'events',
    buildEntry(owner, fields[1].id, { category: 'treatment', treatment }),
  );
}

test('Today answers for 300 shared fields with one read each, and again offline', async ({
  page,
}) => {
  const [owner, member] = await Promise.all([createTestUser(), createTestUser()]);
  await seedFarm(owner, member);
  await page.addInitScript(recordFirestoreResponses);
  await signIn(page, member);
  await expect(page.getByText('300 fields')).toBeVisible();
  const getRows = (name) => page.getByRole('group', { name }).getByRole('button');

  async function expectAnswers() {
    await expect(getRows('Next spray window').first()).toBeVisible();
    await expect(getRows('Recent rain').first()).toContainText(/mm.*24 hours.*mm.*7 days/);
    await expect(getRows('Planned jobs')).toContainText([
      /Field 1, Field 2 and 1 more.*You/,
      /Overdue/,
    ]);
    await expect(getRows('Pre-harvest intervals')).toContainText([/Field 2.*Insecticide B/]);
    await expect(getRows('Latest from colleagues').first()).toContainText('Insecticide B');
    await expect(page.getByText(/^Last updated/)).toBeVisible();
  }

  await page.evaluate(() => (window.firestoreResponseText = ''));
  await page.getByRole('tab', { name: 'Today' }).click();
  await expectAnswers();
  const responseText = await page.evaluate(() => window.firestoreResponseText);
  // The emulator resends a listener's documents after a reconnection, which production does not.
  const reads = Array.from(responseText.matchAll(READ_PATTERN), (match) => match.slice(1).join());
  const readCount = new Set(reads).size;
  expect(readCount).toBeGreaterThanOrEqual(300);
  expect(readCount).toBeLessThan(350);
  await expectAccessible(page);

  await getButton(page, 'Calendar').click();
  await expect(getButton(page, /Field 2.*Insecticide B/)).toHaveCount(1);
  await goBack(page);
  await getButton(page, 'Every field, and the map').click();
  await getButton(page, 'Map').click();
  await expect(page.getByTestId('legend')).toContainText('Rain in the last 7 days (mm)');

  await restartOffline(page);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expectAnswers();
  await getRows('Pre-harvest intervals').click();
  await expect(page.getByRole('heading', { name: 'Field 2' })).toBeVisible();
});
