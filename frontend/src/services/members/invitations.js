import { collection, limit, query, where } from 'firebase/firestore';
import { AppState } from 'react-native';
import { createMutex } from '../../utils/createMutex';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { listenWithRetry } from '../firestore/listenWithRetry';

/** The rules read the token, whose claim lags up to an hour behind a verification in a browser. */
async function hasVerifiedToken({ services: { account, auth } }) {
  await auth.authStateReady();
  const { claims } = await auth.currentUser.getIdTokenResult();
  const isVerified = claims.email_verified && account.getUser().isEmailVerified;
  return isVerified || (await account.actions.refreshUser()).isEmailVerified;
}

function listenForInvitations(session, listener) {
  const invitationQuery = query(
    collection(session.services.firestore, 'memberships'),
    where('invitedEmail', '==', session.user.email.toLowerCase()),
    where('status', '==', 'invited'),
    limit(1),
  );
  return listenWithRetry(
    invitationQuery,
    ({ empty, metadata }) => !empty && !metadata.fromCache && listener(),
    () => {},
  );
}

/**
 * Accepts the user's invitations now, as they arrive, on reconnecting and on returning to the app,
 * and calls `onAccepted(count)`. Each of these calls also detects a revoked session. Returns a
 * function that stops it.
 */
export function startInvitationAcceptance(session, onAccepted) {
  const runExclusive = createMutex();
  let stopListening = null;
  let retryTimer = null;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  async function acceptInvitations() {
    isRequested = false;
    clearTimeout(retryTimer);
    try {
      if (!(await hasVerifiedToken(session)) || isStopped) return;
      const { acceptedCount } = await session.callFunction('acceptInvites', {});
      failureCount = 0;
      if (acceptedCount > 0) onAccepted(acceptedCount);
      if (!isStopped) stopListening ??= listenForInvitations(session, requestAcceptance);
    } catch {
      // The user did not ask for this call, so a failure is not shown.
      failureCount += 1;
      if (isStopped || !session.services.network.isOnline()) return;
      retryTimer = setTimeout(requestAcceptance, getRetryDelayMs(failureCount));
    }
  }

  function requestAcceptance() {
    if (!isRequested) runExclusive(acceptInvitations);
    isRequested = true;
  }

  const unsubscribeFromNetwork = session.services.network.subscribe(
    (isOnline) => isOnline && requestAcceptance(),
  );
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && requestAcceptance(),
  );
  requestAcceptance();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    stopListening?.();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
