import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGrid, createLayerContext, listSeasons, loadHarvests } from '@barazda/core';
import { WriteBatch } from 'firebase-admin/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { listFieldsWithRole } from '../../backend/middleware/requireFieldRole.js';
import { storeBatch } from '../../backend/services/imports/batches/storeBatch.js';
import { loadFieldCatalog } from '../../backend/services/imports/storage/index.js';
import { listDocuments, uploadTestFile } from '../support/imports.js';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { buildMarker, writeTestRecord } from '../support/records.js';
import {
  createJob,
  formatJobCsv,
  listIsoxmlFiles,
  listJobShapefile,
  zipFiles,
} from '../support/stickFiles.js';

const NORTH = createJob('North');
const EAST = createJob('East', { westM: 400, yieldTonnesPerHa: 6, dayKey: '2026-07-15' });
const HALF_EAST = createJob('East', { ...EAST, workedPassCount: 10 });
const SOUTH = createJob('South', { southM: -500, yieldTonnesPerHa: 10, dayKey: '2026-07-21' });

async function previewFiles(user, files, options) {
  const uploadId = await uploadTestFile(user, zipFiles(files), 'stick.zip');
  const table = await user.call('previewBatch', { uploadId, ...options });
  return {
    ...table,
    request: { uploadId, ...options, jobKeys: table.jobs?.map(({ key }) => key) },
  };
}

async function importFiles(user, files, options) {
  const preview = await previewFiles(user, files, options);
  await user.call('importBatch', preview.request);
  return preview;
}

const createJobField = (owner, { name, boundary }) => createTestField(owner, { name, boundary });
const listStatuses = (items) => items.map(({ status }) => status);

/** The wet tonnes on each field's harvest cards, by the field's name. */
async function loadTonnes(user) {
  const tonnesByName = {};
  for (const field of await listFieldsWithRole(user, 'member')) {
    const grid = buildGrid(field.boundary, field.cellSizeM);
    const context = createLayerContext({ field, grid, ...(await loadFieldCatalog(field)) });
    tonnesByName[field.name] = (await loadHarvests(context)).map(({ wetAmount }) =>
      Math.round(wetAmount),
    );
  }
  return tonnesByName;
}

test('a stick gives a new user fields, tonnes and crops, and undoing keeps what was added since', async () => {
  const [user, stranger] = await Promise.all([createTestUser(), createTestUser()]);
  const files = listIsoxmlFiles([NORTH, EAST, SOUTH]);
  const { jobs, request } = await importFiles(user, files);
  assert.deepEqual(
    jobs.map(({ firstDayKey, cropName, totals }) =>
      [firstDayKey, cropName, Math.round(totals.amount)].join(),
    ),
    ['2026-07-14,Winter wheat,32', '2026-07-15,Winter wheat,24', '2026-07-21,Winter wheat,40'],
  );
  assert.deepEqual(
    listStatuses((await user.call('importBatch', request)).jobs),
    Array(3).fill('imported'),
  );
  assert.deepEqual(await loadTonnes(user), { North: [32], East: [24], South: [40] });
  const fields = await listFieldsWithRole(user, 'member');
  const [north, east] = ['North', 'East'].map((name) =>
    fields.find((field) => field.name === name),
  );
  const [season] = listSeasons(east);
  assert.deepEqual([season.harvestYear, season.crop], [2026, 'Winter wheat']);

  const { uploadId } = request;
  const { docs } = await getDocs(
    query(
      collection(user.firestore, 'importBatches'),
      where('createdBy', '==', user.uid),
      orderBy('updatedAt', 'desc'),
    ),
  );
  assert.deepEqual(
    docs.map((document) => document.get('status')),
    ['done'],
  );
  const denial = { code: 'permission-denied' };
  await assert.rejects(getDoc(doc(stranger.firestore, 'importBatches', uploadId)), denial);
  await assert.rejects(setDoc(docs[0].ref, docs[0].data()), denial);
  await assert.rejects(stranger.call('importBatch', request), /unknown, expired/);
  assert.equal((await stranger.call('undoBatch', { uploadId })).importCount, 0);
  assert.deepEqual(listStatuses((await previewFiles(stranger, files)).jobs), Array(3).fill('new'));

  await writeTestRecord(user, 'markers', buildMarker(user, north.id));
  await user.call('saveSeason', { recordId: season.id, changes: { variety: 'Mv Nádor' } });
  assert.deepEqual(await user.call('undoBatch', { uploadId }), {
    importCount: 3,
    deletedFieldCount: 1,
    keptFieldCount: 2,
  });
  assert.deepEqual(await loadTonnes(user), { North: [], East: [] });
  assert.equal((await listFieldsWithRole(user, 'member')).flatMap(listSeasons).length, 1);
  for (const name of ['uploads', 'uploadParts', 'importBatches'])
    assert.deepEqual(await listDocuments(name, user.uid, 'createdBy'), []);
  await importFiles(user, files);
  assert.deepEqual(await loadTonnes(user), { North: [32], East: [24], South: [40] });
});

