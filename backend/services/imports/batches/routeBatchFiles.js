import {
  DomainError,
  MAX_MACHINE_ROWS,
  computeCentroid,
  isMapDataset,
  proposeFields,
  readPiece,
  routeDatasets,
} from '@barazda/core';
import { group, sum } from 'd3-array';
import { findTimeZone } from '../../fields/findTimeZone.js';
import { createMapResult } from '../parsing/maps/mapResults.js';
import { requireDomainError } from './readBatchFiles.js';

const NAME_FORMATS = { en: (number) => `Field ${number}`, hu: (number) => `${number}. tábla` };

/** The existing `fields`, and those that `files` from `readBatchFiles` need beside them. */
export async function addNewFields(files, fields, locale = 'en') {
  const addTimeZone = async (field) => ({
    ...field,
    timeZone: field.timeZone ?? (await findTimeZone(computeCentroid(field.boundary))),
  });
  return Promise.all(proposeFields(files, fields, NAME_FORMATS[locale]).map(addTimeZone));
}

/** Reads a raster's window around each field. `rowCount` pixels of the upload are in memory. */
async function routeRaster(file, fields, rowCount) {
  if (rowCount > MAX_MACHINE_ROWS) {
    const message = `The upload's other maps have ${rowCount} pixels; the limit is ${MAX_MACHINE_ROWS}.`;
    throw new DomainError('batchTooLarge', message);
  }
  const windows = await file.readWindows(fields.map(({ boundary }) => boundary));
  const pieces = windows
    .flatMap((dayDatasets, index) => routeDatasets(dayDatasets, [fields[index]]))
    .map((piece) => ({
      ...piece,
      dataset: readPiece(piece),
      rowIndexes: piece.rowIndexes.map((_, row) => row),
    }));
  const { datasets, ...result } = createMapResult(pieces.map(({ dataset }) => dataset));
  return { ...file, datasets, result, pieces, unmatchedRowCount: 0 };
}

function addPieces(file, piecesByDataset) {
  const countUnmatchedRows = (dataset) => {
    const pieces = piecesByDataset.get(dataset) ?? [];
    // A map is expected to reach beyond its fields, and one row can lie on several.
    if (isMapDataset(dataset) && pieces.length > 0) return 0;
    return dataset.rowCount - sum(pieces, ({ rowIndexes }) => rowIndexes.length);
  };
  return {
    ...file,
    pieces: file.datasets.flatMap((dataset) => piecesByDataset.get(dataset) ?? []),
    unmatchedRowCount: sum(file.datasets, countUnmatchedRows),
  };
}

/**
 * Resolves to `files` with the `pieces` that their datasets have on `fields`, and the rows left
 * over. A map that covers no field gets an `error`.
 */
export async function routeBatchFiles(files, fields) {
  const datasets = files.flatMap((file) => (file.readWindows ? [] : file.datasets));
  const piecesByDataset = group(routeDatasets(datasets, fields), ({ dataset }) => dataset);
  const routedFiles = [];
  let pixelCount = 0;
  for (const parsedFile of files) {
    let file = addPieces(parsedFile, piecesByDataset);
    if (file.readWindows) {
      file = await routeRaster(file, fields, pixelCount).catch((error) => ({
        ...file,
        error: requireDomainError(error),
      }));
      pixelCount += file.result.rowsOk;
    }
    if (file.pieces.length === 0 && (file.readWindows || file.datasets.some(isMapDataset)))
      file.error ??= new DomainError('mapOutsideFields', 'The map covers none of the fields.');
    routedFiles.push(file);
  }
  return routedFiles;
}
