import UnsyncedRecordsScreen from './UnsyncedRecordsScreen';

export default [
  { name: 'UnsyncedRecords', component: UnsyncedRecordsScreen, titleKey: 'sync.unsynced.title' },
];
