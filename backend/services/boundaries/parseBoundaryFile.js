import { posix } from 'node:path';
import {
  DEFAULT_CELL_SIZE_M,
  DomainError,
  buildParcelName,
  chooseCellSize,
  computeAreaHa,
  countPolygonVertices,
  listValidCellSizes,
  repairParcelBoundary,
  truncateParcelText,
  validateBoundary,
} from '@barazda/core';
import { sum } from 'd3-array';
import { listFileUnits } from '../files/index.js';
import { createShapeCounter } from './createShapeCounter.js';
import { extractClosedLines, extractPolygons } from './extractPolygons.js';
import { describeAttributes, findParcelIds, readAttributes } from './parcelAttributes.js';
import { readBoundaryFeatures } from './readBoundaryFeatures.js';

const MAX_BASE_NAME_LENGTH = 48;

function findPolygonFeatures(features) {
  for (const extract of [extractPolygons, extractClosedLines]) {
    const polygonFeatures = features
      .map((feature) => ({ ...feature, polygons: extract(feature.geometry) }))
      .filter(({ polygons }) => polygons.length > 0);
    if (polygonFeatures.length > 0) return polygonFeatures;
  }
  throw new DomainError('noParcels', 'The file has no polygon or closed line.');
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
 * Reads the parcels of an upload's `bytes`, or of one `unit` of it. Each of `fields` has `name`,
 * `areaHa` and `boundary`, and either `cellSizeM` or the `error` that prevents saving it.
 * `skippedCount` counts the features that have no polygon. See `placeFeatures` for the other options.
 */
export async function parseBoundaryFile({
  bytes,
  unit,
  fileName,
  coordinateSystem,
  referencePosition,
}) {
  const units = unit ? [unit] : listFileUnits({ bytes, fileName });
  const { features: allFeatures, skippedCount } = await readBoundaryFeatures(units, {
    coordinateSystem,
    referencePosition,
  });
  const features = findPolygonFeatures(allFeatures);
  const allPolygons = features.flatMap((feature) => feature.polygons);
  // The readers count neither the parts of a multipart shape nor closed lines.
  createShapeCounter()(allPolygons.length, sum(allPolygons, countPolygonVertices));

  const records = features.map((feature) => readAttributes(feature.properties));
  const attributeSummary = describeAttributes(
    records,
    features.map(({ polygons }) => sum(polygons, computeAreaHa)),
  );
  const defaultNames = buildDefaultNames(features, unit?.path ?? fileName);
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
        ...findParcelIds(attributes),
        boundary,
      };
    }),
  );
  return {
    fields,
    ...attributeSummary,
    skippedCount: skippedCount + allFeatures.length - features.length,
  };
}
