import { computeCentroid, DomainError, IMPORT_KINDS } from '@barazda/core';
import { collections } from '../../../models/collections.js';
import { openDataFile } from '../parsing/openDataFile.js';
import { formatExample } from '../parsing/rows/createRowReader.js';
import { extractReadings } from '../parsing/rows/extractReadings.js';
import { computeImportId, findOverlappingImports, findSavedMapping } from '../storage/index.js';
import { checkPositions } from './checkPositions.js';
import { readPreviewRows } from './readPreviewRows.js';
import { summarizeDataFile } from './summarizeDataFile.js';

const EXAMPLE_COUNT = 3;

async function loadOtherFields(caller, fieldId) {
  const snapshot = await collections
    .fields()
    .where('memberIds', 'array-contains', caller.uid)
    .where('deleted', '==', false)
    .select('name', 'boundary')
    .get();
  return snapshot.docs
    .filter(({ id }) => id !== fieldId)
    .map((document) => ({
      id: document.id,
      name: document.get('name'),
      boundary: JSON.parse(document.get('boundary')),
    }));
}

/** What the mapping editor needs, whether or not the mapping yields readings. */
function describeMapping({ table, mapping, questions, ambiguities, isMappingSaved }) {
  return {
    mapping,
    ambiguities,
    isMappingSaved,
    questions,
    columns: table.columns.map(({ label, sampleCells }) => ({
      label,
      examples: [...new Set(sampleCells)].slice(0, EXAMPLE_COUNT).map(formatExample),
    })),
  };
}

/**
 * Parses a file as `importCsv` would and describes the result. A refusal that another mapping
 * could avoid has the editor's data in `details.draft`.
 */
export async function createImportPreview({ caller, field, bytes, fileName, mapping }) {
  const file = await openDataFile({
    bytes,
    fileName,
    mapping,
    timeZone: field.timeZone,
    referencePosition: computeCentroid(field.boundary),
    findSavedMapping: (headerHash) => findSavedMapping({ caller, fieldId: field.id, headerHash }),
  });
  const draft = describeMapping(file);
  const readings = await extractReadings(file).catch((error) => {
    if (error instanceof DomainError) error.details = { ...error.details, draft };
    throw error;
  });

  const { series } = readings;
  const [rows, positionCheck, overlappingImports] = await Promise.all([
    readPreviewRows(file),
    checkPositions({
      series,
      boundary: field.boundary,
      loadOtherFields: () => loadOtherFields(caller, field.id),
    }),
    findOverlappingImports({ field, series }),
  ]);
  const isImportedAs = (kind) => {
    const importId = computeImportId({ fieldId: field.id, kind, bytes, mapping: file.mapping });
    return overlappingImports.some((item) => item.importId === importId);
  };
  return {
    ...summarizeDataFile(readings),
    ...draft,
    rows,
    rejectedRows: readings.rejectedRows,
    firstInvalidValue: readings.firstInvalidValue,
    positionCheck,
    hasFieldWideReadings: series.some(({ longitudes }) => longitudes.includes(NaN)),
    overlappingImports,
    importedKinds: overlappingImports.length > 0 ? IMPORT_KINDS.filter(isImportedAs) : [],
  };
}
