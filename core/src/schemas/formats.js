/**
 * A stored format with a version of its own. `migrations[n]` converts a value of version n + 1 to
 * version n + 2, so appending a migration is the only way to raise a version.
 */
export function defineFormat(name, migrations = []) {
  const version = migrations.length + 1;
  return {
    version,
    addVersion: (value) => ({ ...value, schemaVersion: version }),
    /** Returns `stored` in the current version. Throws for a missing or later `schemaVersion`. */
    migrateValue(stored) {
      const storedVersion = stored?.schemaVersion;
      if (!Number.isInteger(storedVersion) || storedVersion < 1 || storedVersion > version) {
        throw new RangeError(
          `Format "${name}" reads schemaVersion 1 to ${version}, not ${storedVersion}.`,
        );
      }
      const migrated = migrations
        .slice(storedVersion - 1)
        .reduce((value, migrate) => migrate(value), stored);
      return { ...migrated, schemaVersion: version };
    },
  };
}

/** Firestore documents that have no format of their own. The rules check the same version. */
export const DOCUMENT_FORMAT = defineFormat('document');
