import { concatBytes } from '@noble/hashes/utils.js';
import { createWorkbook } from '../exports/createWorkbook.js';
import { createColumnFactories } from '../exports/sheetColumns.js';

/** The bytes of an XLSX list of a plan's `markers`. With result columns added, it can be uploaded. */
export function createLabTable({ field, markers, translate }) {
  const { createTextColumn, createPositionColumns } = createColumnFactories({ translate });
  const columns = [
    { header: translate('soil.plans.sampleColumn'), getValue: ({ name }) => name, width: 20 },
    createTextColumn('field', () => field.name),
    ...createPositionColumns(({ geometry }) => geometry.coordinates),
    createTextColumn('note', ({ note }) => note, 30),
  ];
  const sheet = { name: translate('soil.plans.sheetName'), rows: markers, columns };
  return concatBytes(...createWorkbook([sheet]));
}
