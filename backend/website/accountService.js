import { initializeApp } from 'firebase/app';
import {
  applyActionCode,
  confirmPasswordReset,
  createUserWithEmailAndPassword,
  initializeAuth,
  inMemoryPersistence,
  sendEmailVerification,
  sendPasswordResetEmail,
  updateProfile,
  verifyPasswordResetCode,
} from 'firebase/auth';

/** The website keeps no session, so a shared computer retains nothing. */
export function createAuth(firebaseConfig) {
  return initializeAuth(initializeApp(firebaseConfig), { persistence: inMemoryPersistence });
}

export function createAccountService(auth) {
  const sendVerification = () => sendEmailVerification(auth.currentUser);

  async function register({ displayName, email, password }) {
    // After a lost connection the account can exist already; a retry completes the other steps.
    if (auth.currentUser?.email !== email) {
      await createUserWithEmailAndPassword(auth, email, password);
    }
    await updateProfile(auth.currentUser, { displayName });
    await sendVerification();
  }

  async function requestPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // The page must not reveal whether an address has an account.
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  return {
    register,
    sendVerification,
    requestPasswordReset,
    verifyEmail: (actionCode) => applyActionCode(auth, actionCode),
    getResetEmail: (actionCode) => verifyPasswordResetCode(auth, actionCode),
    resetPassword: (actionCode, password) => confirmPasswordReset(auth, actionCode, password),
  };
}
