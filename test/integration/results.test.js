import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { computeFarmResults, isHarvestSummaryCurrent } from '@barazda/core';
import { strFromU8, unzipSync } from 'fflate';
import { FieldValue } from 'firebase-admin/firestore';
import { formatRowsCsv } from '../fakes/simulateHarvest.js';
import { listDocuments } from '../support/imports.js';
import {
  addTestMember,
  assertCallableError,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { assertClose, createPassRows, createRectangle } from '../support/passRows.js';
import { RECORD_BUILDERS, buildEntry, writeTestRecord } from '../support/records.js';
import { runTestExport } from '../support/runTestExport.js';

const TRIGGER_TIMEOUT_MS = 90_000;

const owner = await createTestUser();
const { fieldId } = await createTestField(owner, { boundary: createRectangle(0, 200) });
const member = await addTestMember(owner, fieldId);
const viewer = await addTestMember(owner, fieldId, { role: 'viewer' });
const stranger = await createTestUser();
const fieldReference = getAdminDatabase().doc(`fields/${fieldId}`);

async function readField() {
  const field = (await fieldReference.get()).data();
  return { ...field, id: fieldId, boundary: JSON.parse(field.boundary) };
}

async function waitForField(isExpected) {
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  while (!isExpected(await readField())) {
    assert.ok(Date.now() < deadlineMs, `No trigger ran within ${TRIGGER_TIMEOUT_MS} ms`);
    await delay(100);
  }
}

describe('a field’s harvest summary', () => {
  const refreshSummary = (user) => user.call('refreshHarvestSummaries', { fieldIds: [fieldId] });
  const waitForRevision = (revision, isCurrent) =>
    waitForField(
      (field) => field.harvestRevision >= revision && isHarvestSummaryCurrent(field) === isCurrent,
    );

  async function assertTonnes(expectedTonnes) {
    const field = await readField();
    assert.ok(isHarvestSummaryCurrent(field));
    const { farmTotal } = computeFarmResults([field], { harvestYear: 2026, localization: {} });
    assertClose([farmTotal.massTonnes], [expectedTonnes]);
  }

  async function assertRefreshedTonnes(expectedTonnes) {
    await refreshSummary(stranger);
    assert.equal(isHarvestSummaryCurrent(await readField()), false);
    await refreshSummary(viewer);
    await assertTonnes(expectedTonnes);
  }

  it('is current or marked as stale after every kind of change', async () => {
    const rows = createPassRows(() => ({ 'Yield (t/ha)': 8, 'Width (m)': 10 }));
    const { importId } = await importTestCsv(member, fieldId, formatRowsCsv(rows), 'machine');
    await waitForRevision(1, false);
    await assertRefreshedTonnes(32);

    const weighing = buildEntry(member, fieldId, {
      category: 'harvest',
      occurredAt: Date.parse('2026-07-15T10:00Z'),
      harvest: { massTonnes: 30 },
    });
    await writeTestRecord(member, 'events', weighing);
    await waitForRevision(2, true);
    await assertTonnes(30);
    await writeTestRecord(member, 'events', { ...weighing, deleted: true });
    await waitForRevision(3, true);
    await assertTonnes(32);

    await writeTestRecord(
      member,
      'cleaningSettings',
      RECORD_BUILDERS.cleaningSettings(member, fieldId),
    );
    await waitForRevision(4, false);
    await assertRefreshedTonnes(32);

    await owner.call('saveField', { fieldId, boundary: createRectangle(0, 100) });
    await assertRefreshedTonnes(16);

    // A field as version 1.1 stored it.
    await fieldReference.update({
      harvestSummary: FieldValue.delete(),
      harvestRevision: FieldValue.delete(),
    });
    await assertRefreshedTonnes(16);

    await owner.call('deleteImport', { importId });
    await waitForRevision(1, false);
    await assertRefreshedTonnes(0);
  });
});

describe('renderReport', () => {
  const table = { title: 'Munkák', rows: [['Őszi búza, fűmag']] };
  const renderReport = (user, changes) =>
    user.call('renderReport', {
      title: 'Report',
      footer: '',
      noDataLabel: '',
      pages: [
        { fieldId, subtitle: '', rotation: table, sections: [table], jobs: table, ...changes },
      ],
    });

  it('renders a page for a viewer, and refuses a stranger', async () => {
    const pdf = atob((await renderReport(viewer)).contentBase64);
    assert.equal(pdf.match(/\/Type \/Page\n/g).length, 1);
    await assertCallableError(renderReport(stranger), 'permission-denied');
  });

  it('refuses anything but text, and a map of another grid', async () => {
    const jobs = { title: '', rows: [[{ image: 'photo.jpg' }]] };
    await assertCallableError(renderReport(owner, { jobs }), 'invalid-argument', 'invalidRequest');
    const map = { title: '', classes: '0', colors: ['#000000'], labels: [] };
    await assertCallableError(
      renderReport(owner, { map }),
      'invalid-argument',
      'exportDataChanged',
    );
  });
});

describe('prices', () => {
  const PRICE = 76543.21;
  const savePrice = (user, recordId, changes) => user.call('savePrice', { recordId, changes });
  const listPriceLists = ({ uid }) => listDocuments('priceLists', uid, 'ownerId');

  async function exportText(user, queueItems) {
    const pieces = [];
    await runTestExport(
      user,
      { append: (bytes) => pieces.push(bytes) },
      { fields: [await readField()], queueItems },
    );
    return Object.values(unzipSync(Buffer.concat(pieces)))
      .map((bytes) => strFromU8(bytes))
      .join();
  }

  it('of concurrent edits all stay, in one document', async () => {
    await Promise.all([
      savePrice(owner, '2026::TRZAW', { pricePerTonne: PRICE }),
      savePrice(owner, '2026::ZEAMX', { costPerHa: 0 }),
    ]);
    await savePrice(owner, '2026::TRZAW', { costPerHa: 400 });
    const priceLists = await listPriceLists(owner);
    assert.deepEqual(
      priceLists.map(({ records }) =>
        records.map(({ id, pricePerTonne, costPerHa }) => [id, pricePerTonne, costPerHa]).sort(),
      ),
      [
        [
          ['2026::TRZAW', PRICE, 400],
          ['2026::ZEAMX', undefined, 0],
        ],
      ],
    );
  });

  it('of a field are its owner’s to set, and others write only their own list', async () => {
    const overrideId = `2026:${fieldId}:TRZAW`;
    await savePrice(owner, overrideId, { pricePerTonne: PRICE });
    const ownerLists = await listPriceLists(owner);
    for (const user of [member, viewer, stranger]) {
      await assertCallableError(savePrice(user, overrideId, { costPerHa: 1 }), 'permission-denied');
      const { record } = await savePrice(user, '2026::TRZAW', { costPerHa: 1 });
      assert.equal(record.pricePerTonne, undefined);
    }
    assert.deepEqual(await listPriceLists(owner), ownerLists);
  });

  it('are validated', async () => {
    for (const [recordId, changes] of [
      ['2026::TRZAW', { pricePerTonne: -1 }],
      ['2026::TRZAW', { costPerHa: '5' }],
      ['2026::TRZAW', { deleted: true }],
      ['2026::TRZAW', { ownerId: member.uid }],
      ['2026', { currency: 'gold' }],
      ['1800::TRZAW', { costPerHa: 1 }],
    ]) {
      await assertCallableError(savePrice(owner, recordId, changes), 'invalid-argument');
    }
  });

  it('and mixes are in the full export while still queued', async () => {
    const createItem = (collectionName, id, changes) => ({
      schemaVersion: 2,
      id,
      collectionName,
      status: 'pending',
      record: { id, updatedAt: 0, deleted: false },
      edits: [{ editedAt: Date.now(), changes }],
    });
    const text = await exportText(owner, [
      createItem('prices', '2025::HELAN', { pricePerTonne: 98765.43 }),
      createItem('mixes', 'mix', { name: 'Queued mix' }),
    ]);
    assert.ok(text.includes('98765.43'));
    assert.ok(text.includes('Queued mix'));
  });

  it('are in the full export of the owner only, and are erased with the account', async () => {
    const texts = await Promise.all([owner, member, viewer].map((user) => exportText(user)));
    assert.deepEqual(
      texts.map((text) => text.includes(PRICE)),
      [true, false, false],
    );
    assert.equal((await listPriceLists(stranger)).length, 1);
    await stranger.call('deleteAccount');
    assert.deepEqual(await listPriceLists(stranger), []);
  });
});
