import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './account/authPersistence';
import { createAccountService } from './account/createAccountService';
import { createPreferenceService } from './account/createPreferenceService';
import { createOfflineServices } from './device/createOfflineServices';
import { createSensorServices } from './device/createSensorServices';
import { files } from './device/files';
import { shareText } from './device/shareText';

const FUNCTIONS_REGION = 'europe-west1';

/** The Firebase clients and device services. The entry point adds `MapView`. */
export function createServices({ firebaseConfig, settings }) {
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: createAuthPersistence() });
  const firestore = getFirestore(app);
  const storage = AsyncStorage;
  const offlineServices = createOfflineServices();
  const { fileStore } = offlineServices;
  const preferences = createPreferenceService({ storage, deviceLocale: getLocales()[0] });
  return {
    auth,
    firestore,
    functions: getFunctions(app, FUNCTIONS_REGION),
    storage,
    settings,
    preferences,
    account: createAccountService({ auth, firestore, storage, fileStore, preferences }),
    files,
    shareText,
    openUrl: (url) => openBrowserAsync(url),
    createUuid: () => randomUUID().toLowerCase(),
    ...offlineServices,
    ...createSensorServices(),
  };
}
