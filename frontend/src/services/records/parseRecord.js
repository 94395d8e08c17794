import { parseMarkerGeometry } from '@barazda/core';

/** A marker or event document as a record. A marker that cannot be drawn counts as deleted. */
export function parseRecord(document) {
  const record = { ...document, syncStatus: 'synced' };
  if (document.geometry === undefined) return record;
  const geometry = parseMarkerGeometry(document.geometry);
  return { ...record, geometry, deleted: record.deleted || geometry === null };
}
