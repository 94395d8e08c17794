import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pairs, rollups, sort, sum } from 'd3-array';
import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import { createRectangleGrid, mapCells } from '../../../test/support/rectangleGrid.js';
import {
  computeDistanceM,
  containsPosition,
  createLocalFrame,
  createPolygon,
  findNearestEdgePosition,
} from '../geometry/index.js';
import { buildGrid, findCellIndex } from '../grid/index.js';
import {
  createLabTable,
  createPlanMarkers,
  listLaterPlanMarkers,
  listSamplingPlans,
  placeSamplePoints,
} from './index.js';

const { toPosition, toLocal } = createLocalFrame([20.2, 47.1]);
const createBoundary = (...rings) =>
  createPolygon(
    rings.map((ring) => ring.split(' ').map((pair) => toPosition(pair.split(',').map(Number)))),
  );

const BOUNDARIES = {
  'an L with a pond and a pylon': createBoundary(
    '0,0 600,0 600,200 200,200 200,600 0,600',
    '60,60 140,60 140,140 60,140',
    '398,98 402,98 402,102 398,102',
  ),
  'a diagonal strip': createBoundary('0,0 45,-45 945,855 900,900'),
  'a triangle': createBoundary('0,0 700,0 100,500'),
};

test('a rectangle gets a regular grid, walked from neighbour to neighbour', () => {
  const positions = placeSamplePoints(createRectangleGrid(8, 6), 12);
  const points = positions.map(toLocal);
  assert.equal(
    new Set(points.map((point) => point.map((m) => Math.floor(m / 100)).join())).size,
    12,
  );
  assert.ok(points.flat().every((meters) => Math.abs((meters % 100) - 50) < 6));
  assert.ok(sum(pairs(positions, computeDistanceM)) < 1.1 * 1100);
});

for (const [name, boundary] of Object.entries(BOUNDARIES)) {
  test(`points on ${name} keep 20 m from every edge`, () => {
    const grid = buildGrid(boundary, 25);
    for (const pointCount of [1, 5, 13, 200]) {
      const positions = placeSamplePoints(grid, pointCount);
      assert.equal(new Set(positions.map(String)).size, pointCount);
      for (const position of positions) {
        assert.ok(containsPosition(boundary, position));
        const clearanceM = computeDistanceM(position, findNearestEdgePosition(boundary, position));
        assert.ok(clearanceM > (pointCount < 200 ? 19.9 : 4.9), `clearanceM ${clearanceM}`);
      }
    }
  });
}

test('zones share the points by area, and the smallest still gets one', () => {
  const grid = createRectangleGrid(13, 6);
  const zoneIndexes = mapCells(grid, ({ column }) => (column >= 8) + (column >= 12));
  const countByZone = (pointCount) =>
    sort(
      rollups(
        placeSamplePoints(grid, pointCount, zoneIndexes),
        ({ length }) => length,
        (position) => zoneIndexes[findCellIndex(grid, ...position)],
      ),
      ([zoneIndex]) => zoneIndex,
    ).map(([, count]) => count);
  assert.deepEqual(countByZone(13), [8, 4, 1]);
  assert.deepEqual(countByZone(2), [1, 1, 1]);
});

test('plans get names that differ by field and round, and are found among other markers', async () => {
  const fields = ['Kút-dűlő 2', 'Nagy tábla', 'Nagyrét', '12'].map((name, index) => ({
    id: `field_ab${index}`,
    name,
  }));
  const positions = [
    [20.2, 47.1],
    [20.3, 47.2],
  ];
  const createPlan = (field, markers = []) =>
    createPlanMarkers({ field, fields, markers, dayKey: '2027-03-01', positions }).map(
      (marker) => ({
        ...marker,
        kind: 'point',
        createdAt: markers.length,
      }),
    );
  assert.deepEqual(
    fields.map((field) => createPlan(field)[0].name),
    ['KUTD2-27-01', 'NAGYAB1-27-01', 'NAGYAB2-27-01', 'T12-27-01'],
  );
  const first = createPlan(fields[0]);
  const markers = [{ name: 'Stone-01', kind: 'point' }, ...first, ...createPlan(fields[0], first)];
  assert.deepEqual(
    listSamplingPlans(markers).map(({ name }) => name),
    ['KUTD2-27B', 'KUTD2-27'],
  );
  assert.deepEqual(
    markers.slice(0, 3).map((marker) => listLaterPlanMarkers(markers, marker)),
    [[], [first[1]], []],
  );

  const translate = (key) => key.split('.').at(-1);
  const [row] = await readSheetRecords(
    createLabTable({ field: fields[0], markers: first, translate }),
  );
  assert.deepEqual(Object.values(row), ['KUTD2-27-01', 'Kút-dűlő 2', 47.1, 20.2, null]);
});
