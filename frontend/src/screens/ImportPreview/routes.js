import ImportColumnsScreen from './ImportColumnsScreen';
import ImportPreviewScreen from './ImportPreviewScreen';

export default [
  { name: 'ImportPreview', component: ImportPreviewScreen, titleKey: 'mapping.title' },
  { name: 'ImportColumns', component: ImportColumnsScreen, titleKey: 'mapping.columns.title' },
];
