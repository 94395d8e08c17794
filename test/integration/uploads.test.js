import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { range } from 'd3-array';
import { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { doc, getDoc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { cleanUpImports } from '../../backend/routes/imports.js';
import { QUOTAS } from '../../backend/services/account/quotas.js';
import { importDataFile } from '../../backend/services/imports/importDataFile.js';
import { createFieldWithGrid, listDocuments, startTestUpload } from '../support/imports.js';
import {
  addTestMember,
  assertCallableError,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { loadTestLayer } from '../support/readings.js';

const RAIN_CSV = 'Time,Rain (mm)\n2026-05-01 10:00,2\n2026-05-01 11:00,-200';
let owner;

before(async () => {
  owner = await createTestUser();
});

const countParts = async (uploadId) =>
  (await listDocuments('uploadParts', uploadId, 'uploadId')).length;
const assertRefusal = (promise, reason) => assertCallableError(promise, 'invalid-argument', reason);

test('an upload resumes with its missing parts, and only its uploader uses or reads it', async () => {
  const { fieldId } = await createFieldWithGrid(owner);
  const member = await addTestMember(owner, fieldId);
  const rows = range(4000).map(
    (minute) => `${new Date(Date.UTC(2026, 4, 1, 0, minute)).toISOString()},1,${'x'.repeat(400)}`,
  );
  const text = ['Time,Rain (mm),Notes', ...rows].join('\n');
  const { uploadId, missingPartIndexes, sendPart } = await startTestUpload(member, text);
  assert.deepEqual(missingPartIndexes, [1, 2]);
  await sendPart(2);
  await assertRefusal(sendPart(3), 'invalidRequest');
  await assertRefusal(member.call('previewImport', { fieldId, uploadId }), 'uploadExpired');
  assert.deepEqual((await startTestUpload(member, text)).missingPartIndexes, [1]);
  await sendPart(1);

  assert.equal((await member.call('previewImport', { fieldId, uploadId })).rowsOk, 4000);
  await assertRefusal(owner.call('previewImport', { fieldId, uploadId }), 'uploadExpired');
  await assertRefusal(
    owner.call('uploadPart', { uploadId, partIndex: 1, contentBase64: 'AA==' }),
    'uploadExpired',
  );
  await owner.call('cancelUpload', { uploadId });
  const getPart = (user, index) =>
    doc(getFirestore(user.firestore.app), 'uploadParts', `${uploadId}_${index}`);
  const parts = await Promise.all(range(3).map((index) => getDoc(getPart(member, index))));
  assert.equal(
    Buffer.concat(parts.map((part) => part.get('content').toUint8Array())).toString(),
    text,
  );
  await assert.rejects(getDoc(getPart(owner, 0)), { code: 'permission-denied' });
  for (const collectionName of ['uploads', 'uploadParts', 'sensorDevices']) {
    const writing = setDoc(doc(getFirestore(member.firestore.app), collectionName, 'own'), {
      fieldId,
      createdBy: member.uid,
    });
    await assert.rejects(writing, { code: 'permission-denied' });
  }

  await member.call('cancelUpload', { uploadId });
  assert.equal(await countParts(uploadId), 0);
  await assertRefusal(sendPart(1), 'uploadExpired');
});

test('the clean-up removes unused uploads and finishes interrupted deletions', async () => {
  const { fieldId } = await createFieldWithGrid(owner);
  const [unused, used, orphaned] = await Promise.all(
    range(3).map((index) => startTestUpload(owner, `${RAIN_CSV}${index}`)),
  );
  const importUpload = ({ uploadId }) =>
    owner.call('importCsv', { fieldId, kind: 'sensor', uploadId });
  const [kept, interrupted] = [await importUpload(used), await importUpload(orphaned)];
  const past = Timestamp.fromMillis(Date.now() - 1000);
  await getAdminDatabase()
    .doc(`imports/${interrupted.importId}`)
    .update({ deleted: true, leaseExpiresAt: past });
  const uploadIds = [unused, used, orphaned].map(({ uploadId }) => uploadId);
  for (const uploadId of uploadIds)
    await getAdminDatabase().doc(`uploads/${uploadId}`).update({ expiresAt: past });

  await cleanUpImports.run();
  assert.deepEqual(await Promise.all(uploadIds.map(countParts)), [0, 1, 0]);
  assert.deepEqual(
    (await listDocuments('readings', fieldId)).map(({ importId }) => importId),
    [kept.importId],
  );
  await owner.call('deleteImport', kept);
  assert.equal(await countParts(used.uploadId), 0);
});

test('changed settings replace the import, also when the request is repeated', async () => {
  const field = await createFieldWithGrid(owner);
  const { fieldId } = field;
  const member = await addTestMember(owner, fieldId);
  const { importId } = await importTestCsv(owner, fieldId, RAIN_CSV);
  const request = { fieldId, importId, kind: 'sensor', mapping: { missingCodes: ['-200'] } };
  await assertCallableError(member.call('previewImport', request), 'permission-denied');
  await assertCallableError(member.call('importCsv', request), 'permission-denied');

  const result = await owner.call('importCsv', request);
  assert.deepEqual(await owner.call('importCsv', request), result);
  assert.equal((await loadTestLayer(owner, field)).rainfall.fieldTotal, 2);
  const [event, ...otherEvents] = (await listDocuments('events', fieldId)).filter(
    ({ deleted }) => !deleted,
  );
  assert.deepEqual([event.id, otherEvents], [result.importId, []]);
  assert.deepEqual(event.importSummary.periods, [
    { firstDayKey: '2026-05-01', lastDayKey: '2026-05-01' },
  ]);

  await owner.call('importCsv', {
    ...request,
    importId: result.importId,
    mapping: { missingCodes: [] },
  });
  assert.equal((await loadTestLayer(owner, field)).rainfall.fieldTotal, -198);
  assert.equal((await listDocuments('readings', fieldId)).length, 1);
});

test('an owner who changes a member’s import sees no rows of other fields', async () => {
  const { fieldId } = await createFieldWithGrid(owner);
  const contractor = await addTestMember(owner, fieldId);
  const text = [
    'Time,Lat,Lon,Yield (t/ha),Client',
    '2026-07-01 09:00,47.3,20.4,3,Neighbour',
    '2026-07-01 10:00,47.1,20.2,8,Owner',
  ].join('\n');
  let { importId } = await importTestCsv(contractor, fieldId, text, 'machine');
  const { mapping, rowsOk } = await contractor.call('previewImport', { fieldId, importId });
  assert.equal(rowsOk, 2);

  const columns = mapping.columns.map((column, index) =>
    [1, 2].includes(index) ? { role: 'ignore' } : column,
  );
  for (const timeZone of ['UTC', '+01:00']) {
    const request = { fieldId, importId, kind: 'machine', mapping: { columns, timeZone } };
    const preview = await owner.call('previewImport', request);
    assert.equal(preview.rowsOk, 1);
    assert.doesNotMatch(JSON.stringify(preview), /Neighbour|47\.3/);
    ({ importId } = await owner.call('importCsv', request));
  }
});

const ACCESS_LOSSES = {
  'the member is removed': (user, fieldId, { email }) =>
    user.call('removeMember', { fieldId, email }),
  'the owner deletes the account': (user) => user.call('deleteAccount'),
};
for (const [title, revokeAccess] of Object.entries(ACCESS_LOSSES)) {
  test(`an import leaves no readings if ${title} while it runs`, async (context) => {
    const fieldOwner = await createTestUser();
    const { fieldId, boundary } = await createFieldWithGrid(fieldOwner);
    const caller = await addTestMember(fieldOwner, fieldId);
    const { commit } = WriteBatch.prototype;
    async function commitAfterLoss() {
      await revokeAccess(fieldOwner, fieldId, caller);
      return commit.call(this);
    }
    context.mock.method(WriteBatch.prototype, 'commit', commitAfterLoss, { times: 1 });

    const request = { kind: 'sensor', fileName: 'rain.csv', contentBase64: btoa(RAIN_CSV) };
    await assert.rejects(
      importDataFile({ caller, field: { id: fieldId, boundary, timeZone: 'UTC' }, request }),
      { code: 'permission-denied' },
    );
    for (const name of ['readings', 'events', 'sensorDevices', 'imports']) {
      assert.deepEqual(
        (await listDocuments(name, fieldId)).filter(({ deleted }) => !deleted),
        [],
        name,
      );
    }
  });
}

test('uploads and imports stop at the account’s limits, and a repeat is free', async () => {
  const user = await createTestUser();
  const { fieldId } = await createFieldWithGrid(user);
  const setUsage = (totals) => getAdminDatabase().doc(`quotas/${user.uid}`).update({ totals });
  const assertLimit = (promise, reason) =>
    assertCallableError(promise, 'resource-exhausted', reason);
  const { uploadId } = await startTestUpload(user, RAIN_CSV);

  await setUsage({ uploads: QUOTAS.uploads.daily.limit, imports: QUOTAS.imports.daily.limit });
  assert.equal((await startTestUpload(user, RAIN_CSV)).uploadId, uploadId);
  await assertLimit(startTestUpload(user, `${RAIN_CSV}0`), 'dailyUploadLimit');
  await assertLimit(
    user.call('importCsv', { fieldId, kind: 'sensor', uploadId }),
    'dailyImportLimit',
  );

  await setUsage({});
  await getAdminDatabase()
    .doc(`uploads/${uploadId}`)
    .update({ storedBytes: QUOTAS.bytes.stored.limit });
  await assertLimit(startTestUpload(user, `${RAIN_CSV}0`), 'storedDataLimit');
  assert.deepEqual(await listDocuments('readings', fieldId), []);
});
