import isEqual from 'react-fast-compare';
import { createI18n } from '../../i18n/createI18n';
import { createStore } from '../../utils/createStore';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORAGE_KEY = 'preferences';

/**
 * The language and units in effect, stored for a start without a connection. They follow the
 * signed-in user's profile (`createProfileService`) and are never written back to it.
 */
export function createPreferenceService({ storage, deviceLocale }) {
  const defaultLocale = deviceLocale.languageCode === 'hu' ? 'hu' : 'en';
  const i18n = createI18n(defaultLocale);
  const store = createStore({ locale: defaultLocale, unitSystem: 'metric', isLoaded: false });
  let signInLocale = null;

  function applyValues({ locale = defaultLocale, unitSystem = 'metric' }) {
    const state = { locale, unitSystem, isLoaded: true };
    if (isEqual(state, store.getState())) return;
    i18n.changeLanguage(locale);
    store.setState(state);
  }

  /** An absent value returns to its default. */
  function replaceValues({ locale, unitSystem }) {
    applyValues({ locale, unitSystem });
    return writeStoredValue(storage, STORAGE_KEY, { locale, unitSystem });
  }

  readStoredValue(storage, STORAGE_KEY).then((values) => {
    if (!store.getState().isLoaded) applyValues(values ?? {});
  });

  return {
    i18n,
    subscribe: store.subscribe,
    getValues: store.getState,
    replaceValues,
    chooseSignInLocale(locale) {
      signInLocale = locale;
      return replaceValues({ locale });
    },
    /** Returns the language chosen on the sign-in screen, or null, to the next session only. */
    takeSignInLocale() {
      const locale = signInLocale;
      signInLocale = null;
      return locale;
    },
  };
}
