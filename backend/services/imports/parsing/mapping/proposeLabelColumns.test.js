import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDatasetTotals } from '@barazda/core';
import { formatRowsCsv } from '../../../../../test/fakes/simulateHarvest.js';
import { createPassRows, createRectangle } from '../../../../../test/support/passRows.js';
import { readBatchFiles } from '../../batches/readBatchFiles.js';

test('a work state in words is imported, so idle rows add no product or area', async () => {
  const rows = createPassRows(({ pass }) => ({
    'Application rate (l/ha)': 200,
    'Boom width (m)': 10,
    'Master switch': pass < 10 ? 'On' : 'Off',
  }));
  const [{ datasets }] = await readBatchFiles(
    [{ bytes: Buffer.from(formatRowsCsv(rows)), fileName: 'spraying.csv' }],
    { getMapping: () => undefined, timeZone: 'UTC' },
  );
  const { amount, areaHa } = computeDatasetTotals(datasets[0], createRectangle(0, 200));
  assert.deepEqual([amount.toFixed(0), areaHa.toFixed(2)], ['400', '2.00']);
});
