import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { createUnsubscribe } from './createUnsubscribe';

const SAMPLE_INTERVAL_MS = 16;
// On expo-location's scale of 0 to 3, level 2 is an uncertainty of at most 35°.
const MIN_COMPASS_ACCURACY = 2;

async function subscribeToMotion(onSample) {
  if (!(await DeviceMotion.isAvailableAsync())) throw new Error('DeviceMotion is unavailable');
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return DeviceMotion.addListener(({ rotation, orientation: angleDegrees }) => {
    // Android's first events can lack `rotation`.
    if (!rotation) return;
    const { alpha, beta, gamma } = rotation;
    // Android reports the display's rotation, which large screens change despite the portrait lock.
    // iOS reports how the device is held, while the display stays in portrait.
    const screenAngleDegrees = Platform.OS === 'android' ? angleDegrees : 0;
    onSample({ platform: Platform.OS, alpha, beta, gamma, screenAngleDegrees });
  });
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
