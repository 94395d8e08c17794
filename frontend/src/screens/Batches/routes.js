import BatchFileScreen from './BatchFileScreen';
import BatchScreen from './BatchScreen';
import FarmUploadsScreen from './FarmUploadsScreen';

export default [
  { name: 'FarmUploads', component: FarmUploadsScreen, titleKey: 'batches.action' },
  { name: 'Batch', component: BatchScreen, titleKey: 'batches.title' },
  { name: 'BatchFile', component: BatchFileScreen, titleKey: 'batches.file.title' },
  { name: 'BatchColumns', component: BatchFileScreen, titleKey: 'mapping.columns.title' },
];
