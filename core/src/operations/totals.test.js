import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'd3-array';
import { convertRowsToDataset } from '../../../test/fakes/simulateHarvest.js';
import { assertClose, createPassRows, createRectangle } from '../../../test/support/passRows.js';
import { buildGrid, measureCells } from '../grid/index.js';
import { selectDatasetRows } from '../datasets/index.js';
import { divideTotals } from './fieldTotals.js';
import {
  addDerivedYield,
  computeDatasetTotals,
  computeFigures,
  summarizeOperation,
} from './index.js';

// 20 passes of 10 m × 200 m cover these 4 ha, in rows of 2 m and 1 s.
const boundary = createRectangle(0, 200);
const grid = buildGrid(boundary, 25);
const WHEAT = { standardMoisturePct: 14.5, bushelWeightLb: 60 };
const SWATH = { 'Distance (m)': 2, 'Width (m)': 10 };

function summarizeRows(rows, properties) {
  const dataset = addDerivedYield(convertRowsToDataset(rows, undefined, properties));
  return summarizeOperation({ grid, datasets: [dataset] });
}

const computeRowFigures = (rows, inputs, properties) =>
  computeFigures(summarizeRows(rows, properties).operation, inputs);

describe('harvest totals', () => {
  const logs = {
    'yield, distance and width': () => ({ 'Yield (t/ha)': 8, ...SWATH }),
    'yield, speed and width': () => ({
      'Yield (kg/ha)': 8000,
      'Speed (km/h)': 7.2,
      'Width (cm)': 1000,
    }),
    'yield and width': () => ({ 'Yield (t/ha)': 8, 'Width (m)': 10 }),
    'yield and flow': () => ({ 'Yield (t/ha)': 8, 'Flow (kg/s)': 16 }),
    'yield and the mass of each row': () => ({ 'Yield (t/ha)': 8, 'Weight (kg)': 16 }),
    'flow, distance and width': () => ({ 'Flow (t/h)': 57.6, ...SWATH }),
    'a flow in the wrong unit': () => ({ 'Yield (t/ha)': 8, 'Flow (t/h)': 16, ...SWATH }),
    'an odometer': ({ index }) => ({
      'Yield (t/ha)': 8,
      'Distance (m)': 5000 + 2 * index,
      'Width (m)': 10,
    }),
    'a running area total': ({ index }) => ({ 'Yield (t/ha)': 8, 'Area (ha)': 0.002 * index }),
  };
  for (const [name, getValues] of Object.entries(logs)) {
    it(`sums the rows of a log with ${name}, without its pauses`, () => {
      const figures = computeRowFigures(createPassRows(getValues));
      assertClose([figures.amount, figures.workedAreaHa, figures.rate], [32, 4, 8]);
      assert.equal(figures.isEstimate, false);
    });
  }

  it('adds up the rows that a header logs for each of its sections', () => {
    const rows = createPassRows(() => ({ 'Yield (t/ha)': 8, 'Width (m)': 2 }), { sectionCount: 5 });
    const { values, operation } = summarizeRows(rows);
    assertClose([computeFigures(operation).amount, measureCells(grid, values).mean], [32, 8]);
    assert.equal(operation.removals.find(({ reason }) => reason === 'turn').count, 0);
  });

  it('estimates the mass of a log without width, distance or flow from its map', () => {
    const figures = computeRowFigures(
      createPassRows(() => ({ 'Yield (t/ha)': 8 }), { passCount: 10 }),
    );
    assertClose([figures.amount, figures.areaHa], [16, 2]);
    assert.equal(figures.isEstimate, true);
  });

  it('divides by the area of the cells where passes overlap', () => {
    const rows = createPassRows(() => ({ 'Yield (t/ha)': 6.4, ...SWATH }), {
      passCount: 25,
      spacingM: 8,
    });
    const { workedAreaHa, areaHa, rate, measured } = computeRowFigures(rows);
    assertClose([workedAreaHa, areaHa, rate, measured.rate], [5, 4, 8, 6.4]);
  });

  it('has a share for each variety and machine', () => {
    const rows = createPassRows(({ pass }) => ({
      'Yield (t/ha)': pass < 5 ? 7 : 8,
      ...SWATH,
      Variety: pass < 5 ? 'Early' : 'Late',
      Machine: pass < 5 ? 'A' : 'B',
    }));
    const { operation } = summarizeRows(rows);
    const { varieties, machines } = computeFigures(operation);
    assert.deepEqual(
      [...varieties, ...machines].map(({ name }) => name),
      ['Late', 'Early', 'B', 'A'],
    );
    assertClose(
      varieties.flatMap(({ amount, areaHa, rate }) => [amount, areaHa, rate]),
      [24, 3, 8, 7, 1, 7],
    );
    assert.deepEqual(
      operation.corrections.map(({ factor }) => factor),
      [1, 1],
    );
  });
});

