import { useEffect } from 'react';
import { watchAccountDeletion } from '../../services/account/accountTombstones';
import { createProfileService } from '../../services/account/createProfileService';
import { useSession } from '../useSession';

/** Follows what the user's other devices do to the account: its profile, and its deletion. */
export function useProfileSync() {
  const session = useSession();
  useEffect(() => session.getService(createProfileService).watchProfile(), [session]);
  useEffect(() => watchAccountDeletion(session), [session]);
}
