import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../models/database.js';
import { createHttpsError } from './createHttpsError.js';

const createRefusal = (reason, message) => createHttpsError('unauthenticated', reason, message);

/**
 * Returns the caller that `auth` identifies. An ID token stays valid for an hour after its account
 * is deleted, disabled or given a new password, so the account itself is read.
 */
export async function authenticateCaller(auth, maxSignInAgeMs = Infinity) {
  if (!auth) throw createRefusal('signInRequired', 'The request has no ID token.');
  const { uid, token } = auth;
  const authTimeMs = token.auth_time * 1000;
  if (Date.now() - authTimeMs > maxSignInAgeMs) {
    throw createRefusal('recentSignInRequired', `auth_time is more than ${maxSignInAgeMs} ms ago.`);
  }
  const account = await getAuth(getAdminApp())
    .getUser(uid)
    .catch((error) => {
      if (error.code !== 'auth/user-not-found') throw error;
      throw createRefusal('accountDeleted', `Account ${uid} is deleted.`);
    });
  if (account.disabled) throw createRefusal('accountDisabled', `Account ${uid} is disabled.`);
  if (authTimeMs < Date.parse(account.tokensValidAfterTime)) {
    throw createRefusal('sessionEnded', 'auth_time precedes the revocation of the tokens.');
  }
  return {
    uid,
    email: token.email?.toLowerCase() ?? null,
    isEmailVerified:
      token.email_verified === true || (account.emailVerified && account.email === token.email),
    displayName: account.displayName || token.email || '',
  };
}
