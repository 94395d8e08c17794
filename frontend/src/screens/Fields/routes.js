import BoundaryImportScreen from './BoundaryImportScreen';

export default [
  { name: 'BoundaryImport', component: BoundaryImportScreen, titleKey: 'fields.import.title' },
];
