import { sum } from 'd3-array';
import { createSession } from '../../frontend/src/services/createSession';
import { createStore } from '../../frontend/src/utils/createStore';

const countCharacters = (entries) =>
  [...entries].reduce((total, [key, value]) => total + key.length + value.length, 0);

/**
 * In-memory AsyncStorage, files and connectivity that outlive a session, as a device's do. Set
 * `quota` (characters, for each of the two stores) to fill it up.
 */
export function createFakeDevice() {
  const device = {
    items: new Map(),
    files: new Map(),
    quota: Infinity,
    connectivity: createStore(true),
  };
  const { items, files, connectivity } = device;
  let uuidCount = 0;

  const createWriter = (entries) => (key, value) => {
    if (
      device.quota < Infinity &&
      countCharacters(new Map(entries).set(key, value)) > device.quota
    ) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    entries.set(key, value);
  };
  const storage = {
    getItem: (key) => items.get(key) ?? null,
    setItem: createWriter(items),
    removeItem: (key) => items.delete(key),
    getAllKeys: () => [...items.keys()],
    multiGet: (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: (keys) => keys.forEach((key) => items.delete(key)),
  };
  const fileStore = {
    readText: (path) => files.get(path) ?? null,
    writeText: createWriter(files),
    remove: (path) => files.delete(path),
    listDirectory(directory) {
      const entries = [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1).split('/'))
        .map(([name, ...descendants]) => [name, { name, isDirectory: descendants.length > 0 }]);
      return [...new Map(entries).values()];
    },
    measureEntries: (directory) =>
      fileStore.listDirectory(directory).map(({ name }) => ({
        name,
        byteCount: sum(files, ([path, content]) =>
          `${path}/`.startsWith(`${directory}/${name}/`) ? content.length : 0,
        ),
      })),
    removeDirectory: (directory) =>
      files.forEach((content, path) => path.startsWith(`${directory}/`) && files.delete(path)),
  };

  /**
   * Starts the app for `uid`. `session.killAfter(count)` ends its process after `count` more
   * storage operations: later ones never happen and never return.
   */
  device.startSession = (uid = 'user', services = {}) => {
    let remainingOperationCount = Infinity;
    const wrapOperations = (operations) =>
      Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [
          name,
          async (...args) =>
            remainingOperationCount-- > 0 ? operation(...args) : new Promise(() => {}),
        ]),
      );
    const session = createSession(
      {
        auth: { currentUser: { uid }, authStateReady: async () => {} },
        storage: wrapOperations(storage),
        fileStore: wrapOperations(fileStore),
        network: { isOnline: connectivity.getState, subscribe: connectivity.subscribe },
        createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
        ...services,
      },
      { uid, email: `${uid}@example.com`, displayName: uid },
    );
    return Object.assign(session, { killAfter: (count) => (remainingOperationCount = count) });
  };
  return device;
}
