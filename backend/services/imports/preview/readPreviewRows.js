import { createCellCounts, formatRejection, readPartRows } from '../parsing/rows/readPartRows.js';

const PREVIEW_ROW_COUNT = 10;

function describeRow({ line, timeMs, longitude, latitude, columns, values }, fixedPosition) {
  return {
    line,
    timestamp: new Date(timeMs).toISOString(),
    position: Number.isNaN(longitude) ? fixedPosition : [longitude, latitude],
    readings: columns.flatMap(({ name, unit, categories }, index) =>
      categories || Number.isNaN(values[index]) ? [] : { metric: name, unit, value: values[index] },
    ),
  };
}

/** Returns the first rows as the import reads them, each with `readings` or a `rejection`. */
export async function readPreviewRows({ table, mapping }) {
  const previewRows = [];
  for (const part of table.parts) {
    if (previewRows.length === PREVIEW_ROW_COUNT) break;
    await readPartRows({ table, part, mapping, counts: createCellCounts() }, (row, rejection) => {
      const { line } = row;
      previewRows.push(
        rejection
          ? { line, rejection: formatRejection({ line, ...rejection }) }
          : describeRow(row, mapping.fixedPosition),
      );
      return previewRows.length < PREVIEW_ROW_COUNT;
    });
  }
  return previewRows;
}
