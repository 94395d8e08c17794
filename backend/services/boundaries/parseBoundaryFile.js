import { posix } from 'node:path';
import {
  DEFAULT_CELL_SIZE_M,
  DomainError,
  MAX_UPLOAD_BYTES,
  assertUploadSize,
  buildParcelName,
  chooseCellSize,
  countPolygonVertices,
  listValidCellSizes,
  repairParcelBoundary,
  truncateParcelText,
  validateBoundary,
} from '@barazda/core';
import { isZipArchive } from '../files/index.js';
import { extractClosedLines, extractPolygons } from './extractPolygons.js';
import { describeAttributes, readAttributes } from './parcelAttributes.js';
import { readBoundaryFeatures } from './readBoundaryFeatures.js';

// These keep the response well under the 32 MB that a function may return.
const MAX_PARCEL_COUNT = 5_000;
const MAX_FILE_VERTEX_COUNT = 500_000;
const MAX_BASE_NAME_LENGTH = 48;

function findPolygonFeatures(features) {
  for (const extract of [extractPolygons, extractClosedLines]) {
    const polygonFeatures = features
      .map((feature) => ({ ...feature, polygons: extract(feature.geometry) }))
      .filter(({ polygons }) => polygons.length > 0);
    if (polygonFeatures.length > 0) return polygonFeatures;
  }
  throw new DomainError('noParcels', `None of the ${features.length} features is a polygon.`);
}

function assertParcelLimits(polygons) {
  const vertexCount = polygons.reduce((total, polygon) => total + countPolygonVertices(polygon), 0);
  if (polygons.length <= MAX_PARCEL_COUNT && vertexCount <= MAX_FILE_VERTEX_COUNT) return;
  throw new DomainError(
    'tooManyParcels',
    `The file has ${polygons.length} polygons and ${vertexCount} vertices; ` +
      `the limits are ${MAX_PARCEL_COUNT} and ${MAX_FILE_VERTEX_COUNT}.`,
    { maxParcelCount: MAX_PARCEL_COUNT, maxVertexCount: MAX_FILE_VERTEX_COUNT },
  );
}

/** Names features after their file, or after their layer in an archive of several layers. */
function buildDefaultNames(features, fileName) {
  const hasSeveralLayers = features.some(({ sourcePath }) => sourcePath !== features[0].sourcePath);
  let featureNumber = 0;
  return features.map(({ sourcePath }, index) => {
    const isInLayer = (other) => other !== undefined && other.sourcePath === sourcePath;
    featureNumber = isInLayer(features[index - 1]) ? featureNumber + 1 : 1;
    const { name } = posix.parse(hasSeveralLayers ? sourcePath : fileName);
    const baseName = truncateParcelText(name.normalize(), MAX_BASE_NAME_LENGTH);
    const isAlone = featureNumber === 1 && !isInLayer(features[index + 1]);
    return isAlone && baseName ? baseName : `${baseName} ${featureNumber}`.trim();
  });
}

function measureParcel(boundary, preferredCellSizeM) {
  const { areaHa, grid, error } = validateBoundary(boundary, DEFAULT_CELL_SIZE_M);
  const validCellSizesM = grid ? listValidCellSizes(boundary) : [];
  if (validCellSizesM.length > 0) {
    const cellSizeM = chooseCellSize({ areaHa, validCellSizesM }, preferredCellSizeM);
    return { areaHa, cellSizeM, validCellSizesM };
  }
  // No size fits, so the error must not be one that asks for another size.
  const reasonsWithoutRemedy = { noCells: 'boundaryTooNarrow', tooManyCells: 'gridTooLarge' };
  const reason = reasonsWithoutRemedy[error.reason] ?? error.reason;
  return { areaHa, error: { reason, details: error.details } };
}

/**
 * Reads the parcels of a GeoJSON, KML, KMZ, zipped shapefile or ISOXML file. Each of `fields` has
 * `name`, `areaHa` and `boundary`, and either `cellSizeM` or the `error` that prevents saving it.
 * `skippedCount` counts the features that have no polygon.
 */
export async function parseBoundaryFile({ bytes, fileName, coordinateSystem }) {
  assertUploadSize(bytes.length, isZipArchive(bytes) ? MAX_UPLOAD_BYTES : undefined);
  const allFeatures = await readBoundaryFeatures({ bytes, fileName, coordinateSystem });
  const features = findPolygonFeatures(allFeatures);
  assertParcelLimits(features.flatMap((feature) => feature.polygons));

  const records = features.map((feature) => readAttributes(feature.properties));
  const attributeSummary = describeAttributes(records);
  const defaultNames = buildDefaultNames(features, fileName);
  const fields = features.flatMap(({ polygons }, featureIndex) =>
    polygons.map((polygon, partIndex) => {
      const boundary = repairParcelBoundary(polygon);
      const attributes = records[featureIndex];
      const partNumber = polygons.length > 1 ? partIndex + 1 : null;
      const naming = { attributes, defaultName: defaultNames[featureIndex], partNumber };
      return {
        name: buildParcelName(naming, attributeSummary.nameAttribute),
        ...measureParcel(boundary, Number(attributes.cellSizeM) || undefined),
        ...naming,
        boundary,
      };
    }),
  );
  return { fields, ...attributeSummary, skippedCount: allFeatures.length - features.length };
}
