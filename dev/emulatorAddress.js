import Constants from 'expo-constants';
import firebaseConfig from '../firebase.dev.json';

const portOffset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
const getPort = (name) => firebaseConfig.emulators[name].port + portOffset;

/** The emulators run on the computer that serves the app. */
export const EMULATOR_HOST =
  globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];

export const EMULATOR_PORTS = {
  auth: getPort('auth'),
  firestore: getPort('firestore'),
  functions: getPort('functions'),
};
