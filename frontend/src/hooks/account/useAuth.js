import { useSyncExternalStore } from 'react';
import { useServices } from '../useServices';

/** `user` is undefined until the stored session is read, and null when signed out. */
export function useAuth() {
  const { account } = useServices();
  const user = useSyncExternalStore(account.subscribe, account.getUser);
  return { user, ...account.actions };
}
