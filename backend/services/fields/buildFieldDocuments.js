import { DOCUMENT_FORMAT, computeCentroid, serializeGrid, validateBoundary } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { findTimeZone } from './findTimeZone.js';

/**
 * Validates the boundary and returns what a request determines of the `fields` and `gridCells`
 * documents, other than the crop.
 */
export async function buildFieldDocuments({ name, boundary, cellSizeM, blockId, parcelId }) {
  const { areaHa, cellCount, grid, error } = validateBoundary(boundary, cellSizeM);
  if (error) throw error;
  const coordinates = boundary.coordinates.map((ring) => ring.map(([lon, lat]) => [lon, lat]));
  return {
    fieldData: {
      name,
      blockId: blockId || null,
      parcelId: parcelId || null,
      boundary: JSON.stringify({ type: 'Polygon', coordinates }),
      areaHa,
      cellSizeM,
      cellCount,
      timeZone: await findTimeZone(computeCentroid(boundary)),
      updatedAt: FieldValue.serverTimestamp(),
      schemaVersion: DOCUMENT_FORMAT.version,
    },
    gridData: { ...serializeGrid(grid), schemaVersion: DOCUMENT_FORMAT.version },
  };
}
