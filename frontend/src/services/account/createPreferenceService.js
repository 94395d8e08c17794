import { createI18n } from '../../i18n/createI18n';
import { createStore } from '../../utils/createStore';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORAGE_KEY = 'preferences';

/**
 * Language and units. A choice made on this device overrides the profile's, which overrides the
 * default that follows `deviceLocale`.
 */
export function createPreferenceService({ storage, deviceLocale }) {
  const defaults = {
    locale: deviceLocale.languageCode === 'hu' ? 'hu' : 'en',
    unitSystem: 'metric',
  };
  const i18n = createI18n(defaults.locale);
  const store = createStore({ ...defaults, isLoaded: false });
  let choices = {};

  function applyChoices(nextChoices) {
    choices = nextChoices;
    const values = { ...defaults, ...choices, isLoaded: true };
    if (JSON.stringify(values) === JSON.stringify(store.getState())) return;
    i18n.changeLanguage(values.locale);
    store.setState(values);
  }

  function saveChoices(nextChoices) {
    applyChoices(nextChoices);
    return writeStoredValue(storage, STORAGE_KEY, choices);
  }

  readStoredValue(storage, STORAGE_KEY).then((storedChoices) =>
    applyChoices({ ...storedChoices, ...choices }),
  );

  return {
    i18n,
    subscribe: store.subscribe,
    getValues: store.getState,
    updateValues: (changes) => saveChoices({ ...choices, ...changes }),
    inheritValues: (profileValues) => saveChoices({ ...profileValues, ...choices }),
  };
}
