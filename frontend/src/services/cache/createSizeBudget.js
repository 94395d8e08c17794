import { sort, sum } from 'd3-array';
import { RETAINED_NAMES } from './clearUserData';
import { getFieldsDirectory, getUserDirectory } from './storageKeys';

/** Eviction goes this far below the limit, so that the next writes need no measurement. */
const EVICTION_TARGET_SHARE = 0.95;

/**
 * Keeps the files that the server can restore within a limit, by calling `removeField(fieldId)`.
 * The largest field goes first, which leaves the most fields usable offline.
 */
export function createSizeBudget(session, removeField) {
  const { fileStore } = session.services;
  let maxByteCount = Infinity;
  // The last measurement plus every write since, overwritten files included.
  let estimatedByteCount = 0;

  async function measureUsage() {
    const entries = await fileStore.measureEntries(getUserDirectory(session));
    const cachedEntries = entries.filter(({ name }) => !RETAINED_NAMES.includes(name));
    estimatedByteCount = sum(cachedEntries, ({ byteCount }) => byteCount);
    return estimatedByteCount;
  }

  /** Whether `byteCount` more bytes keep the usage within `share` of the limit. */
  async function hasRoom(byteCount, share) {
    const maxUsage = share * maxByteCount - byteCount;
    return estimatedByteCount <= maxUsage || (await measureUsage()) <= maxUsage;
  }

  /** Evicts fields other than `retainedFieldId` to free `byteCount` bytes. Resolves to those freed. */
  async function evictFields(byteCount, retainedFieldId) {
    const fields = await fileStore.measureEntries(getFieldsDirectory(session));
    let freedByteCount = 0;
    for (const field of sort(fields, (entry) => -entry.byteCount)) {
      if (freedByteCount >= byteCount) break;
      if (field.name === retainedFieldId) continue;
      await removeField(field.name);
      freedByteCount += field.byteCount;
    }
    estimatedByteCount -= freedByteCount;
    return freedByteCount;
  }

  /** Resolves to whether `byteCount` bytes may be written, after evicting other fields if needed. */
  async function reserveBytes(byteCount, fieldId) {
    if (estimatedByteCount + byteCount > maxByteCount) {
      const excess = (await measureUsage()) + byteCount - EVICTION_TARGET_SHARE * maxByteCount;
      if (excess > 0) await evictFields(excess, fieldId);
      if (estimatedByteCount + byteCount > maxByteCount) return false;
    }
    estimatedByteCount += byteCount;
    return true;
  }

  function setLimit(byteCount) {
    maxByteCount = byteCount;
  }

  return { measureUsage, hasRoom, evictFields, reserveBytes, setLimit };
}
