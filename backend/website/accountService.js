import { initializeApp } from 'firebase/app';
import {
  applyActionCode,
  confirmPasswordReset,
  initializeAuth,
  inMemoryPersistence,
  sendEmailVerification,
  sendPasswordResetEmail,
  verifyPasswordResetCode,
} from 'firebase/auth';
import { createRegistration } from './createRegistration.js';

/** The website keeps no session, so a shared computer retains nothing. */
export function createAuth(firebaseConfig) {
  return initializeAuth(initializeApp(firebaseConfig), { persistence: inMemoryPersistence });
}

export function createAccountService(auth) {
  async function requestPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // The page must not reveal whether an address has an account.
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  return {
    register: createRegistration(auth),
    sendVerification: () => sendEmailVerification(auth.currentUser),
    requestPasswordReset,
    verifyEmail: (actionCode) => applyActionCode(auth, actionCode),
    getResetEmail: (actionCode) => verifyPasswordResetCode(auth, actionCode),
    resetPassword: (actionCode, password) => confirmPasswordReset(auth, actionCode, password),
  };
}
