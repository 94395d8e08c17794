import { createRecordDocument } from '@barazda/core';
import storedQueue from '../../../../test/fixtures/stored/queueVersion2.json';
import storedData from '../../../../test/fixtures/stored/version1.json';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createFakeServer } from '../../../../test/jest/fakeFirestore';
import { startFakeApp } from '../../../../test/jest/startFakeApp';

jest.mock('firebase/firestore', () => require('../../../../test/jest/fakeFirestore'));
jest.useFakeTimers();

let server, apps;

beforeEach(() => {
  server = createFakeServer();
  apps = [];
});
afterEach(() => apps.forEach((app) => app.kill()));

/** Starts the app on an offline device that holds `storage` and `files`. */
function startClient({ storage = {}, files = {} } = {}) {
  const device = createFakeDevice();
  Object.entries(storage).forEach(([key, value]) => device.items.set(key, JSON.stringify(value)));
  Object.entries(files).forEach(([path, text]) => device.files.set(path, text));
  device.connectivity.setState(false);
  const app = startFakeApp(device, server, 'stored-user');
  apps.push(app);
  return {
    ...app,
    device,
    async editEntry(base, content) {
      await advanceTime(1000);
      return app.saveEntry({ ...base, ...content }, base);
    },
    async syncOnce() {
      await advanceTime();
      device.connectivity.setState(true);
      await app.finishSync();
      device.connectivity.setState(false);
    },
  };
}

async function createSharedEntry(content) {
  const clients = [startClient(), startClient()];
  const entry = await clients[0].saveEntry({
    category: 'observation',
    occurredAt: 1000,
    text: 'Aphids',
    ...content,
  });
  await clients[0].syncOnce();
  return [entry, ...clients];
}

const readEntry = ({ id }) => ({
  ...server.documents.get(`events/${id}`),
  photoBase64: server.documents.get(`photos/${id}`)?.contentBase64,
});

describe.each(['earlier', 'later'])('when the %s edit arrives first', (firstName) => {
  async function syncBoth(earlier, later) {
    for (const client of firstName === 'earlier' ? [earlier, later] : [later, earlier])
      await client.syncOnce();
  }

  test('edits of different keys both survive, without a notice', async () => {
    const [entry, earlier, later] = await createSharedEntry();
    await earlier.editEntry(entry, { text: 'Aphids and rust', photoBase64: 'leaf' });
    await later.editEntry(entry, { category: 'other' });
    await syncBoth(earlier, later);
    expect(readEntry(entry)).toMatchObject({
      category: 'other',
      text: 'Aphids and rust',
      photoBase64: 'leaf',
    });
    expect([...earlier.getItems(), ...later.getItems()]).toEqual([]);
  });

  test('a marker keeps both its new name and its new position', async () => {
    const [earlier, later] = [startClient(), startClient()];
    const [geometry, movedGeometry] = [20, 21].map((lon) => ({
      type: 'Point',
      coordinates: [lon, 47],
    }));
    const marker = await earlier.saveMarker({ name: 'Well', geometry });
    await earlier.syncOnce();
    await earlier.saveMarker({ name: 'Old well', geometry }, marker);
    await advanceTime(1000);
    await later.saveMarker({ name: 'Well', geometry: movedGeometry }, marker);
    await syncBoth(earlier, later);
    expect(server.documents.get(`markers/${marker.id}`)).toMatchObject({
      name: 'Old well',
      geometry: JSON.stringify(movedGeometry),
    });
  });

  test('the later edit of a key wins, and the earlier one can be applied again', async () => {
    const [entry, earlier, later] = await createSharedEntry({ photoBase64: 'original' });
    await earlier.editEntry(entry, { text: 'Earlier', photoBase64: 'earlier' });
    await later.editEntry(entry, { text: 'Later', photoBase64: 'later' });
    await syncBoth(earlier, later);
    expect(readEntry(entry)).toMatchObject({ text: 'Later', photoBase64: 'later' });
    const [keeper, other] = firstName === 'earlier' ? [later, earlier] : [earlier, later];
    expect(other.getItems()).toEqual([]);
    expect(keeper.getItems()).toMatchObject([
      { status: 'superseded', record: { text: 'Earlier' } },
    ]);

    await keeper.queue.reapplyItem(keeper.getItems()[0]);
    await keeper.syncOnce();
    expect(readEntry(entry)).toMatchObject({ text: 'Earlier', photoBase64: 'earlier' });
    expect(keeper.getItems()).toEqual([]);
  });
});

