import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findParcelIds } from './parcelAttributes.js';

test("a parcel's block and number are found under their usual names, or by a block's shape", () => {
  const expected = { blockId: 'KX7N2-A-18', parcelId: '12' };
  for (const [blockKey, parcelKey] of [
    ['BLOKK_AZON', 'TABLA_SORSZ'],
    ['MePAR blokkazonosító', 'Tábla sorszáma'],
    ['BLOSZ', 'TABLAAZON'],
    ['blockId', 'parcelId'],
    ['FB', 'parcel_no'],
  ]) {
    assert.deepEqual(
      findParcelIds({ NEV: 'Nagy-dűlő', [blockKey]: 'KX7N2-A-18', [parcelKey]: '12' }),
      expected,
    );
  }
  assert.deepEqual(findParcelIds({ name: 'North', id: 'PFD1', block: 'II' }), {});
});
