import { DomainError, computeCentroid } from '@barazda/core';
import { parseDataFile } from './parsing/parseDataFile.js';
import { computeImportId, findSavedMapping, storeImport } from './storage/index.js';

/** Parses and stores one file. Without `deviceId`, the file counts as a new device's. */
export async function importDataFile({ caller, field, kind, fileName, bytes, mapping, deviceId }) {
  const { id: fieldId, timeZone } = field;
  const parsedFile = await parseDataFile({
    bytes,
    fileName,
    timeZone,
    mapping,
    referencePosition: computeCentroid(field.boundary),
    findSavedMapping: (headerHash) => findSavedMapping({ caller, fieldId, headerHash }),
  });
  const { series, ambiguities, headerHash, rowsOk, rowsRejected } = parsedFile;
  if (ambiguities.length > 0) {
    const reasons = ambiguities.map(({ reason }) => reason);
    throw new DomainError('ambiguousFile', `The mapping leaves open: ${reasons.join(', ')}.`, {
      ambiguities: reasons,
    });
  }

  const importId = computeImportId({ fieldId, kind, bytes, mapping: parsedFile.mapping });
  const properties = {
    fieldId,
    kind,
    fileName,
    rowsOk,
    rowsRejected,
    rejectedRows: parsedFile.rejectedRows.map((row) => ({ ...row, value: row.value ?? null })),
    rejectionCounts: parsedFile.rejectionCounts,
    headerHash,
    mapping: JSON.stringify(parsedFile.mapping),
    deviceId: deviceId ?? importId,
    createdBy: caller.uid,
    createdByName: caller.displayName,
  };
  const { isDuplicate } = await storeImport({ importId, properties, series, timeZone });
  return { importId, rowsOk, rowsRejected, isDuplicate };
}
