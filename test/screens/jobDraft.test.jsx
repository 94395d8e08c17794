import { listProducts } from '@barazda/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import storedDraft from '../fixtures/stored/jobDraftVersion2.json';
import { createFakeDevice } from '../jest/createFakeDevice';
import { findText, pressControl, renderApp } from './renderApp';

/** Starts the app with the stored draft and `queuedPairs`, saves the job, and returns its queue pairs. */
async function saveStoredDraft(queuedPairs) {
  const device = createFakeDevice();
  for (const [path, value] of Object.entries(storedDraft))
    device.files.set(path, JSON.stringify(value));
  const { fileStore } = device.startSession().services;
  await renderApp({ fileStore, storageChanges: Object.fromEntries(queuedPairs) });
  await findText('This is the job you had not finished saving.');
  await pressControl('button', 'Save');
  await findText('Edit');
  screen.unmount();
  await Promise.all(getApps().map(deleteApp));
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.filter(([key, json]) => key.includes('/queue/') && json.includes('jobId'));
}

test('a job reopens after the app ends during its save, and saving again adds no second entry', async () => {
  const queuedPairs = await saveStoredDraft([]);
  const treatments = queuedPairs.map(([, json]) => JSON.parse(json).record.treatment);
  expect(treatments).toMatchObject([{ areaHa: 0.75, waterLPerHa: 200, preHarvestDays: 35 }]);
  expect(listProducts(treatments[0]).map(({ dose }) => dose)).toEqual([1.5, 20, 0.15]);

  expect(await saveStoredDraft(queuedPairs)).toEqual(queuedPairs);
});
