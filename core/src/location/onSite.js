import { computeDistanceToPolygonM } from '../geometry/index.js';
import { isAccurateFix } from './accuracy.js';

export const MAX_ON_SITE_DISTANCE_M = 100;

const GRACE_PERIOD_MS = 10_000;
const GRACE_FIX_COUNT = 3;
const REASONS_BY_PERMISSION = {
  undetermined: 'permissionUndetermined',
  denied: 'permissionDenied',
  approximate: 'permissionApproximate',
};

/**
 * Returns `{ isOnSite, reason }`. The reason is null, one of `REASONS_BY_PERMISSION`, 'noFix',
 * 'distance' (with `distanceM`) or 'accuracy' (with `accuracyM`).
 */
export function assessOnSite({ boundary, permission, fix }) {
  if (permission !== 'granted') {
    return { isOnSite: false, reason: REASONS_BY_PERMISSION[permission] };
  }
  if (!fix) return { isOnSite: false, reason: 'noFix' };
  const distanceM = computeDistanceToPolygonM(boundary, fix.position);
  // A poor fix is blamed only if a better one could put the user on site.
  if (!isAccurateFix(fix) && distanceM - fix.accuracyM <= MAX_ON_SITE_DISTANCE_M) {
    return { isOnSite: false, reason: 'accuracy', accuracyM: fix.accuracyM };
  }
  if (distanceM > MAX_ON_SITE_DISTANCE_M) return { isOnSite: false, reason: 'distance', distanceM };
  return { isOnSite: true, reason: null };
}

/**
 * Returns `assessOnSite` with a memory: while AR is active, a user who was on site stays so until
 * several fixes in a row, over a grace period, say otherwise. Losing permission ends it at once.
 */
export function createOnSiteDetector() {
  let wasOnSite = false;
  let lastFix = null;
  let failedFixCount = 0;
  let firstFailureTimeMs = 0;

  return function detectOnSite({ isArActive, ...situation }) {
    const status = assessOnSite(situation);
    const { fix, permission } = situation;
    if (status.isOnSite) {
      failedFixCount = 0;
    } else if (fix && fix !== lastFix) {
      if (failedFixCount === 0) firstFailureTimeMs = fix.timeMs;
      failedFixCount += 1;
    }
    lastFix = fix ?? lastFix;
    const hasGraceExpired =
      failedFixCount >= GRACE_FIX_COUNT && lastFix.timeMs - firstFailureTimeMs >= GRACE_PERIOD_MS;
    wasOnSite =
      status.isOnSite || (wasOnSite && isArActive && permission === 'granted' && !hasGraceExpired);
    return wasOnSite ? { isOnSite: true, reason: null } : status;
  };
}
