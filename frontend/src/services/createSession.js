import { DomainError } from '@barazda/core';
import { httpsCallable } from 'firebase/functions';
import { getReasonForCode } from '../utils/errorReason';

const DEFAULT_TIMEOUT_MS = 70000;

async function callFunction(
  { auth, functions, network },
  name,
  data,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  const createOfflineError = () =>
    new DomainError('offline', `Calling ${name} requires a network connection`);
  if (!network.isOnline()) throw createOfflineError();
  try {
    await auth.authStateReady();
    return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
  } catch (error) {
    if (!error.details && !network.isOnline()) throw createOfflineError();
    const { reason = getReasonForCode(error.code), ...details } = error.details ?? {};
    throw Object.assign(new DomainError(reason, error.message, details), { code: error.code });
  }
}

/** Holds everything that belongs to one signed-in user, so that signing out drops all of it. */
export function createSession(services, { uid, email, displayName }) {
  const instances = new Map();
  const session = {
    user: { uid, email, displayName },
    services,
    callFunction: (name, data, options) => callFunction(services, name, data, options),
    getService(createService) {
      if (!instances.has(createService)) instances.set(createService, createService(session));
      return instances.get(createService);
    },
    dispose: () => instances.forEach((instance) => instance.dispose?.()),
  };
  return session;
}
