import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createSimulatedSensors } from '../../dev/fakes/createSimulatedSensors';
import { findElement, findText, pressControl, renderApp, typeText } from './renderApp';

const readQueueKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/queue/'));

async function openStoredField(options) {
  await renderApp(options);
  await pressControl('button', /Stored field/);
}

test('Sign-in opens the website to register, and asks for a retry without a network', async () => {
  const openUrl = jest.fn();
  await renderApp({ isSignedIn: false, openUrl });
  await pressControl('button', 'Register on the website');
  expect(openUrl).toHaveBeenCalledWith('https://example.com/website/register?lang=en');

  await typeText('E-mail', 'farmer@example.com');
  await typeText('Password', 'a long password');
  await pressControl('button', 'Sign in');
  expect(await findText(/^Cannot reach the sign-in service/)).toBeVisible();
});

test('the stored readings open in Grid, 3D, AR and Analysis', async () => {
  await openStoredField();
  await pressControl('button', /^Metric:/);
  await pressControl('radio', /Yield/);
  expect(await findText(/Field mean: 7\.75\st\/ha/)).toBeVisible();
  await pressControl('button', 'Hide the controls');
  expect(screen.queryByRole('button', { name: /^Metric:/ })).toBeNull();
  expect(screen.getByTestId('legend')).toBeVisible();
  await pressControl('button', 'Show the controls');
  expect(screen.getByRole('button', { name: /^Metric:/ })).toBeVisible();
  await pressControl('tab', '3D');
  expect(await findText(/^Elevation .* exaggerated/)).toBeVisible();
  await pressControl('tab', 'AR');
  expect(await findText(/^±6\sm$/)).toBeVisible();

  await pressControl('tab', 'Grid');
  await pressControl('button', 'Analysis');
  expect(await findText(/12 of 12 cells/)).toBeVisible();
  await pressControl('tab', 'Compare');
  // r = √(var(column) / var(cell index)) = √(1.25 / 11.92).
  expect(await findText('0.32')).toBeVisible();
  await pressControl('tab', 'Zones');
  await pressControl('button', 'New zones');
  await pressControl('radio', 'No smoothing');
  await pressControl('radio', 'Equal area');
  expect(await findText(/^5\.75\st\/ha$/)).toBeVisible();
});

test('turning the phone in AR redraws the overlay, and not the view around it', async () => {
  const sensors = createSimulatedSensors();
  const Preview = jest.fn(() => null);
  await openStoredField({ ...sensors.services, camera: { ...sensors.services.camera, Preview } });
  await pressControl('tab', 'AR');
  await findElement(() => screen.getAllByTestId('ar-boundary'));
  // The layer and the markers finish loading, which renders the whole view once more.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const readBoundaryPath = () => screen.getByTestId('ar-boundary').props.d;
  const pathBefore = readBoundaryPath();
  Preview.mockClear();

  act(() => sensors.setState({ headingDegrees: 40 }));
  await waitFor(() => expect(readBoundaryPath()).not.toBe(pathBefore));
  expect(Preview).not.toHaveBeenCalled();
});

test('the stored entries, photos, marker, import and weather open', async () => {
  await openStoredField();
  await pressControl('button', 'Calendar');
  await pressControl('tab', 'List');
  for (const text of [/Fungicide on the flag leaf/, /Rust on the/, /machine\.csv/, /3\.6\smm/]) {
    expect(await findText(text)).toBeVisible();
  }
  await pressControl('button', /Hail damage/);
  expect(await findText('Pending')).toBeVisible();
  const photo = await findElement(() => screen.getAllByLabelText('Photo of the entry'));
  expect(JSON.stringify(photo.props.source)).toContain('data:image/jpeg;base64,/9j/');
});

test('an entry is queued beside the stored one', async () => {
  await openStoredField();
  await pressControl('button', 'Add entry');
  await typeText('Notes', 'Aphids');
  await pressControl('button', 'Save');
  expect(await findText('Offline — 2 records pending')).toBeVisible();
  expect(await readQueueKeys()).toHaveLength(2);
});

test.each([
  [['Markers'], 'Wet corner'],
  [['Add marker'], 'Save marker'],
  [['Uploads', /machine\.csv/], /^Line 26/],
  [['Members'], 'Offline — try again later'],
  [['Field menu', 'Edit field'], /^12 cells/],
  [['Field menu', 'Export'], 'Spray diary'],
  [['Field menu', 'Weather and spray windows'], /Last updated 7 Jan 2027/],
])('%p opens offline and shows %s', async (buttonNames, expectedText) => {
  await openStoredField();
  for (const name of buttonNames) await pressControl('button', name);
  expect(await findText(expectedText)).toBeVisible();
});

test('a corrupt cache entry is dropped, and the queue stays', async () => {
  const key = 'barazda/cache/stored-user/fields/stored-field/events';
  await openStoredField({ storageChanges: { [key]: '{"schemaVersion":1,"val' } });
  await pressControl('button', 'Calendar');
  await pressControl('tab', 'List');
  expect(await findText(/Hail damage/)).toBeVisible();
  expect(await AsyncStorage.getItem(key)).toBeNull();
  expect(await readQueueKeys()).toHaveLength(1);
});

test('a render error shows the recovery screen, which restarts with the queue', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenMapView() {
    throw new Error('Render failure');
  }
  await openStoredField({ MapView: BrokenMapView });
  await pressControl('button', 'Restart');
  expect(await findText('Offline — 1 record pending')).toBeVisible();
  consoleError.mockRestore();
});
