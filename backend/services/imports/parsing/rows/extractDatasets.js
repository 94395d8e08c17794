import { DomainError } from '@barazda/core';
import { sum } from 'd3-array';
import { assertMetricCount, assertReadingCount } from '../limits.js';
import { assertUsableMapping, createMissingColumnError } from '../mapping/assertUsableMapping.js';
import { findRoleIndexes } from '../mapping/columnValues.js';
import {
  MACHINE_OPERATION_TYPES,
  buildDatasets,
  hasTooManyCategories,
  hasValues,
} from './buildDatasets.js';
import { createRowCollector } from './createRowCollector.js';
import { createCellCounts, formatRejection, getPartMapping, readPartRows } from './readPartRows.js';

const MAX_LISTED_REJECTIONS = 100;
/** Categories take half the room of numbers, and a few come with every machine file. */
const FREE_CATEGORY_COLUMN_COUNT = 4;

function createNoReadingsError({ rowsOk, rowsRejected, rejectedRows, rejectionCounts }) {
  if (rowsOk > 0 || rowsRejected === 0)
    return new DomainError('noReadings', 'Every value in the file is missing.');
  const [{ line, reason, value }] = rejectedRows;
  return new DomainError(
    'allRowsRejected',
    `All ${rowsRejected} rows were rejected. Line ${line}: ${reason}${value ? ` "${value}"` : ''}.`,
    { rowsRejected, rejectedRows, rejectionCounts },
  );
}

export function countStoredValues(part, mapping) {
  const { columns } = getPartMapping(part, mapping);
  const categoryCount = Math.max(
    0,
    findRoleIndexes(columns, 'category').length - FREE_CATEGORY_COLUMN_COUNT,
  );
  return part.rowCount * (findRoleIndexes(columns, 'measurement', 'value').length + categoryCount);
}

function countMetrics(datasets) {
  const metricColumns = datasets
    .flatMap(({ columns }) => columns)
    .filter((column) => !column.categories && hasValues(column));
  return new Set(metricColumns.map(({ name, unit }) => `${name}\n${unit}`)).size;
}

/** Applies the mapping to every row of a file from `openDataFile`, one part at a time. */
export async function extractDatasets({ table, mapping, missingColumn, isStandardFormat }) {
  if (missingColumn) throw createMissingColumnError(missingColumn);
  // A zone map may have classes only.
  const isZoneMap = table.parts.some(({ readShapes }) => readShapes);
  assertUsableMapping(mapping, isZoneMap);
  assertReadingCount(sum(table.parts, (part) => countStoredValues(part, mapping)));
  const isSingleGroup = findRoleIndexes(mapping.columns, 'value', 'device').length === 0;
  const counts = createCellCounts();
  const tally = { rowsOk: 0, rowsRejected: 0, rejectedRows: [], rejectionCounts: {} };
  const datasets = [];
  const skippedColumnNames = new Set();

  for (const part of table.parts) {
    const shapes = await part.readShapes?.(mapping.coordinateSystem);
    const collector = createRowCollector({ maxRowCount: part.rowCount, isSingleGroup, shapes });
    await readPartRows({ table, part, mapping, counts }, (row, rejection) => {
      // A long file's row without a value still says that the device was logging at that time.
      if (!rejection || (rejection.reason === 'missingValue' && row.columns)) collector.addRow(row);
      if (!rejection) {
        tally.rowsOk++;
        return;
      }
      tally.rejectionCounts[rejection.reason] = (tally.rejectionCounts[rejection.reason] ?? 0) + 1;
      if (++tally.rowsRejected <= MAX_LISTED_REJECTIONS) {
        tally.rejectedRows.push(formatRejection({ line: row.line, ...rejection }));
      }
    });
    const groups = collector.finishGroups();
    for (const { name } of groups.flatMap(({ columns }) => columns).filter(hasTooManyCategories)) {
      skippedColumnNames.add(name);
    }
    const partDatasets = buildDatasets(groups, { part, mapping, isStandardFormat });
    assertMetricCount(countMetrics(partDatasets));
    datasets.push(...partDatasets);
  }

  if ((isZoneMap ? datasets.length : countMetrics(datasets)) === 0)
    throw createNoReadingsError(tally);
  const isMachineFile = datasets.some(
    ({ taskKey, operationType }) => taskKey || MACHINE_OPERATION_TYPES.includes(operationType),
  );
  return {
    ...tally,
    ...counts,
    firstInvalidValue: counts.firstInvalidValue && formatRejection(counts.firstInvalidValue),
    skippedColumnNames: [...skippedColumnNames],
    kind: isMachineFile ? 'machine' : 'sensor',
    datasets,
  };
}
