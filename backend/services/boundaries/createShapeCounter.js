import { DomainError } from '@barazda/core';

// These keep the response well under the 32 MB that a function may return.
const MAX_PARCEL_COUNT = 5_000;
const MAX_FILE_VERTEX_COUNT = 500_000;

/**
 * Returns `countShapes(polygonCount, vertexCount)`, which adds to a file's totals and throws as soon
 * as they pass a limit, so that a reader stops before it has allocated a country's parcels.
 */
export function createShapeCounter() {
  let polygonTotal = 0;
  let vertexTotal = 0;
  return (polygonCount, vertexCount) => {
    polygonTotal += polygonCount;
    vertexTotal += vertexCount;
    if (polygonTotal <= MAX_PARCEL_COUNT && vertexTotal <= MAX_FILE_VERTEX_COUNT) return;
    throw new DomainError(
      'tooManyParcels',
      `The file has over ${MAX_PARCEL_COUNT} polygons or over ${MAX_FILE_VERTEX_COUNT} vertices.`,
      { maxParcelCount: MAX_PARCEL_COUNT, maxVertexCount: MAX_FILE_VERTEX_COUNT },
    );
  };
}
