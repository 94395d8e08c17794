import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DOSE_UNITS, createRecordDocument } from '@barazda/core';
import { doc, getDoc } from 'firebase/firestore';
import {
  INVALID_CHANGES,
  LIMIT_CHANGES,
  RECORD_BUILDERS,
  buildEntry,
  writeTestRecord,
} from '../support/records.js';
import {
  callers,
  isAllowed,
  listAllowedCallers,
  seedDocuments,
  seedField,
} from './rulesEnvironment.js';

const { member, otherMember } = callers;
const fieldId = await seedField();

for (const [collectionName, buildRecord] of Object.entries(RECORD_BUILDERS)) {
  describe(`${collectionName} writes`, () => {
    const writeRecord = (caller, record) => writeTestRecord(caller, collectionName, record);
    const canWrite = (caller, record) => isAllowed(writeRecord(caller, record));
    const createRecord = () => writeRecord(member, buildRecord(member, fieldId));

    test('only members create one', async () => {
      const allowedUids = await listAllowedCallers((caller) =>
        writeRecord(caller, buildRecord(caller, fieldId)),
      );
      assert.deepEqual(allowedUids, ['owner', 'member', 'otherMember']);
    });

    test('only its creator edits or deletes it', async () => {
      const record = await createRecord();
      for (const changes of [LIMIT_CHANGES[collectionName], { deleted: true }]) {
        assert.deepEqual(
          await listAllowedCallers((caller) => writeRecord(caller, { ...record, ...changes })),
          ['member'],
        );
      }
    });

    test('createdBy cannot be forged, taken over or handed on', async () => {
      const record = await createRecord();
      assert.equal(await canWrite(otherMember, buildRecord(member, fieldId)), false);
      assert.equal(await canWrite(otherMember, { ...record, createdBy: otherMember.uid }), false);
      assert.equal(await canWrite(member, { ...record, createdBy: otherMember.uid }), false);
      assert.equal(await canWrite(member, { ...record, createdByName: 'Owner' }), false);
    });

    test("it cannot move, even to another of its creator's fields", async () => {
      assert.equal(
        await canWrite(member, { ...(await createRecord()), fieldId: await seedField() }),
        false,
      );
    });

    test('a member reads an unused UUID as missing, but no unused server id', async () => {
      const readRecord = (id) => getDoc(doc(member.firestore, collectionName, id));
      assert.equal((await readRecord(randomUUID())).exists(), false);
      assert.equal(await isAllowed(readRecord(`import_${fieldId}`)), false);
    });

    test('it cannot occupy a server id', async () => {
      for (const id of [`weather_${fieldId}_2026-05-01`, `import_${fieldId}`, 'record']) {
        assert.equal(await canWrite(member, buildRecord(member, fieldId, { id })), false, id);
      }
    });

    test('the last write wins, and a replay is accepted', async () => {
      const record = await createRecord();
      assert.equal(await canWrite(member, record), true);
      assert.equal(
        await canWrite(member, { ...record, updatedAt: record.updatedAt + 1, deleted: true }),
        true,
      );
      assert.equal(await canWrite(member, record), false);
    });

    test('a removed member, or a member of a deleted field, writes nothing', async () => {
      for (const changes of [{ memberIds: ['owner'] }, { deleted: true }]) {
        const formerId = await seedField();
        const record = await writeRecord(member, buildRecord(member, formerId));
        await seedDocuments({ [`fields/${formerId}`]: changes });
        assert.equal(await canWrite(member, record), false);
        assert.equal(await canWrite(member, buildRecord(member, formerId)), false);
      }
    });

    for (const [description, changes] of Object.entries(INVALID_CHANGES[collectionName])) {
      test(`${description} is refused`, async () => {
        assert.equal(await canWrite(member, buildRecord(member, fieldId, changes)), false);
        assert.equal(await canWrite(member, { ...(await createRecord()), ...changes }), false);
      });
    }
  });
}

test("the uploader cannot turn an import's event into an entry", async () => {
  const event = buildEntry(member, fieldId, { source: 'sensor' });
  await seedDocuments({ [`events/${event.id}`]: createRecordDocument(event) });
  assert.equal(
    await isAllowed(writeTestRecord(member, 'events', { ...event, source: 'user' })),
    false,
  );
  assert.equal(
    await isAllowed(writeTestRecord(member, 'events', { ...event, deleted: true })),
    false,
  );
});

test('every dose unit of the form is accepted', async () => {
  for (const doseUnit of Object.values(DOSE_UNITS).flat()) {
    const entry = buildEntry(member, fieldId, { treatment: { dose: 1.5, doseUnit } });
    assert.equal(await isAllowed(writeTestRecord(member, 'events', entry)), true, doseUnit);
  }
});
