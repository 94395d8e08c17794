import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSeasonId } from '@barazda/core';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { listAllowedCallers, seedField } from './rulesEnvironment.js';

test('the owner, members and viewers read a field’s seasons, and no client writes them', async () => {
  const fieldId = await seedField({ seasonRecords: [] });
  const record = { id: getSeasonId(fieldId, 2026), crop: 'Maize' };
  const getReference = ({ firestore }) => doc(firestore, 'fields', fieldId);

  const readers = await listAllowedCallers((caller) => getDoc(getReference(caller)));
  assert.deepEqual(readers, ['owner', 'member', 'otherMember', 'viewer']);
  for (const writeSeason of [
    (caller) => updateDoc(getReference(caller), { seasonRecords: [record] }),
    (caller) => updateDoc(getReference(caller), { seasonRecords: [record], deleted: true }),
    (caller) => setDoc(doc(caller.firestore, 'seasons', record.id), record),
  ]) {
    assert.deepEqual(await listAllowedCallers(writeSeason), []);
  }
});
