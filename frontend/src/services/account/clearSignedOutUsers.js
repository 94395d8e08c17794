import { clearCachedData, clearUserData, listStoredUserIds } from '../cache/clearUserData';
import { isAccountDeleted } from './accountTombstones';

/**
 * Removes the cached data of every user but `getUser()`, and all data of deleted accounts. It goes
 * by what the device holds, so it also finishes an earlier run that the app's end cut short.
 */
export async function clearSignedOutUsers(services, getUser) {
  async function clearUser(uid) {
    if (uid === getUser()?.uid) return;
    await clearCachedData({ services, user: { uid } });
    const hasRetainedData = (await listStoredUserIds(services)).includes(uid);
    if (hasRetainedData && (await isAccountDeleted(services.firestore, uid))) {
      await clearUserData({ services, user: { uid } });
    }
  }

  await Promise.all([
    // While a user is signed in, Android may be about to deliver a photo from among these files.
    getUser() || services.fileStore.removeTemporaryFiles(),
    listStoredUserIds(services).then((uids) => Promise.all(uids.map(clearUser))),
  ]);
}
