import BoundaryWalkScreen from './BoundaryWalkScreen';
import FieldEditorScreen from './FieldEditorScreen';
import MapSettingsScreen from './MapSettingsScreen';
import OfflineMapScreen from './OfflineMapScreen';
import PlaceSearchScreen from './PlaceSearchScreen';

// On iOS, the swipe that goes back would compete with panning a map that fills the screen.
const MAP_SCREEN_OPTIONS = { gestureEnabled: false };

export default [
  {
    name: 'FieldEditor',
    component: FieldEditorScreen,
    titleKey: 'fieldEditor.newTitle',
    options: MAP_SCREEN_OPTIONS,
  },
  {
    name: 'BoundaryWalk',
    component: BoundaryWalkScreen,
    titleKey: 'boundaryWalk.title',
    options: MAP_SCREEN_OPTIONS,
  },
  { name: 'PlaceSearch', component: PlaceSearchScreen, titleKey: 'placeSearch.title' },
  { name: 'MapSettings', component: MapSettingsScreen, titleKey: 'mapSettings.title' },
  { name: 'OfflineMap', component: OfflineMapScreen, titleKey: 'offlineMap.title' },
];
