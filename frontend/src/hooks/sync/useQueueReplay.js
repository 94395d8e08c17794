import { useEffect } from 'react';
import { startQueueReplay } from '../../services/sync/startQueueReplay';
import { useSession } from '../useSession';

/** Loads the queue and keeps syncing it. Mount it once for the signed-in user. */
export function useQueueReplay() {
  const session = useSession();
  useEffect(() => startQueueReplay(session), [session]);
}
