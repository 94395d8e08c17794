import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createRecordDocument } from '@barazda/core';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildEntry, buildMarker } from '../support/records.js';
import {
  callers,
  createSignedInCaller,
  isAllowed,
  listAllowedCallers,
  seedDocuments,
  seedField,
} from './rulesEnvironment.js';

const { owner, member, nonMember, unverifiedInvitee } = callers;
const READER_UIDS = ['owner', 'member', 'otherMember', 'viewer'];
const SERVER_COLLECTIONS = ['gridCells', 'weatherCache', 'imports', 'readings', 'memberships'];
const FIELD_COLLECTIONS = [...SERVER_COLLECTIONS, 'markers', 'events', 'photos'];

/** A field with one document in every collection, each under the field's id. */
async function seedPopulatedField() {
  const fieldId = await seedField();
  await seedDocuments({
    ...Object.fromEntries(FIELD_COLLECTIONS.map((name) => [`${name}/${fieldId}`, { fieldId }])),
    [`memberships/${fieldId}`]: {
      fieldId,
      status: 'invited',
      invitedEmail: unverifiedInvitee.email,
    },
    [`markers/${fieldId}`]: createRecordDocument(buildMarker(member, fieldId)),
    [`events/${fieldId}`]: createRecordDocument(
      buildEntry(member, fieldId, { photoUrl: `photos/${fieldId}` }),
    ),
  });
  return fieldId;
}

const readDocument = (path) => (caller) => getDoc(doc(caller.firestore, path));
const updateDocument = (path, changes) => (caller) =>
  updateDoc(doc(caller.firestore, path), changes);
const listDocuments =
  (name, ...constraints) =>
  (caller) =>
    getDocs(query(collection(caller.firestore, name), ...constraints));
const listFieldsOf = (uid) =>
  listDocuments('fields', where('memberIds', 'array-contains', uid), where('deleted', '==', false));
const createEntry = (fieldId) => (caller) => {
  const entry = buildEntry(caller, fieldId);
  return setDoc(doc(caller.firestore, 'events', entry.id), createRecordDocument(entry));
};

async function listReadableCollections(caller, fieldId) {
  const names = [];
  for (const name of ['fields', ...FIELD_COLLECTIONS]) {
    const canGet = await isAllowed(readDocument(`${name}/${fieldId}`)(caller));
    const canList = await isAllowed(listDocuments(name, where('fieldId', '==', fieldId))(caller));
    if (canGet || canList) names.push(name);
  }
  return names;
}

const fieldId = await seedPopulatedField();

for (const name of FIELD_COLLECTIONS) {
  describe(name, () => {
    const path = `${name}/${fieldId}`;
    const readerUids = name === 'memberships' ? ['owner'] : READER_UIDS;

    test(`is read and listed only by ${readerUids.join(', ')}`, async () => {
      assert.deepEqual(await listAllowedCallers(readDocument(path)), readerUids);
      assert.deepEqual(
        await listAllowedCallers(listDocuments(name, where('fieldId', '==', fieldId))),
        readerUids,
      );
    });

    test('cannot be listed across fields', async () => {
      assert.deepEqual(await listAllowedCallers(listDocuments(name)), []);
    });

    test('cannot be deleted outright', async () => {
      assert.deepEqual(
        await listAllowedCallers(({ firestore }) => deleteDoc(doc(firestore, path))),
        [],
      );
    });

    if (SERVER_COLLECTIONS.includes(name)) {
      test('is written by no client', async () => {
        const createDocument = ({ firestore, uid }) =>
          setDoc(doc(firestore, name, randomUUID()), {
            fieldId,
            userId: uid,
            createdBy: uid,
            role: 'owner',
          });
        assert.deepEqual(await listAllowedCallers(createDocument), []);
        assert.deepEqual(
          await listAllowedCallers(updateDocument(path, { status: 'active', role: 'owner' })),
          [],
        );
      });
    }
  });
}

