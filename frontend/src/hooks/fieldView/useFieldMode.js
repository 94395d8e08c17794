import { useCallback, useMemo, useState } from 'react';
import { useOnSiteStatus } from '../spatial/useOnSiteStatus';

/** Field view's `mode`: 'ar', 'grid' or 'terrain'. AR ends off site or without the camera. */
export function useFieldMode(field) {
  const [mode, setMode] = useState('grid');
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const onSiteStatus = useOnSiteStatus(field, { isArActive: mode === 'ar' });
  if (mode === 'ar' && !onSiteStatus.isOnSite) setMode('grid');

  const handleCameraDenied = useCallback(() => {
    setIsCameraDenied(true);
    setMode('grid');
  }, []);

  return useMemo(() => {
    function selectMode(selectedMode) {
      setIsCameraDenied(false);
      setMode(selectedMode);
    }
    return { mode, selectMode, onSiteStatus, isCameraDenied, handleCameraDenied };
  }, [mode, onSiteStatus, isCameraDenied, handleCameraDenied]);
}
