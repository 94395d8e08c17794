import { isMapDataset } from '@barazda/core';
import { flatGroup, sort } from 'd3-array';
import { checkPositions } from '../preview/checkPositions.js';

/**
 * Whether an upload that was started from a field is one file for that field alone. Such a file
 * goes straight to its preview, which is all that the table would offer.
 */
export async function isSingleFieldFile({ upload, fields, files, jobs }) {
  const field = fields.find(({ isPreferred }) => isPreferred);
  const [{ datasets, pieces, status, result, error }] = files;
  if (error?.reason === 'mapOutsideFields') return false;
  if (!field || files.length > 1 || status === 'boundaries') return false;
  const isOtherField = ({ field: { id, origin }, dataset }) =>
    id
      ? id !== field.id
      : origin !== 'points' && result.kind === 'machine' && !dataset.isStandardFormat;
  if (pieces.some(isOtherField)) {
    const { boundary } = field;
    return (await checkPositions({ datasets, boundary, loadOtherFields: () => [] }))?.looksSwapped;
  }
  const repeatsJob = ({ taskKey, earlier }) =>
    taskKey && earlier && (earlier.isRouted || earlier.contentHash !== upload.contentHash);
  return !jobs.some((job) => job.pieces.some(repeatsJob));
}

const listMetrics = (rows) =>
  flatGroup(
    rows.flatMap(({ readings }) => readings ?? []),
    ({ metric }) => metric,
    ({ unit }) => unit,
  ).map(([name, unit]) => ({ name, unit }));

function describeFile({ path, name, unit, status, error, draft, result, record, pieces, ...file }) {
  const [fieldId, ...otherIds] = new Set(pieces.map(({ field }) => field.id));
  return {
    path,
    name,
    filePath: unit.path,
    status,
    error: error ? { reason: error.reason, details: error.details ?? {} } : null,
    draft: draft ?? null,
    timeZone: file.timeZone ?? null,
    rows: file.rows ?? [],
    metrics: listMetrics(file.rows ?? []),
    rowsOk: result?.rowsOk ?? 0,
    rowsRejected: result?.rowsRejected ?? 0,
    censoredValueCount: result?.censoredValueCount ?? 0,
    rejectedRows: result?.rejectedRows.slice(0, 5) ?? [],
    unmatchedRowCount: status === 'ready' ? file.unmatchedRowCount : 0,
    mapFieldCount: new Set(
      pieces.filter(({ dataset }) => isMapDataset(dataset)).map(({ field }) => field),
    ).size,
    parcelCount: file.parcels.length,
    fieldId: record?.fieldId ?? (otherIds.length === 0 ? fieldId : null) ?? null,

    uploadId: record?.uploadId ?? null,
  };
}

/** The layers that a job's maps add, as the arguments of `getMetricLabel`. */
const listMapMetrics = (pieces) =>
  flatGroup(
    pieces.flatMap(({ columns }) => columns),
    ({ name }) => name,
    ({ quantityId }) => quantityId,
    ({ isPrimary }) => isPrimary,
  ).map(([name, quantityId, isPrimary]) => ({ name, quantityId, isPrimary }));

const describeJob = ({ field, pieces, ...job }) => ({
  ...job,
  fieldKey: field.key,
  kind: pieces[0].earlier?.source ?? pieces[0].kind ?? pieces[0].file.result.kind,
  lines: pieces.flatMap(({ lines }) => lines),
  ...(isMapDataset(pieces[0]) && {
    kind: 'maps',
    metricKey: pieces[0].metricKey,
    metrics: listMapMetrics(pieces),
  }),
});

/** The table of a plan from `planBatch`. A field that does not exist yet has no `id`. */
export function describeBatch({ upload, files, jobs }) {
  const fields = [...new Set(jobs.map(({ field }) => field))];
  return {
    fileName: upload.fileName,
    fields: fields.map(({ key, id = null, name, areaHa, boundary, origin = null }) => ({
      key,
      id,
      name,
      areaHa,
      boundary,
      origin,
    })),
    jobs: sort(jobs, ({ pieces }) => pieces[0].firstMs).map(describeJob),
    files: files.map(describeFile),
  };
}
