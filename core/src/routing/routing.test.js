import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import {
  computeAreaHa,
  containsPosition,
  createDataset,
  createLocalFrame,
  createPolygon,
  validateBoundary,
} from '../index.js';
import { outlineDatasets, routeDatasets } from './index.js';

const frame = createLocalFrame([20.2, 47.1]);

const createRing = (west, south, east, north) =>
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ].map(frame.toPosition);

/** Each row's value is its index. A null point is a row without a position. */
function createTrack(points, properties) {
  const positions = points.map((point) => (point ? frame.toPosition(point) : [NaN, NaN]));
  return createDataset({
    times: Float64Array.from(points.keys(), (index) => 1000 * index),
    longitudes: Float64Array.from(positions, ([lon]) => lon),
    latitudes: Float64Array.from(positions, ([, lat]) => lat),
    columns: [{ name: 'Row', unit: '', values: Float64Array.from(points.keys()) }],
    ...properties,
  });
}

/** Parallel passes over a rectangle that is turned by 30°. */
function listPassPoints({ eastM, widthM, lengthM, spacingM }) {
  const [sine, cosine] = [0.5, Math.sqrt(3) / 2];
  return range(spacingM / 2, widthM, spacingM).flatMap((x) =>
    range(2, lengthM, 2).map((y) => [eastM + x * cosine - y * sine, x * sine + y * cosine]),
  );
}

const FIELDS = [
  {
    name: 'West',
    boundary: createPolygon([createRing(0, 0, 300, 300), createRing(100, 100, 200, 200)]),
  },
  { name: 'East', boundary: createPolygon([createRing(310, 0, 900, 300)]) },
  { name: 'North', boundary: createPolygon([createRing(0, 500, 300, 800)]) },
];

function routeRows(dataset) {
  const { datasetsByField, unmatchedRowCount } = routeDatasets([dataset], FIELDS);
  return [
    ...datasetsByField.map(([routed]) => [...(routed?.columns[0].values ?? [])]),
    unmatchedRowCount,
  ];
}

test('rows go to the field that contains them, and turns to a field that was entered', () => {
  const points = [
    [50, 50],
    [800, 50],
    [50, -20],
    [50, -40],
    [150, 150],
    [50, 490],
  ];
  assert.deepEqual(routeRows(createTrack(points)), [[0, 2], [1], [], 3]);
});

test('rows without a position go to the field that their dataset names', () => {
  assert.deepEqual(routeRows(createTrack([null], { fieldReference: { name: 'North' } })), [
    [],
    [],
    [0],
    0,
  ]);
  assert.deepEqual(routeRows(createTrack([null])), [[], [], [], 1]);
});

test('a track over two fields and a road gives two boundaries with the worked areas', () => {
  const random = randomLcg(0.2);
  for (const spacingM of [6, 12, 36]) {
    const road = range(3).flatMap(() => range(0, 3000, 8).map((x) => [x, -10 + 6 * random()]));
    const outlines = outlineDatasets([
      createTrack([...listPassPoints({ eastM: 0, widthM: 360, lengthM: 600, spacingM }), ...road]),
      createTrack(listPassPoints({ eastM: 3000, widthM: 288, lengthM: 500, spacingM })),
    ]);
    assert.equal(outlines.length, 2);
    [21.6, 14.4].forEach((expectedAreaHa, index) => {
      const { error, areaHa } = validateBoundary(outlines[index], 25);
      assert.equal(error, null);
      assert.ok(
        Math.abs(areaHa / expectedAreaHa - 1) < (spacingM > 12 ? 0.1 : 0.03),
        `${areaHa} ha at ${spacingM} m`,
      );
    });
  }
});

test('scattered samples and a single probe get one boundary around them', () => {
  const random = randomLcg(0.4);
  for (const count of [27, 1]) {
    const points = range(count).map(() => [700 * random(), 500 * random()]);
    const outlines = outlineDatasets([createTrack(points)]);
    assert.equal(outlines.length, 1);
    assert.ok(points.every((point) => containsPosition(outlines[0], frame.toPosition(point))));
    assert.ok(computeAreaHa(outlines[0]) < 45);
  }
  assert.deepEqual(outlineDatasets([createTrack([null])]), []);
});