const LAYOUTS = {
  ISOXML: (jobs, name) => listIsoxmlFiles(jobs, { directory: `${name}/TASKDATA` }),
  'a shapefile per job': (jobs, name) =>
    Object.assign({}, ...jobs.map((job) => listJobShapefile([job], `${name}/${job.name}`))),
  'one shapefile': listJobShapefile,
  'one CSV': (jobs, name) => ({ [`${name}.csv`]: formatJobCsv(jobs) }),
};
for (const [layout, listFiles] of Object.entries(LAYOUTS)) {
  test(`next week’s stick of ${layout} adds only what is new`, async () => {
    const owner = await createTestUser();
    await Promise.all([NORTH, EAST, SOUTH].map((job) => createJobField(owner, job)));
    await importFiles(owner, listFiles([NORTH, HALF_EAST], 'week1'));
    const { jobs, request } = await importFiles(owner, listFiles([SOUTH, EAST, NORTH], 'week2'));
    assert.deepEqual(listStatuses(jobs), ['existing', 'continued', 'new']);
    assert.deepEqual(await loadTonnes(owner), { North: [32], East: [24], South: [40] });

    const olderCopy = await previewFiles(owner, listIsoxmlFiles([HALF_EAST]));
    assert.deepEqual(listStatuses(olderCopy.jobs), ['existing']);
    await owner.call('undoBatch', request);
    assert.deepEqual(await loadTonnes(owner), { North: [32], East: [12], South: [] });
  });
}

test('a job that outgrows the outline of its first part enlarges that field', async () => {
  const user = await createTestUser();
  await importFiles(user, listIsoxmlFiles([HALF_EAST], { hasBoundaries: false }));
  const { request } = await importFiles(user, listIsoxmlFiles([EAST], { hasBoundaries: false }));
  assert.deepEqual(await loadTonnes(user), { East: [24] });
  await user.call('undoBatch', request);
  assert.deepEqual(await loadTonnes(user), { East: [12] });
});

test('a bad file, a question and a logger each hold back only themselves', async () => {
  const user = await createTestUser();
  const files = {
    'terminal.zip': zipFiles(listIsoxmlFiles([NORTH])),
    'copy of north.csv': formatJobCsv([NORTH]),
    'East.csv': formatJobCsv([EAST], { yieldHeader: 'Yield' }),
    'South.csv': formatJobCsv([SOUTH], { yieldHeader: 'Yield' }),
    'broken.zip': 'PK\x03\x04 truncated',
    'rain.csv': 'Time,Rain (mm)\n2026-07-01 10:00,2\n2026-07-01 11:00,4',
    'photo.jpg': 'JFIF',
  };
  const first = await importFiles(user, files);
  assert.deepEqual(listStatuses(first.files), [
    'ready',
    'ready',
    'question',
    'question',
    'failed',
    'needsField',
  ]);
  assert.deepEqual(await loadTonnes(user), { North: [32] });

  const { columns } = first.files[2].draft.mapping;
  const answers = [
    {
      filePath: 'East.csv',
      mapping: { columns: columns.with(3, { ...columns[3], unit: 't/ha' }) },
    },
  ];
  const { request, fields } = await importFiles(user, files, { answers });
  assert.deepEqual(await loadTonnes(user), { North: [32], East: [24], South: [40] });
  const { uploadId } = request;
  await user.call('importCsv', {
    uploadId,
    filePath: 'rain.csv',
    fieldId: fields[0].id,
    kind: 'sensor',
  });

  const nextWeek = await previewFiles(user, { ...files, 'notes.pdf': 'PDF' });
  assert.deepEqual(listStatuses(nextWeek.jobs), Array(3).fill('existing'));
  assert.equal(nextWeek.files.at(-1).status, 'existing');
});

