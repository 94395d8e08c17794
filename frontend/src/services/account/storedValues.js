import { defineFormat } from '@barazda/core';

const SETTING_FORMAT = defineFormat('device setting');

/** Resolves to null when the entry is missing or corrupt. */
export async function readStoredValue(storage, key) {
  try {
    return SETTING_FORMAT.migrateValue(JSON.parse(await storage.getItem(key))).value ?? null;
  } catch {
    return null;
  }
}

/** For values that the server can restore, so a full device is not an error. */
export async function writeStoredValue(storage, key, value) {
  await storage.setItem(key, JSON.stringify(SETTING_FORMAT.addVersion({ value }))).catch(() => {});
}
