import { DEFAULT_STORAGE_LIMIT } from '../../constants/storage';
import { createStore } from '../../utils/createStore';
import { getErrorReason } from '../../utils/errorReason';
import { createCache } from '../cache/createCache';
import { createFileBackedStore } from '../map/createFileBackedStore';
import { createOfflineTiles } from '../map/createOfflineTiles';
import { createFarmSource } from '../seasons/createFarmSource';
import { createStepRunner, isInterruption } from './createStepRunner';
import { FARM, createFieldStatuses, isFieldDue, isStatusComplete } from './fieldStatuses';
import { saveFarmRecords } from './saveFarmRecords';
import { saveFields } from './saveFields';
import { listFieldsWithoutImagery, saveImagery } from './saveImagery';

const DEFAULT_SETTINGS = {
  isEnabled: false,
  includesImagery: false,
  maxByteCount: DEFAULT_STORAGE_LIMIT,
};
/** Also the delay after the app's start. A check that finds nothing due reads nothing. */
export const CHECK_INTERVAL_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 2 * 60_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;
/** Repeating these unasked would only use up the provider's quota. */
const FINAL_IMAGERY_REASONS = ['tileServerRefused', 'tilesMissing'];

/**
 * "Save for offline": its `settings`, and the state `{ progress, error }` of the current or last
 * save. `progress` is `{ phase, doneCount, totalCount }` during one, and otherwise null.
 */
export function createOfflineSaver(session) {
  const { network } = session.services;
  const cache = session.getService(createCache);
  const farm = session.getService(createFarmSource);
  const statuses = session.getService(createFieldStatuses);
  const settings = createFileBackedStore(session, 'settings/offline.json', DEFAULT_SETTINGS);
  const store = createStore({ progress: null, error: null });
  let controller = null;
  let tileUrlTemplate = null;
  let isImageryBlocked = false;
  let preparation = null;
  let failureCount = 0;
  let retryAtMs = 0;

  const getSettings = () => settings.getState().value;
  // On a full device the settings hold for this session.
  const updateSettings = (changes) =>
    settings.setValue({ ...getSettings(), ...changes }).catch(() => {});
  settings.subscribe(({ value }) => cache.setLimit(value.maxByteCount));

  function prepareStores() {
    preparation ??= Promise.allSettled([settings.loaded.then(cache.enforceLimit), statuses.loaded]);
    return preparation;
  }

  function listImageryFields(fields) {
    if (!getSettings().includesImagery || !tileUrlTemplate || isImageryBlocked) return [];
    const areas = session.getService(createOfflineTiles).getAreas();
    return areas ? listFieldsWithoutImagery(fields, areas, tileUrlTemplate) : [];
  }

  async function runPhases({ fields, dueFields, isFarmDue, signal }) {
    const runStep = createStepRunner(signal);
    function startPhase(phase, { length: totalCount }) {
      let doneCount = 0;
      function onFieldDone(count = 1) {
        doneCount += count;
        if (!signal.aborted) store.setState({ progress: { phase, doneCount, totalCount } });
      }
      onFieldDone(0);
      return { runStep, signal, onFieldDone };
    }

    const fieldsPhase = startPhase('fields', dueFields);
    await prepareStores();
    if (isFarmDue) {
      await saveFarmRecords(session, fields, fieldsPhase);
      await statuses.setStatus(FARM, { savedAt: Date.now() });
    }
    await saveFields(session, dueFields, fieldsPhase);

    const imageryFields = listImageryFields(fields);
    if (imageryFields.length === 0) return;
    await saveImagery(session, imageryFields, {
      ...startPhase('imagery', imageryFields),
      urlTemplate: tileUrlTemplate,
      farmFieldCount: fields.length,
    });
  }

  function endRun(error = null) {
    controller?.abort();
    controller = null;
    failureCount = error ? failureCount + 1 : 0;
    const maxDelayMs =
      error && isInterruption(error) ? MAX_RECONNECTION_DELAY_MS : MAX_RETRY_DELAY_MS;
    retryAtMs = error
      ? Date.now() + Math.min(maxDelayMs, CHECK_INTERVAL_MS * 2 ** failureCount)
      : 0;
    if (error && FINAL_IMAGERY_REASONS.includes(getErrorReason(error))) isImageryBlocked = true;
    store.setState({ progress: null, error });
  }

  /** Saves the fields for which `isSelected(field, status)`, and any missing imagery. */
  async function saveSelectedFields(isSelected) {
    if (controller || !getSettings().isEnabled) return;
    const fields = farm.getState().data ?? [];
    const isDue = (field) => isSelected(field, statuses.getStatus(field.id));
    const dueFields = fields.filter(isDue);
    const isFarmDue = fields.length > 0 && isDue(FARM);
    if (!isFarmDue && dueFields.length === 0 && listImageryFields(fields).length === 0) return;
    controller = new AbortController();
    const { signal } = controller;
    const error = await runPhases({ fields, dueFields, isFarmDue, signal }).catch(
      (failure) => failure,
    );
    if (!signal.aborted) endRun(error);
  }

  async function saveDueFields() {
    await prepareStores();
    if (network.isOnline() && Date.now() >= retryAtMs) await saveSelectedFields(isFieldDue);
  }

  function saveOnRequest(isSelected) {
    isImageryBlocked = false;
    updateSettings({ isEnabled: true });
    return saveSelectedFields(isSelected);
  }

  /** A save that is under way, or that failed, continues under the new settings. */
  async function changeSettings(changes) {
    endRun();
    isImageryBlocked = false;
    await Promise.all([updateSettings(changes), cache.enforceLimit()]);
    saveDueFields();
  }

  function stopSaving() {
    endRun();
    return updateSettings({ isEnabled: false });
  }

  return {
    settings,
    getState: store.getState,
    subscribe: store.subscribe,
    /** Switches updates on, and saves only what is missing or due. */
    saveFarm: () =>
      saveOnRequest((field, status) => !isStatusComplete(status) || isFieldDue(field, status)),
    updateFarm: () => saveOnRequest(() => true),
    /** Cancels the save and switches updates off. What is saved stays. */
    stopSaving,
    changeSettings,
    async clearSavedData() {
      await Promise.all([stopSaving(), statuses.clearStatuses()]);
      await cache.clearFields();
    },
    /** Keeps the saved fields current, with imagery of `urlTemplate`. Returns a function that stops it. */
    startUpdates(urlTemplate) {
      tileUrlTemplate = urlTemplate;
      isImageryBlocked = false;
      const timer = setInterval(saveDueFields, CHECK_INTERVAL_MS);
      const unsubscribe = network.subscribe(() => (retryAtMs = 0));
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    dispose: () => controller?.abort(),
  };
}
