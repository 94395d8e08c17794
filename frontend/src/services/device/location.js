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

export const location = {
  /** Reports the permission now, and whenever the user may have changed it in the settings. */
  watchPermission(onPermission) {
    const reportPermission = () =>
      Location.getForegroundPermissionsAsync().then(
        ({ status }) => onPermission(status),
        () => onPermission('denied'),
      );
    reportPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reportPermission();
    });
    return () => subscription.remove();
  },

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  openSettings: () => Linking.openSettings(),

  getCurrentFix: async () => convertToFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),

  watchPosition(onFix, onError) {
    const reportPosition = (position) => onFix(convertToFix(position));
    return createUnsubscribe(
      Location.watchPositionAsync(FIX_OPTIONS, reportPosition, onError),
      onError,
    );
  },
};
