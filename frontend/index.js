import { registerRootComponent } from 'expo';
import App from './App';
import MapView from './src/components/map/MapView';
import { createServices } from './src/services/createServices';

const services = {
  ...createServices({
    firebaseConfig: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    settings: {
      websiteUrl: process.env.EXPO_PUBLIC_WEBSITE_URL,
      tileUrlTemplate: process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE,
      tileAttribution: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION,
    },
  }),
  MapView,
};

registerRootComponent(() => <App services={services} />);
