import { DomainError } from '@barazda/core';
import { createStore } from '../../utils/createStore';

// Going back and forth between screens reuses the listener instead of reading everything again.
export const KEEP_ALIVE_MS = 30_000;

const LOAD_TIMEOUT_MS = 30_000;

export const LOADING_STATE = {
  data: undefined,
  status: 'loading',
  isFromCache: false,
  error: null,
};

function loadServerData(connect) {
  const store = createStore(LOADING_STATE);
  const disconnect = connect(store);
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new DomainError('offline', `No server snapshot within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    store.subscribe(({ data, isFromCache, error }) => {
      if (error) reject(error);
      else if (!isFromCache) resolve(data);
    });
  }).finally(() => {
    clearTimeout(timer);
    disconnect();
  });
}

/**
 * A reference-counted store. `connect(store)` runs for the first subscriber and returns a function
 * that disconnects, which runs `KEEP_ALIVE_MS` after the last subscriber has left.
 */
export function createLiveSource(connect) {
  const store = createStore(LOADING_STATE);
  let subscriberCount = 0;
  let disconnect = null;
  let idleTimer = null;
  let isDisposed = false;
  let isExpired = false;

  function stopConnection() {
    clearTimeout(idleTimer);
    disconnect?.();
    disconnect = null;
  }

  function resetSource() {
    stopConnection();
    isExpired = false;
    store.setState(LOADING_STATE);
  }

  function subscribe(listener) {
    const unsubscribe = store.subscribe(listener);
    subscriberCount += 1;
    clearTimeout(idleTimer);
    if (!disconnect && !isDisposed) disconnect = connect(store);

    return () => {
      unsubscribe();
      subscriberCount -= 1;
      if (subscriberCount > 0 || isDisposed) return;
      if (isExpired || store.getState().status === 'error') resetSource();
      else idleTimer = setTimeout(resetSource, KEEP_ALIVE_MS);
    };
  }

  // A failure is not kept for the next subscriber, who may have regained access.
  store.subscribe(({ status }) => {
    if (status === 'error' && subscriberCount === 0) resetSource();
  });

  return {
    getState: store.getState,
    subscribe,
    /** Resolves to the server's data, on a connection of its own that also renews the stored copy. */
    loadServerData: () => loadServerData(connect),
    /** Ends the connection with its last subscriber, so that the next one reads everything again. */
    expireConnection() {
      isExpired = true;
      if (subscriberCount === 0) resetSource();
    },
    dispose() {
      isDisposed = true;
      stopConnection();
    },
  };
}
