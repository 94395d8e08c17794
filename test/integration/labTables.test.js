import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame, findCellIndex, loadLayer } from '@barazda/core';
import { createFieldWithGrid, listDocuments, uploadTestFile } from '../support/imports.js';
import {
  TEST_CENTER,
  addTestMember,
  createRectangle,
  createTestUser,
  importTestCsv,
} from '../support/index.js';
import { createTestLayerContext } from '../support/readings.js';
import { buildMarker, writeTestRecord } from '../support/records.js';
import { zipFiles } from '../support/stickFiles.js';

const { toPosition } = createLocalFrame(TEST_CENTER);
const DATE_ANSWER = { fixedDayKey: '2026-09-12' };
const HUNGARIAN_TABLE = `Talajvizsgálati jegyzőkönyv;;;;;
Mintavétel ideje: 2026.09.12.;;;;;
;;;;;
Minta jele;Tábla;pH(KCl);KA;CaCO3 %;AL-P2O5 mg/kg
1;Kút dűlő;6,2;42;<0,1;180
2;Kút dűlő;6,4;44;0,35;210
3;Rét;5,1;38;<0,1;90
4;Rét;5,3;39;<0,1;110
5;Szomszéd;6,0;50;<0,1;140
6;Szomszéd;6,2;52;<0,1;150
`;

const createFieldAt = (owner, name, eastM) =>
  createFieldWithGrid(owner, {
    name,
    boundary: createRectangle({ center: toPosition([eastM, 0]), widthM: 400, heightM: 300 }),
  });

const loadFieldLayer = async (user, field, selection) =>
  loadLayer(await createTestLayerContext(user, field), selection);

async function loadDistinctValues(user, field, selection = { source: 'maps' }) {
  const { values } = await loadFieldLayer(user, field, selection);
  return [...new Set(Array.from(values, (value) => Number(value.toFixed(3))))];
}

async function importTable(user, text, mapping) {
  const uploadId = await uploadTestFile(user, text, 'lab.csv');
  const answers = [{ filePath: 'lab.csv', mapping: { ...DATE_ANSWER, ...mapping } }];
  const table = await user.call('previewBatch', { uploadId, answers });
  await user.call('importBatch', { uploadId, answers, jobKeys: table.jobs.map(({ key }) => key) });
  return table;
}

test('a lab table joins to the boundaries in its own upload, and creates those fields', async () => {
  const owner = await createTestUser();
  const features = ['Kút-dűlő', 'Rét', 'Domb'].map((name, index) => ({
    type: 'Feature',
    properties: { name },
    geometry: createRectangle({ center: toPosition([500 * index, 0]), widthM: 400, heightM: 300 }),
  }));
  const archive = zipFiles({
    'lab.csv': HUNGARIAN_TABLE,
    'parcels.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
  });
  const request = {
    uploadId: await uploadTestFile(owner, archive, 'farm.zip'),
    answers: [{ filePath: 'lab.csv', mapping: DATE_ANSWER }],
  };
  const { jobs } = await owner.call('previewBatch', request);
  const { fields } = await owner.call('importBatch', {
    ...request,
    jobKeys: jobs.map(({ key }) => key),
  });
  async function readMeanPh({ id, name }) {
    const [{ manifest }] = await listDocuments('imports', id);
    const { mean } = JSON.parse(manifest).datasets[0].columns.find(
      ({ quantityId }) => quantityId === 'ph',
    );
    return `${name} ${mean.toFixed(1)}`;
  }
  assert.deepEqual(await Promise.all(fields.map(readMeanPh)), ['Kút-dűlő 6.3', 'Rét 5.2']);
  const repeated = await owner.call('previewBatch', request);
  assert.deepEqual(
    repeated.jobs.map(({ status }) => status),
    ['imported', 'imported'],
  );
});

test('a lab table gives each field its own samples, and the rest only where the user says', async () => {
  const owner = await createTestUser();
  const [well, meadow, hill] = await Promise.all(
    ['Kút-dűlő', 'Rét', 'Domb'].map((name, index) => createFieldAt(owner, name, 500 * index)),
  );
  const [file] = (await importTable(owner, HUNGARIAN_TABLE)).files;
  assert.deepEqual([file.unmatchedRowCount, file.censoredValueCount], [2, 5]);
  const { groups } = file.draft.sampleJoin;
  assert.deepEqual(
    groups.map(({ nameInFile, fieldName, target }) => [nameInFile, fieldName, target]),
    [
      ['Szomszéd', null, 'unmatched'],
      ['Kút dűlő', 'Kút-dűlő', 'field'],
      ['Rét', 'Rét', 'field'],
    ],
  );
  assert.deepEqual(await loadDistinctValues(owner, well), [6.3]);
  assert.deepEqual(await loadDistinctValues(owner, meadow), [5.2]);
  assert.deepEqual(await listDocuments('imports', hill.fieldId), []);
  const [{ manifest }] = await listDocuments('imports', well.fieldId);
  const lime = JSON.parse(manifest).datasets[0].columns.find(({ name }) => name === 'CaCO3');
  assert.deepEqual([lime.minimum, lime.maximum], [0.05, 0.35]);

  const sampleFields = [{ line: groups[0].choiceLine, fieldId: hill.fieldId }];
  await importTable(owner, HUNGARIAN_TABLE, { sampleFields });
  assert.deepEqual(await loadDistinctValues(owner, hill), [6.1]);
  assert.equal((await listDocuments('imports', well.fieldId)).length, 1);
});

