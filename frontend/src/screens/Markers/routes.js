import MarkerEditorScreen from './MarkerEditorScreen';
import MarkersScreen from './MarkersScreen';

export default [
  { name: 'Markers', component: MarkersScreen, titleKey: 'markers.title' },
  { name: 'MarkerEditor', component: MarkerEditorScreen, titleKey: 'markers.add' },
];
