const TIME_KEYS = ['createdAt', 'occurredAt', 'updatedAt'];

/** A record as Firestore stores it: no `id`, times as Dates and geometry as a GeoJSON string. */
export function createRecordDocument({ id, syncStatus, ...document }) {
  for (const key of TIME_KEYS) {
    if (key in document) document[key] = new Date(document[key]);
  }
  if (typeof document.geometry === 'object') document.geometry = JSON.stringify(document.geometry);
  return document;
}
