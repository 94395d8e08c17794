import ZoneEditorScreen from './ZoneEditorScreen';
import ZoneMapScreen from './ZoneMapScreen';
import ZonesScreen from './ZonesScreen';

export default [
  { name: 'Zones', component: ZonesScreen, titleKey: 'zones.title' },
  { name: 'ZoneEditor', component: ZoneEditorScreen, titleKey: 'zones.create' },
  { name: 'ZoneMap', component: ZoneMapScreen, titleKey: 'zones.map' },
];
