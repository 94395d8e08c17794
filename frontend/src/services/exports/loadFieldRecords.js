import {
  RECORD_TYPES,
  compareEvents,
  getPhotoPath,
  listCopiedRecordTypes,
  locateEntries,
  matchesEventFilter,
  mergeQueuedPrices,
  mergeQueuedRecords,
  parseImportRecord,
} from '@barazda/core';
import { orderBy, where } from 'firebase/firestore/lite';
import { parseRecord } from '../records/parseRecord';
import { createRecordQueue } from '../sync/createRecordQueue';
import { selectQueueItems } from '../sync/queueItems';

const createEventConstraints = ({ source, category, startMs, endMs }) =>
  [
    where('deleted', '==', false),
    source && where('source', '==', source),
    category && where('category', '==', category),
    Number.isFinite(startMs) && where('occurredAt', '>=', new Date(startMs)),
    Number.isFinite(endMs) && where('occurredAt', '<', new Date(endMs)),
    orderBy('occurredAt', 'desc'),
  ].filter(Boolean);

/** The documents of a collection that belong to the field or user `parentId`. */
async function loadChildDocuments(
  { reader },
  collectionName,
  parentId,
  { constraints = [], onProgress } = {},
) {
  const { parentKey } = RECORD_TYPES[collectionName];
  if (!parentKey)
    return [await reader.loadDocument(`${collectionName}/${parentId}`)].filter(Boolean);
  return reader.loadDocuments(
    collectionName,
    [where(parentKey, '==', parentId), ...constraints],
    onProgress,
  );
}

/** Read before the server's records, so that one which syncs meanwhile is in at least one of them. */
async function loadQueueItems(session) {
  const queue = session.getService(createRecordQueue);
  if (queue.getState().status !== 'ready') await queue.reloadItems();
  return queue.getState().data;
}

/** Without `field`, the collection is the user's own. */
async function loadCollection(job, collectionName, field, options) {
  const { session } = job;
  // The rules show the members' addresses to the owner alone.
  if (collectionName === 'memberships' && field.ownerId !== session.user.uid) return [];
  const items = selectQueueItems(await loadQueueItems(session), collectionName, field?.id);
  const documents = await loadChildDocuments(
    job,
    collectionName,
    field?.id ?? session.user.uid,
    options,
  );
  if (collectionName === 'imports')
    return documents.map(parseImportRecord).filter(({ manifest }) => manifest);
  return RECORD_TYPES[collectionName].contentKeys
    ? mergeQueuedRecords(documents.map(parseRecord), items)
    : documents;
}

/** The user's own records by collection, with unsynced changes. Price lists are joined as `prices`. */
export async function loadAccountRecords(job) {
  const queueItems = await loadQueueItems(job.session);
  const records = {};
  for (const { collectionName } of listCopiedRecordTypes('user')) {
    records[collectionName] = (await loadCollection(job, collectionName)).filter(
      ({ deleted }) => !deleted,
    );
  }
  const { priceLists, ...otherRecords } = records;
  return { ...otherRecords, prices: mergeQueuedPrices(priceLists, queueItems) };
}

/**
 * `{ field, [collectionName]: records }`, with the device's unsynced changes and without deleted
 * records. Events match `eventFilter`, are newest first, and need 'markers' for their positions.
 */
export async function loadFieldRecords(
  job,
  field,
  collectionNames,
  { eventFilter = {}, onProgress } = {},
) {
  const options = { events: { constraints: createEventConstraints(eventFilter), onProgress } };
  const loadEntry = async (name) => [name, await loadCollection(job, name, field, options[name])];
  const records = Object.fromEntries(await Promise.all(collectionNames.map(loadEntry)));
  await job.task.yieldControl();
  if (records.events) {
    const events = records.events.filter((event) => matchesEventFilter(event, eventFilter));
    records.events = locateEntries(events.sort(compareEvents), records.markers ?? []);
  }
  for (const name of collectionNames)
    records[name] = records[name].filter(({ deleted }) => !deleted);
  return { field, ...records };
}

/** The event's photo as base64, from the queue or the server; null if it has been removed since. */
export async function loadEventPhoto({ session, reader }, event) {
  const queue = session.getService(createRecordQueue);
  const queuedItem = queue.getState().data.find(({ id }) => id === event.id);
  const queuedPhoto = queuedItem && (await queue.readPhoto(queuedItem));
  if (queuedPhoto) return queuedPhoto;
  return (
    (await reader.loadFieldDocument(event.fieldId, getPhotoPath(event.id)))?.contentBase64 ?? null
  );
}
