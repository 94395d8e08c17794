import BoundaryWalkScreen from './BoundaryWalkScreen';
import FieldEditorScreen from './FieldEditorScreen';
import MapSettingsScreen from './MapSettingsScreen';
import OfflineMapScreen from './OfflineMapScreen';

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
  { name: 'MapSettings', component: MapSettingsScreen, titleKey: 'mapSettings.title' },
  { name: 'OfflineMap', component: OfflineMapScreen, titleKey: 'offlineMap.title' },
];
