import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkService } from './createNetworkService';

test('a reconnection that sent no event in the background is noticed in the foreground', () => {
  const network = createNetworkService();
  const [reportConnectivity] = NetInfo.addEventListener.mock.lastCall;
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  reportConnectivity({ isConnected: false });
  // As in the library, `refresh` passes the native state to every listener.
  NetInfo.refresh.mockImplementation(async () => reportConnectivity({ isConnected: true }));

  reportAppState('background');
  expect(network.isOnline()).toBe(false);
  reportAppState('active');
  expect(network.isOnline()).toBe(true);
});
