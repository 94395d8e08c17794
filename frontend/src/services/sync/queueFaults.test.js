import { MAX_CLOCK_SKEW_MS, createRecordDocument } from '@barazda/core';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createFakeServer } from '../../../../test/jest/fakeFirestore';
import { FIELD, startFakeApp } from '../../../../test/jest/startFakeApp';
import { clearUserData } from '../cache/clearUserData';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { createRecordStore } from '../records/createRecordStore';
import { loadPhoto } from '../records/loadPhoto';

jest.mock('firebase/firestore', () => require('../../../../test/jest/fakeFirestore'));
jest.useFakeTimers();

const DRAFT = { category: 'observation', occurredAt: 1000, text: 'Aphids' };
let device, server, app;

beforeEach(() => {
  device = createFakeDevice();
  server = createFakeServer();
  app = startFakeApp(device, server);
});
afterEach(() => app.kill());

async function restartApp(uid) {
  app.kill();
  app = startFakeApp(device, server, uid);
  await advanceTime();
}

async function readStoredEvents() {
  const source = app.session.getService(createRecordStore).getSource('events', FIELD.id);
  await advanceTime();
  return source.getState().data;
}

test('a synced entry and its photo stay readable after an offline restart', async () => {
  const record = await app.saveEntry({ ...DRAFT, photoBase64: 'jpeg' });
  await app.finishSync();
  device.connectivity.setState(false);
  await restartApp();

  expect(await readStoredEvents()).toEqual([{ ...record, syncStatus: 'synced' }]);
  expect(await loadPhoto(app.session, record)).toBe('jpeg');
  expect([...device.files.keys()].filter((path) => path.includes('/queue/'))).toEqual([]);
});

test.each([{ text: 'Office edit' }, { deleted: true }])(
  'a replayed creation yields to a newer %j, without a notice',
  async (changes) => {
    device.connectivity.setState(false);
    const record = await app.saveEntry(DRAFT);
    const newer = { ...record, ...changes, updatedAt: record.updatedAt + 1 };
    server.commitWrites([[`events/${record.id}`, createRecordDocument(newer)]]);
    device.connectivity.setState(true);
    await app.finishSync();

    expect(app.getItems()).toEqual([]);
    expect(server.documents.get(`events/${record.id}`)).toMatchObject(changes);
    expect(await readStoredEvents()).toMatchObject([newer]);
  },
);

test('a snapshot that predates a synced entry does not drop it, but a later one does', async () => {
  const record = await app.saveEntry(DRAFT);
  await app.finishSync();
  const applySnapshot = (events) =>
    app.session
      .getService(createRecordStore)
      .applyQueryResult('events', FIELD.id, events, { isCovered: () => true });

  await applySnapshot([]);
  expect(await readStoredEvents()).toMatchObject([record]);
  await applySnapshot([record]);
  await applySnapshot([]);
  expect(await readStoredEvents()).toEqual([]);
});

test('a refused entry survives the purge of its field and a restart, and syncs on retry', async () => {
  server.isMember = false;
  const record = await app.saveEntry({ ...DRAFT, photoBase64: 'jpeg' });
  await app.finishSync();
  await app.session.getService(createCache).purgeField(FIELD.id);
  await restartApp();

  expect(app.getItems()).toMatchObject([
    { record, status: 'failed', failureReason: 'forbidden', field: { name: FIELD.name } },
  ]);
  expect(await loadPhoto(app.session, record)).toBe('jpeg');
  expect(server.requests).toEqual([]);

  server.isMember = true;
  await app.queue.retryItem(record.id);
  await app.finishSync();
  expect([...server.documents.keys()]).toEqual([`events/${record.id}`, `photos/${record.id}`]);
});

test('a retry restamps a record that was saved while the clock was days ahead', async () => {
  const nowMs = Date.now();
  device.connectivity.setState(false);
  jest.setSystemTime(nowMs + 3 * MAX_CLOCK_SKEW_MS);
  const { id } = await app.saveEntry(DRAFT);
  jest.setSystemTime(nowMs);
  expect((await app.queue.retryItem(id)).record.updatedAt).toBe(nowMs);
});

test('a refusal caused by signing out leaves the record pending', async () => {
  await app.saveEntry(DRAFT);
  await advanceTime();
  app.session.services.auth.currentUser = null;
  server.isMember = false;
  while (server.requests.length > 0) {
    server.deliverRequest();
    await advanceTime();
  }
  expect(app.getItems()).toMatchObject([{ status: 'pending' }]);
});

