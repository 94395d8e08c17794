import { createCache } from '../cache/createCache';
import { getFarmCacheKey } from '../cache/storageKeys';
import { LOADING_STATE } from '../firestore/createLiveSource';
import { getLiveQuery } from '../firestore/liveSources';

/** Starting dozens of listeners would delay drawing the stored copy. */
const LISTENER_DELAY_MS = 200;
/** A job on many fields changes their documents one by one. */
const UPDATE_INTERVAL_MS = 300;

/** Resolves to the documents that `watchFarmQuery` last stored under `storageName`. */
export async function readStoredDocuments(session, storageName) {
  const copy = await session.getService(createCache).read(getFarmCacheKey(storageName));
  return copy?.data ?? [];
}

/**
 * Calls `onState` with the documents of all `parts` ({ fieldIds, createQuery }) as one live state,
 * which adds `syncedAt`: when the server last confirmed them. Returns a function that stops it.
 * With `storageName`, they have one stored copy, which a query of another `name` replaces.
 */
export function watchFarmQuery(session, { name, storageName, parts, parse }, onState) {
  const cache = session.getService(createCache);
  const cacheKey = storageName && getFarmCacheKey(storageName);
  const sources = parts.map(({ fieldIds, createQuery }) =>
    getLiveQuery(session, {
      cacheKey: `${name}/${fieldIds}`,
      isPersisted: false,
      createQuery,
      parse,
    }),
  );
  let copy = null;
  let unsubscribeFunctions = [];
  let timer = null;
  let hasSynced = false;
  let isStopped = false;

  function publishState() {
    timer = null;
    const states = sources.map((source) => source.getState());
    const error = states.find((state) => state.error)?.error ?? null;
    const isLoading = states.some((state) => state.status === 'loading');
    if (!copy && (error || isLoading)) {
      onState(error ? { ...LOADING_STATE, status: 'error', error } : LOADING_STATE);
      return;
    }
    const data = parts.flatMap((part, index) => {
      const fieldIds = new Set(part.fieldIds);
      return (states[index].data ?? copy.data).filter(({ fieldId }) => fieldIds.has(fieldId));
    });
    const isFromCache = Boolean(error) || states.some((state) => state.isFromCache);
    const isSynced = !isFromCache && !isLoading;
    hasSynced ||= isSynced;
    if (isSynced) copy = { name, data, syncedAt: Date.now() };
    if (isSynced && cacheKey) cache.write(cacheKey, copy);
    onState({
      data,
      status: 'ready',
      error: null,
      isFromCache,
      isSynced,
      syncedAt: copy?.syncedAt,
    });
  }

  function schedulePublication() {
    // A part's result is published with the last one's, so that the screen renders once.
    if (sources.some((source) => source.getState().status === 'loading')) return;
    timer ??= setTimeout(publishState, hasSynced ? UPDATE_INTERVAL_MS : 0);
  }

  function startListeners() {
    timer = null;
    unsubscribeFunctions = sources.map((source) => source.subscribe(schedulePublication));
    schedulePublication();
  }

  Promise.resolve(cacheKey && cache.read(cacheKey)).then((storedCopy) => {
    if (isStopped) return;
    if (storedCopy?.name === name) copy = storedCopy;
    publishState();
    timer = setTimeout(startListeners, copy ? LISTENER_DELAY_MS : 0);
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
