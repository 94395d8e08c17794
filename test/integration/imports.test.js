import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { getCell } from '@barazda/core';
import { range } from 'd3-array';
import { WriteBatch } from 'firebase-admin/firestore';
import { importDataFile } from '../../backend/services/imports/importDataFile.js';
import { createFieldWithGrid, listDocuments } from '../support/imports.js';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createRectangle,
  createTestUser,
  importTestCsv,
} from '../support/index.js';
import { loadTestLayer } from '../support/readings.js';

const HEADER = 'timestamp,metric,value,unit';
let owner;

before(async () => {
  owner = await createTestUser();
});

const createField = (overrides) => createFieldWithGrid(owner, overrides);

/** Field-wide hourly rainfall on one day, from `{ hour: millimetres }`. */
function formatRainCsv(rainByHour) {
  const rows = Object.entries(rainByHour).map(
    ([hour, value]) => `2026-05-01T${hour}:00:00Z,rain,${value},mm`,
  );
  return [HEADER, ...rows].join('\n');
}

async function countDocuments(fieldId) {
  const [imports, readings, events] = await Promise.all(
    ['imports', 'readings', 'events'].map(
      async (name) => (await listDocuments(name, fieldId)).filter(({ deleted }) => !deleted).length,
    ),
  );
  return { imports, readings, events };
}

const NO_DOCUMENTS = { imports: 0, readings: 0, events: 0 };
const ONE_IMPORT = { imports: 1, readings: 1, events: 1 };
const loadRainfall = async (field) => (await loadTestLayer(owner, field))?.rainfall;

test('members and the owner import; only the creator and the owner delete', async () => {
  const { fieldId } = await createField();
  const [member, nonMember] = await Promise.all([addTestMember(owner, fieldId), createTestUser()]);
  const importRain = (user, value) => importTestCsv(user, fieldId, formatRainCsv({ 10: value }));
  const deleteImport = (user, { importId }) => user.call('deleteImport', { importId });
  const ownerImport = await importRain(owner, 1);
  const memberImports = [await importRain(member, 2), await importRain(member, 3)];

  for (const [user, code] of [
    [nonMember, 'permission-denied'],
    [createAnonymousClient(), 'unauthenticated'],
  ]) {
    await assertCallableError(importRain(user, 4), code);
    await assertCallableError(deleteImport(user, ownerImport), code);
  }
  await assertCallableError(deleteImport(member, ownerImport), 'permission-denied', 'forbidden');
  await assertCallableError(deleteImport(owner, { importId: 'import_0' }), 'permission-denied');
  await deleteImport(member, memberImports[0]);
  await owner.call('removeMember', { fieldId, email: member.email });
  await assertCallableError(deleteImport(member, memberImports[1]), 'permission-denied');
  await deleteImport(owner, memberImports[1]);
  assert.deepEqual(await countDocuments(fieldId), ONE_IMPORT);
});

test('a refused file names the cause and stores nothing', async () => {
  const { fieldId } = await createField();
  const formatRows = (rowCount, getName) =>
    [HEADER, ...range(rowCount).map((index) => `2026-05-01T10:00Z,${getName(index)},1,mm`)].join(
      '\n',
    );
  const contentsByReason = {
    emptyFile: '',
    binaryFile: gzipSync(range(2000).join()),
    missingColumn: 'metric,value,unit\nrain,1,mm',
    allRowsRejected: formatRainCsv({ 10: 'wet', 11: 'dry' }),
    tooManyMetrics: formatRows(101, (index) => `metric ${index}`),
    tooManyRows: formatRows(100001, () => 'rain'),
    fileTooLarge: 'x'.repeat(10 * 1024 * 1024 + 1),
  };
  for (const [reason, content] of Object.entries(contentsByReason)) {
    await assertCallableError(importTestCsv(owner, fieldId, content), 'invalid-argument', reason);
  }
  const ambiguousCsv = 'Date,Rain (mm)\n03/04/2026,1';
  await assertCallableError(
    importTestCsv(owner, fieldId, ambiguousCsv),
    'invalid-argument',
    'ambiguousFile',
  );
  await assertCallableError(
    importTestCsv(owner, fieldId, formatRainCsv({ 10: 1 }), 'weather'),
    'invalid-argument',
  );
  assert.deepEqual(await countDocuments(fieldId), NO_DOCUMENTS);
});

