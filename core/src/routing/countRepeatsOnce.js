import { maskRepeatedRows } from '../datasets/masks.js';
import { createLocalFrame } from '../geometry/index.js';
import { sumValues } from '../operations/arrays.js';
import { findRepeatedLogs } from '../operations/findRepeatedLogs.js';
import { measureRows } from '../operations/measureRows.js';
import { listRateColumns } from '../operations/operationColumns.js';
import { readPiece } from './routeDatasets.js';

/** Sets the flagged `values` to zero, and returns the share of their sum that remains. */
function clearMaskedValues(values, maskFlags) {
  const share = 1 - (sumValues(values, maskFlags) / sumValues(values) || 0);
  for (let row = 0; row < values.length; row++) if (maskFlags[row]) values[row] = 0;
  return share;
}

/**
 * The `totals` of one job's described `pieces` as its card will count them: without the rows that
 * another `file` masks, and without a file that is another export of the others.
 */
export function countRepeatsOnce(pieces) {
  if (pieces.every(({ file }) => file === pieces[0].file))
    return pieces.map(({ totals }) => totals);
  const frame = createLocalFrame(pieces[0].dataset.bounds);
  const logs = [];
  for (const piece of pieces) {
    const dataset = readPiece(piece);
    const { times, longitudes, latitudes, deviceId } = dataset;
    const measures = measureRows(dataset, listRateColumns(dataset)[0], frame);
    const maskFlags = new Uint8Array(times.length);
    const maskingLogs = logs.filter(
      (log) => log.importId !== piece.file && log.deviceId === deviceId,
    );
    if (maskingLogs.length > 0) maskRepeatedRows(dataset, maskingLogs, maskFlags);
    logs.push({
      importId: piece.file,
      deviceId,
      times,
      longitudes,
      latitudes,
      measures,
      hasTotals: Boolean(dataset.totals),
      totals: {
        ...piece.totals,
        amount: piece.totals.amount * clearMaskedValues(measures.amounts, maskFlags),
        areaHa: piece.totals.areaHa * clearMaskedValues(measures.areasHa, maskFlags),
      },
    });
  }
  const repeatedLogs = findRepeatedLogs(logs, pieces[0].operationType);
  return logs.filter((log) => !repeatedLogs.includes(log)).map(({ totals }) => totals);
}
