import { createContext, useContext, useEffect, useState } from 'react';
import { createSession } from '../services/createSession';
import { useServices } from './useServices';

export const SessionContext = createContext(null);

export function useSession() {
  return useContext(SessionContext);
}

/** The signed-in user's one instance of `createService(session)`. */
export function useSessionService(createService) {
  return useSession().getService(createService);
}

/** Creates the session of `user` and disposes it on unmount. */
export function useNewSession(user) {
  const services = useServices();
  const [session] = useState(() => createSession(services, user));
  const { displayName } = user;
  useEffect(() => {
    session.updateUser({ displayName });
  }, [session, displayName]);
  useEffect(
    () => () => {
      // A cache write that was under way at sign-out lands after the first clean-up.
      session.dispose().then(services.account.clearDevice);
    },
    [session, services],
  );
  return session;
}