test('the same file creates nothing new, at once or later, until it is deleted', async () => {
  const field = await createField();
  const { fieldId } = field;
  const text = formatRainCsv({ 10: 2, 11: 'wet', 12: 3 });
  const [first, second] = await Promise.all([1, 2].map(() => importTestCsv(owner, fieldId, text)));
  assert.deepEqual([second.importId, second.rowsOk, second.rowsRejected], [first.importId, 2, 1]);
  const [record] = await listDocuments('imports', fieldId);
  assert.deepEqual(
    record.rejectedRows.map(({ line, value }) => [line, value]),
    [[3, 'wet']],
  );

  const { mapping } = await owner.call('previewImport', {
    fieldId,
    fileName: 'copy.csv',
    contentBase64: btoa(text),
  });
  const repeat = await importTestCsv(owner, fieldId, text, 'sensor', {
    mapping,
    fileName: 'copy.csv',
  });
  assert.deepEqual([repeat.importId, repeat.isDuplicate], [first.importId, true]);
  assert.deepEqual(await listDocuments('imports', fieldId), [record]);
  assert.deepEqual(await countDocuments(fieldId), ONE_IMPORT);

  await owner.call('deleteImport', { importId: first.importId });
  assert.deepEqual(await countDocuments(fieldId), NO_DOCUMENTS);
  assert.equal(await loadTestLayer(owner, field), null);
  await importTestCsv(owner, fieldId, text);
  assert.deepEqual(await countDocuments(fieldId), ONE_IMPORT);
  assert.equal((await loadRainfall(field)).fieldTotal, 5);
});

test('a corrected, overlapping download replaces readings; a second logger counts too', async () => {
  const field = await createField();
  const { fieldId } = field;
  const { importId } = await importTestCsv(owner, fieldId, formatRainCsv({ 10: 1, 11: 50 }));
  const text = formatRainCsv({ 11: 5, 12: 4 });
  const { overlappingImports } = await owner.call('previewImport', {
    fieldId,
    fileName: 'sensor.csv',
    contentBase64: btoa(text),
  });
  assert.deepEqual(
    overlappingImports.map((overlap) => overlap.importId),
    [importId],
  );

  await importTestCsv(owner, fieldId, text, 'sensor', { deviceId: overlappingImports[0].deviceId });
  assert.deepEqual(await loadRainfall(field), { fieldTotal: 10, gaugeCount: 1 });
  await importTestCsv(owner, fieldId, formatRainCsv({ 10: 2, 11: 6, 12: 6 }));
  assert.deepEqual(await loadRainfall(field), { fieldTotal: 12, gaugeCount: 2 });
});

test('an import interrupted between commits shows no data and completes on retry', async (context) => {
  const field = await createField();
  const { fieldId, boundary } = field;
  const text = formatRainCsv({ 10: 2, 11: 3 });

  // The import stops for good after its chunks are committed, as in a crashed instance.
  const { commit } = WriteBatch.prototype;
  await new Promise((resolve, reject) => {
    context.mock.method(WriteBatch.prototype, 'commit', function commitAndHang() {
      commit.call(this).then(resolve, reject);
      return new Promise(() => {});
    });
    importDataFile({
      caller: owner,
      field: { id: fieldId, boundary, timeZone: 'Europe/Budapest' },
      request: { kind: 'sensor', fileName: 'sensor.csv', contentBase64: btoa(text) },
    }).catch(reject);
  });
  assert.deepEqual(await countDocuments(fieldId), { imports: 1, readings: 1, events: 0 });
  assert.equal(await loadTestLayer(owner, field), null);
  const [{ id: importId, status }] = await listDocuments('imports', fieldId);
  assert.equal(status, 'parsing');
  await assertCallableError(
    owner.call('deleteImport', { importId }),
    'invalid-argument',
    'importBusy',
  );

  await importTestCsv(owner, fieldId, text);
  assert.deepEqual(await countDocuments(fieldId), ONE_IMPORT);
  assert.equal((await loadRainfall(field)).fieldTotal, 5);
});

for (const metricCount of [1, 5]) {
  test(`100,000 rows of ${metricCount} metrics on 19,881 cells take few writes and reads`, async (context) => {
    const field = await createField({
      boundary: createRectangle({ widthM: 1410, heightM: 1410 }),
      cellSizeM: 10,
    });
    const { fieldId, grid } = field;
    const getCellValue = (cellIndex) => cellIndex % 97;
    const rows = range(100000).map((index) => {
      const cellIndex = Math.floor(index / metricCount) % grid.cellCount;
      const [lon, lat] = getCell(grid, cellIndex).centroid.map((degrees) => degrees.toFixed(7));
      const time = new Date(Date.UTC(2026, 6, 1, 6) + index * 400).toISOString();
      return `${time},metric ${index % metricCount},${getCellValue(cellIndex)},%,${lat},${lon}`;
    });
    const { rowsOk } = await importTestCsv(
      owner,
      fieldId,
      [`${HEADER},lat,lon`, ...rows].join('\n'),
    );
    assert.equal(rowsOk, 100000);

    // The import is written twice, and its event makes the trigger update the field.
    const { imports, readings, events } = await countDocuments(fieldId);
    const writeCount = 2 * imports + readings + 2 * events;
    const { cells, readCount } = await loadTestLayer(owner, field);
    context.diagnostic(`${writeCount} writes, ${readCount} reads`);
    assert.ok(writeCount <= 20 && readCount <= 10);
    assert.deepEqual([...cells.mean], range(19881).map(getCellValue));
  });
}
