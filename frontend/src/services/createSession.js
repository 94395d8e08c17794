import { DomainError } from '@barazda/core';
import { httpsCallable } from 'firebase/functions';
import { getReasonForCode } from '../utils/errorReason';
import { isSessionActive } from './firestore/isSessionActive';

const DEFAULT_TIMEOUT_MS = 70000;
const SIGN_OUT_REASONS = ['accountDeleted', 'accountDisabled', 'sessionEnded'];

/** Always tries the network: iOS reports no change of connectivity to an app in the background. */
async function callFunction(session, name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const { auth, functions, network } = session.services;
  await auth.authStateReady();
  // A task that outlives its session must not continue as the next user.
  if (!isSessionActive(session)) {
    throw new DomainError('signInRequired', `The session ended before the call of ${name}`);
  }
  try {
    return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
  } catch (error) {
    if (!error.details && !network.isOnline()) {
      throw new DomainError('offline', `Calling ${name} requires a network connection`);
    }
    const { reason = getReasonForCode(error.code), ...details } = error.details ?? {};
    if (SIGN_OUT_REASONS.includes(reason)) await session.signOut(reason);
    throw Object.assign(new DomainError(reason, error.message, details), { code: error.code });
  }
}

/** Holds everything that belongs to one signed-in user, so that signing out drops all of it. */
export function createSession(services, { uid, email, displayName }) {
  const instances = new Map();
  const session = {
    user: { uid, email, displayName },
    services,
    callFunction: (name, data, options) => callFunction(session, name, data, options),
    getService(createService) {
      if (!instances.has(createService)) instances.set(createService, createService(session));
      return instances.get(createService);
    },
    updateUser: (changes) => Object.assign(session.user, changes),
    isSignedIn: () => services.account.getUser()?.uid === uid,
    /** Does nothing once the session has ended, so a late response cannot sign out the next user. */
    async signOut(reason) {
      if (session.isSignedIn()) await services.account.actions.signOut(reason);
    },
    /** Resolves when the services have finished their pending writes. */
    dispose: () =>
      Promise.allSettled([...instances.values()].map((instance) => instance.dispose?.())),
  };
  return session;
}
