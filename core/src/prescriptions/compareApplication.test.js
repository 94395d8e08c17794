import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildGrid,
  compareApplication,
  createLocalFrame,
  createPolygon,
  suggestApplication,
} from '../index.js';

const { toPosition } = createLocalFrame([20.2, 47.1]);
/** One row of six cells of 0.25 ha. */
const grid = buildGrid(
  createPolygon([
    [
      [0, 0],
      [300, 0],
      [300, 50],
      [0, 50],
    ].map(toPosition),
  ]),
  50,
);
const createRateLayer = (unit, values) => ({ unit, values: Float64Array.from(values) });
const plannedLayer = createRateLayer('t/ha', [1, 1, 2, 0, 0, 2]);
const appliedLayer = createRateLayer('kg/ha', [1100, 880, 1900, 0, 120, NaN]);

function compareRounded(layer) {
  const entries = Object.entries(compareApplication(grid, plannedLayer, layer));
  return Object.fromEntries(
    entries.map(([key, value]) => [
      key,
      typeof value === 'number' ? Number(value.toFixed(3)) : value,
    ]),
  );
}

test('an application is compared in the planned unit, on the ground that its log covers', () => {
  const { deviationLayer, ...figures } = compareRounded(appliedLayer);
  assert.deepEqual([...deviationLayer.values], [10, -12, -5, 0, 100, NaN]);
  assert.deepEqual(figures, {
    amountUnit: 't',
    plannedAmount: 1.5,
    appliedAmount: 1,
    isEstimate: true,
    comparedAreaHa: 1.25,
    accurateShare: 0.6,
    unloggedAreaHa: 0.25,
    unloggedAmount: 0.5,
  });
});

test("the applied total is the machine's own where it has one", () => {
  const operation = { rate: 900, rateUnit: 'kg/ha', areaHa: 1.2, isEstimate: false };
  const { appliedAmount, isEstimate } = compareRounded({ ...appliedLayer, operation });
  assert.deepEqual([appliedAmount, isEstimate], [1.08, false]);
});

test("the zone's rate is right for the treated part of a partly untreated cell", () => {
  const layer = {
    ...createRateLayer('kg/ha', Array(6).fill(100)),
    treatedShares: Array(6).fill(0.5),
  };
  const { deviationLayer } = compareApplication(
    grid,
    layer,
    createRateLayer('kg/ha', [80, 100, 150, 200, 240, NaN]),
  );
  assert.deepEqual([...deviationLayer.values], [-20, 0, 0, 0, 20, NaN]);
});

test('the suggested log is of the same season, and of the same product if any is', () => {
  const createJob = (dayKey, productName) => ({
    productName,
    period: { firstDayKey: dayKey, lastDayKey: dayKey, operationType: 'application' },
  });
  const plan = {
    ...createJob('2027-02-01', 'Pétisó'),
    metric: { prescription: { seasonId: 'field_2027_1' } },
  };
  const jobs = [
    createJob('2026-03-01', 'Pétisó'),
    createJob('2027-02-20', 'Urea'),
    createJob('2027-04-01', 'PETISO'),
  ];
  assert.deepEqual(
    [1, 2, 3].map((count) => suggestApplication({ id: 'field' }, plan, jobs.slice(0, count))),
    [undefined, jobs[1], jobs[2]],
  );
});
