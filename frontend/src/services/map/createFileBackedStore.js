import { defineFormat } from '@barazda/core';
import { createMutex } from '../../utils/createMutex';
import { createStore } from '../../utils/createStore';
import { getUserDirectory } from '../cache/storageKeys';

const FILE_FORMAT = defineFormat('device file');

/** Resolves to the stored value, or to null if the file is missing or unreadable. */
export async function readVersionedFile(fileStore, path, format = FILE_FORMAT) {
  try {
    return format.migrateValue(JSON.parse(await fileStore.readText(path))).value;
  } catch {
    return null;
  }
}

export function writeVersionedFile(fileStore, path, value, format = FILE_FORMAT) {
  return fileStore.writeText(path, JSON.stringify(format.addVersion({ value })));
}

/**
 * An observable `{ value, isLoaded }` that is kept in the user's directory, which the cache never
 * evicts. A `fileName` under `drafts/` or `settings/` also outlives a sign-out. `setValue` takes
 * effect at once and rejects if the file cannot be written.
 */
export function createFileBackedStore(session, fileName, defaultValue) {
  const { fileStore } = session.services;
  const path = `${getUserDirectory(session)}/${fileName}`;
  const store = createStore({ value: defaultValue, isLoaded: false });
  const runExclusive = createMutex();

  const loaded = runExclusive(async () => {
    const value = (await readVersionedFile(fileStore, path)) ?? defaultValue;
    if (!store.getState().isLoaded) store.setState({ value, isLoaded: true });
  });

  return {
    loaded,
    getState: store.getState,
    subscribe: store.subscribe,
    setValue(value) {
      store.setState({ value, isLoaded: true });
      return runExclusive(() => writeVersionedFile(fileStore, path, value));
    },
  };
}
