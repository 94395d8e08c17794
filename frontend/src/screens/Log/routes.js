import CalendarScreen from './CalendarScreen';
import EntryEditorScreen from './EntryEditorScreen';
import EventDetailScreen from './EventDetailScreen';
import UnsyncedRecordsScreen from './UnsyncedRecordsScreen';

export default [
  { name: 'EntryEditor', component: EntryEditorScreen, titleKey: 'log.editor.addTitle' },
  { name: 'EventDetail', component: EventDetailScreen, titleKey: 'log.event.title' },
  { name: 'Calendar', component: CalendarScreen, titleKey: 'log.calendar.title' },
  { name: 'UnsyncedRecords', component: UnsyncedRecordsScreen, titleKey: 'log.unsynced.title' },
];
