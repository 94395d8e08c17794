import ImportDetailScreen from './ImportDetailScreen';
import UploadsScreen from './UploadsScreen';

export default [
  { name: 'Uploads', component: UploadsScreen, titleKey: 'readings.uploadsTitle' },
  { name: 'ImportDetail', component: ImportDetailScreen, titleKey: 'readings.detail.title' },
];
