import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { createSimulatedSensors } from '../../dev/fakes/createSimulatedSensors';
import { FIREBASE_CONFIG } from '../../dev/project';
import App from '../../frontend/App';
import MapView from '../../frontend/src/components/map/MapView';
import { createServices } from '../../frontend/src/services/createServices';
import storedData from '../fixtures/stored/version1.json';
import { createFakeDevice } from '../jest/createFakeDevice';

const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } },
};
const WAIT_OPTIONS = { timeout: 20_000 };
const FIREBASE_USER = {
  uid: 'stored-user',
  email: 'stored-user@example.com',
  displayName: 'Test user',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'token', accessToken: 'token', expirationTime: 0 },
};

// The libraries leave clean-up timers of several minutes, which would keep Jest running.
jest.useFakeTimers({
  now: Date.parse('2027-01-08T10:00:00Z'),
  doNotFake: ['nextTick', 'queueMicrotask'],
});
setLogLevel('silent');
afterEach(() => Promise.all(getApps().map(deleteApp)));

async function restoreStorage(changes) {
  const values = {
    ...storedData.storage,
    [`firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`]: FIREBASE_USER,
  };
  await AsyncStorage.multiSet([
    ...Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
    ...Object.entries(changes),
  ]);
}

/** Starts the whole app on a phone that has no network and holds the stored-data fixture. */
export async function renderApp({ isSignedIn = true, storageChanges = {}, ...overrides } = {}) {
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await AsyncStorage.clear();
  if (isSignedIn) await restoreStorage(storageChanges);
  const device = createFakeDevice();
  device.connectivity.setState(false);
  Object.entries(storedData.files).forEach(([path, text]) => device.files.set(path, text));
  const { network, fileStore, createUuid } = device.startSession().services;
  const services = {
    ...createServices({
      firebaseConfig: FIREBASE_CONFIG,
      settings: { websiteUrl: 'https://example.com/website' },
    }),
    ...createSimulatedSensors().services,
    network,
    fileStore,
    createUuid,
    MapView,
    ...overrides,
  };
  await disableNetwork(services.firestore);
  render(<App services={services} />);
}

/** Jest has no layout engine, so every view that asks is given the same size. */
function reportLayouts() {
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  act(() => views.forEach(({ props }) => props.onLayout(LAYOUT_EVENT)));
}

/** Resolves to the last element that `query` returns, once there is one. */
export function findElement(query) {
  return waitFor(() => {
    reportLayouts();
    return query().at(-1);
  }, WAIT_OPTIONS);
}

export const findText = (text) => findElement(() => screen.getAllByText(text));

export async function pressControl(role, name) {
  const control = await findElement(() => screen.getAllByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await findElement(() => screen.getAllByLabelText(label));
  await act(async () => fireEvent.changeText(input, text));
}
