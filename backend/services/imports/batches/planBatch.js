import { BUSHEL_UNIT, computeCentroid, isMapDataset, listJobs } from '@barazda/core';
import { sort } from 'd3-array';
import { listFieldsWithRole, requireFieldRole } from '../../../middleware/requireFieldRole.js';
import { loadRequestFile } from '../../uploads/index.js';
import { answerBushelQuestion } from '../fileSeasons.js';
import { addFieldMarkers } from '../soil/sampleTargets.js';
import { findCallerMapping } from '../storage/index.js';
import { computeFieldKey, computeKey, hasTrackOutline } from './batchKeys.js';
import { classifyFiles } from './classifyFiles.js';
import { readBatchFiles } from './readBatchFiles.js';
import { addNewFields, routeBatchFiles } from './routeBatchFiles.js';

/** The field from which the upload was started comes first, and then the caller's own. */
async function loadFields(caller, fieldId) {
  if (fieldId) await requireFieldRole(caller, fieldId, 'member');
  const fields = await listFieldsWithRole(caller, 'member');
  return sort(
    fields.map((field) => ({
      ...field,
      isPreferred: field.id === fieldId,
      isOutline: field.ownerId === caller.uid && hasTrackOutline(field),
    })),
    ({ isPreferred }) => !isPreferred,
    ({ ownerId }) => ownerId !== caller.uid,
  );
}

function applySeasonBushelWeight(file) {
  const jobs = file.pieces.map(({ field, dataset, rowIndexes }) => ({
    field,
    firstMs: dataset.times[rowIndexes[0]],
  }));
  const draft = file.draft && answerBushelQuestion(file.draft, jobs);
  for (const column of draft === file.draft
    ? []
    : file.datasets.flatMap(({ columns }) => columns)) {
    if (column.unit === BUSHEL_UNIT) column.bushelWeightLb = draft.mapping.bushelWeightLb;
  }
  return { ...file, draft };
}

function getJobStatus(pieces, uploadId) {
  const statuses = new Set(pieces.map(({ status }) => status));
  if (statuses.size > 1) return isMapDataset(pieces[0]) ? 'new' : 'continued';
  const [status] = statuses;
  const isOwn =
    status === 'existing' && pieces.some(({ earlier }) => earlier.uploadId === uploadId);
  return isOwn ? 'imported' : status;
}

/**
 * The step that a batch's preview and import share: reads the upload, and divides it among the
 * caller's fields and new ones. A `key` follows from the data, so a field or job has the same one
 * before and after it is stored.
 */
export async function planBatch(caller, { uploadId, fieldId, answers, locale }) {
  const [upload, knownFields] = await Promise.all([
    loadRequestFile(caller.uid, { uploadId }),
    loadFields(caller, fieldId),
  ]);
  const [homeField] = knownFields;
  let fieldsWithMarkers;
  const parsedFiles = await readBatchFiles([upload], {
    getMapping: (filePath) => answers?.find((answer) => answer.filePath === filePath)?.mapping,
    findSavedMapping: async ({ headerHash, isDistinctive }) =>
      isDistinctive ? JSON.parse((await findCallerMapping(caller, headerHash)) ?? null) : null,
    sampleTargets: { loadFields: () => (fieldsWithMarkers ??= addFieldMarkers(knownFields)) },
    timeZone: homeField?.timeZone ?? 'UTC',
    referencePosition: homeField && computeCentroid(homeField.boundary),
  });
  const fields = (await addNewFields(parsedFiles, knownFields, locale)).map((field) => ({
    ...field,
    key: computeFieldKey(field),
  }));
  const routedFiles = (await routeBatchFiles(parsedFiles, fields)).map(applySeasonBushelWeight);
  const { files, pieces } = await classifyFiles(routedFiles, knownFields);
  const jobs = listJobs(pieces).map((job) => ({
    ...job,
    key: computeKey([
      job.field.key,
      job.operationType,
      job.firstDayKey,
      job.productName,
      ...(isMapDataset(job.pieces[0]) ? ['map'] : []),
    ]),
    status: getJobStatus(job.pieces, uploadId),
  }));
  return { upload, fields, files, jobs };
}
