import { createRowReader, formatRejection } from '../parsing/rows/createRowReader.js';

const PREVIEW_ROW_COUNT = 10;

/** Returns the first rows as the import reads them, each with `readings` or a `rejection`. */
export async function readPreviewRows({ table, mapping }) {
  let readings = [];
  const { readRow, row } = await createRowReader(table, mapping, {
    getSeries: (metric, unit) => ({ metric, unit }),
    addReading: (series, _row, value) => readings.push({ ...series, value }),
  });

  const previewRows = [];
  table.forEachRow((cells, line) => {
    readings = [];
    const rejection = readRow(cells, line);
    previewRows.push(
      rejection
        ? { line, rejection: formatRejection({ line, ...rejection }) }
        : {
            line,
            timestamp: new Date(row.timeMs).toISOString(),
            position: Number.isNaN(row.longitude) ? null : [row.longitude, row.latitude],
            readings,
          },
    );
    return previewRows.length < PREVIEW_ROW_COUNT;
  });
  return previewRows;
}
