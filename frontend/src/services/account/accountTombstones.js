import { doc, getDocFromServer } from 'firebase/firestore';
import { listenWithRetry } from '../firestore/listenWithRetry';

const getTombstoneReference = (firestore, uid) => doc(firestore, 'deletedAccounts', uid);

/** Needs no session. Resolves to false when the server cannot be reached. */
export function isAccountDeleted(firestore, uid) {
  return getDocFromServer(getTombstoneReference(firestore, uid)).then(
    (snapshot) => snapshot.exists(),
    () => false,
  );
}

/** Ends the session once its account is erased, by any device. Returns an unsubscribe function. */
export function watchAccountDeletion(session) {
  return listenWithRetry(
    getTombstoneReference(session.services.firestore, session.user.uid),
    (snapshot) => snapshot.get('isErased') && session.signOut('accountDeleted'),
    () => {},
  );
}