/** Delivers the client's next requests, one for each of `faults`. */
async function deliverRequests(client, faults) {
  client.device.connectivity.setState(true);
  for (const fault of faults) {
    await advanceTime();
    server.deliverRequest(0, fault);
  }
  client.device.connectivity.setState(false);
}

test.each(['lostRequest', 'lostAcknowledgement', undefined])(
  'a replaced version is kept once if the app ends after a commit with fault %s',
  async (fault) => {
    const [entry, earlier, later] = await createSharedEntry({ photoBase64: 'original' });
    await earlier.editEntry(entry, { photoBase64: 'earlier' });
    await earlier.syncOnce();
    await later.editEntry(entry, { photoBase64: 'later' });
    await deliverRequests(later, [undefined, undefined, fault]);
    later.kill();
    expect(readEntry(entry).photoBase64).toBe(fault === 'lostRequest' ? 'earlier' : 'later');

    later.device.connectivity.setState(true);
    const restarted = startFakeApp(later.device, server, 'stored-user');
    apps.push(restarted);
    await restarted.finishSync();
    expect(readEntry(entry).photoBase64).toBe('later');
    expect(restarted.getItems()).toMatchObject([{ failureReason: 'recordReplaced' }]);
    expect(await restarted.queue.readPhoto(restarted.getItems()[0])).toBe('earlier');
  },
);

test("a user's consecutive edits raise no notice, also after a lost reply", async () => {
  const [entry, client] = await createSharedEntry({ photoBase64: 'original' });
  const first = await client.editEntry(entry, { text: 'First', photoBase64: 'first' });
  await deliverRequests(client, [undefined, 'lostAcknowledgement']);
  expect(readEntry(entry).text).toBe('First');
  const second = await client.editEntry(first, { text: 'Second', photoBase64: 'second' });
  await client.editEntry(second, { text: 'Third', photoBase64: 'third' });
  await client.syncOnce();
  expect(readEntry(entry)).toMatchObject({ text: 'Third', photoBase64: 'third' });
  expect(client.getItems()).toEqual([]);
});

test('a deletion keeps the edit that its author never saw', async () => {
  const [entry, editing, deleting] = await createSharedEntry();
  await editing.editEntry(entry, { text: 'Rust', photoBase64: 'leaf' });
  await editing.syncOnce();
  await advanceTime(1000);
  await deleting.deleteEntry(entry);
  await deleting.syncOnce();
  expect(readEntry(entry).deleted).toBe(true);

  await deleting.queue.reapplyItem(deleting.getItems()[0]);
  await deleting.syncOnce();
  expect(readEntry(entry)).toMatchObject({ deleted: false, text: 'Rust', photoBase64: 'leaf' });
});

test('a superseded edit stays with its photo, and can be applied again', async () => {
  const [entry, earlier, later] = await createSharedEntry();
  await earlier.editEntry(entry, { text: 'Earlier', photoBase64: 'earlier', occurredAt: 5 });
  const outcome = earlier.queue.waitForOutcome(earlier.getItems()[0]);
  await later.editEntry(entry, { text: 'Later', photoBase64: 'later', category: 'other' });
  await later.syncOnce();
  await earlier.syncOnce();
  expect(await outcome).toBe('superseded');
  expect(readEntry(entry).occurredAt.toMillis()).toBe(5);
  expect(earlier.getItems()).toMatchObject([{ status: 'superseded', record: { text: 'Earlier' } }]);

  await earlier.queue.reapplyItem(earlier.getItems()[0]);
  await earlier.syncOnce();
  expect(readEntry(entry)).toMatchObject({
    category: 'other',
    text: 'Earlier',
    photoBase64: 'earlier',
  });
  expect([...earlier.device.items.keys(), ...earlier.device.files.keys()].join()).not.toContain(
    '/queue/',
  );
});

