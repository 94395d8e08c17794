import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame } from '@barazda/core';
import { sum } from 'd3-array';
import { doc, getDoc } from 'firebase/firestore';
import { listFieldsWithRole } from '../../backend/middleware/requireFieldRole.js';
import { TEST_CENTER, createRectangle } from '../support/fields.js';
import { listDocuments, uploadTestFile } from '../support/imports.js';
import { addTestMember, createTestField, createTestUser } from '../support/index.js';
import { createOrthophoto } from '../support/orthophotoFiles.js';
import { runTestExport } from '../support/runTestExport.js';

test("an orthophoto's tiles go to the fields that it covers, for their readers, until undone", async () => {
  const [owner, stranger] = await Promise.all([createTestUser(), createTestUser()]);
  const [{ fieldId }] = await Promise.all(
    [-300, 200, 3000].map((eastM) => {
      const center = createLocalFrame(TEST_CENTER).toPosition([eastM, 0]);
      const boundary = createRectangle({ center, widthM: 200, heightM: 200 });
      return createTestField(owner, { name: `${eastM}`, boundary });
    }),
  );
  const content = createOrthophoto();
  const uploadId = await uploadTestFile(owner, content, 'flight_2026-06-02.tif');
  const { jobs } = await owner.call('previewBatch', { uploadId });
  const table = await owner.call('importBatch', { uploadId, jobKeys: jobs.map(({ key }) => key) });
  const describeJob = ({ operationType, status }) => `${operationType} ${status}`;
  assert.deepEqual(table.jobs.map(describeJob), Array(2).fill('orthophoto imported'));
  const repeat = await owner.call('previewBatch', {
    uploadId: await uploadTestFile(owner, content, 'copy.tif'),
  });
  assert.deepEqual(repeat.jobs.map(describeJob), Array(2).fill('orthophoto existing'));

  const chunks = await listDocuments('readings', fieldId);
  const [{ storedBytes }] = await listDocuments('imports', fieldId);
  assert.equal(
    storedBytes,
    sum(chunks, ({ payload }) => payload.length),
  );
  const tile = chunks.find(({ payload }) => Buffer.isBuffer(payload));
  const readTile = ({ firestore }) => getDoc(doc(firestore, 'readings', tile.id));
  const viewer = await addTestMember(owner, fieldId, { role: 'viewer' });
  assert.equal((await readTile(viewer)).get('payload').toBase64(), tile.payload.toString('base64'));
  await assert.rejects(readTile(stranger), { code: 'permission-denied' });

  const parts = [];
  const fields = await listFieldsWithRole(owner, 'owner');
  await runTestExport(owner, { append: (bytes) => parts.push(Buffer.from(bytes)) }, { fields });
  assert.deepEqual(
    ['records.json', 'maps-readings'].map((name) => Buffer.concat(parts).includes(name)),
    [true, false],
  );

  await owner.call('undoBatch', { uploadId });
  assert.deepEqual(await listDocuments('readings', fieldId), []);
});

test('reading an orthophoto again covers an enlarged field, and deleting it leaves no tile', async () => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  const request = { fieldId, kind: 'sensor' };
  const uploadId = await uploadTestFile(owner, createOrthophoto({ pixelM: 1 }), 'a_2026-06-02.tif');
  const first = await owner.call('importCsv', { ...request, uploadId });
  const firstChunks = await listDocuments('readings', fieldId);

  const boundary = createRectangle({ widthM: 900, heightM: 900 });
  await owner.call('saveField', { fieldId, name, boundary, cellSizeM: 25 });
  const { importId } = await owner.call('importCsv', { ...request, importId: first.importId });
  const chunks = await listDocuments('readings', fieldId);
  assert.ok(chunks.length > firstChunks.length);
  assert.ok(chunks.every((chunk) => chunk.importId === importId));

  await owner.call('deleteImport', { importId });
  assert.deepEqual(await listDocuments('readings', fieldId), []);
});
