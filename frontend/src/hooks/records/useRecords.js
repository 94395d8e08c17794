import { locateEntries } from '@barazda/core';
import { useMemo } from 'react';
import { createRecordListSource } from '../../services/records/createRecordListSource';
import { getCollectionSource } from '../../services/records/recordSources';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/**
 * The field's records on the device with the queue merged in, narrowed by `selectRecords` (which
 * must be memoised). `serverSource`, the query for `filter`, keeps them current; by default it is
 * the whole collection. `isFromCache` is true while the server cannot be reached, when the list may
 * be incomplete. An empty list that was never fetched then has the error `recordsNotOnDevice`.
 */
export function useRecords({ collectionName, fieldId, selectRecords, ...options }) {
  const session = useSession();
  const {
    serverSource = getCollectionSource(session, collectionName, fieldId),
    filter,
    includesDeleted = false,
  } = options;
  const source = useMemo(
    () =>
      createRecordListSource(session, {
        collectionName,
        fieldId,
        serverSource,
        filter,
        selectRecords,
        includesDeleted,
      }),
    [session, collectionName, fieldId, serverSource, filter, selectRecords, includesDeleted],
  );
  return useLiveValue(source);
}

/** `useRecords` for events, each with the name and current position of its marker. */
export function useEventRecords(options) {
  const { records, ...state } = useRecords({ ...options, collectionName: 'events' });
  const { records: markers } = useRecords({
    collectionName: 'markers',
    fieldId: options.fieldId,
    includesDeleted: true,
  });
  const events = useMemo(() => locateEntries(records, markers), [records, markers]);
  return { events, ...state };
}
