import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Has the server compute the digests and last events of `fields`, which listeners then deliver. */
export function useDigestRefresh(name, fields) {
  const session = useSession();
  const isOnline = useIsOnline();
  // The key leaves out `fields`, because each delivered digest shortens that list.
  return useQuery({
    queryKey: ['digestRefresh', name],
    queryFn: () =>
      session.callFunction('refreshFieldDigests', { fieldIds: fields.map((field) => field.id) }),
    enabled: isOnline && fields.length > 0,
  });
}
