import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { buildGrid, parseGrid } from '@barazda/core';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createRectangle,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';

const REQUEST = {
  name: 'North',
  boundary: createRectangle({ widthM: 400, heightM: 300 }),
  cellSizeM: 25,
};

const readDocument = async (path) => (await getAdminDatabase().doc(path).get()).data();
const markDeleted = (fieldId) =>
  getAdminDatabase().doc(`fields/${fieldId}`).update({ deleted: true });

async function countFields(user) {
  return (await getAdminDatabase().collection('fields').where('ownerId', '==', user.uid).get())
    .size;
}

describe('saveField', () => {
  let owner;
  before(async () => {
    owner = await createTestUser();
  });

  it('creates the field, its grid and the owner membership, ignoring forged keys', async () => {
    const forgedKeys = { ownerId: 'other', memberIds: ['other'], areaHa: 1 };
    const { fieldId, areaHa, cellCount } = await owner.call('saveField', {
      ...REQUEST,
      ...forgedKeys,
      name: ' North ',
    });
    assert.deepEqual([areaHa.toFixed(2), cellCount], ['12.00', 192]);

    const field = await readDocument(`fields/${fieldId}`);
    assert.deepEqual(
      [field.name, field.ownerId, field.memberIds, field.areaHa, field.timeZone, field.deleted],
      ['North', owner.uid, [owner.uid], areaHa, 'Europe/Budapest', false],
    );
    assert.deepEqual(JSON.parse(field.boundary), REQUEST.boundary);
    assert.deepEqual(
      parseGrid(await readDocument(`gridCells/${fieldId}`), REQUEST.boundary),
      buildGrid(REQUEST.boundary, 25),
    );
    const { userId, role, status } = await readDocument(`memberships/${fieldId}_owner`);
    assert.deepEqual([userId, role, status], [owner.uid, 'owner', 'active']);
  });

  it('edits boundary, grid and time zone together, and keeps members and crop', async () => {
    const { fieldId } = await createTestField(owner, { crop: 'Maize' });
    const member = await addTestMember(owner, fieldId);
    const boundary = createRectangle({ center: [22.2, 47], widthM: 200, heightM: 100 });
    await owner.call('saveField', { fieldId, name: 'East', boundary, cellSizeM: 10 });

    const { timeZone, crop, memberIds } = await readDocument(`fields/${fieldId}`);
    assert.deepEqual(
      [timeZone, crop, memberIds],
      ['Europe/Bucharest', 'Maize', [owner.uid, member.uid]],
    );
    assert.equal((await readDocument(`gridCells/${fieldId}`)).cellCount, 200);

    await owner.call('saveField', { ...REQUEST, fieldId, crop: '' });
    assert.equal((await readDocument(`fields/${fieldId}`)).crop, null);
  });

  const createEdit = (fieldId, widthM, idempotencyKey) => ({
    fieldId,
    boundary: createRectangle({ widthM, heightM: 100 }),
    baseBoundary: REQUEST.boundary,
    idempotencyKey,
  });

  it('keeps a reshape and a change of crop from two devices, in either order', async () => {
    for (const isReversed of [false, true]) {
      const { fieldId } = await createTestField(owner);
      const edits = [
        { ...createEdit(fieldId, 200), cellSizeM: 10 },
        { fieldId, crop: 'Maize' },
      ];
      for (const edit of isReversed ? edits.reverse() : edits) await owner.call('saveField', edit);
      const { name, crop, cellCount } = await readDocument(`fields/${fieldId}`);
      assert.deepEqual([name, crop, cellCount], ['Test field', 'Maize', 200]);
      assert.equal((await readDocument(`gridCells/${fieldId}`)).cellCount, 200);
    }
  });

  it('refuses a stale boundary, but not a repeated or amended attempt', async () => {
    const { fieldId } = await createTestField(owner);
    for (const widthM of [200, 200, 300]) {
      await owner.call('saveField', createEdit(fieldId, widthM, 'first'));
    }
    for (const key of ['second', undefined]) {
      const staleSave = owner.call('saveField', {
        ...createEdit(fieldId, 500, key),
        name: 'Stale',
      });
      await assertCallableError(staleSave, 'invalid-argument', 'boundaryChanged');
    }
    const { name, areaHa } = await readDocument(`fields/${fieldId}`);
    assert.deepEqual([name, areaHa.toFixed(2)], ['Test field', '3.00']);
  });

  it('validates the keys of a partial edit', async () => {
    const { fieldId } = await createTestField(owner);
    for (const changes of [{ name: ' ' }, { name: null }, { cellSizeM: 7 }, { boundary: null }]) {
      await assertCallableError(
        owner.call('saveField', { fieldId, ...changes }),
        'invalid-argument',
      );
    }
  });

  it('lets no member, non-member or signed-out caller edit, nor anyone a deleted field', async () => {
    const { fieldId } = await createTestField(owner);
    const request = { ...REQUEST, fieldId, name: 'Edited' };
    for (const user of [await addTestMember(owner, fieldId), await createTestUser()]) {
      await assertCallableError(user.call('saveField', request), 'permission-denied', 'forbidden');
    }
    await assertCallableError(
      createAnonymousClient().call('saveField', REQUEST),
      'unauthenticated',
    );
    await markDeleted(fieldId);
    await assertCallableError(owner.call('saveField', request), 'permission-denied');
    assert.equal((await readDocument(`fields/${fieldId}`)).name, 'Test field');
  });

  it('refuses an invalid request with its reason and stores nothing', async () => {
    const user = await createTestUser();
    const [first, second, third, fourth] = REQUEST.boundary.coordinates[0];
    const changesByReason = {
      fieldNameRequired: { name: '  ' },
      fieldNameTooLong: { name: 'x'.repeat(61) },
      cellSizeInvalid: { cellSizeM: 20 },
      polygonMalformed: { boundary: 'text' },
      polygonSelfIntersects: {
        boundary: { type: 'Polygon', coordinates: [[first, third, second, fourth, first]] },
      },
      tooManyCells: { boundary: createRectangle({ widthM: 4000, heightM: 4000 }) },
      invalidRequest: { fieldId: 'a/b' },
    };
    for (const [reason, changes] of Object.entries(changesByReason)) {
      await assertCallableError(
        user.call('saveField', { ...REQUEST, ...changes }),
        'invalid-argument',
        reason,
      );
    }
    assert.equal(await countFields(user), 0);
  });

  it('creates one field per user and idempotencyKey, until that field is deleted', async () => {
    const user = await createTestUser();
    const saveAs = async (caller) =>
      (await caller.call('saveField', { ...REQUEST, idempotencyKey: 'key' })).fieldId;
    const [fieldId, repeatedId] = await Promise.all([saveAs(user), saveAs(user)]);
    assert.equal(repeatedId, fieldId);
    assert.notEqual(await saveAs(owner), fieldId);

    await markDeleted(fieldId);
    const successorId = await saveAs(user);
    assert.notEqual(successorId, fieldId);
    assert.equal(await saveAs(user), successorId);
    assert.equal(await countFields(user), 2);
  });
});

