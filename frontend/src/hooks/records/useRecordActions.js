import { useMemo } from 'react';
import { createRecordActions } from '../../services/records/createRecordActions';
import { useSession } from '../useSession';

/** `{ saveMarker, deleteMarker, saveEntry, deleteEntry, canModify }` for `field`. */
export function useRecordActions(field) {
  const session = useSession();
  return useMemo(() => createRecordActions(session, field), [session, field]);
}