test('an edit of a deleted entry restores it only on request, without the deleted photo', async () => {
  const [entry, deleting, editing] = await createSharedEntry({ photoBase64: 'original' });
  await deleting.deleteEntry(entry);
  await deleting.syncOnce();
  await editing.editEntry(entry, { text: 'Edited' });
  await editing.syncOnce();
  expect(readEntry(entry)).toMatchObject({ deleted: true, text: 'Aphids' });
  expect(editing.getItems()).toMatchObject([{ failureReason: 'recordDeleted' }]);

  await editing.queue.reapplyItem(editing.getItems()[0]);
  await editing.syncOnce();
  expect(readEntry(entry)).toMatchObject({ deleted: false, text: 'Edited' });
  expect(readEntry(entry).photoUrl).toBeUndefined();
});

test('a replay after a lost reply and a later edit raises no notice', async () => {
  const [entry, earlier, later] = await createSharedEntry();
  earlier.device.connectivity.setState(true);
  await earlier.editEntry(entry, { text: 'Earlier', photoBase64: 'earlier' });
  for (const fault of [undefined, 'lostAcknowledgement']) {
    await advanceTime();
    server.deliverRequest(0, fault);
  }
  earlier.device.connectivity.setState(false);
  expect(readEntry(entry).text).toBe('Earlier');
  await later.editEntry(entry, { text: 'Later', photoBase64: 'later' });
  await later.syncOnce();
  expect(earlier.getItems()).toMatchObject([{ status: 'pending' }]);

  await earlier.syncOnce();
  expect(readEntry(entry)).toMatchObject({ text: 'Later', photoBase64: 'later' });
  expect(earlier.getItems()).toEqual([]);
});

describe('stored queues', () => {
  const [key, item] = Object.entries(storedData.storage).find(([name]) => name.includes('/queue/'));
  const { record } = item;
  const photoBase64 = storedData.files[item.photoPath];
  const storeEntry = (entry) =>
    server.commitWrites([[`events/${entry.id}`, createRecordDocument(entry)]]);

  async function syncVersion1Item(changes) {
    const client = startClient({
      storage: { [key]: { ...item, ...changes } },
      files: storedData.files,
    });
    await client.syncOnce();
    return client.getItems();
  }

  test.each([false, true])(
    'a version 1 entry with isEdit %s is created with its photo',
    async (isEdit) => {
      expect(await syncVersion1Item({ isEdit })).toEqual([]);
      expect(readEntry(record)).toMatchObject({ text: 'Hail damage', cellId: '1_1', photoBase64 });
    },
  );

  test("a version 1 edit applies and keeps the server's photo; a deletion applies", async () => {
    storeEntry({ ...record, text: 'Older', updatedAt: record.updatedAt - 10 });
    const items = await syncVersion1Item({
      isEdit: true,
      photoPath: null,
      record: { ...record, photoUrl: undefined },
    });
    expect(items).toEqual([]);
    expect(readEntry(record)).toMatchObject({ text: 'Hail damage', photoUrl: record.photoUrl });

    await syncVersion1Item({
      isEdit: true,
      photoPath: null,
      record: { ...record, deleted: true, updatedAt: record.updatedAt + 10 },
    });
    expect(readEntry(record).deleted).toBe(true);
  });

  test('a superseded version 1 edit stays on the device', async () => {
    storeEntry({ ...record, text: 'Newer', updatedAt: record.updatedAt + 10 });
    expect(await syncVersion1Item({ isEdit: true })).toMatchObject([
      { status: 'superseded', record: { text: 'Hail damage' } },
    ]);
    expect(readEntry(record).text).toBe('Newer');
  });

  test('a version 2 queue syncs its pending edit and applies its superseded one', async () => {
    const client = startClient(storedQueue);
    const [{ record: base }] = Object.values(storedQueue.storage);
    storeEntry(base);
    await client.syncOnce();
    await client.queue.reapplyItem(client.getItems()[0]);
    await client.syncOnce();
    expect(readEntry(base)).toMatchObject({
      text: 'Flag leaf',
      photoBase64: '/9j/',
      treatment: { product: 'Test fungicide', dose: 1.2 },
    });
    expect(client.getItems()).toEqual([]);
  });
});