test('a member’s stick fills only shared fields, and the owner sees no other rows of it', async () => {
  const owner = await createTestUser();
  const { fieldId } = await createJobField(owner, NORTH);
  const adjacent = createJob('Adjacent', { westM: 200, yieldTonnesPerHa: 3, dayKey: '2026-07-15' });
  await createJobField(owner, adjacent);
  await owner.call('saveSeason', {
    recordId: `${fieldId}_2026_1`,
    changes: { crop: 'Rye', deleted: false },
  });
  const contractor = await addTestMember(owner, fieldId);

  for (const files of [
    listIsoxmlFiles([adjacent, NORTH]),
    { 'all.csv': formatJobCsv([adjacent, NORTH]) },
  ]) {
    const { request } = await importFiles(contractor, files);
    assert.deepEqual(await loadTonnes(owner), { North: [32], Adjacent: [] });
    assert.deepEqual(listStatuses((await previewFiles(owner, files)).jobs), ['existing', 'new']);

    let importId = (await listDocuments('imports', fieldId)).find(({ deleted }) => !deleted).id;
    for (const [user, timeZone] of [
      [owner, 'UTC'],
      [contractor, '+01:00'],
    ]) {
      const edit = { fieldId, importId, kind: 'machine', mapping: { timeZone } };
      const preview = await user.call('previewImport', edit);
      assert.equal(preview.rowsOk, NORTH.rowCount);
      assert.doesNotMatch(JSON.stringify(preview), /Adjacent|2026-07-15/);
      ({ importId } = await user.call('importCsv', edit));
      assert.deepEqual(await loadTonnes(owner), { North: [32], Adjacent: [] });
    }
    assert.equal((await contractor.call('undoBatch', request)).importCount, 2);
  }
  const seasons = (await listFieldsWithRole(owner, 'member')).flatMap(listSeasons);
  assert.deepEqual(
    seasons.map(({ crop }) => crop),
    ['Rye'],
  );
});

test('an interrupted batch resumes from its stored request', async (context) => {
  const user = await createTestUser();
  const files = listIsoxmlFiles([NORTH, EAST, SOUTH], { hasBoundaries: false });
  const { request } = await previewFiles(user, files);
  context.mock.method(
    WriteBatch.prototype,
    'commit',
    () => Promise.reject(new Error('Connection lost')),
    { times: 1 },
  );
  await assert.rejects(storeBatch(user, request), /Connection lost/);

  const [batch] = await listDocuments('importBatches', user.uid, 'createdBy');
  assert.deepEqual([batch.status, batch.doneCount], ['interrupted', 2]);
  await Promise.all([1, 2].map(() => user.call('importBatch', JSON.parse(batch.request))));
  assert.deepEqual(await loadTonnes(user), { North: [32], East: [24], South: [40] });
});

test('from a field, its own new file goes to the preview and any other to the table', async () => {
  const owner = await createTestUser();
  const { fieldId } = await createJobField(owner, EAST);
  const previewJobs = (...jobs) =>
    previewFiles(owner, { 'a.csv': formatJobCsv(jobs) }, { fieldId });
  assert.equal((await previewJobs(HALF_EAST)).isSingleFieldFile, true);
  assert.deepEqual(listStatuses((await previewJobs(NORTH, EAST)).jobs), ['new', 'new']);

  await importTestCsv(owner, fieldId, formatJobCsv([HALF_EAST]), 'machine');
  const { jobs, request } = await previewJobs(EAST);
  assert.deepEqual(listStatuses(jobs), ['continued']);
  await owner.call('importBatch', request);
  assert.deepEqual(await loadTonnes(owner), { East: [24] });
});

test('an undated job is recognised without its date, and continued under another', async () => {
  const owner = await createTestUser();
  await createJobField(owner, EAST);
  const listFiles = (job) => ({ 'a.csv': formatJobCsv([job], { hasTimes: false }) });
  const answerDate = (fixedDayKey) => ({
    answers: [{ filePath: 'a.csv', mapping: { fixedDayKey } }],
  });
  await importFiles(owner, listFiles(HALF_EAST), answerDate('2026-07-15'));
  const repeat = await previewFiles(owner, { ...listFiles(HALF_EAST), 'notes.pdf': 'PDF' });
  assert.deepEqual(listStatuses(repeat.jobs), ['existing']);
  await importFiles(owner, listFiles(EAST), answerDate('2026-07-22'));
  assert.deepEqual(await loadTonnes(owner), { East: [24] });
});
