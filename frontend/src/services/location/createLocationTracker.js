import { DomainError } from '@barazda/core';

const FIX_TIMEOUT_MS = 20_000;
// Receivers report once a second, and neither platform reports that the signal is lost.
const MAX_FIX_AGE_MS = 10_000;

// An approximate position still centres a map and finds the nearest field.
const canLocate = (permission) => permission === 'granted' || permission === 'approximate';

/** Shares one position watch among all subscribers, and stops it when the last one leaves. */
export function createLocationTracker({ services: { location } }) {
  const listeners = new Set();
  let state = { permission: 'undetermined', isPermissionKnown: false, fix: null, hasFailed: false };
  let stopPermissionWatch = null;
  let stopPositionWatch = null;
  let expiryTimeoutId = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setFix(fix) {
    if (listeners.size === 0) return;
    clearTimeout(expiryTimeoutId);
    expiryTimeoutId = setTimeout(updateState, MAX_FIX_AGE_MS, { fix: null });
    updateState({ fix, hasFailed: false });
  }

  // The fix is dropped with the watch, so that an old position never passes for the current one.
  function stopTracking() {
    clearTimeout(expiryTimeoutId);
    stopPositionWatch?.();
    stopPositionWatch = null;
    state = { ...state, fix: null, hasFailed: false };
  }

  function setPermission(permission) {
    // A watch that failed because location was switched off does not resume by itself.
    if (!canLocate(permission) || state.hasFailed) stopTracking();
    updateState({ permission, isPermissionKnown: true });
    if (canLocate(permission) && listeners.size > 0) {
      stopPositionWatch ??= location.watchPosition(setFix, () =>
        updateState({ fix: null, hasFailed: true }),
      );
    }
  }

  async function requestPermission() {
    const permission = await location.requestPermission();
    setPermission(permission);
    return permission;
  }

  /** With `isPrecise`, approximate access is an error instead of a fix that is kilometres off. */
  async function requestFix({ isPrecise = false } = {}) {
    const isTracking = stopPositionWatch !== null;
    if (!isTracking && !canLocate(await requestPermission())) {
      throw new DomainError('locationDenied', 'Location permission is not granted');
    }
    if (isPrecise && state.permission === 'approximate') {
      throw new DomainError('locationApproximate', 'Location permission is approximate');
    }
    let timeoutId;
    const timeout = new Promise((resolve, reject) => {
      timeoutId = setTimeout(reject, FIX_TIMEOUT_MS, new Error(`no fix in ${FIX_TIMEOUT_MS} ms`));
    });
    try {
      const fix = await Promise.race([location.getCurrentFix(), timeout]);
      setFix(fix);
      return fix;
    } catch (error) {
      throw new DomainError('locationUnavailable', `Position request failed: ${error.message}`);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function dispose() {
    stopPermissionWatch?.();
    stopPermissionWatch = null;
    stopTracking();
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (listeners.size === 1) stopPermissionWatch = location.watchPermission(setPermission);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) dispose();
    };
  }

  return { getState: () => state, subscribe, requestPermission, requestFix, dispose };
}
