import { createStore } from '../../utils/createStore';

/** NetInfo ignores the `online` and `offline` events wherever `navigator.connection` exists. */
export function createNetworkService() {
  const store = createStore(navigator.onLine);
  window.addEventListener('online', () => store.setState(true));
  window.addEventListener('offline', () => store.setState(false));

  return { isOnline: store.getState, subscribe: store.subscribe };
}
