import {
  onAuthStateChanged,
  sendEmailVerification,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { createStore } from '../../utils/createStore';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORAGE_KEY = 'signedInUser';

function convertUser(firebaseUser) {
  if (!firebaseUser) return null;
  const { uid, email, displayName, emailVerified } = firebaseUser;
  return { uid, email, displayName: displayName || email, isEmailVerified: emailVerified };
}

export function createAccountService({ auth, storage, preferences }) {
  const store = createStore(undefined);

  function publishUser(firebaseUser) {
    const user = convertUser(firebaseUser);
    if (JSON.stringify(user) !== JSON.stringify(store.getState())) store.setState(user);
    return user ? writeStoredValue(storage, STORAGE_KEY, user) : storage.removeItem(STORAGE_KEY);
  }

  // Firebase reports a stored session only after asking the server, which on a weak signal takes
  // its whole request timeout. The stored copy opens the cached fields in the meantime.
  readStoredValue(storage, STORAGE_KEY).then((user) => {
    if (user?.uid && store.getState() === undefined) store.setState(user);
  });
  onAuthStateChanged(auth, publishUser);

  async function getCurrentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    subscribe: store.subscribe,
    getUser: store.getState,
    actions: {
      signIn: (email, password) => signInWithEmailAndPassword(auth, email, password),
      signOut: () => signOut(auth),
      async refreshUser() {
        const firebaseUser = await getCurrentUser();
        await firebaseUser.reload();
        // reload() leaves the token's email_verified claim as it was.
        await firebaseUser.getIdToken(true);
        await publishUser(auth.currentUser);
        return store.getState();
      },
      async resendVerification() {
        auth.languageCode = preferences.getValues().locale;
        await sendEmailVerification(await getCurrentUser());
      },
    },
  };
}
