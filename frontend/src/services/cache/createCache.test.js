import { range } from 'd3-array';
import storedData from '../../../../test/fixtures/stored/version1.json';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { createCache } from './createCache';
import { getFarmCacheKey, getFieldCacheKey } from './storageKeys';

const UNSYNCED_PATHS = ['queue/photo', 'drafts/entry.json', 'boundary-track.json'].map(
  (path) => `users/user/${path}`,
);
const getGridKey = (index) => getFieldCacheKey(`field${index}`, 'grid');
const getChunkPath = (fieldId) => `users/user/fields/${fieldId}/chunk`;
let device, cache;

const openCache = (uid) => device.startSession(uid).getService(createCache);
const writeChunk = (fieldId, byteCount) =>
  cache.writeFile(getChunkPath(fieldId), 'x'.repeat(byteCount));

beforeEach(() => {
  device = createFakeDevice();
  cache = openCache();
});

test('entries that a released version kept in AsyncStorage become files', async () => {
  const prefix = 'barazda/cache/stored-user/';
  const items = Object.entries(storedData.storage);
  items.forEach(([key, value]) => device.items.set(key, JSON.stringify(value)));
  device.items.set(`${prefix}large`, 'file');
  device.files.set('users/stored-user/large.cache.json', '{"schemaVersion":1,"value":7}');

  expect(await openCache('stored-user').read('large')).toBe(7);
  for (const key of ['fieldList', 'fields/stored-field/markers']) {
    expect(await openCache('stored-user').read(key)).toEqual(
      storedData.storage[prefix + key].value,
    );
  }
  expect([...device.items.keys()]).toEqual(
    items.map(([key]) => key).filter((key) => !key.startsWith(prefix)),
  );
});

test('holds 30 MB of entries for 300 fields, none of them in AsyncStorage', async () => {
  const keys = range(300).map(getGridKey);
  await Promise.all(keys.map((key) => cache.write(key, 'x'.repeat(100_000))));
  expect((await Promise.all(keys.map(openCache().read))).filter(Boolean)).toHaveLength(300);
  expect(device.items.size).toBe(0);
});

describe('with unsynced work and three fields', () => {
  let removedFieldIds;
  beforeEach(async () => {
    UNSYNCED_PATHS.forEach((path) => device.files.set(path, 'x'.repeat(5000)));
    await cache.write('fieldList', ['North field']);
    await Promise.all([
      writeChunk('small', 100),
      writeChunk('large', 500),
      writeChunk('open', 300),
    ]);
    cache = openCache();
    removedFieldIds = [];
    cache.addRemovalListener((fieldId) => removedFieldIds.push(fieldId));
  });
  afterEach(async () => {
    expect([...device.files.keys()]).toEqual(expect.arrayContaining(UNSYNCED_PATHS));
    expect(await cache.read('fieldList')).toEqual(['North field']);
  });

  test('a write over the limit evicts the largest other field', async () => {
    cache.setLimit(1000);
    await cache.enforceLimit();
    expect(removedFieldIds).toEqual([]);
    expect(await cache.writeFile(`${getChunkPath('open')}2`, 'x'.repeat(400))).toBe(true);
    expect(removedFieldIds).toEqual(['large']);
  });

  test('a write that no eviction makes room for fails, and is counted', async () => {
    cache.setLimit(1000);
    expect(await writeChunk('open', 1001)).toBe(false);
    expect(await cache.countFailedWrites()).toBe(1);
  });

  test('a queue write that fails while files can be stored evicts nothing', async () => {
    const write = () => Promise.reject(new Error('The quota of localStorage has been exceeded.'));
    const paths = [...device.files.keys()];
    await expect(cache.retryWithEviction(write, 100)).rejects.toThrow('localStorage');
    expect([...device.files.keys()]).toEqual(paths);
  });

  test('a queue write that keeps failing evicts no more than it could need', async () => {
    await writeChunk('largest', 1_000_000);
    device.quota = 0;
    const write = () => Promise.reject(new Error('I/O error'));
    await expect(cache.retryWithEviction(write, 100)).rejects.toThrow('I/O error');
    expect(removedFieldIds).toEqual(['largest']);
  });

  test('a lower limit evicts down to it', async () => {
    cache.setLimit(200);
    await cache.enforceLimit();
    expect(removedFieldIds).toEqual(['large', 'open']);
  });

  test('clearing leaves only the field list in the budget', async () => {
    await cache.clearFields();
    expect(removedFieldIds).toHaveLength(3);
    expect(await cache.measureUsage()).toBe('{"schemaVersion":1,"value":["North field"]}'.length);
  });
});

test.each(['{"schemaVersion":1,"val', 'null', '{"schemaVersion":99,"value":1}', 'file'])(
  'the corrupt entry %s is a miss, and the queue stays',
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

test("purges one field's entries and files, and the entries of the whole farm", async () => {
  await cache.write(getFarmCacheKey('digests'), []);
  for (const index of [1, 10]) {
    await cache.write(getGridKey(index), index);
    await writeChunk(`field${index}`, 1);
  }
  await cache.purgeField('field1');
  expect([...device.files.keys()]).toEqual([
    'users/user/fields/field10/grid.cache.json',
    getChunkPath('field10'),
  ]);
});

test("the next user reads none of the previous user's entries", async () => {
  await cache.write('fieldList', ['North field']);
  expect(await openCache('nextUser').read('fieldList')).toBeNull();
});
