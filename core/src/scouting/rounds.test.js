import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createRectangleGrid, mapCells } from '../../../test/support/rectangleGrid.js';
import {
  DAY_MS,
  HOUR_MS,
  closeRound,
  computeDistanceM,
  createLayer,
  findNearestCellIndex,
  getCell,
  getDisplayConversion,
  getGridPosition,
  getQuantity,
  listRemainingStops,
  listStopNotes,
  parseRound,
  proposeRound,
  serializeRound,
} from '../index.js';

const grid = createRectangleGrid(100, 12, 25);
const STORED_ROUND = JSON.parse(
  readFileSync(new URL('../../../test/fixtures/stored/scoutingRound.json', import.meta.url)),
);

/** A yield layer of `baseValue`, with a patch of 3 × 3 cells at each column of `valuesByColumn`. */
function createPatchLayer(baseValue, valuesByColumn, properties) {
  const getValue = ({ row, column }) =>
    Object.entries(valuesByColumn).find(
      ([center]) => Math.abs(column - center) <= 1 && Math.abs(row - 6) <= 1,
    )?.[1] ?? baseValue;
  return createLayer({
    values: mapCells(grid, getValue),
    metric: { unit: 't/ha' },
    selection: { source: 'machine' },
    quantity: getQuantity('yield'),
    ...properties,
  });
}

const describeStops = ({ stops }) =>
  stops
    .map(({ kind, position }) => kind + getCell(grid, findNearestCellIndex(grid, position)).column)
    .join(' ');

test('a round has the five weakest spots and the best one, in order from the user', () => {
  const layer = createPatchLayer(10, { 5: 7, 20: 9, 35: 6, 50: 13, 65: 5, 80: 8, 95: 7 });
  const proposeFrom = (column) =>
    describeStops(proposeRound(layer, grid, { startPosition: getGridPosition(grid, 6, column) }));
  assert.equal(proposeFrom(-4), 'weak5 weak35 strong50 weak65 weak80 weak95');
  assert.equal(proposeFrom(104), 'weak95 weak80 weak65 strong50 weak35 weak5');
});

test('without a strong spot, the reference is ordinary ground near the weak one', () => {
  const { stops } = proposeRound(createPatchLayer(10, { 35: 6 }), grid);
  assert.deepEqual(stops.map(({ kind, mean }) => kind + mean.toFixed(1)).sort(), [
    'strong10.0',
    'weak6.0',
  ]);
  assert.equal(Math.round(computeDistanceM(stops[0].position, stops[1].position)), 150);
});

test('a uniform layer and unordered classes give no round', () => {
  assert.equal(proposeRound(createPatchLayer(10, {}), grid), null);
  const varieties = { scaleType: 'categorical', categories: ['A', 'B'] };
  assert.equal(proposeRound(createPatchLayer(1, { 35: 0 }, varieties), grid), null);
});

test('zones are ranked by level, and the relief by its highest values', () => {
  const options = { startPosition: grid.origin };
  const zones = {
    scaleType: 'categorical',
    categories: ['Mid', 'Low', 'High'],
    levels: [0, -1, 1],
  };
  const round = proposeRound(createPatchLayer(0, { 20: 1, 50: 2 }, zones), grid, options);
  assert.deepEqual(
    parseRound(serializeRound({ ...round, name: 'Zones' })).stops.map(
      ({ kind, category }) => `${kind} ${category}`,
    ),
    ['weak Low', 'strong High'],
  );
  const hollows = createPatchLayer(0, { 2: 40 }, { relief: {}, quantity: null });
  assert.match(describeStops(proposeRound(hollows, grid, options)), /high2\b/);
});

test('a round that is planned in bushels is stored in tonnes', () => {
  const { convert } = getDisplayConversion('t/ha', 'imperial', 60);
  const layer = createPatchLayer(convert(10), { 2: convert(6) }, { bushelWeightLb: 60 });
  const { unit, stops } = proposeRound(layer, grid, { unitSystem: 'imperial' });
  assert.deepEqual(
    [unit, stops.map(({ mean }) => mean.toFixed(2)).sort()],
    ['t/ha', ['10.00', '6.00']],
  );
});

test('a stored round resumes at its first remaining stop, and a malformed one is not read', () => {
  const round = parseRound(STORED_ROUND);
  assert.deepEqual(listRemainingStops(round), [round.stops[2]]);
  assert.deepEqual(
    parseRound(serializeRound(closeRound(round, 5000))).stops.map(({ isSkipped }) => isSkipped),
    [false, true, true],
  );
  for (const [text, replacement] of [
    ['"schemaVersion":1', '"schemaVersion":2'],
    ['[20.2,47.1]', '"here"'],
    ['"2026-07-01"', '{}'],
    ['{', ''],
  ]) {
    const itinerary = STORED_ROUND.itinerary.replace(text, replacement);
    assert.equal(parseRound({ ...STORED_ROUND, itinerary }), null, replacement);
  }
});

test('a note attaches to the stop that it lies at, or else to the one being walked to', () => {
  const round = closeRound(
    parseRound({ ...STORED_ROUND, createdBy: 'walker', createdAt: 1000 }),
    5000,
  );
  const atFirstStop = [20.2002, 47.1];
  const events = Object.entries({
    beforeRound: { occurredAt: 900, position: atFirstStop },
    withoutPosition: { occurredAt: 1500 },
    afterLeaving: { occurredAt: 2100, position: atFirstStop },
    onTheWay: { occurredAt: 2500, position: [20.201, 47.1] },
    colleagueAtStop: { occurredAt: 2600, position: [20.208, 47.1], createdBy: 'colleague' },
    colleagueElsewhere: { occurredAt: 2700, createdBy: 'colleague' },
    tillage: { occurredAt: 2800, category: 'other', treatment: { jobType: 'tillage' } },
    afterRound: { occurredAt: 5000, position: atFirstStop },
  }).map(([id, event]) => ({ id, category: 'observation', createdBy: 'walker', ...event }));
  assert.deepEqual(
    listStopNotes(round, events).map((notes) => notes.map(({ id }) => id)),
    [['withoutPosition', 'afterLeaving'], ['onTheWay'], ['colleagueAtStop']],
  );
});

test('a round that is left open takes no notes until it is walked again', () => {
  const round = parseRound({ ...STORED_ROUND, createdBy: 'walker', createdAt: 1000 });
  const events = Object.entries({
    firstDay: HOUR_MS,
    unrelated: 5 * DAY_MS,
    lastDay: 10 * DAY_MS - HOUR_MS,
  }).map(([id, occurredAt]) => ({ id, category: 'observation', createdBy: 'walker', occurredAt }));
  const listNoteIds = (anyRound) =>
    listStopNotes(anyRound, events)
      .flat()
      .map(({ id }) => id);
  assert.deepEqual(listNoteIds(round), ['firstDay']);
  assert.deepEqual(listNoteIds(closeRound(round, 10 * DAY_MS)), ['firstDay', 'lastDay']);
});
