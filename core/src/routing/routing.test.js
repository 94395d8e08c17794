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
import { proposeFields, routeDatasets } from './index.js';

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
  const pieces = routeDatasets([dataset], FIELDS);
  const rowLists = FIELDS.map((field) => [
    ...(pieces.find((piece) => piece.field === field)?.rowIndexes ?? []),
  ]);
  return [...rowLists, dataset.rowCount - rowLists.flat().length];
}

const listProposals = (datasets, fields = []) =>
  proposeFields([{ datasets, parcels: [], getTitle: () => null }], fields, String).slice(
    fields.length,
  );

const outlineDatasets = (datasets) => listProposals(datasets).map(({ boundary }) => boundary);

/** East-west passes 10 m apart from `westM` to `eastM`, there and back. */
const listRowPoints = (westM, eastM, northM = 100) =>
  range(5, northM, 10).flatMap((y, pass) => {
    const points = range(westM + 1, eastM, 2).map((x) => [x, y]);
    return pass % 2 ? points.reverse() : points;
  });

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

test('turns on a neighbour’s ground stay with the worked field, and passes there do not', () => {
  const countRows = (points) => routeRows(createTrack(points)).map((rows) => rows.length ?? rows);
  assert.deepEqual(countRows(listRowPoints(0, 320)), [1600, 0, 0, 0]);
  const edgePass = range(1, 300, 2).map((y) => [315, y]);
  assert.deepEqual(countRows([...listRowPoints(0, 300), ...edgePass]), [1500, 150, 0, 0]);
});

test('adjacent ground is one field unless the tasks or a column name different ones', () => {
  const halves = [listRowPoints(0, 300), listRowPoints(300, 500)];
  const describeProposals = (datasets) =>
    listProposals(datasets).map(({ name, areaHa }) => `${name} ${Math.round(areaHa)}`);
  const createTasks = (...names) =>
    halves.map((points, id) => createTrack(points, { fieldReference: { id, name: names[id] } }));
  assert.deepEqual(describeProposals(halves.map((points) => createTrack(points))), ['1 5']);
  assert.deepEqual(describeProposals(createTasks('A', 'B')), ['A 3', 'B 2']);
  assert.deepEqual(describeProposals(createTasks('A', 'A')), ['A 3', 'A (2) 2']);

  const table = createTrack(halves.flat());
  const values = Float32Array.from(halves.flat(), ([x]) => Number(x > 300));
  table.columns.push({ name: 'Tábla', unit: '', categories: ['A', 'B'], values });
  assert.deepEqual(describeProposals([table]), ['A 3', 'B 2']);
});

test('only work beyond the known fields is proposed, and their headlands are not', () => {
  const listAreas = (...pointLists) =>
    listProposals([createTrack(pointLists.flat())], FIELDS).map(({ areaHa }) => Math.round(areaHa));
  assert.deepEqual(listAreas(listRowPoints(-26, 300)), []);
  assert.deepEqual(listAreas(listRowPoints(0, 300), listRowPoints(-400, -200)), [2]);
});

test('rows before the first field go to the one that is entered next', () => {
  const points = [305, 400, 50, 60].map((x) => [x, 50]);
  assert.deepEqual(routeRows(createTrack(points)), [[2, 3], [0, 1], [], 0]);
});
