import assert from 'node:assert/strict';
import { it } from 'node:test';
import { computeAreaHa, createLocalFrame, createPolygon } from '../geometry/index.js';
import { buildParcelName, classifyParcels, getParcelKey, splitFieldRequests } from './index.js';

function createParcel(...points) {
  const boundary = createPolygon([points.map(createLocalFrame([20.2, 47.1]).toPosition)]);
  return { boundary, areaHa: computeAreaHa(boundary) };
}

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
