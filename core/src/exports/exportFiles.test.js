import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { unzipSync } from 'fflate';

import { MAX_UPLOAD_BYTES } from '../schemas/index.js';
import { createExportWriter, createFileName, createReadingFiles } from './index.js';

const START_MS = Date.parse('2026-05-01T00:00Z');

function createSeries(readingCount, { intervalMs = 1000, ...properties } = {}) {
  const createColumn = (getValue) =>
    Float64Array.from({ length: readingCount }, (_, index) => getValue(index));
  return {
    source: 'sensor',
    metric: 'Moisture',
    unit: '%',
    quantityId: 'other',
    times: createColumn((index) => START_MS + index * intervalMs),
    values: createColumn(() => -1.25),
    latitudes: createColumn((index) => (index === 0 ? NaN : 47.12345678)),
    longitudes: createColumn((index) => (index === 0 ? NaN : 20.2)),
    deviceIndexes: createColumn(() => 0),
    ...properties,
  };
}

const createCsvFiles = (seriesList) =>
  createReadingFiles(seriesList, { timeZone: 'UTC', format: 'csv' });
const countRows = ({ content }) => content.split('\r\n').length - 2;

describe('createReadingFiles', () => {
  it('writes the standard columns, and sensor and machine readings separately', async () => {
    const files = await createCsvFiles([
      createSeries(2, { metric: 'Hő, "felső"' }),
      createSeries(1, { source: 'machine' }),
    ]);
    assert.deepEqual(
      files.map((file) => file.source),
      ['sensor', 'machine'],
    );
    assert.deepEqual(files[0].content.split('\r\n'), [
      '\uFEFFtimestamp,metric,value,unit,lat,lon',
      '2026-05-01T00:00:00Z,"Hő, ""felső""",-1.25,%,,',
      '2026-05-01T00:00:01Z,"Hő, ""felső""",-1.25,%,47.12345678,20.2',
      '',
    ]);
  });

  it('lets no cell start a formula, whether a spreadsheet splits at commas or semicolons', async () => {
    const [{ content }] = await createCsvFiles([
      createSeries(1, { metric: '=A1;+B1; @C1', unit: '-D1' }),
    ]);
    assert.ok(content.includes(",'=A1;'+B1;' @C1,-1.25,'-D1,"));
  });

  it('splits between days at the row limit, and within a day only if it must', async () => {
    assert.deepEqual(
      (await createCsvFiles([createSeries(100_001)])).map(countRows),
      [86_400, 13_601],
    );
    assert.deepEqual(
      (await createCsvFiles([createSeries(100_001, { intervalMs: 100 })])).map(countRows),
      [100_000, 1],
    );
  });

  it('splits at the size limit, counted in UTF-8 bytes', async () => {
    const files = await createCsvFiles([createSeries(45_000, { metric: 'ő'.repeat(100) })]);
    assert.equal(countRows(files[0]) + countRows(files[1]), 45_000);
    assert.ok(Buffer.byteLength(files[0].content) <= MAX_UPLOAD_BYTES);
  });

  it('splits at the metric limit', async () => {
    const seriesList = Array.from({ length: 101 }, (_, index) =>
      createSeries(1, { metric: `Probe ${index}` }),
    );
    assert.deepEqual((await createCsvFiles(seriesList)).map(countRows), [100, 1]);
  });
});

describe('createExportWriter', () => {
  async function writeFiles(paths) {
    const files = [];
    const writer = createExportWriter({
      baseName: 'farm',
      maxArchiveBytes: 10,
      emitFile: (file) => files.push(file),
    });
    for (const path of paths) await writer.addBase64File(path, '/9j/4A==');
    return { files, names: await writer.finishExport() };
  }

  it('emits nothing, a single file, or an archive', async () => {
    assert.deepEqual((await writeFiles([])).names, []);
    assert.deepEqual((await writeFiles(['a.csv'])).names, ['farm.csv']);
    assert.deepEqual((await writeFiles(['a.csv', 'b.csv'])).names, ['farm.zip']);
  });

  it('continues in numbered archives beyond the size limit', async () => {
    const { files, names } = await writeFiles(['a.jpg', 'b.jpg', 'photos/c.jpg']);
    const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
    assert.deepEqual(names, ['farm_1.zip', 'farm_2.zip']);
    assert.deepEqual(
      files.map(({ content }) => ({ ...unzipSync(content) })),
      [{ 'a.jpg': bytes, 'b.jpg': bytes }, { 'photos/c.jpg': bytes }],
    );
  });
});

describe('createFileName', () => {
  it('removes accents, separators and reserved characters', () => {
    assert.equal(
      createFileName('../Nagy-dűlő 2/A: "új"', '***', '2026-05-01'),
      'Nagy-dulo-2-A-uj_2026-05-01',
    );
  });
});
