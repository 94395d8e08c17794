import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  computeAreaHa,
  computeBounds,
  createLocalFrame,
  createPolygon,
} from '../geometry/index.js';
import {
  buildParcelName,
  classifyParcels,
  estimateSharedAreaHa,
  findFieldOverlap,
  getParcelKey,
  repairParcelBoundary,
  splitFieldRequests,
  validatePolygonShape,
} from './index.js';

function createParcel(...points) {
  const boundary = createPolygon([points.map(createLocalFrame([20.2, 47.1]).toPosition)]);
  return { boundary, bounds: computeBounds(boundary), areaHa: computeAreaHa(boundary) };
}

const createBox = (west, east) => createParcel([west, 0], [east, 0], [east, 300], [west, 300]);

const southHalf = createParcel([0, 0], [400, 0], [400, 300]);
const northHalf = createParcel([0, 0], [400, 300], [0, 300]);

it('buildParcelName keeps the part number within 60 characters', () => {
  const parcel = { attributes: { name: 'x'.repeat(60) }, defaultName: 'farm 1', partNumber: 2 };
  assert.equal(buildParcelName(parcel, 'name'), `${'x'.repeat(56)} (2)`);
  assert.equal(buildParcelName(parcel, 'constructor'), 'farm 1 (2)');
});

it('classifyParcels recognises a field in another vertex order, 1 m away', () => {
  const field = createParcel([401, 300], [401, 0], [1, 0]);
  assert.deepEqual(classifyParcels([southHalf, northHalf], [field]), ['existing', 'new']);
});

it('classifyParcels recognises an imported field whose boundary was edited', () => {
  const field = {
    ...createParcel([0, 0], [99, 0], [99, 99]),
    idempotencyKey: getParcelKey(northHalf),
  };
  assert.deepEqual(classifyParcels([southHalf, northHalf], [field]), ['new', 'existing']);
});

it('classifyParcels marks repeated and invalid parcels', () => {
  const parcels = [southHalf, southHalf, { ...northHalf, error: { reason: 'areaTooSmall' } }];
  assert.deepEqual(classifyParcels(parcels, []), ['new', 'repeated', 'invalid']);
});

it('splitFieldRequests limits the fields and the vertices of a batch', () => {
  const getBatchSizes = (requests) => splitFieldRequests(requests).map((batch) => batch.length);
  const detailedParcel = createParcel(...Array.from({ length: 9000 }, (_, index) => [index, 0]));
  assert.deepEqual(getBatchSizes(Array(120).fill(southHalf)), [50, 50, 20]);
  assert.deepEqual(getBatchSizes(Array(9).fill(detailedParcel)), [4, 4, 1]);
});

it('a parcel whose edge moved by 1 m is new, and overlaps its field', () => {
  const [field, parcel] = [createBox(0, 900), createBox(0, 901)];
  assert.deepEqual(classifyParcels([parcel], [field]), ['new']);
  assert.deepEqual(findFieldOverlap(parcel.boundary, [createBox(900, 950), field]), {
    field,
    isMutual: true,
  });
});

it('findFieldOverlap finds a part or a merger, but no neighbour and no island in a hole', () => {
  const [whole, part] = [createBox(0, 400), createBox(0, 100)];
  assert.deepEqual(findFieldOverlap(part.boundary, [whole]), { field: whole, isMutual: false });
  assert.deepEqual(findFieldOverlap(whole.boundary, [part]), { field: part, isMutual: false });
  assert.equal(findFieldOverlap(createBox(220, 620).boundary, [whole]), null);
  assert.equal(findFieldOverlap(southHalf.boundary, [northHalf]), null);

  const island = createParcel([100, 100], [200, 100], [200, 200]);
  whole.boundary.coordinates.push(island.boundary.coordinates[0]);
  assert.equal(findFieldOverlap(island.boundary, [whole]), null);
});

it('repairParcelBoundary removes a 0.5 m overshoot, but not a figure of eight', () => {
  for (const { boundary } of [
    createParcel([-0.5, 0], [400, 0], [400, 300], [0, 300], [0, -0.5]),
    createParcel([0, 0], [400.5, 0], [400, -0.5], [400, 300], [0, 300]),
    createParcel([0, 0], [400, 0], [400, 300], [0, 300], [0.5, -0.5]),
  ]) {
    assert.equal(validatePolygonShape(boundary).reason, 'polygonSelfIntersects');
    const repaired = repairParcelBoundary(boundary);
    assert.equal(validatePolygonShape(repaired), null);
    assert.ok(Math.abs(computeAreaHa(repaired) - 12) < 0.01);
  }
  const { boundary } = createParcel([0, 0], [400, 300], [400, 0], [0, 50]);
  assert.equal(repairParcelBoundary(boundary), boundary);
});

it('measures only the part of a polygon that is inside a boundary', () => {
  const { boundary } = createParcel([0, 0], [500, 0], [500, 100], [100, 100], [100, 500], [0, 500]);
  for (const [west, east, expectedAreaHa] of [
    [0, 100, 3],
    [-50, 50, 1.5],
    [50, 250, 3],
    [600, 700, 0],
  ]) {
    const areaHa = estimateSharedAreaHa(createBox(west, east).boundary, boundary);
    assert.ok(Math.abs(areaHa - expectedAreaHa) < 0.003, `${west} to ${east} m: ${areaHa} ha`);
  }
});
