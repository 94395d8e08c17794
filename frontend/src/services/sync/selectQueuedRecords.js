/** The queued records of one collection and field, each with its item's status as `syncStatus`. */
export function selectQueuedRecords(items, collectionName, fieldId) {
  return items
    .filter((item) => item.collectionName === collectionName && item.record.fieldId === fieldId)
    .map((item) => ({ ...item.record, syncStatus: item.status }));
}