test('an import into one field rejects the other fields’ samples, also in a long table', async () => {
  const owner = await createTestUser();
  const [well, meadow] = [
    await createFieldAt(owner, 'Kút-dűlő', 0),
    await createFieldAt(owner, 'Rét', 500),
  ];
  await importTestCsv(owner, well.fieldId, HUNGARIAN_TABLE, 'sensor', { mapping: DATE_ANSWER });
  const [{ rejectionCounts }] = await listDocuments('imports', well.fieldId);
  assert.deepEqual(rejectionCounts, { sampleOfOtherField: 2, unmatchedSample: 2 });
  assert.deepEqual(await loadDistinctValues(owner, well, { source: 'sensor' }), [6.3]);

  const longTable = `Date,Sample,Field,Parameter,Result
2026-09-12,1,Rét,pH,5.5
2026-09-12,1,Rét,Cadmium,0.2
2026-09-12,2,Kút-dűlő,pH,7.5
`;
  await importTestCsv(owner, meadow.fieldId, longTable);
  assert.deepEqual(await loadDistinctValues(owner, meadow), [5.5]);
  assert.deepEqual(await listDocuments('sensorDevices', meadow.fieldId), []);
});

test('results join to markers and areas, and stay there after those are deleted', async () => {
  const owner = await createTestUser();
  const field = await createFieldAt(owner, 'North', 0);
  const geometriesByName = {
    'NORT-26-01': { type: 'Point', coordinates: toPosition([110, 10]) },
    'West half': createRectangle({ center: toPosition([-100, 0]), widthM: 200, heightM: 300 }),
  };
  const markers = Object.entries(geometriesByName).map(([name, geometry]) =>
    buildMarker(owner, field.fieldId, {
      name,
      kind: geometry.type.toLowerCase(),
      geometry: JSON.stringify(geometry),
    }),
  );
  for (const marker of markers) await writeTestRecord(owner, 'markers', marker);
  const table = 'Sample ID,pH,OM %\nnort-26-1,7.2,2\nWest half,5.4,3\nNORT-26-09,4,1\n';
  assert.equal((await importTable(owner, table)).files[0].unmatchedRowCount, 1);

  async function assertJoinedLayers() {
    const { values } = await loadFieldLayer(owner, field, { source: 'maps' });
    assert.deepEqual(
      [5.4, 7.2].map((ph) => values.filter((value) => value === ph).length),
      [96, 96],
    );
    const measured = await loadFieldLayer(owner, field, { source: 'sensor' });
    assert.equal(measured.values.filter(Number.isFinite).length, 2);
    assert.equal(measured.values[findCellIndex(field.grid, ...toPosition([110, 10]))], 7.2);
  }
  await assertJoinedLayers();
  for (const marker of markers)
    await writeTestRecord(owner, 'markers', { ...marker, deleted: true, updatedAt: Date.now() });
  const [{ id: importId }] = await listDocuments('imports', field.fieldId);
  const mapping = { fixedDayKey: '2026-09-01' };
  await owner.call('importCsv', { fieldId: field.fieldId, importId, kind: 'sensor', mapping });
  await assertJoinedLayers();
});

test('a field’s owner sees none of the other samples in a member’s table', async () => {
  const owner = await createTestUser();
  const { fieldId } = await createFieldAt(owner, 'Kút-dűlő', 0);
  const adviser = await addTestMember(owner, fieldId);
  await createFieldAt(adviser, 'Rét', 500);
  await importTable(adviser, HUNGARIAN_TABLE);
  const [record] = await listDocuments('imports', fieldId);
  const columns = JSON.parse(record.mapping).columns.map((column) =>
    column.role === 'category' ? { name: column.name, role: 'ignore' } : column,
  );
  for (const mapping of [undefined, { columns }]) {
    const preview = await owner.call('previewImport', { fieldId, importId: record.id, mapping });
    assert.deepEqual([preview.rowsOk, preview.rowsRejected], [2, 0]);
    assert.doesNotMatch(JSON.stringify([record, preview]), /Rét|Szomszéd/);
  }
});
