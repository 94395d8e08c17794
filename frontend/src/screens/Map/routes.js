import MapSettingsScreen from './MapSettingsScreen';
import OfflineMapScreen from './OfflineMapScreen';
import PlaceSearchScreen from './PlaceSearchScreen';

export default [
  { name: 'PlaceSearch', component: PlaceSearchScreen, titleKey: 'placeSearch.title' },
  { name: 'MapSettings', component: MapSettingsScreen, titleKey: 'mapSettings.title' },
  { name: 'OfflineMap', component: OfflineMapScreen, titleKey: 'offlineMap.title' },
];
