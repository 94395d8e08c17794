import { DomainError } from '@barazda/core';
import { assertUsableMapping, createMissingColumnError } from '../mapping/assertUsableMapping.js';
import { createRowReader, formatRejection } from './createRowReader.js';
import { createSeriesCollector } from './createSeriesCollector.js';

const MAX_LISTED_REJECTIONS = 100;

function createNoReadingsError({ rowsOk, rowsRejected, rejectedRows, rejectionCounts }) {
  if (rowsOk > 0) return new DomainError('noReadings', 'Every value in the file is missing.');
  const [{ line, reason, value }] = rejectedRows;
  return new DomainError(
    'allRowsRejected',
    `All ${rowsRejected} rows were rejected. Line ${line}: ${reason}${value ? ` "${value}"` : ''}.`,
    { rowsRejected, rejectedRows, rejectionCounts },
  );
}

/** Applies the mapping to every row of a file from `openDataFile`. */
export async function extractReadings({ table, mapping, missingColumn }) {
  if (missingColumn) throw createMissingColumnError(missingColumn);
  assertUsableMapping(mapping);
  const collector = createSeriesCollector(table.maxRowCount);
  const { readRow, counts } = await createRowReader(table, mapping, collector);
  const tally = { rowsOk: 0, rowsRejected: 0, rejectedRows: [], rejectionCounts: {} };

  table.forEachRow((cells, line) => {
    const rejection = readRow(cells, line);
    if (!rejection) {
      tally.rowsOk++;
      return;
    }
    tally.rejectionCounts[rejection.reason] = (tally.rejectionCounts[rejection.reason] ?? 0) + 1;
    if (++tally.rowsRejected <= MAX_LISTED_REJECTIONS) {
      tally.rejectedRows.push(formatRejection({ line, ...rejection }));
    }
  });

  const series = collector.finishSeries();
  if (series.length === 0) throw createNoReadingsError(tally);
  const firstInvalidValue = counts.firstInvalidValue && formatRejection(counts.firstInvalidValue);
  return { ...tally, ...counts, firstInvalidValue, series };
}
