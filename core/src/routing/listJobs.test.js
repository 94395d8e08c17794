import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { convertRowsToDataset } from '../../../test/fakes/simulateHarvest.js';
import { assertClose, createPassRows, createRectangle } from '../../../test/support/passRows.js';
import { createMemoryLayerContext, loadLayer, resolveLayer } from '../layers/index.js';
import { HOUR_MS } from '../time/index.js';
import { describePiece, listJobs, proposeFields, readPiece, routeDatasets } from './index.js';

const field = { boundary: createRectangle(0, 200), areaHa: 4, cellSizeM: 25, timeZone: 'UTC' };

const createRows = (header, rate, options) =>
  createPassRows(() => ({ [header]: rate, 'Width (m)': 10 }), options);
const shiftRows = (rows, getOffsetMs) =>
  rows.map((row, index) => ({ ...row, timeMs: row.timeMs + getOffsetMs(index) }));
/** Another time zone, and without the first rows. */
const exportAgain = (rows) => shiftRows(rows.slice(5), () => 2 * HOUR_MS);
const listPassRows = (rows, isIncluded) =>
  rows.filter((row, index) => isIncluded(Math.floor(index / 100)));

/** Checks the `expected` amount and worked area of each job, in the table and on its card. */
async function assertTotals(fileRows, expected) {
  const datasets = fileRows.map((rows) => convertRowsToDataset(rows));
  const pieces = routeDatasets(datasets, [field]).map((piece) => ({
    ...piece,
    ...describePiece(readPiece(piece), field, 100),
    file: piece.dataset,
    maskKeys: { deviceId: 'machines' },
  }));
  const files = pieces.map((piece) => ({ kind: 'machine', datasets: [readPiece(piece)] }));
  const context = createMemoryLayerContext({ field, files });
  const cards = await Promise.all(
    resolveLayer(context, {}).metric.periods.map(({ id: periodId, lastDayKey: dayKey }) =>
      loadLayer(context, { periodId, dayKey }),
    ),
  );
  for (const actual of [
    cards.map(({ operation }) => [operation.wetAmount, operation.workedAreaHa]),
    listJobs(pieces).map(({ totals }) => [totals.amount, totals.areaHa]),
  ]) {
    assert.equal(actual.length, expected.length);
    assertClose(actual.flat(), expected.flat(), 0.004);
  }
}

describe('a harvest of 32 t on 4 ha', () => {
  const rows = createRows('Yield (t/ha)', 8);
  const assertWhole = (fileRows) => assertTotals(fileRows, [[32, 4]]);

  it('counts once in two exports whose times differ', () => assertWhole([rows, exportAgain(rows)]));

  it('counts the rows that two exports share once', () =>
    assertWhole([rows.slice(0, 1200), rows.slice(800)]));

  it('adds up two combines in alternate passes', () =>
    assertWhole([0, 1].map((parity) => listPassRows(rows, (pass) => pass % 2 === parity))));
});

for (const [header, rate] of [
  ['Applied rate (l/ha)', 200],
  ['Applied rate (seeds/ha)', 75_000],
]) {
  describe(`a job with ${rate} as its ${header} on 4 ha`, () => {
    const rows = createRows(header, rate);

    it('counts once in two exports whose times differ', () =>
      assertTotals([rows, exportAgain(rows)], [[4 * rate, 4]]));

    it('counts once beside an export without times of day', () =>
      assertTotals(
        [rows, rows.map((row) => ({ ...row, timeMs: Date.UTC(2026, 6, 14, 12) }))],
        [[4 * rate, 4]],
      ));

    it('counts twice if the same tramlines are driven again at a pace 2% slower', () =>
      assertTotals([rows, shiftRows(rows, (index) => 2 * HOUR_MS + 20 * index)], [[8 * rate, 8]]));

    it('counts twice if the other file has another rate', () =>
      assertTotals([rows, exportAgain(createRows(header, rate / 2))], [[6 * rate, 8]]));
  });
}

for (const widthM of [10, 12, 18, 24]) {
  it(`a field outlined from passes ${widthM} m wide includes their outer edges`, async () => {
    const rows = createPassRows(() => ({ 'Applied rate (l/ha)': 200, 'Width (m)': widthM }), {
      passCount: 10,
      spacingM: widthM,
    });
    const datasets = [convertRowsToDataset(rows)];
    const [outline] = proposeFields([{ datasets, parcels: [], getTitle: () => '' }], [], String);
    const files = [{ kind: 'machine', datasets }];
    const context = createMemoryLayerContext({ field: { ...field, ...outline }, files });
    assertClose([(await loadLayer(context, {})).operation.rate], [200], 0.01);
    assertClose([outline.areaHa], [widthM / 5], 0.1);
  });
}

describe('applications two days apart that name no product', () => {
  const createDayRows = (rate, dayKey) => createRows('Applied rate (l/ha)', rate, { dayKey });
  const [firstRows, secondRows] = [
    createDayRows(200, '2026-05-04'),
    createDayRows(250, '2026-05-06'),
  ];

  it('are two jobs if each covers the field', () =>
    assertTotals(
      [firstRows, secondRows],
      [
        [800, 4],
        [1000, 4],
      ],
    ));

  it('are one job if the second day finishes the field', () =>
    assertTotals(
      [listPassRows(firstRows, (pass) => pass < 19), listPassRows(secondRows, (pass) => pass > 17)],
      [[3.8 * 200 + 0.4 * 250, 4.2]],
    ));
});
