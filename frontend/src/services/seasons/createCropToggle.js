import {
  getCropKey,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  replaceSeasonCrop,
} from '@barazda/core';
import { createMutex } from '../../utils/createMutex';
import { createRecordActions } from '../records/createRecordActions';
import { createFarmSource } from './createFarmSource';

/**
 * Returns a function that makes `crop` a field's main crop of `harvestYear`, or removes it if it
 * is. Calling it again for that field brings back the season as it was, with all its details.
 */
export function createCropToggle(session, harvestYear, crop) {
  const previousRecordsById = new Map();
  // The second tap of a double tap must see the first one's result.
  const runExclusive = createMutex();
  const hasCrop = (record) =>
    isSeasonActive(record) && getCropKey(record.crop) === getCropKey(crop);

  function getToggledContent(record) {
    const previous = previousRecordsById.get(record.id);
    const isUndo = previous && hasCrop(previous) !== hasCrop(record);
    if (isUndo) return isSeasonActive(previous) ? previous : null;
    return hasCrop(record) ? null : replaceSeasonCrop(record, crop);
  }

  async function toggleCrop(fieldId) {
    const fields = session.getService(createFarmSource).getState().data;
    const field = fields.find(({ id }) => id === fieldId);
    const record = getSeasonRecord(field, getSeasonId(fieldId, harvestYear));
    await createRecordActions(session, field).saveSeason(getToggledContent(record), record);
    previousRecordsById.set(record.id, record);
  }

  return (fieldId) => runExclusive(() => toggleCrop(fieldId));
}
