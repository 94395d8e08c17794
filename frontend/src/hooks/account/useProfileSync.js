import { useEffect } from 'react';
import { syncProfile } from '../../services/account/syncProfile';
import { useIsOnline } from '../useIsOnline';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';

export function useProfileSync() {
  const session = useSession();
  const { locale, unitSystem } = usePreferences();
  const isOnline = useIsOnline();
  useEffect(() => {
    // The device keeps the preferences, so after a failure the next start or reconnect syncs them.
    if (isOnline) syncProfile(session).catch(() => {});
  }, [session, locale, unitSystem, isOnline]);
}
