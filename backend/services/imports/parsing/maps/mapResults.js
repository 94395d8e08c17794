import { DomainError, isMapDataset, readPiece, routeDatasets } from '@barazda/core';
import { sum } from 'd3-array';
import { createCellCounts } from '../rows/readPartRows.js';

/** What `extractDatasets` returns, for map `datasets` that came from no table. */
export const createMapResult = (datasets) => ({
  ...createCellCounts(),
  rowsOk: sum(datasets, ({ rowCount }) => rowCount),
  rowsRejected: 0,
  rejectedRows: [],
  rejectionCounts: {},
  skippedColumnNames: [],
  kind: datasets.some(({ operationType }) => !['imagery', 'survey'].includes(operationType))
    ? 'machine'
    : 'sensor',
  datasets,
});

/** The `result` of a map file with only what lies at `boundary`. Any other result is unchanged. */
export function cutMapsToField(result, boundary) {
  if (!result.datasets.every(isMapDataset)) return result;
  const datasets = routeDatasets(result.datasets, [{ boundary }]).map(readPiece);
  if (datasets.length === 0)
    throw new DomainError('mapOutsideField', 'The map has no values on the field.');
  return { ...result, rowsOk: sum(datasets, ({ rowCount }) => rowCount), datasets };
}
