import { useEffect } from 'react';
import { createRecordQueue } from '../../services/sync/createRecordQueue';
import { startQueueReplay } from '../../services/sync/startQueueReplay';
import { syncQueueItem } from '../../services/sync/syncQueueItem';
import { useSession } from '../useSession';

/** Loads the queue and keeps syncing it. Mount it once for the signed-in user. */
export function useQueueReplay() {
  const session = useSession();
  useEffect(
    () =>
      startQueueReplay({
        queue: session.getService(createRecordQueue),
        network: session.services.network,
        sendItem: (item, photoBase64) => syncQueueItem(session, item, photoBase64),
      }),
    [session],
  );
}
