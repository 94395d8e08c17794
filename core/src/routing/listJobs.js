import { extent, flatGroup, sum } from 'd3-array';
import { isMapDataset } from '../datasets/index.js';
import { listOperations } from '../operations/listOperations.js';
import { countRepeatsOnce } from './countRepeatsOnce.js';

function sumTotals(pieces) {
  const totalsList = countRepeatsOnce(pieces.filter(({ totals }) => totals));
  if (totalsList.length === 0) return null;
  const [{ amountUnit }] = totalsList;
  return {
    amountUnit,
    amount: sum(totalsList, (totals) => (totals.amountUnit === amountUnit ? totals.amount : 0)),
    areaHa: sum(totalsList, ({ areaHa }) => areaHa),
    isEstimate: totalsList.some(({ isEstimate }) => isEstimate),
  };
}

/**
 * Groups results of `describePiece`, each with its `field`, into the rows of a batch's table: one
 * for each operation and product on a field, however many files and machines it took, and one
 * for a day's maps.
 */
export function listJobs(allPieces) {
  const pieceGroups = flatGroup(
    allPieces,
    ({ field }) => field,
    ({ productName }) => productName,
    (piece) => isMapDataset(piece) && piece.dayKeys[0],
  );
  return pieceGroups.flatMap(([field, productName, , fieldPieces]) => {
    // A piece that spans two operations is listed with the first.
    const unlistedPieces = new Set(fieldPieces);
    const datasets = fieldPieces.map((piece, id) => ({
      ...piece,
      id,
      workedAreaHa: piece.totals?.areaHa,
    }));
    return listOperations(datasets, field.areaHa)
      .map(({ datasetIds }) =>
        datasetIds
          .map((index) => fieldPieces[index])
          .filter((piece) => unlistedPieces.delete(piece)),
      )
      .filter((pieces) => pieces.length > 0)
      .map((pieces) => {
        const [firstDayKey, lastDayKey] = extent(pieces.flatMap(({ dayKeys }) => dayKeys));
        return {
          field,
          pieces,
          operationType: pieces[0].operationType,
          firstDayKey,
          lastDayKey,
          productName,
          cropName: pieces.find(({ cropName }) => cropName)?.cropName ?? null,
          rowCount: sum(pieces, ({ rowCount }) => rowCount),
          totals: sumTotals(pieces),
        };
      });
  });
}
