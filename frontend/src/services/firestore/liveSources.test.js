import { onSnapshot } from 'firebase/firestore';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { KEEP_ALIVE_MS } from './createLiveSource';
import { getLiveQuery } from './liveSources';

jest.mock('firebase/firestore', () => ({
  ...require('../../../../test/jest/fakeFirestore'),
  onSnapshot: jest.fn(),
}));
jest.useFakeTimers();

const CACHE_KEY = getFieldCacheKey('field', 'imports');
const DOCUMENTS = [
  { id: 'a', rowsOk: 1 },
  { id: 'b', rowsOk: 2 },
];
let device, session, cache, listeners;

beforeEach(() => {
  device = createFakeDevice();
  session = device.startSession();
  cache = session.getService(createCache);
  listeners = new Set();
  onSnapshot.mockReset().mockImplementation((reference, options, onNext, onError) => {
    const listener = { onNext, onError };
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
});
afterEach(() => session.dispose());

const getSource = (options) =>
  getLiveQuery(session, { cacheKey: CACHE_KEY, createQuery: () => ({}), ...options });

async function openSource(options) {
  const unsubscribe = getSource(options).subscribe(() => {});
  await advanceTime();
  return unsubscribe;
}

function emitSnapshot(documents, { fromCache = false } = {}) {
  const docs = documents.map(({ id, ...data }) => ({ id, data: () => data }));
  const snapshot = {
    docs,
    empty: docs.length === 0,
    metadata: { fromCache },
    docChanges: () => docs.map((doc) => ({ doc })),
  };
  listeners.forEach(({ onNext }) => onNext(snapshot));
  return advanceTime();
}

function emitError(code) {
  listeners.forEach(({ onError }) => onError(Object.assign(new Error(code), { code })));
  listeners.clear();
  return advanceTime();
}

test.each([
  ['empty', []],
  ['partial', DOCUMENTS.slice(1)],
])('an offline snapshot that is %s does not replace the stored copy', async (name, documents) => {
  await cache.write(CACHE_KEY, DOCUMENTS);
  await openSource();
  await emitSnapshot(documents, { fromCache: true });
  expect(getSource().getState()).toMatchObject({
    data: DOCUMENTS,
    status: 'ready',
    isFromCache: true,
  });
  expect(await cache.read(CACHE_KEY)).toEqual(DOCUMENTS);
});

test('an empty server snapshot replaces the stored copy, even if it arrives first', async () => {
  await cache.write(CACHE_KEY, DOCUMENTS);
  const onServerData = jest.fn();
  getSource({ onServerData }).subscribe(() => {});
  await emitSnapshot([]);
  expect(getSource().getState()).toMatchObject({ data: [], isFromCache: false });
  expect(onServerData.mock.calls).toEqual([[[], DOCUMENTS]]);
  expect(await cache.read(CACHE_KEY)).toEqual([]);
});

test('parses a document once and keeps its identity while it is unchanged', async () => {
  await cache.write(CACHE_KEY, DOCUMENTS);
  const parse = jest.fn((document) => ({ ...document }));
  await openSource({ parse });
  const storedData = getSource().getState().data;
  await emitSnapshot(DOCUMENTS);
  expect(getSource().getState().data).toBe(storedData);

  await emitSnapshot([DOCUMENTS[0], { id: 'b', rowsOk: 3 }]);
  expect(getSource().getState().data[0]).toBe(storedData[0]);
  expect(parse).toHaveBeenCalledTimes(3);
});

test('drops a stored copy of the wrong shape', async () => {
  await cache.write(CACHE_KEY, { documents: 7 });
  await openSource();
  expect(getSource().getState().status).toBe('loading');
  expect(await cache.read(CACHE_KEY)).toBeNull();
});

test('reports offline without a stored copy, and recovers by itself', async () => {
  device.connectivity.setState(false);
  await openSource();
  expect(getSource().getState()).toMatchObject({ status: 'error', error: { reason: 'offline' } });
  await emitSnapshot(DOCUMENTS);
  expect(getSource().getState()).toMatchObject({ status: 'ready', data: DOCUMENTS, error: null });
});

test('keeps its data through a server error, and listens again', async () => {
  await openSource();
  await emitSnapshot(DOCUMENTS);
  await emitError('internal');
  expect(getSource().getState()).toMatchObject({ data: DOCUMENTS, isFromCache: true });

  await advanceTime(1000);
  await emitSnapshot([DOCUMENTS[0]]);
  expect(getSource().getState()).toMatchObject({ data: [DOCUMENTS[0]], isFromCache: false });
});

test.each([
  ['purges the field', { uid: 'user' }, null],
  ['keeps the field if the user has signed out', null, 'grid'],
])('a refused query %s', async (name, currentUser, expectedGrid) => {
  await cache.write(getFieldCacheKey('field', 'grid'), 'grid');
  await openSource();
  session.services.auth.currentUser = currentUser;
  await emitError('permission-denied');
  expect(getSource().getState().error.reason).toBe('forbidden');
  expect(await cache.read(getFieldCacheKey('field', 'grid'))).toBe(expectedGrid);
});

test('subscribers share one listener, which outlives the last of them briefly', async () => {
  [await openSource(), await openSource()].forEach((unsubscribe) => unsubscribe());
  await emitSnapshot(DOCUMENTS);
  await advanceTime(KEEP_ALIVE_MS - 1);
  (await openSource())();
  expect(onSnapshot).toHaveBeenCalledTimes(1);

  await advanceTime(KEEP_ALIVE_MS);
  expect(listeners.size).toBe(0);
});

test.each(['before', 'after'])(
  'a field purged %s its screen closes is stored anew',
  async (order) => {
    const unsubscribe = await openSource();
    await emitSnapshot(DOCUMENTS);
    const steps = [() => cache.purgeField('field'), unsubscribe];
    for (const runStep of order === 'before' ? steps : steps.reverse()) await runStep();

    await openSource();
    await emitSnapshot(DOCUMENTS);
    expect(await cache.read(CACHE_KEY)).toEqual(DOCUMENTS);
  },
);
