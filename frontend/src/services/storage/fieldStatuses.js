import { HOUR_MS } from '@barazda/core';
import { MAX_COPY_AGE_HOURS } from '../../constants/storage';
import { createCache } from '../cache/createCache';
import { createFileBackedStore } from '../map/createFileBackedStore';

/** Has a status like a field's, for the records of the whole farm. */
export const FARM = { id: 'farm' };

/** Changes with the field's boundary and with its latest entry or upload. */
const getFieldVersion = ({ areaHa, cellSizeM, updatedAt, lastEventAt }) =>
  [areaHa, cellSizeM, updatedAt, lastEventAt].join();

export const isStatusComplete = (status) => status?.missingParts.length === 0;

/** A clock that was set back counts as age. */
const getAgeHours = (status) =>
  status ? Math.abs(Date.now() - status.savedAt) / HOUR_MS : Infinity;

/** A missing part is tried again after an hour. */
export const isFieldDue = (field, status) =>
  getAgeHours(status) > MAX_COPY_AGE_HOURS ||
  status.version !== getFieldVersion(field) ||
  (!isStatusComplete(status) && getAgeHours(status) > 1);

/** By field id, the `{ savedAt, version, layersVersion, missingParts }` of its last save. */
export function createFieldStatuses(session) {
  const store = createFileBackedStore(session, 'saved-fields.json', {});
  const getStatus = (fieldId) => store.getState().value[fieldId];
  const removalTimes = new Map();

  // On a full device the statuses hold for this session.
  const setStatuses = (statuses) => store.setValue(statuses).catch(() => {});

  async function removeStatus(fieldId) {
    removalTimes.set(fieldId, Date.now());
    await store.loaded;
    const { [fieldId]: status, ...otherStatuses } = store.getState().value;
    if (status) await setStatuses(otherStatuses);
  }

  const cache = session.getService(createCache);
  cache.addRemovalListener(removeStatus);
  cache.addPurgeListener(() => removeStatus(FARM.id));

  return {
    loaded: store.loaded,
    getState: store.getState,
    subscribe: store.subscribe,
    getStatus,
    /** Does nothing if the field's files were removed after the save began, at `savedAt`. */
    async setStatus(field, { savedAt, layersVersion, missingParts = [] }) {
      if (removalTimes.get(field.id) > savedAt) return;
      const status = { savedAt, version: getFieldVersion(field), layersVersion, missingParts };
      await setStatuses({ ...store.getState().value, [field.id]: status });
    },
    clearStatuses: () => setStatuses({}),
  };
}
