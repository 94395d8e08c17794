import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  applyRecordEdit,
  computeRecordChanges,
  mergeQueuedRecords,
  pickRecordValues,
} from './index.js';

const ENTRY = {
  id: 'a',
  fieldId: 'field',
  source: 'user',
  createdBy: 'uid',
  createdByName: 'Member',
  schemaVersion: 1,
  category: 'treatment',
  occurredAt: 0,
  text: 'Rust',
  cellId: '1_1',
  position: [20, 47],
  treatment: { product: 'Fungicide', dose: 1, doseUnit: 'l/ha' },
  updatedAt: 1000,
  deleted: false,
};

function createEdit(editedAt, content) {
  const changes = content.deleted
    ? content
    : computeRecordChanges('events', ENTRY, { ...ENTRY, ...content });
  return {
    id: `edit${editedAt}`,
    editedAt,
    changes,
    baseValues: pickRecordValues(ENTRY, Object.keys(changes)),
  };
}

const applyEdits = (edits, record = ENTRY) =>
  edits.reduce((result, edit) => applyRecordEdit('events', result.record, edit), { record });

const getContent = ({ record: { updatedAt, editLog, ...content } }) => content;

test('changes hold the changed keys with their groups, and null for a removal', () => {
  const content = {
    ...ENTRY,
    text: ' Rust ',
    cellId: undefined,
    markerId: 'marker',
    treatment: { product: 'Fungicide', dose: 2, doseUnit: 'l/ha' },
  };
  assert.deepEqual(computeRecordChanges('events', ENTRY, content), {
    position: [20, 47],
    cellId: null,
    markerId: 'marker',
    'treatment.dose': 2,
    'treatment.doseUnit': 'l/ha',
  });
});

test('edits give the result of their chronological order in any order, and replays change nothing', () => {
  const contentArbitrary = fc.record(
    {
      text: fc.constantFrom('', 'Rust', 'Aphids', 'Hail'),
      category: fc.constantFrom('treatment', 'other'),
      position: fc.constantFrom([20, 47], [21, 48], null),
      markerId: fc.constantFrom('marker', null),
      treatment: fc.record(
        {
          dose: fc.constantFrom(1, 2),
          doseUnit: fc.constantFrom('l/ha', 'g/ha'),
          crop: fc.constantFrom('Wheat', 'Maize'),
        },
        { requiredKeys: [] },
      ),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(
    fc.array(fc.tuple(contentArbitrary, fc.nat()), { minLength: 2, maxLength: 6 }),
    (pairs) => {
      const edits = pairs.map(([content, arrivalTime], index) => ({
        ...createEdit(2000 + 100 * index, content),
        arrivalTime,
      }));
      const expected = getContent(applyEdits(edits));
      const result = applyEdits(
        [...edits].sort((first, second) => first.arrivalTime - second.arrivalTime),
      );
      assert.deepEqual(getContent(result), expected);
      assert.equal(applyEdits(edits, result.record).record, result.record);
    },
  );
  fc.assert(property, { seed: 20270108, numRuns: 500 });
});

test('only a key that a later edit gave another value is superseded, on every replay', () => {
  const later = createEdit(3000, { text: 'Later', category: 'other' });
  const earlier = createEdit(2000, { text: 'Earlier', category: 'other', occurredAt: 5 });
  for (const edits of [
    [later, earlier],
    [later, earlier, earlier],
  ]) {
    const { record, supersededKeys } = applyEdits(edits);
    assert.deepEqual([record.text, record.occurredAt, supersededKeys], ['Later', 5, ['text']]);
  }
  assert.deepEqual(applyEdits([earlier, later, earlier]).supersededKeys, []);
});

test('a deletion yields to a later edit, and supersedes every edit that arrives after it', () => {
  const [deletion, edit] = [
    createEdit(2000, { deleted: true }),
    createEdit(3000, { text: 'Hail' }),
  ];
  const summarize = ({ record, supersededKeys }) => [record.deleted, record.text, supersededKeys];
  assert.deepEqual(summarize(applyEdits([edit, deletion])), [false, 'Hail', ['deleted']]);
  assert.deepEqual(summarize(applyEdits([deletion, edit])), [true, 'Rust', ['text']]);
  assert.deepEqual(summarize(applyEdits([deletion, createEdit(4000, { deleted: true })])), [
    true,
    'Rust',
    [],
  ]);
});

test('a later write that kept no log supersedes only the keys that it changed', () => {
  const { record: logged } = applyEdits([createEdit(1500, { occurredAt: 5 })]);
  const edit = createEdit(2000, { text: 'Hail', category: 'harvest' });
  for (const editLog of [
    undefined,
    logged.editLog,
    'null',
    '{"editIds":[],"updatedAt":3000,"keyTimes":7}',
  ]) {
    const stored = { ...logged, editLog, category: 'other', updatedAt: 3000 };
    const { record, supersededKeys } = applyEdits([edit], stored);
    assert.deepEqual(
      [record.text, record.category, record.updatedAt, supersededKeys],
      ['Hail', 'other', 3001, ['category']],
    );
  }
});

test('a time in the future in the log blocks no edit', () => {
  const editLog = JSON.stringify({
    updatedAt: 1000,
    documentTime: 9e15,
    keyTimes: { text: 9e15 },
    editIds: [],
  });
  assert.equal(
    applyEdits([createEdit(2000, { text: 'Hail' })], { ...ENTRY, editLog }).record.text,
    'Hail',
  );
});

test("queued edits show over a colleague's, and the record of a refused deletion stays", () => {
  const stored = { ...ENTRY, category: 'other', updatedAt: 3000, syncStatus: 'synced' };
  function summarize(status, content) {
    const item = {
      collectionName: 'events',
      record: ENTRY,
      edits: [createEdit(4000, content)],
      status,
    };
    const [{ category, text, deleted, syncStatus }] = mergeQueuedRecords([stored], [item]);
    return [category, text, deleted, syncStatus];
  }
  assert.deepEqual(summarize('pending', { text: 'Hail' }), ['other', 'Hail', false, 'pending']);
  assert.deepEqual(summarize('superseded', { text: 'Hail' }), ['other', 'Rust', false, 'synced']);
  assert.deepEqual(summarize('pending', { deleted: true }), ['other', 'Rust', true, 'pending']);
  assert.deepEqual(summarize('failed', { deleted: true }), ['other', 'Rust', false, 'failed']);
});
