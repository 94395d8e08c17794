import * as Location from 'expo-location';
import {
  Orientation,
  addOrientationChangeListener,
  getOrientationAsync,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { createUnsubscribe } from './createUnsubscribe';

const SAMPLE_INTERVAL_MS = 16;
// On expo-location's scale of 0 to 3, level 2 is an uncertainty of at most 35°.
const MIN_COMPASS_ACCURACY = 2;
/** UIKit names a landscape after the side on which the device's bottom edge lies. */
const IOS_SCREEN_ANGLES = {
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

async function subscribeToMotion(onSample) {
  if (!(await DeviceMotion.isAvailableAsync())) throw new Error('DeviceMotion is unavailable');
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  // Android's events carry the display's rotation. Those of iOS say only how the device is held.
  let displayOrientation = await getOrientationAsync();
  const subscriptions = [
    addOrientationChangeListener(({ orientationInfo }) => {
      displayOrientation = orientationInfo.orientation;
    }),
    DeviceMotion.addListener(({ rotation, orientation: angleDegrees }) => {
      // Android's first events can lack `rotation`.
      if (!rotation) return;
      const { alpha, beta, gamma } = rotation;
      const screenAngleDegrees =
        Platform.OS === 'android' ? angleDegrees : (IOS_SCREEN_ANGLES[displayOrientation] ?? 0);
      onSample({ platform: Platform.OS, alpha, beta, gamma, screenAngleDegrees });
    }),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

export const orientation = {
  // Attitude needs no permission; DeviceMotion's own request is for activity recognition.
  requestPermission: null,

  watchOrientation: (onSample) => createUnsubscribe(subscribeToMotion(onSample)),

  // Only the accuracy is used: Android's compass heading is wrong with the phone upright.
  watchCompassQuality: (onQuality) =>
    createUnsubscribe(
      Location.watchHeadingAsync(({ accuracy }) =>
        onQuality({ isPoor: accuracy < MIN_COMPASS_ACCURACY }),
      ),
    ),
};
