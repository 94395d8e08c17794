import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import storedWalks from '../fixtures/stored/boundaryWalks.json';
import { createFakeDevice } from '../jest/createFakeDevice';
import { findText, pressControl, renderApp, typeText } from './renderApp';

const [TRACK_PATH, DRAFT_PATH] = Object.keys(storedWalks);

async function renderWithStoredWalks(quota = Infinity) {
  const device = Object.assign(createFakeDevice(), { quota });
  for (const [path, value] of Object.entries(storedWalks))
    device.files.set(path, JSON.stringify(value));
  await renderApp({ fileStore: device.startSession().services.fileStore });
  return device.files;
}

test('the version 1 track becomes a draft beside a stored one, and both open', async () => {
  const files = await renderWithStoredWalks();
  await pressControl('button', /New field/);
  expect(files.has(TRACK_PATH)).toBe(false);
  const walkFiles = [...files].filter(([path]) => path.includes('/drafts/walks/'));
  expect(walkFiles.map(([, json]) => JSON.parse(json).value)).toMatchObject([
    storedWalks[DRAFT_PATH].value,
    { positions: storedWalks[TRACK_PATH].value },
  ]);

  await pressControl('button', 'Finish');
  await typeText('Field name', 'Walked');
  // 151.8 m × 111.2 m.
  expect(await findText(/^1\.69\sha$/)).toBeVisible();
  await pressControl('button', 'Save');
  await pressControl('button', 'It is straight, save');
  await pressControl('button', /Ready to save · 187\sm/);
  expect(await findText(/^0\.42\sha$/)).toBeVisible();
  expect(screen.getByDisplayValue('Maize')).toBeVisible();
});

test('on a full device the version 1 track is listed and its file stays', async () => {
  const files = await renderWithStoredWalks(0);
  expect(await findText(/^Paused/)).toBeVisible();
  expect(files.has(TRACK_PATH)).toBe(true);
});

test.each([
  [[], 'Search fields', 'wheat stored', 'Stored field'],
  [['Add field', 'Search'], 'Settlement or coordinates', '47.1, 20.2', 'Go to these coordinates'],
])('after %p, the results of "%s" end above the keyboard', async (buttons, label, query, text) => {
  await renderApp();
  for (const name of buttons) await pressControl('button', name);
  await typeText(label, query);
  const result = await findText(text);
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 200, height: 300 } }),
  );

  const paddings = [];
  for (let view = result; view; view = view.parent) {
    paddings.push(StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0);
  }
  expect(Math.max(...paddings)).toBeGreaterThanOrEqual(300);
});
