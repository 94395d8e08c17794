import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDatasetTotals } from '@barazda/core';
import { assertClose, createPassRows, createRectangle } from '../../../../test/support/passRows.js';
import { parseDataFile } from './parseDataFile.js';

const LABELS = [2000000001, '"F1:NORTH"', '"L1:"', '"CORN"'];

function parseExport(getCells, { separator = ',', lineEnd = '\n' } = {}) {
  const lines = createPassRows(() => ({}), { passCount: 4 }).map((row) =>
    [row.longitude.toFixed(6), row.latitude.toFixed(6), ...getCells(row)].join(separator),
  );
  return parseDataFile({
    bytes: Buffer.from(lines.join(lineEnd)),
    fileName: 'export.txt',
    timeZone: 'UTC',
  });
}

const listReasons = ({ ambiguities }) => ambiguities.map(({ reason }) => reason);

test('an Advanced export needs no column names, and gets a yield from its flow', async () => {
  const layouts = [
    { extraCells: [7, 0, 300.5] },
    { extraCells: [], separator: '\t', lineEnd: '\r\n' },
  ];
  for (const { extraCells, ...format } of layouts) {
    const result = await parseExport(
      ({ timeMs }) => ['35.00', timeMs / 1000, 1, 79, 394, '17.5', 1, 1, ...LABELS, ...extraCells],
      format,
    );
    assert.deepEqual([result.kind, listReasons(result)], ['machine', []]);
    const [dataset] = result.datasets;
    const { amount, areaHa } = computeDatasetTotals(dataset, createRectangle(0, 200));
    const { values } = dataset.columns.find(({ quantityId }) => quantityId === 'yield');
    // 400 rows of 35 lb on 79 in × 394 in.
    assertClose([amount, areaHa, values[0]], [6.3503, 0.80325, 7.906]);
  }
});

test('an Advanced export in centimetres asks for the unit of its flow', async () => {
  const result = await parseExport(({ timeMs }) => [
    '16.00',
    timeMs / 1000,
    1,
    200,
    1000,
    '17.5',
    1,
    1,
    ...LABELS,
  ]);
  assert.deepEqual(listReasons(result), ['unknownUnit']);
  assertClose([computeDatasetTotals(result.datasets[0], createRectangle(0, 200)).areaHa], [0.8]);
});

test('a Basic export has bushels of its crop, and lacks only a date', async () => {
  const result = await parseExport(() => ['150.2', '17.5', ...LABELS]);
  assert.deepEqual([result.mapping.bushelWeightLb, listReasons(result)], [56, ['missingDate']]);
});
