import { doc } from 'firebase/firestore';
import { createCache } from '../cache/createCache';
import { parseFieldId } from '../cache/storageKeys';
import { connectSnapshots } from './connectSnapshots';
import { createLiveSource } from './createLiveSource';

function createSourceRegistry(session) {
  const sources = new Map();
  // A listener stores only changes, so it would not refill a copy that was removed.
  session.getService(createCache).addRemovalListener((fieldId) => {
    for (const [cacheKey, source] of sources) {
      if (parseFieldId(cacheKey) === fieldId) source.expireConnection();
    }
  });
  return { sources, dispose: () => sources.forEach((source) => source.dispose()) };
}

function getSnapshotSource(session, createReference, options) {
  const { sources } = session.getService(createSourceRegistry);
  if (!sources.has(options.cacheKey)) {
    const connect = (store) =>
      connectSnapshots(session, store, {
        ...options,
        reference: createReference(session.services.firestore),
      });
    sources.set(options.cacheKey, createLiveSource(connect));
  }
  return sources.get(options.cacheKey);
}

/**
 * The session's one live source for `cacheKey`, for `useLiveValue`. Its data is an array.
 *
 * @param {object} session
 * @param {object} options
 * @param {string} options.cacheKey identifies the query; options of later calls are ignored
 * @param {Function} options.createQuery `(firestore) => Query`
 * @param {Function} [options.parse] maps one document `{ id, ...data }` to its value
 * @param {Function} [options.onServerData] `(data, previousData)`, when the server's data differs
 * @param {boolean} [options.isPersisted] false keeps no stored copy
 * @param {boolean} [options.isIncremental] reads only documents updated since the stored copy
 */
export function getLiveQuery(session, { createQuery, ...options }) {
  return getSnapshotSource(session, createQuery, { ...options, isQuery: true });
}

/** Like `getLiveQuery`, for the document at `path`. Its data is null if there is no such document. */
export function getLiveDocument(session, { path, ...options }) {
  return getSnapshotSource(session, (firestore) => doc(firestore, path), {
    ...options,
    isQuery: false,
  });
}
