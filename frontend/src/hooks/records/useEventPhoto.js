import { useQuery } from '@tanstack/react-query';
import { loadPhoto } from '../../services/records/loadPhoto';
import { useSession } from '../useSession';

/** A query for the event's photo as a base64 JPEG; its data is null if the photo is gone. */
export function useEventPhoto(event) {
  const session = useSession();
  return useQuery({
    queryKey: ['eventPhoto', event.queueItemId ?? event.id, event.updatedAt],
    queryFn: () => loadPhoto(session, event),
    staleTime: Infinity,
    gcTime: 0,
  });
}
