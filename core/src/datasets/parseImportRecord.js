import { defineFormat } from '../schemas/formats.js';
import { describeColumns, inferOperationType } from './createDataset.js';

const STANDARD_COLUMN_NAMES = ['timestamp', 'metric', 'value', 'unit'];

/** Version 1 stored each series by itself, so each becomes a dataset of one column. */
function convertSeriesToDatasets({ timeZone, series, mapping }) {
  const { fixedPosition, columns: fileColumns = [] } = JSON.parse(mapping ?? '{}');
  const columns = describeColumns(
    series.map(({ metric, unit, readingCount, mean, minimum, maximum }) => ({
      name: metric,
      unit,
      valueCount: readingCount,
      mean,
      minimum,
      maximum,
    })),
  );
  const isStandardFormat = STANDARD_COLUMN_NAMES.every((standardName) =>
    fileColumns.some(({ name }) => name.toLowerCase() === standardName),
  );
  const isStationary = Boolean(fixedPosition) || !series.some(({ hasPositions }) => hasPositions);
  const operationType = inferOperationType(columns, isStationary);
  const datasets = series.map(({ readingCount, hasPositions, dayRuns, chunks }, index) => ({
    geometryType: 'points',
    isVersion1: true,
    isStandardFormat,
    isStationary,
    operationType,
    hasPositions,
    bounds: fixedPosition ? [...fixedPosition, ...fixedPosition] : null,
    rowCount: readingCount,
    dayRuns,
    columns: [columns[index]],
    blocks: chunks.map(({ readingCount: rowCount, ...chunk }) => ({ ...chunk, rowCount })),
  }));
  return { timeZone, datasets };
}

export const MANIFEST_FORMAT = defineFormat('manifest', [convertSeriesToDatasets]);

/** An import's document with its manifest parsed and current, or null while it is unfinished. */
export function parseImportRecord(document) {
  if (!document.manifest) return { ...document, manifest: null };
  const stored = JSON.parse(document.manifest);
  // Version 1 states no version, and its migration needs the import's mapping.
  const versioned = stored.schemaVersion
    ? stored
    : { ...stored, schemaVersion: 1, mapping: document.mapping };
  return { ...document, manifest: MANIFEST_FORMAT.migrateValue(versioned) };
}
