import App from '@barazda/frontend/App';
import { createServices } from '@barazda/frontend/src/services/createServices';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { connectEmulators } from './connectEmulators';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddress';
import { createSimulatedSensors } from './fakes/createSimulatedSensors';
import FakeMapView from './fakes/FakeMapView';
import DevPanel from './panel/DevPanel';
import { FIREBASE_CONFIG, getWebsiteUrl } from './project';

const simulator = createSimulatedSensors();
const services = {
  ...createServices({
    firebaseConfig: FIREBASE_CONFIG,
    settings: {
      websiteUrl: getWebsiteUrl(EMULATOR_HOST, EMULATOR_PORTS.functions),
      tileUrlTemplate: process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE,
      tileAttribution: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION,
    },
  }),
  ...simulator.services,
  MapView: FakeMapView,
};
connectEmulators(services, EMULATOR_HOST, EMULATOR_PORTS);

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} />
    <DevPanel services={services} simulator={simulator} />
  </SafeAreaProvider>
));
