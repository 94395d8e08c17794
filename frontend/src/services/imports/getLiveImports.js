import { DomainError, parseImportRecord } from '@barazda/core';
import { max, sort } from 'd3-array';
import { Timestamp, collection, query, where } from 'firebase/firestore';
import { createCache } from '../cache/createCache';
import { getFieldCacheKey } from '../cache/storageKeys';
import { convertFirestoreError } from '../firestore/convertFirestoreError';
import { createDocumentParser } from '../firestore/createDocumentParser';
import { isSessionActive } from '../firestore/isSessionActive';
import { listenWithRetry } from '../firestore/listenWithRetry';
import { getLiveSource } from '../firestore/liveSources';
import { createQueryReader } from '../firestore/snapshotReaders';
import { createChunkStore } from '../readings/createChunkStore';

/** A commit can become visible slightly after the server time that it carries. */
const CURSOR_MARGIN_MS = 10_000;

function queryChangedImports(firestore, fieldId, cursorMs) {
  return query(
    collection(firestore, 'imports'),
    where('fieldId', '==', fieldId),
    where('updatedAt', '>=', Timestamp.fromMillis(cursorMs)),
  );
}

/** Publishes the stored imports, then listens only to those changed since the stored cursor. */
function connectImports(session, store, { fieldId, cacheKey }) {
  const { firestore, network } = session.services;
  const cache = session.getService(createCache);
  const parseDocuments = createDocumentParser(parseImportRecord);
  const readSnapshot = createQueryReader();
  const documentsById = new Map();
  let isConnected = true;
  let stopListener = null;

  function applyDocuments(changedDocuments, isFromCache) {
    for (const document of changedDocuments) {
      if (!document.deleted) documentsById.set(document.id, document);
      else if (documentsById.delete(document.id)) {
        session.getService(createChunkStore).removeImportFiles(fieldId, document.id);
      }
    }
    const documents = sort(documentsById.values(), (document) => -document.createdAt);
    store.setState({ data: parseDocuments(documents), status: 'ready', isFromCache, error: null });
    return documents;
  }

  function publishError(error) {
    store.setState({ data: undefined, status: 'error', isFromCache: false, error });
  }

  function handleUnavailable(error = new DomainError('offline', `No stored copy of ${cacheKey}`)) {
    if (store.getState().status === 'loading') publishError(error);
  }

  function handleSnapshot(snapshot) {
    const { isEmpty, readDocuments } = readSnapshot(snapshot);
    if (snapshot.metadata.fromCache) {
      if (isEmpty) handleUnavailable();
      return;
    }
    const changedDocuments = readDocuments();
    const isStored = isEmpty && store.getState().status === 'ready';
    const documents = applyDocuments(changedDocuments, false);
    if (isStored) return;
    const latestChangeMs = max(changedDocuments, (document) => document.updatedAt) ?? 0;
    const cursorMs = Math.min(latestChangeMs + 1, Date.now() - CURSOR_MARGIN_MS);
    cache.write(cacheKey, { cursorMs, documents });
  }

  function handleError(firestoreError) {
    const error = convertFirestoreError(firestoreError);
    if (error.reason === 'forbidden' && isSessionActive(session)) {
      cache.purgeField(fieldId);
      publishError(error);
    } else handleUnavailable(error);
  }

  /** Returns the cursor of the stored copy, or 0 if that is missing or corrupt. */
  function restoreStoredCopy(storedCopy) {
    if (!Number.isFinite(storedCopy?.cursorMs)) return 0;
    try {
      applyDocuments(storedCopy.documents, true);
      return storedCopy.cursorMs;
    } catch {
      documentsById.clear();
      return 0;
    }
  }

  cache.read(cacheKey).then((storedCopy) => {
    if (!isConnected) return;
    const changedImports = queryChangedImports(firestore, fieldId, restoreStoredCopy(storedCopy));
    stopListener = listenWithRetry(changedImports, handleSnapshot, handleError);
    if (!network.isOnline()) handleUnavailable();
  });

  return () => {
    isConnected = false;
    stopListener?.();
  };
}

/** The live source of a field's imports, newest first, for `useLiveValue`. */
export function getLiveImports(session, fieldId) {
  const cacheKey = getFieldCacheKey(fieldId, 'imports');
  return getLiveSource(session, cacheKey, (store) =>
    connectImports(session, store, { fieldId, cacheKey }),
  );
}
