import { describePiece, findFirstRow, matchEarlierData, readPiece } from '@barazda/core';
import { groups, sort } from 'd3-array';

/** Shared by machines, so that a later export hides the rows that it repeats. */
const MACHINE_DEVICE_ID = 'machines';
/** Before simplification, for all tracks of the map together and for one of them. */
const MAX_TRACK_POINT_COUNTS = { total: 150_000, piece: 5000 };

function describePieces(files, describeRows) {
  const pieceCount = files.flatMap(({ pieces }) => pieces).length;
  const { total, piece: maxPointCount } = MAX_TRACK_POINT_COUNTS;
  const pointCount = Math.min(maxPointCount, total / pieceCount);
  return files.flatMap((file) => {
    const firstRows = new Map(file.datasets.map((dataset) => [dataset, findFirstRow(dataset)]));
    return file.pieces.map((piece) => ({
      ...piece,
      ...describeRows(readPiece(piece), piece.field, pointCount),
      file,
      fileHash: file.fileHash,
      fileFirstRow: firstRows.get(piece.dataset),
      isUndated: Boolean(file.draft.mapping.fixedDayKey),
    }));
  });
}

/** A job is known by its rows. Other data, and rows that are still in question, by their file. */
function matchPiece(piece, earlierDatasets) {
  const { fileHash, taskKey, file } = piece;
  const earlier =
    fileHash &&
    (!taskKey || file.status === 'question') &&
    earlierDatasets.find((dataset) => dataset.fileHash === fileHash && dataset.file !== file);
  return earlier
    ? { status: 'existing', earlier }
    : matchEarlierData(piece, earlierDatasets, piece);
}

/**
 * The described pieces of routed `files`, in their order, each compared with its field's
 * `loadEarlierDatasets(field)`. Of two copies of a job in the files, only the longer one is returned.
 * A caller that shows no table passes `identifyPiece` as `describeRows`.
 */
export async function matchPieces(files, loadEarlierDatasets, describeRows = describePiece) {
  const pieces = describePieces(files, describeRows);
  async function matchFieldPieces([field, fieldPieces]) {
    const storedDatasets = await loadEarlierDatasets(field);
    const acceptedPieces = [];
    for (const piece of sort(
      fieldPieces,
      ({ rowCount }) => -rowCount,
      ({ dataset }) => !dataset.totals,
    )) {
      const repeat = matchPiece(piece, acceptedPieces);
      if (repeat.status === 'existing' || (repeat.earlier && piece.hasTotals)) continue;
      const { maskKeys, ...match } = matchPiece(piece, storedDatasets);
      const product = Buffer.from(piece.productName ?? '')
        .toString('base64url')
        .slice(0, 80);
      const ownKeys = piece.taskKey && {
        taskKey: piece.taskKey + product,
        deviceId: MACHINE_DEVICE_ID + product,
      };
      Object.assign(piece, match, { maskKeys: { ...ownKeys, ...repeat.maskKeys, ...maskKeys } });
      if (piece.file.status !== 'question') acceptedPieces.push({ ...piece, ...piece.maskKeys });
    }
  }
  await Promise.all(groups(pieces, ({ field }) => field).map(matchFieldPieces));
  return pieces.filter(({ status }) => status);
}
