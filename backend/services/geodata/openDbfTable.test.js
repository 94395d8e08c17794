import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import fc from 'fast-check';
import { listShapefileFiles } from '../../../test/fixtures/data/machineFiles.js';
import { openDbfTable } from './openDbfTable.js';

/** Each field's values differ in a single byte, at its start, middle or end. */
const FIELDS = [
  ['YIELD', 'N', 9, [1234567.5, 2234567.5, 1234067.5, 1234567.6]],
  ['STATE', 'N', 1, [0, 1]],
  ['CROP', 'C', 4, ['rape', 'tape', 'raps']],
  ['VARIETY', 'C', 10, ['Mv Nador 1', 'Mv Nador 2', 'Mv Nadar 1', '']],
];

test('records keep their values across any block size, repeats and overwritten cells', () => {
  const record = fc.tuple(...FIELDS.map(([, , , values]) => fc.constantFrom(...values)));
  const records = fc.array(record, { minLength: 1, maxLength: 40, size: 'max' });
  const property = fc.property(records, fc.integer({ min: 1, max: 300 }), (expected, blockSize) => {
    const dbf = listShapefileFiles(
      expected.length,
      FIELDS.map(([name, type, length], index) => [
        name,
        type,
        length,
        (row) => expected[row][index],
      ]),
    )['job.dbf'];
    const offsets = [0, ...range(dbf.readUInt16LE(8) + blockSize, dbf.length, blockSize)];
    const readBlocks = () =>
      offsets.map((offset, index) => dbf.subarray(offset, offsets[index + 1]));
    const table = openDbfTable({ size: dbf.length, readBlocks }, { encoding: 'utf-8' });

    const cells = FIELDS.map(() => null);
    const actual = [];
    table.forEachRecord(cells, [...FIELDS.keys()], (recordIndex) => {
      actual[recordIndex] = [...cells];
      cells.fill(null);
    });
    assert.deepEqual(actual, expected);
  });
  fc.assert(property, { seed: 1 });
});
