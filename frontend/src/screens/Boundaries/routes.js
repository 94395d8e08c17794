import BoundaryImportScreen from './BoundaryImportScreen';
import BoundaryWalkScreen from './BoundaryWalkScreen';
import FieldEditorScreen from './FieldEditorScreen';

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
  { name: 'BoundaryImport', component: BoundaryImportScreen, titleKey: 'fields.import.title' },
];
