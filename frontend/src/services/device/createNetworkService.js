import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from '../../utils/createStore';

/** Connectivity as the operating system reports it. A listener receives `isOnline` on each change. */
export function createNetworkService() {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS sends no network events while the app is in the background.
  AppState.addEventListener('change', (appState) => appState === 'active' && NetInfo.refresh());

  return { isOnline: store.getState, subscribe: store.subscribe };
}
