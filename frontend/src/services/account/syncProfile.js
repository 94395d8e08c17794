import { DOCUMENT_FORMAT } from '@barazda/core';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';

/** Gives a new device the profile's preferences, and the profile this device's choices. */
export async function syncProfile({ user, services: { firestore, preferences } }) {
  const reference = doc(firestore, 'users', user.uid);
  const storedProfile = (await getDocFromServer(reference)).data() ?? {};
  await preferences.inheritValues({
    ...(storedProfile.locale && { locale: storedProfile.locale }),
    ...(storedProfile.units && { unitSystem: storedProfile.units }),
  });
  const { locale, unitSystem } = preferences.getValues();
  const profile = {
    schemaVersion: DOCUMENT_FORMAT.version,
    email: user.email,
    displayName: user.displayName,
    locale,
    units: unitSystem,
  };
  if (Object.keys(profile).some((key) => profile[key] !== storedProfile[key])) {
    await setDoc(reference, profile);
  }
}
