import { attachSeasons, listSeasonRecords, mergeQueuedRecords } from '@barazda/core';
import { group } from 'd3-array';
import isEqual from 'react-fast-compare';
import { getFieldListSource } from '../fields/fieldList';
import { createRecordQueue } from '../sync/createRecordQueue';

/** A refused crop is left out: it would colour the map and change the tonnes on one device only. */
const isPendingSeason = ({ collectionName, status }) =>
  collectionName === 'seasons' && status === 'pending';

/**
 * The live source of the field list with `attachSeasons` applied, queued seasons included. A field
 * keeps its identity unless its own document or queue items change.
 */
export function createFarmSource(session) {
  const fieldList = getFieldListSource(session);
  const queue = session.getService(createRecordQueue);
  const resultsByField = new WeakMap();
  let latest = {};

  function mergeItems(field, items) {
    const seasonRecords = mergeQueuedRecords(listSeasonRecords(field), items ?? []);
    return attachSeasons({ ...field, seasonRecords }, Date.now());
  }

  function mergeFields(fields, queueItems) {
    const itemsByFieldId = group(queueItems.filter(isPendingSeason), (item) => item.record.fieldId);
    const merged = fields.map((field) => {
      const items = itemsByFieldId.get(field.id);
      if (!resultsByField.has(field) || !isEqual(resultsByField.get(field).items, items)) {
        resultsByField.set(field, { items, field: mergeItems(field, items) });
      }
      return resultsByField.get(field).field;
    });
    const previous = latest.state?.data;
    const isUnchanged =
      previous?.length === merged.length &&
      merged.every((field, index) => field === previous[index]);
    return isUnchanged ? previous : merged;
  }

  function getState() {
    const listState = fieldList.getState();
    const queueItems = queue.getState().data;
    if (listState !== latest.listState || queueItems !== latest.queueItems) {
      const data = listState.data && mergeFields(listState.data, queueItems);
      const isUnchanged = listState === latest.listState && data === latest.state.data;
      latest = {
        listState,
        queueItems,
        state: isUnchanged ? latest.state : { ...listState, data },
      };
    }
    return latest.state;
  }

  function subscribe(listener) {
    const unsubscribeFunctions = [fieldList, queue].map((source) => source.subscribe(listener));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getState, subscribe };
}
