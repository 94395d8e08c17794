import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { MAX_FIELD_NAME_LENGTH, PALETTES, REPORT_LIMITS, reportSchema } from '@barazda/core';
import { createRectangle } from '../../../test/support/passRows.js';
import { createReportPdf } from './createReportPdf.js';

test('a field takes one page, with every table full of the longest texts', async () => {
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
    jobs: createTable(5, REPORT_LIMITS.jobRowCount),
  };
  const report = reportSchema.validateSync({
    title: '',
    footer: '',
    noDataLabel: 'No data',
    pages: [page, page],
  });
  const pdf = atob(await createReportPdf(report, [field, field]));
  assert.equal(pdf.match(/\/Type \/Page\n/g).length, 2);

  const streams = Array.from(pdf.matchAll(/\nstream\n(.*?)\nendstream/gs), ([, content]) =>
    inflateSync(Buffer.from(content, 'latin1')),
  );
  const textBaselines = new Set(streams.join().match(/\S+(?= Tm\n)/g));
  assert.ok(textBaselines.size > REPORT_LIMITS.jobRowCount + REPORT_LIMITS.sectionRowCount);
});
