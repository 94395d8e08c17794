import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import { isAccountDeleted } from './accountTombstones';

const DELETION_TIMEOUT_MS = 540_000;

export async function deleteAccount(session, password) {
  const { auth, firestore } = session.services;
  await auth.authStateReady();
  const credential = EmailAuthProvider.credential(session.user.email, password);
  await reauthenticateWithCredential(auth.currentUser, credential).then(
    () => session.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS }),
    async (error) => {
      // After an attempt whose response was lost, the account is gone and no password is right.
      if (!(await isAccountDeleted(firestore, session.user.uid))) throw error;
    },
  );
  await session.signOut('accountDeleted');
}
