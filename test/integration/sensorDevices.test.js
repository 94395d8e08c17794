import assert from 'node:assert/strict';
import { before, beforeEach, test } from 'node:test';
import { getCell } from '@barazda/core';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { computeImportId } from '../../backend/services/imports/importIdentity.js';
import { createFieldWithGrid, listDocuments, startTestUpload } from '../support/imports.js';
import {
  addTestMember,
  assertCallableError,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { loadTestLayer } from '../support/readings.js';

let owner;
let field;
let fieldId;

before(async () => {
  owner = await createTestUser();
});

beforeEach(async () => {
  field = await createFieldWithGrid(owner);
  ({ fieldId } = field);
});

const getPosition = (cellIndex) => getCell(field.grid, cellIndex).centroid;
const formatRain = (...rows) => ['Time,Rain (mm)', ...rows.map((row) => `2026-${row}`)].join('\n');
const loadRain = () => loadTestLayer(owner, field, { span: 'whole' });

/** Imports as the app does. `device` is an existing `{ deviceId }` or a new `{ name, position }`. */
async function importFile(text, { user = owner, device, mapping } = {}) {
  const { uploadId } = await startTestUpload(user, text);
  const request = { fieldId, kind: 'sensor', uploadId, mapping, sensorDevices: device && [device] };
  return (await user.call('importCsv', request)).importId;
}

async function loadCellTotals() {
  const { cells } = await loadRain();
  return Object.fromEntries([...cells.total.entries()].filter(([, total]) => !Number.isNaN(total)));
}

test('the next file of probe A stays at A, though B has the same model', async () => {
  const deviceId = await importFile(formatRain('05-01 10:00,1'), {
    mapping: { fixedPosition: getPosition(3) },
  });
  await importFile(formatRain('05-01 10:00,5'), {
    device: { name: 'B', position: getPosition(90) },
  });
  await importFile(formatRain('05-01 10:00,1', '05-01 11:00,2'), { device: { deviceId } });
  assert.deepEqual(await loadCellTotals(), { 3: 3, 90: 5 });
});

test('a standard CSV takes its device’s position, and the overlap counts once', async () => {
  const formatCsv = (...hours) =>
    [
      'timestamp,metric,value,unit',
      ...hours.map((hour) => `2026-05-01T${hour}:00Z,rain,1,mm`),
    ].join('\n');
  const deviceId = await importFile(formatCsv(10, 11), {
    device: { name: 'A', position: getPosition(3) },
  });
  await importTestCsv(owner, fieldId, formatCsv(11, 12), 'sensor', { deviceId });
  assert.deepEqual(await loadCellTotals(), { 3: 3 });
});

test('a probe moved by 5 m, or a corrected time zone, does not double the rain', async () => {
  const text = formatRain('05-01 10:00,2');
  const [lon, lat] = getPosition(3);
  const deviceId = await importFile(text, { mapping: { fixedPosition: [lon, lat] } });
  await importTestCsv(owner, fieldId, text, 'sensor', {
    deviceId,
    mapping: { fixedPosition: [lon, lat + 0.000045] },
  });
  assert.deepEqual(await loadCellTotals(), { 3: 2 });
  await importFile(text, { mapping: { timeZone: 'UTC' } });
  assert.deepEqual(await loadCellTotals(), { 3: 2 });
  assert.equal((await listDocuments('readings', fieldId)).length, 1);
});

test('a member’s correction masks the owner’s import until it is deleted', async () => {
  const member = await addTestMember(owner, fieldId);
  const text = formatRain('05-01 10:00,2', '05-01 11:00,-200');
  await importFile(text);
  const importId = await importFile(text, {
    user: member,
    mapping: { timeZone: 'UTC', missingCodes: ['-200'] },
  });
  assert.equal((await loadRain()).rainfall.fieldTotal, 2);
  await member.call('deleteImport', { importId });
  assert.equal((await loadRain()).rainfall.fieldTotal, -198);
});

test('a missing-value code in a longer download removes the old values', async () => {
  const rows = ['05-01 09:00,-200', '05-01 10:00,2', '05-01 11:00,-200'];
  const deviceId = await importFile(formatRain(...rows));
  await importFile(formatRain(...rows, '05-01 12:00,1'), {
    device: { deviceId },
    mapping: { missingCodes: ['-200'] },
  });
  assert.deepEqual((await loadRain()).rainfall, { fieldTotal: 3, gaugeCount: 1 });
});

test('a season’s file counts September and October once, and deleting it brings them back', async () => {
  const deviceId = await importFile(formatRain('09-10 10:00,4'));
  await importFile(formatRain('10-10 10:00,6'), { device: { deviceId } });
  const importId = await importFile(formatRain('09-10 10:00,5', '10-10 10:00,6', '11-10 10:00,1'), {
    device: { deviceId },
  });
  assert.deepEqual((await loadRain()).rainfall, { fieldTotal: 12, gaugeCount: 1 });
  await owner.call('deleteImport', { importId });
  assert.equal((await loadRain()).rainfall.fieldTotal, 10);
});

test('a headerless file takes a saved mapping only from its own device', async () => {
  const columns = [{ role: 'timestamp' }, { role: 'measurement', name: 'Rain', unit: 'mm' }];
  const deviceId = await importFile('2026-05-01 10:00,2', {
    mapping: { columns, timeZone: 'UTC' },
  });
  const { uploadId } = await startTestUpload(owner, '2026-05-02 10:00,17');
  const unrelated = await owner.call('previewImport', { fieldId, uploadId });
  assert.deepEqual(
    [unrelated.metrics[0].name, unrelated.ambiguities[0].reason],
    ['#2', 'headerlessColumns'],
  );
  const { metrics, ambiguities, mapping } = await owner.call('previewImport', {
    fieldId,
    uploadId,
    deviceId,
  });
  assert.deepEqual([metrics[0].name, ambiguities, mapping.timeZone], ['Rain', [], 'UTC']);
});

test('named probes become devices, which their creator or the owner renames and moves', async () => {
  const [member, stranger] = [await addTestMember(owner, fieldId), await createTestUser()];
  const formatProbes = (...hours) =>
    [
      'Time,Probe,Rain (mm)',
      ...hours.flatMap((hour) => [
        `2026-05-01 ${hour}:00,North,1`,
        `2026-05-01 ${hour}:00,South,4`,
      ]),
    ].join('\n');
  await importFile(formatProbes(10));
  const [north, south] = await listDocuments('sensorDevices', fieldId);
  const updateDevice = (user, { deviceId }, changes) =>
    user.call('updateSensorDevice', { fieldId, deviceId, ...changes });
  for (const user of [member, stranger])
    await assertCallableError(updateDevice(user, north, { name: 'Mine' }), 'permission-denied');
  const deviceQuery = query(
    collection(stranger.firestore, 'sensorDevices'),
    where('fieldId', '==', fieldId),
  );
  await assert.rejects(getDocsFromServer(deviceQuery), { code: 'permission-denied' });

  await updateDevice(owner, north, { position: getPosition(3) });
  await updateDevice(owner, north, { name: 'Gate' });
  await updateDevice(owner, south, { position: getPosition(90) });
  await importFile(formatProbes(10, 11), { user: member });
  assert.deepEqual(await loadCellTotals(), { 3: 2, 90: 8 });
  assert.deepEqual(
    (await listDocuments('sensorDevices', fieldId)).map(({ name }) => name),
    ['Gate', 'South'],
  );
});

test('a version 1 import’s file is recognised, and uploading it again keeps its position', async () => {
  const text = formatRain('05-01 10:00,2');
  const mapping = {
    columns: [
      { role: 'timestamp', name: 'Time', unit: '' },
      { role: 'measurement', name: 'Rain', unit: 'mm' },
    ],
    timeZone: 'UTC',
    missingCodes: [],
    fixedPosition: getPosition(3),
  };
  const importId = computeImportId({ fieldId, kind: 'sensor', mapping }, text);
  const timeMs = Date.UTC(2026, 4, 1, 10);
  const chunks = [{ chunkIndex: 0, readingCount: 1, firstMs: timeMs, lastMs: timeMs }];
  const series = [
    { metric: 'Rain', unit: 'mm', hasPositions: true, dayRuns: [[20574, 1]], chunks },
  ];
  await getAdminDatabase()
    .doc(`imports/${importId}`)
    .set({
      fieldId,
      kind: 'sensor',
      fileName: 'gate.csv',
      rowsOk: 1,
      rowsRejected: 0,
      deviceId: importId,
      createdBy: owner.uid,
      status: 'done',
      deleted: false,
      completedAt: new Date(),
      mapping: JSON.stringify(mapping),
      manifest: JSON.stringify({ timeZone: 'UTC', series }),
    });

  const repeat = await importTestCsv(owner, fieldId, text, 'sensor', { mapping });
  assert.deepEqual([repeat.importId, repeat.isDuplicate], [importId, true]);
  await importFile(text);
  assert.deepEqual(await loadCellTotals(), { 3: 2 });
  assert.equal((await listDocuments('sensorDevices', fieldId))[0].name, 'gate');
});
