import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame, decodeSummary } from '@barazda/core';
import { strFromU8, unzipSync } from 'fflate';
import { listFieldsWithRole } from '../../backend/middleware/requireFieldRole.js';
import { TEST_CENTER, createRectangle } from '../support/fields.js';
import { createBandFile } from '../support/geoTiffFiles.js';
import { listDocuments, uploadTestFile } from '../support/imports.js';
import { addTestMember, createTestField, createTestUser } from '../support/index.js';
import { runTestExport } from '../support/runTestExport.js';
import { zipFiles } from '../support/stickFiles.js';

const createSquare = (eastM, widthM = 200) =>
  createRectangle({
    center: createLocalFrame(TEST_CENTER).toPosition([eastM, 0]),
    widthM,
    heightM: widthM,
  });

async function loadSummary(user, { fieldId }, selection) {
  const request = { fieldId, selection: { source: 'maps', ...selection } };
  return decodeSummary((await user.call('computeCellValues', request)).payload);
}

const loadMean = async (...request) => (await loadSummary(...request)).field.mean.toFixed(2);

test('scenes reach every field that they cover, follow its edits, and can be undone', async () => {
  const owner = await createTestUser();
  const [west, east, far] = await Promise.all(
    [-300, 200, 3000].map((eastM) =>
      createTestField(owner, { name: `${eastM}`, boundary: createSquare(eastM) }),
    ),
  );
  const files = {
    'ndvi_2026-04-20.tif': createBandFile((eastM) => eastM / 2000),
    'ndvi_2026-05-12.tif': createBandFile((eastM) => eastM / 1000),
    'ndvi_2026-05-13.tif': createBandFile(0.5, { center: [21, 47] }),
  };
  const previewFiles = async (fileName) => {
    const uploadId = await uploadTestFile(owner, zipFiles(files), fileName);
    return { uploadId, ...(await owner.call('previewBatch', { uploadId })) };
  };
  const { uploadId, jobs, ...table } = await previewFiles('spring.zip');
  assert.deepEqual(
    table.files.map(({ error, mapFieldCount }) => error?.reason ?? mapFieldCount),
    [2, 2, 'mapOutsideFields'],
  );
  await owner.call('importBatch', { uploadId, jobKeys: jobs.map(({ key }) => key) });

  const viewer = await addTestMember(owner, east.fieldId, { role: 'viewer' });
  assert.equal(await loadMean(owner, west), '0.20');
  assert.equal(await loadMean(viewer, east), '0.70');
  assert.equal(await loadMean(viewer, east, { dayKey: '2026-04-20' }), '0.35');
  assert.deepEqual(await listDocuments('imports', far.fieldId), []);
  assert.deepEqual(
    (await previewFiles('again.zip')).jobs.map(({ status }) => status),
    Array(4).fill('existing'),
  );

  const { fieldId, name } = west;
  await owner.call('saveField', { fieldId, name, boundary: createSquare(-280), cellSizeM: 10 });
  const { field, cells } = await loadSummary(owner, west);
  assert.deepEqual(
    [field.mean.toFixed(2), cells.mean.filter(Number.isFinite).length],
    ['0.22', 400],
  );

  const parts = [];
  await runTestExport(
    owner,
    { append: (bytes) => parts.push(Buffer.from(bytes)) },
    { fields: await listFieldsWithRole(owner, 'owner') },
  );
  const exportedFiles = Object.entries(unzipSync(Buffer.concat(parts)));
  const tables = exportedFiles.filter(([path]) => path.endsWith('maps-readings-1.csv'));
  assert.deepEqual(
    tables.map(([, bytes]) => strFromU8(bytes).includes('NDVI')),
    [true, true],
  );

  await owner.call('undoBatch', { uploadId });
  for (const collectionName of ['readings', 'cellValues']) {
    assert.deepEqual(await listDocuments(collectionName, east.fieldId), []);
  }
});

test("an owner can correct a member's raster and zone map, and sees only the own field's part", async () => {
  const owner = await createTestUser();
  const field = await createTestField(owner, { boundary: createSquare(0) });
  const { fieldId } = field;
  const member = await addTestMember(owner, fieldId);
  const features = [
    [-450, 'Sand'],
    [550, 'Clay'],
    [1550, 'Peat'],
  ].map(([eastM, soil]) => ({
    type: 'Feature',
    properties: { 'Soil type': soil },
    geometry: createSquare(eastM, 1000),
  }));
  const files = {
    'flight.tif': createBandFile(0.5),
    'soil.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
  };
  for (const [fileName, content] of Object.entries(files)) {
    const uploadId = await uploadTestFile(member, content, fileName);
    const request = { fieldId, kind: 'sensor', mapping: { fixedDayKey: '2026-05-01' } };
    const { importId } = await member.call('importCsv', { ...request, uploadId });
    const preview = await owner.call('previewImport', { fieldId, importId });
    assert.doesNotMatch(JSON.stringify(preview), /Peat/);
    const mapping = { ...preview.mapping, fixedDayKey: '2026-05-02' };
    await owner.call('importCsv', { ...request, importId, mapping });
  }
  const events = (await listDocuments('events', fieldId)).filter(({ deleted }) => !deleted);
  const summaries = events.flatMap(({ importSummary }) => importSummary ?? []);
  assert.deepEqual(
    summaries.map(({ source, dayKey }) => `${source} ${dayKey}`),
    Array(2).fill('maps 2026-05-02'),
  );
  const { categories, cells } = await loadSummary(owner, field, {
    metricKey: summaries.find(({ fileName }) => fileName === 'soil.geojson').metricKey,
  });
  assert.deepEqual([categories, cells.majority.filter(Boolean).length], [['Sand', 'Clay'], 16]);
});
