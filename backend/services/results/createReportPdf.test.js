import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { MAX_FIELD_NAME_LENGTH, PALETTES, REPORT_LIMITS, reportSchema } from '@barazda/core';
import { sum } from 'd3-array';
import { createRectangle } from '../../../test/support/passRows.js';
import { createReportPdf } from './createReportPdf.js';

/** Two fields with `jobRows`, and with every other table full of the longest texts. */
async function renderFullPages(jobRows) {
  const text = 'Wő ŰM '.repeat(40).slice(0, REPORT_LIMITS.textLength);
  const createTable = (columnCount, rowCount) => ({
    title: text,
    rows: Array(rowCount).fill(Array(columnCount).fill(text)),
  });
  const field = {
    name: text.slice(0, MAX_FIELD_NAME_LENGTH),
    boundary: createRectangle(0, 200),
    cellSizeM: 25,
  };
  const page = {
    fieldId: 'north',
    subtitle: text,
    map: { title: text, classes: '0123456.'.repeat(8), colors: PALETTES.viridis, labels: [text] },
    rotation: createTable(2, REPORT_LIMITS.rotationRowCount),
    sections: [10, 10, REPORT_LIMITS.sectionRowCount - 26].map((count) => createTable(2, count)),
    jobs: { title: text, rows: jobRows },
  };
  const report = reportSchema.validateSync({
    title: '',
    footer: '',
    noDataLabel: 'No data',
    pages: [page, page],
  });
  const pdf = atob(await createReportPdf(report, [field, field]));
  const streams = Array.from(pdf.matchAll(/\nstream\n(.*?)\nendstream/gs), ([, content]) =>
    inflateSync(Buffer.from(content, 'latin1')),
  );
  return {
    pageCount: pdf.match(/\/Type \/Page\n/g).length,
    lineCount: sum(streams, (stream) => new Set(String(stream).match(/\S+(?= Tm\n)/g)).size),
  };
}

const TANK_MIX_ROW = [
  '2026. máj. 4.',
  'Permetezés',
  'Gombaölő 1,5 l/ha · Rovarölő 0,2 l/ha · Hatásfokozó 0,1 l/ha',
  '12 ha',
];

test('a field with 26 tank mixes takes one page, and further jobs continue on the next', async () => {
  const full = await renderFullPages(Array(26).fill(TANK_MIX_ROW));
  assert.equal(full.pageCount, 2);
  assert.ok(full.lineCount > 2 * (26 + REPORT_LIMITS.sectionRowCount));

  const overflowing = await renderFullPages(Array(60).fill(TANK_MIX_ROW));
  const footerLineCount = 1;
  assert.deepEqual(overflowing, {
    pageCount: 4,
    lineCount: full.lineCount + 2 * (60 - 26 + footerLineCount),
  });
});