describe('importFields', () => {
  const createRequests = (count) =>
    Array.from({ length: count }, (_, index) => ({ ...REQUEST, idempotencyKey: `key${index}` }));

  it('creates only the fields that an earlier call did not', async () => {
    const user = await createTestUser();
    await user.call('importFields', { fields: createRequests(2) });
    const { fields } = await user.call('importFields', { fields: createRequests(3) });
    assert.deepEqual(
      fields.map((field) => field.isExisting),
      [true, true, false],
    );
    assert.equal(await countFields(user), 3);
  });

  it("cannot overwrite another user's field", async () => {
    const { fieldId } = await createTestField(await createTestUser());
    const { fields } = await (
      await createTestUser()
    ).call('importFields', { fields: [{ ...REQUEST, fieldId }] });
    assert.notEqual(fields[0].fieldId, fieldId);
    assert.equal((await readDocument(`fields/${fieldId}`)).name, 'Test field');
  });

  it('refuses a signed-out caller, and an invalid or oversized batch as a whole', async () => {
    const user = await createTestUser();
    await assertCallableError(
      createAnonymousClient().call('importFields', { fields: [REQUEST] }),
      'unauthenticated',
    );
    for (const fields of [[REQUEST, { ...REQUEST, boundary: {} }], [null], createRequests(51)]) {
      await assertCallableError(user.call('importFields', { fields }), 'invalid-argument');
    }
    assert.equal(await countFields(user), 0);
  });
});

describe('parseBoundaryFile', () => {
  const fileName = 'farm_eov_windows1250.zip';
  const contentBase64 = readFileSync(
    new URL(`../fixtures/boundaries/${fileName}`, import.meta.url),
    'base64',
  );

  it('returns the parcels or a reason to any signed-in user, and stores nothing', async () => {
    const user = await createTestUser();
    const { fields } = await user.call('parseBoundaryFile', { fileName, contentBase64 });
    assert.deepEqual([fields[0].name, fields[3].error.reason], ['Felső-dűlő', 'areaTooSmall']);
    await assertCallableError(
      user.call('parseBoundaryFile', { fileName, contentBase64: '' }),
      'invalid-argument',
      'emptyFile',
    );
    assert.equal(await countFields(user), 0);
  });

  it('refuses a signed-out caller', async () => {
    const call = createAnonymousClient().call('parseBoundaryFile', { fileName, contentBase64 });
    await assertCallableError(call, 'unauthenticated');
  });
});
