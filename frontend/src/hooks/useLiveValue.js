import { useSyncExternalStore } from 'react';
import { LOADING_STATE } from '../services/firestore/createLiveSource';

const DISABLED_SOURCE = { subscribe: () => () => {}, getState: () => LOADING_STATE };

/**
 * Subscribes to a live source. A null source stays in the loading state.
 *
 * @returns {{ data: any, status: 'loading' | 'ready' | 'error', isFromCache: boolean, error: ?Error }}
 */
export function useLiveValue(source) {
  const { subscribe, getState } = source ?? DISABLED_SOURCE;
  return useSyncExternalStore(subscribe, getState);
}
