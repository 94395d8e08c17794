import { getQuantity } from '../quantities/index.js';
import { listRecordTypes } from '../records/recordTypes.js';
import { formatDecimal } from './formatDecimal.js';

/** A full copy holds the documents of every collection that is not listed here. */
const UNCOPIED_COLLECTIONS = [
  // These are exported in another form.
  'fields',
  'photos',
  'readings',
  // The files that the user uploaded: their readings and settings are exported.
  'uploads',
  'uploadParts',
  'importBatches',
  // The server derives these or keeps them for itself.
  'gridCells',
  'cellValues',
  'weatherCache',
  'weatherAreas',
  'fieldDigests',
  'quotas',
  'teamGrants',
];

/** The record types whose documents a full copy holds for each 'field' or for the 'user'. */
export const listCopiedRecordTypes = (parent) =>
  listRecordTypes(
    (type) => type.parent === parent && !UNCOPIED_COLLECTIONS.includes(type.collectionName),
  );

const removeNoise = (_key, value) =>
  typeof value === 'number' ? Number(formatDecimal(value)) : value;

function describeDataset({ blocks, dayRuns, timeRuns, columns, totals, ...dataset }) {
  return {
    ...dataset,
    columns: columns.map(({ dayRuns: columnDayRuns, mean, ...column }) => column),
    totals: Object.entries(totals ?? {}).map(([quantityId, value]) => ({
      quantityId,
      value,
      unit: getQuantity(quantityId)?.unit,
    })),
  };
}

/** A finished import with its settings and datasets as plain JSON, without its storage layout. */
export function describeImportForCopy({ manifest, mapping, uploaderMapping, ...record }) {
  return {
    ...record,
    mapping: mapping && JSON.parse(mapping),
    uploaderMapping: uploaderMapping && JSON.parse(uploaderMapping),
    datasets: JSON.parse(JSON.stringify(manifest.datasets.map(describeDataset), removeNoise)),
  };
}
