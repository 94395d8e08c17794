import { mergeQueuedRecords } from '@barazda/core';
import { index } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { LOADING_STATE } from '../../services/firestore/createLiveSource';
import { watchFarmQuery } from '../../services/today/watchFarmQuery';
import { useRecordQueue } from '../sync/useRecordQueue';
import { useSession } from '../useSession';

export const useFieldsById = (fields) =>
  useMemo(() => index(fields, (field) => field.id), [fields]);

/** The state of `watchFarmQuery` for `createFarmQuery(fields, argument)`. */
export function useFarmQuery(createFarmQuery, fields, argument) {
  const session = useSession();
  const [state, setState] = useState(LOADING_STATE);
  // Every entry changes its field, which must not start the queries again.
  const fieldsJson = useMemo(() => JSON.stringify(fields, ['id', 'ownerId', 'timeZone']), [fields]);
  useEffect(
    () => watchFarmQuery(session, createFarmQuery(JSON.parse(fieldsJson), argument), setState),
    [session, createFarmQuery, fieldsJson, argument],
  );
  return state;
}

/** The undeleted `records` (which must be memoised) of `fieldsById`, with the queue merged in. */
export function useQueuedFarmRecords(collectionName, records, fieldsById) {
  const { items } = useRecordQueue();
  return useMemo(() => {
    const collectionItems = items.filter((item) => item.collectionName === collectionName);
    return mergeQueuedRecords(records ?? [], collectionItems).filter(
      (record) => !record.deleted && fieldsById.has(record.fieldId),
    );
  }, [collectionName, records, fieldsById, items]);
}
