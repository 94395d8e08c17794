import {
  DOCUMENT_FORMAT,
  DomainError,
  isOrthophoto,
  listSensorDevices,
  readPiece,
  splitFieldRequests,
} from '@barazda/core';
import { group, groups, min, sort, sum } from 'd3-array';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { runAccountTransaction } from '../../../middleware/runAccountTransaction.js';
import { collections } from '../../../models/collections.js';
import { createFields } from '../../fields/createFields.js';
import { updateField } from '../../fields/updateField.js';
import { requireUpload } from '../../uploads/uploadDocuments.js';
import { getCropRank } from '../fileSeasons.js';
import { createLeaseExpiry, loadFieldImports } from '../storage/index.js';
import { storeDataFile } from '../storeDataFile.js';
import { getBoundaryKey } from './batchKeys.js';
import { describeBatch } from './describeBatch.js';
import { planBatch } from './planBatch.js';

const CONCURRENT_FIELD_COUNT = 3;
const NO_REJECTIONS = { rowsRejected: 0, rejectedRows: [], rejectionCounts: {} };

/** Records the request, so that any device can follow the batch or resume it. Returns its updater. */
async function startBatch(caller, request) {
  const reference = collections.importBatches().doc(request.uploadId);
  await runAccountTransaction(caller, async (transaction) => {
    const upload = await transaction.get(collections.uploads().doc(request.uploadId));
    const batch = {
      fileName: requireUpload(upload, caller.uid).fileName,
      request: JSON.stringify(request),
      status: 'running',
      jobCount: request.jobKeys.length,
      doneCount: 0,
      leaseExpiresAt: createLeaseExpiry(),
      createdBy: caller.uid,
      updatedAt: FieldValue.serverTimestamp(),
    };
    transaction.set(reference, DOCUMENT_FORMAT.addVersion(batch));
  });
  return (changes) => reference.update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
}

/** Stores the enlarged boundaries among `fields`, and gives each new field its `id`. */
async function storeFields(caller, uploadId, fields) {
  for (const field of fields.filter(({ isEnlarged }) => isEnlarged)) {
    const { id: fieldId, boundary, cellSizeM } = field;
    await updateField(caller, {
      fieldId,
      boundary,
      cellSizeM,
      idempotencyKey: getBoundaryKey(uploadId, field),
    });
  }
  const requests = fields
    .filter(({ id }) => !id)
    .map((field) => ({
      ...field,
      field,
      idempotencyKey: getBoundaryKey(uploadId, field),
    }));
  for (const batch of splitFieldRequests(requests)) {
    const results = await createFields(caller, batch);
    batch.forEach(({ field }, index) => (field.id = results[index].fieldId));
  }
}

async function loadDevices(fieldId) {
  const { imports, deviceRecords } = await loadFieldImports(fieldId);
  return listSensorDevices(imports, deviceRecords);
}

/** Stores the `pieces` that one file has for one field as one import. */
async function storePieces({ caller, request, upload }, pieces) {
  const [{ file, field }] = pieces;
  const { result } = file;
  const isWhole = pieces.length === file.pieces.length;
  const kind = pieces.some(({ taskKey }) => taskKey) ? 'machine' : (request.kind ?? result.kind);
  const hasDevices = pieces.some(({ dataset }) => dataset.isStationary);
  const context = {
    caller,
    field,
    request: { kind, locale: request.locale, deviceId: pieces[0].maskKeys.deviceId },
    content: { ...upload, uploadName: upload.fileName, fileName: file.name },
    file: { ...file.draft, unit: file.unit },
    devices: hasDevices ? await loadDevices(field.id) : [],
    routing: {
      key: [file.path, ...pieces.map(({ firstMs, rowCount }) => `${firstMs}+${rowCount}`)].join(),
      // Rows with another date than their earlier copies would not mask them.
      supersededImportIds: pieces
        .filter(({ isUndated, taskKey, earlier }) => isUndated && taskKey && earlier?.importId)
        .map(({ earlier }) => earlier.importId),
    },
  };
  await storeDataFile(context, {
    ...result,
    // A rejected row has no field, and may be that of someone else's.
    ...(!isWhole && NO_REJECTIONS),
    rowsOk: isWhole ? result.rowsOk - file.unmatchedRowCount : sum(pieces, (item) => item.rowCount),
    datasets: pieces.map(readPiece),
  });
  for (const piece of pieces) piece.kind = kind;
}

/** A refusal holds back the field's own jobs. Any other error interrupts the batch. */
async function storeFieldJobs(context, jobs) {
  const pieces = jobs.flatMap((job) => job.pieces).filter(({ status }) => status !== 'existing');
  const pieceLists = group(pieces, ({ file }) => file).values();
  for (const filePieces of sort(pieceLists, (list) => min(list, getCropRank))) {
    await storePieces(context, filePieces).catch((error) => {
      if (!(error instanceof DomainError) && error.code !== 'permission-denied') throw error;
      const { reason = error.details.reason, details = {} } = error;
      for (const job of jobs.filter((item) =>
        item.pieces.some((piece) => filePieces.includes(piece)),
      ))
        job.error = { reason, details };
    });
  }
  for (const job of jobs) if (!job.error) job.status = 'imported';
}

/**
 * Creates the fields of the jobs in `request.jobKeys`, stores those jobs and returns the table as
 * it is then. What is stored already is skipped, so repeating the request resumes it.
 */
export async function storeBatch(caller, request) {
  const updateBatch = await startBatch(caller, request);
  try {
    const plan = await planBatch(caller, request);
    const jobs = plan.jobs.filter(
      ({ key, status }) => request.jobKeys.includes(key) && ['new', 'continued'].includes(status),
    );
    const jobsByField = groups(jobs, ({ field }) => field);
    await storeFields(
      caller,
      request.uploadId,
      jobsByField.map(([field]) => field),
    );

    let doneCount = request.jobKeys.length - jobs.length;
    let failure = null;
    async function storeField([, fieldJobs]) {
      await storeFieldJobs({ caller, request, upload: plan.upload }, fieldJobs);
      await updateBatch({ doneCount: (doneCount += fieldJobs.length) });
    }
    // No import is still in flight when the lease ends, so an undo misses none.
    await pMap(
      jobsByField,
      (entry) => failure ?? storeField(entry).catch((error) => (failure = error)),
      {
        // Rendering an orthophoto's tiles takes much of the function's memory.
        concurrency: jobs.some(isOrthophoto) ? 1 : CONCURRENT_FIELD_COUNT,
      },
    );
    if (failure) throw failure;
    await updateBatch({ status: 'done', leaseExpiresAt: null });
    return describeBatch(plan);
  } catch (error) {
    // If this fails too, the batch stays 'running', which can be resumed as well.
    await updateBatch({ status: 'interrupted', leaseExpiresAt: null }).catch(() => {});
    throw error;
  }
}
