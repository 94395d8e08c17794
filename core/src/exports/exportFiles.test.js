import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { pairs, range, sum } from 'd3-array';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { exportReadingFiles } from '../../../test/support/exportReadingFiles.js';
import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import { createDataset } from '../datasets/index.js';
import { MAX_TEXT_FILE_BYTES } from '../schemas/index.js';
import { createWorkbook } from './createWorkbook.js';
import { formatDecimal } from './formatDecimal.js';
import { createExportWriter, createFileName, forEachPrefetched } from './index.js';

const START_MS = Date.parse('2026-05-01T00:00Z');

function createImport(
  id,
  values,
  { intervalMs = 1000, startMs = START_MS, column, columns = [column], dataset, ...record } = {},
) {
  const times = Float64Array.from(values, (_, index) => startMs + index * intervalMs);
  const createColumn = (properties) => ({
    name: 'Moisture',
    unit: '%',
    values: Float64Array.from(values),
    ...properties,
  });
  const datasets = [createDataset({ times, columns: columns.map(createColumn), ...dataset })];
  return { id, kind: 'sensor', fileName: `${id}.csv`, datasets, ...record };
}

const listLines = ({ bytes }) => bytes.toString().split('\r\n').slice(1, -1);
const countRows = (file) => listLines(file).length;
const listCells = (file, index) => listLines(file).map((line) => line.split(',')[index]);

describe('writeReadingFiles', () => {
  it('writes the standard columns with file and device, and labels separately', async () => {
    const harvest = createImport('harvest', [8.03 * 1000, NaN], {
      kind: 'machine',
      intervalMs: 500,
      dataset: {
        longitudes: Float64Array.of(20.2, 20.3),
        latitudes: Float64Array.of(47.12345678, 47),
      },
      columns: [
        { name: 'Yield', unit: 'kg/ha' },
        { name: 'Machine', unit: '', categories: ['Combine'], values: Float64Array.of(0, 0) },
      ],
    });
    const files = await exportReadingFiles([
      createImport('probe', [-1.25], { column: { name: 'Hő, "felső"' } }),
      harvest,
    ]);
    assert.ok(
      files[0].bytes
        .toString()
        .startsWith('\uFEFFtimestamp,metric,value,unit,lat,lon,file,device\r\n'),
    );
    assert.deepEqual(Object.fromEntries(files.map((file) => [file.name, listLines(file)])), {
      'sensor-readings-1.csv': ['2026-05-01T00:00:00Z,"Hő, ""felső""",-1.25,%,,,probe.csv,probe'],
      'machine-readings-1.csv': [
        '2026-05-01T00:00:00Z,Yield,8.03,t/ha,47.12345678,20.2,harvest.csv,Combine',
      ],
      'machine-labels-1.csv': [
        '2026-05-01T00:00:00Z,Machine,Combine,,47.12345678,20.2,harvest.csv,Combine',
        '2026-05-01T00:00:00.500Z,Machine,Combine,,47,20.3,harvest.csv,Combine',
      ],
    });
  });

  it('leaves out masked readings, and numbers devices of the same name', async () => {
    const [file] = await exportReadingFiles([
      createImport('old', [1, 2, 3], { deviceId: 'probe' }),
      createImport('new', [30, 40], { deviceId: 'probe', startMs: START_MS + 2000 }),
      createImport('other', [5], { fileName: 'old.csv', startMs: START_MS + 3000 }),
    ]);
    assert.deepEqual(listCells(file, 2), ['1', '2', '30', '40', '5']);
    assert.deepEqual(listCells(file, 7), ['old', 'old', 'old', 'old', 'old (2)']);
  });

  it('writes each row once when several blocks have the same time', async () => {
    const files = await exportReadingFiles([createImport('map', range(30_000), { intervalMs: 0 })]);
    assert.deepEqual(files.flatMap((file) => listCells(file, 2)).map(Number), range(30_000));
  });

  it('shows no noise in converted temperatures', async () => {
    const createProbe = (unit, values) =>
      createImport(unit, values, { column: { name: 'Air temperature', unit } });
    const [file] = await exportReadingFiles([
      createProbe('°F', [32.9, 32.018]),
      createProbe('°C', [1]),
    ]);
    assert.deepEqual(listCells(file, 2).sort(), ['0.01', '0.5', '1']);
  });

  it('keeps text as text, whether a spreadsheet splits at commas or semicolons', async () => {
    const imports = [
      createImport('=file', [0], {
        columns: [
          { name: '=A1;+B1; @C1', unit: '-D1' },
          { name: 'Variety', unit: '', categories: ['=1+1'] },
        ],
      }),
    ];
    const text = (await exportReadingFiles(imports)).flatMap(listLines).join('\n');
    assert.ok(text.includes(",'=A1;'+B1;' @C1,0,'-D1,,,'=file.csv,'=file"));
    assert.ok(text.includes(",Variety,'=1+1,"));

    const workbooks = await exportReadingFiles(imports, { format: 'xlsx' });
    const [row] = await readSheetRecords(
      workbooks.find(({ name }) => name.includes('labels')).bytes,
    );
    assert.deepEqual([row.value, row.file], ['=1+1', '=file.csv']);
  });

  it('splits between days, and within a day only if it must', async () => {
    const [firstFile] = await exportReadingFiles([
      createImport('a', range(100_001), { intervalMs: 60_000 }),
    ]);
    assert.equal(countRows(firstFile) % 1440, 0);
    const rowCounts = (
      await exportReadingFiles([createImport('a', range(100_001), { intervalMs: 100 })])
    ).map(countRows);
    assert.deepEqual(rowCounts, [100_000, 1]);
  });

  it('splits at the size limit, counted in UTF-8 bytes', async () => {
    const files = await exportReadingFiles([
      createImport('a', range(45_000), { column: { name: 'ő'.repeat(100) } }),
    ]);
    assert.equal(sum(files, countRows), 45_000);
    assert.ok(files.every(({ bytes }) => bytes.length <= MAX_TEXT_FILE_BYTES));
  });

  it('splits at the limits of metrics and devices', async () => {
    const columns = range(101).map((index) => ({ name: `Probe ${index}` }));
    assert.deepEqual(
      (await exportReadingFiles([createImport('a', [1], { columns })])).map(countRows),
      [100, 1],
    );
    const imports = range(51).map((index) => createImport(`probe${index}`, [1]));
    assert.deepEqual((await exportReadingFiles(imports)).map(countRows), [50, 1]);
  });
});

