import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_QUERY_FIELD_COUNT, createRecordDocument, getPhotoPath } from '@barazda/core';
import { collection, doc, getDocs, query, setDoc, where, writeBatch } from 'firebase/firestore';
import {
  LIMIT_CHANGES,
  buildEntry,
  buildMix,
  buildPlan,
  writeTestRecord,
} from '../support/records.js';
import { callers, isAllowed, listAllowedCallers, seedField } from './rulesEnvironment.js';

const { member, nonMember } = callers;
const fieldId = await seedField();

const runQuery = ({ firestore }, collectionName, ...constraints) =>
  getDocs(query(collection(firestore, collectionName), ...constraints));

test('an entry with every key and a photo stays within the limit of 1,000 expressions', async () => {
  const entry = buildEntry(member, fieldId, { ...LIMIT_CHANGES.events, jobId: randomUUID() });
  await writeTestRecord(member, 'events', entry);
  await writeTestRecord(member, 'events', { ...entry, editLog: '{}' });
  function writeEntry(id, deleted) {
    const photoUrl = getPhotoPath(id);
    const photoReference = doc(member.firestore, photoUrl);
    const photo = { schemaVersion: 1, fieldId, createdBy: member.uid, contentBase64: 'AAAA' };
    const batch = writeBatch(member.firestore).set(
      doc(member.firestore, 'events', id),
      createRecordDocument({ ...entry, photoUrl, deleted, editLog: '{}' }),
    );
    return isAllowed(
      (deleted ? batch.delete(photoReference) : batch.set(photoReference, photo)).commit(),
    );
  }
  assert.deepEqual(
    {
      create: await writeEntry(randomUUID(), false),
      update: await writeEntry(entry.id, false),
      delete: await writeEntry(entry.id, true),
    },
    { create: true, update: true, delete: true },
  );
});

test('an entry cannot leave its job or join another', async () => {
  const entry = buildEntry(member, fieldId);
  await writeTestRecord(member, 'events', { ...entry, jobId: randomUUID() });
  for (const version of [entry, { ...entry, jobId: randomUUID() }]) {
    assert.equal(await isAllowed(writeTestRecord(member, 'events', version)), false);
  }
});

test("a job is listed only through the caller's fields", async () => {
  const fieldIds = await Promise.all(
    Array.from({ length: MAX_QUERY_FIELD_COUNT }, () => seedField()),
  );
  const { jobId } = await writeTestRecord(member, 'plans', buildPlan(member, fieldIds[0]));
  const listPlans = (...constraints) =>
    runQuery(member, 'plans', where('jobId', '==', jobId), ...constraints);
  const foreignFieldId = await seedField({ memberIds: ['owner'] });

  assert.equal((await listPlans(where('fieldId', 'in', fieldIds))).size, 1);
  assert.equal(await isAllowed(listPlans()), false);
  assert.equal(
    await isAllowed(listPlans(where('fieldId', 'in', [fieldId, foreignFieldId]))),
    false,
  );
});

test('only its author reads or writes a mix', async () => {
  const mix = await writeTestRecord(member, 'mixes', buildMix(member));
  const operations = [
    (caller) => runQuery(caller, 'mixes', where('createdBy', '==', member.uid)),
    (caller) => writeTestRecord(caller, 'mixes', { ...mix, name: 'T2' }),
    (caller) => writeTestRecord(caller, 'mixes', { ...mix, createdBy: caller.uid }),
  ];
  for (const operation of operations)
    assert.deepEqual(await listAllowedCallers(operation), ['member']);
  for (const changes of [{ name: '' }, { fieldId }, { treatment: { dose: 1 } }]) {
    assert.equal(
      await isAllowed(writeTestRecord(member, 'mixes', buildMix(member, changes))),
      false,
    );
  }
});

test("the field's people read its stored weather hours, and no client writes one", async () => {
  const listHours = (caller) => runQuery(caller, 'weatherHours', where('fieldId', '==', fieldId));
  assert.equal(await isAllowed(listHours(member)), true);
  assert.equal(await isAllowed(listHours(nonMember)), false);
  assert.deepEqual(
    await listAllowedCallers(({ firestore }) =>
      setDoc(doc(firestore, 'weatherHours', `${fieldId}_0`), { fieldId, windMs: 0 }),
    ),
    [],
  );
});
