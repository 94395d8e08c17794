import EntryEditorScreen from './EntryEditorScreen';
import EventDetailScreen from './EventDetailScreen';

export default [
  { name: 'EntryEditor', component: EntryEditorScreen, titleKey: 'records.editor.addTitle' },
  { name: 'EventDetail', component: EventDetailScreen, titleKey: 'records.event.title' },
];
