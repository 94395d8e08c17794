import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, createRecordDocument } from '@barazda/core';
import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import {
  createDigestQuery,
  createMonthQuery,
} from '../../frontend/src/services/today/farmQueries.js';
import {
  addTestMember,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import { seedFarmFields, writeTestPlan } from '../support/largeFarm.js';
import { buildEntry, writeTestRecord } from '../support/records.js';

const TRIGGER_TIMEOUT_MS = 90_000;
const database = getAdminDatabase();
const owner = await createTestUser();

const getMayDayMs = (day) => Date.UTC(2026, 4, day);
const writeEntry = (entry) => writeTestRecord(owner, 'events', entry);

async function waitForValue(readValue, expected) {
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  let actual = await readValue();
  while (!isDeepStrictEqual(actual, expected) && Date.now() < deadlineMs) {
    await delay(100);
    actual = await readValue();
  }
  assert.deepEqual(actual, expected);
}

const readFieldTime = async (fieldId, key) =>
  (await database.doc(`fields/${fieldId}`).get()).get(key)?.toMillis() ?? null;

const waitForLastEventAt = (fieldId, expectedMs) =>
  waitForValue(() => readFieldTime(fieldId, 'lastEventAt'), expectedMs);

async function readDigest(fieldId) {
  const content = (await database.doc(`fieldDigests/${fieldId}`).get()).get('content');
  return content ? JSON.parse(content) : { events: [], plans: [] };
}

const waitForDigestIds = (fieldId, key, records) =>
  waitForValue(
    async () => (await readDigest(fieldId))[key].map(({ id }) => id),
    records.map(({ id }) => id),
  );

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

test('neither a plan nor a future entry is the last event, and an entry closes its plan', async () => {
  const { fieldId } = await createTestField(owner);
  const plan = await writeTestPlan(owner, fieldId, randomUUID());
  const future = await writeEntry(buildEntry(owner, fieldId, { occurredAt: Date.now() + DAY_MS }));
  await waitForValue(() => readFieldTime(fieldId, 'nextEventAt'), future.occurredAt);
  await waitForDigestIds(fieldId, 'plans', [plan]);
  assert.equal(await readFieldTime(fieldId, 'lastEventAt'), null);

  const entry = await writeEntry(
    buildEntry(owner, fieldId, {
      jobId: plan.jobId,
      category: 'treatment',
      treatment: plan.treatment,
    }),
  );
  await waitForDigestIds(fieldId, 'plans', []);
  assert.deepEqual((await readDigest(fieldId)).closedPlanIds, [plan.id]);
  await waitForLastEventAt(fieldId, entry.occurredAt);

  await writeEntry({ ...entry, deleted: true });
  await waitForDigestIds(fieldId, 'plans', [plan]);
});

test('a field without a digest gets one on request, with an interval behind newer entries', async () => {
  const { fieldId } = await createTestField(owner);
  const spraying = buildEntry(owner, fieldId, {
    category: 'treatment',
    occurredAt: Date.now() - 30 * DAY_MS,
    treatment: { preHarvestDays: 35 },
  });
  const entries = [1, 2, 3, 4].map((dayCount) =>
    buildEntry(owner, fieldId, { occurredAt: Date.now() - dayCount * DAY_MS }),
  );
  await Promise.all([spraying, ...entries].map(writeEntry));
  const expectedEvents = [...entries.slice(0, 3), spraying];
  await waitForDigestIds(fieldId, 'events', expectedEvents);

  // The field as version 1.1 left it after an entry dated in the future.
  await database.doc(`fieldDigests/${fieldId}`).delete();
  await database.doc(`fields/${fieldId}`).update({ lastEventAt: new Date(Date.now() + DAY_MS) });
  await owner.call('refreshFieldDigests', { fieldIds: [fieldId] });
  await waitForDigestIds(fieldId, 'events', expectedEvents);
  await waitForLastEventAt(fieldId, entries[0].occurredAt);
});

test("the farm's queries pass the rules for owner and member", async () => {
  const member = await createTestUser();
  const fields = await seedFarmFields(owner, { fieldCount: 10, members: [member] });
  const entry = await writeEntry(buildEntry(owner, fields[8].id, { occurredAt: getMayDayMs(10) }));
  await writeEntry(buildEntry(owner, fields[8].id, { occurredAt: getMayDayMs(40) }));
  await waitForLastEventAt(fields[8].id, getMayDayMs(40));

  for (const user of [owner, member]) {
    async function loadIds({ parts }) {
      const snapshots = await Promise.all(
        parts.map((part) => getDocsFromServer(part.createQuery(user.firestore))),
      );
      return snapshots.flatMap(({ docs }) => docs.map(({ id }) => id));
    }
    assert.ok((await loadIds(createDigestQuery(fields, user.uid))).includes(fields[8].id));
    assert.deepEqual(await loadIds(createMonthQuery(fields, '2026-05')), [entry.id]);
  }
});

test("a removed member cannot read a digest, and an erased one's name leaves it", async () => {
  const { fieldId } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  const entry = await writeTestRecord(member, 'events', buildEntry(member, fieldId));
  await waitForDigestIds(fieldId, 'events', [entry]);
  const loadDigest = () => getDocFromServer(doc(member.firestore, 'fieldDigests', fieldId));
  assert.match((await loadDigest()).get('content'), /Test member/);

  await owner.call('removeMember', { fieldId, email: member.email });
  await assert.rejects(loadDigest(), { code: 'permission-denied' });

  await member.call('deleteAccount');
  await waitForValue(async () => (await readDigest(fieldId)).events[0].createdByName, '');
});
