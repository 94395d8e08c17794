import { convertToFix } from './convertToFix';

// expo-location's web watcher drops errors, so this adapter uses the Geolocation API directly.
const FIX_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const PERMISSION_PROBE_OPTIONS = { maximumAge: Infinity, timeout: 1000 };
const WATCH_RESTART_DELAY_MS = 4000;
const PERMISSIONS_BY_STATE = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

function getCurrentPosition(options) {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });
}

export const location = {
  watchPermission(onPermission) {
    const controller = new AbortController();
    navigator.permissions?.query({ name: 'geolocation' }).then((status) => {
      const reportPermission = () => onPermission(PERMISSIONS_BY_STATE[status.state]);
      status.addEventListener('change', reportPermission, { signal: controller.signal });
      reportPermission();
    });
    if (!navigator.permissions) onPermission('undetermined');
    return () => controller.abort();
  },

  // A browser prompts only when asked for a position; the timeout starts after the user answers.
  requestPermission: () =>
    getCurrentPosition(PERMISSION_PROBE_OPTIONS).then(
      () => 'granted',
      (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),

  openSettings: null,

  getCurrentFix: async () => convertToFix(await getCurrentPosition(FIX_OPTIONS)),

  // A browser reports only changes of position; a new watch confirms that of a user standing still.
  watchPosition(onFix, onError) {
    let watchId = null;
    let timeoutId = null;

    function reportPosition(position) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(restartWatch, WATCH_RESTART_DELAY_MS);
      onFix(convertToFix(position));
    }

    function startWatch() {
      watchId = navigator.geolocation.watchPosition(reportPosition, onError, FIX_OPTIONS);
    }

    function stopWatch() {
      clearTimeout(timeoutId);
      navigator.geolocation.clearWatch(watchId);
      watchId = null;
    }

    // Without a lasting permission, a new watch could prompt again.
    async function restartWatch() {
      const status = await navigator.permissions?.query({ name: 'geolocation' });
      if (watchId === null || status?.state !== 'granted') return;
      stopWatch();
      startWatch();
    }

    startWatch();
    return stopWatch;
  },
};
