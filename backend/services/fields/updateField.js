import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { buildFieldDocuments } from './buildFieldDocuments.js';

/** Replaces the details, boundary and grid of a field in one commit. */
export async function updateField(fieldId, request) {
  const { fieldData, gridData } = await buildFieldDocuments(request);
  await getDatabase()
    .batch()
    .update(collections.fields().doc(fieldId), fieldData)
    .set(collections.gridCells().doc(fieldId), { ...gridData, fieldId })
    .commit();
  return { fieldId, areaHa: fieldData.areaHa, cellCount: fieldData.cellCount };
}
