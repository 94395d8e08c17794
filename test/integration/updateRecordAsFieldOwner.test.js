import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createRecordDocument } from '@barazda/core';
import { convertRecordSnapshot } from '../../backend/models/record.js';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import {
  INVALID_CHANGES,
  LIMIT_CHANGES,
  RECORD_BUILDERS,
  buildEntry,
  writeTestRecord,
} from '../support/records.js';

const database = getAdminDatabase();
const [owner, otherOwner] = await Promise.all([createTestUser(), createTestUser()]);
const [{ fieldId }, otherField] = await Promise.all([
  createTestField(owner),
  createTestField(otherOwner),
]);
const member = await addTestMember(owner, fieldId);

const callUpdate = (caller, collectionName, { id }, changes) =>
  caller.call('updateRecordAsFieldOwner', { collectionName, recordId: id, changes });

for (const [collectionName, buildRecord] of Object.entries(RECORD_BUILDERS)) {
  describe(`updateRecordAsFieldOwner on ${collectionName}`, () => {
    const createRecord = () =>
      writeTestRecord(member, collectionName, buildRecord(member, fieldId));
    const updateRecord = (caller, record, changes) =>
      callUpdate(caller, collectionName, record, changes);
    const readRecord = async ({ id }) =>
      convertRecordSnapshot(await database.collection(collectionName).doc(id).get());

    test("the owner edits a member's record, which its creator can still edit", async () => {
      const record = await createRecord();
      await updateRecord(owner, record, LIMIT_CHANGES[collectionName]);
      const edited = await readRecord(record);
      assert.ok(edited.updatedAt > record.updatedAt);
      assert.deepEqual(edited, {
        ...record,
        ...LIMIT_CHANGES[collectionName],
        updatedAt: edited.updatedAt,
        editLog: edited.editLog,
      });
      await writeTestRecord(member, collectionName, { ...edited, deleted: true });
    });

    test('a member, the owner of another field and a signed-out caller are refused', async () => {
      const record = await createRecord();
      const changes = { deleted: true };
      await assertCallableError(updateRecord(member, record, changes), 'permission-denied');
      await assertCallableError(
        updateRecord(otherOwner, record, { ...changes, fieldId: otherField.fieldId }),
        'permission-denied',
      );
      await assertCallableError(
        updateRecord(createAnonymousClient(), record, changes),
        'unauthenticated',
      );
      assert.deepEqual(await readRecord(record), record);
    });

    test('forgeries, and everything else that the rules refuse, change nothing', async () => {
      const record = await createRecord();
      const forgeries = [
        { createdBy: owner.uid },
        { createdByName: 'Owner' },
        { fieldId: otherField.fieldId },
        { id: randomUUID() },
        { geometry: '{"type":"Point"}' },
      ];
      for (const changes of [...forgeries, ...Object.values(INVALID_CHANGES[collectionName])]) {
        await assertCallableError(updateRecord(owner, record, changes), 'invalid-argument');
      }
      assert.deepEqual(await readRecord(record), record);
    });

    test('the last write wins, and a replay is accepted', async () => {
      const record = await createRecord();
      const updatedAt = record.updatedAt + 10;
      await updateRecord(owner, record, { deleted: true, updatedAt });
      await updateRecord(owner, record, {
        deleted: true,
        updatedAt: new Date(updatedAt).toISOString(),
      });
      const staleUpdate = updateRecord(owner, record, { deleted: false, updatedAt: updatedAt - 1 });
      await assertCallableError(staleUpdate, 'invalid-argument', 'recordSuperseded');
      const { editLog, ...stored } = await readRecord(record);
      assert.deepEqual(stored, { ...record, deleted: true, updatedAt });
    });
  });
}

test("deleting a member's entry deletes its photo, and editing it does not", async () => {
  const entry = buildEntry(member, fieldId);
  const photo = database.doc(`photos/${entry.id}`);
  await writeTestRecord(member, 'events', { ...entry, photoUrl: photo.path });
  await photo.set({ fieldId, createdBy: member.uid, contentBase64: '/9j/' });

  await callUpdate(owner, 'events', entry, { text: null });
  assert.equal((await photo.get()).exists, true);
  await callUpdate(owner, 'events', entry, { deleted: true });
  assert.equal((await photo.get()).exists, false);
});

describe('updateRecordAsFieldOwner merges by key', () => {
  const readEntry = async ({ id }) => (await database.doc(`events/${id}`).get()).data();
  const treatment = { product: 'Fungicide', dose: 1, doseUnit: 'l/ha' };
  const createEntry = () =>
    writeTestRecord(member, 'events', buildEntry(member, fieldId, { treatment }));

  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    test(`edits that arrive in the order ${order} give the same entry`, async () => {
      const entry = await createEntry();
      const edits = [
        { text: 'Earlier', 'treatment.growthStage': '31', updatedAt: entry.updatedAt + 10 },
        { text: 'Later', 'treatment.dose': 2, updatedAt: entry.updatedAt + 20 },
      ];
      const results = [];
      for (const index of order)
        results.push(await callUpdate(owner, 'events', entry, edits[index]));

      const stored = await readEntry(entry);
      assert.equal(stored.text, 'Later');
      assert.deepEqual(stored.treatment, { ...treatment, dose: 2, growthStage: '31' });
      assert.deepEqual(results[1].supersededKeys, order[0] === 1 ? ['text'] : []);
    });
  }

  test('a replay after a later edit changes nothing and reports nothing', async () => {
    const entry = await createEntry();
    const request = {
      collectionName: 'events',
      recordId: entry.id,
      editId: randomUUID(),
      changes: { text: 'First', updatedAt: entry.updatedAt + 1 },
    };
    await owner.call('updateRecordAsFieldOwner', request);
    await callUpdate(owner, 'events', entry, { text: 'Second' });
    const expected = await readEntry(entry);
    assert.deepEqual((await owner.call('updateRecordAsFieldOwner', request)).supersededKeys, []);
    assert.deepEqual(await readEntry(entry), expected);
  });

  test('a deleted entry takes no edit, and is restored without its photo', async () => {
    const entry = await createEntry();
    await callUpdate(owner, 'events', entry, { deleted: true });
    await assertCallableError(
      callUpdate(owner, 'events', entry, { text: 'Edit' }),
      'invalid-argument',
      'recordSuperseded',
    );
    await callUpdate(owner, 'events', entry, { deleted: false, photoUrl: `photos/${entry.id}` });
    const { deleted, text, photoUrl } = await readEntry(entry);
    assert.deepEqual([deleted, text, photoUrl], [false, entry.text, undefined]);
  });
});

test('server events, unknown records and other collections are out of reach', async () => {
  const importEvent = buildEntry(member, fieldId, {
    id: `import_${randomUUID()}`,
    source: 'sensor',
  });
  await database.doc(`events/${importEvent.id}`).set(createRecordDocument(importEvent));
  const changes = { deleted: true };

  await assertCallableError(callUpdate(owner, 'events', importEvent, changes), 'permission-denied');
  await assertCallableError(
    callUpdate(owner, 'events', { id: `weather_${fieldId}` }, changes),
    'permission-denied',
  );
  for (const collectionName of ['fields', 'memberships', 'photos']) {
    await assertCallableError(
      callUpdate(owner, collectionName, { id: fieldId }, changes),
      'invalid-argument',
    );
  }
});
