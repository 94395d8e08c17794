import { describeColumns, getNoonMs, selectDatasetRows } from '@barazda/core';
import { groups, range } from 'd3-array';

/** One dataset for each `dayKey` of a raster's columns, with the pixels that have a value then. */
export function splitDays(dataset, timeZone) {
  return groups(dataset.columns, ({ dayKey }) => dayKey).flatMap(([dayKey, dayColumns]) => {
    const columns = describeColumns(dayColumns.map(({ dayKey: _, ...column }) => column));
    if (!dayKey) return { ...dataset, columns };
    const rowIndexes = range(dataset.rowCount).filter((row) =>
      columns.some(({ values }) => !Number.isNaN(values[row])),
    );
    const day = selectDatasetRows({ ...dataset, columns }, rowIndexes);
    day.times.fill(getNoonMs(dayKey, timeZone));
    return rowIndexes.length > 0 ? day : [];
  });
}