test('a photo upload that hangs does not hold up later entries', async () => {
  const withPhoto = await app.saveEntry({ ...DRAFT, photoBase64: 'jpeg' });
  const plain = await app.saveEntry(DRAFT);
  await advanceTime(180_000);
  await advanceTime(1000);
  while (server.requests.length > 1 && server.documents.size === 0) {
    server.deliverRequest(1);
    await advanceTime();
  }

  expect([...server.documents.keys()]).toEqual([`events/${plain.id}`]);
  expect(app.getItems()).toMatchObject([{ record: withPhoto, status: 'pending' }]);
});

test("on a full disk a photo displaces the largest field's files, but not the field list", async () => {
  device.connectivity.setState(false);
  const cache = app.session.getService(createCache);
  await cache.write('fieldList', ['North field']);
  await cache.write(getFieldCacheKey('small', 'imports'), 'x'.repeat(4000));
  await cache.write(getFieldCacheKey('large', 'imports'), 'x'.repeat(6000));
  device.quota = 11_000;
  await app.saveEntry({ ...DRAFT, photoBase64: 'photo'.repeat(1000) });

  expect(app.getItems()).toHaveLength(1);
  expect(await cache.read(getFieldCacheKey('large', 'imports'))).toBeNull();
  expect(await cache.read(getFieldCacheKey('small', 'imports'))).toHaveLength(4000);
  expect(await cache.read('fieldList')).toEqual(['North field']);
});

test('a save that cannot be stored rejects, and leaves the previous version and photo', async () => {
  device.connectivity.setState(false);
  const record = await app.saveEntry({ ...DRAFT, photoBase64: 'first' });
  device.quota = 1000;
  const edit = app.saveEntry({ ...DRAFT, text: 'x'.repeat(2000), photoBase64: 'second' }, record);

  await expect(edit).rejects.toMatchObject({ reason: 'storageFull' });
  expect(app.getItems()).toMatchObject([{ record }]);
  expect([...device.files.values()]).toEqual(['first']);
});

test('an invalid record is refused before it is queued', async () => {
  const geometry = { type: 'Point', coordinates: [20, 47] };
  await expect(app.saveMarker({ name: ' ', geometry })).rejects.toMatchObject({
    reason: 'markerNameRequired',
  });
  await expect(app.saveEntry({ ...DRAFT, text: 'x'.repeat(2001) })).rejects.toMatchObject({
    reason: 'entryTextTooLong',
  });
  expect(device.items.size).toBe(0);
});

test('a save tries the network although the device reports none', async () => {
  app.session.services.network.isOnline = () => false;
  await app.saveEntry(DRAFT);
  await app.finishSync();
  expect(server.documents.size).toBe(1);
});

test('a browser is asked once for persistent storage, when a record is unsynced', async () => {
  const persist = jest.fn(async () => true);
  globalThis.navigator ??= {};
  navigator.storage = { persist };
  await restartApp();
  expect(persist).not.toHaveBeenCalled();
  await app.saveEntry(DRAFT);
  await app.saveEntry(DRAFT);
  expect(persist).toHaveBeenCalledTimes(1);
  delete navigator.storage;
});

test('a damaged queue item is kept, and does not affect the others', async () => {
  device.items.set('barazda/queue/user/damaged', '{"schemaVer');
  await restartApp();
  await app.saveEntry(DRAFT);
  await app.finishSync();
  expect(server.documents.size).toBe(1);
  expect(device.items.has('barazda/queue/user/damaged')).toBe(true);
});

test("the next user neither sees, sends nor erases the previous user's records", async () => {
  device.connectivity.setState(false);
  const record = await app.saveEntry({ ...DRAFT, photoBase64: 'jpeg' });
  await restartApp('nextUser');
  device.connectivity.setState(true);
  await advanceTime();
  expect([app.getItems(), server.requests]).toEqual([[], []]);

  device.connectivity.setState(false);
  await app.saveEntry({ ...DRAFT, photoBase64: 'other' });
  await app.session.getService(createCache).write('fieldList', []);
  await clearUserData(app.session);
  expect([...device.items.keys(), ...device.files.keys()].join()).not.toContain('nextUser');

  await restartApp();
  expect(app.getItems()).toMatchObject([{ record }]);
  expect(await loadPhoto(app.session, record)).toBe('jpeg');
});
