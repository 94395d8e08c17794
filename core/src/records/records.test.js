import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame, createPolygon } from '../geometry/index.js';
import { buildGrid, findCellIndex } from '../grid/index.js';
import {
  addMonthsToKey,
  compareEvents,
  countEntriesByCell,
  createRecordVersion,
  createTombstone,
  findEntryCellIndex,
  getMonthRange,
  groupEventsByDay,
  matchesEventFilter,
  parseMarkerGeometry,
} from './index.js';

const IDENTITY = {
  id: 'a',
  fieldId: 'field',
  source: 'user',
  createdBy: 'uid',
  createdByName: 'Member',
};
const ENTRY = {
  ...IDENTITY,
  category: 'other',
  occurredAt: 0,
  text: 'Hail',
  photoUrl: 'photos/a',
  updatedAt: 500,
};

test('an edit replaces the content, keeps the identity, and outranks its base on a slow clock', () => {
  const content = {
    category: 'harvest',
    occurredAt: 0,
    text: '',
    createdBy: 'forged',
    syncStatus: 'pending',
  };
  assert.deepEqual(createRecordVersion('events', ENTRY, content, 100), {
    ...IDENTITY,
    category: 'harvest',
    occurredAt: 0,
    schemaVersion: 1,
    updatedAt: 501,
    deleted: false,
  });
});

test('a tombstone has no photo', () => {
  const { deleted, photoUrl, updatedAt } = createTombstone('events', ENTRY, ENTRY, 900);
  assert.deepEqual([deleted, photoUrl, updatedAt], [true, undefined, 900]);
});

test("months and days are those of the field's time zone, across a DST change", () => {
  const range = getMonthRange('2026-03', 'Europe/Budapest');
  assert.deepEqual(range, {
    startMs: Date.parse('2026-02-28T23:00Z'),
    endMs: Date.parse('2026-03-31T22:00Z'),
  });
  const events = [range.startMs, range.endMs - 1, range.endMs].map((occurredAt) => ({
    occurredAt,
  }));
  assert.deepEqual(
    events.map((event) => matchesEventFilter(event, range)),
    [true, true, false],
  );
  assert.deepEqual(
    [...groupEventsByDay(events, 'Europe/Budapest').keys()],
    ['2026-03-01', '2026-03-31', '2026-04-01'],
  );
  assert.deepEqual(
    [addMonthsToKey('2026-12', 1), addMonthsToKey('2026-01', -1)],
    ['2027-01', '2025-12'],
  );
});

test('a cursor separates events of the same instant by id', () => {
  const events = [
    { id: 'a', occurredAt: 5 },
    { id: 'z', occurredAt: 1 },
    { id: 'c', occurredAt: 5 },
    { id: 'b', occurredAt: 5 },
  ];
  const page = events
    .sort(compareEvents)
    .filter((event) => matchesEventFilter(event, { after: events[1] }));
  assert.deepEqual(
    page.map(({ id }) => id),
    ['a', 'z'],
  );
});

test('an entry keeps its place when the cell size changes, and has no cell far outside', () => {
  const { toPosition } = createLocalFrame([20.2, 47.1]);
  const boundary = createPolygon([
    [
      [0, 0],
      [110, 0],
      [110, 100],
      [0, 100],
    ].map(toPosition),
  ]);
  const [inner, edge, outside] = [
    [32, 62],
    [109, 12],
    [400, 12],
  ].map(toPosition);

  for (const cellSizeM of [10, 25, 50]) {
    const grid = buildGrid(boundary, cellSizeM);
    const counts = countEntriesByCell(
      grid,
      [inner, inner, edge, outside, undefined].map((position) => ({ position })),
    );
    assert.equal(counts[findCellIndex(grid, ...inner)], 2);
    assert.deepEqual([...counts.filter(Number.isFinite)], [2, 1]);
    assert.equal(findEntryCellIndex(grid, outside), -1);
  }
});

test('a stored marker geometry that cannot be drawn parses to null', () => {
  const triangle = createPolygon([
    [
      [20, 47],
      [20.1, 47],
      [20, 47.1],
    ],
  ]);
  for (const geometry of [triangle, { type: 'Point', coordinates: [20, 47] }]) {
    assert.deepEqual(parseMarkerGeometry(JSON.stringify(geometry)), geometry);
  }
  const malformed = [
    'not JSON',
    'null',
    '{"type":"Point"}',
    '{"type":"Point","coordinates":["20",47]}',
    '{"type":"Point","coordinates":[20,95]}',
    '{"type":"Polygon","coordinates":[]}',
    '{"type":"Polygon","coordinates":[[[20,47],[21,47],[21,48],[20,48]]]}',
    '{"type":"LineString","coordinates":[[20,47],[21,47]]}',
  ];
  for (const json of malformed) assert.equal(parseMarkerGeometry(json), null, json);
});
