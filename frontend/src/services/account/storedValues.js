import { SCHEMA_VERSION } from '@barazda/core';

/** Resolves to null when the entry is missing or corrupt. */
export async function readStoredValue(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key)).value ?? null;
  } catch {
    return null;
  }
}

/** For values that the server can restore, so a full device is not an error. */
export async function writeStoredValue(storage, key, value) {
  await storage
    .setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }))
    .catch(() => {});
}
