import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PHOTO_BASE64_LENGTH, createRecordDocument, getPhotoPath } from '@barazda/core';
import { doc, writeBatch } from 'firebase/firestore';
import { LIMIT_CHANGES, buildEntry } from '../support/records.js';
import { callers, isAllowed, listAllowedCallers, seedField } from './rulesEnvironment.js';

const { member, otherMember } = callers;
const fieldId = await seedField();

function buildEntryWithPhoto(caller, overrides) {
  const entry = buildEntry(caller, fieldId, overrides);
  return { ...entry, photoUrl: getPhotoPath(entry.id) };
}

const buildPhoto = (caller, overrides) => ({
  schemaVersion: 1,
  fieldId,
  createdBy: caller.uid,
  contentBase64: '/9j/',
  ...overrides,
});

/** Commits an `entry` and a `photo` together. A null photo is a delete; either may be absent. */
function commitWrites({ firestore }, { entry, eventId = entry.id, photo }) {
  const batch = writeBatch(firestore);
  if (entry) batch.set(doc(firestore, 'events', eventId), createRecordDocument(entry));
  if (photo) batch.set(doc(firestore, 'photos', eventId), photo);
  if (photo === null) batch.delete(doc(firestore, 'photos', eventId));
  return batch.commit();
}

const canCommit = (caller, writes) => isAllowed(commitWrites(caller, writes));

async function createEntryWithPhoto() {
  const entry = buildEntryWithPhoto(member);
  await commitWrites(member, { entry, photo: buildPhoto(member) });
  return entry;
}

test('only members create a photo, with its entry', async () => {
  const createPhoto = (caller) =>
    commitWrites(caller, { entry: buildEntryWithPhoto(caller), photo: buildPhoto(caller) });
  assert.deepEqual(await listAllowedCallers(createPhoto), ['owner', 'member', 'otherMember']);
});

test('the largest entry with the largest photo can be written and replayed', async () => {
  const photo = buildPhoto(member, { contentBase64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH) });
  const writes = { entry: buildEntryWithPhoto(member, LIMIT_CHANGES.events), photo };
  assert.equal(await canCommit(member, writes), true);
  assert.equal(await canCommit(member, writes), true);
});

test("only the entry's creator replaces its photo", async () => {
  const { id: eventId } = await createEntryWithPhoto();
  assert.deepEqual(
    await listAllowedCallers((caller) =>
      commitWrites(caller, { eventId, photo: buildPhoto(caller) }),
    ),
    ['member'],
  );
  assert.equal(await canCommit(otherMember, { eventId, photo: buildPhoto(member) }), false);
});

test("a photo id cannot be occupied before its entry exists, or on another's entry", async () => {
  const entry = buildEntryWithPhoto(member);
  const writes = { eventId: entry.id, photo: buildPhoto(otherMember) };
  assert.equal(await canCommit(otherMember, writes), false);
  await commitWrites(member, { entry });
  assert.equal(await canCommit(otherMember, writes), false);
});

test('a photo must match its entry and the limits', async () => {
  const invalidOverrides = [
    { fieldId: await seedField() },
    { createdBy: otherMember.uid },
    { contentBase64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 1) },
    { caption: 'Unknown key' },
  ];
  for (const overrides of invalidOverrides) {
    const writes = { entry: buildEntryWithPhoto(member), photo: buildPhoto(member, overrides) };
    assert.equal(await canCommit(member, writes), false, Object.keys(overrides)[0]);
  }
  assert.equal(
    await canCommit(member, { entry: buildEntry(member, fieldId), photo: buildPhoto(member) }),
    false,
  );
});

test('deleting an entry, or removing its photoUrl, must delete the photo, and can be replayed', async () => {
  for (const changes of [{ deleted: true }, { photoUrl: null }]) {
    const entry = { ...(await createEntryWithPhoto()), ...changes };
    assert.equal(await canCommit(member, { entry }), false);
    assert.equal(await canCommit(member, { entry, photo: null }), true);
    assert.equal(await canCommit(member, { entry, photo: null }), true);
  }
});
