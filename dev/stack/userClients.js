import { randomUUID } from 'node:crypto';
import { DOCUMENT_FORMAT } from '@barazda/core';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { connectEmulators } from '../connectEmulators.js';
import { FIREBASE_CONFIG, FUNCTIONS_REGION } from '../project.js';
import { getAdminAuth, getAdminDatabase } from './adminClient.js';
import { getPorts, LOOPBACK_HOST } from './config.js';

const CALL_TIMEOUT_MS = 300_000;
const openApps = [];

// A refused write already rejects its promise; the SDK's log line would only repeat it.
setLogLevel('silent');
setLiteLogLevel('silent');

/** Returns a signed-out client of the emulators, subject to the same rules as the app. */
export function createAnonymousClient() {
  const app = initializeApp(FIREBASE_CONFIG, randomUUID());
  openApps.push(app);
  const clients = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(clients, LOOPBACK_HOST, getPorts());
  const call = async (name, data = {}) =>
    (await httpsCallable(clients.functions, name, { timeout: CALL_TIMEOUT_MS })(data)).data;
  return { ...clients, call };
}

/** Creates an account, with a profile if `locale` is given, and returns its signed-in client. */
export async function createUserClient({ email, password, displayName, isEmailVerified, locale }) {
  const { uid } = await getAdminAuth().createUser({
    email,
    password,
    displayName,
    emailVerified: isEmailVerified,
  });
  if (locale) {
    await getAdminDatabase()
      .doc(`users/${uid}`)
      .set({ email, displayName, locale, units: 'metric', schemaVersion: DOCUMENT_FORMAT.version });
  }
  const client = createAnonymousClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid, email, password, displayName };
}

/** Closes every client's connections, which would otherwise keep the process alive. */
export async function closeClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
