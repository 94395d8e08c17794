import { computeDeviceRotation } from '@barazda/core';
import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { location } from '../device/location';
import { orientation } from '../device/orientation';
import { createLocationTracker } from './createLocationTracker';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';

/** A model of expo-location's LocationModule.kt, LocationsStreamer.swift and permission requesters. */
function createPhoneModel(settings) {
  const appStateListeners = new Set();
  const positionListeners = new Set();
  const readPosition = () => ({
    coords: { longitude: 20.2, latitude: 47.1, accuracy: phone.isPrecise ? 6 : 2000 },
    timestamp: Date.now(),
  });
  const phone = {
    isLocationOn: true,
    isPrecise: true,
    dialogCount: 0,
    resumeApp: () => appStateListeners.forEach((listener) => listener('active')),
    emitFix: () => positionListeners.forEach((listener) => listener(readPosition())),
    ...settings,
  };

  function addListener(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  // The dialog is an activity of its own; the user dismisses it after a second.
  async function checkSettings({ mayShowUserSettingsDialog = true }) {
    if (phone.isLocationOn || (IS_ANDROID && !mayShowUserSettingsDialog)) return;
    if (IS_ANDROID) {
      phone.dialogCount += 1;
      setTimeout(phone.resumeApp, 1000);
    }
    throw new Error('Location settings are unsatisfied');
  }

  const readPermission = async () =>
    IS_ANDROID
      ? { status: 'granted', android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' } }
      : { status: 'granted', ios: { accuracy: phone.isPrecise ? 'full' : 'reduced' } };

  AppState.addEventListener.mockImplementation((eventName, listener) =>
    addListener(appStateListeners, listener),
  );
  Location.getForegroundPermissionsAsync.mockImplementation(readPermission);
  Location.requestForegroundPermissionsAsync.mockImplementation(readPermission);
  Location.hasServicesEnabledAsync.mockImplementation(async () => phone.isLocationOn);
  Location.getCurrentPositionAsync.mockImplementation((options) =>
    checkSettings(options).then(readPosition),
  );
  Location.watchPositionAsync.mockImplementation((options, listener) =>
    checkSettings(options).then(() => addListener(positionListeners, listener)),
  );
  return phone;
}

async function startTracker() {
  const tracker = createLocationTracker({ services: { location } });
  tracker.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return tracker;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('with location off, only a request by the user opens the settings dialog, once', async () => {
  const phone = createPhoneModel({ isLocationOn: false });
  const tracker = await startTracker();
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.dialogCount).toBe(0);
  expect(tracker.getState()).toMatchObject({ fix: null, hasFailed: true });

  await expect(tracker.requestFix()).rejects.toMatchObject({ reason: 'locationUnavailable' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.dialogCount).toBe(IS_ANDROID ? 1 : 0);

  // Android's quick settings do not pause the app.
  phone.isLocationOn = true;
  if (!IS_ANDROID) phone.resumeApp();
  await jest.advanceTimersByTimeAsync(0);
  phone.emitFix();
  expect(tracker.getState()).toMatchObject({ fix: { accuracyM: 6 }, hasFailed: false });
});

test('approximate access is reported until precise location is turned on', async () => {
  const phone = createPhoneModel({ isPrecise: false });
  const tracker = await startTracker();
  expect(tracker.getState().permission).toBe('approximate');
  expect(await tracker.requestPermission()).toBe('approximate');
  expect(await tracker.requestFix()).toMatchObject({ accuracyM: 2000 });
  await expect(tracker.requestFix({ isPrecise: true })).rejects.toMatchObject({
    reason: 'locationApproximate',
  });

  phone.isPrecise = true;
  phone.resumeApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(tracker.getState().permission).toBe('granted');
});

test('a fix expires ten seconds after the last one, and the next restores it', async () => {
  const phone = createPhoneModel();
  const tracker = await startTracker();
  for (const [silenceMs, isFixExpected] of [
    [9000, true],
    [9000, true],
    [10_000, false],
    [0, true],
  ]) {
    phone.emitFix();
    await jest.advanceTimersByTimeAsync(silenceMs);
    expect(tracker.getState().fix !== null).toBe(isFixExpected);
  }
});

// The attitudes of a device whose camera faces north, turned anticlockwise by `angleDegrees`.
test.each([
  [0, [0, 1, 0]],
  [90, [1, 0, -1]],
  [180, [2, -1, 0]],
  [-90, [-1, 0, 1]],
])('the display rotation of %i° applies on Android only', async (angleDegrees, quarterTurns) => {
  const [alpha, beta, gamma] = quarterTurns.map((count) => (count * Math.PI) / 2);
  const rotation = { alpha, beta, gamma };
  Object.assign(DeviceMotion, {
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    addListener: (listener) => listener({ rotation, orientation: angleDegrees }),
  });
  const sample = await new Promise(orientation.watchOrientation);
  const expected = IS_ANDROID
    ? [1, 0, 0, 0, 0, -1, 0, 1, 0]
    : computeDeviceRotation({ platform: 'ios', ...rotation });
  expect(computeDeviceRotation(sample)).toEqual(expected.map((value) => expect.closeTo(value, 9)));
});
