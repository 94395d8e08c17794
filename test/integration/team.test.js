import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';
import {
  addTestMember,
  assertCallableError,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { buildEntry, writeTestRecord } from '../support/records.js';

const CSV = 'timestamp,metric,value,unit\n2026-05-01T10:00:00Z,soil_moisture,20,%';
const FORBIDDEN = { code: 'permission-denied' };

const createFieldId = async (owner) => (await createTestField(owner)).fieldId;
const readField = (user, fieldId) => getDocFromServer(doc(user.firestore, 'fields', fieldId));
const writeEntry = (user, fieldId) => writeTestRecord(user, 'events', buildEntry(user, fieldId));
const listPeople = async (owner) => (await owner.call('listTeam')).people;

async function shareAllFields(role) {
  const [owner, user] = await Promise.all([createTestUser(), createTestUser()]);
  const fieldId = await createFieldId(owner);
  await owner.call('inviteMember', { email: user.email, hasAllFields: true, role });
  await user.call('acceptInvites');
  return { owner, user, fieldId };
}

describe('team', () => {
  it('shares present and future fields, and accepts a repeated request', async () => {
    const { owner, user, fieldId } = await shareAllFields('viewer');
    const request = { email: user.email, hasAllFields: true, role: 'viewer' };
    assert.deepEqual(await owner.call('inviteMember', request), { invitedCount: 0 });
    const futureFieldId = await createFieldId(owner);
    assert.deepEqual(await user.call('acceptInvites'), { acceptedCount: 1 });
    assert.deepEqual((await readField(user, futureFieldId)).get('viewerIds'), [user.uid]);

    const [{ fieldIds, userId, role, hasFutureFields }, ...others] = await listPeople(owner);
    assert.deepEqual(fieldIds.sort(), [fieldId, futureFieldId].sort());
    assert.deepEqual([userId, role, hasFutureFields, others], [user.uid, 'viewer', true, []]);
    assert.deepEqual(await listPeople(user), []);
  });

  it('removes a person everywhere: present, deleted and future fields', async () => {
    const { owner, user, fieldId } = await shareAllFields('member');
    const deletedFieldId = await createFieldId(owner);
    await user.call('acceptInvites');
    await updateDoc(doc(owner.firestore, 'fields', deletedFieldId), { deleted: true });

    // The request reaches only the caller's own fields.
    await user.call('removeMember', { email: user.email, keptFieldIds: [] });
    await writeEntry(user, fieldId);

    await owner.call('removeMember', { email: user.email, keptFieldIds: [] });
    await owner.call('restoreField', { fieldId: deletedFieldId });
    const futureFieldId = await createFieldId(owner);
    assert.deepEqual(await user.call('acceptInvites'), { acceptedCount: 0 });
    for (const id of [fieldId, deletedFieldId, futureFieldId]) {
      await assert.rejects(readField(user, id), FORBIDDEN);
    }
    assert.deepEqual(await listPeople(owner), []);
  });

  it('narrows a person to chosen fields', async () => {
    const { owner, user, fieldId } = await shareAllFields('member');
    await createFieldId(owner);
    await owner.call('removeMember', { email: user.email, keptFieldIds: [fieldId] });
    const [{ fieldIds, hasFutureFields }] = await listPeople(owner);
    assert.deepEqual([fieldIds, hasFutureFields], [[fieldId], false]);
  });

  it('stops sharing future fields with a person who leaves or deletes the account', async () => {
    for (const name of ['removeMember', 'deleteAccount']) {
      const { owner, user, fieldId } = await shareAllFields('viewer');
      await user.call(name, { fieldId, email: user.email });
      assert.deepEqual(await listPeople(owner), []);
      const field = await getAdminDatabase().doc(`fields/${fieldId}`).get();
      assert.deepEqual([field.get('memberIds'), field.get('viewerIds')], [[owner.uid], []]);
    }
  });

  it('lets only the owner change a role, and never to owner', async () => {
    const { owner, user, fieldId } = await shareAllFields('viewer');
    const request = { fieldId, email: user.email, role: 'member' };
    await assertCallableError(user.call('inviteMember', request), 'permission-denied', 'forbidden');
    await assertCallableError(
      owner.call('inviteMember', { ...request, role: 'owner' }),
      'invalid-argument',
      'invalidRequest',
    );
    await assert.rejects(writeEntry(user, fieldId), FORBIDDEN);
    await owner.call('inviteMember', request);
    await writeEntry(user, fieldId);
  });

  it('refuses a viewer every callable that writes, also for their own earlier import', async () => {
    const owner = await createTestUser();
    const fieldId = await createFieldId(owner);
    const user = await addTestMember(owner, fieldId);
    const { importId } = await importTestCsv(user, fieldId, CSV);
    const entry = await writeEntry(user, fieldId);
    const contentBase64 = Buffer.from(CSV).toString('base64');
    const file = { fileName: 'probe.csv', contentBase64 };
    const { uploadId } = await user.call('startUpload', {
      ...file,
      byteCount: CSV.length,
      fileVersion: '1',
    });
    await owner.call('inviteMember', { fieldId, email: user.email, role: 'viewer' });

    const requests = {
      previewImport: { fieldId, ...file },
      importCsv: { fieldId, kind: 'machine', ...file },
      previewBatch: { fieldId, uploadId },
      deleteImport: { importId },
      updateSensorDevice: { fieldId, deviceId: 'probe', name: 'Probe' },
      saveField: { fieldId, name: 'Renamed' },
      updateRecordAsFieldOwner: {
        collectionName: 'events',
        recordId: entry.id,
        changes: { text: 'Rust' },
      },
    };
    for (const [name, request] of Object.entries(requests)) {
      await assertCallableError(user.call(name, request), 'permission-denied', 'forbidden');
    }
    assert.ok((await user.call('refreshWeather', { fieldId })).fetchedAt);
    const selection = { source: 'sensor' };
    assert.ok((await user.call('computeCellValues', { fieldId, selection })).payload);
  });
});
