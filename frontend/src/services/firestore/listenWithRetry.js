import { onSnapshot } from 'firebase/firestore';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';

/**
 * `onSnapshot` with metadata changes. The SDK reconnects by itself after a network failure, but
 * ends a listener on a server error; this restarts it, unless the rules refused it.
 */
export function listenWithRetry(reference, onNext, onError) {
  let unsubscribe = null;
  let retryTimer = null;
  let failureCount = 0;

  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) failureCount = 0;
    onNext(snapshot);
  }

  function handleError(error) {
    failureCount += 1;
    if (error.code !== 'permission-denied') {
      retryTimer = setTimeout(startListener, getRetryDelayMs(failureCount));
    }
    onError(error);
  }

  function startListener() {
    const options = { includeMetadataChanges: true };
    unsubscribe = onSnapshot(reference, options, handleSnapshot, handleError);
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
