import { HOUR_MS } from '@barazda/core';
import { range } from 'd3-array';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { CHECK_INTERVAL_MS, createOfflineSaver } from './createOfflineSaver';
import { createFieldStatuses } from './fieldStatuses';
import { saveField } from './saveField';

let mockFields, device, session, saver, stopUpdates;

jest.mock('../seasons/createFarmSource', () => ({
  createFarmSource: () => ({ getState: () => ({ data: mockFields }) }),
}));
jest.mock('./saveFarmRecords', () => ({ saveFarmRecords: async () => {} }));
jest.mock('./saveField', () => ({ saveField: jest.fn() }));
jest.useFakeTimers();

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listSavedIds = () =>
  mockFields.map(({ id }) => id).filter(session.getService(createFieldStatuses).getStatus);

/** Takes one second, and stores about 10 KB. */
async function saveTestField(fieldSession, { id }, { runStep }) {
  await runStep(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await fieldSession
    .getService(createCache)
    .write(getFieldCacheKey(id, 'data'), 'x'.repeat(10_000));
  return { missingParts: [] };
}

async function startApp() {
  stopUpdates?.();
  await session?.dispose();
  session = device.startSession();
  saver = session.getService(createOfflineSaver);
  stopUpdates = saver.startUpdates();
  saveField.mockReset().mockImplementation(saveTestField);
  await advanceTime(0);
}

async function saveFarm(durationMs = 10_000) {
  saver.saveFarm();
  await advanceTime(durationMs);
}

beforeEach(() => {
  mockFields = range(20).map((index) => ({ id: `field${index}`, lastEventAt: 100 - index }));
  device = createFakeDevice();
  return startApp();
});

test('a cancelled save stays off, and resumes with the fields that it had not finished', async () => {
  await saveFarm(2500);
  saver.stopSaving();
  await advanceTime(2 * CHECK_INTERVAL_MS);
  expect(listSavedIds()).toHaveLength(8);

  await startApp();
  await saveFarm();
  expect(saveField).toHaveBeenCalledTimes(12);
  expect(listSavedIds()).toHaveLength(20);
});

test('after a restart only a changed field is saved again, until the copies expire', async () => {
  await saveFarm();
  await startApp();
  mockFields[3].lastEventAt += 1;
  await advanceTime(CHECK_INTERVAL_MS - 1);
  expect(saveField).not.toHaveBeenCalled();
  await advanceTime(3 * CHECK_INTERVAL_MS);
  expect(saveField.mock.calls.map(([, field]) => field.id)).toEqual(['field3']);

  jest.setSystemTime(Date.now() + 13 * HOUR_MS);
  await advanceTime(3 * CHECK_INTERVAL_MS);
  expect(saveField).toHaveBeenCalledTimes(21);
});

test('a stalled request ends the save, which later continues by itself', async () => {
  saveField.mockImplementationOnce((_, field, { runStep }) => runStep(() => new Promise(() => {})));
  await saveFarm(80_000);
  expect(saver.getState()).toMatchObject({ progress: null, error: { reason: 'offline' } });
  expect(listSavedIds()).toHaveLength(19);

  await advanceTime(60_000);
  expect(saver.getState().error).toBeNull();
  expect(listSavedIds()).toHaveLength(20);
});

test('the most recently worked fields fill the limit, and a higher one admits the rest', async () => {
  await saver.changeSettings({ maxByteCount: 130_000 });
  await saveFarm();
  expect(saver.getState().error.reason).toBe('storageLimitReached');
  expect(listSavedIds()).toEqual(range(12).map((index) => `field${index}`));

  await saver.changeSettings({ maxByteCount: 1e6 });
  await advanceTime(5000);
  expect(listSavedIds()).toHaveLength(20);
});

test('an evicted field no longer counts as saved', async () => {
  await saveFarm();
  await saver.changeSettings({ maxByteCount: 55_000 });
  await startApp();
  expect(listSavedIds()).toHaveLength(5);
});

test('a field that a full device did not store does not count as saved', async () => {
  device.quota = 5000;
  await saveFarm();
  expect(saver.getState().error.reason).toBe('deviceFull');
  expect(listSavedIds()).toEqual([]);
});
