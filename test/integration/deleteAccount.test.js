import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMatches } from '../../backend/services/account/bulkWrites.js';
import { resumeErasures } from '../../backend/services/account/eraseAccount.js';
import { createWeatherService } from '../../backend/services/weather/createWeatherService.js';
import { doc, setDoc } from 'firebase/firestore';
import { FUNCTIONS_REGION, PROJECT_ID } from '../../dev/project.js';
import { getPorts, LOOPBACK_HOST } from '../../dev/stack/config.js';
import { createFakeWeatherProvider } from '../fakes/createFakeWeatherProvider.js';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createTestField,
  createTestUser,
  getAdminAuth,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';

const CSV = 'timestamp,metric,value,unit\n2026-05-01T10:00:00Z,moisture,31,%';
const readDocument = async (path) => (await getAdminDatabase().doc(path).get()).data();

async function listCollectionsWith(key, value) {
  const names = [];
  for (const collection of await getAdminDatabase().listCollections()) {
    if (!(await collection.where(key, '==', value).get()).empty) names.push(collection.id);
  }
  return names;
}

test("erases the caller's fields, and keeps their records on other farms without the name", async () => {
  const otherOwner = await createTestUser();
  const { fieldId: sharedFieldId } = await createTestField(otherOwner);
  const user = await addTestMember(otherOwner, sharedFieldId, { locale: 'hu' });
  const entry = await writeTestRecord(user, 'events', buildEntry(user, sharedFieldId));
  const { fieldId } = await createTestField(user);
  await writeTestRecord(user, 'markers', buildMarker(user, fieldId));
  await importTestCsv(user, fieldId, CSV);
  await user.call('refreshWeather', { fieldId });
  assert.ok((await listCollectionsWith('fieldId', fieldId)).includes('readings'));
  assert.ok((await listCollectionsWith('createdBy', user.uid)).includes('uploads'));

  await user.call('deleteAccount');

  assert.deepEqual(await listCollectionsWith('fieldId', fieldId), []);
  assert.deepEqual(await listCollectionsWith('createdBy', user.uid), ['events']);
  assert.equal(await readDocument(`fields/${fieldId}`), undefined);
  assert.equal(await readDocument(`users/${user.uid}`), undefined);
  assert.equal(await readDocument(`quotas/${user.uid}`), undefined);
  await assert.rejects(getAdminAuth().getUser(user.uid), { code: 'auth/user-not-found' });
  assert.deepEqual((await readDocument(`fields/${sharedFieldId}`)).memberIds, [otherOwner.uid]);
  const { text, createdByName } = await readDocument(`events/${entry.id}`);
  assert.deepEqual({ text, createdByName }, { text: entry.text, createdByName: '' });
});

test("a deleted account's token accepts no invitation and recreates nothing", async () => {
  const [owner, user] = await Promise.all([createTestUser(), createTestUser()]);
  const { fieldId } = await createTestField(owner);
  await owner.call('inviteMember', { fieldId, email: user.email });
  await user.call('deleteAccount');

  // A repeated deleteAccount is how a device that lost the response learns the outcome.
  for (const name of ['deleteAccount', 'acceptInvites']) {
    await assertCallableError(user.call(name), 'unauthenticated', 'accountDeleted');
  }
  await assertCallableError(createTestField(user), 'unauthenticated', 'accountDeleted');
  await assert.rejects(setDoc(doc(user.firestore, 'users', user.uid), { schemaVersion: 1 }), {
    code: 'permission-denied',
  });
  assert.deepEqual((await readDocument(`fields/${fieldId}`)).memberIds, [owner.uid]);
});

test('an interrupted deletion admits no new data, and the schedule finishes it', async () => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user);
  const tombstone = getAdminDatabase().doc(`deletedAccounts/${user.uid}`);
  await tombstone.set({ isErased: false, startedAt: new Date(Date.now() - 3_600_000) });
  await assertCallableError(createTestField(user), 'unauthenticated', 'accountDeleted');

  await resumeErasures();
  assert.equal(await readDocument(`fields/${fieldId}`), undefined);
  await assert.rejects(getAdminAuth().getUser(user.uid), { code: 'auth/user-not-found' });
  assert.equal((await tombstone.get()).get('isErased'), true);
});

test('a repeated deletion skips a document that the first one erases under it', async () => {
  const { fieldId } = await createTestField(await createTestUser());
  const snapshot = await getAdminDatabase().doc(`fields/${fieldId}`).get();
  await snapshot.ref.delete();
  const outdatedQuery = { select: () => ({ get: async () => ({ docs: [snapshot] }) }) };

  await updateMatches(outdatedQuery, { deleted: true });
  assert.equal(await readDocument(`fields/${fieldId}`), undefined);
});

test('a weather refresh that outlasts the deletion stores nothing', async () => {
  const user = await createTestUser();
  const { fieldId, boundary } = await createTestField(user);
  await user.call('deleteAccount');

  const service = createWeatherService({ weatherProvider: createFakeWeatherProvider() });
  const { cache } = await service.refreshFieldWeather({ id: fieldId, boundary, timeZone: 'UTC' });
  assert.ok(cache);
  assert.deepEqual(await listCollectionsWith('fieldId', fieldId), []);
});

test('refuses a signed-out caller, and one who signed in an hour ago', async () => {
  await assertCallableError(createAnonymousClient().call('deleteAccount'), 'unauthenticated');

  // The emulator's ID tokens are unsigned, so the test can age one instead of waiting.
  const user = await createTestUser();
  const { token, claims } = await user.auth.currentUser.getIdTokenResult();
  const payload = Buffer.from(JSON.stringify({ ...claims, auth_time: claims.auth_time - 3600 }));
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getPorts().functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/deleteAccount`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${token.split('.')[0]}.${payload.toString('base64url')}.`,
      },
      body: JSON.stringify({ data: {} }),
    },
  );
  assert.equal((await response.json()).error.details.reason, 'recentSignInRequired');
  assert.equal((await getAdminAuth().getUser(user.uid)).email, user.email);
});
