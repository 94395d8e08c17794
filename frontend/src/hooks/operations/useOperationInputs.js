import { useEvents } from '../records/useEvents';
import { useRecords } from '../records/useRecords';

const HARVEST_FILTER = { category: 'harvest' };

/** What members have entered about the field's operations, with the edits that are still queued. */
export function useOperationInputs(fieldId, isEnabled) {
  const { events: harvestEntries, status } = useEvents(fieldId, isEnabled ? HARVEST_FILTER : null);
  const { records: cleaningSettings } = useRecords({
    collectionName: 'cleaningSettings',
    fieldId,
    serverSource: isEnabled ? undefined : null,
  });
  return { harvestEntries, cleaningSettings, status };
}
