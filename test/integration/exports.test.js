import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { createRecordDocument, listCopiedRecordTypes } from '@barazda/core';
import { range } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';
import { setLogLevel } from 'firebase/firestore/lite';
import {
  addTestMember,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import { buildEntry, buildMarker } from '../support/records.js';
import { runTestExport } from '../support/runTestExport.js';

const CSV = 'timestamp,metric,value,unit\n2026-05-01T08:00:00Z,Soil moisture,21.5,%';
/** More than two pages. */
const MARKER_COUNT = 201;
const database = getAdminDatabase();
const { fetch: realFetch } = globalThis;

setLogLevel('silent');

let owner;
let member;
let field;

async function createFieldWithImport() {
  const { fieldId, boundary } = await createTestField(owner);
  const { importId } = await importTestCsv(owner, fieldId, CSV);
  const document = (await database.doc(`fields/${fieldId}`).get()).data();
  return { ...document, id: fieldId, boundary, importId };
}

before(async () => {
  owner = await createTestUser({ locale: 'hu' });
  field = await createFieldWithImport();
  member = await addTestMember(owner, field.id);
  const batch = database.batch();
  const addRecord = (collectionName, record) =>
    batch.set(database.doc(`${collectionName}/${record.id}`), createRecordDocument(record));
  range(MARKER_COUNT + 1).forEach((index) =>
    addRecord('markers', buildMarker(owner, field.id, { deleted: index === 0 })),
  );
  const entry = buildEntry(owner, field.id, { category: 'treatment' });
  addRecord('events', { ...entry, photoUrl: `photos/${entry.id}` });
  batch.set(database.doc(`photos/${entry.id}`), { fieldId: field.id, contentBase64: '/9j/4A==' });
  await batch.commit();
});

function startExport(user, request) {
  const pieces = [];
  const calls = [];
  const outputFile = {
    append: (bytes) => pieces.push(bytes),
    share: () => calls.push('share'),
    dispose: () => calls.push('dispose'),
    ...request?.outputFile,
  };
  return {
    pieces,
    calls,
    result: runTestExport(user, outputFile, { fields: [field], ...request }),
  };
}

async function exportArchive(user, request) {
  const { pieces, result } = startExport(user, request);
  assert.equal(await result, 'export.zip');
  const files = unzipSync(Buffer.concat(pieces));
  return { files, readJson: (path) => JSON.parse(strFromU8(files[path])) };
}

async function assertFailure({ result, calls }, reason) {
  await assert.rejects(result, { reason });
  assert.deepEqual(calls, ['dispose']);
}

/** Replaces the requests for reading chunks by `handleRequest(sendRequest)`. */
function interceptChunkRequests(context, handleRequest) {
  context.mock.method(globalThis, 'fetch', (url, options) => {
    const sendRequest = () => realFetch(url, options);
    return options?.body?.includes('/readings/') ? handleRequest(sendRequest) : sendRequest();
  });
}

test("the owner's full copy has every copied collection, with addresses, settings and devices", async () => {
  const progressValues = [];
  const { files, readJson } = await exportArchive(owner, {
    onProgress: (value) => progressValues.push(value),
  });
  const records = readJson('records.json');
  assert.deepEqual(Object.keys(records), [
    'field',
    ...listCopiedRecordTypes('field').map((type) => type.collectionName),
  ]);
  assert.equal(new Set(records.markers.map(({ id }) => id)).size, MARKER_COUNT);
  assert.ok(records.memberships.some(({ invitedEmail }) => invitedEmail === member.email));
  assert.equal(records.imports[0].mapping.columns[0].role, 'timestamp');
  assert.deepEqual(
    records.sensorDevices.map(({ name }) => name),
    ['sensor'],
  );
  assert.equal(readJson('account.json').users[0].locale, 'hu');
  assert.match(strFromU8(files['sensor-readings-1.csv']), /,21\.5,%,,,sensor\.csv,sensor\r\n$/);
  const { photo } = (await readSheetRecords(files['events.xlsx'])).find((row) => row.photo);
  assert.deepEqual([...files[`photos/${photo}`]], [0xff, 0xd8, 0xff, 0xe0]);
  assert.deepEqual(
    progressValues,
    progressValues.toSorted((first, second) => first - second),
  );
  assert.equal(progressValues.at(-1), 1);
});

test("a member's full copy has no one else's address", async () => {
  const { files, readJson } = await exportArchive(member);
  assert.deepEqual(readJson('records.json').memberships, []);
  assert.ok(!strFromU8(files['records.json']).includes(owner.email));
});

test('a deleted field is exported for its owner, and no field for a stranger', async () => {
  const deletedField = await createFieldWithImport();
  await database.doc(`fields/${deletedField.id}`).update({ deleted: true });
  const { files } = await exportArchive(owner, { fields: [field, deletedField] });
  assert.ok(files['2_Test-field/sensor-readings-1.csv']);
  await assertFailure(startExport(await createTestUser()), 'forbidden');
});

test('a failed request is sent again', async (context) => {
  let requestCount = 0;
  interceptChunkRequests(context, (sendRequest) =>
    ++requestCount === 1 ? Promise.reject(new TypeError('Failed to fetch')) : sendRequest(),
  );
  assert.ok((await exportArchive(owner)).files['sensor-readings-1.csv']);
  assert.equal(requestCount, 2);
});

test('cancelling ends an export that waits for the server', async (context) => {
  const controller = new AbortController();
  interceptChunkRequests(context, () => new Promise(() => controller.abort()));
  await assertFailure(startExport(owner, { signal: controller.signal }), 'exportCancelled');
});

test('one lost response is made up for, and a second is a timeout', async (context) => {
  const { setTimeout: realSetTimeout } = globalThis;
  const getRealNow = performance.now.bind(performance);
  let skippedMs = 0;
  let expireTimeout;
  let lostResponseCount = 1;
  context.mock.method(performance, 'now', () => getRealNow() + skippedMs);
  context.mock.method(globalThis, 'setTimeout', (callback, delayMs, ...args) => {
    if (delayMs === 30_000) expireTimeout = callback;
    return realSetTimeout(callback, delayMs, ...args);
  });
  interceptChunkRequests(context, (sendRequest) => {
    if (lostResponseCount-- <= 0) return sendRequest();
    skippedMs += 30_000;
    return new Promise(() => expireTimeout());
  });
  assert.ok((await exportArchive(owner)).files['sensor-readings-1.csv']);
  lostResponseCount = 2;
  await assertFailure(startExport(owner), 'exportTimeout');
});

test('full storage and an import that is deleted meanwhile are named as the cause', async (context) => {
  const outputFile = { append: () => Promise.reject(new Error('ENOSPC')) };
  await assertFailure(startExport(owner, { outputFile }), 'exportNotWritten');

  const otherField = await createFieldWithImport();
  interceptChunkRequests(context, (sendRequest) =>
    owner.call('deleteImport', { importId: otherField.importId }).then(sendRequest),
  );
  await assertFailure(startExport(owner, { fields: [otherField] }), 'exportDataChanged');
});
