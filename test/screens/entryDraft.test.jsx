import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import storedDraft from '../fixtures/stored/entryDraftVersion1.json';
import { createFakeDevice } from '../jest/createFakeDevice';
import { findElement, findText, pressControl, renderApp, typeText } from './renderApp';

// ImagePickerModule.kt: once the activity is destroyed the launch never resolves, and a successful
// result is handed to the next `getPendingResultAsync` call only.
const mockPicker = { isCameraOpen: false, pendingResult: null };
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: () => new Promise(() => (mockPicker.isCameraOpen = true)),
  async getPendingResultAsync() {
    const result = mockPicker.pendingResult;
    mockPicker.pendingResult = null;
    return result;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      renderAsync: async () => ({
        width: 4,
        height: 3,
        release() {},
        saveAsync: async () => ({ base64: `jpeg of ${uri}` }),
      }),
    }),
  },
}));

const DRAFT_NOTICE = 'This is the entry you had not saved yet.';
let device;

beforeEach(() => {
  device = createFakeDevice();
  Object.assign(mockPicker, { isCameraOpen: false, pendingResult: null });
});

const startApp = () => renderApp({ fileStore: device.startSession().services.fileStore });

async function restartApp() {
  screen.unmount();
  await Promise.all(getApps().map(deleteApp));
  await startApp();
}

async function saveEntry(text) {
  await pressControl('button', 'Save');
  await findText(/^Saved on this device/);
  await waitFor(() => expect([...device.files.keys()].join()).not.toContain('/drafts/'));
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const item = JSON.parse(
    pairs.find(([key, json]) => key.includes('/queue/') && json.includes(text))[1],
  );
  return { ...item.record, photoBase64: device.files.get(item.photoPath) };
}

test('the form reopens with its text and the photo when the app ends behind the camera', async () => {
  await startApp();
  await pressControl('button', /Stored field/);
  await pressControl('button', 'Add entry');
  await typeText('Notes', 'Slugs by the ditch');
  await pressControl('button', 'Take photo');
  await waitFor(() => expect(mockPicker.isCameraOpen).toBe(true));

  mockPicker.pendingResult = { canceled: false, assets: [{ uri: 'camera.jpg' }] };
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await restartApp();
    await findText(DRAFT_NOTICE);
    await findElement(() => screen.getAllByRole('button', { name: 'Enlarge photo' }));
  }
  expect(await saveEntry('Slugs by the ditch')).toMatchObject({
    photoBase64: 'jpeg of camera.jpg',
  });
});

test('a stored draft opens whole, and takes no photo that its form did not ask for', async () => {
  for (const [path, value] of Object.entries(storedDraft))
    device.files.set(path, JSON.stringify(value));
  mockPicker.pendingResult = { canceled: false, assets: [{ uri: 'other.jpg' }] };
  await startApp();
  await findText(DRAFT_NOTICE);
  expect(await saveEntry('Thistle patch')).toMatchObject({
    category: 'treatment',
    occurredAt: 1799361714426,
    cellId: '1_1',
    treatment: { product: 'Test herbicide', dose: 2, doseUnit: 'l/ha', areaHa: 0.0625 },
    photoBase64: undefined,
  });
});
