import { DomainError } from '@barazda/core';
import { storeWholeUpload } from '../uploads/index.js';
import { computeImportId, hasSameMapping } from './importIdentity.js';
import { applyFixedPosition } from './parsing/parseDataFile.js';
import { extractDatasets } from './parsing/rows/extractDatasets.js';
import { canEditRecord, readDataFile } from './readDataFile.js';
import { assignSensorDevices, setDeviceRecord } from './sensorDevices.js';
import { findReplacingImport, storeImport } from './storage/index.js';

const describeResult = ({ id, rowsOk, rowsRejected }, isDuplicate) => ({
  importId: id,
  rowsOk,
  rowsRejected,
  isDuplicate,
});

function assertSettledMapping({ ambiguities }) {
  if (ambiguities.length === 0) return;
  const reasons = ambiguities.map(({ reason }) => reason);
  throw new DomainError('ambiguousFile', `The mapping leaves open: ${reasons.join(', ')}.`, {
    ambiguities: reasons,
  });
}

function describeImport({ caller, field, request, content, file, editedImport }, result) {
  const { createdBy = caller.uid, createdByName = caller.displayName } = editedImport ?? {};
  return {
    fieldId: field.id,
    kind: request.kind,
    fileName: content.fileName,
    byteCount: content.bytes.length,
    contentHash: content.contentHash,
    rowsOk: result.rowsOk,
    rowsRejected: result.rowsRejected,
    rejectedRows: result.rejectedRows.map((row) => ({ ...row, value: row.value ?? null })),
    rejectionCounts: result.rejectionCounts,
    headerHash: file.headerHash,
    mapping: JSON.stringify(file.mapping),
    createdBy,
    createdByName,
    ...(editedImport && {
      editedImportId: editedImport.id,
      editedBy: caller.uid,
      precedenceMs: editedImport.precedenceMs ?? editedImport.completedAt,
    }),
    ...(createdBy !== caller.uid && {
      uploaderMapping: editedImport.uploaderMapping ?? editedImport.mapping,
    }),
  };
}

/**
 * Parses and stores one file, in place of the imports that hold the same file. A file that comes
 * whole in the request has had no preview, so it replaces only those of its own device, and a unit
 * that it does not state stays unknown.
 */
export async function importDataFile({ caller, field, request }) {
  const { kind } = request;
  const replacingImport =
    request.importId && (await findReplacingImport(field.id, request.importId));
  // The caller's earlier request succeeded, and its response was lost.
  if (replacingImport?.editedBy === caller.uid) return describeResult(replacingImport, false);

  const isWholeFile = !request.uploadId && !request.importId;
  const reading = await readDataFile({ caller, field, request, keepsUnknownUnits: isWholeFile });
  const { content, file, editedImport, sameFileImports } = reading;
  const { mapping } = file;
  const result = await extractDatasets(file);
  assertSettledMapping(file);
  const duplicate = sameFileImports.find(
    (record) =>
      record.kind === kind && hasSameMapping(record, mapping) && (isWholeFile || record.uploadId),
  );
  if (duplicate && !editedImport) return describeResult(duplicate, true);

  const importId = computeImportId(
    { fieldId: field.id, kind, mapping },
    content.contentHash + (editedImport?.id ?? ''),
  );
  const context = {
    ...reading,
    caller,
    field,
    request,
    sameFileImports: isWholeFile ? [] : sameFileImports,
  };
  const assignments = assignSensorDevices({ ...context, importId, datasets: result.datasets });
  const deviceIds = Array.from(assignments.values(), (assignment) => assignment.deviceId);
  const deviceId =
    (deviceIds.length === 1 ? deviceIds[0] : request.deviceId) ??
    context.sameFileImports[0]?.deviceId ??
    importId;
  const position =
    mapping.fixedPosition ?? reading.devices.find(({ id }) => id === deviceId)?.position;
  const datasets = result.datasets.map((dataset) => {
    const assignment = dataset.isStationary && assignments.get(dataset.deviceName);
    return assignment
      ? { ...dataset, deviceId: assignment.deviceId }
      : applyFixedPosition(dataset, position);
  });

  const hasSameDevice = (record) =>
    record.deviceId === deviceId ||
    record.manifest.datasets.some((dataset) => deviceIds.includes(dataset.deviceId));
  const listOlderIds = (isEditable) =>
    sameFileImports
      .filter(
        (record) =>
          (!isWholeFile || hasSameDevice(record)) &&
          canEditRecord(caller, field, record) === isEditable,
      )
      .map(({ id }) => id);
  const properties = {
    ...describeImport(context, result),
    uploadId: content.uploadId ?? (await storeWholeUpload({ caller, ...content })),
    deviceId,
    supersededImportIds: [...listOlderIds(false), ...(editedImport?.supersededImportIds ?? [])],
  };
  const { isDuplicate } = await storeImport({
    caller,
    importId,
    properties,
    datasets,
    timeZone: field.timeZone,
    replacedImportIds: listOlderIds(true),
    addWrites(transaction) {
      for (const { changes, ...assignment } of assignments.values()) {
        if (changes) setDeviceRecord(transaction, { fieldId: field.id, ...assignment, ...changes });
      }
    },
  });
  return describeResult({ id: importId, ...result }, isDuplicate);
}
