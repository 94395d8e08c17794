import { EmailAuthProvider, reauthenticateWithCredential, signOut } from 'firebase/auth';
import { clearUserData } from '../cache/clearUserData';

const DELETION_TIMEOUT_MS = 540_000;

export async function deleteAccount(session, password) {
  const { auth } = session.services;
  await auth.authStateReady();
  const credential = EmailAuthProvider.credential(session.user.email, password);
  await reauthenticateWithCredential(auth.currentUser, credential);
  await session.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
  // Signing out first stops the listeners and the queue, which would store data again.
  await signOut(auth);
  await clearUserData(session);
}
