import ImportColumnsScreen from './ImportColumnsScreen';
import ImportDetailScreen from './ImportDetailScreen';
import ImportPreviewScreen from './ImportPreviewScreen';
import SensorDeviceScreen from './SensorDeviceScreen';
import SensorDevicesScreen from './SensorDevicesScreen';
import UploadsScreen from './UploadsScreen';

export default [
  { name: 'Uploads', component: UploadsScreen, titleKey: 'imports.uploadsTitle' },
  { name: 'ImportPreview', component: ImportPreviewScreen, titleKey: 'mapping.title' },
  { name: 'ImportColumns', component: ImportColumnsScreen, titleKey: 'mapping.columns.title' },
  { name: 'ImportDetail', component: ImportDetailScreen, titleKey: 'imports.detail.title' },
  { name: 'SensorDevices', component: SensorDevicesScreen, titleKey: 'imports.devices.title' },
  { name: 'SensorDevice', component: SensorDeviceScreen, titleKey: 'imports.devices.editTitle' },
];
