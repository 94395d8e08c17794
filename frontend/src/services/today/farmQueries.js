import {
  MAX_QUERY_FIELD_COUNT,
  RECORDED_EVENT_SOURCES,
  getMonthRange,
  splitIntoBatches,
} from '@barazda/core';
import { max, min } from 'd3-array';
import { collection, orderBy, query, where } from 'firebase/firestore';

/** Firestore allows 100 filters, counted for each combination of field and source. */
const FIELDS_PER_EVENT_QUERY = 5;

const listIds = (fields) => fields.map((field) => field.id);

export const DIGEST_STORAGE_NAME = 'digests';

/** The digests of `fields`, for `watchFarmQuery`. */
export function createDigestQuery(fields, userId) {
  const createPart = (fieldIds, filter) => ({
    fieldIds,
    createQuery: (firestore) => query(collection(firestore, 'fieldDigests'), filter),
  });
  const ownIds = listIds(fields.filter((field) => field.ownerId === userId));
  const sharedIds = listIds(fields.filter((field) => field.ownerId !== userId));
  return {
    name: 'digests',
    storageName: DIGEST_STORAGE_NAME,
    parts: [
      ...(ownIds.length > 0 ? [createPart(ownIds, where('ownerId', '==', userId))] : []),
      ...splitIntoBatches(sharedIds, MAX_QUERY_FIELD_COUNT).map((fieldIds) =>
        createPart(fieldIds, where('fieldId', 'in', fieldIds)),
      ),
    ],
    parse: ({ fieldId, content }) => ({ fieldId, ...JSON.parse(content) }),
  };
}

/** The entries and uploads of `fields` in one month, for `watchFarmQuery`. */
export function createMonthQuery(fields, monthKey) {
  const timeZones = [...new Set(fields.map((field) => field.timeZone))];
  const ranges = timeZones.map((timeZone) => getMonthRange(monthKey, timeZone));
  const startMs = min(ranges, (monthRange) => monthRange.startMs);
  const endMs = max(ranges, (monthRange) => monthRange.endMs);
  return {
    name: `events/${monthKey}`,
    storageName: startMs <= Date.now() && Date.now() < endMs ? 'currentMonth' : null,
    parts: splitIntoBatches(listIds(fields), FIELDS_PER_EVENT_QUERY).map((fieldIds) => ({
      fieldIds,
      createQuery: (firestore) =>
        query(
          collection(firestore, 'events'),
          where('fieldId', 'in', fieldIds),
          where('deleted', '==', false),
          where('source', 'in', RECORDED_EVENT_SOURCES),
          where('occurredAt', '>=', new Date(startMs)),
          where('occurredAt', '<', new Date(endMs)),
          orderBy('occurredAt', 'desc'),
        ),
    })),
  };
}
