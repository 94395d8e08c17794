import { DOCUMENT_FORMAT } from '@barazda/core';
import { doc, setDoc } from 'firebase/firestore';
import { getSettingsPrefix } from '../cache/storageKeys';
import { listenWithRetry } from '../firestore/listenWithRetry';
import { readStoredValue, writeStoredValue } from './storedValues';

/**
 * Applies the profile's language and units to the device. Only a choice writes them, and only the
 * value chosen, so neither another user nor another phone can overwrite them.
 */
export function createProfileService(session) {
  const { account, auth, firestore, preferences, storage } = session.services;
  const reference = doc(firestore, 'users', session.user.uid);
  const storageKey = `${getSettingsPrefix(session)}unsentChoices`;
  let unsentChoices = null;
  let isProfileRead = false;

  async function writeProfile({ unitSystem, ...values }) {
    // A write made before Firebase has restored the session would be sent without it.
    await auth.authStateReady();
    const changes = { ...values, ...(unitSystem && { units: unitSystem }) };
    await setDoc(reference, DOCUMENT_FORMAT.addVersion(changes), { merge: true });
  }

  /** `choices` has `locale`, `unitSystem` or both. They stay stored until the server has them. */
  async function saveChoices(choices) {
    const sentChoices = { ...unsentChoices, ...choices };
    unsentChoices = sentChoices;
    preferences.replaceValues({ ...preferences.getValues(), ...choices });
    await writeStoredValue(storage, storageKey, sentChoices);
    try {
      await writeProfile(sentChoices);
      if (unsentChoices !== sentChoices) return;
      unsentChoices = null;
      await storage.removeItem(storageKey);
    } catch {
      // The next start sends the stored choices again.
    }
  }

  /** Adds what a new account's profile lacks. The next start repeats a failed write. */
  function completeProfile({ locale, email }) {
    const { user } = session;
    const signInLocale = preferences.takeSignInLocale();
    if (!locale && signInLocale) saveChoices({ locale: signInLocale });
    if (!email) writeProfile({ email: user.email, displayName: user.displayName }).catch(() => {});
  }

  function applyProfile(snapshot) {
    if (snapshot.metadata.fromCache || !session.isSignedIn()) return;
    const profile = snapshot.data() ?? {};
    if (!isProfileRead) completeProfile(profile);
    isProfileRead = true;
    const { locale, units, displayName = session.user.displayName } = profile;
    preferences.replaceValues({ locale, unitSystem: units, ...unsentChoices });
    // Another device has changed the name.
    if (displayName !== session.user.displayName) account.actions.refreshUser().catch(() => {});
  }

  /** Follows the profile until the returned function is called. */
  function watchProfile() {
    const listening = readStoredValue(storage, storageKey).then((storedChoices) => {
      if (storedChoices) saveChoices({ ...storedChoices, ...unsentChoices });
      return listenWithRetry(reference, applyProfile, () => {});
    });
    return () => {
      listening.then((stopListening) => stopListening());
    };
  }

  async function saveDisplayName(displayName) {
    await session.callFunction('renameAccount', { displayName });
    await account.actions.refreshUser();
  }

  return { watchProfile, saveChoices, saveDisplayName };
}
