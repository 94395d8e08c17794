import { createOnSiteDetector } from '@barazda/core';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { createLocationTracker } from '../../services/location/createLocationTracker';
import { useSessionService } from '../useSession';
import { useIsScreenActive } from './useIsScreenActive';

const INITIAL_STATUS = { isOnSite: false, reason: 'noFix' };

/** Two significant digits, so that GPS noise rarely changes it; up, so that it exceeds the limit. */
function roundFigure(value) {
  if (value === undefined) return undefined;
  const step = 10 ** (Math.floor(Math.log10(value)) - 1);
  return Math.ceil(value / step - 1e-6) * step;
}

/**
 * Returns `{ isOnSite, reason, distanceM?, accuracyM?, permission, requestPermission }`. It
 * re-renders only when one of these changes, not on every fix.
 */
export function useOnSiteStatus({ boundary }, { isArActive }) {
  const tracker = useSessionService(createLocationTracker);
  const isScreenActive = useIsScreenActive();
  const [detectOnSite] = useState(createOnSiteDetector);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const statusKeyRef = useRef(null);
  const isArActiveRef = useRef(isArActive);
  isArActiveRef.current = isArActive;

  const updateStatus = useCallback(() => {
    const { permission, isPermissionKnown, fix, hasFailed } = tracker.getState();
    if (!isPermissionKnown) return;
    const result = detectOnSite({ boundary, permission, fix, isArActive: isArActiveRef.current });
    const nextStatus = {
      isOnSite: result.isOnSite,
      reason: result.reason === 'noFix' && hasFailed ? 'unavailable' : result.reason,
      distanceM: roundFigure(result.distanceM),
      accuracyM: roundFigure(result.accuracyM),
      permission,
    };
    const statusKey = JSON.stringify(nextStatus);
    if (statusKey !== statusKeyRef.current) setStatus(nextStatus);
    statusKeyRef.current = statusKey;
  }, [boundary, detectOnSite, tracker]);

  useEffect(
    () => (isScreenActive ? tracker.subscribe(updateStatus) : undefined),
    [isScreenActive, tracker, updateStatus],
  );
  // Leaving AR ends its grace period, even if no further fix arrives.
  useEffect(() => {
    if (isScreenActive) updateStatus();
  }, [isArActive, isScreenActive, updateStatus]);

  return useMemo(
    () => ({ ...status, requestPermission: tracker.requestPermission }),
    [status, tracker],
  );
}
