import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { createRecordDocument } from '@barazda/core';
import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import { buildEntry, writeTestRecord } from '../support/records.js';

const TRIGGER_TIMEOUT_MS = 90_000;
const database = getAdminDatabase();
const owner = await createTestUser();

const getMayDayMs = (day) => Date.UTC(2026, 4, day);
const writeEntry = (entry) => writeTestRecord(owner, 'events', entry);

async function waitForLastEventAt(fieldId, expectedMs) {
  const readLastEventAt = async () =>
    (await database.doc(`fields/${fieldId}`).get()).get('lastEventAt')?.toMillis() ?? null;
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  let actualMs = await readLastEventAt();
  while (actualMs !== expectedMs && Date.now() < deadlineMs) {
    await delay(100);
    actualMs = await readLastEventAt();
  }
  assert.equal(actualMs, expectedMs);
}

test('lastEventAt follows edits and deletes, and ignores weather', async () => {
  const { fieldId } = await createTestField(owner);
  const weather = buildEntry(owner, fieldId, { source: 'weather', occurredAt: getMayDayMs(30) });
  await database.doc(`events/weather_${fieldId}`).set(createRecordDocument(weather));

  const older = await writeEntry(buildEntry(owner, fieldId, { occurredAt: getMayDayMs(10) }));
  const newer = await writeEntry(buildEntry(owner, fieldId, { occurredAt: getMayDayMs(20) }));
  await waitForLastEventAt(fieldId, getMayDayMs(20));

  await writeEntry({ ...newer, occurredAt: getMayDayMs(5) });
  await waitForLastEventAt(fieldId, getMayDayMs(10));

  await writeEntry({ ...older, deleted: true });
  await waitForLastEventAt(fieldId, getMayDayMs(5));

  await writeEntry({ ...newer, deleted: true });
  await waitForLastEventAt(fieldId, null);
});
