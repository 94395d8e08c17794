import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGrid } from '@barazda/core';
import { range } from 'd3-array';
import {
  addTestMember,
  createTestField,
  createTestUser,
  getAdminDatabase,
  importTestCsv,
} from '../support/index.js';
import { loadTestLayer } from '../support/readings.js';
import { buildEntry, buildMarker, writeTestRecord } from '../support/records.js';

const MEMBER_COUNT = 20;
const ROW_COUNT = 50;

function formatCsv(value) {
  const rows = range(ROW_COUNT).map((index) => `2026-05-01T10:${10 + index}:00Z,ph,${value},`);
  return ['timestamp,metric,value,unit', ...rows].join('\n');
}

test('twenty members write and import at once, and nothing is lost', async () => {
  const owner = await createTestUser();
  const field = await createTestField(owner);
  const { fieldId } = field;
  const members = [];
  while (members.length < MEMBER_COUNT) members.push(await addTestMember(owner, fieldId));

  await Promise.all(
    members.flatMap((member, index) => [
      writeTestRecord(member, 'events', buildEntry(member, fieldId)),
      writeTestRecord(member, 'markers', buildMarker(member, fieldId)),
      importTestCsv(member, fieldId, formatCsv(index + 1)),
    ]),
  );

  const countDocuments = async (name) =>
    (await getAdminDatabase().collection(name).where('fieldId', '==', fieldId).get()).size;
  assert.equal(await countDocuments('events'), 2 * MEMBER_COUNT);
  assert.equal(await countDocuments('markers'), MEMBER_COUNT);
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const { readingCount, mean } = (await loadTestLayer(owner, { ...field, grid })).field;
  assert.deepEqual({ readingCount, mean }, { readingCount: MEMBER_COUNT * ROW_COUNT, mean: 10.5 });
});
