import { DomainError } from '@barazda/core';
import { listFieldsWithRole } from '../../../middleware/requireFieldRole.js';
import { answerBushelQuestion } from '../fileSeasons.js';
import { hasSameMapping } from '../importIdentity.js';
import { applyFixedPosition } from '../parsing/parseDataFile.js';
import { readDataFile } from '../readDataFile.js';
import { findKnownDevice } from '../sensorDevices.js';
import { checkPositions } from './checkPositions.js';
import { describeMapping } from './describeMapping.js';
import { findOverlappingImports } from './findOverlappingImports.js';
import { readPreviewRows } from './readPreviewRows.js';
import { summarizeDataFile } from './summarizeDataFile.js';

/**
 * Parses a file as `importCsv` would and describes the result. A refusal that another mapping
 * could avoid has the editor's data in `details.draft`.
 */
export async function createImportPreview({ caller, field, request }) {
  const reading = await readDataFile({ caller, field, request });
  const { content, file, imports, editedImport, sameFileImports } = reading;
  const draft = { fileName: content.fileName, ...describeMapping(file) };
  const result = await file.readDatasets(field.boundary).catch((error) => {
    if (error instanceof DomainError) error.details = { ...error.details, draft };
    throw error;
  });

  const datasets = result.datasets.map((dataset) =>
    applyFixedPosition(dataset, file.mapping.fixedPosition),
  );
  // A map has been cut to the field, and masks no other import.
  const { isMap } = draft;
  const [rows, positionCheck] = await Promise.all([
    readPreviewRows(file),
    isMap
      ? null
      : checkPositions({
          datasets,
          boundary: field.boundary,
          loadOtherFields: async () =>
            (await listFieldsWithRole(caller, 'member')).filter(({ id }) => id !== field.id),
        }),
  ]);
  const summary = summarizeDataFile({ ...result, datasets }, content.fileName);
  const otherImports = imports.filter((record) => !isMap && !sameFileImports.includes(record));
  return {
    ...summary,
    ...answerBushelQuestion(
      draft,
      datasets.map(({ times }) => ({ field, firstMs: times[0] })),
    ),
    rows,
    rejectedRows: result.rejectedRows,
    firstInvalidValue: result.firstInvalidValue,
    positionCheck,
    hasFieldWideReadings: datasets.some(({ longitudes }) => longitudes.includes(NaN)),
    proposedKind: file.isStandardFormat ? null : result.kind,
    sensorDevices: summary.sensorDevices.map((device) => ({
      ...device,
      knownDeviceId: findKnownDevice(reading, device.nameInFile)?.id ?? null,
    })),
    fieldDevices: reading.devices,
    overlappingImports: findOverlappingImports(otherImports, datasets, field.timeZone),
    replacedImportIds: sameFileImports.map(({ id }) => id),
    importedKinds: sameFileImports
      .filter(
        (record) =>
          !editedImport &&
          (record.uploadId || !request.uploadId) &&
          hasSameMapping(record, file.mapping),
      )
      .map(({ kind }) => kind),
  };
}
