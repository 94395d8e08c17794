import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
  readDataFixture,
} from '../../../../test/fixtures/data/index.js';
import { createArchive } from '../../../../test/fixtures/data/machineFiles.js';

test('only the sheets with readings are offered', async () => {
  const bytes = readDataFixture('three-sheets.xlsx');
  const { ambiguities } = await parseContent(bytes);
  assert.deepEqual(ambiguities[0].candidates, [{ value: 'North' }, { value: 'South' }]);
  const result = await parseContent(bytes, { mapping: { tableName: 'South' } });
  assert.deepEqual(
    [getValuesByMetric(result), getTimestamps(result)],
    [{ 'Rain [mm]': [7] }, ['2026-05-01T10:30:00Z']],
  );
});

test('a zipped text file is found among notes and macOS metadata', async () => {
  const result = await parseContent(
    createArchive({
      'readme.txt': 'Station 1\nNorth\nside\n',
      'empty.txt': '\n',
      '__MACOSX/._rain.csv': '\0\0',
      'rain.csv': 'Date,Rain\n2026-05-01,4',
    }),
  );
  assert.deepEqual([getValuesByMetric(result), result.ambiguities], [{ Rain: [4] }, []]);
});

test('an archive that declares over 1 GB is refused with the figure', async () => {
  const archive = createArchive({ 'rain.csv': 'Date,Rain' });
  const declaredSizeOffset = archive.indexOf('PK\u0001\u0002') + 24;
  archive.writeUInt32LE(1025 * 1024 * 1024, declaredSizeOffset);
  await assert.rejects(parseContent(archive), {
    reason: 'archiveTooLarge',
    message: /1025 MB.*1024 MB/,
  });
});

test('a workbook that would exhaust the memory is refused with its size', () => {
  const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
  return assert.rejects(parseContent(Buffer.from(archive)), {
    reason: 'archiveTooLarge',
    details: { sizeMb: 101, limitMb: 100 },
  });
});

test('a stray cell in the last column is refused before every row is padded to it', () => {
  const archive = createArchive({
    'xl/workbook.xml': '',
    'xl/worksheets/sheet1.xml': '<c r="XFD20000"><v>1</v></c><c r="A99999" s="1"/>',
  });
  return assert.rejects(parseContent(archive), {
    reason: 'tableTooLarge',
    details: { rowCount: 20000, columnCount: 16384, limit: 5_000_000 },
  });
});
