import { useEffect } from 'react';
import { createOfflineSaver } from '../../services/storage/createOfflineSaver';
import { useImagerySettings } from '../map/useImagerySettings';
import { useSessionService } from '../useSession';

/** Applies the size limit and keeps the saved fields current. Mount it once for the signed-in user. */
export function useOfflineUpdates() {
  const saver = useSessionService(createOfflineSaver);
  const urlTemplate = useImagerySettings().imagery?.urlTemplate;
  useEffect(() => saver.startUpdates(urlTemplate), [saver, urlTemplate]);
}
