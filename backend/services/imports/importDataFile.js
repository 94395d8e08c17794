import { DomainError } from '@barazda/core';
import { hasSameMapping } from './importIdentity.js';
import { readDataFile } from './readDataFile.js';
import { findReplacingImport } from './storage/index.js';
import { storeDataFile } from './storeDataFile.js';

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
  const { file, editedImport, sameFileImports } = reading;
  const { mapping } = file;
  const result = await file.readDatasets(field.boundary);
  assertSettledMapping(file);
  const duplicate = sameFileImports.find(
    (record) =>
      record.kind === kind && hasSameMapping(record, mapping) && (isWholeFile || record.uploadId),
  );
  if (duplicate && !editedImport) return describeResult(duplicate, true);

  const context = { ...reading, caller, field, request, isWholeFile };
  const { importId, isDuplicate } = await storeDataFile(context, result);
  return describeResult({ id: importId, ...result }, isDuplicate);
}
