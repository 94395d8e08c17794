import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { COLUMN_ROLES, DomainError, mappingSchema } from '@barazda/core';
import fc from 'fast-check';
import {
  parseContent,
  readDataFixture,
  STANDARD_HEADER,
} from '../../../../test/fixtures/data/index.js';
import { createArchiveReader, packArchive } from '../../files/archive.js';
import { parseNumber } from './cells/numbers.js';

const OPTIONS = { seed: 20260501, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200) };

// Archives are stored uncompressed, so that a changed byte reaches the format reader.
const FIXTURES = readdirSync(new URL('../../../../test/fixtures/data/', import.meta.url))
  .filter((fileName) => /\.(csv|txt|dat|xlsx|zip)$/.test(fileName))
  .map(readDataFixture)
  .map((bytes) => (bytes.indexOf('PK') === 0 ? packArchive(createArchiveReader()(bytes)) : bytes));

test('parseNumber agrees with Number on decimal text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^-?\d{1,12}(\.\d{1,12})?$/), (text) => {
      assert.equal(parseNumber(text, '.'), Number(text));
      assert.equal(parseNumber(text.replace('.', ','), ','), Number(text));
    }),
    { ...OPTIONS, numRuns: 10 * OPTIONS.numRuns },
  );
});

test('a corrupted file gives valid readings or a DomainError', () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\t\n\r.-:/ 09')));
  const mutations = fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(fc.nat(FIXTURES.length - 1), mutations, async (fixtureIndex, changes) => {
      const bytes = Buffer.from(FIXTURES[fixtureIndex]);
      for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
      const result = await parseContent(bytes).catch((error) => {
        if (!(error instanceof DomainError)) throw error;
      });
      if (!result) return;
      await mappingSchema.validate(result.mapping, { strict: true });
      for (const { metric, times, values, latitudes } of result.series) {
        assert.ok(metric && times.every(Number.isFinite) && values.every(Number.isFinite));
        assert.ok(!latitudes.some((latitude) => Math.abs(latitude) > 90));
      }
    }),
    OPTIONS,
  );
});

test('any assignment of roles gives readings or a DomainError', () => {
  const roles = fc.array(fc.constantFrom(...COLUMN_ROLES), { minLength: 6, maxLength: 6 });
  return fc.assert(
    fc.asyncProperty(roles, async (columnRoles) => {
      const columns = columnRoles.map((role, index) => ({ role, name: `Metric ${index}` }));
      await parseContent([STANDARD_HEADER, '2026-05-01T12:00,rain,5,mm,47.1,20.2'], {
        mapping: { columns },
      }).then(
        ({ series }) => assert.ok(series[0].times.every(Number.isFinite)),
        (error) => assert.ok(error instanceof DomainError, error),
      );
    }),
    OPTIONS,
  );
});

test('stray quotes and delimiters never make a row disappear', () => {
  const row = '2026-05-01T12:00:00Z,rain,1.5,mm,47.1,20.2';
  const damagedRow = fc
    .tuple(fc.nat(row.length), fc.constantFrom('', '"', '""', ',"', '",', ',', ';', '\t', ' '))
    .map(([offset, text]) => row.slice(0, offset) + text + row.slice(offset));
  return fc.assert(
    fc.asyncProperty(fc.array(damagedRow, { maxLength: 12 }), async (rows) => {
      const { rowsOk, rowsRejected } = await parseContent([STANDARD_HEADER, ...rows, row]);
      assert.equal(rowsOk + rowsRejected, rows.length + 1);
    }),
    OPTIONS,
  );
});

test('readings survive every combination of delimiter, quoting, decimal mark and title', () => {
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    decimalMark: fc.constantFrom('.', ','),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le'),
    titleLines: fc.subarray(['North, station 1', 'Exported: 2026-05-03', '']),
    isQuoted: fc.boolean(),
  });
  const values = fc.array(
    fc.integer({ min: -9000, max: 900_000 }).map((value) => value / 100),
    { minLength: 1 },
  );
  return fc.assert(
    fc.asyncProperty(dialect, values, async ({ delimiter, ...format }, expected) => {
      const quoteCell = (cell) =>
        format.isQuoted || cell.includes(delimiter) ? `"${cell}"` : cell;
      const rows = expected.map((value) => [
        '2026-05-01 12:00',
        String(value).replace('.', format.decimalMark),
      ]);
      const lines = [['Időpont', 'Hozam (kg/ha)'], ...rows].map((cells) =>
        cells.map(quoteCell).join(delimiter),
      );
      const text = `\ufeff${[...format.titleLines, ...lines].join(format.lineEnding)}`;
      const { series, ambiguities } = await parseContent(Buffer.from(text, format.encoding));
      assert.deepEqual(
        [series[0].metric, [...series[0].values], ambiguities],
        ['Hozam', expected, []],
      );
    }),
    OPTIONS,
  );
});
