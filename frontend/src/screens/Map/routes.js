import MapSettingsScreen from './MapSettingsScreen';
import PlaceSearchScreen from './PlaceSearchScreen';

export default [
  { name: 'PlaceSearch', component: PlaceSearchScreen, titleKey: 'placeSearch.title' },
  { name: 'MapSettings', component: MapSettingsScreen, titleKey: 'mapSettings.title' },
];
