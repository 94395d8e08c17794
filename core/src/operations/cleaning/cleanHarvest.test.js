import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shuffler, sum } from 'd3-array';
import {
  computeFilteredCellMeans,
  convertRowsToDataset,
  createErrorMeasure,
  createHarvestScene,
  simulateHarvest,
} from '../../../../test/fakes/simulateHarvest.js';
import { computeDistanceM } from '../../geometry/index.js';
import { buildGrid, findCellIndex, getCell } from '../../grid/index.js';
import {
  CLEANING_RULES,
  addDerivedYield,
  computeFigures,
  listRemovedPositions,
  summarizeOperation,
} from '../index.js';

const listCombines = (delayS) => [
  { name: 'A', gain: 1.06, delayS },
  { name: 'B', gain: 0.94, delayS: Math.max(0, delayS - 4) },
];

function simulateField(seed, options) {
  const scene = createHarvestScene({ seed });
  return {
    ...scene,
    ...simulateHarvest({ ...scene, ...options }),
    grid: buildGrid(scene.boundary, 25),
  };
}

const cleanRows = ({ grid, rows }, { headers, disabledRules } = {}) =>
  summarizeOperation({
    grid,
    datasets: [addDerivedYield(convertRowsToDataset(rows, headers))],
    disabledRules,
  });

const findRemoval = ({ removals }, name) => removals.find(({ reason }) => reason === name);

describe('cleaning a simulated harvest by two combines', () => {
  const cases = {
    'no delay': { delayS: 0 },
    'a delay of 20 s': { delayS: 20 },
    'part-width passes at full spacing': { isOverlapVisible: false },
    'combines that meet on one line': { passesPerLand: 30 },
    'a row every 5 s': { intervalS: 5 },
    'a flow and no yield': {
      headers: ['Flow (kg/s)', 'Distance (m)', 'Width (m)', 'Header status', 'Machine'],
    },
    'no work state': { headers: ['Yield (t/ha)', 'Speed (km/h)', 'Width (m)', 'Machine'] },
    'nothing but yield': { headers: ['Yield (t/ha)', 'Machine'] },
    'no rows in turns': { isLogged: (row) => row['Header status'] === 1 },
  };
  Object.entries(cases).forEach(
    ([name, { delayS = 12, headers, isLogged = Boolean, ...options }], index) => {
      it(`has a third of the error of a 3 SD filter and keeps the dead patch, with ${name}`, () => {
        const field = simulateField(100 + index, { combines: listCombines(delayS), ...options });
        const { grid } = field;
        const rows = field.rows.filter(isLogged);
        const { values, operation } = cleanRows({ grid, rows }, { headers });

        const [error, filterError] = [values, computeFilteredCellMeans(grid, rows)].map(
          createErrorMeasure(grid, field.getYield),
        );
        assert.ok(error < filterError / 3, `error ${error}, filterError ${filterError}`);
        assert.ok(values[findCellIndex(grid, ...field.deadPatchPosition)] < 0.5);
        assert.equal(values.filter(Number.isNaN).length, 0);
        const [first, second] = operation.corrections;
        assert.ok(Math.abs(first.delayS - delayS) <= 3, `delayS ${first.delayS}`);
        assert.ok(Math.abs((first.factor * 1.06) / (second.factor * 0.94) - 1) < 0.025);
      });
    },
  );
});

describe('cleaning', () => {
  const field = simulateField(200);
  const { grid } = field;
  const cleaned = cleanRows(field);

  it('removes no grain, whichever rules are on', () => {
    for (const { operation } of [cleaned, cleanRows(field, { disabledRules: CLEANING_RULES })]) {
      assert.ok(Math.abs(computeFigures(operation).amount / field.massTonnes - 1) < 0.005);
    }
  });

  it('keeps the rows of a disabled rule, and those of no other', () => {
    const { values, operation } = cleanRows(field, { disabledRules: ['partWidth'] });
    assert.ok(findRemoval(cleaned.operation, 'partWidth').count > 100);
    assert.equal(findRemoval(operation, 'partWidth').count, 0);
    assert.equal(
      findRemoval(operation, 'speed').count,
      findRemoval(cleaned.operation, 'speed').count,
    );
    assert.ok(sum(values) < sum(cleaned.values));
  });

  it('lists removed rows at their positions', () => {
    const idlePositions = field.rows
      .filter((row) => row['Header status'] === 0)
      .map((row) => [row.longitude, row.latitude]);
    const positions = listRemovedPositions(grid, findRemoval(cleaned.operation, 'notWorking'));
    const matches = positions.filter((position) =>
      idlePositions.some((other) => computeDistanceM(position, other) < 1),
    );
    assert.ok(matches.length > 20 && matches.length > 0.8 * positions.length);
  });

  it('leaves unharvested ground without values, and fills a hole of one cell', () => {
    const middleLon = grid.origin[0] + (grid.columnCount / 2) * grid.lonStep;
    const holeIndex = findCellIndex(grid, middleLon - 5 * grid.lonStep, 47.1);
    const rows = field.rows.filter(
      ({ longitude, latitude }) =>
        longitude < middleLon && findCellIndex(grid, longitude, latitude) !== holeIndex,
    );
    const { values } = cleanRows({ grid, rows });
    assert.ok(Math.abs(values[holeIndex] - field.getYield(getCell(grid, holeIndex).centroid)) < 1);
    values.forEach((value, cellIndex) => {
      const offset = (getCell(grid, cellIndex).centroid[0] - middleLon) / grid.lonStep;
      if (Math.abs(offset) > 0.4)
        assert.equal(Number.isNaN(value), offset > 0, `cellIndex ${cellIndex}`);
    });
  });

  it('maps rows that have one date and no order', () => {
    const { rows } = simulateField(200, {
      combines: listCombines(0).slice(0, 1),
      partWidthShare: 0,
    });
    let state = 1;
    const shuffleRows = shuffler(() => (state = (state * 16807) % 2147483647) / 2147483647);
    const workingRows = rows
      .filter((row) => row['Header status'])
      .map((row) => ({ ...row, timeMs: 0 }));
    const { values } = cleanRows(
      { grid, rows: shuffleRows(workingRows) },
      { headers: ['Yield (t/ha)'] },
    );
    assert.ok(createErrorMeasure(grid, field.getYield)(values) < 0.5);
    assert.ok(values.filter(Number.isNaN).length < 0.02 * grid.cellCount);
  });
});
