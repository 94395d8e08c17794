import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  signInWithEmailAndPassword,
  updatePassword,
  updateProfile,
} from 'firebase/auth';

/**
 * Returns `registerAccount({ displayName, email, password })`. Any of its requests can take effect
 * without a response, so a retry signs in to the unverified account and applies the current values.
 */
export function createRegistration(auth) {
  /** The credentials that an earlier attempt may have given an account, latest first. */
  const sentCredentials = [];

  /** Resolves to the account's user and current password, or to null if no password fits. */
  async function resumeAccount({ email, password }) {
    const earlierPasswords = sentCredentials
      .filter((credentials) => credentials.email === email)
      .map((credentials) => credentials.password);
    for (const currentPassword of new Set([password, ...earlierPasswords])) {
      try {
        const { user } = await signInWithEmailAndPassword(auth, email, currentPassword);
        return { user, currentPassword };
      } catch (error) {
        if (error.code === 'auth/network-request-failed') throw error;
      }
    }
    return null;
  }

  async function openAccount(credentials) {
    const { email, password } = credentials;
    sentCredentials.unshift(credentials);
    try {
      return (await createUserWithEmailAndPassword(auth, email, password)).user;
    } catch (error) {
      if (error.code !== 'auth/email-already-in-use') throw error;
      sentCredentials.shift();
      const { user, currentPassword } = (await resumeAccount(credentials)) ?? {};
      if (!user || user.emailVerified) throw error;
      sentCredentials.unshift(credentials);
      if (currentPassword !== password) await updatePassword(user, password);
      return user;
    }
  }

  return async function registerAccount({ displayName, email, password }) {
    const user = await openAccount({ email, password });
    await updateProfile(user, { displayName });
    await sendEmailVerification(user);
  };
}
