import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGrid, decodeSummary, hashSummaryInputs, resolveLayer } from '@barazda/core';
import { mean } from 'd3-array';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { getAdminDatabase } from '../../dev/stack/adminClient.js';
import { formatHarvestCsv } from '../support/harvestFiles.js';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import { createTestLayerContext } from '../support/readings.js';
import { RECORD_BUILDERS, writeTestRecord } from '../support/records.js';

test("an operation's cell values are stored once, for members, until their inputs change", async () => {
  const [owner, stranger] = await Promise.all([createTestUser(), createTestUser()]);
  const { fieldId, name, boundary } = await createTestField(owner);
  const member = await addTestMember(owner, fieldId);
  const importHarvest = (options) =>
    importTestCsv(owner, fieldId, formatHarvestCsv(options), 'machine');
  const request = { fieldId, selection: { source: 'machine' } };
  const computeMean = async () =>
    mean(
      decodeSummary((await member.call('computeCellValues', request)).payload).cells.cleaned,
    ).toFixed(1);
  const listStoredIds = async () =>
    (
      await getAdminDatabase().collection('cellValues').where('fieldId', '==', fieldId).get()
    ).docs.map(({ id }) => id);
  const getExpectedId = async (cellSizeM) => {
    const context = await createTestLayerContext(member, {
      fieldId,
      grid: buildGrid(boundary, cellSizeM),
    });
    return hashSummaryInputs(context, resolveLayer(context, request.selection));
  };

  await assert.rejects(member.call('computeCellValues', request), {
    code: 'functions/invalid-argument',
  });
  // The first combine logs ten times as many rows on the same area.
  await importHarvest({ dayKey: '2026-07-01', westM: -200, yieldTonnesPerHa: 6, rowCount: 20000 });
  const { importId } = await importHarvest({
    dayKey: '2026-07-03',
    westM: 0,
    yieldTonnesPerHa: 10,
  });
  assert.equal(await computeMean(), '8.0');
  const documentId = await getExpectedId(25);
  assert.deepEqual(await listStoredIds(), [documentId]);

  const getReference = (user) => doc(user.firestore, 'cellValues', documentId);
  const { cells } = decodeSummary((await getDocFromServer(getReference(member))).get('payload'));
  assert.deepEqual([cells.mean.length, cells.mean[0], cells.mean[15]], [192, 6, 10]);
  await assert.rejects(getDocFromServer(getReference(stranger)), { code: 'permission-denied' });
  await assert.rejects(setDoc(getReference(owner), { fieldId }), { code: 'permission-denied' });
  await assert.rejects(stranger.call('computeCellValues', request), {
    code: 'functions/permission-denied',
  });

  await owner.call('saveField', { fieldId, name, boundary, cellSizeM: 50 });
  assert.equal(await computeMean(), '8.0');
  assert.deepEqual(await listStoredIds(), [await getExpectedId(50)]);

  const settings = { dayKey: '2026-07-01', disabledRules: 'turn' };
  await writeTestRecord(
    member,
    'cleaningSettings',
    RECORD_BUILDERS.cleaningSettings(member, fieldId, settings),
  );
  request.selection.disabledRules = 'turn';
  assert.equal(await computeMean(), '8.0');
  assert.deepEqual(await listStoredIds(), [await getExpectedId(50)]);

  await owner.call('deleteImport', { importId });
  assert.deepEqual(await listStoredIds(), []);
  assert.equal(await computeMean(), '6.0');
});
