import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { containsPosition, createLocalFrame, createPolygon } from '../geometry/index.js';
import {
  buildGrid,
  doesGeometryTouchCell,
  findCellIndex,
  findNearestCellIndex,
  getBoundaryTest,
  getCell,
  getGridPosition,
  parseGrid,
  serializeGrid,
} from './index.js';

const frame = createLocalFrame([20.2, 47.1]);
const createLocalPolygon = (...rings) =>
  createPolygon(rings.map((ring) => ring.map(frame.toPosition)));
const createStarRing = (radiiM) =>
  radiiM.map((radiusM, index) => {
    const angle = 0.1 + (2 * Math.PI * index) / radiiM.length;
    return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
  });
const rectangleGrid = buildGrid(
  createLocalPolygon([
    [0, 0],
    [400, 0],
    [400, 300],
    [0, 300],
  ]),
  25,
);

test('a 12 ha rectangle has 192 cells of 25 by 25 metres', () => {
  assert.equal(rectangleGrid.cellCount, 192);
  const { cellId, polygon } = getCell(rectangleGrid, 17);
  const [northWest, , southEast] = polygon.coordinates[0].map(frame.toLocal);
  assert.equal(cellId, '1_1');
  assert.deepEqual([...northWest, ...southEast].map(Math.round), [25, 275, 50, 250]);
});

test('a cell exists exactly where its centroid is inside the boundary', () => {
  const createRadii = (min, max) =>
    fc.array(fc.integer({ min, max }), { minLength: 6, maxLength: 20 });
  const property = fc.property(createRadii(120, 400), createRadii(10, 90), (outer, hole) => {
    const boundary = createLocalPolygon(createStarRing(outer), createStarRing(hole));
    const grid = buildGrid(boundary, 25);
    let insideCount = 0;
    for (let row = -1; row <= grid.rowCount; row++) {
      for (let column = -1; column <= grid.columnCount; column++) {
        const centroid = getGridPosition(grid, row + 0.5, column + 0.5);
        const expectedIndex = containsPosition(boundary, centroid) ? insideCount++ : -1;
        assert.equal(findCellIndex(grid, ...centroid), expectedIndex);
        assert.equal(getBoundaryTest(boundary)(...centroid), expectedIndex >= 0);
        if (expectedIndex >= 0)
          assert.equal(getCell(grid, expectedIndex).cellId, `${row}_${column}`);
      }
    }
    assert.equal(grid.cellCount, insideCount);
    assert.deepEqual(parseGrid(serializeGrid(grid), boundary), grid);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('NaN coordinates are in no cell', () => {
  assert.equal(findCellIndex(rectangleGrid, NaN, NaN), -1);
});

test('the nearest cell of an outside position is on the facing edge', () => {
  const cellIndex = findNearestCellIndex(rectangleGrid, frame.toPosition([450, 260]));
  assert.equal(getCell(rectangleGrid, cellIndex).cellId, '1_15');
});

test('a polygon touches the cells it overlaps, not those it only borders', () => {
  const findTouchedIndexes = (geometry) =>
    [...Array(192).keys()].filter((index) => doesGeometryTouchCell(rectangleGrid, index, geometry));
  assert.deepEqual(findTouchedIndexes(getCell(rectangleGrid, 17).polygon), [17]);
  assert.deepEqual(
    findTouchedIndexes(
      createLocalPolygon([
        [5, 295],
        [60, 295],
        [60, 294],
      ]),
    ),
    [0, 1, 2],
  );
});