describe('fields', () => {
  const path = `fields/${fieldId}`;

  test("is read by members, and nobody lists another user's fields", async () => {
    assert.deepEqual(await listAllowedCallers(readDocument(path)), READER_UIDS);
    assert.deepEqual(await listAllowedCallers(listFieldsOf('member')), ['member']);
    assert.deepEqual(await listAllowedCallers(listDocuments('fields')), []);
    assert.equal((await listFieldsOf('nonMember')(nonMember)).size, 0);
  });

  test('is created, edited and removed by no client', async () => {
    const createField = ({ firestore, uid }) =>
      setDoc(doc(firestore, 'fields', randomUUID()), {
        ownerId: uid,
        memberIds: [uid],
        deleted: false,
      });
    assert.deepEqual(await listAllowedCallers(createField), []);
    assert.deepEqual(
      await listAllowedCallers(({ firestore }) => deleteDoc(doc(firestore, path))),
      [],
    );
    for (const changes of [
      { name: 'Renamed' },
      { ownerId: 'member' },
      { viewerIds: [] },
      { deleted: true, memberIds: ['nonMember'] },
    ]) {
      assert.deepEqual(await listAllowedCallers(updateDocument(path, changes)), []);
    }
  });

  test('is soft-deleted only by its owner, who alone still reads it; no client restores it', async () => {
    const deletedId = await seedPopulatedField();
    const softDelete = updateDocument(`fields/${deletedId}`, {
      deleted: true,
      updatedAt: serverTimestamp(),
    });
    assert.equal(await isAllowed(softDelete(member)), false);
    assert.deepEqual(await listAllowedCallers(softDelete), ['owner']);
    assert.deepEqual(await listReadableCollections(owner, deletedId), [
      'fields',
      ...FIELD_COLLECTIONS,
    ]);
    assert.deepEqual(await listReadableCollections(member, deletedId), []);
    const listDeletedFields = listDocuments(
      'fields',
      where('ownerId', '==', 'owner'),
      where('deleted', '==', true),
    );
    assert.deepEqual(await listAllowedCallers(listDeletedFields), ['owner']);
    assert.deepEqual(await listAllowedCallers(createEntry(deletedId)), []);
    assert.deepEqual(
      await listAllowedCallers(updateDocument(`fields/${deletedId}`, { deleted: false })),
      [],
    );
  });

  test('a removed member reads nothing, not even their own records', async () => {
    const formerId = await seedPopulatedField();
    assert.equal((await listReadableCollections(member, formerId)).length, 8);
    await seedDocuments({ [`fields/${formerId}`]: { memberIds: ['owner'] } });
    assert.deepEqual(await listReadableCollections(member, formerId), []);
  });

  test('members can wait for a weather cache that does not exist yet', async () => {
    assert.deepEqual(
      await listAllowedCallers(readDocument(`weatherCache/${await seedField()}`)),
      READER_UIDS,
    );
  });
});

describe('sharing', () => {
  test("members read the owner's membership, which names who shared the field", async () => {
    const path = `memberships/${fieldId}_owner`;
    await seedDocuments({ [path]: { fieldId, role: 'owner' } });
    assert.deepEqual(await listAllowedCallers(readDocument(path)), READER_UIDS);
  });

  test('only the verified holder of an address lists its invitations', async () => {
    const listInvitations = ({ email }) =>
      listDocuments(
        'memberships',
        where('invitedEmail', '==', email),
        where('status', '==', 'invited'),
      );
    assert.deepEqual(await listAllowedCallers(listInvitations(member)), ['member']);
    const email = unverifiedInvitee.email.toLowerCase();
    assert.deepEqual(await listAllowedCallers(listInvitations({ email })), []);
  });
});

describe('deletedAccounts and quotas', () => {
  test("a deleted account's token reads and writes nothing", async () => {
    const caller = createSignedInCaller('deletedOwner');
    const ownedId = await seedPopulatedField();
    await seedDocuments({
      [`fields/${ownedId}`]: { ownerId: caller.uid, memberIds: [caller.uid] },
    });
    const describeAccess = async () => [
      (await listReadableCollections(caller, ownedId)).length > 0,
      await isAllowed(listFieldsOf(caller.uid)(caller)),
      await isAllowed(createEntry(ownedId)(caller)),
      await isAllowed(setDoc(doc(caller.firestore, 'users', caller.uid), { schemaVersion: 1 })),
    ];
    assert.deepEqual(await describeAccess(), [true, true, true, true]);
    await seedDocuments({ [`deletedAccounts/${caller.uid}`]: { isErased: false } });
    assert.deepEqual(await describeAccess(), [false, false, false, false]);
    assert.equal(
      await isAllowed(readDocument(`deletedAccounts/${caller.uid}`)(callers.signedOut)),
      true,
    );
  });

  for (const name of ['deletedAccounts', 'quotas']) {
    test(`no client lists, writes or deletes ${name}`, async () => {
      const writeOwn = ({ firestore, uid }) => setDoc(doc(firestore, name, uid), {});
      const deleteOwn = ({ firestore, uid }) => deleteDoc(doc(firestore, name, uid));
      for (const operation of [listDocuments(name), writeOwn, deleteOwn]) {
        assert.deepEqual(await listAllowedCallers(operation), []);
      }
    });
  }
});

describe('users', () => {
  const profile = {
    schemaVersion: 1,
    email: member.email,
    displayName: 'Member',
    locale: 'hu',
    units: 'metric',
  };
  const writeProfile = (overrides) => (caller) =>
    setDoc(doc(caller.firestore, 'users/member'), { ...profile, ...overrides });

  test('a profile is written and read only by its user, and never listed', async () => {
    assert.deepEqual(await listAllowedCallers(writeProfile()), ['member']);
    assert.deepEqual(await listAllowedCallers(readDocument('users/member')), ['member']);
    assert.deepEqual(await listAllowedCallers(listDocuments('users')), []);
  });

  test('a profile takes no role, paid feature or unknown value', async () => {
    for (const overrides of [{ role: 'admin' }, { plan: 'paid' }, { locale: 'de' }, { units: 1 }]) {
      assert.equal(
        await isAllowed(writeProfile(overrides)(member)),
        false,
        JSON.stringify(overrides),
      );
    }
  });
});

test('an unknown collection is closed', async () => {
  assert.deepEqual(await listAllowedCallers(readDocument('roles/member')), []);
  assert.deepEqual(
    await listAllowedCallers(({ firestore, uid }) =>
      setDoc(doc(firestore, 'roles', uid), { fieldId }),
    ),
    [],
  );
});
