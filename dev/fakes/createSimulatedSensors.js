import { createSensorServices } from '@barazda/frontend/src/services/device/createSensorServices';
import { createStore } from '@barazda/frontend/src/utils/createStore';
import { createElement, useSyncExternalStore } from 'react';
import { createSimulatedLocation } from './createSimulatedLocation';
import { createSimulatedOrientation } from './createSimulatedOrientation';
import SimulatedCameraPreview from './SimulatedCameraPreview';

const DEFAULT_STATE = {
  /** 'simulated', or 'device' for the production adapters. */
  source: 'simulated',
  /** Inside the demo farm's main field. null means no fix. */
  position: [20.2, 47.1],
  accuracyM: 6,
  /** Clockwise from true north. null means no orientation sensor. */
  headingDegrees: 0,
  /** Of the camera; negative is below the horizon. */
  pitchDegrees: -10,
  noiseDegrees: 0,
  isCompassPoor: false,
  /** 'undetermined' becomes 'granted' when the app asks. */
  locationPermission: 'granted',
  cameraPermission: 'granted',
};

function createSensorStore(initialState) {
  const { getState, setState, subscribe } = createStore(initialState);
  return {
    getState,
    subscribe,
    setState: (changes) => setState({ ...getState(), ...changes }),
    /** Calls `listener` with the value of `key` now and after each change. */
    watchValue(key, listener) {
      let value = getState()[key];
      listener(value);
      return subscribe((state) => {
        if (state[key] === value) return;
        value = state[key];
        listener(value);
      });
    },
  };
}

/** Sensor services that follow a settable state, or pass through to the device's own sensors. */
export function createSimulatedSensors(initialState) {
  // Browser tests set `initialSensorState` before start-up and call `setSensorState` afterwards.
  const store = createSensorStore({
    ...DEFAULT_STATE,
    ...globalThis.initialSensorState,
    ...initialState,
  });
  globalThis.setSensorState = store.setState;

  const device = createSensorServices();
  const simulated = {
    location: createSimulatedLocation(store),
    orientation: createSimulatedOrientation(store),
    camera: { requestPermission: async () => store.getState().cameraPermission },
  };

  function forwardCall(serviceName, methodName) {
    return (...parameters) => {
      const source = store.getState().source === 'device' ? device : simulated;
      return source[serviceName][methodName](...parameters);
    };
  }

  function forwardWatch(serviceName, methodName) {
    return (...callbacks) => {
      let stopWatch;
      const stopSourceWatch = store.watchValue('source', () => {
        stopWatch?.();
        stopWatch = forwardCall(serviceName, methodName)(...callbacks);
      });
      return () => {
        stopSourceWatch();
        stopWatch();
      };
    };
  }

  function CameraPreview(props) {
    const state = useSyncExternalStore(store.subscribe, store.getState);
    return state.source === 'device'
      ? createElement(device.camera.Preview, props)
      : createElement(SimulatedCameraPreview, state);
  }

  return {
    getState: store.getState,
    setState: store.setState,
    subscribe: store.subscribe,
    services: {
      location: {
        watchPermission: forwardWatch('location', 'watchPermission'),
        requestPermission: forwardCall('location', 'requestPermission'),
        openSettings: device.location.openSettings,
        getCurrentFix: forwardCall('location', 'getCurrentFix'),
        watchPosition: forwardWatch('location', 'watchPosition'),
      },
      orientation: {
        requestPermission: device.orientation.requestPermission,
        watchOrientation: forwardWatch('orientation', 'watchOrientation'),
        watchCompassQuality: forwardWatch('orientation', 'watchCompassQuality'),
      },
      camera: {
        requestPermission: forwardCall('camera', 'requestPermission'),
        Preview: CameraPreview,
      },
      keepAwake: device.keepAwake,
    },
  };
}
