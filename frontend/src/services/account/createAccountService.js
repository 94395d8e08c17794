import {
  onAuthStateChanged,
  sendEmailVerification,
  signInWithEmailAndPassword,
  signOut as signOutOfFirebase,
} from 'firebase/auth';
import isEqual from 'react-fast-compare';
import { createStore } from '../../utils/createStore';
import { clearUserData } from '../cache/clearUserData';
import { clearSignedOutUsers } from './clearSignedOutUsers';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORAGE_KEY = 'signedInUser';
const FIREBASE_SESSION_PREFIX = 'firebase:authUser:';

function convertUser(firebaseUser) {
  if (!firebaseUser) return null;
  const { uid, email, displayName, emailVerified } = firebaseUser;
  return { uid, email, displayName: displayName || email, isEmailVerified: emailVerified };
}

/** @param {{ auth, firestore, storage, fileStore, preferences }} services */
export function createAccountService(services) {
  const { auth, storage, preferences } = services;
  const store = createStore(undefined);
  let signOutReason = null;
  let signingOutUid = null;

  // It runs at every start and change of user, which repeats whatever has failed.
  const clearDevice = () => clearSignedOutUsers(services, store.getState).catch(() => {});
  store.subscribe(clearDevice);

  function publishUser(firebaseUser, reason = 'sessionEnded') {
    const user = convertUser(firebaseUser);
    if (!user && store.getState()) {
      signOutReason = reason;
      preferences.replaceValues({ locale: preferences.getValues().locale });
    }
    if (!isEqual(user, store.getState())) store.setState(user);
    return user ? writeStoredValue(storage, STORAGE_KEY, user) : storage.removeItem(STORAGE_KEY);
  }

  // Firebase reports a stored session only after asking the server, which on a weak signal takes
  // its whole request timeout. The stored copy opens the cached fields in the meantime.
  readStoredValue(storage, STORAGE_KEY).then((user) => {
    if (user?.uid && store.getState() === undefined) store.setState(user);
  });
  onAuthStateChanged(auth, (firebaseUser) => {
    if (firebaseUser?.uid !== signingOutUid) publishUser(firebaseUser);
  });

  /** Firebase queues its sign-out behind that request, and keeps its tokens stored until then. */
  async function removeFirebaseSession(uid) {
    signingOutUid = uid;
    signOutOfFirebase(auth).finally(() => {
      signingOutUid = null;
    });
    const keys = await storage.getAllKeys();
    const sessionKeys = keys.filter((key) => key.startsWith(FIREBASE_SESSION_PREFIX));
    await storage.multiRemove([STORAGE_KEY, ...sessionKeys]);
  }

  async function getCurrentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    subscribe: store.subscribe,
    getUser: store.getState,
    /** The error reason that ended the last session, or null if the user signed out. */
    getSignOutReason: () => signOutReason,
    clearDevice,
    actions: {
      async signIn(email, password) {
        await publishUser((await signInWithEmailAndPassword(auth, email, password)).user);
      },
      /** Takes effect at once, without the network. */
      async signOut(reason = null) {
        const user = store.getState();
        await Promise.all([
          removeFirebaseSession(user.uid),
          publishUser(null, reason),
          reason === 'accountDeleted' && clearUserData({ services, user }),
        ]);
      },
      async refreshUser() {
        const firebaseUser = await getCurrentUser();
        await firebaseUser.reload();
        // reload() leaves the token's email_verified claim as it was.
        await firebaseUser.getIdToken(true);
        if (firebaseUser.uid === store.getState()?.uid) await publishUser(firebaseUser);
        return convertUser(firebaseUser);
      },
      async resendVerification() {
        auth.languageCode = preferences.getValues().locale;
        await sendEmailVerification(await getCurrentUser());
      },
    },
  };
}
