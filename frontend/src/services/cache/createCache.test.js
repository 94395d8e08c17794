import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { MAX_CACHE_BYTES, createCache } from './createCache';
import { getFieldCacheKey, getFieldDirectory } from './storageKeys';

const ANDROID_MAX_ENTRY_BYTES = 2 * 1024 * 1024;
const getGridKey = (index) => getFieldCacheKey(`field${index}`, 'grid');
// 400 KB in UTF-8, so nine fit.
const LARGE_VALUE = 'ő'.repeat(200_000);
let device, cache;

const openCache = (uid) => device.startSession(uid).getService(createCache);
const getStoredByteCounts = () => [...device.items.values()].map((text) => Buffer.byteLength(text));

beforeEach(() => {
  device = createFakeDevice();
  cache = openCache();
});

test('evicts the least recently used field entry, also after a restart, and never the field list', async () => {
  await cache.write('fieldList', LARGE_VALUE);
  for (let index = 0; index < 7; index++) await cache.write(getGridKey(index), LARGE_VALUE);
  await cache.read(getGridKey(0));
  await cache.write(getGridKey(7), LARGE_VALUE);
  cache = openCache();
  await cache.write(getGridKey(8), LARGE_VALUE);

  const values = await Promise.all(['fieldList', ...[0, 1, 2, 8].map(getGridKey)].map(cache.read));
  expect(values.map(Boolean)).toEqual([true, true, false, true, true]);
});

test('stays within its limit when the index is corrupt', async () => {
  for (let index = 0; index < 20; index++) {
    device.items.set('barazda/cache/user/.index', '[[');
    await openCache().write(getGridKey(index), LARGE_VALUE);
  }
  expect(getStoredByteCounts().reduce((total, count) => total + count)).toBeLessThan(
    MAX_CACHE_BYTES,
  );
});

test("stores 300 fields of 500 vertices within Android's limit for one entry", async () => {
  const boundary = JSON.stringify(Array(500).fill([20.123456789012345, 47.123456789012345]));
  const fields = Array.from({ length: 300 }, (_, index) => ({ id: `field${index}`, boundary }));
  expect(await cache.write('fieldList', fields)).toBe(true);
  expect(Math.max(...getStoredByteCounts())).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
  expect(await openCache().read('fieldList')).toEqual(fields);

  await cache.write('fieldList', []);
  expect(device.files.size).toBe(0);
});

test.each(['{"schemaVersion":1,"val', 'null', '{"schemaVersion":99,"value":1}', 'file'])(
  'drops the corrupt entry %s without touching the queue',
  async (text) => {
    device.items.set('barazda/queue/user/record', 'queued');
    device.items.set(`barazda/cache/user/${getGridKey(0)}`, text);
    expect(await cache.read(getGridKey(0))).toBeNull();
    expect([...device.items]).toEqual([['barazda/queue/user/record', 'queued']]);
  },
);

test('a write to full storage resolves to false and keeps the previous value', async () => {
  await cache.write('fieldList', ['old']);
  device.quota = 0;
  expect(await cache.write('fieldList', ['new'])).toBe(false);
  expect(await cache.read('fieldList')).toEqual(['old']);
});

test("purges one field's entries and files", async () => {
  for (const index of [1, 10]) {
    await cache.write(getGridKey(index), index);
    device.files.set(
      `${getFieldDirectory(device.startSession(), `field${index}`)}/chunk`,
      'readings',
    );
  }
  await cache.purgeField('field1');
  expect([await cache.read(getGridKey(1)), await cache.read(getGridKey(10))]).toEqual([null, 10]);
  expect([...device.files.keys()]).toEqual(['users/user/fields/field10/chunk']);
});

test("the next user reads none of the previous user's entries", async () => {
  await cache.write('fieldList', ['North field']);
  await cache.write(getGridKey(0), LARGE_VALUE);
  const nextCache = openCache('nextUser');
  expect([await nextCache.read('fieldList'), await nextCache.read(getGridKey(0))]).toEqual([
    null,
    null,
  ]);
});
