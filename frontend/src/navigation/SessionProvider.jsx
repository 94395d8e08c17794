import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { SessionContext, useNewSession } from '../hooks/useSession';

// Services decide what works offline, so queries must run whatever the browser reports.
const QUERY_DEFAULTS = {
  queries: {
    networkMode: 'always',
    retry: false,
    structuralSharing: false,
    refetchOnWindowFocus: false,
  },
  mutations: { networkMode: 'always' },
};

/** Mount with `key={user.uid}`, so that nothing of one user reaches the next. */
export default function SessionProvider({ user, children }) {
  const session = useNewSession(user);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));

  // A load that failed is repeated on reconnecting, which clears its message.
  useEffect(
    () =>
      session.services.network.subscribe((isOnline) => {
        if (isOnline)
          queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
      }),
    [session, queryClient],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
