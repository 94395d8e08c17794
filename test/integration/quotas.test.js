import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runAccountTransaction } from '../../backend/middleware/runAccountTransaction.js';
import { QUOTAS } from '../../backend/services/account/quotas.js';
import englishTexts from '../../frontend/src/i18n/en/account.json' with { type: 'json' };
import {
  assertCallableError,
  createTestEmail,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';

const HOUR_MS = 3_600_000;
const getUsageReference = ({ uid }) => getAdminDatabase().doc(`quotas/${uid}`);
const readTotals = async (user) => (await getUsageReference(user).get()).get('totals');
const setRemainingCount = (user, name, count, windowEndMs = Date.now() + 2 * HOUR_MS) =>
  getUsageReference(user).set({
    windowEndMs,
    totals: { [name]: QUOTAS[name].daily.limit - count },
  });
const assertLimit = (call, reason) => assertCallableError(call, 'resource-exhausted', reason);

test('every limit has a message and admits the first day of a 1,000-field farm', () => {
  const firstDay = {
    fields: 1000,
    invitations: 20_000,
    uploads: 5000,
    imports: 10_000,
    fileReads: 50_000,
    layerComputations: 30_000,
    weatherRefreshes: 24_000,
    bytes: 2e10,
  };
  for (const [name, { daily, stored }] of Object.entries(QUOTAS)) {
    for (const { limit, reason } of [daily, stored].filter(Boolean)) {
      assert.ok(limit > firstDay[name], reason);
      assert.ok(englishTexts.errors[reason], reason);
    }
  }
});

test('a repeated request is free, even at the limit, which ends with its window', async () => {
  const user = await createTestUser();
  await setRemainingCount(user, 'fields', 1);
  const { fieldId } = await createTestField(user, { idempotencyKey: 'lost response' });
  assert.equal((await createTestField(user, { idempotencyKey: 'lost response' })).fieldId, fieldId);
  const { details } = await assertLimit(createTestField(user), 'dailyFieldLimit');
  assert.deepEqual([details.limit, details.retryAfterHours], [QUOTAS.fields.daily.limit, 2]);

  await setRemainingCount(user, 'fields', 0, Date.now());
  await createTestField(user);
  assert.deepEqual(await readTotals(user), { fields: 1 });
});

test('an invitation is charged once, and cancelling it does not refill the rate', async () => {
  const user = await createTestUser();
  const request = { fieldId: (await createTestField(user)).fieldId, email: createTestEmail() };
  await setRemainingCount(user, 'invitations', 1);
  await user.call('inviteMember', request);
  await assertCallableError(
    user.call('inviteMember', request),
    'invalid-argument',
    'alreadyInvited',
  );
  await user.call('removeMember', request);
  await assertLimit(user.call('inviteMember', request), 'dailyInvitationLimit');
});

test('a request that computes is charged even if it fails, and refused over the limit', async () => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user);
  const file = { fieldId, kind: 'sensor', fileName: 'note.csv', contentBase64: btoa('no table') };
  for (const [functionName, quotaName, request] of [
    ['previewImport', 'fileReads', file],
    ['importCsv', 'fileReads', file],
    ['parseBoundaryFile', 'fileReads', file],
    ['computeCellValues', 'layerComputations', { fieldId, selection: { source: 'machine' } }],
    ['refreshWeather', 'weatherRefreshes', { fieldId }],
  ]) {
    await setRemainingCount(user, quotaName, 1);
    const [first] = await Promise.allSettled([user.call(functionName, request)]);
    assert.notEqual(first.reason?.code, 'functions/resource-exhausted');
    await assertLimit(user.call(functionName, request), QUOTAS[quotaName].daily.reason);
  }
});

test('parallel requests fill the limit exactly', async () => {
  const user = await createTestUser();
  const amount = QUOTAS.uploads.daily.limit / 10;
  const results = await Promise.allSettled(
    Array.from({ length: 25 }, () =>
      runAccountTransaction(user, (transaction, chargeQuota) => chargeQuota({ uploads: amount })),
    ),
  );
  const reasons = results.filter(({ reason }) => reason).map(({ reason }) => reason.details.reason);
  assert.deepEqual(reasons, Array(15).fill('dailyUploadLimit'));
  assert.deepEqual(await readTotals(user), { uploads: QUOTAS.uploads.daily.limit });
});

test('deleting a field frees its share, and restoring it takes one', async () => {
  const user = await createTestUser();
  const { fieldId } = await createTestField(user);
  const chargeWholeLimit = () =>
    runAccountTransaction(user, (transaction, chargeQuota) =>
      chargeQuota({ fields: QUOTAS.fields.stored.limit }),
    );
  const refusal = { details: { reason: 'storedFieldLimit', limit: QUOTAS.fields.stored.limit } };
  await assert.rejects(chargeWholeLimit(), refusal);
  await getAdminDatabase().doc(`fields/${fieldId}`).update({ deleted: true });
  await chargeWholeLimit();
  await user.call('restoreField', { fieldId });
  assert.deepEqual(await readTotals(user), { fields: QUOTAS.fields.stored.limit + 2 });
  await assert.rejects(chargeWholeLimit(), refusal);
});

test('a request over the stored volume writes nothing until data is deleted', async () => {
  const user = await createTestUser();
  const imports = getAdminDatabase().collection('imports');
  const oldImport = await imports.add({
    createdBy: user.uid,
    storedBytes: QUOTAS.bytes.stored.limit,
  });
  const newImport = imports.doc();
  const storeImport = () =>
    runAccountTransaction(user, (transaction, chargeQuota) => {
      chargeQuota({ imports: 1, bytes: 100 });
      transaction.create(newImport, { createdBy: user.uid, storedBytes: 100 });
    });
  await assert.rejects(storeImport(), { details: { reason: 'storedDataLimit', limit: 50 } });
  assert.equal((await newImport.get()).exists, false);
  await oldImport.delete();
  await storeImport();
  assert.deepEqual(await readTotals(user), { imports: 1, bytes: 100 });
});
