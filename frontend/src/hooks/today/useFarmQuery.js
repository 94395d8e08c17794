import { mergeQueuedRecords, selectLatestVersions } from '@barazda/core';
import { index } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { LOADING_STATE } from '../../services/firestore/createLiveSource';
import { createRecordStore, isRecentWrite } from '../../services/records/createRecordStore';
import { watchFarmQuery } from '../../services/today/watchFarmQuery';
import { useRecordQueue } from '../sync/useRecordQueue';
import { useLiveValue } from '../useLiveValue';
import { useSession, useSessionService } from '../useSession';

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

/**
 * The undeleted `records` (which must be memoised) of `fieldsById`, with the user's writes merged
 * in: the queued ones, and those that a digest may not hold yet.
 */
export function useFarmRecords(collectionName, records, fieldsById) {
  const { items } = useRecordQueue();
  const writes = useLiveValue(useSessionService(createRecordStore).recentWrites);
  return useMemo(() => {
    const isInCollection = (item) => item.collectionName === collectionName;
    const writtenRecords = writes
      .filter(isInCollection)
      .filter(isRecentWrite)
      .map(({ record }) => record);
    const merged = mergeQueuedRecords(
      selectLatestVersions([...(records ?? []), ...writtenRecords]),
      items.filter(isInCollection),
    );
    return merged.filter((record) => !record.deleted && fieldsById.has(record.fieldId));
  }, [collectionName, records, fieldsById, items, writes]);
}
