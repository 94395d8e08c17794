import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { convertToFix } from './convertToFix';
import { createUnsubscribe } from './createUnsubscribe';

// Without distanceInterval, Android withholds fixes until the user has moved.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

// Android's dialog pauses the app, and resuming restarts the watch, which would open it again.
const WATCH_OPTIONS = { ...FIX_OPTIONS, mayShowUserSettingsDialog: false };

/** Both platforms report approximate access as 'granted', with the accuracy beside it. */
function convertToPermission({ status, android, ios }) {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

export const location = {
  /** Reports the permission now, and whenever the user may have changed it in the settings. */
  watchPermission(onPermission) {
    const reportPermission = () =>
      Location.getForegroundPermissionsAsync().then(
        (response) => onPermission(convertToPermission(response)),
        () => onPermission('denied'),
      );
    reportPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reportPermission();
    });
    return () => subscription.remove();
  },

  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertToPermission),

  openSettings: () => Linking.openSettings(),

  getCurrentFix: async () => convertToFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),

  watchPosition(onFix, onError) {
    const reportPosition = (position) => onFix(convertToFix(position));
    // With location off, Android's watch starts without an error and waits for it to be turned on.
    Location.hasServicesEnabledAsync().then((isEnabled) => {
      if (!isEnabled) onError(new Error('Location services are disabled'));
    }, onError);
    return createUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, reportPosition, onError),
      onError,
    );
  },
};