describe('formatDecimal', () => {
  it('removes rounding errors and nothing else', () => {
    assert.deepEqual([8.03 * 1000, 0.1 + 0.2, Math.fround(8.03)].map(formatDecimal), [
      '8030',
      '0.3',
      '8.03',
    ]);
    for (const value of [Math.PI, 2 ** -14, 2 ** 53 - 1, 1234567.125, 9.99999999999999]) {
      assert.equal(formatDecimal(value), String(value));
    }
  });

  it('keeps every decimal of up to 15 digits', () => {
    const digits = fc.bigInt({ min: 1n - 10n ** 15n, max: 10n ** 15n - 1n });
    const property = fc.property(digits, fc.integer({ min: -20, max: 5 }), (mantissa, exponent) => {
      const value = Number(`${mantissa}e${exponent}`);
      return Number(formatDecimal(value)) === value;
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

describe('createExportWriter', () => {
  function createWriter(yieldControl = async () => {}) {
    const pieces = [];
    return {
      pieces,
      ...createExportWriter({ writeBytes: (bytes) => pieces.push(bytes), yieldControl }),
    };
  }

  async function writeFiles(paths) {
    const writer = createWriter();
    for (const path of paths) await writer.addBase64File(path, '/9j/4A==');
    const fileType = await writer.finishExport();
    return { extension: fileType?.extension, bytes: new Uint8Array(Buffer.concat(writer.pieces)) };
  }

  it('writes nothing, a single file, or an archive', async () => {
    const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
    assert.deepEqual(await writeFiles([]), { extension: undefined, bytes: new Uint8Array(0) });
    assert.deepEqual(await writeFiles(['a.jpg']), { extension: 'jpg', bytes });
    const archive = await writeFiles(['a.jpg', 'photos/b.jpg']);
    assert.equal(archive.extension, 'zip');
    assert.deepEqual({ ...unzipSync(archive.bytes) }, { 'a.jpg': bytes, 'photos/b.jpg': bytes });
  });

  it('writes an endless file as it is generated, until it is stopped', async () => {
    function* generateRows() {
      for (let index = 0; ; index++) yield `${Math.sin(index)}\n`;
    }
    const writer = createWriter(async () => {
      if (writer.pieces.length === 2) throw new Error('stopped');
    });
    await writer.addFile('a.csv', 'first');
    await assert.rejects(writer.addFile('b.csv', generateRows()), /stopped/);
  });

  it('pauses regularly within an archived workbook that compresses well', async () => {
    let rowCount = 0;
    const rowCountsAtPauses = [];
    const writer = createWriter(async () => rowCountsAtPauses.push(rowCount));
    const columns = [{ header: 'Note', getValue: () => ++rowCount && 'Aphids' }];
    await writer.addFile('a.csv', 'first');
    await writer.addFile('b.xlsx', createWorkbook([{ name: 'A', rows: range(20_000), columns }]));
    assert.equal(rowCountsAtPauses.at(-1), 20_000);
    assert.ok(pairs(rowCountsAtPauses).every(([before, after]) => after - before < 1000));
  });
});

describe('forEachPrefetched', () => {
  it('consumes in order, and loads no further ahead than asked', async () => {
    const steps = [];
    const loadValue = async (item) => steps.push(`load ${item}`) && item;
    await forEachPrefetched([1, 2, 3], loadValue, (value) => steps.push(`consume ${value}`), 2);
    assert.deepEqual(steps, ['load 1', 'load 2', 'consume 1', 'load 3', 'consume 2', 'consume 3']);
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
