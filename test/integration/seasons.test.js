import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { findCurrentSeason, getSeasonId, listSeasons } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import {
  addTestMember,
  assertCallableError,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';

let owner;
before(async () => {
  owner = await createTestUser();
});

const getReference = (fieldId) => getAdminDatabase().doc(`fields/${fieldId}`);
const readField = async (id) => ({ ...(await getReference(id).get()).data(), id });

async function readSeasons(fieldId) {
  return listSeasons(await readField(fieldId)).map(({ harvestYear, crop, variety, sownOn }) =>
    [harvestYear, crop, variety, sownOn].filter(Boolean).join(' '),
  );
}

const saveSeason = (user, fieldId, changes, editId = randomUUID()) =>
  user.call('saveSeason', { recordId: getSeasonId(fieldId, 2024), changes, editId });

describe('saveSeason', () => {
  it('refuses a member and a non-member', async () => {
    const { fieldId } = await createTestField(owner);
    for (const user of [await addTestMember(owner, fieldId), await createTestUser()]) {
      await assertCallableError(saveSeason(user, fieldId, { crop: 'Oats' }), 'permission-denied');
    }
    assert.deepEqual(await readSeasons(fieldId), []);
  });

  it('merges the seasons that two devices created, in either order', async () => {
    const nowMs = Date.now();
    const earlier = { crop: 'Oats', variety: 'A1', deleted: false, updatedAt: nowMs - 2000 };
    const later = { crop: 'Maize', sownOn: '2024-04-10', deleted: false, updatedAt: nowMs - 1000 };
    for (const [first, second, expectedKeys] of [
      [earlier, later, []],
      [later, earlier, ['crop']],
    ]) {
      const { fieldId } = await createTestField(owner);
      await saveSeason(owner, fieldId, first);
      assert.deepEqual((await saveSeason(owner, fieldId, second)).supersededKeys, expectedKeys);
      assert.deepEqual(await readSeasons(fieldId), ['2024 Maize A1 2024-04-10']);
    }
  });

  it('ignores a replay, and passes nothing from a deleted season to its successor', async () => {
    const { fieldId } = await createTestField(owner);
    const creation = [{ crop: 'Oats', variety: 'A1', deleted: false }, randomUUID()];
    await saveSeason(owner, fieldId, ...creation);
    await saveSeason(owner, fieldId, { deleted: true });
    await saveSeason(owner, fieldId, ...creation);
    assert.deepEqual(await readSeasons(fieldId), []);
    await saveSeason(owner, fieldId, { crop: 'Maize', deleted: false });
    assert.deepEqual(await readSeasons(fieldId), ['2024 Maize']);
  });

  it('names the reason for invalid input', async () => {
    const { fieldId } = await createTestField(owner);
    for (const [changes, reason] of [
      [{ crop: 'x'.repeat(61) }, 'seasonTextTooLong'],
      [{ sownOn: '2024-02-30' }, 'sowingDayInvalid'],
      [{ sownOn: '2025-01-01' }, 'sowingDayInvalid'],
      [{ standardMoisturePct: 100 }, 'standardMoistureInvalid'],
      [{ bushelWeightLb: '56' }, 'bushelWeightInvalid'],
      [{ ownerId: 'other' }, 'recordInvalid'],
    ]) {
      await assertCallableError(saveSeason(owner, fieldId, changes), 'invalid-argument', reason);
    }
    for (const recordId of [null, fieldId, `${fieldId}_2024_3`, `${fieldId}_9999_1`]) {
      const request = owner.call('saveSeason', { recordId, changes: { crop: 'Oats' } });
      await assertCallableError(request, 'invalid-argument', 'invalidRequest');
    }
  });
});

describe('the crop of saveField', () => {
  it('creates, changes and deletes the current season only', async () => {
    const { fieldId } = await createTestField(owner, { crop: 'Maize' });
    const { harvestYear } = findCurrentSeason(await readField(fieldId), Date.now());
    await saveSeason(owner, fieldId, { crop: 'Oats' });
    await owner.call('saveField', { fieldId, crop: 'Sugar beet' });
    assert.deepEqual(await readSeasons(fieldId), ['2024 Oats', `${harvestYear} Sugar beet`]);
    await owner.call('saveField', { fieldId, crop: '' });
    assert.deepEqual(await readSeasons(fieldId), ['2024 Oats']);
  });

  it('keeps the year of a crop stored without seasons through every write', async () => {
    const savedAt = new Date('2023-03-01');
    for (const writeField of [
      (fieldId) => owner.call('saveField', { fieldId, name: 'Renamed' }),
      (fieldId) => saveSeason(owner, fieldId, { crop: 'Oats' }),
      async (fieldId) => {
        await getReference(fieldId).update({ deleted: true, updatedAt: new Date() });
        await owner.call('restoreField', { fieldId });
      },
    ]) {
      const { fieldId } = await createTestField(owner);
      await getReference(fieldId).update({
        crop: 'Kukorica',
        seasonRecords: FieldValue.delete(),
        createdAt: savedAt,
        updatedAt: savedAt,
      });
      await writeField(fieldId);
      assert.equal((await readSeasons(fieldId))[0], '2023 Kukorica');
    }
  });
});
