import { AppState } from 'react-native';

/** Resolves to the number of invitations that became memberships. */
export async function acceptInvitations(session) {
  const { account } = session.services;
  // The address may have been verified in a browser since the user was last read.
  const user = account.getUser().isEmailVerified
    ? account.getUser()
    : await account.actions.refreshUser();
  if (!user.isEmailVerified) return 0;
  const callAcceptInvites = async () =>
    (await session.callFunction('acceptInvites', {})).acceptedCount;
  try {
    return await callAcceptInvites();
  } catch (error) {
    if (error.reason !== 'emailNotVerified') throw error;
    // A stored token keeps its email_verified claim for up to an hour.
    await account.actions.refreshUser();
    return callAcceptInvites();
  }
}

/** Calls `listener` on reconnecting and on returning to the app. Returns an unsubscribe function. */
export function subscribeToResumption(session, listener) {
  const unsubscribe = session.services.network.subscribe((isOnline) => isOnline && listener());
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
