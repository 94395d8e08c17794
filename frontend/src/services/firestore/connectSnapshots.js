import { DomainError } from '@barazda/core';
import { createCache } from '../cache/createCache';
import { parseFieldId } from '../cache/storageKeys';
import { convertFirestoreError } from './convertFirestoreError';
import { createDocumentParser } from './createDocumentParser';
import { isSessionActive } from './isSessionActive';
import { listenWithRetry } from './listenWithRetry';
import { createChangeReader, createDocumentReader, createQueryReader } from './snapshotReaders';

const FIRST_SNAPSHOT_TIMEOUT_MS = 30_000;

/**
 * Feeds `store` with the stored copy and then with server snapshots, and returns a function that
 * disconnects. A `fromCache` snapshot holds only what the SDK happens to have in memory, so it
 * never supplies data.
 */
export function connectSnapshots(session, store, options) {
  const { cacheKey, reference, isQuery, isPersisted = true, onServerData } = options;
  const cache = session.getService(createCache);
  const changeReader = options.isIncremental ? createChangeReader() : null;
  const readSnapshot =
    changeReader?.readSnapshot ?? (isQuery ? createQueryReader() : createDocumentReader());
  const parseDocuments = createDocumentParser(options.parse ?? ((document) => document));
  let isConnected = true;

  function publishDocuments(documents, isFromCache) {
    const values = parseDocuments(documents);
    const data = isQuery ? values : (values[0] ?? null);
    const state = store.getState();
    if (state.data !== data || state.isFromCache !== isFromCache) {
      store.setState({ data, status: 'ready', isFromCache, error: null });
    }
    return data;
  }

  function publishError(error) {
    store.setState({ data: undefined, status: 'error', isFromCache: false, error });
  }

  function handleUnavailable(error = new DomainError('offline', `No stored copy of ${cacheKey}`)) {
    const state = store.getState();
    if (state.status === 'loading') publishError(error);
    else if (state.status === 'ready' && !state.isFromCache) {
      store.setState({ ...state, isFromCache: true });
    }
  }

  async function restoreStoredCopy() {
    const storedCopy = await (isPersisted ? cache.read(cacheKey) : null);
    if (!isConnected) return;
    try {
      if (storedCopy) {
        publishDocuments(changeReader ? storedCopy.documents : storedCopy, true);
        changeReader?.restoreCopy(storedCopy);
      }
    } catch {
      cache.remove(cacheKey);
    }
    if (!session.services.network.isOnline()) handleUnavailable();
  }

  function handleSnapshot(snapshot) {
    const { isEmpty, readDocuments } = readSnapshot(snapshot);
    if (snapshot.metadata.fromCache) {
      // The SDK raises an empty `fromCache` snapshot only after it has failed to connect.
      if (isEmpty || store.getState().status === 'ready') handleUnavailable();
      return;
    }
    clearTimeout(timeoutTimer);
    const previousData = store.getState().data;
    const documents = readDocuments();
    const data = publishDocuments(documents, false);
    if (data !== previousData) onServerData?.(data, previousData);
    // A change that was already known still advances the cursor.
    const isCopyStale = data !== previousData || (changeReader && !isEmpty);
    if (isPersisted && isCopyStale) cache.write(cacheKey, changeReader?.getCopy() ?? documents);
  }

  function handleError(firestoreError) {
    const error = convertFirestoreError(firestoreError);
    if (error.reason !== 'forbidden' || !isSessionActive(session)) {
      handleUnavailable(error);
      return;
    }
    // The rules also refuse a document that does not exist; only a refused query proves lost access.
    const fieldId = parseFieldId(cacheKey);
    if (isQuery && fieldId) cache.purgeField(fieldId);
    else cache.remove(cacheKey);
    publishError(error);
  }

  const timeoutTimer = setTimeout(() => handleUnavailable(), FIRST_SNAPSHOT_TIMEOUT_MS);
  const restoration = restoreStoredCopy();
  const runAfterRestoration = (handler) => (value) =>
    restoration.then(() => isConnected && handler(value)).catch(publishError);
  let stopListener = null;
  function startListener(target) {
    stopListener = listenWithRetry(
      target,
      runAfterRestoration(handleSnapshot),
      runAfterRestoration(handleError),
    );
  }
  if (changeReader)
    runAfterRestoration(() => startListener(changeReader.restrictQuery(reference)))();
  else startListener(reference);

  return () => {
    isConnected = false;
    clearTimeout(timeoutTimer);
    stopListener?.();
  };
}
