import { computeCentroid, proposeFields, routeDatasets } from '@barazda/core';
import { group, sum } from 'd3-array';
import { findTimeZone } from '../../fields/findTimeZone.js';

const NAME_FORMATS = { en: (number) => `Field ${number}`, hu: (number) => `${number}. tábla` };

/** The existing `fields`, and those that `files` from `readBatchFiles` need beside them. */
export async function addNewFields(files, fields, locale = 'en') {
  const addTimeZone = async (field) => ({
    ...field,
    timeZone: field.timeZone ?? (await findTimeZone(computeCentroid(field.boundary))),
  });
  return Promise.all(proposeFields(files, fields, NAME_FORMATS[locale]).map(addTimeZone));
}

/** Returns `files` with the `pieces` that their datasets have on `fields`, and the rows left over. */
export function routeBatchFiles(files, fields) {
  const piecesByDataset = group(
    routeDatasets(
      files.flatMap(({ datasets }) => datasets),
      fields,
    ),
    ({ dataset }) => dataset,
  );
  return files.map((file) => {
    const pieces = file.datasets.flatMap((dataset) => piecesByDataset.get(dataset) ?? []);
    const unmatchedRowCount =
      sum(file.datasets, ({ rowCount }) => rowCount) -
      sum(pieces, ({ rowIndexes }) => rowIndexes.length);
    return { ...file, pieces, unmatchedRowCount };
  });
}
