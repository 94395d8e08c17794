import ImportColumnsScreen from './ImportColumnsScreen';
import ImportDetailScreen from './ImportDetailScreen';
import ImportPreviewScreen from './ImportPreviewScreen';
import UploadsScreen from './UploadsScreen';

export default [
  { name: 'Uploads', component: UploadsScreen, titleKey: 'imports.uploadsTitle' },
  { name: 'ImportPreview', component: ImportPreviewScreen, titleKey: 'mapping.title' },
  { name: 'ImportColumns', component: ImportColumnsScreen, titleKey: 'mapping.columns.title' },
  { name: 'ImportDetail', component: ImportDetailScreen, titleKey: 'imports.detail.title' },
];