describe('moisture, bushels and weighings', () => {
  const createRows = (values) => createPassRows(() => ({ ...values, ...SWATH }));
  const wetRows = createRows({ 'Yield (t/ha)': 8, 'Moisture (%)': 23.05 });

  it('shrinks wet mass to the standard moisture, where that is known', () => {
    const { wetAmount, amount, rate } = computeRowFigures(wetRows, { crop: WHEAT });
    assertClose([wetAmount, amount, rate, computeRowFigures(wetRows).amount], [32, 28.8, 7.2, 32]);
  });

  it('does not shrink a dry yield again', () => {
    const { wetAmount, amount } = computeRowFigures(
      createRows({ 'Dry yield (t/ha)': 7.2, 'Moisture (%)': 23.05 }),
      { crop: WHEAT },
    );
    assertClose([wetAmount, amount], [32, 28.8]);
  });

  it('adds no water to dry grain, and does not dry forage', () => {
    for (const moisturePct of [11, 62]) {
      const rows = createRows({ 'Yield (t/ha)': 8, 'Moisture (%)': moisturePct });
      assertClose([computeRowFigures(rows, { crop: WHEAT }).amount], [32]);
    }
  });

  it('leaves the zeros of a moisture sensor out of the mean', () => {
    const rows = createPassRows(({ index }) => ({
      'Yield (t/ha)': 8,
      'Moisture (%)': index % 3 && 18,
      ...SWATH,
    }));
    assertClose([computeRowFigures(rows).moisturePct], [18]);
  });

  it("converts bushels with the crop's weight in place of the import's", () => {
    const { columns, ...dataset } = convertRowsToDataset(createRows({ 'Yield (bu/ac)': 100 }));
    columns[0] = { ...columns[0], bushelWeightLb: 56, isPrimary: true };
    const { operation } = summarizeOperation({ grid, datasets: [{ ...dataset, columns }] });
    assertClose(
      [computeFigures(operation).rate, computeFigures(operation, { crop: WHEAT }).rate],
      [6.277, 6.725],
    );
  });

  it("replaces the machine's mass with the sum of the weighings, each with its own moisture", () => {
    const weighings = [{ massTonnes: 20, moisturePct: 23.05 }, { massTonnes: 12 }];
    const { amount, rate, measured } = computeRowFigures(wetRows, { crop: WHEAT, weighings });
    assertClose([amount, rate, measured.wetAmount], [30, 7.5, 32]);
  });
});

describe("the machine's totals", () => {
  const totals = { mass: 66_000, area: 8.4 };
  const createTask = (passCount) =>
    createPassRows(({ pass }) => ({ 'Yield (t/ha)': pass < 20 ? 5 : 10 }), { passCount });

  it('replace the sums of a task within 30 m of the field', () => {
    const { amount, workedAreaHa, measured } = computeRowFigures(createTask(22), {}, { totals });
    assertClose([amount, workedAreaHa], [66, 8.4]);
    assert.equal(measured.origin, 'totals');
  });

  it('are shared out by flow and position where the task goes on to another field', () => {
    const { amount, workedAreaHa, measured } = computeRowFigures(createTask(40), {}, { totals });
    assertClose([amount, workedAreaHa], [22, 4.2]);
    assert.equal(measured.origin, 'sharedTotals');
  });

  it('are divided among the fields that got rows, unless one has 98% within 30 m', () => {
    const listShares = (passCount) => {
      const dataset = convertRowsToDataset(createTask(passCount), undefined, { totals });
      const pieces = [
        { boundary, rowIndexes: range(2000) },
        { boundary: createRectangle(200, 400), rowIndexes: range(2000, dataset.rowCount) },
      ];
      return divideTotals(dataset, pieces).flatMap(({ rowIndexes, totalsShare, ...piece }) => {
        const rows = { ...selectDatasetRows(dataset, rowIndexes), totalsShare };
        const { amount, areaHa } = computeDatasetTotals(rows, piece.boundary);
        return [amount, areaHa];
      });
    };
    assertClose(listShares(40), [22, 4.2, 44, 4.2]);
    assertClose(listShares(21), [66, 8.4]);
  });
});

describe('sowing and application totals', () => {
  it('count working rows only, and hold values that are logged on change', () => {
    const rows = createPassRows(({ index }) => ({
      'Applied rate (l/ha)': { 0: 200, 500: 100 }[index] ?? NaN,
      'Width (m)': index === 0 ? 10 : NaN,
      'Work state': { 0: 1, 1000: 0 }[index] ?? NaN,
    }));
    const { values, operation } = summarizeRows(rows);
    const { amount, areaHa, rate } = computeFigures(operation);
    assertClose([amount, areaHa, rate], [300, 2, 150]);
    assert.equal(values.filter(Number.isNaN).length, grid.cellCount / 2);
  });

  it('read a work state in words', () => {
    const rows = createPassRows(({ pass }) => ({
      'Seed rate (seeds/ha)': 70_000,
      ...SWATH,
      'Implement status': pass < 15 ? 'Down' : 'Up',
    }));
    assertClose([computeRowFigures(rows).amount], [210_000]);
  });

  it('are absent where nothing was done on the field', () => {
    assert.equal(
      summarizeRows(createPassRows(() => ({ 'Applied rate (l/ha)': 0, ...SWATH }))).operation,
      null,
    );
  });
});
